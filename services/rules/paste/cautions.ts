// Columns that are passed over, but that may change what the figures mean.
import { comparable } from '../input';
import { headingWords } from './headings';
import { columnName } from './layout';
import type { PastedList } from './list';
import { isBlank } from './row';
import { isFigure, type SheetRow } from './sheet';

const CLASS =
  /^(share |stock |security )?(class|serie)( share| stock)?$|^(share|stock|security) type$|^security$/;
const ENDED =
  /\b(ceased|ceasing|cessation|left|leaving|resigned|exit|withdrawn|terminated|cancell?ed|former|void|inactive)\b/i;

/** `rows` are those that will be added, and `withShares` those of them that bring shares. */
export function cautionsAbout(
  { layout }: PastedList,
  rows: readonly SheetRow[],
  withShares: readonly SheetRow[],
): string[] {
  const unused = layout.meanings.flatMap((meaning, column) => (meaning ? [] : column));
  if (!layout.meanings.includes('shares')) {
    const hasFigures = unused.some((column) => rows.some(({ cells }) => isFigure(cells[column] ?? '')));
    return hasFigures
      ? ['No column is taken for the shares, so these holders get none. If one holds them, tap it below.']
      : [];
  }
  return unused.flatMap((column) => {
    const name = columnName(layout, column);
    const words = headingWords(name);
    const filled = (): SheetRow[] => withShares.filter(({ cells }) => !isBlank(cells[column]));
    if (CLASS.test(words) && new Set(filled().map(({ cells }) => comparable(cells[column]))).size > 1) {
      return `“${name}” names several classes. The register has one class, and counts all of these shares alike.`;
    }
    const ended = words.includes('status')
      ? filled().find(({ cells }) => ENDED.test(cells[column]))
      : ENDED.test(words) && filled()[0];
    return ended
      ? `“${name}” suggests that some of these shares are no longer held, first in row ${ended.number}. They count unless you leave them out.`
      : [];
  });
}

// Columns that are passed over, but that may change what the figures mean.
import { comparable } from '../input';
import { headingWords } from './headings';
import { columnName } from './layout';
import type { PastedList } from './list';
import { isBlank } from './row';
import type { SheetRow } from './sheet';

const CLASS =
  /^(share |stock |security )?(class|serie)( share| stock)?$|^(share|stock|security) type$|^security$/;
const DEPARTURE = /\b(ceased|ceasing|cessation|left|leaving|resigned|exit|withdrawn|terminated|cancell?ed)\b/;

/** `rows` are those whose shares will be added. */
export function cautionsAbout({ layout }: PastedList, rows: readonly SheetRow[]): string[] {
  return layout.meanings.flatMap((meaning, column) => {
    const name = columnName(layout, column);
    const words = meaning ? '' : headingWords(name);
    const filled = (): SheetRow[] => rows.filter(({ cells }) => !isBlank(cells[column]));
    if (CLASS.test(words) && new Set(filled().map(({ cells }) => comparable(cells[column]))).size > 1) {
      return `“${name}” names several classes. The register has one class, and counts all of these shares alike.`;
    }
    const [first] = DEPARTURE.test(words) ? filled() : [];
    return first
      ? `“${name}” is filled in beside shares, first in row ${first.number}. Those shares count as held.`
      : [];
  });
}

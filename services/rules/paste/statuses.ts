// A column that is not used may say that some rows do not count: a status, a class, a date of cancellation.
import { groupedBy } from '../groups';
import { comparable } from '../input/text';
import { dateParts } from './dates';
import { columnName } from './headingRow';
import { FIGURE_HEADING, headingWords, matchHeading, PERSONAL_HEADING, STATUS_HEADING } from './headings';
import { saysEnded } from './labels';
import { Line, type ListContext } from './line';
import { isJoined } from './meanings';
import { COUNT_OR_NOT, type Topic } from './questions';
import { describeSheetRow, excerpt, isBlank } from './sheet';

const MOST_STATUSES = 12;
const SAMPLES = 20;
const FIGURE_OR_CODE = /^\S*[\d@]\S*$|^\P{L}+$|^[A-Z]{3} [\d.,]+$/u;
// As in "Replaced by certificate".
const LATER_EVENT = /\b(by|new|replac\w+|date|year)\b/;
const GONE = /\b(sold|transferred|redeemed|repurchased|bought back|prefer(red|ence)|options?)\b/i;

const NOT_DONE =
  /\b(not (yet|complete|proceed\w*|paid|taken|valid|\w+ed)|did ?n[o'’]t|no longer|to be \w+ed|refused|declined|error|mistake|duplicate|awaiting|proposed|promised|planned|provisional|conditional|subject to|replaced|superseded|withdrew|repaid|refunded|convertible|unvested|ignore)\b/i;

const SAYS_ENDED: Topic = {
  text: 'Does this row count? One of its cells suggests that it may not.',
  choices: COUNT_OR_NOT,
};

const byValue = (cell: string): string => (isBlank(cell) ? 'Empty' : `“${excerpt(cell)}”`);
const byPresence = (cell: string): string => (isBlank(cell) ? 'Empty' : 'Filled in');

/** How a column parts the rows into groups, unless it has nothing to say about which count. */
function groupingOf(heading: string, cells: readonly string[]): typeof byValue | undefined {
  const words = headingWords(heading);
  const isStatus = STATUS_HEADING.test(words) || (saysEnded(words) && !words.includes('name'));
  if ((!isStatus && PERSONAL_HEADING.test(words)) || matchHeading('holders', heading)?.meaning === 'shares')
    return undefined;
  const filled = cells.filter((cell) => !isBlank(cell));
  const samples = filled.slice(0, SAMPLES);
  if (samples.every(dateParts)) return byPresence;
  if (isStatus) return byValue;
  const areFigures = samples.every((cell) => FIGURE_OR_CODE.test(cell));
  if (areFigures && FIGURE_HEADING.test(words) && !LATER_EVENT.test(words)) return undefined;
  const hasFewValues = areFigures
    ? filled.every((cell) => /^[01]$/.test(cell))
    : new Set(filled).size <= MOST_STATUSES;
  return hasFewValues ? byValue : byPresence;
}

/** Gives whether the column was asked about. */
function askAboutColumn({ list, questions }: ListContext, column: number, lines: readonly Line[]): boolean {
  const heading = columnName(list, column);
  if (list.separator !== '\t' && column >= (list.heading?.cells.length ?? list.width)) return false;
  const groupOf = groupingOf(
    heading,
    lines.map(({ cells }) => cells[column] ?? ''),
  );
  if (!groupOf) return false;
  const labelOf = ({ cells }: Line): string => groupOf(cells[column] ?? '');
  const groups = groupedBy(lines, (line) => comparable(labelOf(line)));
  if (
    groups.size === 1 &&
    !(saysEnded(heading) && /^(Filled in|“(y|yes|true|x|1)”)$/i.test(labelOf(lines[0])))
  )
    return false;

  const topic = {
    text: `Which rows count, going by “${heading}”?`,
    advice:
      'The register counts all shares alike. If this column means something else, choose that under Columns.',
    choices: COUNT_OR_NOT,
    isOneByOne: groups.size <= 2 || STATUS_HEADING.test(headingWords(heading)),
  };
  groups.forEach((group, key) => {
    const more = group.length > 1 ? `, and ${group.length - 1} more` : '';
    const describe = (): string => `${labelOf(group[0])}\n${describeSheetRow(group[0].row)}${more}`;
    const answer = questions.ask(topic, { key: `${column} ${key}`, describe });
    group.forEach((line) => line.follow(answer));
  });
  return true;
}

export function askWhichRowsCount(context: ListContext, records: readonly Line[]): void {
  const lines = records.filter((line) => line.count() !== 0);
  if (lines.length === 0) return;
  const isHolders = context.list.kind === 'holders';
  context.meanings.forEach((meaning, column) => {
    if (meaning ? !isJoined(meaning) && meaning !== 'name' : askAboutColumn(context, column, lines)) return;
    for (const line of lines) {
      const cell = line.cells[column] ?? '';
      // "Left Bank Ltd" is a name and "Former Mill" an address, but a column "State" can hold a status.
      if (meaning === 'name' ? !cell.includes('(') : meaning === 'address' && cell.includes(' ')) continue;
      if (line.isLeftOut || !(saysEnded(cell) || NOT_DONE.test(cell) || (isHolders && GONE.test(cell))))
        continue;
      line.ask(SAYS_ENDED, { describe: () => `“${excerpt(cell)}”\n${describeSheetRow(line.row)}` });
    }
  });
}

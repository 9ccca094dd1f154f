// Where a list ends. Other tables may follow it, and a clipboard may have cut it.
import { Line, type ListContext } from './line';
import { KEEP, type Topic } from './questions';
import { excerpt } from './sheet';
import type { ListTotal } from './totals';

const LONGEST_UNASKED = 50;
// The shortest cut reported is near 5,000 characters, and cuts fall on round lengths.
const SHORTEST_CUT = 4500;
const ROUND_LENGTH = 5000;

const ENDS_AT_TOTAL: Topic = {
  text: 'Does the list end at its total? Other rows follow it.',
  choices: { ends: 'It ends there', [KEEP]: 'The rows beneath count too' },
  isOneByOne: true,
};

export const MAY_BE_CUT: Topic = {
  id: 'last row',
  text: 'Is this the last row of your list?',
  advice: 'Phones can cut a long paste without saying so. Check the row to its last character.',
  choices: { [KEEP]: 'Yes, it is the last' },
  tool: 'rest',
};
const LOOKS_CUT: Topic = { ...MAY_BE_CUT, text: 'Is this the last row of your list? It looks cut short.' };

const isSubtotal = ({ line }: ListTotal): boolean => line.cells.some((cell) => /^sub|forward/i.test(cell));

export function askWhereListEnds(totals: readonly ListTotal[], lines: readonly Line[]): void {
  const widest = totals.findLast(({ covers }) => covers === 'list' || covers === 'above')?.rowsAbove ?? 1;
  const lastRecord = lines.findLast((line) => line.isRecord() && line.loneCell() === undefined);
  for (const total of totals) {
    const { line, rowsAbove } = total;
    if (rowsAbove < Math.max(1, widest) || isSubtotal(total)) continue;
    if (line.isWaiting) return;
    const isFollowed = !!lastRecord && lastRecord.row.number > line.row.number;
    if (isFollowed && line.ask(ENDS_AT_TOTAL) === KEEP) continue;
    lines.slice(lines.indexOf(line) + 1).forEach((later) => {
      if (!later.isKept && (isFollowed || !later.aside)) later.aside = isFollowed ? 'past the end' : 'note';
    });
    return;
  }
}

/** `agreeing` are the totals that agree with the whole list, and so show that nothing is missing. */
export function askWhetherCut(
  { list, questions }: ListContext,
  lines: readonly Line[],
  agreeing: readonly ListTotal[],
): void {
  const last = lines[lines.length - 1];
  if (last.aside === 'past the end' || !agreeing.every(isSubtotal)) return;
  const { row } = last;
  const others = lines.filter((line) => !line.aside && line !== last);
  const isShort =
    last.aside !== 'note' &&
    row.cells.length < (list.heading?.cells.length ?? list.width) &&
    others.length > 0 &&
    others.every(({ cells }) => cells.length > row.cells.length);
  const subject = {
    key: row.number,
    describe: () => `Row ${row.number}: ${row.cells.filter(Boolean).map(excerpt).join(' · ')}`,
  };
  if (isShort || list.characters % ROUND_LENGTH === 0) questions.ask(LOOKS_CUT, subject);
  else if (others.length >= LONGEST_UNASKED || list.characters > SHORTEST_CUT)
    questions.ask(MAY_BE_CUT, subject);
}

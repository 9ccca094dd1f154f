// What the user can do to a paste. Each gives a new paste.
import {
  HOLDER_COLUMNS,
  isShared,
  isTicked,
  NO_NAME,
  spareMeaning,
  type ListRow,
  type Meaning,
  type Paste,
  type PastedList,
} from '@/services/rules';

import type { Doubt } from './plan';

export const withTicks = (paste: Paste, rows: readonly ListRow[], isOn: boolean): Paste => ({
  ...paste,
  ticks: { ...paste.ticks, ...Object.fromEntries(rows.map(({ number }) => [number, isOn])) },
});

/** A column that had the meaning loses it, unless several can share it. */
export function withMeaning(paste: Paste, { columns }: PastedList, place: number, meaning: Meaning): Paste {
  const isTaken = (old: Meaning): boolean => old === meaning && !isShared(old);
  const meanings = columns
    .map((column, at) => paste.meanings[at] ?? column.meaning)
    .map((old, at) => (at === place ? meaning : isTaken(old) ? spareMeaning(paste.kind) : old));
  return { ...paste, meanings };
}

/** To `renumber` also ticks the list's numbers, and to `untick` answers nothing. */
export function withAnswer(paste: Paste, doubts: readonly Doubt[], answer: string): Paste {
  const rowsOf = (doubt: Doubt): readonly ListRow[] => doubt.rows;
  if (answer === 'untick') return withTicks(paste, doubts.flatMap(rowsOf), false);
  const [{ kind, topic }] = doubts;
  const answers = { ...paste[kind], ...Object.fromEntries(doubts.map(({ key }) => [key, answer])) };
  const isAboutNumbers = /other-number|crossed/.test(topic) && /^(same|renumber)$/.test(answer);
  const numbers = isAboutNumbers && { registrationNumber: answer === 'renumber' };
  return { ...paste, [kind]: answers, updates: { ...paste.updates, ...numbers } };
}

/** A mended row stays as it is ticked now, whatever its new cells say. */
export const withMend = (paste: Paste, row: ListRow, cells: readonly string[]): Paste => ({
  ...withTicks(paste, [row], isTicked(row, paste.ticks)),
  mends: { ...paste.mends, [row.number]: cells.map((cell) => cell.trim()) },
});

export const hasNoName = ({ problems }: ListRow): boolean => problems.some(({ cause }) => cause === NO_NAME);

/** Gives each ticked row that has no name the name and number of the holder above it, whose rows then add up. */
export function joinedToAbove(paste: Paste, { columns, rows }: PastedList): Paste {
  const [mends, repeats] = [{ ...paste.mends }, { ...paste.repeats }];
  let above: ListRow | undefined;
  for (const row of rows) {
    if (row.to && !/title|total/.test(row.leftOutAs ?? '')) above = row;
    if (!above || !hasNoName(row) || !isTicked(row, paste.ticks)) continue;
    const sources = columns.map(({ meaning }) => (HOLDER_COLUMNS.includes(meaning) ? above! : row));
    mends[row.number] = sources.map(({ cells }, place) => cells[place] ?? '');
    repeats[above.to!.key] = 'sum';
  }
  return { ...paste, mends, repeats };
}

/** Joins on the rest of a list that was cut. What was said of the cut row does not hold for the whole one. */
export function withRest(paste: Paste, { sheet: { rows } }: PastedList, text: string): Paste {
  const cut = { [rows[rows.length - 1].number]: undefined };
  const parts = [...paste.parts, text];
  return { ...paste, parts, ticks: { ...paste.ticks, ...cut }, mends: { ...paste.mends, ...cut } };
}

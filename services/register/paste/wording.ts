// A paste as a whole, in words.
import {
  columnName,
  describeCells,
  formatCount,
  formatMoney,
  valueOfShares,
  type Marks,
} from '@/services/rules';

import { countOf } from '../base/wording';
import { describeTouched } from '../corrections/touched';
import { describeDisplaced } from '../ledger/waiting';
import type { PastePlan } from './plan';

export const ASIDE_NAMES = {
  title: 'a title',
  heading: 'the heading',
  note: 'a note',
  total: 'a total',
  subtotal: 'a subtotal',
  'past the end': 'past the end',
} as const;
const MOST_NAMED = 8;

export function someOf(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export const beforeAndAfter = (before: number, after: number, marks: Marks): string =>
  (before === after ? '' : `${formatCount(before, marks)} → `) + formatCount(after, marks);

/** How the list was read, and what of it will not be saved, each kind in a sentence. */
export function describeReading({
  context: { list, meanings, options },
  lines,
  isReversed,
  offeredNumbers: offered,
}: PastePlan): string[] {
  const counted = (label: string, count: number): string | false =>
    count > 0 && `${label}: ${countOf(count, 'row', options.marks)}`;
  const unused = meanings.flatMap((meaning, column) => (meaning ? [] : columnName(list, column)));
  const asides = lines.filter(
    ({ aside, row, isWaiting }) => aside && !isWaiting && row.number !== list.heading?.number,
  );
  const last = list.rows[list.rows.length - 1];
  return [
    `Last row read: ${last.number}, ${describeCells(last.cells)}`,
    counted(
      'Not counted until you answer',
      lines.filter((line) => line.isRecord() && !line.isStored && !line.isReady()).length,
    ),
    isReversed && 'The list runs newest first, so it is read from the bottom up',
    offered.length > 0 &&
      `Numbers offered: ${offered[0]}${offered.length > 1 ? ` to ${offered[offered.length - 1]}` : ''}`,
    counted('In the register already', lines.filter(({ isStored }) => isStored).length),
    counted('Left out', lines.filter(({ isLeftOut }) => isLeftOut).length),
    unused.length > 0 && `Columns not used: ${someOf(unused)}`,
    asides.length > 0 &&
      `Rows passed over: ${someOf(asides.map(({ row, aside }) => `${row.number} (${ASIDE_NAMES[aside!]})`))}`,
    counted('Empty', last.number - list.rows.length),
  ].filter((sentence) => sentence !== false);
}

/** How a list of holders compares with the register, once it is known who its rows are. */
export function describeCheck({
  changes: { check, entries },
  context,
  lines,
}: PastePlan): { agrees: boolean; text: string } | undefined {
  if (!check || !context.columnsFor.shares || lines.length === 0 || lines.some(({ isWaiting }) => isWaiting))
    return undefined;
  const { matched, differences, missing } = check;
  const count = (number: number, noun: string): string => countOf(number, noun, context.options.marks);
  if (matched + differences.length === 0) {
    const text = `The list has none of the register’s current holders, so its shares come on top of theirs.`;
    return missing.length > 0 && entries.length > 0 ? { agrees: false, text } : undefined;
  }
  const unread = lines.filter(
    (line) => line.isRecord() && (line.isStored ? !line.shares.ok : !line.isReady()),
  ).length;
  const findings = [
    differences.length > 0 &&
      `The list differs from the register in ${count(differences.length, 'holding')}, which a paste does not change.`,
    missing.length > 0 && `The list lacks ${count(missing.length, 'current holder')}.`,
    unread > 0 && `${count(unread, 'row')} could not be checked.`,
  ].filter(Boolean);
  const agreement =
    entries.length > 0
      ? 'Once this is saved, the list and the register agree'
      : 'The list and the register agree';
  return { agrees: findings.length === 0, text: findings.join(' ') || `${agreement} on every holding.` };
}

export function describeAuthorizedNeeded({
  authorizedNeeded,
  state,
  context,
}: PastePlan): string | undefined {
  if (authorizedNeeded === undefined || !state.capital) return undefined;
  const { marks } = context.options;
  const capital = formatMoney(
    valueOfShares(authorizedNeeded, state.capital.parValue),
    state.capital.currency,
    marks,
  );
  const needed = countOf(authorizedNeeded, 'authorized share', marks);
  return `This needs ${needed}, an authorized capital of ${capital}. The company has ${formatCount(state.authorized, marks)}.`;
}

export function describeDividendsTouched({
  state,
  changes,
  context,
  isSettled,
}: PastePlan): string | undefined {
  if (!isSettled) return undefined;
  const added = changes.entries.map(({ entry }) => entry);
  const { marks } = context.options;
  return (
    [describeDisplaced(state, added, marks), describeTouched(state, [], added, marks)]
      .filter(Boolean)
      .join('\n') || undefined
  );
}

/** "2 shareholders, 2 transactions and 1 update". */
export function describePasteChanges({ changes: { holders, entries, edits }, context }: PastePlan): string {
  return Object.entries({ shareholder: holders.size, transaction: entries.length, update: edits.size })
    .flatMap(([noun, count]) => (count > 0 ? countOf(count, noun, context.options.marks) : []))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}

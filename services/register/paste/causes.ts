// Why the ticked rows do not come to the user's two figures. It is all arithmetic, and reads no words.
import {
  balanceOf,
  excerpt,
  groupedBy,
  isBlank,
  isShares,
  isTicked,
  listMarks,
  readCount,
  without,
  type ListedParty,
  type ListRow,
  type Paste,
  type PastedList,
  type Position,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import { countOf } from '../base/wording';
import { holderMatcherOf } from '../holders/identity';
import { withMeaning, withTicks } from './changes';
import { PastePlan, type RowMovement } from './plan';
import { agrees, figuresOf, type ControlFigures } from './save';
import { titleOfRow } from './wording';

/** `change` is the shares that `mend` would move. Causes with one `key` are one. */
type Cause = { key: string; text: string; action: string; mend(paste: Paste): Paste };
type Suspect = { change: readonly RowMovement[]; describe(): Cause };

/** `which` says in words what its rows have in common. */
export type RowGroup = { which?: string; rows: readonly ListRow[] };

const MOST_CAUSES = 5;

/** The rows that have a column filled, have it empty, or share a value in it. */
export function groupsOf({ columns }: PastedList, rows: readonly ListRow[], place: number): RowGroup[] {
  const { name } = columns[place];
  const byValue = groupedBy(rows, ({ cells }) => (isBlank(cells[place]) ? '' : cells[place].toLowerCase()));
  const empty = byValue.get('') ?? [];
  const groups: RowGroup[] = [];
  if (empty.length > 0) groups.push({ which: `with a “${name}”`, rows: without(rows, empty) });
  groups.push({ which: `with no “${name}”`, rows: empty });
  for (const [value, some] of byValue)
    if (value) groups.push({ which: `whose “${name}” is “${excerpt(some[0].cells[place])}”`, rows: some });
  return groups.filter((group) => group.rows.length > 0);
}

function rowSuspects({ list, marks }: PastePlan, isOn: boolean, movements: RowMovement[]): Suspect[] {
  const changes = new Map(movements.map((each) => [each.row, each]));
  const all = [...changes.keys()];
  const groups = list.columns
    .flatMap(({ meaning }, place) => (isShares(meaning) ? [] : groupsOf(list, all, place)))
    .filter(({ rows, which }) => rows.length > 1 || which!.startsWith('with a'));
  function causeFor({ rows, which }: RowGroup): Cause {
    const [noun, isOne] = [isOn ? 'unticked row' : 'row', rows.length === 1];
    const names = rows.slice(0, 3).map(titleOfRow).join(', ') + (rows.length > 3 ? '…' : '');
    const subject = isOne ? noun : countOf(rows.length, noun, marks);
    return {
      key: rows.flatMap(({ number, quantity }) => (quantity > 0 ? number : [])).join(),
      text: which ? `the ${subject} ${which}: ${names}` : `${noun} ${rows[0].number}: ${names}`,
      action: `${isOn ? 'Tick' : 'Untick'} ${isOne ? 'that row' : 'those rows'}`,
      mend: (paste) => withTicks(paste, rows, isOn),
    };
  }
  return [...groups, ...all.map((row) => ({ rows: [row] }))].map((group) => {
    return { change: group.rows.map((row) => changes.get(row)!), describe: () => causeFor(group) };
  });
}

/** A column of figures that should count beside the shares, or alone. */
function columnSuspects({ list, paste, marks, movements }: PastePlan, takenBack: RowMovement[]): Suspect[] {
  function countIn(cell = ''): number {
    const count = readCount(isBlank(cell) ? '0' : cell, listMarks(paste, marks));
    return count.ok ? count.value : NaN;
  }
  return list.columns.flatMap(({ name, meaning, samples }, place) => {
    if (!/^(unused|notes|shares)$/.test(meaning) || !samples.some(countIn)) return [];
    const counts = movements.map((each) => ({ ...each, quantity: countIn(each.row.cells[place]) }));
    return (meaning === 'shares' ? [true] : [false, true]).map((isAlone) => {
      const kept = list.columns.map((each) => (isAlone && isShares(each.meaning) ? 'unused' : each.meaning));
      const text = isAlone ? `the difference if “${name}” alone is the shares` : `the column “${name}”`;
      const action = isAlone ? 'Count only that column' : 'Count that column too';
      const mend = (old: Paste): Paste => withMeaning({ ...old, meanings: kept }, list, place, 'shares');
      const describe = (): Cause => ({ key: text + place, text, action, mend });
      return { change: isAlone ? counts.concat(takenBack) : counts, describe };
    });
  });
}

const suspectsOf = cachedBy((plan: PastePlan) => {
  const { state, list, paste } = plan;
  const idOf = (party?: ListedParty): string | undefined =>
    party && (holderMatcherOf(state).match(party.name, party.number).candidates[0]?.id ?? `new ${party.key}`);
  const unticked = list.rows
    .filter((row) => !isTicked(row, paste.ticks) && row.quantity > 0)
    .map((row) => ({ row, from: idOf(row.from), to: idOf(row.to), quantity: row.quantity }))
    .filter(({ to = '' }) => paste.kind === 'entries' || !state.position.balances.has(to));
  const takenBack = plan.movements.map((each) => ({ ...each, quantity: -each.quantity }));
  const ofRows = [...rowSuspects(plan, false, takenBack), ...rowSuspects(plan, true, unticked)];
  return ofRows.concat(columnSuspects(plan, takenBack));
});

/** Whether a change would add just so many shares and holders, and overdraw no one. */
function adds(change: readonly RowMovement[], shares: number, holders: number, now: Position): boolean {
  if (change.reduce((sum, { from, to, quantity }) => sum + (+!from - +!to) * quantity, 0) !== shares)
    return false;
  const after = new Map<string, number>();
  for (const { from, to, quantity } of change) {
    if (from) after.set(from, (after.get(from) ?? balanceOf(now, from)) - quantity);
    if (to) after.set(to, (after.get(to) ?? balanceOf(now, to)) + quantity);
  }
  let added = 0;
  after.forEach((held, id) => (added += held < 0 ? NaN : Math.sign(held) - Math.sign(balanceOf(now, id))));
  return added === holders;
}

/** By how much the figures differ, and every cause that fits. There is a `remedy` if just one does. */
export type Mismatch = { text: string; detail: string; remedy?: Cause };

export function mismatchOf(plan: PastePlan, typed?: ControlFigures): Mismatch | undefined {
  const { position, entries, state, marks } = plan;
  if (!position || !typed || entries.length === 0 || agrees(position, typed)) return undefined;
  const [shares, holders] = [
    typed.shares - position.outstanding,
    typed.holders - figuresOf(position).holders,
  ];
  const gap = (by: number, noun: string): string[] =>
    by === 0 ? [] : [`${countOf(Math.abs(by), noun, marks)} ${by < 0 ? 'more' : 'fewer'}`];
  const gaps = [...gap(shares, 'share'), ...gap(holders, 'shareholder')].join(' and ');
  const subject = state.transactions.length === 0 ? 'The ticked rows have' : 'The register would have';
  const text = `${subject} ${gaps.replace(/ (more|fewer)(?= and .* \1$)/, '')}.`;

  const fitting = suspectsOf(plan).filter(({ change }) => adds(change, shares, holders, position));
  const described = fitting.map((suspect) => suspect.describe());
  const causes = [...groupedBy(described, ({ key }) => key).values()].map(([first]) => first);
  if (causes.length === 0) return { text, detail: 'No one row or column explains it. Is the list whole?' };
  if (causes.length === 1) return { text, detail: `That is exactly ${causes[0].text}.`, remedy: causes[0] };
  const named = causes.slice(0, MOST_CAUSES).map((cause) => cause.text);
  if (causes.length > MOST_CAUSES) named.push(countOf(causes.length - MOST_CAUSES, 'other', marks));
  return { text, detail: ['Any of these would explain it:', ...named].join('\n• ') };
}

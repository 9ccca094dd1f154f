// The preview of a paste in words.
import {
  balanceOf,
  columnName,
  describeProblem,
  excerpt,
  formatCount,
  formatMoney,
  valueOfShares,
  type PastedEntry,
  type PastedHolder,
} from '@/services/rules';

import { cachedBy } from '../cached';
import { holderById, holderWithNumber } from '../holders/directory';
import { holderLabel, nameAndNumber, numberLabel } from '../holders/wording';
import { TYPE_LABELS } from '../ledger/wording';
import { countOf, isolated } from '../wording';
import type { HolderRef, PastedParty, PasteLine } from './draft';
import { statusOf, type PastePlan } from './plan';

export type RowWords = { title: string; lines: string[]; note?: string; shares?: number };

const ASIDES = { title: 'a title', heading: 'the heading', note: 'a note', total: 'a total' } as const;
const MOST_NAMED = 8;

const joined = (parts: readonly (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const describeCells = (cells: readonly string[]): string => excerpt(joined(cells));

function priceOf(
  { paste: { options } }: PastePlan,
  { pricePerShare: price, priceCurrency }: PastedHolder | PastedEntry,
): string | undefined {
  return price && `at ${formatMoney(price, priceCurrency!, options.marks)}`;
}

function describeHolder(plan: PastePlan, index: number, holder: PastedHolder): RowWords {
  const { name, registrationNumber, email, address, notes, shares, date } = holder;
  const place = plan.holderOfLine.get(index);
  const offered = place !== undefined && `${numberLabel(plan.holders[place].registrationNumber)} (offered)`;
  const issue = shares !== undefined && joined([date ?? plan.paste.openingDate, priceOf(plan, holder)]);
  return {
    title: name,
    lines: [joined([registrationNumber ? numberLabel(registrationNumber) : offered, issue])],
    note: excerpt(joined([email, address, notes])),
    shares: shares ?? 0,
  };
}

const entriesByLine = cachedBy(({ entries }: PastePlan) => new Map(entries.map((each) => [each.line, each])));

/** A party is named as the ledger will name them, since its cell may hold a number or another spelling. */
function describeEntryRow(plan: PastePlan, index: number, entry: PastedEntry): RowWords {
  const { type, from, to, date, quantity, reference = '' } = entry;
  const drafted = entriesByLine(plan).get(index);
  const named = (cell: string, ref?: HolderRef): string =>
    typeof ref === 'string'
      ? holderLabel(plan.state, ref)
      : isolated(ref === undefined ? cell : plan.holders[ref].name);
  const parties = [from && `from ${named(from, drafted?.from)}`, to && `to ${named(to, drafted?.to)}`]
    .filter(Boolean)
    .join(' ');
  const lines = [parties, joined([date, priceOf(plan, entry)])];
  return { title: TYPE_LABELS[type], lines, note: excerpt(reference), shares: quantity };
}

function describeStatus({ state, paste }: PastePlan, line: PasteLine): string {
  if (line.row.decision === 'left-out') return 'left out';
  if (line.aside) return `passed over as ${ASIDES[line.aside]}`;
  const holder = line.already?.holder;
  const held = holder && countOf(balanceOf(state.position, holder.id), 'share', paste.options.marks);
  return line.already ? `in the register already${held ? `, with ${held}` : ''}` : '';
}

export function describeRow(plan: PastePlan, index: number): RowWords {
  const line = plan.lines[index];
  const { row, value, problems } = line;
  const status = statusOf(line);
  if (status === 'problem') {
    const lines = problems.map((problem) => describeProblem(plan.paste.list, row, problem));
    return { title: `Row ${row.number}`, lines, note: describeCells(row.cells) };
  }
  const place = [`Row ${row.number}`, describeStatus(plan, line)].filter(Boolean).join(', ');
  if (!value || status === 'left-out') return { title: place, lines: [], note: describeCells(row.cells) };
  const words = 'type' in value ? describeEntryRow(plan, index, value) : describeHolder(plan, index, value);
  return line.already
    ? { ...words, lines: [...words.lines, place] }
    : { ...words, note: joined([place, words.note]) };
}

function someOf(names: readonly string[]): string {
  const more = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** What the paste has that will not be saved, each kind in a sentence. */
export function describePassedOver({ paste: { list, options }, lines, rows, state }: PastePlan): string[] {
  const { layout } = list;
  const count = (places: readonly unknown[]): string => countOf(places.length, 'row', options.marks);
  const unused = layout.meanings.flatMap((meaning, column) => (meaning ? [] : columnName(layout, column)));
  const asides = rows['passed-over']
    .map((index) => lines[index])
    .filter(({ row }) => row.number !== layout.heading?.number);
  const empty = list.rows[list.rows.length - 1].number - list.rows.length;
  const differing = rows.already.filter((index) => {
    const { already, shares } = lines[index];
    return already?.holder && shares && shares !== balanceOf(state.position, already.holder.id);
  });
  const differences =
    differing.length > 0
      ? `, ${formatCount(differing.length, options.marks)} with other shares than listed`
      : '';
  return [
    rows.already.length > 0 && `In the register already: ${count(rows.already)}${differences}`,
    rows['left-out'].length > 0 && `Left out by you: ${count(rows['left-out'])}`,
    unused.length > 0 && `Columns not used: ${someOf(unused)}`,
    asides.length > 0 &&
      `Rows passed over: ${someOf(asides.map(({ row, aside }) => `${row.number} (${ASIDES[aside!]})`))}`,
    empty > 0 && `Empty rows: ${formatCount(empty, options.marks)}`,
  ].filter((sentence) => sentence !== false);
}

export function describeOfferedNumbers({ offeredNumbers: numbers }: PastePlan): string | undefined {
  return numbers.length > 1 ? `${numbers[0]} to ${numbers[numbers.length - 1]}` : numbers[0];
}

export function describeAuthorizedNeeded({ authorizedNeeded, state, paste }: PastePlan): string | undefined {
  if (authorizedNeeded === undefined || !state.capital) return undefined;
  const { marks } = paste.options;
  const capital = formatMoney(
    valueOfShares(authorizedNeeded, state.capital.parValue),
    state.capital.currency,
    marks,
  );
  const needed = countOf(authorizedNeeded, 'authorized share', marks);
  return `This needs ${needed}, an authorized capital of ${capital}. The company has ${formatCount(state.authorized, marks)}.`;
}

export const partyLabel = ({ name, number }: PastedParty): string =>
  number && number !== name ? `${isolated(name)} (${isolated(number)})` : name;

/** Who a party is taken for, or why the user must say. */
export function describePastedParty(
  { state, holders }: PastePlan,
  { ref, number, namesakes }: PastedParty,
): string {
  if (typeof ref === 'number') return `New shareholder, ${numberLabel(holders[ref].registrationNumber)}`;
  const holder = holderById(state.shareholders, ref);
  if (holder) return `Taken for ${nameAndNumber(holder)}`;
  const owner = number && holderWithNumber(state.shareholders, number);
  if (owner) return `This number belongs to ${isolated(owner.name)}. Choose who this is.`;
  return namesakes.length > 1
    ? `${namesakes.length} shareholders have this name. Choose which.`
    : 'This name or number could be more than one shareholder. Choose who this is, or mend the rows.';
}

export function describeAdded({ holders, entries, paste }: PastePlan): string {
  const { marks } = paste.options;
  return [
    holders.length > 0 && countOf(holders.length, 'shareholder', marks),
    entries.length > 0 && countOf(entries.length, 'transaction', marks),
  ]
    .filter(Boolean)
    .join(' and ');
}

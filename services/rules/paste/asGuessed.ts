// A list read in one call, with its columns and ticks as preset. With no one to ask, a doubt is a refusal.
import { accept, reject, type Reading } from '../input/reading';
import { finished } from '../work';
import { oldestFirst, readList, type ListRow } from './list';
import type { ListKind } from './meanings';
import { newPaste, type ListedParty, type PasteOptions } from './paste';
import { readSheet } from './sheet';

type Terms = Pick<ListRow, 'date' | 'email' | 'address' | 'notes' | 'reference'> & { pricePerShare?: string };
type PastedHolder = Terms & { name: string; registrationNumber?: string; shares?: number };
type PastedEntry = Terms & Pick<ListRow, 'type' | 'quantity'> & { from?: string; to?: string };

function termsOf({ date, email, address, notes, reference, price }: ListRow): Terms {
  return { date, email, address, notes, reference, pricePerShare: price?.amount };
}

/** A total may add up its own section, the rows above it or the whole list, and may be net of buybacks. */
function disagreeingTotal(rows: readonly ListRow[]): ListRow | undefined {
  const places = rows.flatMap((row, place) => (row.leftOutAs === 'total' ? place : []));
  const wrong = places.find((place, index) => {
    function agrees(start = 0, end = rows.length): boolean {
      const sums = { issue: 0, transfer: 0, buyback: 0 };
      for (const row of rows.slice(start, end)) if (!row.leftOutAs) sums[row.type ?? 'issue'] += row.quantity;
      const { issue, transfer, buyback } = sums;
      return issue > 0 && [issue + transfer + buyback, issue - buyback].includes(rows[place].quantity);
    }
    const hasFigure = rows[place].quantity > 0 || rows[place].cells.includes('0');
    const inSection = agrees(places[index - 1], place) || agrees(place, places[index + 1]);
    return hasFigure && !inSection && !agrees(0, place) && !agrees();
  });
  return rows[wrong ?? -1];
}

function tickedRows(kind: ListKind, text: string, options: PasteOptions): Reading<ListRow[]> {
  const sheet = readSheet(kind, [text]);
  if (!sheet.ok) return sheet;
  const list = finished(readList(sheet.value, newPaste(kind, text), options));
  const rows = list.rows.filter(({ leftOutAs }) => !leftOutAs);
  const causes = rows.flatMap(({ number, problems }) =>
    problems.map(({ cause }) => `Row ${number}: ${cause}`),
  );
  const total = causes.length === 0 && disagreeingTotal(list.rows);
  if (total) causes.push(`Row ${total.number}: The rows do not add up to this total`);
  return list.fault || causes.length > 0 ? reject(list.fault ?? causes.join('\n')) : accept(rows);
}

export function readPastedHolders(text: string, options: PasteOptions): Reading<PastedHolder[]> {
  const rows = tickedRows('holders', text, options);
  if (!rows.ok) return rows;
  const numbers = new Set<string>();
  const holders: PastedHolder[] = [];
  for (const row of rows.value) {
    const { name, number, numberKey } = (row.to ?? row.treasury)!;
    if (numbers.has(numberKey)) return reject(`Row ${row.number}: The number ${number} is used twice`);
    if (number) numbers.add(numberKey);
    holders.push({
      name,
      registrationNumber: number || undefined,
      shares: row.quantity || undefined,
      ...termsOf(row),
    });
  }
  return accept(holders);
}

/** Oldest first, with the parties as written. */
export function readPastedEntries(text: string, options: PasteOptions): Reading<PastedEntry[]> {
  const rows = tickedRows('entries', text, options);
  const written = (party?: ListedParty): string | undefined => party && (party.name || party.number);
  const entryOf = (row: ListRow): PastedEntry => {
    return {
      type: row.type,
      from: written(row.from),
      to: written(row.to),
      quantity: row.quantity,
      ...termsOf(row),
    };
  };
  return rows.ok ? accept(oldestFirst(rows.value).map(entryOf)) : rows;
}

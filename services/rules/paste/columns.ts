// The first guess at the heading row, and at what each column means. The user sees both, and can change them.
import { dateParts } from '../input/writtenDates';
import { findCurrency } from '../money/currencies';
import { headingScore, looksLikeValue, matchHeading } from './headings';
import { isShared, isShares, SIDE_COLUMNS, spareMeaning, type ListKind, type Meaning } from './meanings';
import type { PasteSource } from './paste';
import { excerpt, isBlank, TOP_ROWS, type PastedSheet, type SheetRow } from './sheet';

/** `name` is the heading, or else the column's letter. `samples` are its first cells that hold anything. */
export type Column = { name: string; heading: string; samples: readonly string[]; meaning: Meaning };
type Guess = Omit<Column, 'meaning'> & { meaning?: Meaning };

const SAMPLES = 20;
const MONEY = /[$£€¥₹]|\b([A-Z]{3}|[Pp]ence|[Cc]ents?)\b|\([pc]\)/g;

export function findHeadingRow(kind: ListKind, { rows }: PastedSheet): SheetRow | undefined {
  const top = rows.slice(0, TOP_ROWS);
  const scores = top.map(({ cells }) => headingScore(kind, cells));
  const best = Math.max(...scores);
  const filled = (row: SheetRow): number => row.cells.filter(Boolean).length;
  const known = best > 0 ? top[scores.indexOf(best)] : undefined;
  const widest = Math.max(...top.map(filled));
  if (known && (best > 1 || filled(known) > 1 || widest === 1)) return known;
  // In another language, it is the first full row, if it has no figures and the next has.
  const first = top.findIndex((row) => 2 * filled(row) > widest);
  const hasValue = (row?: SheetRow): boolean => !!row?.cells.some(looksLikeValue);
  return !hasValue(top[first]) && hasValue(top[first + 1]) ? top[first] : known;
}

function guessByHeadings(kind: ListKind, columns: readonly Guess[], currency: string): void {
  const own = [currency, ...(findCurrency(currency)?.signs ?? [])];
  const matches = columns
    .map((column) => ({ column, isEmpty: +!column.samples[0], ...matchHeading(kind, column.heading)! }))
    .filter(({ meaning }) => meaning)
    .sort((a, b) => a.isEmpty - b.isEmpty || a.rank - b.rank);
  for (const { column, meaning, rank } of matches) {
    const best = matches.find((other) => other.meaning === meaning)!;
    // Nothing is converted, so a price that is headed with other money is not taken for one.
    if (meaning === 'price' && column.heading.match(MONEY)?.some((mark) => !own.includes(mark))) continue;
    if (best.column === column || (isShares(meaning) ? rank === best.rank : isShared(meaning)))
      column.meaning = meaning;
  }
}

/** What the other columns and the values say, where the headings alone mislead or are not known. */
function guessByValues(kind: ListKind, columns: readonly Guess[]): void {
  const find = (...meanings: Meaning[]): Guess | undefined =>
    columns.find((each) => meanings.includes(each.meaning!));
  const mostly = ({ samples }: Guess, fits: (cell: string) => unknown): boolean =>
    2 * samples.filter(fits).length > samples.length;
  const free = (pattern: RegExp): Guess[] =>
    columns.filter((each) => !each.meaning && mostly(each, (cell) => pattern.test(cell)));
  const set = (column?: Guess, meaning?: Meaning): unknown => column && (column.meaning = meaning);

  if (find('shares')) set(find('nominal'));
  if (/^\p{Sc}/u.test(find('shares')?.samples[0] ?? '')) set(find('shares'), 'nominal');
  // Beside only a surname or only a first name, "Name" is the other part, unless it has both.
  const [name, first, last] = [find('name'), find('firstName'), find('lastName')];
  const isInName = (cell: string): unknown =>
    name?.samples.some((full) => full !== cell && full.includes(cell));
  if (!first !== !last && !mostly((first ?? last)!, isInName)) set(name, first ? 'lastName' : 'firstName');
  // Beside the names, "Member" holds the numbers.
  const coded = free(/^\S*\d$/).find(({ heading }) => matchHeading(kind, heading)?.meaning === 'name');
  if (!find('registrationNumber')) set(coded, 'registrationNumber');
  const hasNames = find('name', 'firstName', 'lastName');

  if (kind === 'holders') {
    for (const each of columns)
      if (/%|percent/i.test(each.heading) || free(/%$/).includes(each)) set(each, 'unused');
    if (!find('email')) set(free(/@/)[0], 'email');
    if (!hasNames && !find('organization', 'registrationNumber')) set(free(/^\D+$/)[0], 'name');
    return;
  }
  const dated = free(/\D/).filter((each) => mostly(each, dateParts));
  if (!find('date') && dated.length === 1) set(dated[0], 'date');
  // Beside From and To, a column of companies is no party, and a column of numbers belongs to the only side.
  if (hasNames || !find(...SIDE_COLUMNS)) return;
  set(find('organization'));
  const side = find('from') ? 'fromNumber' : 'toNumber';
  set(find('registrationNumber'), (find('from') && find('to')) || find(side) ? undefined : side);
}

export function columnsOf(
  sheet: PastedSheet,
  source: PasteSource,
  heading: SheetRow | undefined,
  currency: string,
): Column[] {
  const body = sheet.rows.filter(({ number }) => number > (heading?.number ?? 0));
  const columns = Array.from({ length: sheet.width }, (_, place): Guess => {
    const [text, samples] = [excerpt(heading?.cells[place] ?? ''), [] as string[]];
    body.some(({ cells }) => !isBlank(cells[place]) && samples.push(cells[place]) === SAMPLES);
    return {
      name: text || `Column ${place < 26 ? String.fromCharCode(65 + place) : place + 1}`,
      heading: text,
      samples,
    };
  });
  guessByHeadings(source.kind, columns, currency);
  guessByValues(source.kind, columns);
  const spare = spareMeaning(source.kind);
  return columns.map((each, place) => ({
    ...each,
    meaning: source.meanings[place] ?? each.meaning ?? spare,
  }));
}

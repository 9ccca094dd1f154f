// Which row is the heading, and what each column is taken for.
import { findCurrency } from '../money';
import { headingWords, matchHeading, type HeadingMatch } from './headings';
import { isJoined, MEANING_NAMES, type ListKind, type Meaning } from './meanings';
import { columnLetters, excerpt, TOP_ROWS, type Sheet, type SheetRow } from './sheet';

/** A guess that is too uncertain to act on. It stands until the user says what one of its columns is. */
export type ColumnQuestion = Readonly<{ columns: readonly number[]; message: string }>;

export type Layout = Readonly<{
  /** The rows above it are titles. */
  heading?: SheetRow;
  meanings: readonly (Meaning | undefined)[];
  questions: readonly ColumnQuestion[];
}>;

const VALUE = /^[\d\s.,'/:-]*\d$|@/;
const looksLikeValue = (cell: string): boolean => cell.length < 300 && VALUE.test(cell);

/** Above 0 for a row that may be the heading. The more meanings it names, the higher. */
export function headingScore(kind: ListKind, cells: readonly string[]): number {
  const filled = cells.slice(0, 100).filter((cell) => cell.trim());
  const values = filled.filter(looksLikeValue).length;
  const matches = filled.flatMap((cell) => (looksLikeValue(cell) ? [] : (matchHeading(kind, cell) ?? [])));
  const meanings = new Set(matches.map(({ meaning }) => meaning)).size;
  // In "Ada, Member, 100" the known word is a value too.
  if (meanings <= values) return 0;
  // The title "Shareholders" gives way to "Name" beneath it.
  return meanings - Math.min(...matches.map(({ rank }) => rank)) / 100;
}

function findHeading(kind: ListKind, { rows }: Sheet): SheetRow | undefined {
  const top = rows.slice(0, TOP_ROWS);
  const scores = top.map(({ cells }) => headingScore(kind, cells));
  const best = Math.max(...scores);
  const filled = (row: SheetRow): number => row.cells.filter(Boolean).length;
  const known = best > 0 ? top[scores.indexOf(best)] : undefined;
  const widest = Math.max(...top.map(filled));
  if (known && (best > 1 || filled(known) > 1 || widest === 1 || known.cells.length === 1)) return known;

  // In another language, it is the first full row, if it has no figures and the next has.
  const first = top.findIndex((row) => 2 * filled(row) > widest);
  const hasValue = (row?: SheetRow): boolean => !!row?.cells.some(looksLikeValue);
  return !hasValue(top[first]) && hasValue(top[first + 1]) ? top[first] : known;
}

export const columnName = ({ heading }: Pick<Layout, 'heading'>, column: number): string =>
  excerpt(heading?.cells[column] ?? '') || `Column ${columnLetters(column)}`;

const SCALED = /\b0{3}s?\b|thousand|million|\blakh|\bcrore|\((k|m|mn)\)/i;
const MINOR_UNITS = /\b(pence|cents?)\b|\([pc]\)/i;
// A sign before a digit belongs to a par value, as in "Shares of £1".
const CURRENCY_MARKS = /[$£€¥₹](?! ?\d)|\b[A-Z]{3}\b/g;
const MAY_BE_SHARES =
  /\b(share|stock|unit|holding|shareholding|amount|total|capital|classed|serie|diluted)\b/;
const IS_NOT_SHARES = /\b(percent|price|date|per|paid|value|class)\b/;
const SHARES_OUT = /\b(transferred|sold|disposed|disposal|cancell?ed|redeemed|withdrawn|repurchased)\b/;

/** Why a column's figures may not be what its heading first suggests. */
function doubtAboutUnit(meaning: Meaning, heading: string, currency: string): string | undefined {
  const own = [currency, ...(findCurrency(currency)?.signs ?? [])];
  const marks = (heading.match(CURRENCY_MARKS) ?? []).filter((mark) => mark.length < 3 || findCurrency(mark));
  if (meaning === 'shares' && SCALED.test(heading)) return 'may count in thousands or more, not in shares';
  if (meaning === 'shares' && (marks.length > 0 || /\bvalue\b/i.test(heading))) return 'may hold money';
  const isForeign = marks.some((mark) => !own.includes(mark)) || MINOR_UNITS.test(heading);
  return meaning === 'price' && isForeign ? `may not be in ${currency}` : undefined;
}

/** "Name" beside "Surname" is a first name, and beside "First name" a last name. */
function settleNames(meanings: (Meaning | undefined)[], headings: readonly string[]): void {
  const name = meanings.indexOf('name');
  const hasFirst = meanings.includes('firstName');
  const hasLast = meanings.includes('lastName');
  if (name < 0 || !(hasFirst || hasLast)) return;
  const words = headingWords(headings[name]);
  if (hasFirst && hasLast && !words.includes('name')) meanings[name] = 'organization';
  else if (hasFirst !== hasLast && words === 'name') meanings[name] = hasLast ? 'firstName' : 'lastName';
}

function guessColumns(kind: ListKind, sheet: Sheet, heading: SheetRow, currency: string): Layout {
  const below = sheet.rows.filter(({ number }) => number > heading.number);
  const headings = Array.from({ length: sheet.width }, (_, column) => heading.cells[column] ?? '');
  const columns = headings.map((_, column) => column);
  const matches = headings.map((text): HeadingMatch | undefined => matchHeading(kind, text));
  const meanings = headings.map((): Meaning | undefined => undefined);
  const questions: ColumnQuestion[] = [];
  const ask = (about: number[], doubt: string): void => {
    const names = about.map((column) => `“${columnName({ heading }, column)}”`).join(' and ');
    questions.push({ columns: about, message: `${names} ${doubt}. Choose what to take it for.` });
  };

  for (const meaning of new Set(matches.flatMap((match) => match?.meaning ?? []))) {
    const fitting = columns.filter((column) => matches[column]?.meaning === meaning);
    const filled = fitting.filter((column) => below.some(({ cells }) => cells[column]));
    const candidates = filled.length > 0 ? filled : fitting.slice(0, 1);
    const bestRank = Math.min(...candidates.map((column) => matches[column]!.rank));
    const best = candidates.filter((column) => matches[column]!.rank === bestRank);
    const doubt = filled.length > 0 && doubtAboutUnit(meaning, headings[best[0]], currency);
    if (isJoined(meaning))
      (meaning === 'reference' ? best : fitting).forEach((at) => (meanings[at] = meaning));
    else if (best.length > 1 && meaning !== 'email') ask(best, `could each be “${MEANING_NAMES[meaning]}”`);
    else if (doubt) ask(best, doubt);
    else meanings[best[0]] = meaning;
  }

  if (kind === 'holders') {
    settleNames(meanings, headings);
    const spareFigures = (isWanted: (words: string) => boolean): number[] =>
      columns.filter(
        (column) =>
          !matches[column] &&
          !IS_NOT_SHARES.test(headingWords(headings[column])) &&
          isWanted(headingWords(headings[column])) &&
          below.some(({ cells }) => /^[1-9][\d\s.,']*$/.test(cells[column] ?? '')),
      );
    const shares = meanings.indexOf('shares');
    const isBalance = matches.some(
      (match, column) =>
        match?.meaning === 'shares' && /held|holding|balance|total|current/i.test(headings[column]),
    );
    const unplaced = spareFigures((words) => MAY_BE_SHARES.test(words));
    if (!matches.some((match) => match?.meaning === 'shares') && unplaced.length > 0) {
      ask(unplaced, 'may be the shares held');
    } else if (shares >= 0 && !isBalance && spareFigures((words) => SHARES_OUT.test(words)).length > 0) {
      meanings[shares] = undefined;
      ask([shares], 'may not be what is held now, since another column lists shares that left');
    }
  }
  return { heading, meanings, questions };
}

/** The columns as their headings suggest. Without a heading, the user says what each is. */
export function layoutUnder(
  kind: ListKind,
  sheet: Sheet,
  heading: SheetRow | undefined,
  currency: string,
): Layout {
  if (heading) return guessColumns(kind, sheet, heading, currency);
  return { meanings: Array.from({ length: sheet.width }, () => undefined), questions: [] };
}

export const guessLayout = (kind: ListKind, sheet: Sheet, currency: string): Layout =>
  layoutUnder(kind, sheet, findHeading(kind, sheet), currency);

/** Takes a column for something else, or for nothing. The column that had the meaning loses it. */
export function withMeaning(layout: Layout, column: number, meaning: Meaning | undefined): Layout {
  const displaces = meaning !== undefined && !isJoined(meaning);
  return {
    ...layout,
    meanings: layout.meanings.map((other, at) =>
      at === column ? meaning : displaces && other === meaning ? undefined : other,
    ),
    questions: layout.questions.filter(({ columns }) => !columns.includes(column)),
  };
}

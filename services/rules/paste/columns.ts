// Guesses the columns from their headings. Where a wrong guess would give wrong figures, it asks instead.
import { findCurrency } from '../money';
import { headingWords, matchHeading, type HeadingMatch } from './headings';
import { isTotalLabel } from './labels';
import { isJoined, MEANING_NAMES, type ListKind, type Meaning } from './meanings';
import { excerpt, isFigure, type Sheet, type SheetRow } from './sheet';

/** A guess that is too uncertain to act on. It stands until the user says what one of its columns is. */
export type ColumnQuestion = Readonly<{ columns: readonly number[]; message: string }>;

type Column = {
  place: number;
  heading: string;
  words: string;
  match?: HeadingMatch;
  /** Its first cells that hold anything. */
  samples: string[];
  meaning?: Meaning;
};
type Ask = (about: readonly Column[], doubt: string) => void;

const SAMPLES = 20;
const SCALED = /\b0{3}s?\b|thousand|million|\blakh|\bcrore|\((k|m|mn)\)/i;
const MINOR_UNITS = /\b(pence|cents?)\b|\([pc]\)/i;
// A sign before a digit belongs to a par value, as in "Shares of £1".
const CURRENCY_MARKS = /[$£€¥₹](?! ?\d)|\b[A-Z]{3}\b/g;
const MAY_BE_SHARES =
  /\b(share|stock|unit|holding|shareholding|amount|total|capital|classed|serie|diluted)\b/;
const IS_NOT_SHARES = /\b(percent|price|date|per|paid|value|class|certificate)\b/;
const SHARES_OUT = /\b(transferred|sold|disposed|disposal|cancell?ed|redeemed|withdrawn|repurchased)\b/;
const BALANCE = /held|holding|balance|total|current|outstanding/;
const FURTHER_CLASS = /\b(preferred|preference|pref|classed|serie|non)\b/;
const MAY_BE_PARTY = /holder|owner|member|name|party|investor|person|whom/;

/** Why a column's figures may not be what its heading first suggests. */
function doubtAboutUnit(meaning: Meaning, heading: string, currency: string): string | undefined {
  const own = [currency, ...(findCurrency(currency)?.signs ?? [])];
  const marks = (heading.match(CURRENCY_MARKS) ?? []).filter((mark) => mark.length < 3 || findCurrency(mark));
  if (meaning === 'shares' && SCALED.test(heading)) return 'may count in thousands or more, not in shares';
  if (meaning === 'shares' && (marks.length > 0 || /\bvalue\b/i.test(heading))) return 'may hold money';
  const isForeign = marks.some((mark) => !own.includes(mark)) || MINOR_UNITS.test(heading);
  return meaning === 'price' && isForeign ? `may not be in ${currency}` : undefined;
}

function assign(meaning: Meaning, columns: readonly Column[], currency: string, ask: Ask): void {
  const fitting = columns.filter(({ match }) => match?.meaning === meaning);
  const filled = fitting.filter(({ samples }) => samples.length > 0);
  const candidates = filled.length > 0 ? filled : fitting.slice(0, 1);
  const bestRank = Math.min(...candidates.map(({ match }) => match!.rank));
  const best = candidates.filter(({ match }) => match!.rank === bestRank);
  const doubt = filled.length > 0 && doubtAboutUnit(meaning, best[0].heading, currency);
  if (isJoined(meaning))
    for (const column of meaning === 'reference' ? best : fitting) column.meaning = meaning;
  else if (best.length > 1 && meaning !== 'email') ask(best, `could each be “${MEANING_NAMES[meaning]}”`);
  else if (doubt) ask(best, doubt);
  else best[0].meaning = meaning;
}

const takenFor = (columns: readonly Column[], wanted: Meaning): Column | undefined =>
  columns.find(({ meaning }) => meaning === wanted);

function settleNames(columns: readonly Column[]): void {
  const [name, first, last] = (['name', 'firstName', 'lastName'] as const).map((each) =>
    takenFor(columns, each),
  );
  // "Name" beside "Surname" is a first name, and beside "First name" a last name.
  if (name?.words === 'name' && !first !== !last) name.meaning = last ? 'firstName' : 'lastName';
  if (name && first && last && !name.words.includes('name')) name.meaning = 'organization';
  // Beside the names, "Member" may hold the numbers.
  const numbers = columns.find(
    ({ match, meaning, samples }) =>
      match?.meaning === 'name' &&
      meaning !== 'name' &&
      samples.length > 0 &&
      samples.every((cell) => /^\S*\d$/.test(cell)),
  );
  if (numbers && !takenFor(columns, 'registrationNumber')) numbers.meaning = 'registrationNumber';
}

function settleShares(columns: readonly Column[], rows: readonly SheetRow[], ask: Ask): void {
  const spare = columns.filter(
    ({ meaning, words, samples }) => !meaning && !IS_NOT_SHARES.test(words) && samples.some(isFigure),
  );
  const shares = takenFor(columns, 'shares');
  if (shares) {
    if (BALANCE.test(shares.words)) return;
    const other = spare.find(
      ({ words, match }) => SHARES_OUT.test(words) || (match && FURTHER_CLASS.test(words)),
    );
    if (other)
      ask([shares], `may not be what is held now, since “${excerpt(other.heading)}” counts shares too`);
  } else if (!columns.some(({ match }) => match?.meaning === 'shares')) {
    const isSummed = ({ place, samples }: Column): boolean =>
      samples.some((cell) => /^\d{1,3}([,.]\d{3})+$/.test(cell)) ||
      rows.some(({ cells }) => isFigure(cells[place] ?? '') && cells.some(isTotalLabel));
    const likely = columns.filter((column) =>
      column.words === 'no' ? isSummed(column) : spare.includes(column) && MAY_BE_SHARES.test(column.words),
    );
    if (likely.length > 0) ask(likely, 'may be the shares held');
  }
}

/** Without types, one party that goes unnoticed would turn every transfer into an issue or a buyback. */
function settleParties(columns: readonly Column[], ask: Ask): void {
  const sides = columns.filter(({ meaning }) => meaning === 'from' || meaning === 'to');
  if (takenFor(columns, 'type') || sides.length !== 1) return;
  const others = columns.filter(
    ({ meaning, words, samples }) => !meaning && samples.length > 0 && MAY_BE_PARTY.test(words),
  );
  if (others.length > 0) ask(others, 'may be the other party');
}

export function guessColumns(
  kind: ListKind,
  { rows, width }: Sheet,
  headingRow: SheetRow,
  currency: string,
): { meanings: (Meaning | undefined)[]; questions: ColumnQuestion[] } {
  const below = rows.filter(({ number }) => number > headingRow.number);
  const columns = Array.from({ length: width }, (_, place): Column => {
    const heading = headingRow.cells[place] ?? '';
    const samples: string[] = [];
    for (let index = 0; index < below.length && samples.length < SAMPLES; index++) {
      if (below[index].cells[place]) samples.push(below[index].cells[place]);
    }
    return {
      place,
      heading,
      words: headingWords(excerpt(heading)),
      match: matchHeading(kind, heading),
      samples,
    };
  });
  const questions: ColumnQuestion[] = [];
  const ask: Ask = (about, doubt) => {
    for (const column of about) column.meaning = undefined;
    const names = about.map(({ heading }) => `“${excerpt(heading)}”`).join(' and ');
    const choose = about.length > 1 ? 'Choose what to take them for.' : 'Choose what to take it for.';
    questions.push({ columns: about.map(({ place }) => place), message: `${names} ${doubt}. ${choose}` });
  };

  for (const meaning of new Set(columns.flatMap(({ match }) => match?.meaning ?? [])))
    assign(meaning, columns, currency, ask);
  if (kind === 'holders') {
    settleNames(columns);
    settleShares(columns, below, ask);
  } else settleParties(columns, ask);
  return { meanings: columns.map(({ meaning }) => meaning), questions };
}

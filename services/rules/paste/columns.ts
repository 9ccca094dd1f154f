// What each column is taken for: what the user chose, or else what its heading says. A doubtful guess is asked.
import { findCurrency } from '../money';
import { dateParts } from './dates';
import { columnName } from './headingRow';
import {
  FIGURE_HEADING,
  headingWords,
  matchHeading,
  PERSONAL_HEADING,
  STATUS_HEADING,
  type HeadingMatch,
} from './headings';
import { isTotalLabel } from './labels';
import type { PastedList, PasteOptions } from './list';
import { isJoined, LONE_PARTY, MEANING_NAMES, NAME_MEANINGS, NUMBER_OF, type Meaning } from './meanings';
import { isOrganization } from './names';
import { Questions } from './questions';
import { describeCells, excerpt, isBlank, isFigure } from './sheet';

/** By column. */
export type ColumnMeanings = readonly (Meaning | undefined)[];

type Column = {
  place: number;
  heading: string;
  words: string;
  match?: HeadingMatch;
  /** Its first cells that hold anything. */
  samples: string[];
  meaning?: Meaning;
};

const SAMPLES = 20;
const NOT_CONVERTED = 'Nothing is converted, so do that in your sheet first.';
const SCALED = /\b0{3}s?\b|thousand|million|\blakh|\bcrore|\((k|m|mn)\)/i;
const MINOR_UNITS = /\b(pence|cents?)\b|\([pc]\)/i;
// A sign before a digit belongs to a par value, as in "Shares of £1".
const CURRENCY_MARKS = /[$£€¥₹](?! ?\d)|\b[A-Z]{3}\b/g;
const IS_NOT_SHARES = /\b(percent|price|date|year|per|paid|class|cert\w*|row|serial)\b|^(s |sl |sr )?no$/;
const SHARES_OUT = /\b(transferred|sold|disposed|disposal|cancell?ed|redeemed|withdrawn|repurchased|out)\b/;
const BALANCE = /held|holding|balance|total|current|closing|outstanding/;
const FURTHER_CLASS = /\b(preferred|preference|pref|classed|serie|non)\b/;

const isCode = (cell: string): boolean => cell !== '0' && /^[^\s.,]*\d$/.test(cell) && !dateParts(cell);
const isDate = (cell: string): boolean => /\D/.test(cell) && !!dateParts(cell);
const isName = (cell: string): boolean => /\p{L}/u.test(cell) && !cell.includes('@') && !dateParts(cell);
const mostly = ({ samples }: Column, fits: (cell: string) => boolean): boolean =>
  2 * samples.filter(fits).length > samples.length;

/** The first cells of a column that hold anything. */
export function samplesOf({ rows, heading }: PastedList, column: number): string[] {
  const samples: string[] = [];
  for (let index = 0; index < rows.length && samples.length < SAMPLES; index++) {
    const { number, cells } = rows[index];
    if (number > (heading?.number ?? 0) && !isBlank(cells[column])) samples.push(cells[column]);
  }
  return samples;
}

/** Why a column may not hold what its heading first suggests. */
function doubtAbout(meaning: Meaning, { heading, words }: Column, currency: string): string | undefined {
  const own = [currency, ...(findCurrency(currency)?.signs ?? [])];
  const marks = (heading.match(CURRENCY_MARKS) ?? []).filter((mark) => mark.length < 3 || findCurrency(mark));
  if (meaning === 'shares' && SCALED.test(heading))
    return `It may count in thousands or more, not in shares. ${NOT_CONVERTED}`;
  if (meaning === 'shares' && (marks.length > 0 || /\bvalue\b/i.test(heading))) return 'It may hold money.';
  if (/^(from no|to no|no from|no to)$/.test(words))
    return 'It may number the shares, and not their holders.';
  if (meaning !== 'price') return undefined;
  if (marks.some((mark) => !own.includes(mark)) || MINOR_UNITS.test(heading))
    return `It may not be in ${currency}, and 150 would be saved as ${currency} 150. ${NOT_CONVERTED}`;
  const mayBeSum = /paid|purchase|sale|total/.test(words) && !/per|share|unit/.test(words);
  return mayBeSum ? 'It may be the price of all the shares in its row.' : undefined;
}

class ColumnGuess {
  readonly columns: Column[];
  private readonly inQuestion = new Set<Meaning>();
  private readonly declined = new Set<string>();

  constructor(
    private readonly list: PastedList,
    private readonly questions: Questions,
  ) {
    this.columns = Array.from({ length: list.width }, (_, place) => {
      const heading = list.heading?.cells[place] ?? '';
      const [words, match] = [headingWords(excerpt(heading)), matchHeading(list.kind, heading)];
      return {
        place,
        heading,
        words,
        match,
        samples: samplesOf(list, place),
        meaning: list.chosenMeanings.get(place),
      };
    });
  }

  /** Whether a column has one of these meanings, or may have once a question is answered. */
  has(...wanted: Meaning[]): boolean {
    return wanted.some(
      (each) => this.inQuestion.has(each) || this.columns.some(({ meaning }) => meaning === each),
    );
  }

  isFree({ place, meaning }: Column): boolean {
    return !meaning && !this.list.chosenMeanings.has(place);
  }

  /** The columns that hold something which is not understood yet. */
  spare(fits: (column: Column) => boolean): Column[] {
    // Cells beyond the heading have slipped there.
    const headed = this.columns.slice(0, this.list.heading?.cells.length);
    return headed.filter(
      (each) =>
        this.isFree(each) && each.samples.length > 0 && !PERSONAL_HEADING.test(each.words) && fits(each),
    );
  }

  ask(meaning: Meaning, among: readonly Column[], advice?: string, isNeeded = false): void {
    const candidates = among.filter(({ place }) => isNeeded || !this.declined.has(`${meaning} ${place}`));
    if (candidates.length === 0 && !isNeeded) return;
    const nameOf = ({ place }: Column): string => columnName(this.list, place);
    const isOne = candidates.length === 1 && !isNeeded;
    const text = `${isOne ? `Is “${nameOf(candidates[0])}” the column for` : 'Which column is'} “${MEANING_NAMES[meaning]}”?`;
    const how = advice?.endsWith(NOT_CONVERTED) ? ' unconverted' : '';
    const choices = Object.fromEntries(candidates.map((each) => [each.place, `Use “${nameOf(each)}”${how}`]));
    if (!isNeeded) choices.none = isOne ? 'Do not use it' : 'None of them';
    const describe = (): string =>
      candidates.map((each) => `${nameOf(each)}: ${describeCells(each.samples.slice(0, 3))}`).join('\n') ||
      'The list needs one. Choose it under Columns, or paste the list with it.';
    const answer = this.questions.ask(
      { id: `column for ${meaning}`, text, advice, choices },
      { key: Object.keys(choices).join(), describe },
    );
    if (answer === undefined) this.inQuestion.add(meaning);
    else if (answer !== 'none') this.columns[Number(answer)].meaning = meaning;
    else candidates.forEach(({ place }) => this.declined.add(`${meaning} ${place}`));
  }

  /** Asks for a column that the list cannot do without. */
  require(meaning: Meaning, fits: (cell: string) => boolean): void {
    const candidates = this.columns.filter((each) => !each.meaning && each.samples.some(fits));
    if (!this.has(meaning)) this.ask(meaning, candidates, undefined, true);
  }
}

function guessByHeading(guess: ColumnGuess, meaning: Meaning, currency: string): void {
  const fitting = guess.columns.filter((each) => guess.isFree(each) && each.match?.meaning === meaning);
  if (fitting.length === 0 || (guess.has(meaning) && !isJoined(meaning))) return;
  // Without the rest of an address, a state may be a status.
  if (fitting.every(({ words }) => words === 'state')) return;
  const filled = fitting.filter(({ samples }) => samples.length > 0);
  const bestRank = Math.min(...filled.map(({ match }) => match!.rank));
  const best = filled.length > 0 ? filled.filter(({ match }) => match!.rank === bestRank) : [fitting[0]];
  const doubt =
    filled.length > 0 &&
    (doubtAbout(meaning, best[0], currency) ?? (meaning === 'shares' && doubtAboutShares(guess, best[0])));
  if (isJoined(meaning))
    (meaning === 'reference' ? best : fitting).forEach((each) => (each.meaning = meaning));
  else if (best.length > 1 && meaning !== 'email') guess.ask(meaning, best);
  else if (doubt) guess.ask(meaning, best, doubt);
  else best[0].meaning = meaning;
}

function doubtAboutShares(guess: ColumnGuess, shares: Column): string | undefined {
  const countsToo = ({ words, match }: Column): boolean =>
    (SHARES_OUT.test(words) && !BALANCE.test(shares.words)) ||
    (!!match && FURTHER_CLASS.test(words) && !/total|outstanding/.test(shares.words));
  const [other] = guess.spare((each) => each !== shares && mayCountShares(each) && countsToo(each));
  return other && `It may not be what is held now, since “${excerpt(other.heading)}” counts shares too.`;
}

const mayCountShares = ({ words, samples }: Column): boolean =>
  !IS_NOT_SHARES.test(words) && samples.some((cell) => isFigure(cell) && !isDate(cell));

function completeHolderColumns(guess: ColumnGuess, { rows, chosenMeanings }: PastedList): void {
  if (!guess.has(...NAME_MEANINGS)) guess.require('name', isName);
  // Single words may be surnames, with the first names beside them under a heading that is not known.
  const surnames = guess.columns.find(
    (each) => each.meaning === 'name' && mostly(each, (cell) => !cell.includes(' ')),
  );
  if (surnames && !guess.has('firstName', 'lastName')) {
    const isBeside = ({ place }: Column): boolean => Math.abs(place - surnames.place) === 1;
    const varies = ({ samples }: Column): boolean =>
      2 * new Set(samples).size > Math.max(2, surnames.samples.length);
    guess.ask(
      'firstName',
      guess.spare(
        (each) =>
          isBeside(each) &&
          varies(each) &&
          !STATUS_HEADING.test(each.words) &&
          mostly(each, (cell) => /^\p{L}[\p{L}.-]*$/u.test(cell)),
      ),
    );
  }
  if (guess.has('shares')) return;
  // Alone, "Number" counts shares if its figures are grouped or added up.
  const count = guess.columns.find(
    ({ place, words, samples }) =>
      words === 'no' &&
      !chosenMeanings.has(place) &&
      (samples.some((cell) => /^\d{1,3}([,.]\d{3})+$/.test(cell)) ||
        rows.some(({ cells }) => isFigure(cells[place] ?? '') && cells.some(isTotalLabel))),
  );
  guess.ask('shares', [
    ...(count ? [count] : []),
    ...guess.spare((each) => mayCountShares(each) && (each.match?.meaning ?? 'shares') === 'shares'),
  ]);
}

function completeEntryColumns(guess: ColumnGuess): void {
  const dated = guess.spare((each) => mostly(each, isDate));
  if (!guess.has('date') && dated.length === 1) dated[0].meaning = 'date';
  guess.require('date', (cell) => /\d/.test(cell));
  guess.require('shares', (cell) => /^\W?\d/.test(cell) && !isDate(cell));

  // Beside From and To, a column of companies is no party, and may tell several registers apart.
  const hasPerson = guess.has('name', 'firstName', 'lastName');
  const company = guess.columns.find(
    ({ meaning, match }) => meaning === 'organization' && match?.meaning === meaning,
  );
  if (company && !hasPerson && guess.has('from', 'to')) company.meaning = undefined;

  // Without types, a party that goes unnoticed would turn every transfer into an issue or a buyback.
  for (const side of ['to', 'from'] as const) {
    const sides = [guess.has('from', 'fromNumber'), guess.has('to', 'toNumber'), guess.has(...LONE_PARTY)];
    const missing = (guess.has('type') ? 1 : 2) - sides.filter(Boolean).length;
    if (missing <= 0 || guess.has(side, NUMBER_OF[side])) continue;
    const isKnown = ({ words }: Column): boolean => STATUS_HEADING.test(words);
    guess.ask(
      side,
      guess.spare((each) => !isKnown(each) && mostly(each, (cell) => isName(cell) && !isCode(cell))),
    );
  }
  if (!guess.has('from', 'fromNumber', 'toNumber', ...LONE_PARTY)) guess.require('to', Boolean);
}

/** A column of companies or of holders' numbers may say who a holder is, whatever its heading. */
function completeIdentity(guess: ColumnGuess, { isHolderNumber = () => false }: PasteOptions): void {
  const [company] = guess.spare(
    ({ words, samples }) => !STATUS_HEADING.test(words) && samples.some(isOrganization),
  );
  if (company && guess.has('name', 'lastName') && !guess.has('organization'))
    guess.ask('organization', [company]);
  if (guess.has('registrationNumber', 'fromNumber', 'toNumber')) return;
  // Under a bare "ID" or "No.", values that never repeat and that no holder has count the rows.
  const countsRows = (column: Column): boolean =>
    /^(id|no)$/.test(column.words) &&
    (column.samples.every((cell, index) => Number(cell) === index + 1) ||
      (new Set(column.samples).size === column.samples.length && !mostly(column, isHolderNumber)));
  const codes = guess.spare(
    (each) =>
      !each.match?.meaning.startsWith('share') &&
      !FIGURE_HEADING.test(each.words) &&
      !STATUS_HEADING.test(each.words) &&
      !/\b(from|to)\b/.test(each.words) &&
      mostly(each, isCode) &&
      !countsRows(each),
  );
  const meanings = guess.has(...NAME_MEANINGS)
    ? (['registrationNumber'] as const)
    : (['to', 'from'] as const).filter((side) => guess.has(side)).map((side) => NUMBER_OF[side]);
  for (const meaning of meanings) {
    // Beside the names, "Member" holds the numbers.
    const headed = meaning === 'registrationNumber' && codes.find(({ match }) => match?.meaning === 'name');
    if (headed) headed.meaning = meaning;
    else
      guess.ask(
        meaning,
        codes.filter((each) => !each.meaning),
      );
  }
}

export function readColumns(list: PastedList, options: PasteOptions, questions: Questions): ColumnMeanings {
  const guess = new ColumnGuess(list, questions);
  for (const meaning of new Set(guess.columns.flatMap(({ match }) => match?.meaning ?? [])))
    guessByHeading(guess, meaning, options.currency);
  if (list.kind === 'holders') completeHolderColumns(guess, list);
  else completeEntryColumns(guess);
  if (!questions.hasOpen()) completeIdentity(guess, options);
  return guess.columns.map(({ meaning }) => meaning);
}

// One row as it is read: its cells by meaning, what is wrong with them, and what becomes of it.
import { accept, reject, type Price, type Reading } from '../input';
import { readCount } from '../input/numberFields';
import { readPrice } from '../input/price';
import { readRequired } from '../input/textFields';
import { LIMITS } from '../limits';
import { findCurrency } from '../money/currencies';
import { fromUnits } from '../money/decimal';
import type { Marks } from '../money/numberFormat';
import type { ColumnMeanings } from './columns';
import { columnName } from './headingRow';
import type { PastedList, PasteOptions } from './list';
import type { Meaning } from './meanings';
import { LEAVE_OUT, Questions, type Subject, type Topic } from './questions';
import { describeSheetRow, excerpt, isBlank, type SheetRow } from './sheet';

type RowProblem = Readonly<{ column?: number; cause: string }>;

/** Why a row is no record. */
export type Aside = 'title' | 'heading' | 'note' | 'total' | 'subtotal' | 'past the end';

export type ListContext = Readonly<{
  list: PastedList;
  meanings: ColumnMeanings;
  columnsFor: Readonly<Partial<Record<Meaning, readonly number[]>>>;
  options: PasteOptions;
  questions: Questions;
  hasLoneParty: boolean;
  isLikeCompany(name: string): boolean;
  /** By currency and cell. A list has few prices, each on many rows. */
  prices: Map<string, Reading<Price>>;
}>;

const NO_SHARES = /^([-–—−]*|nil|none)$/i;
const SIGNED = /^([-−–+]) ?(\d.*)$|^\((\d.*)\)$/;
const EXPONENT = /^(\d)(?:[.,](\d+))?e([+-]\d\d)$/i;
const SPREADSHEET_ERROR = /^#(n\/a|ref!|name\?|value!|div\/0!|#+)$/i;

/** A spreadsheet's `4.5E+01` as 45. It is refused where the form has no room for all the digits. */
function withoutExponent(cell: string, marks: Marks): Reading<string> {
  const parts = EXPONENT.exec(cell);
  if (!parts) return accept(cell);
  const [, whole, fraction = '', exponent] = parts;
  const places = fraction.length - Number(exponent);
  return places < 0
    ? reject('The spreadsheet shortened this number, so digits may be lost. Write it in full')
    : accept(fromUnits(BigInt(whole + fraction), places).replace('.', marks.decimal));
}

/** An empty cell or a dash is 0, but "n/a" is not known to be. Only a transaction's figure may have a sign. */
export function readShares(cell: string, { list, options: { marks } }: ListContext): Reading<number> {
  const plain = readCount(cell, marks);
  if (plain.ok) return plain;
  if (NO_SHARES.test(cell)) return accept(0);
  const signed = list.kind === 'entries' ? SIGNED.exec(cell) : null;
  const figure = withoutExponent(signed ? (signed[2] ?? signed[3]) : cell, marks);
  const count = figure.ok ? readCount(figure.value, marks) : figure;
  return count.ok && signed && signed[1] !== '+' ? accept(-count.value) : count;
}

export class Line {
  readonly problems: RowProblem[] = [];
  /** As the row has them, with ditto marks filled in and split figures joined. */
  cells: readonly string[];
  shares: Reading<number>;
  aside?: Aside;
  isLeftOut = false;
  /** The user said that it is a record, whatever it looks like. */
  isKept = false;
  /** A question about it is open. */
  isWaiting = false;
  /** The register has it already. */
  isStored = false;

  constructor(
    readonly row: SheetRow,
    readonly context: ListContext,
  ) {
    this.cells = row.cells;
    this.shares = readShares(this.written('shares'), context);
  }

  isRecord(): boolean {
    return !this.aside && !this.isLeftOut;
  }

  isReady(): boolean {
    return this.isRecord() && !this.isWaiting && this.problems.length === 0;
  }

  /** Its shares, or 0 where they cannot be read. */
  count(): number {
    return this.shares.ok ? this.shares.value : 0;
  }

  /** The only cell of a row that has no other. */
  loneCell(): string | undefined {
    const first = this.cells.findIndex(Boolean);
    return first === this.cells.findLastIndex(Boolean) ? this.cells[first] : undefined;
  }

  replaceCells(cells: readonly string[]): void {
    this.cells = cells;
    this.shares = readShares(this.written('shares'), this.context);
  }

  has(meaning: Meaning): boolean {
    return this.context.columnsFor[meaning] !== undefined;
  }

  /** The cell as written, or the cells one to a line. Several notes keep their headings. */
  written(meaning: Meaning): string {
    const columns = this.context.columnsFor[meaning];
    if (!columns) return '';
    if (columns.length === 1) return this.cells[columns[0]] ?? '';
    const headings = meaning === 'notes' ? this.context.list.heading?.cells : undefined;
    return columns
      .filter((column) => !isBlank(this.cells[column]))
      .map((column) => (headings?.[column] ? `${headings[column]}: ` : '') + this.cells[column])
      .join('\n');
  }

  text(meaning: Meaning): string {
    const cell = this.written(meaning);
    return cell && isBlank(cell) ? '' : cell;
  }

  /** On one line. "Nil" and "None" stay, since people are called so. */
  name(meaning: Meaning): string {
    const cell = this.written(meaning);
    if (isBlank(cell) && !/^\w+$/.test(cell)) return '';
    return cell.includes('\n') ? cell.replace(/\s+/g, ' ') : cell;
  }

  /** Asks about the row, which waits for the answer, and is left out if that says so. */
  ask(topic: Topic, subject?: Partial<Subject>): string | undefined {
    const { row } = this;
    const about = { key: row.number, row: row.number, describe: () => describeSheetRow(row), ...subject };
    const answer = this.context.questions.ask(topic, about);
    this.follow(answer);
    return answer;
  }

  /** Acts on the answer to a question that covers this row. */
  follow(answer: string | undefined): void {
    if (answer === undefined) this.isWaiting = true;
    if (answer === LEAVE_OUT) this.isLeftOut = true;
  }

  refuse(meaning: Meaning, cause: string): undefined {
    this.problems.push({ column: this.context.columnsFor[meaning]?.[0], cause });
    return undefined;
  }

  take<T>(meaning: Meaning, reading: Reading<T>): T | undefined {
    return reading.ok ? reading.value : this.refuse(meaning, reading.message);
  }

  /** A name or a number, which must not be what a spreadsheet shows for a cell that it has lost. */
  identifier(meaning: Meaning, text: string, label: string, limit: number): string | undefined {
    if (text[0] === '#' && SPREADSHEET_ERROR.test(text))
      return this.refuse(meaning, 'The spreadsheet has lost what this cell held');
    return this.take(meaning, readRequired(text, label, limit));
  }

  registrationNumber(meaning: Meaning): string | undefined {
    const cell = this.text(meaning);
    const text = cell && this.take(meaning, withoutExponent(cell, this.context.options.marks));
    return text
      ? this.identifier(meaning, text, 'Registration number', LIMITS.registrationNumberLength)
      : undefined;
  }

  private currencyOfPrice(cell: string, date?: string): string {
    const { currency, currencyOn } = this.context.options;
    const then = (date && currencyOn?.(date)) || currency;
    if (then === currency || /\p{L}{2}|\p{Sc}/u.test(cell)) return currency;
    const text = `Are these prices in ${then}, the currency of their day, or in ${currency}?`;
    return this.ask({ text, choices: { [then]: `In ${then}`, [currency]: `In ${currency}` } }) ?? currency;
  }

  price(date?: string): Price | undefined {
    const cell = this.text('price');
    if (!cell) return undefined;
    const { currency, currencies = [currency], marks } = this.context.options;
    const named = this.text('currency').toUpperCase();
    const code = !named
      ? this.currencyOfPrice(cell, date)
      : findCurrency(currency)?.signs.includes(named)
        ? currency
        : named;
    if (!currencies.includes(code))
      return this.refuse(
        'currency',
        `Prices are pasted in ${currencies.join(' or ')}. Convert the price, or clear it`,
      );
    const { prices } = this.context;
    const key = named || code !== currency ? `${named}\n${code}\n${cell}` : cell;
    if (!prices.has(key)) {
      const text = withoutExponent(cell, marks);
      prices.set(key, text.ok ? readPrice(text.value, code, named ? [] : currencies, marks) : text);
    }
    return this.take('price', prices.get(key)!);
  }

  /** Each problem with its cell: `Shares “12.5”: Shares are whole numbers`. */
  describeProblems(): string[] {
    return this.problems.map(({ column, cause }) => {
      if (column === undefined) return cause;
      const cell = this.cells[column];
      return `${columnName(this.context.list, column)} ${cell ? `“${excerpt(cell)}”` : 'is empty'}: ${cause}`;
    });
  }
}

// Reads the cells of one row, and collects all that is wrong with them.
import { accept, readCount, type Price, type Reading } from '../input';
import { findCurrency } from '../money';
import type { PasteOptions } from './list';
import type { Meaning } from './meanings';
import type { SheetRow } from './sheet';

export type RowProblem = Readonly<{
  column?: number;
  cause: string;
  /** The row can be read, but may not be what it seems. Keeping it settles the matter. */
  isDoubt?: true;
}>;

export type Columns = Readonly<Partial<Record<Meaning, readonly number[]>>>;
export type RowContext = Readonly<{
  columns: Columns;
  options: PasteOptions;
  readDate: (cell: string) => Reading<string>;
  readPrice: (cell: string, currency?: string) => Reading<Price>;
}>;

const PLACEHOLDER = /^([-–—−]+|n\/a|n\.a\.?|none|nil|null|\(blank\))$/i;
const NO_SHARES = /^([-–—−]*|nil|none)$/i;

/** Whether a cell is empty, or says so. */
export const isBlank = (cell: string): boolean => !cell || (cell.length < 8 && PLACEHOLDER.test(cell));

export class RowReader {
  readonly problems: RowProblem[] = [];

  constructor(
    readonly row: SheetRow,
    readonly context: RowContext,
  ) {}

  has(meaning: Meaning): boolean {
    return this.context.columns[meaning] !== undefined;
  }

  /** The cell as written, or the cells one to a line. */
  written(meaning: Meaning): string {
    const columns = this.context.columns[meaning];
    if (!columns) return '';
    const { cells } = this.row;
    if (columns.length === 1) return cells[columns[0]] ?? '';
    return columns
      .map((column) => cells[column] ?? '')
      .filter((cell) => !isBlank(cell))
      .join('\n');
  }

  text(meaning: Meaning): string {
    const cell = this.written(meaning);
    return isBlank(cell) ? '' : cell;
  }

  refuse(meaning: Meaning, cause: string): undefined {
    this.problems.push({ column: this.context.columns[meaning]?.[0], cause });
    return undefined;
  }

  take<T>(meaning: Meaning, reading: Reading<T>): T | undefined {
    return reading.ok ? reading.value : this.refuse(meaning, reading.message);
  }

  optional<T>(meaning: Meaning, read: (text: string) => Reading<T>): T | undefined {
    const text = this.text(meaning);
    return text ? this.take(meaning, read(text)) : undefined;
  }

  /** An empty cell or a dash is 0, but "n/a" is not known to be. */
  shares(): Reading<number> {
    const text = this.written('shares');
    return NO_SHARES.test(text) ? accept(0) : readCount(text, this.context.options.marks);
  }

  price(): Price | undefined {
    const text = this.text('price');
    if (!text) return undefined;
    const named = this.text('currency').toUpperCase();
    if (!named) return this.take('price', this.context.readPrice(text));
    const { currency, currencies = [currency] } = this.context.options;
    const code = findCurrency(currency)?.signs.includes(named)
      ? currency
      : currencies.find((each) => each === named);
    if (code) return this.take('price', this.context.readPrice(text, code));
    return this.refuse(
      'currency',
      `Prices are pasted in ${currencies.join(' or ')}. Convert the price, or clear it`,
    );
  }
}

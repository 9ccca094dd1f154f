// A pasted list with all that the user has said about it. Each change gives a new list.
import { accept, reject, type Reading } from '../input';
import type { Marks } from '../money/numberFormat';
import { findHeading, headingScore } from './headingRow';
import { Line } from './line';
import { isJoined, type ListKind, type Meaning } from './meanings';
import { answerKey, type Answers } from './questions';
import { chooseSeparator, MOST_ROWS, splitSheet, tooManyRows, type Sheet, type SheetRow } from './sheet';

export type PasteOptions = Readonly<{
  marks: Marks;
  today: string;
  currency: string;
  /** Those that a price can name. One that names none is in `currency`. */
  currencies?: readonly string[];
  /** The company's on a past date. Where that is another, a bare price is asked about. */
  currencyOn?(date: string): string;
  /** For a column of dates that does not settle the order itself. Without it, the order is asked. */
  dayFirst?: boolean;
  companyName?: string;
  /** Whether the register has this number. */
  isHolderNumber?(cell: string): boolean;
}>;

export type PastedList = Sheet &
  Readonly<{
    kind: ListKind;
    /** The rows above it are titles. */
    heading?: SheetRow;
    /** By column. These outweigh the guesses. */
    chosenMeanings: ReadonlyMap<number, Meaning | undefined>;
    answers: Answers;
  }>;

export type CellEdit = Readonly<{ lines: readonly Line[]; column: number; text: string }>;

export function openList(kind: ListKind, text: string, marks: Marks): Reading<PastedList> {
  const sheet = splitSheet(
    text,
    marks,
    chooseSeparator(text, (cells) => headingScore(kind, cells)),
  );
  if (!sheet.ok) return sheet;
  const heading = findHeading(kind, sheet.value);
  return accept({ ...sheet.value, kind, heading, chosenMeanings: new Map(), answers: new Map() });
}

/** Without an answer, the cases are open again. */
export function withAnswer(list: PastedList, keys: readonly string[], answer?: string): PastedList {
  const answers = new Map(list.answers);
  keys.forEach((key) => (answer === undefined ? answers.delete(key) : answers.set(key, answer)));
  return { ...list, answers };
}

/** A mended row is kept as it was shown, with its ditto marks filled in and its figures joined. */
export function withCells(list: PastedList, edits: readonly CellEdit[]): PastedList {
  const mended = new Map<number, SheetRow>();
  for (const { lines, column, text } of edits) {
    for (const line of lines) {
      const { number } = line.row;
      const old = (mended.get(number) ?? line).cells;
      const cells = Array.from({ length: Math.max(old.length, column + 1) }, (_, at) =>
        at === column ? text.trim() : (old[at] ?? ''),
      );
      while (cells.length > (list.heading?.cells.length ?? Infinity) && !cells[cells.length - 1]) cells.pop();
      mended.set(number, { number, cells });
    }
  }
  return mended.size === 0 ? list : { ...list, rows: list.rows.map((row) => mended.get(row.number) ?? row) };
}

/** Takes a column for something else, or for nothing. The column that had the meaning loses it. */
export function withMeaning(list: PastedList, column: number, meaning: Meaning | undefined): PastedList {
  const kept = [...list.chosenMeanings].filter(([, other]) => !other || other !== meaning || isJoined(other));
  return { ...list, chosenMeanings: new Map(kept).set(column, meaning) };
}

/** The last row that a cut cannot have shortened. */
export const lastWholeRow = ({ rows }: PastedList): SheetRow => rows[Math.max(0, rows.length - 2)];

/** Joins on the rest of a list that was cut. The two must overlap, which shows that no row is lost between them. */
export function withRest(list: PastedList, text: string, marks: Marks): Reading<PastedList> {
  const rest = splitSheet(text, marks, list.separator);
  if (!rest.ok) return rest;
  const joint = lastWholeRow(list);
  const contentOf = ({ cells }: SheetRow): string => cells.join('\t').trimEnd();
  const place = rest.value.rows.findIndex((row) => contentOf(row) === contentOf(joint));
  if (place < 0 || place === rest.value.rows.length - 1) {
    return reject(
      `This does not go on from row ${joint.number}. Copy the same columns, from that row to the end.`,
    );
  }
  const offset = joint.number - rest.value.rows[place].number;
  const rows = list.rows
    .filter(({ number }) => number <= joint.number)
    .concat(
      rest.value.rows.slice(place + 1).map(({ number, cells }) => ({ number: number + offset, cells })),
    );
  if (rows.length > MOST_ROWS) return reject(tooManyRows(marks));
  // What was said of the cut row does not hold for the whole one.
  const aboutCutRow = answerKey('', list.rows[list.rows.length - 1].number);
  const answers = new Map([...list.answers].filter(([key]) => !key.endsWith(aboutCutRow)));
  return accept({ ...list, ...rest.value, rows, answers, width: Math.max(list.width, rest.value.width) });
}

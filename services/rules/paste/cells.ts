// Reads the cells of one row by their meanings, and collects what is wrong with them.
import { likenessKey } from '../holders/nearNames';
import { registrationKey } from '../holders/registrationNumber';
import type { Reading } from '../input/reading';
import { comparable } from '../input/text';
import { readRequired } from '../input/textFields';
import { readDateCell } from '../input/writtenDates';
import { LIMITS } from '../limits';
import { ENGLISH_MARKS, type Marks } from '../money/format';
import type { Column } from './columns';
import { NAME_PARTS, type Meaning } from './meanings';
import type { ListedParty, PasteOptions, PasteSource, RowProblem, SettingKey } from './paste';
import { excerpt, isBlank, type SheetRow } from './sheet';

/** What holds for every row. */
export type Layout = Readonly<{
  source: PasteSource;
  options: PasteOptions;
  heading?: SheetRow;
  columns: readonly Column[];
  placesOf: Readonly<Partial<Record<Meaning, readonly number[]>>>;
  hasHolder: boolean;
  dateOrder?: string;
  /** Whether a name may be the company's or its treasury's. */
  mayBeCompany(name: string): boolean;
}>;

type FigureReader<T> = (cell: string, marks: Marks) => Reading<T>;

/** By the decimal mark, which is what the setting holds. */
const MARKS: Record<string, Marks> = { '.': ENGLISH_MARKS, ',': { decimal: ',', group: '.' } };
const LOST_CELL = /^(#(n\/a|ref!|name\?|value!|div\/0!|#+)|\d[.,]\d+e\+\d\d)$/i;

export const listMarks = ({ settings }: PasteSource, phone: Marks): Marks =>
  MARKS[settings.marks ?? ''] ?? phone;

export class Cells {
  readonly problems: RowProblem[] = [];

  constructor(
    readonly layout: Layout,
    readonly cells: readonly string[],
  ) {}

  has(meaning: Meaning): boolean {
    return meaning in this.layout.placesOf;
  }

  /** The cell, or several one to a line. It is '' where they say that they are empty. */
  text(meaning: Meaning): string {
    const places = this.layout.placesOf[meaning];
    if (!places || places.length === 1)
      return !places || isBlank(this.cells[places[0]]) ? '' : this.cells[places[0]];
    return places.flatMap((place) => (isBlank(this.cells[place]) ? [] : this.cells[place])).join('\n');
  }

  /** On one line. "Nil" and "None" stay, since people are called so. */
  name(meaning: Meaning): string {
    const cell = this.cells[this.layout.placesOf[meaning]?.[0] ?? -1];
    return !cell || (isBlank(cell) && !/^\w+$/.test(cell)) ? '' : cell.replace(/\s*\n\s*/g, ' ');
  }

  /** Names the cell before the cause: `Shares “12.5”: Shares are whole numbers`. */
  refuse(meaning: Meaning, why: string, setting?: SettingKey, place = this.placeOf(meaning)): undefined {
    const [column, cell] = [this.layout.columns[place], this.cells[place]];
    const cause = column ? `${column.name} ${cell ? `“${excerpt(cell)}”` : 'is empty'}: ${why}` : why;
    return void this.problems.push({ meaning, cause, setting });
  }

  placeOf(meaning: Meaning): number {
    return this.layout.placesOf[meaning]?.[0] ?? -1;
  }

  take<T>(meaning: Meaning, reading: Reading<T>): T | undefined {
    return reading.ok ? reading.value : this.refuse(meaning, reading.message);
  }

  optional<T>(
    meaning: Meaning,
    read: (text: string) => Reading<T>,
    text = this.text(meaning),
  ): T | undefined {
    return text ? this.take(meaning, read(text)) : undefined;
  }

  /** A setting that the row cannot be read without. */
  setting(key: SettingKey, meaning: Meaning, doubt: string): string | undefined {
    return this.layout.source.settings[key] ?? this.refuse(meaning, doubt, key);
  }

  /** A figure that only other number marks can read waits for that setting. */
  figure<T>(meaning: Meaning, place: number, read: FigureReader<T>): T | undefined {
    const { source, options } = this.layout;
    const cell = this.cells[place] ?? '';
    const reading = read(cell, listMarks(source, options.marks));
    if (reading.ok) return reading.value;
    const needsMarks = !source.settings.marks && Object.values(MARKS).some((marks) => read(cell, marks).ok);
    return this.refuse(meaning, reading.message, needsMarks ? 'marks' : undefined, place);
  }

  date(): string | undefined {
    const cell = this.text('date');
    const date = cell && readDateCell(cell, this.layout.options.today, this.layout.dateOrder);
    if (date === undefined) this.setting('dateOrder', 'date', 'The day or the month may come first');
    return date ? this.take('date', date) : undefined;
  }

  /** The holder's name and, where the row names both a company and a person, a note of the other. */
  holderName(): { name: string; note?: string } {
    const join = (name: string, part: string): string =>
      name.endsWith(` ${part}`) ? name : `${name} ${part}`.trim();
    const person = this.name('name') || NAME_PARTS.map((part) => this.name(part)).reduce(join);
    const company = this.text('organization');
    if (!person || !company || likenessKey(person) === likenessKey(company))
      return { name: person || company };
    const holder = this.setting('holder', 'organization', 'The company or the person may hold the shares');
    if (holder === 'person') return { name: person, note: `Company: ${company}` };
    return { name: company, note: `Contact: ${person}` };
  }

  party(meaning: Meaning, numberMeaning: Meaning, name = this.name(meaning)): ListedParty | undefined {
    const number = this.text(numberMeaning);
    if (!name && !number) return undefined;
    if (name) this.check(meaning, name, 'Name', LIMITS.nameLength);
    if (number) this.check(numberMeaning, number, 'Registration number', LIMITS.registrationNumberLength);
    const nameKey = comparable(name);
    const numberKey = number && registrationKey(number);
    return { key: `${nameKey}\n${numberKey}`, name, nameKey, number, numberKey };
  }

  private check(meaning: Meaning, text: string, label: string, limit: number): void {
    if (LOST_CELL.test(text)) this.refuse(meaning, 'The spreadsheet has lost what this cell held');
    else this.take(meaning, readRequired(text, label, limit));
  }
}

// A paste is plain data: the text, and all that the user has said about it.
import type { ShareholderDetails } from '../holders/fields';
import type { Price } from '../input/numberFields';
import type { Marks } from '../money/format';
import type { CapitalProfile, TransactionType } from '../records';
import type { ListKind, Meaning } from './meanings';

type By<Key extends string | number, Value> = Readonly<Partial<Record<Key, Value>>>;

/** What holds for the whole list. `currency` is followed by an earlier currency, and `type` by a sign and a word. */
export type SettingKey = CellSetting | 'noShares' | 'heldOn' | 'sharesAre';
type CellSetting = 'dateOrder' | 'marks' | 'pricePaid' | 'holder' | `currency ${string}` | `type ${string}`;

export type QuestionKind = 'who' | 'repeats' | 'treasury' | 'openings';
export type Detail = keyof ShareholderDetails;

/** All that decides how the cells are read. */
export type PasteSource = Readonly<{
  kind: ListKind;
  /** 0 says that there is none. Until the user sets them, this and the meanings are guessed. */
  headingRow?: number;
  meanings: readonly Meaning[];
  settings: By<SettingKey, string>;
  /** The cells that replace a row's, by its number. */
  mends: By<number, readonly string[]>;
  treasury: By<string, string>;
}>;

export type Paste = PasteSource & Readonly<Record<QuestionKind, By<string, string>> & Choices>;
/** The text has several `parts` if the clipboard cut it. `updates` are the details that stored holders take. */
type Choices = { parts: readonly string[]; ticks: By<number, boolean>; updates: By<Detail, boolean> };

export function newPaste(kind: ListKind, text: string): Paste {
  const answers = { who: {}, repeats: {}, treasury: {}, openings: {} };
  return { kind, parts: [text], meanings: [], settings: {}, mends: {}, ticks: {}, updates: {}, ...answers };
}

/** `dayFirst` is for dates that do not settle their own order. `currencies` are those that a price can name. */
export type PasteOptions = Readonly<{ marks: Marks; today: string; currency: string }> &
  Readonly<{ dayFirst?: boolean; capital?: CapitalProfile; currencies?: readonly string[] }>;

/** A name, a number or both, as written. Those that differ only in capitals or spacing have one key. */
export type ListedParty = Readonly<Record<'key' | 'name' | 'nameKey' | 'number' | 'numberKey', string>>;

/** With a `setting`, the cell can be read once that is set. */
export type RowProblem = Readonly<{ cause: string; meaning?: Meaning; setting?: SettingKey }>;

/** In a list of holders, a row is an issue `to` its holder. A field is missing where its cell has a problem. */
export type RowValues = By<'date' | 'reference' | 'email' | 'address' | 'notes', string> &
  /** `treasury` may be the company itself, and is read as that unless the user has said otherwise. */
  By<'from' | 'to' | 'treasury', ListedParty> &
  Readonly<{ type?: TransactionType; quantity: number; price?: Price; leftOutAs?: LeftOutAs }>;

/** Why a row starts unticked. */
export type LeftOutAs = 'title' | 'total' | 'cancelled' | 'type';

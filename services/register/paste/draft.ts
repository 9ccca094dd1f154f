// What a paste would add, before the ledger is tried with it.
import type {
  DateOrder,
  Line,
  ListKind,
  PastedEntry,
  PastedHolder,
  PastedList,
  PasteOptions,
  Shareholder,
  ShareholderDetails,
  TransactionType,
} from '@/services/rules';

/** A pasted list, with all that the user has chosen. */
export type Paste = Readonly<{
  kind: ListKind;
  list: PastedList;
  options: PasteOptions;
  /** For the shares of a holder whose row has no date. */
  openingDate: string;
  /** By a party's key: the id of the holder that it is, or `NEW_HOLDER`. */
  partyChoices: ReadonlyMap<string, string>;
}>;

export const NEW_HOLDER = 'new';

export type PasteLine<Value = PastedHolder | PastedEntry> = Line<Value> &
  Readonly<{
    /** What the register has of this row already. The row then adds nothing. */
    already?: Readonly<{ holder?: Shareholder; canBeAdded: boolean }>;
  }>;

/** A stored holder's id, or a new holder's place among those of the paste. */
export type HolderRef = string | number;

export type DraftEntry = Readonly<{
  /** The place of its row among the lines. */
  line: number;
  type: TransactionType;
  date: string;
  from?: HolderRef;
  to?: HolderRef;
  quantity: number;
  pricePerShare?: string;
  priceCurrency?: string;
  reference?: string;
}>;

/** A holder whom the rows of a list of transactions name. */
export type PastedParty = {
  key: string;
  name: string;
  number?: string;
  /** The holders who have its name. */
  namesakes: readonly Shareholder[];
  /** Undefined until the user says who it is. */
  ref?: HolderRef;
  /** Whether it is certain, and so needs no look. */
  isMatched: boolean;
};

export type Draft = {
  lines: PasteLine[];
  problems: string[];
  dateOrder?: DateOrder;
  /** A number is '' until one is offered. */
  holders: ShareholderDetails[];
  /** For a list of holders, the place in `holders` that each line adds to. */
  holderOfLine: Map<number, number>;
  /** Oldest first. */
  entries: DraftEntry[];
  parties: PastedParty[];
  usesOpeningDate: boolean;
};

export const ROWS_PER_STEP = 250;

/** Whether a row that the register has can be left out as it is. A doubt about it no longer matters. */
export const isReadable = ({ problems }: Line<unknown>): boolean => problems.every(({ isDoubt }) => isDoubt);

// What a paste would change in the register.
import {
  Line,
  type HolderIdentity,
  type ListContext,
  type Movement,
  type Shareholder,
  type ShareholderDetails,
  type TransactionType,
  type Unplaced,
} from '@/services/rules';

import type { Holders, RegisterState } from '../base/state';
import { holderById } from '../holders/directory';
import type { PastedParty } from './parties';

/** Its id stands in for the one that it gets when it is saved. Its number is '' until one is offered. */
export type NewHolder = ShareholderDetails & { id: string; party?: PastedParty };

export type NewEntry = Readonly<{ line: Line; entry: Unplaced }>;

export type HolderEdit = Partial<ShareholderDetails> & Pick<Shareholder, 'id' | 'formerNames'>;

/** Shares that the list and the register disagree on. Without a holder, they are treasury's. */
type HoldingDifference = Readonly<{ holder?: Shareholder; line: Line; listed: number; held: number }>;

/** A list of holders beside the register. */
export type SheetCheck = {
  /** How many of the list's holders the register has. */
  matched: number;
  differences: HoldingDifference[];
  /** Holders who have shares, and no row. */
  missing: Holders;
};

export type PasteChanges = {
  /** These two are by the holder's id. */
  holders: Map<string, NewHolder>;
  edits: Map<string, HolderEdit>;
  entries: NewEntry[];
  /** The new holder who is archived once the entries are in. */
  archivedId?: string;
  check?: SheetCheck;
};

/** What each step of a plan works with. */
export type Planning = Readonly<{ state: RegisterState; context: ListContext; changes: PasteChanges }>;

export function addNewHolder(
  { holders }: PasteChanges,
  details: Partial<ShareholderDetails>,
  party?: PastedParty,
): NewHolder {
  const { name = '', registrationNumber = '', email, address, notes } = details;
  const holder = { id: `pasted ${holders.size}`, name, registrationNumber, email, address, notes, party };
  holders.set(holder.id, holder);
  return holder;
}

export function editPastedHolder({ holders, edits }: PasteChanges, edit: HolderEdit): void {
  const earlier = holders.get(edit.id) ?? edits.get(edit.id);
  if (earlier) Object.assign(earlier, edit);
  else edits.set(edit.id, edit);
}

export const storedOrNewHolder = ({ state, changes }: Planning, id: string): HolderIdentity =>
  changes.holders.get(id) ?? holderById(state.shareholders, id)!;

type Terms = Pick<Unplaced, 'pricePerShare' | 'priceCurrency' | 'reference'>;

export function newEntry(line: Line, type: TransactionType, movement: Movement, terms: Terms = {}): NewEntry {
  const { date, fromShareholderId, toShareholderId, quantity } = movement;
  const { pricePerShare, priceCurrency, reference } = terms;
  const id = `${type} ${line.row.number}`;
  return {
    line,
    entry: {
      id,
      type,
      date,
      fromShareholderId,
      toShareholderId,
      quantity,
      pricePerShare,
      priceCurrency,
      reference,
      createdAt: '',
    },
  };
}

import {
  compareText,
  registrationSortKey,
  type AccountRecord,
  type Batch,
  type CapitalProfile,
  type Compare,
  type Correction,
  type Distribution,
  type Ledger,
  type LossNotice,
  type Position,
  type Shareholder,
} from '@/services/rules';
import { COLLECTIONS, type Collection, type RecordOf } from '@/services/storage/repository';

/** Shareholders in name order, as `inNameOrder` gives it. */
export type Holders = readonly Shareholder[];

/** The whole register. A change makes a new state, which shares all that did not change. */
export type RegisterState = Readonly<{
  capital?: CapitalProfile;
  shareholders: Holders;
  transactions: Ledger;
  /** These four are in the order of entry. */
  distributions: readonly Distribution[];
  corrections: readonly Correction[];
  batches: readonly Batch[];
  settlements: readonly AccountRecord[];
  gaps: readonly LossNotice[];
  /** The transactions that survived a loss but follow it, until they return to the ledger. */
  waiting: Ledger;
  authorized: number;
  /** After the whole ledger. */
  position: Position;
}>;

export function recordsOf<C extends Collection>(state: RegisterState, collection: C): readonly RecordOf[C][] {
  const records: unknown = state[collection] ?? [];
  return (Array.isArray(records) ? records : [records]) as RecordOf[C][];
}

/** What the register needs from the device. `today` is YYYY-MM-DD in its current zone. */
export type Environment = { now(): Date; today(): string; newId(): string; compareNames: Compare<string> };

export function inNameOrder({ compareNames }: Environment): Compare<Shareholder> {
  return (a, b) =>
    compareNames(a.name, b.name) ||
    compareText(registrationSortKey(a.registrationNumber), registrationSortKey(b.registrationNumber));
}

export const isSameRegister = (a: RegisterState, b: RegisterState): boolean =>
  COLLECTIONS.every((name) => a[name] === b[name]);

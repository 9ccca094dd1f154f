import type {
  AccountRecord,
  Batch,
  CapitalProfile,
  Correction,
  Distribution,
  Ledger,
  LossNotice,
  Position,
  Shareholder,
} from '@/services/rules';
import type { Collection, RecordOf } from '@/services/storage/repository';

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

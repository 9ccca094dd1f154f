import type {
  Batch,
  CapitalProfile,
  Correction,
  Distribution,
  Ledger,
  LedgerGap,
  Position,
  Settlement,
  Shareholder,
} from '@/services/rules';
import type { Collection, RecordOf } from '@/services/storage/repository';

/** Shareholders in name order, as `inNameOrder` gives it. */
export type Holders = readonly Shareholder[];

/** The collections that are read after the first screen shows. Each is in the order of entry. */
export type History = Readonly<{
  distributions: readonly Distribution[];
  corrections: readonly Correction[];
  batches: readonly Batch[];
  settlements: readonly Settlement[];
}>;

/** What the first screen needs. The history is missing until it has been read. */
export type FirstFigures = Partial<History> &
  Readonly<{
    capital?: CapitalProfile;
    shareholders: Holders;
    transactions: Ledger;
    /** While there are any, no figure that rests on the ledger can be trusted. */
    gaps: readonly LedgerGap[];
    authorized: number;
    /** After the whole ledger. */
    position: Position;
  }>;

/** The whole register. A change makes a new state, which shares all that did not change. */
export type RegisterState = Omit<FirstFigures, keyof History> & History;

export const isWhole = (state: FirstFigures): state is RegisterState => state.corrections !== undefined;

export function recordsOf<C extends Collection>(state: RegisterState, collection: C): readonly RecordOf[C][] {
  const records: unknown = state[collection] ?? [];
  return (Array.isArray(records) ? records : [records]) as RecordOf[C][];
}

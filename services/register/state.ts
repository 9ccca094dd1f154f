import type {
  CapitalProfile,
  Correction,
  Distribution,
  Ledger,
  Position,
  Shareholder,
} from '@/services/rules';

/** Shareholders in name order, as `inNameOrder` gives it. */
export type Holders = readonly Shareholder[];

/** The whole register. A change makes a new state, which shares all that did not change. */
export type RegisterState = Readonly<{
  capital?: CapitalProfile;
  shareholders: Holders;
  transactions: Ledger;
  /** In the order in which they were confirmed. */
  distributions: readonly Distribution[];
  /** Oldest first. */
  corrections: readonly Correction[];
  /** Distributions and corrections are read after the first screen shows, and are empty until then. */
  historyRead: boolean;
  authorized: number;
  /** After the whole ledger. */
  position: Position;
}>;

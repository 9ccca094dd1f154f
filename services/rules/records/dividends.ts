export type Payee = Readonly<{ shareholderId: string; nameAtTime: string; registrationNumberAtTime: string }>;

export type PayoutLine = Payee & Readonly<{ shares: number; percentage: string; amountMinor: number }>;

/** How a dividend was declared. Early versions did not store it, so the user may have added it later. */
export type DividendBasis = Readonly<
  ({ kind: 'pool' | 'unknown'; rate?: undefined } | { kind: 'rate'; rate: string }) & { isAddedLater?: true }
>;

export type Distribution = Readonly<{
  id: string;
  recordDate: string;
  /** When it falls due. It moves no money. */
  paymentDate?: string;
  pool: string;
  currency: string;
  currencyDecimals: number;
  basis: DividendBasis;
  note?: string;
  createdAt: string;
  lines: readonly PayoutLine[];
}>;

export type SettlementKind = 'paid' | 'returned' | 'waived';

/** One holder's part of a settlement. */
export type SettledAmount = Readonly<{
  shareholderId: string;
  /** What it takes off the sum owed to the holder. A return, or an overpayment that is waived, is below 0. */
  amountMinor: number;
  /** On the waiver of a corrected amount: what was due then. It counts only while that is due. */
  whileDue?: number;
  /** For a holder with no line, so that a later number moves no tie. */
  registrationNumber?: string;
}>;

/** The indexes of neighbouring lines, `end` left out. */
export type LineRange = readonly [start: number, end: number];

/** A payment, a return or a waiver, for one holder or for many in one step. */
export type Settlement = Readonly<{
  id: string;
  distributionId: string;
  kind: SettlementKind;
  date: string;
  note?: string;
  /** The lines that were paid as saved. Paying them all takes one range. */
  lines: readonly LineRange[];
  amounts: readonly SettledAmount[];
  createdAt: string;
}>;

/** Shares that are rounded on their own when a dividend is worked out again, with what was saved for them. */
export type Stake = Readonly<{
  registrationNumber: string;
  shares: number;
  savedShares: number;
  savedMinor: number;
}>;

/** Two accounts as they stood when their holders were merged. The ledger can no longer tell them apart. */
export type AccountMerge = Readonly<{
  id: string;
  distributionId: string;
  kind: 'merged';
  /** The holder who stayed. */
  shareholderId: string;
  stakes: readonly Stake[];
  sides: readonly Readonly<{ shareholderIds: readonly string[]; due: number }>[];
  createdAt: string;
}>;

/** They are kept in the order of entry, which is the order of each account's items. */
export type AccountRecord = Settlement | AccountMerge;

export type LoggedDistribution = Omit<Distribution, 'lines'>;

/** What was undone of a settlement: one holder's part, or the sum of several `holders`. */
export type LoggedSettlement = Pick<Settlement, 'id' | 'kind' | 'date' | 'note' | 'createdAt'> &
  Pick<Distribution, 'currency' | 'currencyDecimals'> &
  Partial<Payee> &
  Readonly<{ amountMinor: number; holders?: number; recordDate?: string }>;

export type DividendAlteration = Readonly<
  | { kind: 'distribution-edited'; before: LoggedDistribution; after: LoggedDistribution }
  | {
      kind: 'distribution-redeclared';
      before: LoggedDistribution;
      after: LoggedDistribution;
      recipients: readonly [number, number];
    }
  | { kind: 'settlement-removed'; before: LoggedSettlement }
  | {
      kind: 'distribution-deleted';
      before: Omit<LoggedDistribution, 'note' | 'basis'>;
      recipients: number;
      settlements?: number;
    }
>;

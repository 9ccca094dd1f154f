export type Payee = Readonly<{ shareholderId: string; nameAtTime: string; registrationNumberAtTime: string }>;

export type PayoutLine = Payee & Readonly<{ shares: number; percentage: string; amountMinor: number }>;

export type Distribution = Readonly<{
  id: string;
  recordDate: string;
  paymentDate?: string;
  pool: string;
  currency: string;
  currencyDecimals: number;
  /** How the lines were worked out. Before format 3 this was not stored, and nor was the rate. */
  declaredAs?: 'pool' | 'rate';
  /** Where `declaredAs` is missing, the user has since said that it was declared as a pool. */
  isPoolConfirmed?: true;
  /** Per share. Where `declaredAs` is missing, the user has supplied it since. */
  rate?: string;
  note?: string;
  createdAt: string;
  lines: readonly PayoutLine[];
}>;

/** Money that was paid or came back beside a distribution's lines, or a difference that was waived. */
export type Settlement = Payee &
  Readonly<{
    id: string;
    distributionId: string;
    kind: 'paid' | 'returned' | 'waived';
    /** What the ledger then gave the holder on the record date. */
    shares: number;
    /** What it takes off the sum owed to the holder. Money that came back, or an overpayment waived, is below 0. */
    amountMinor: number;
    currency: string;
    currencyDecimals: number;
    date: string;
    note?: string;
    /** Shared by those that were recorded in one step. */
    groupId: string;
    createdAt: string;
  }>;

export type LoggedDistribution = Omit<Distribution, 'lines'>;

export type DividendAlteration = Readonly<
  | { kind: 'distribution-edited'; before: LoggedDistribution; after: LoggedDistribution }
  | {
      kind: 'distribution-redeclared';
      before: LoggedDistribution;
      after: LoggedDistribution;
      recipients: readonly [number, number];
    }
  | { kind: 'settlement-removed'; before: Settlement }
  | {
      kind: 'distribution-deleted';
      before: Omit<LoggedDistribution, 'note'>;
      recipients: number;
      settlements?: number;
    }
>;

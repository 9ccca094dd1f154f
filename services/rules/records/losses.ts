/** Transactions were lost, and the user has not yet called the ledger mended. Each loss is a sentence. */
export type LedgerGap = Readonly<{
  id: string;
  losses: readonly string[];
  /** The dates on which lost entries may have stood before those that were set aside. */
  lastDates: readonly string[];
}>;

export type LossAlteration = Readonly<
  /** The user went on after damage, or has made up for it. Each loss is a sentence. */
  { kind: 'records-lost' | 'ledger-mended'; losses: readonly string[] }
>;

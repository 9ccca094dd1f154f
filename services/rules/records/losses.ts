/** A loss that the user accepted. Every screen warns of it until they clear the notice. */
export type LossNotice = Readonly<{
  id: string;
  /** What is missing, a sentence each. */
  losses: readonly string[];
  /** The collections that lost records. */
  collections: readonly string[];
}>;

/** The user accepted a loss, or cleared its notice. */
export type LossAlteration = Readonly<{ kind: 'records-lost' | 'ledger-mended'; losses: readonly string[] }>;

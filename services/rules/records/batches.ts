import type { HolderIdentity } from './holders';

/** What a batch is. One that was stored without a record of its own is of unknown kind. */
export type BatchTerms = Readonly<
  /** `heldOn` is the one date that was given to the rows that had none of their own. */
  | { kind: 'opening-balances'; heldOn?: string }
  | { kind: 'pasted-issues' | 'pasted-history' }
  | {
      kind: 'issue-to-all';
      newShares: number;
      perHeld: number;
      recordDate: string;
      issueDate: string;
      /** By holder: the entitlement of each who took up a part of it. */
      loweredFrom?: Readonly<Record<string, number>>;
    }
>;

export type Batch = BatchTerms & Readonly<{ id: string; createdAt: string }>;

export type BatchAlteration = Readonly<
  /** `named` has the removed holders whom other items name. */
  {
    kind: 'batch-removed';
    batchId?: string;
    enteredAt: string;
    holders: number;
    entries: number;
    shares: string;
    named?: readonly HolderIdentity[];
  }
>;

// Records are never changed in place: storage and the query caches take the same object to mean the same content.

export type CapitalTerms = Readonly<{ currency: string; authorizedCapital: string; parValue: string }>;

/** It was in force up to the day before `replacedOn`. */
export type EarlierCapital = CapitalTerms & Readonly<{ replacedOn: string }>;

/** From the start of one day to the close of another. */
export type Period = Readonly<{ from: string; to: string }>;

/** Its terms are today's. */
export type CapitalProfile = CapitalTerms &
  Readonly<{
    id: 'main';
    companyName?: string;
    /** Oldest first. */
    earlier?: readonly EarlierCapital[];
    /** What the statement showed last, unless that was this year. */
    statementPeriod?: Period;
    updatedAt: string;
  }>;

export type Shareholder = Readonly<{
  id: string;
  name: string;
  email?: string;
  registrationNumber: string;
  address?: string;
  formerNames?: readonly string[];
  /** From a renumbering or a merge. */
  formerNumbers?: readonly string[];
  notes?: string;
  archived: boolean;
  /** The duplicates merged into this holder, or their own deleted record. Those payout lines count as theirs. */
  mergedIds?: readonly string[];
  batchId?: string;
  createdAt: string;
  updatedAt: string;
}>;

export type TransactionType = 'issue' | 'transfer' | 'buyback';

export type ShareTransaction = Readonly<{
  id: string;
  type: TransactionType;
  date: string;
  seq: number;
  fromShareholderId?: string;
  toShareholderId?: string;
  quantity: number;
  pricePerShare?: string;
  priceCurrency?: string;
  reference?: string;
  /** Shared by the records of one paste, or of one issue to all holders. */
  batchId?: string;
  createdAt: string;
}>;

/** Transactions in (date, seq) order. */
export type Ledger = readonly ShareTransaction[];

/** What a batch is. One that was stored without a record of its own is of unknown kind. */
export type BatchTerms = Readonly<
  | { kind: 'opening-shares' | 'pasted-history' }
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

/** Transactions were lost, and the user has not yet called the ledger mended. Each loss is a sentence. */
export type LedgerGap = Readonly<{
  id: string;
  losses: readonly string[];
  /** The dates on which lost entries may have stood before those that were set aside. */
  lastDates: readonly string[];
}>;

export type LoggedDistribution = Omit<Distribution, 'lines'>;

/** All that the log keeps of a holder who was deleted. */
export type HolderIdentity = Pick<Shareholder, 'id' | 'name' | 'registrationNumber'>;
export type LoggedHolder = HolderIdentity & Partial<Shareholder>;

/** What one item of the log says was changed. */
export type Alteration = Readonly<{
  /** The item that this one puts back. */
  undoes?: string;
}> &
  Readonly<
    | { kind: 'entry-edited'; before: ShareTransaction; after: ShareTransaction }
    /** The places count from 1, within the entry's date. */
    | {
        kind: 'entry-moved';
        before: ShareTransaction;
        after: ShareTransaction;
        places: readonly [number, number];
        /** The entry that it changed places with. */
        passedId?: string;
      }
    /** With a `gapId`, the entry was set aside until that gap in the ledger is filled. */
    | { kind: 'entry-deleted'; before: ShareTransaction; gapId?: string }
    | { kind: 'entry-restored'; after: ShareTransaction }
    | { kind: 'holder-edited'; before: LoggedHolder; after: LoggedHolder }
    | { kind: 'holder-deleted'; before: HolderIdentity }
    | {
        kind: 'holders-merged';
        duplicate: LoggedHolder;
        /** The holder who stays. */
        before: LoggedHolder;
        after: LoggedHolder;
        movedEntryIds: readonly string[];
        droppedEntries: readonly ShareTransaction[];
      }
    | { kind: 'capital-edited'; before: CapitalProfile; after: CapitalProfile }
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
    /** `named` has the removed holders whom other items name. */
    | {
        kind: 'batch-removed';
        batchId?: string;
        enteredAt: string;
        holders: number;
        entries: number;
        shares: string;
        named?: readonly HolderIdentity[];
      }
    /** The user went on after damage, or has made up for it. Each loss is a sentence. */
    | { kind: 'records-lost' | 'ledger-mended'; losses: readonly string[] }
  >;

/** An item of the log. `at` is an ISO datetime. */
export type Correction = Alteration & Readonly<{ id: string; at: string; reason?: string }>;

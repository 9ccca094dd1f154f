// Records are never changed in place: storage and the query caches take the same object to mean the same content.
export type CapitalTerms = Readonly<{ currency: string; authorizedCapital: string; parValue: string }>;

/** It was in force up to the day before `replacedOn`. */
type EarlierCapital = CapitalTerms & Readonly<{ replacedOn: string }>;

/** From the start of one day to the close of another. */
export type Period = Readonly<{ from: string; to: string }>;

/** Its terms are today's. */
export type CapitalProfile = CapitalTerms &
  Readonly<{
    id: 'main';
    companyName?: string;
    /** Oldest first. */
    earlier?: readonly EarlierCapital[];
    updatedAt: string;
  }>;

export type CapitalAlteration = Readonly<{
  kind: 'capital-edited';
  before: CapitalProfile;
  after: CapitalProfile;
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
  /** The duplicates merged into this holder. Those payout lines count as theirs. */
  mergedIds?: readonly string[];
  /** Stands for the unknown sellers of an opening treasury holding, and is counted nowhere as a holder. */
  isStandIn?: true;
  batchId?: string;
  createdAt: string;
  updatedAt: string;
}>;

/** All that the log keeps of a holder who was deleted. */
export type HolderIdentity = Pick<Shareholder, 'id' | 'name' | 'registrationNumber'>;

export type LoggedHolder = HolderIdentity & Partial<Shareholder>;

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

/** A loss that the user accepted. Every screen warns of it until they clear the notice. */
export type LossNotice = Readonly<{
  id: string;
  /** What is missing, a sentence each. */
  losses: readonly string[];
  /** The collections that lost records. */
  collections: readonly string[];
}>;

/** What one item of the log says was changed. */
export type Alteration = Readonly<{
  /** The item that this one puts back. */
  undoes?: string;
  /** Shared by the items of one paste. */
  pasteId?: string;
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
    /** Format 3 gave a `gapId` to an entry that it set aside after a loss. */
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
    | CapitalAlteration
    | DividendAlteration
    | {
        kind: 'batch-removed';
        batchId?: string;
        enteredAt: string;
        holders: number;
        entries: number;
        shares: string;
        /** The removed holders whom other items name. */
        named?: readonly HolderIdentity[];
      }
    /** The user accepted a loss, or cleared its notice. */
    | { kind: 'records-lost' | 'ledger-mended'; losses: readonly string[] }
  >;

/** An item of the log. `at` is an ISO datetime. */
export type Correction = Alteration & Readonly<{ id: string; at: string; reason?: string }>;

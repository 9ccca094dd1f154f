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

// Records are never changed in place: storage and the query caches take the same object to mean the same content.

export type CapitalProfile = Readonly<{
  id: 'main';
  companyName?: string;
  currency: string;
  authorizedCapital: string;
  parValue: string;
  updatedAt: string;
}>;

export type Shareholder = Readonly<{
  id: string;
  name: string;
  email?: string;
  registrationNumber: string;
  notes?: string;
  archived: boolean;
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
  createdAt: string;
}>;

/** Transactions in (date, seq) order. */
export type Ledger = readonly ShareTransaction[];

export type PayoutLine = Readonly<{
  shareholderId: string;
  nameAtTime: string;
  registrationNumberAtTime: string;
  shares: number;
  percentage: string;
  amountMinor: number;
}>;

export type Distribution = Readonly<{
  id: string;
  recordDate: string;
  pool: string;
  currency: string;
  currencyDecimals: number;
  note?: string;
  createdAt: string;
  lines: readonly PayoutLine[];
}>;

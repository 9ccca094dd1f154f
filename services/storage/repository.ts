import type { CapitalProfile, Distribution, Shareholder, ShareTransaction } from '@/services/rules';

export type RecordOf = {
  capital: CapitalProfile;
  shareholders: Shareholder;
  transactions: ShareTransaction;
  distributions: Distribution;
};
export type Collection = keyof RecordOf;
export const COLLECTIONS: readonly Collection[] = [
  'capital',
  'shareholders',
  'transactions',
  'distributions',
];

export interface Repository {
  /** What `save` was last given, or []. Rejects if that cannot be read. */
  load<C extends Collection>(collection: C): Promise<RecordOf[C][]>;
  /** Replaces the whole collection, or rejects and changes nothing. A changed record must be a new object. */
  save<C extends Collection>(collection: C, records: readonly RecordOf[C][]): Promise<void>;
  clear(): Promise<void>;
}

export type StorageProblem = 'unreadable' | 'newer-format' | 'open-elsewhere';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The stored register is not available: ${problem}`);
  }
}

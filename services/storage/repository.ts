import type {
  CapitalProfile,
  Correction,
  Distribution,
  Shareholder,
  ShareTransaction,
} from '@/services/rules';

export type RecordOf = {
  capital: CapitalProfile;
  shareholders: Shareholder;
  transactions: ShareTransaction;
  distributions: Distribution;
  corrections: Correction;
};
export type Collection = keyof RecordOf;
export const COLLECTIONS: readonly Collection[] = [
  'capital',
  'shareholders',
  'transactions',
  'distributions',
  'corrections',
];

/** The new records of each collection that changes. A changed record must be a new object. */
export type Changes = { [C in Collection]?: readonly RecordOf[C][] };

export type SaveOptions = {
  /** Accepts the change at any size, and on a full store. A change that adds no bytes needs no such mark. */
  isDeletion?: boolean;
};

export interface Repository {
  /** What was last saved, or []. Rejects if that cannot be read. */
  load<C extends Collection>(collection: C): Promise<RecordOf[C][]>;
  /** `saveTogether` with one collection. */
  save<C extends Collection>(collection: C, records: readonly RecordOf[C][]): Promise<void>;
  /** Replaces all of the given collections, or rejects and changes none. */
  saveTogether(changes: Changes, options?: SaveOptions): Promise<void>;
  /** The bytes of all records, as JSON in UTF-8. */
  spaceUsed(): Promise<number>;
  clear(): Promise<void>;
}

export type StorageProblem = 'unreadable' | 'newer-format' | 'open-elsewhere' | 'too-large';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The register could not be read or saved: ${problem}`);
  }
}

import type {
  AccountRecord,
  Batch,
  CapitalProfile,
  Correction,
  Distribution,
  LossNotice,
  Shareholder,
  ShareTransaction,
} from '@/services/rules';

export type RecordOf = {
  capital: CapitalProfile;
  shareholders: Shareholder;
  transactions: ShareTransaction;
  distributions: Distribution;
  corrections: Correction;
  batches: Batch;
  settlements: AccountRecord;
  gaps: LossNotice;
  waiting: ShareTransaction;
};
export type Collection = keyof RecordOf;
export const COLLECTIONS: readonly Collection[] = [
  'capital',
  'shareholders',
  'transactions',
  'distributions',
  'corrections',
  'batches',
  'settlements',
  'gaps',
  'waiting',
];

export async function forEachCollection<T>(
  work: (collection: Collection) => Promise<T>,
): Promise<Record<Collection, T>> {
  const entries = await Promise.all(COLLECTIONS.map(async (each) => [each, await work(each)]));
  return Object.fromEntries(entries) as Record<Collection, T>;
}

/** The new records of each collection that changes. A changed record must be a new object. */
export type Changes = { [C in Collection]?: readonly RecordOf[C][] };

export type SaveOptions = {
  /** Accepts the change at any size, and on a full store. A change that adds no bytes needs no such mark. */
  isDeletion?: boolean;
};

export type LoadOptions = {
  /** Leaves the spares unchecked and writes nothing, until `mend`. */
  mendsLater?: boolean;
};

/** Lost records: how many, and the index of the record that follows them, each where it is known. */
export type Gap = { at?: number; count?: number };

export type Salvage = {
  /** `isShuffled` where the records' order is lost. */
  recovered: { [C in Collection]: { records: RecordOf[C][]; gaps: Gap[]; isShuffled: boolean } };
  /** The recovered records may lack the last change, or hold one that was rejected. */
  isLastChangeInDoubt: boolean;
  /** The documents that give read errors. Their keys are fixed, so `replaceWith` must write over them. */
  overwritten: (Collection | 'commit')[];
  /**
   * Sets the damaged values aside, and makes these records the register. It reads the store again first, and
   * writes nothing if that gives anything else than it did.
   */
  replaceWith(records: Required<Changes>): Promise<void>;
};

export interface Repository {
  /** What was last saved, or []. Rejects if that cannot be read. */
  load<C extends Collection>(collection: C, options?: LoadOptions): Promise<RecordOf[C][]>;
  /** `saveTogether` with one collection. */
  save<C extends Collection>(collection: C, records: readonly RecordOf[C][]): Promise<void>;
  /** Replaces all of the given collections, or rejects and changes none. */
  saveTogether(changes: Changes, options?: SaveOptions): Promise<void>;
  /** The bytes of all records, as JSON in UTF-8. */
  spaceUsed(): Promise<number>;
  /** Checks every spare, and writes again the copies that are lost. */
  mend(): Promise<void>;
  /** Reads whatever can be read. It writes nothing. */
  salvage(): Promise<Salvage>;
  /** Whether damaged values have been set aside. */
  hasSetAside(): Promise<boolean>;
  eraseSetAside(): Promise<void>;
  clear(): Promise<void>;
}

export type StorageProblem = 'unreadable' | 'newer-format' | 'open-elsewhere' | 'too-large';

export class StorageError extends Error {
  constructor(
    readonly problem: StorageProblem,
    /** Where the problem lies in one collection. */
    readonly collection?: Collection,
  ) {
    super(`The register could not be read or saved: ${problem}`);
  }
}

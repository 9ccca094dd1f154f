// What the documents and the commit record hold. docs/storage.md shows them.

import type { Collection } from './repository';
import type { StoredRecord } from './runs';

/** Format 1 lists only a run's parts. */
export type ListedRun = [count: number, bytes: number, ...parts: string[]] | string[];

/** `commit` is the number of the commit that wrote the document. Format 1 has none. */
export type DocumentContent = { commit?: number } & ({ records: StoredRecord[] } | { runs: ListedRun[] });

export type CommitContent = {
  number: number;
  /** Each collection that the register has: the commit that last changed it, and how many records it holds. */
  collections: { [C in Collection]?: { commit: number; count: number } };
  /** The documents that may not be under their own keys yet. */
  documents: { [C in Collection]?: string };
};

export const FIRST_FORMAT_WITH: Readonly<Record<Collection, number>> = {
  capital: 1,
  shareholders: 1,
  transactions: 1,
  distributions: 1,
  corrections: 2,
  batches: 3,
  settlements: 3,
  gaps: 3,
  waiting: 4,
};

export function readListedRun(run: readonly ListedRun[number][]): {
  count?: number;
  bytes?: number;
  parts: string[];
} {
  const [count, bytes] = run.filter((item) => typeof item === 'number');
  return { count, bytes, parts: run.filter((item) => typeof item === 'string') };
}

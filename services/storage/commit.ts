// The commit protocol. docs/storage.md gives the format and the promises.
//
// A change writes its new parts, then the commit record's spare, then the commit record: that one write is the
// commit. The record carries the new documents, which are copied to their own keys only afterwards. So both old
// copies of everything stand until the commit, and two new ones stand from then on.

import { writeQueued, type Disk } from './disk';
import { sealDocument } from './document';
import { FIRST_FORMAT_WITH, type CommitContent } from './format';
import { COMMIT_KEYS, documentKeys, partKeys } from './keys';
import { COLLECTIONS, type Collection } from './repository';
import type { PendingVersion, Versions } from './version';

async function sealRecord(
  disk: Disk,
  number: number,
  versions: Versions,
  carried: readonly Collection[],
): Promise<string> {
  const content: CommitContent = { number, collections: {}, documents: {} };
  for (const collection of COLLECTIONS) {
    const { commit, count, text } = versions[collection];
    content.collections[collection] = { commit, count };
    if (carried.includes(collection)) content.documents[collection] = text.trimEnd();
  }
  return sealDocument('commit', JSON.stringify(content), disk.sha256);
}

async function writeBoth(disk: Disk, keys: readonly string[], text: string): Promise<void> {
  for (const key of keys) {
    await disk.store.setItem(key, text);
    disk.queued.delete(key);
  }
}

/**
 * Gives a new store, or one of an earlier format, its documents and a commit record, and returns that record.
 * No record changes, so a kill at any write does no harm. An older app refuses the store from then on.
 */
export async function begin(disk: Disk, number: number, versions: Versions): Promise<string> {
  // Newest collections first, so that any document of a format proves that they had theirs.
  const inOrder = [...COLLECTIONS].sort((a, b) => FIRST_FORMAT_WITH[b] - FIRST_FORMAT_WITH[a]);
  for (const collection of inOrder)
    await writeBoth(disk, documentKeys(collection), versions[collection].text);
  const record = await sealRecord(disk, number, versions, []);
  await writeBoth(disk, COMMIT_KEYS, record);
  return record;
}

export type Commit = {
  number: number;
  pending: readonly PendingVersion[];
  /** Of every collection, once the pending versions are in. */
  versions: Versions;
  /** The commit record to put back after a failure. */
  previous: string | undefined;
  /** The store has no room for the new parts' spares until the replaced parts are gone. */
  isTight: boolean;
};

/** Commits all of the pending versions and returns the new record, or rejects and commits none. */
export async function commit(
  disk: Disk,
  { number, pending, versions, previous, isTight }: Commit,
): Promise<string> {
  for (const { collection, added } of pending) {
    for (const { name, text } of added) {
      const [own, spare] = partKeys(collection, name);
      await writeBoth(disk, isTight ? [own] : [own, spare], text);
      if (isTight) disk.queued.set(spare, text);
    }
  }

  // A document that is still queued travels on with each record, so that no change waits for mending.
  const changed = pending.map(({ collection }) => collection);
  const isQueued = (collection: Collection): boolean =>
    documentKeys(collection).some((key) => disk.queued.has(key));
  const stillQueued = COLLECTIONS.filter(isQueued);
  const record = await sealRecord(disk, number, versions, [...changed, ...stillQueued]);

  const [own, spare] = COMMIT_KEYS;
  let isInSpare = false;
  try {
    await writeBoth(disk, [spare], record);
    isInSpare = true;
    await writeBoth(disk, [own], record);
  } catch (error) {
    // A write that reports failure may still be cached, or stored later.
    if (previous) for (const key of COMMIT_KEYS) disk.queued.set(key, previous);
    // A store that takes no write may still remove a value. The documents stand in for it, if none is queued.
    if (isInSpare && stillQueued.length === 0) await disk.store.multiRemove([spare]).catch(() => undefined);
    await writeQueued(disk, COMMIT_KEYS).catch(() => undefined);
    throw error;
  }

  for (const collection of changed) {
    for (const key of documentKeys(collection)) disk.queued.set(key, versions[collection].text);
  }
  return record;
}

/** Copies committed documents to their keys: own keys first, so that a spare which differs shows an unfinished copy. */
export function copyOut(disk: Disk): Promise<void> {
  const pairs = COLLECTIONS.map(documentKeys);
  return writeQueued(disk, [
    ...COMMIT_KEYS,
    ...pairs.map(([own]) => own),
    ...pairs.map(([, spare]) => spare),
  ]);
}

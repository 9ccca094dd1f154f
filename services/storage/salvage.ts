// Reads what is left of a damaged store, and keeps what could not be used.

import type { Catalogue } from './catalogue';
import { digestOf, LEAST_LENGTH, READ_ERROR, readCopy, type Disk } from './disk';
import { readListedRun, type ListedRun } from './format';
import {
  COMMIT_KEYS,
  documentKeys,
  isPartKey,
  keptInPlaceKey,
  partKeys,
  partNamesIn,
  setAsideKey,
} from './keys';
import { groupIntoRuns, readRun, readRuns } from './parts';
import { COLLECTIONS, type Collection, type Gap } from './repository';
import type { StoredRecord, StoredRun } from './runs';
import { recordsIn } from './version';

export type Remains = {
  records: StoredRecord[];
  gaps: Gap[];
  isShuffled: boolean;
  /** The intact runs, which need not be written again. */
  runs: StoredRun[];
  /** The values that may hold something of what is lost. */
  damagedKeys: string[];
};

const keysOf = (collection: Collection, parts: readonly string[]): string[] =>
  parts.flatMap((name) => partKeys(collection, name));

async function remainsOfRuns(disk: Disk, collection: Collection, listed: ListedRun[]): Promise<Remains> {
  const runs: StoredRun[] = [];
  const gaps: Gap[] = [];
  const damagedKeys: string[] = [];
  let at = 0;
  for (const [index, run] of (await readRuns(disk, collection, listed, 'first-intact')).entries()) {
    if (run) {
      runs.push(run);
      at += run.records.length;
      continue;
    }
    const { count, parts } = readListedRun(listed[index]);
    const adjoining = gaps.at(-1)?.at === at ? gaps.pop() : { count: 0 };
    gaps.push({ at, count: count && adjoining?.count !== undefined ? adjoining.count + count : undefined });
    damagedKeys.push(...keysOf(collection, parts));
  }
  return { records: recordsIn(runs), gaps, isShuffled: false, runs, damagedKeys };
}

/** With its document lost, a collection is whatever parts bear its name, in no known order. */
async function remainsWithoutDocument(
  disk: Disk,
  collection: Collection,
  expectedCount: number | undefined,
): Promise<Remains> {
  const runs: StoredRun[] = [];
  const damagedKeys = [...documentKeys(collection)];
  const byId = new Map<string, StoredRecord>();
  let hasRivals = false;
  for (const parts of groupIntoRuns(partNamesIn(await disk.store.getAllKeys(), collection))) {
    // Pieces that are not a whole run do not parse.
    const run = await readRun(disk, collection, parts, 'first-intact').catch(() => undefined);
    if (run) runs.push(run);
    else damagedKeys.push(...keysOf(collection, parts));
    for (const record of run?.records ?? []) {
      hasRivals ||= byId.has(record.id);
      byId.set(record.id, record);
    }
  }

  // Two versions of a record mean that parts of another save lie about, and nothing says which is the later.
  if (hasRivals) damagedKeys.push(...runs.flatMap((run) => keysOf(collection, run.parts)));
  const missing = hasRivals || expectedCount === undefined ? NaN : expectedCount - byId.size;
  const gaps = missing === 0 ? [] : [{ count: missing > 0 ? missing : undefined }];
  return { records: [...byId.values()], gaps, isShuffled: true, runs, damagedKeys };
}

export async function readRemains(
  disk: Disk,
  catalogue: Catalogue,
  collection: Collection,
): Promise<Remains> {
  const document = catalogue.documents[collection];
  if (!document) {
    const listed = catalogue.lastCommit?.content.collections[collection];
    return remainsWithoutDocument(disk, collection, listed?.count);
  }
  if ('runs' in document) return remainsOfRuns(disk, collection, document.runs);
  return { records: [...document.records], gaps: [], isShuffled: false, runs: [], damagedKeys: [] };
}

/**
 * Copies each damaged value, and the documents as they stood, to keys that nothing removes.
 * A value that cannot be read is marked to stay in place, and so is a part that there is no room to copy.
 */
export async function setAside(
  disk: Disk,
  catalogue: Catalogue,
  remains: readonly Remains[],
  isTight: boolean,
): Promise<void> {
  const keys = new Set([
    ...COLLECTIONS.map((collection) => documentKeys(collection)[0]),
    ...(catalogue.isInDoubt ? COMMIT_KEYS : []),
    ...remains.flatMap((each) => each.damagedKeys),
  ]);
  for (const key of keys) {
    const copy = await readCopy(disk, key);
    if (copy === READ_ERROR || (isTight && isPartKey(key))) {
      await disk.store.setItem(keptInPlaceKey(key), key.padEnd(LEAST_LENGTH));
    } else if (copy) {
      await disk.store.setItem(
        setAsideKey(await digestOf(copy, disk.sha256), key),
        copy.padEnd(LEAST_LENGTH),
      );
    }
  }
}

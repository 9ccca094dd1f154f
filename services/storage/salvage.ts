// Reads what is left of a damaged store, and keeps what could not be used.

import { readCatalogue, type Catalogue } from './catalogue';
import { digestOf, LEAST_LENGTH, READ_ERROR, readCopy, type Disk } from './disk';
import { readListedRun, type ListedRun } from './format';
import {
  COMMIT_KEYS,
  documentKeys,
  isPartKey,
  isSetAsideKey,
  keptInPlaceKey,
  partKeys,
  partNamesIn,
  setAsideKey,
} from './keys';
import { groupIntoRuns, readRun, readRuns } from './parts';
import {
  COLLECTIONS,
  forEachCollection,
  StorageError,
  type Collection,
  type Gap,
  type Salvage,
} from './repository';
import type { StoredRecord, StoredRun } from './runs';
import { recordsIn, type Versions } from './version';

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

async function readRemains(disk: Disk, catalogue: Catalogue, collection: Collection): Promise<Remains> {
  const document = catalogue.documents[collection];
  if (!document) {
    const listed = catalogue.lastCommit?.content.collections[collection];
    return remainsWithoutDocument(disk, collection, listed?.count);
  }
  if ('runs' in document) return remainsOfRuns(disk, collection, document.runs);
  return { records: [...document.records], gaps: [], isShuffled: false, runs: [], damagedKeys: [] };
}

export type DamagedStore = {
  catalogue: Catalogue;
  remains: Record<Collection, Remains>;
  overwritten: Salvage['overwritten'];
};

/** The damaged values that going on writes over, since their keys are fixed. */
function fixedKeysIn({
  catalogue,
  remains,
}: Omit<DamagedStore, 'overwritten'>): Map<string, Collection | 'commit'> {
  const keys = new Map<string, Collection | 'commit'>(
    catalogue.isInDoubt ? COMMIT_KEYS.map((key) => [key, 'commit']) : [],
  );
  for (const collection of COLLECTIONS) {
    for (const key of remains[collection].damagedKeys) if (!isPartKey(key)) keys.set(key, collection);
  }
  return keys;
}

export async function readDamaged(disk: Disk): Promise<DamagedStore> {
  const catalogue = await readCatalogue(disk);
  const remains = await forEachCollection((collection) => readRemains(disk, catalogue, collection));
  const overwritten = new Set<Collection | 'commit'>();
  for (const [key, name] of fixedKeysIn({ catalogue, remains })) {
    if ((await readCopy(disk, key)) === READ_ERROR) overwritten.add(name);
  }
  return { catalogue, remains, overwritten: [...overwritten] };
}

export function isSameDamage(...readings: [DamagedStore, DamagedStore]): boolean {
  const [first, second] = readings.map(({ catalogue, remains, overwritten }) =>
    JSON.stringify([
      catalogue.number,
      catalogue.isInDoubt,
      overwritten,
      COLLECTIONS.map((each) => [...remains[each].damagedKeys].sort()),
    ]),
  );
  return first === second;
}

/**
 * Copies each damaged value, and the documents as they stood, to keys that only the user erases.
 * A part that cannot be read, or that there is no room to copy, is marked to stay in place. Rejects if a
 * document cannot be copied, unless it was announced as `overwritten`.
 */
export async function setAside(disk: Disk, damaged: DamagedStore, isTight: boolean): Promise<void> {
  const fixed = fixedKeysIn(damaged);
  const keys = new Set([
    ...COLLECTIONS.map((collection) => documentKeys(collection)[0]),
    ...fixed.keys(),
    ...COLLECTIONS.flatMap((collection) => damaged.remains[collection].damagedKeys),
  ]);
  for (const key of keys) {
    const copy = await readCopy(disk, key);
    if (isPartKey(key) && (copy === READ_ERROR || isTight)) {
      await disk.store.setItem(keptInPlaceKey(key), key.padEnd(LEAST_LENGTH));
    } else if (copy === READ_ERROR) {
      if (fixed.has(key) && !damaged.overwritten.includes(fixed.get(key)!))
        throw new StorageError('unreadable');
    } else if (copy) {
      await disk.store.setItem(
        setAsideKey(await digestOf(copy, disk.sha256), key),
        copy.padEnd(LEAST_LENGTH),
      );
    }
  }
}

/** Removes the copies, and the parts that were kept in place, unless a later save has written the same part. */
export async function eraseSetAside({ store }: Disk, versions: Versions): Promise<void> {
  const inUse = new Set(
    COLLECTIONS.flatMap((each) => versions[each].runs.flatMap((run) => keysOf(each, run.parts))),
  );
  const keys = (await store.getAllKeys()).filter(isSetAsideKey);
  const inPlace = keys
    .map((key) => key.replace(keptInPlaceKey(''), ''))
    .filter((key) => isPartKey(key) && !inUse.has(key));
  if (keys.length > 0) await store.multiRemove([...inPlace, ...keys]);
}

// The commit protocol. docs/storage.md gives the format and the promises.
//
// A save writes its new parts twice each, then the document's spare, and last the document itself: that one
// write is the commit. So the spare is never behind, and nothing is removed while either copy points to it.

import { createQueue } from '@/services/queue';

import { digestOf, sealDocument, unsealDocument, type Sha256 } from './document';
import { COLLECTIONS, StorageError, type Collection, type RecordOf, type Repository } from './repository';
import { cutIntoParts, planRuns, RUN_LENGTH, type StoredRecord, type StoredRun } from './runs';
import { bytesOf } from './space';

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** A collection as last committed: its document's text, and the runs that it points to. */
type Committed = { text: string; runs: StoredRun[] };

const ROOT = 'register/';
// Written once every collection has a document. From then on, a missing document is damage.
const STARTED = `${ROOT}started`;
const RUNS_READ_AT_ONCE = 32;
const UNREADABLE = '';

const documentKeys = (collection: Collection): string[] => [ROOT + collection, `${ROOT}${collection}/spare`];
const partsRoot = (collection: Collection): string => `${ROOT}${collection}/part/`;
const partKeys = (collection: Collection, digest: string): string[] => [
  partsRoot(collection) + digest,
  `${partsRoot(collection)}${digest}/spare`,
];

export function createDurableRepository(store: KeyValueStore, sha256: Sha256): Repository {
  const inTurn = createQueue();
  const committed = new Map<Collection, Committed>();
  // Values that must be written, in this order, before anything else: mended copies, and documents to put back.
  const owed = new Map<string, string>();
  let started = false;

  const readCopy = async (key: string): Promise<string | null> =>
    owed.get(key) ?? store.getItem(key).catch(() => UNREADABLE);

  function oweWhereDifferent(keys: string[], copies: (string | null)[], text: string): void {
    keys.forEach((key, i) => copies[i] !== text && owed.set(key, text));
  }

  async function settle(): Promise<void> {
    for (const [key, value] of owed) {
      await store.setItem(key, value);
      owed.delete(key);
    }
  }

  async function readPart(collection: Collection, digest: string): Promise<string> {
    const keys = partKeys(collection, digest);
    const copies = await Promise.all(keys.map(readCopy));
    for (const copy of copies) {
      if (!copy || (await digestOf(copy, sha256)) !== digest) continue;
      oweWhereDifferent(keys, copies, copy);
      return copy;
    }
    throw new StorageError('unreadable');
  }

  async function readRun(collection: Collection, digests: string[]): Promise<StoredRun> {
    const json = (await Promise.all(digests.map((digest) => readPart(collection, digest)))).join('');
    return { records: JSON.parse(json), length: json.length, digests };
  }

  /** Reads and verifies a collection, noting what is owed. It writes nothing. */
  async function read(collection: Collection): Promise<unknown[]> {
    committed.delete(collection);
    const keys = documentKeys(collection);
    const copies = await Promise.all(keys.map(readCopy));
    const found = copies.filter((copy) => copy !== null);
    if (found.length === 0 && collection === 'corrections') return [];
    if (found.length === 0) {
      const hadDocument = (await readCopy(STARTED)) !== null || (await strayParts(collection)).length > 0;
      if (hadDocument) throw new StorageError('unreadable');
      return [];
    }

    const { text, content } = await unsealDocument(collection, found, sha256);
    const runs: StoredRun[] = [];
    for (let i = 0; 'runs' in content && i < content.runs.length; i += RUNS_READ_AT_ONCE) {
      const batch = content.runs.slice(i, i + RUNS_READ_AT_ONCE);
      runs.push(...(await Promise.all(batch.map((digests) => readRun(collection, digests)))));
    }
    oweWhereDifferent(keys, copies, text);
    committed.set(collection, { text, runs });
    return 'records' in content
      ? content.records
      : ([] as unknown[]).concat(...runs.map((run) => run.records));
  }

  /** Rejects unless all collections can be read, so that a damaged or newer register is never written to. */
  async function readAll(): Promise<void> {
    for (const collection of COLLECTIONS) if (!committed.has(collection)) await read(collection);
  }

  /** Gives every collection a document. Without one to put back, a failed first save could not be undone. */
  async function start(): Promise<void> {
    for (const collection of COLLECTIONS.filter((each) => !committed.has(each))) {
      const text = await sealDocument(collection, '{"records":[]}', sha256);
      for (const key of documentKeys(collection)) owed.set(key, text);
      committed.set(collection, { text, runs: [] });
    }
    if (!started) owed.set(STARTED, 'true');
    started = true;
  }

  const digestsInUse = (collection: Collection): Set<string> =>
    new Set(committed.get(collection)?.runs.flatMap((run) => run.digests));

  async function strayParts(collection: Collection): Promise<string[]> {
    const inUse = digestsInUse(collection);
    const root = partsRoot(collection);
    const keys = await store.getAllKeys();
    return keys.filter((key) => key.startsWith(root) && !inUse.has(key.slice(root.length).split('/')[0]));
  }

  /** Pays what is owed, then clears away stray parts. Where that fails, the next load or save tries again. */
  async function tidy(collection: Collection): Promise<void> {
    try {
      const strays = await strayParts(collection).catch(() => []);
      if (owed.size === 0 && strays.length === 0 && started) return;
      await readAll();
      await start();
      await settle();
      if (strays.length > 0) await store.multiRemove(strays);
    } catch {}
  }

  /** Writes the parts that the records need and do not have yet, and gives the document that points to them. */
  async function writeParts(collection: Collection, records: readonly StoredRecord[]): Promise<Committed> {
    const plan = planRuns(records, committed.get(collection)!.runs);
    const [only = { json: '[]' }] = plan;
    if (plan.length <= 1 && 'json' in only && only.json.length <= RUN_LENGTH) {
      return { text: await sealDocument(collection, `{"records":${only.json}}`, sha256), runs: [] };
    }

    // Only the committed document vouches for a part. A key that merely exists may be a failed write.
    const inUse = digestsInUse(collection);
    const runs: StoredRun[] = [];
    for (const run of plan) {
      if ('digests' in run) {
        runs.push(run);
        continue;
      }
      const digests: string[] = [];
      for (const part of cutIntoParts(run.json)) {
        const digest = await digestOf(part, sha256);
        if (!inUse.has(digest))
          for (const key of partKeys(collection, digest)) await store.setItem(key, part);
        digests.push(digest);
      }
      runs.push({ records: run.records, length: run.json.length, digests });
    }
    const content = JSON.stringify({ runs: runs.map((run) => run.digests) });
    return { text: await sealDocument(collection, content, sha256), runs };
  }

  async function commit(collection: Collection, next: Committed): Promise<void> {
    const [own, spare] = documentKeys(collection);
    try {
      await store.setItem(spare, next.text);
      await store.setItem(own, next.text);
    } catch (error) {
      // A write that reports failure may still be cached, or stored later.
      for (const key of [own, spare]) owed.set(key, committed.get(collection)!.text);
      throw error;
    }
    committed.set(collection, next);
  }

  const repository: Repository = {
    load: <C extends Collection>(collection: C) =>
      inTurn(async () => {
        const records = await read(collection);
        if (committed.has(collection)) {
          started ||= (await readCopy(STARTED)) === 'true';
          await tidy(collection);
        }
        return records as RecordOf[C][];
      }),

    save: (collection, records) =>
      inTurn(async () => {
        await readAll();
        await start();
        await settle();
        try {
          await commit(collection, await writeParts(collection, records));
        } finally {
          await tidy(collection);
        }
      }),

    async saveTogether(changes) {
      for (const collection of COLLECTIONS) {
        const records = changes[collection];
        if (records) await repository.save(collection, records);
      }
    },

    spaceUsed: async () =>
      bytesOf(JSON.stringify(await Promise.all(COLLECTIONS.map((each) => repository.load(each))))),

    clear: () =>
      inTurn(async () => {
        const keys = (await store.getAllKeys()).filter((key) => key.startsWith(ROOT));
        committed.clear();
        owed.clear();
        started = false;
        if (keys.length > 0) await store.multiRemove(keys);
      }),
  };
  return repository;
}

// What one process has read of the store, and the order in which it reads, changes and tidies.

import { readCatalogue } from './catalogue';
import { begin, commit, copyOut } from './commit';
import { writeQueued, type Disk, type KeyValueStore, type Sha256 } from './disk';
import { readPart, type Copies } from './parts';
import { COLLECTIONS, StorageError, type Changes, type Collection, type SaveOptions } from './repository';
import { createReserve } from './reserve';
import type { StoredRecord } from './runs';
import { eraseSetAside, isSameDamage, readDamaged, setAside, type DamagedStore } from './salvage';
import { admitChange, bytesIn } from './space';
import { createStrays } from './strays';
import { prepareVersion, readVersion, type PendingVersion, type Versions } from './version';

export type Session = {
  read(collection: Collection, wanted: Copies): Promise<StoredRecord[]>;
  /** Rejects unless all collections can be read, so that a damaged or newer register is never written to. */
  readAll(): Promise<Versions>;
  save(changes: Changes, options?: SaveOptions): Promise<void>;
  checkCopies(collection: Collection, parts: readonly string[]): Promise<void>;
  /** Mends and clears up, if there is cause. Where that fails, a later call tries again. */
  tidy(): Promise<void>;
  readDamaged(): Promise<DamagedStore>;
  eraseSetAside(): Promise<void>;
  rebuild(damaged: DamagedStore, records: Required<Changes>): Promise<void>;
};

const ignore = (): undefined => undefined;
const versionsIn = (pending: readonly PendingVersion[]): Partial<Versions> =>
  Object.fromEntries(pending.map(({ collection, version }) => [collection, version]));

export function createSession(store: KeyValueStore, sha256: Sha256): Session {
  const disk: Disk = { store, sha256, queued: new Map() };
  const reserve = createReserve(disk);
  const strays = createStrays(disk);
  let known: Partial<Versions> = {};
  // `lacksCollections` marks the commit record of an earlier format.
  let last: { number: number; record?: string; lacksCollections?: boolean } = { number: 0 };

  async function read(collection: Collection, wanted: Copies): Promise<StoredRecord[]> {
    delete known[collection];
    const { lastCommit, number, documents, isInDoubt } = await readCatalogue(disk);
    if (isInDoubt) throw new StorageError('unreadable');
    if (number !== last.number) known = {};
    const lacksCollections = COLLECTIONS.some((each) => lastCommit && !lastCommit.content.collections[each]);
    last = { number, record: lastCommit?.text, lacksCollections };
    const { version, records } = await readVersion(disk, collection, documents[collection], wanted);
    known[collection] = version;
    return records;
  }

  async function readAll(): Promise<Versions> {
    for (let next; (next = COLLECTIONS.find((each) => !known[each]));) await read(next, 'first-intact');
    return known as Versions;
  }

  async function tidy(): Promise<void> {
    // A new store, or one of format 1, is left as it is until its first save, unless it needs mending.
    if (!last.record && last.number === 0 && disk.queued.size === 0) return;
    const hasCause =
      !last.record ||
      disk.queued.size > 0 ||
      (await strays.existBeside(known)) ||
      !(await reserve.suits(bytesIn(known)));
    if (!hasCause) return;
    const versions = await readAll();
    await strays.clear(versions).catch(ignore);
    last.record ??= await begin(disk, last.number, versions);
    await copyOut(disk);
    await writeQueued(disk, [...disk.queued.keys()]);
    await reserve.topUp(bytesIn(versions));
  }

  async function save(changes: Changes, options?: SaveOptions): Promise<void> {
    const before = await readAll();
    const number = last.number + 1;
    const pending = await Promise.all(
      COLLECTIONS.filter((each) => changes[each]).map((each) =>
        prepareVersion(each, changes[each]!, before[each].runs, number, sha256),
      ),
    );
    if (pending.length === 0) return;
    const versions = { ...before, ...versionsIn(pending) };
    const isDeletion = admitChange(bytesIn(before), bytesIn(versions), options);

    async function write(isTight: boolean): Promise<void> {
      await strays.clear(before).catch(ignore);
      if (!last.record || last.lacksCollections) {
        last = { number: last.number, record: await begin(disk, last.number, before) };
      }
      const previous = last.record;
      if (!isDeletion) await reserve.topUp(bytesIn(versions));
      strays.watch(pending);
      last = { number, record: await commit(disk, { number, pending, versions, previous, isTight }) };
      known = versions;
    }

    try {
      await (isDeletion ? reserve.spendOn(write, pending, before) : write(false));
    } finally {
      await tidy().catch(ignore);
    }
  }

  async function checkCopies(collection: Collection, parts: readonly string[]): Promise<void> {
    await Promise.all(parts.map((name) => readPart(disk, collection, name, 'both')));
  }

  async function rebuild(shown: DamagedStore, records: Required<Changes>): Promise<void> {
    if (!isSameDamage(shown, await readDamaged(disk))) return;
    const { catalogue, remains } = shown;
    const number = catalogue.number + 1;
    const pending = await Promise.all(
      COLLECTIONS.map((each) => prepareVersion(each, records[each], remains[each].runs, number, sha256)),
    );
    const versions = versionsIn(pending) as Versions;

    async function write(isTight: boolean): Promise<void> {
      await setAside(disk, shown, isTight);
      const previous = catalogue.lastCommit?.text;
      last = { number, record: await commit(disk, { number, pending, versions, previous, isTight }) };
    }

    await reserve.spendOn(write, pending, remains);
    known = versions;
    strays.listAgain();
    await tidy().catch(ignore);
  }

  return {
    read,
    readAll,
    save,
    checkCopies,
    tidy: () => tidy().catch(ignore),
    readDamaged: () => readDamaged(disk),
    rebuild,
    eraseSetAside: async () => eraseSetAside(disk, await readAll()),
  };
}

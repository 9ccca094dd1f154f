// What one process has read of the store, and the order in which it reads, changes and tidies.

import { readCatalogue, type Catalogue } from './catalogue';
import { begin, commit, copyOut } from './commit';
import { payOwed, type Disk, type KeyValueStore, type Sha256 } from './disk';
import { readPart, type Copies } from './parts';
import { COLLECTIONS, forEachCollection, StorageError } from './repository';
import type { Changes, Collection, SaveOptions } from './repository';
import { createReserve } from './reserve';
import type { StoredRecord } from './runs';
import { readRemains, setAside, type Remains } from './salvage';
import { admitChange, bytesIn } from './space';
import { createStrays } from './strays';
import { draftVersion, readVersion, type Draft, type Versions } from './version';

export type Wreck = { catalogue: Catalogue; remains: Record<Collection, Remains> };

export type Session = {
  read(collection: Collection, wanted: Copies): Promise<StoredRecord[]>;
  /** Rejects unless all collections can be read, so that a damaged or newer register is never written to. */
  readAll(): Promise<Versions>;
  save(changes: Changes, options?: SaveOptions): Promise<void>;
  checkCopies(collection: Collection, parts: readonly string[]): Promise<void>;
  /** Mends and clears up, if there is cause. Where that fails, a later call tries again. */
  tidy(): Promise<void>;
  readWreck(): Promise<Wreck>;
  rebuild(wreck: Wreck, records: Required<Changes>): Promise<void>;
};

const ignore = (): undefined => undefined;
const versionsIn = (drafts: readonly Draft[]): Partial<Versions> =>
  Object.fromEntries(drafts.map(({ collection, version }) => [collection, version]));

export function createSession(store: KeyValueStore, sha256: Sha256): Session {
  const disk: Disk = { store, sha256, owed: new Map() };
  const reserve = createReserve(disk);
  const strays = createStrays(disk);
  let known: Partial<Versions> = {};
  let last: { number: number; record?: string } = { number: 0 };

  async function read(collection: Collection, wanted: Copies): Promise<StoredRecord[]> {
    delete known[collection];
    const { lastCommit, number, documents, isInDoubt } = await readCatalogue(disk);
    if (isInDoubt) throw new StorageError('unreadable');
    if (number !== last.number) known = {};
    last = { number, record: lastCommit?.text };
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
    if (!last.record && last.number === 0 && disk.owed.size === 0) return;
    const hasCause =
      !last.record ||
      disk.owed.size > 0 ||
      (await strays.existBeside(known)) ||
      !(await reserve.suits(bytesIn(known)));
    if (!hasCause) return;
    const versions = await readAll();
    await strays.clear(versions).catch(ignore);
    last.record ??= await begin(disk, last.number, versions);
    await copyOut(disk);
    await payOwed(disk, [...disk.owed.keys()]);
    await reserve.topUp(bytesIn(versions));
  }

  async function save(changes: Changes, options?: SaveOptions): Promise<void> {
    const before = await readAll();
    const number = last.number + 1;
    const drafts = await Promise.all(
      COLLECTIONS.filter((each) => changes[each]).map((each) =>
        draftVersion(
          each,
          {
            records: changes[each]!,
            stored: before[each].runs,
            unchanged: options?.onlyGrown?.includes(each) ? before[each].count : 0,
          },
          number,
          sha256,
        ),
      ),
    );
    if (drafts.length === 0) return;
    const versions = { ...before, ...versionsIn(drafts) };
    const isDeletion = admitChange(bytesIn(before), bytesIn(versions), options);

    async function write(isTight: boolean): Promise<void> {
      await strays.clear(before).catch(ignore);
      const previous = (last.record ??= await begin(disk, last.number, before));
      if (!isDeletion) await reserve.topUp(bytesIn(versions));
      strays.watch(drafts);
      last = { number, record: await commit(disk, { number, drafts, versions, previous, isTight }) };
      known = versions;
    }

    try {
      await (isDeletion ? reserve.spendOn(write, drafts, before) : write(false));
    } finally {
      await tidy().catch(ignore);
    }
  }

  async function checkCopies(collection: Collection, parts: readonly string[]): Promise<void> {
    await Promise.all(parts.map((name) => readPart(disk, collection, name, 'both')));
  }

  async function readWreck(): Promise<Wreck> {
    const catalogue = await readCatalogue(disk);
    const remains = await forEachCollection((collection) => readRemains(disk, catalogue, collection));
    return { catalogue, remains };
  }

  async function rebuild({ catalogue, remains }: Wreck, records: Required<Changes>): Promise<void> {
    const number = catalogue.number + 1;
    const drafts = await Promise.all(
      COLLECTIONS.map((each) =>
        draftVersion(each, { records: records[each], stored: remains[each].runs }, number, sha256),
      ),
    );
    const versions = versionsIn(drafts) as Versions;

    async function write(isTight: boolean): Promise<void> {
      await setAside(disk, catalogue, Object.values(remains), isTight);
      const previous = catalogue.lastCommit?.text;
      last = { number, record: await commit(disk, { number, drafts, versions, previous, isTight }) };
    }

    await reserve.spendOn(write, drafts, remains);
    known = versions;
    strays.listAgain();
    await tidy().catch(ignore);
  }

  return { read, readAll, save, checkCopies, tidy: () => tidy().catch(ignore), readWreck, rebuild };
}

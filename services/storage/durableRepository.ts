import { createQueue } from '@/services/queue';

import type { KeyValueStore, Sha256 } from './disk';
import { COMMIT_KEYS, documentKeys, isSetAsideKey, RESERVE_KEY, ROOT } from './keys';
import { RUNS_READ_AT_ONCE } from './parts';
import {
  COLLECTIONS,
  type Collection,
  type LoadOptions,
  type RecordOf,
  type Repository,
  type Salvage,
} from './repository';
import { createSession } from './session';
import { bytesIn } from './space';

// iOS does not list a key that it has not read since it lost its manifest.
const FIXED_KEYS = [...COLLECTIONS.flatMap(documentKeys), ...COMMIT_KEYS, RESERVE_KEY];

/** The repository over a key-value store. Its calls take turns. */
export function createDurableRepository(store: KeyValueStore, sha256: Sha256): Repository {
  const inTurn = createQueue();
  let session = createSession(store, sha256);

  return {
    load: <C extends Collection>(collection: C, { mendsLater }: LoadOptions = {}) =>
      inTurn(async () => {
        const records = await session.read(collection, mendsLater ? 'first-intact' : 'both');
        if (!mendsLater) await session.tidy();
        return records as RecordOf[C][];
      }),

    save: (collection, records) => inTurn(() => session.save({ [collection]: records })),
    saveTogether: (changes, options) => inTurn(() => session.save(changes, options)),
    spaceUsed: () => inTurn(async () => bytesIn(await session.readAll())),

    async mend() {
      const versions = await inTurn(() => session.readAll());
      for (const [collection, { runs }] of COLLECTIONS.map((each) => [each, versions[each]] as const)) {
        const parts = runs.flatMap((run) => run.parts);
        // In short turns, so that a save does not wait for them all.
        for (let start = 0; start < parts.length; start += RUNS_READ_AT_ONCE) {
          await inTurn(() => session.checkCopies(collection, parts.slice(start, start + RUNS_READ_AT_ONCE)));
        }
      }
      await inTurn(() => session.tidy());
    },

    salvage: () =>
      inTurn(async () => {
        const damaged = await session.readDamaged();
        return {
          recovered: damaged.remains as unknown as Salvage['recovered'],
          isLastChangeInDoubt: damaged.catalogue.isInDoubt,
          overwritten: damaged.overwritten,
          replaceWith: (records) => inTurn(() => session.rebuild(damaged, records)),
        };
      }),

    hasSetAside: () => inTurn(async () => (await store.getAllKeys()).some(isSetAsideKey)),
    eraseSetAside: () => inTurn(() => session.eraseSetAside()),
    clear: () =>
      inTurn(async () => {
        const listed = (await store.getAllKeys()).filter((key) => key.startsWith(ROOT));
        session = createSession(store, sha256);
        await store.multiRemove([...new Set([...FIXED_KEYS, ...listed])]);
      }),
  };
}

// Parts that no document points to: replaced ones, and those of a change that failed or was killed.

import { writeQueued, type Disk } from './disk';
import { COMMIT_KEYS, keptInPlaceKey, partKeys, partNamesIn } from './keys';
import { COLLECTIONS } from './repository';
import type { PendingVersion, Versions } from './version';

export type Strays = {
  /** Notes the parts that a change leaves behind, whether it succeeds or fails. */
  watch(pending: readonly PendingVersion[]): void;
  /** Whether the store has parts beside those that these versions use. */
  existBeside(versions: Partial<Versions>): Promise<boolean>;
  clear(versions: Versions): Promise<void>;
  listAgain(): void;
};

export function createStrays(disk: Disk): Strays {
  const suspects = new Map(COLLECTIONS.map((collection) => [collection, new Set<string>()]));
  // Listing a large store is slow, so it is done once. From then on each change says what it leaves.
  let isListed = false;

  async function listOnce(): Promise<void> {
    if (isListed) return;
    const keys = await disk.store.getAllKeys();
    const known = new Set(keys);
    for (const [collection, names] of suspects) {
      for (const name of partNamesIn(keys, collection)) {
        if (!partKeys(collection, name).some((key) => known.has(keptInPlaceKey(key)))) names.add(name);
      }
    }
    isListed = true;
  }

  async function strayKeys(versions: Partial<Versions>): Promise<string[]> {
    await listOnce();
    return [...suspects].flatMap(([collection, names]) => {
      const version = versions[collection];
      if (!version || names.size === 0) return [];
      for (const run of version.runs) for (const name of run.parts) names.delete(name);
      return [...names].flatMap((name) => partKeys(collection, name));
    });
  }

  return {
    watch(pending) {
      for (const { collection, added, dropped } of pending) {
        for (const name of [...added.map((part) => part.name), ...dropped])
          suspects.get(collection)!.add(name);
      }
    },
    listAgain: () => void (isListed = false),
    existBeside: async (versions) => (await strayKeys(versions)).length > 0,
    async clear(versions) {
      // Until a failed commit record is put back, the store may still point to that change's parts.
      await writeQueued(disk, COMMIT_KEYS);
      const keys = await strayKeys(versions);
      for (const key of keys) disk.queued.delete(key);
      if (keys.length > 0) await disk.store.multiRemove(keys);
      for (const names of suspects.values()) names.clear();
    },
  };
}

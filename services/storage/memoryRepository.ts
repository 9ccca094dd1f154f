import type { Collection, RecordOf, Repository } from './repository';
import { admitChange, bytesOf } from './space';

export type MemoryRepository = Repository & { failNextWrite: boolean };

type Documents = Record<string, { json: string; bytes: number }>;

const bytesIn = (documents: Documents): number =>
  Object.values(documents).reduce((sum, { bytes }) => sum + bytes, 0);

export function createMemoryRepository(): MemoryRepository {
  let documents: Documents = {};

  function refuseIfAsked(): void {
    if (!repository.failNextWrite) return;
    repository.failNextWrite = false;
    throw new Error('The write was refused');
  }

  const repository: MemoryRepository = {
    failNextWrite: false,
    async load<C extends Collection>(collection: C): Promise<RecordOf[C][]> {
      return JSON.parse(documents[collection]?.json ?? '[]');
    },
    save: (collection, records) => repository.saveTogether({ [collection]: records }),
    async saveTogether(changes, options) {
      const next = { ...documents };
      for (const [collection, records] of Object.entries(changes)) {
        const json = JSON.stringify(records);
        next[collection] = { json, bytes: bytesOf(json) };
      }
      admitChange(bytesIn(documents), bytesIn(next), options);
      refuseIfAsked();
      documents = next;
    },
    spaceUsed: async () => bytesIn(documents),
    async clear() {
      refuseIfAsked();
      documents = {};
    },
  };
  return repository;
}

import type { Collection, RecordOf, Repository } from './repository';

export type MemoryRepository = Repository & { failNextWrite: boolean };

export function createMemoryRepository(): MemoryRepository {
  const documents = new Map<Collection, string>();

  function refuseIfAsked(): void {
    if (!repository.failNextWrite) return;
    repository.failNextWrite = false;
    throw new Error('The write was refused');
  }

  const repository: MemoryRepository = {
    failNextWrite: false,
    async load<C extends Collection>(collection: C): Promise<RecordOf[C][]> {
      return JSON.parse(documents.get(collection) ?? '[]');
    },
    async save(collection, records) {
      refuseIfAsked();
      documents.set(collection, JSON.stringify(records));
    },
    async clear() {
      refuseIfAsked();
      documents.clear();
    },
  };
  return repository;
}

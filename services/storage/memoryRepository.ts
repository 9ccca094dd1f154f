import { COLLECTIONS, forEachCollection } from './repository';
import type { Changes, Collection, RecordOf, Repository, Salvage } from './repository';
import { admitChange, bytesIn, bytesOf } from './space';

export type MemoryRepository = Repository & { failNextWrite: boolean };

type Documents = Record<Collection, { json: string; bytes: number }>;

function withChanges(documents: Partial<Documents>, changes: Changes): Documents {
  const entries = COLLECTIONS.map((collection) => {
    if (documents[collection] && !changes[collection]) return [collection, documents[collection]];
    const json = JSON.stringify(changes[collection] ?? []);
    return [collection, { json, bytes: bytesOf(json) }];
  });
  return Object.fromEntries(entries) as Documents;
}

export function createMemoryRepository(): MemoryRepository {
  let documents = withChanges({}, {});

  function write(next: Documents): void {
    if (repository.failNextWrite) {
      repository.failNextWrite = false;
      throw new Error('The write was refused');
    }
    documents = next;
  }

  const repository: MemoryRepository = {
    failNextWrite: false,
    load: async <C extends Collection>(collection: C) =>
      JSON.parse(documents[collection].json) as RecordOf[C][],
    save: (collection, records) => repository.saveTogether({ [collection]: records }),
    async saveTogether(changes, options) {
      const next = withChanges(documents, changes);
      admitChange(bytesIn(documents), bytesIn(next), options);
      write(next);
    },
    spaceUsed: async () => bytesIn(documents),
    mend: async () => undefined,
    async salvage() {
      const recovered = await forEachCollection(async (each) => ({
        records: await repository.load(each),
        gaps: [],
        isShuffled: false,
      }));
      return {
        recovered: recovered as Salvage['recovered'],
        isLastChangeInDoubt: false,
        overwritten: [],
        replaceWith: (records) => repository.saveTogether(records, { isDeletion: true }),
      };
    },
    hasSetAside: async () => false,
    eraseSetAside: async () => undefined,
    clear: async () => write(withChanges({}, {})),
  };
  return repository;
}

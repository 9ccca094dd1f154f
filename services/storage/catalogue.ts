// Works out which version of each collection was last committed. It writes nothing.

import { queueRepairs, READ_ERROR, readCopies, readCopy, type Copy, type Disk } from './disk';
import { unsealCopies, type Unsealed } from './document';
import { FIRST_FORMAT_WITH, type CommitContent, type DocumentContent } from './format';
import { COMMIT_KEYS, documentKeys, partNamesIn, STARTED_KEY } from './keys';
import { COLLECTIONS, forEachCollection, type Collection } from './repository';

export type Catalogue = {
  /** Absent from a new store, from one of format 1, and from one that lost both copies. */
  lastCommit?: Unsealed<CommitContent>;
  /** The highest commit number that was met. */
  number: number;
  /** Absent where a collection's document is lost. */
  documents: Record<Collection, DocumentContent | undefined>;
  /** What could not be read may decide whether the last change was committed. */
  isInDoubt: boolean;
};

type Found = { copies: Copy[]; intact: (Unsealed<DocumentContent> | undefined)[] };
type AllFound = Record<Collection, Found>;

const NO_RECORDS: DocumentContent = { commit: 0, records: [] };

const commitOf = (document?: Unsealed<DocumentContent>): number => document?.content.commit ?? 0;
const intactIn = (found: AllFound): Unsealed<DocumentContent>[] =>
  COLLECTIONS.flatMap((collection) => found[collection].intact).filter((each) => each !== undefined);

async function find(disk: Disk, collection: Collection): Promise<Found> {
  const copies = await readCopies(disk, documentKeys(collection));
  return { copies, intact: await unsealCopies(collection, copies, disk.sha256) };
}

async function committedDocument(
  disk: Disk,
  collection: Collection,
  { copies, intact }: Found,
  { collections, documents }: CommitContent,
): Promise<DocumentContent | undefined> {
  const listed = collections[collection];
  if (!listed) return NO_RECORDS;
  const isListed = (each?: Unsealed<DocumentContent>): boolean => each?.content.commit === listed.commit;

  const document =
    intact.filter(Boolean).find(isListed) ??
    (await unsealCopies<DocumentContent>(collection, [documents[collection] ?? null], disk.sha256))[0];
  if (document) queueRepairs(disk, documentKeys(collection), copies, document.text);
  return document?.content;
}

/** No record is saved before every collection of its format has a document, so any record proves a loss. */
async function hadDocument(disk: Disk, collection: Collection, found: AllFound): Promise<boolean> {
  const since = FIRST_FORMAT_WITH[collection];
  const holdsRecords = ({ content }: Unsealed<DocumentContent>): boolean =>
    'runs' in content || content.records.length > 0;
  return (
    found[collection].copies.some((copy) => copy !== null) ||
    intactIn(found).some((other) => other.format >= since && holdsRecords(other)) ||
    (since === 1 && (await readCopy(disk, STARTED_KEY)) !== null) ||
    partNamesIn(await disk.store.getAllKeys(), collection).size > 0
  );
}

/** Without a commit record, a collection's first intact copy counts. */
async function ownDocument(
  disk: Disk,
  collection: Collection,
  found: AllFound,
): Promise<DocumentContent | undefined> {
  const { copies, intact } = found[collection];
  const document = intact.find(Boolean);
  if (!document) return (await hadDocument(disk, collection, found)) ? undefined : NO_RECORDS;
  // A copy that gave an error may be intact, and the only one without a rejected change.
  documentKeys(collection).forEach((key, i) => {
    if (!intact[i] && copies[i] !== READ_ERROR) disk.queued.set(key, document.text);
  });
  return document.content;
}

const isHalfReplaced = ({ intact: [own, spare] }: Found): boolean =>
  [own, spare].every((copy) => copy?.content.commit !== undefined) && commitOf(own) !== commitOf(spare);

export async function readCatalogue(disk: Disk): Promise<Catalogue> {
  const [copies, found] = await Promise.all([
    readCopies(disk, COMMIT_KEYS),
    forEachCollection((collection) => find(disk, collection)),
  ]);
  const [own, spare] = await unsealCopies<CommitContent>('commit', copies, disk.sha256);
  // A document reaches its keys only after its commit, so this commit certainly took place.
  const proven = Math.max(0, ...intactIn(found).map(commitOf));
  const lastCommit = [own, spare].find((each) => each && each.content.number >= proven);

  if (!lastCommit) {
    return {
      number: proven,
      documents: await forEachCollection((collection) => ownDocument(disk, collection, found)),
      isInDoubt: copies.some((copy) => copy !== null) || Object.values(found).some(isHalfReplaced),
    };
  }

  const { number } = lastCommit.content;
  // The spare is written first, so until a document bears it out it may hold a change that was rejected.
  const isInDoubt = copies[0] === READ_ERROR && number > proven;
  // While the last commit is in doubt, repairs go to a throwaway queue, so that none is ever written.
  const repairTarget = isInDoubt ? { ...disk, queued: new Map<string, string>() } : disk;
  queueRepairs(repairTarget, COMMIT_KEYS, copies, lastCommit.text);
  const documents = await forEachCollection((collection) =>
    committedDocument(repairTarget, collection, found[collection], lastCommit.content),
  );
  return { lastCommit, number, documents, isInDoubt };
}

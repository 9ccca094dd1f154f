// One collection as one commit leaves it: read from a document, or prepared from records.

import type { Disk, Sha256 } from './disk';
import { sealDocument } from './document';
import type { DocumentContent } from './format';
import { cutIntoParts, readRuns, storedRun, type Copies, type Part } from './parts';
import { StorageError, type Collection } from './repository';
import { planRuns, RUN_LENGTH, toJson, type StoredRecord, type StoredRun } from './runs';
import { bytesOf } from './space';

export type Version = {
  commit: number;
  /** The document, in the present format. */
  text: string;
  runs: readonly StoredRun[];
  count: number;
  /** Of the records' JSON. */
  bytes: number;
};
export type Versions = Record<Collection, Version>;

/** A version that is not stored yet, with the parts that it adds and the names of those that it may free. */
export type PendingVersion = { collection: Collection; version: Version; added: Part[]; dropped: string[] };

type Body = { runs: readonly StoredRun[] } | { json: string; count: number };

async function seal(collection: Collection, commit: number, body: Body, sha256: Sha256): Promise<Version> {
  if ('json' in body) {
    const text = await sealDocument(collection, `{"commit":${commit},"records":${body.json}}`, sha256);
    return { commit, text, runs: [], count: body.count, bytes: bytesOf(body.json) };
  }
  const { runs } = body;
  const listed = runs.map((run) => run.listed).join();
  const text = await sealDocument(collection, `{"commit":${commit},"runs":[${listed}]}`, sha256);
  let count = 0;
  // Joined into one array, each run trades its two brackets for a comma.
  let bytes = 1;
  for (const run of runs) {
    count += run.records.length;
    bytes += run.bytes - 1;
  }
  return { commit, text, runs, count, bytes };
}

export const recordsIn = (runs: readonly Pick<StoredRun, 'records'>[]): StoredRecord[] =>
  ([] as StoredRecord[]).concat(...runs.map((run) => run.records));

/** Rejects unless every record can be read. */
export async function readVersion(
  disk: Disk,
  collection: Collection,
  document: DocumentContent | undefined,
  wanted: Copies,
): Promise<{ version: Version; records: StoredRecord[] }> {
  if (!document) throw new StorageError('unreadable', collection);
  const { commit = 0 } = document;
  if ('records' in document) {
    const { records } = document;
    const body = { json: toJson(records), count: records.length };
    return { version: await seal(collection, commit, body, disk.sha256), records: [...records] };
  }
  const runs = await readRuns(disk, collection, document.runs, wanted);
  if (!runs.every((run) => run !== undefined)) throw new StorageError('unreadable', collection);
  return { version: await seal(collection, commit, { runs }, disk.sha256), records: recordsIn(runs) };
}

export async function prepareVersion(
  collection: Collection,
  records: readonly StoredRecord[],
  stored: readonly StoredRun[],
  commit: number,
  sha256: Sha256,
): Promise<PendingVersion> {
  const plan = planRuns(records, stored);
  const kept = new Set(plan);
  const dropped = stored.filter((run) => !kept.has(run)).flatMap((run) => run.parts);
  const [only = { json: '[]' }] = plan;
  if (plan.length <= 1 && 'json' in only && only.json.length <= RUN_LENGTH) {
    const version = await seal(collection, commit, { json: only.json, count: records.length }, sha256);
    return { collection, version, added: [], dropped };
  }

  const runs: StoredRun[] = [];
  const added: Part[] = [];
  for (const run of plan) {
    if ('parts' in run) {
      runs.push(run);
      continue;
    }
    const parts = await cutIntoParts(run.json, sha256);
    const names = parts.map(({ name }) => name);
    runs.push(storedRun(run, names, bytesOf(run.json)));
    added.push(...parts);
  }
  return { collection, version: await seal(collection, commit, { runs }, sha256), added, dropped };
}

// The values that hold a large collection's JSON. A part is named by its digest, and never changed.

import { DIGEST_LENGTH, digestOf, LEAST_LENGTH, queueRepairs, readCopies, readCopy } from './disk';
import type { Disk, Sha256 } from './disk';
import { readListedRun, type ListedRun } from './format';
import { partKeys } from './keys';
import type { Collection } from './repository';
import type { StoredRecord, StoredRun } from './runs';
import { bytesOf } from './space';

// A character is at most 3 bytes of UTF-8 here, so a part stays under 1 MB.
const PART_LENGTH = 300_000;
export const RUNS_READ_AT_ONCE = 32;

export type Part = { name: string; text: string };
/** With 'first-intact', a spare is read only in place of a damaged part. */
export type Copies = 'both' | 'first-intact';

export const padded = (piece: string): string => piece.padEnd(LEAST_LENGTH);
// Only a run's last piece can be this short, and it ends in a bracket.
const unpadded = (text: string): string => (text.length === LEAST_LENGTH ? text.trimEnd() : text);

/** Where a run takes several parts, each name also gives the run and the place, so they can be joined without a list. */
export async function cutIntoParts(json: string, sha256: Sha256): Promise<Part[]> {
  const pieces = Array.from({ length: Math.ceil(json.length / PART_LENGTH) }, (_, place) =>
    json.slice(place * PART_LENGTH, (place + 1) * PART_LENGTH),
  );
  const digests = await Promise.all(pieces.map((piece) => digestOf(piece, sha256)));
  return pieces.map((piece, place) => ({
    name: pieces.length > 1 ? `${digests[place]}-${digests[0].slice(0, 8)}-${place}` : digests[place],
    text: padded(piece),
  }));
}

/** Joins names that `cutIntoParts` gave back into their runs. */
export function groupIntoRuns(names: Iterable<string>): string[][] {
  const runs = new Map<string, string[]>();
  for (const name of names) {
    const [digest, run = digest] = name.split('-');
    runs.set(run, [...(runs.get(run) ?? []), name]);
  }
  const placeOf = (name: string): number => Number(name.split('-')[2]);
  return [...runs.values()].map((parts) => parts.sort((a, b) => placeOf(a) - placeOf(b)));
}

/** The part's piece of JSON, if a copy is intact. A copy that was read and differs is queued. */
export async function readPart(
  disk: Disk,
  collection: Collection,
  name: string,
  wanted: Copies,
): Promise<string | undefined> {
  const keys = partKeys(collection, name);
  const copies = wanted === 'both' ? await readCopies(disk, keys) : [];
  for (const [i, key] of keys.entries()) {
    const copy = (copies[i] ??= await readCopy(disk, key));
    if (typeof copy !== 'string') continue;
    const piece = unpadded(copy);
    if ((await digestOf(piece, disk.sha256)) !== name.slice(0, DIGEST_LENGTH)) continue;
    queueRepairs(disk, keys, copies, padded(piece));
    return piece;
  }
  return undefined;
}

/** The run, unless a part of it is lost. */
export async function readRun(
  disk: Disk,
  collection: Collection,
  listed: ListedRun,
  wanted: Copies,
): Promise<StoredRun | undefined> {
  const { bytes, parts } = readListedRun(listed);
  const pieces = await Promise.all(parts.map((name) => readPart(disk, collection, name, wanted)));
  if (pieces.includes(undefined)) return undefined;
  const json = pieces.join('');
  const records = JSON.parse(json) as StoredRecord[];
  return storedRun({ records, json }, parts, bytes ?? bytesOf(json));
}

export function storedRun(
  { records, json }: { records: readonly StoredRecord[]; json: string },
  parts: string[],
  bytes: number,
): StoredRun {
  const listed = JSON.stringify([records.length, bytes, ...parts]);
  return { records, length: json.length, bytes, parts, listed };
}

export async function readRuns(
  disk: Disk,
  collection: Collection,
  listed: readonly ListedRun[],
  wanted: Copies,
): Promise<(StoredRun | undefined)[]> {
  const runs: (StoredRun | undefined)[] = [];
  for (let start = 0; start < listed.length; start += RUNS_READ_AT_ONCE) {
    const batch = listed.slice(start, start + RUNS_READ_AT_ONCE);
    runs.push(...(await Promise.all(batch.map((run) => readRun(disk, collection, run, wanted)))));
  }
  return runs;
}

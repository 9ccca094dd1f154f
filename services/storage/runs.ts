// How a collection is cut up, so that a save writes little more than what changed.

export type StoredRecord = Readonly<{ id: string }>;

/** Neighbouring records, stored in the named parts as one JSON array. */
export type StoredRun = {
  records: readonly StoredRecord[];
  /** Of that JSON, in characters and in UTF-8. */
  length: number;
  bytes: number;
  parts: string[];
  /** The run as its collection's document lists it. */
  listed: string;
};
export type NewRun = { records: readonly StoredRecord[]; json: string };

// Longer runs make fewer reads when opening, and more to write for each change.
export const RUN_LENGTH = 48_000;

// With surrogates escaped, no cut can split a character. iOS would drop a U+FEFF that began a part.
const FRAGILE = /[\ud800-\udfff\ufeff]/g;
export const toJson = (value: object): string =>
  JSON.stringify(value).replace(FRAGILE, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);

const isSameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

// Every save runs this loop over every record of the collections that it changes.
function standsAt({ records: stored }: StoredRun, records: readonly StoredRecord[], start: number): boolean {
  for (let i = 0, at = start, count = stored.length; i < count; i++, at++) {
    if (stored[i] !== records[at] && !isSameJson(stored[i], records[at])) return false;
  }
  return true;
}

const lengthOf = (texts: readonly string[]): number => texts.reduce((sum, text) => sum + text.length + 1, 1);

/** Cuts records into runs of even length, which leaves each room to grow. */
function cutIntoRuns(records: readonly StoredRecord[], texts: readonly string[]): NewRun[] {
  const total = lengthOf(texts);
  const target = total / Math.ceil(total / RUN_LENGTH);
  const runs: NewRun[] = [];
  let start = 0;
  let length = 0;
  for (let end = 1; end <= texts.length; end++) {
    length += texts[end - 1].length + 1;
    // A long record gets a run of its own, so that its neighbours change without it.
    if (end < texts.length && length < target && texts[end].length < RUN_LENGTH) continue;
    runs.push({ records: records.slice(start, end), json: `[${texts.slice(start, end).join(',')}]` });
    start = end;
    length = 0;
  }
  return runs;
}

/** Covers the records with the stored runs that still stand among them, and with new runs in between. */
export function planRuns(
  records: readonly StoredRecord[],
  stored: readonly StoredRun[],
): (StoredRun | NewRun)[] {
  const plan: (StoredRun | NewRun)[] = [];
  let covered = 0;

  const byFirstId = new Map(stored.map((run) => [run.records[0].id, run]));

  function coverUpTo(end: number): void {
    if (end === covered) return;
    let texts = records.slice(covered, end).map(toJson);
    // Joining the run before, where both fit in one, keeps single additions from making a run each.
    const before = plan[plan.length - 1];
    if (before && 'length' in before && before.length + lengthOf(texts) <= RUN_LENGTH) {
      plan.pop();
      covered -= before.records.length;
      texts = before.records.map(toJson).concat(texts);
    }
    for (const run of cutIntoRuns(records.slice(covered, end), texts)) plan.push(run);
  }

  for (let next = 0; next < records.length;) {
    const run = byFirstId.get(records[next].id);
    if (run && standsAt(run, records, next)) {
      coverUpTo(next);
      plan.push(run);
      covered = next += run.records.length;
    } else {
      next++;
    }
  }
  coverUpTo(records.length);
  return plan;
}

// Space set aside as filler. A deletion writes before it frees, so it could not otherwise go through on a full store.

import { readCopy, type Disk } from './disk';
import { partKeys, RESERVE_KEY } from './keys';
import { padded, readPart } from './parts';
import { COLLECTIONS, type Collection } from './repository';
import { bytesOf } from './space';
import type { PendingVersion, Version } from './version';

const LEAST_LENGTH = 15_000;
// Two copies each of a run, of the log's last run, and of both collections' lists of runs.
const MOST_LENGTH = 480_000;

type Stored = Record<Collection, Pick<Version, 'runs'>>;

export type Reserve = {
  /** Whether the reserve is large enough for records of this size. */
  suits(bytes: number): Promise<boolean>;
  topUp(bytes: number): Promise<void>;
  /** Writes the pending versions. For lack of room it gives up the reserve and tries again, and then borrows spares. */
  spendOn(
    write: (isTight: boolean) => Promise<void>,
    pending: readonly PendingVersion[],
    stored: Stored,
  ): Promise<void>;
};

/**
 * Both commit records may carry all of a small register, escaped, and its log outgrows the entries that are
 * deleted. The length doubles, so that few saves rewrite it.
 */
function lengthFor(bytes: number): number {
  let length = LEAST_LENGTH;
  while (length < MOST_LENGTH && length < 6 * bytes + LEAST_LENGTH / 2) length *= 2;
  return length;
}

/**
 * Makes room for one copy of the new parts, and as much again as a reserve, by removing spares: first those
 * of the parts that the pending versions replace. Each is queued to be written again, and none goes unless its part is intact.
 */
async function borrowSpares(disk: Disk, pending: readonly PendingVersion[], stored: Stored): Promise<void> {
  const lenders = [
    ...pending.map(({ collection, dropped }) => ({ collection, names: dropped })),
    ...COLLECTIONS.map((each) => ({
      collection: each,
      names: stored[each].runs.flatMap((run) => run.parts),
    })),
  ];
  let wanted = pending
    .flatMap(({ added }) => added)
    .reduce((sum, { text }) => sum + bytesOf(text), MOST_LENGTH);
  for (const { collection, names } of lenders) {
    for (const name of names) {
      if (wanted <= 0) return;
      const [own, spare] = partKeys(collection, name);
      const piece = await readPart(disk, collection, name, 'both');
      if (piece === undefined || disk.queued.has(own) || disk.queued.has(spare)) continue;
      disk.queued.set(spare, padded(piece));
      await disk.store.multiRemove([spare]);
      wanted -= bytesOf(piece);
    }
  }
}

export function createReserve(disk: Disk): Reserve {
  let held: number | undefined;
  const fill = (length: number): Promise<void> => disk.store.setItem(RESERVE_KEY, 'x'.repeat(length));

  async function readHeld(): Promise<number> {
    if (held === undefined) {
      const copy = await readCopy(disk, RESERVE_KEY);
      held = typeof copy === 'string' ? copy.length : 0;
    }
    return held;
  }

  const suits = async (bytes: number): Promise<boolean> => (await readHeld()) >= lengthFor(bytes);

  /** No platform says why a write failed, so this tries whether the store can take as much again. */
  async function isStoreFull(): Promise<boolean> {
    const length = Math.min((await readHeld()) || MOST_LENGTH, MOST_LENGTH);
    held = 0;
    return fill(2 * length).then(
      () => false,
      () => true,
    );
  }

  return {
    suits,
    async topUp(bytes) {
      if (await suits(bytes)) return;
      await fill(lengthFor(bytes));
      held = lengthFor(bytes);
    },
    spendOn: (write, pending, stored) =>
      write(false).catch(async (error: unknown) => {
        if (!(await isStoreFull())) throw error;
        await disk.store.multiRemove([RESERVE_KEY]);
        return write(false).catch(() => borrowSpares(disk, pending, stored).then(() => write(true)));
      }),
  };
}

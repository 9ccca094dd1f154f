// Room kept in hand. A deletion writes before it frees, so it could not otherwise go through on a full store.

import { readCopy, type Disk } from './disk';
import { RESERVE_KEY } from './keys';

const LEAST_LENGTH = 15_000;
// Two copies each of a run, of the log's last run, and of both collections' lists of runs.
const MOST_LENGTH = 480_000;

export type Reserve = {
  /** Whether the room in hand suits records of this size. */
  suits(bytes: number): Promise<boolean>;
  topUp(bytes: number): Promise<void>;
  /** Does the work, and if it fails for lack of room, gives up the reserve and does it again. */
  spendOn<T>(work: () => Promise<T>): Promise<T>;
};

/** It grows by doubling, so that few saves rewrite it. */
function lengthFor(bytes: number): number {
  let length = LEAST_LENGTH;
  while (length < MOST_LENGTH && length < 2 * bytes + LEAST_LENGTH / 2) length *= 2;
  return length;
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
    spendOn: (work) =>
      work().catch(async (error: unknown) => {
        if (!(await isStoreFull())) throw error;
        await disk.store.multiRemove([RESERVE_KEY]);
        return work();
      }),
  };
}

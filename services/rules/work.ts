/** A long computation that can pause, so that it never holds up a screen. */
export type Work<Result> = Generator<unknown, Result, void>;

/** Does all of the work at once. */
export function finished<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

const ITEMS_PER_STEP = 200;

/** Visits each item, pausing often enough for a long list not to hold up the screen. */
export function* inSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Work<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield;
    visit(items[index], index);
  }
}

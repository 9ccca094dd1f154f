import type { Work } from '../work';

const ITEMS_PER_STEP = 200;

/** Visits each item, pausing often enough for a long list not to hold up the screen. */
export function* inSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Work<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    visit(items[index], index);
  }
}

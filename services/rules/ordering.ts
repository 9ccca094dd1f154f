export type Compare<T> = (a: T, b: T) => number;

export const compareText: Compare<string> = (a, b) => (a === b ? 0 : a < b ? -1 : 1);

/** The items sorted, or the list itself if it is in order already, which Hermes's own sort is slow to find out. */
export function inOrder<T>(items: readonly T[], compare: Compare<T>): readonly T[] {
  for (let i = 1, count = items.length; i < count; i++) {
    if (compare(items[i - 1], items[i]) > 0) return items.slice().sort(compare);
  }
  return items;
}

/** How many items pass a test, by binary search. Those that pass must all come first. */
export function countWhile<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A sorted list with more items in it. Each goes after its equals. */
export function insertInOrder<T>(items: readonly T[], added: readonly T[], compare: Compare<T>): T[] {
  const merged: T[] = [];
  let next = 0;
  for (const item of inOrder(added, compare)) {
    const place = countWhile(items, (other) => compare(other, item) <= 0);
    while (next < place) merged.push(items[next++]);
    merged.push(item);
  }
  return merged.concat(items.slice(next));
}

/** The list itself if nothing goes, so that it is not saved again. */
export function without<Item>(items: readonly Item[], gone: readonly Item[]): readonly Item[] {
  const isGone = new Set(gone);
  return gone.length === 0 ? items : items.filter((item) => !isGone.has(item));
}

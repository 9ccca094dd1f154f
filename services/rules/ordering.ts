export type Compare<T> = (a: T, b: T) => number;

export const compareText: Compare<string> = (a, b) => (a === b ? 0 : a < b ? -1 : 1);

/** The list itself if it is in order already, which Hermes's own sort is slow to find out. */
export function inOrder<T>(items: readonly T[], compare: Compare<T>): readonly T[] {
  for (let i = 1, count = items.length; i < count; i++) {
    if (compare(items[i - 1], items[i]) > 0) return items.slice().sort(compare);
  }
  return items;
}

/** A stable sort by a number. A typed array sorts in native code, where a comparison would be called for each pair. */
export function largestFirst<T>(items: readonly T[], keyOf: (item: T) => number): T[] {
  const count = items.length;
  const keys = items.map(keyOf);
  const ascending = new Float64Array(keys).sort();
  const nextPlace = new Map<number, number>();
  for (let i = 0; i < count; i++) nextPlace.set(ascending[i], count - 1 - i);

  const sorted = items.slice();
  for (let i = 0; i < count; i++) {
    const place = nextPlace.get(keys[i])!;
    nextPlace.set(keys[i], place + 1);
    sorted[place] = items[i];
  }
  return sorted;
}

/** How many leading items pass a test that fails for all the rest. */
export function countLeading<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `toSpliced`, which Hermes lacks. */
export function spliced<T>(items: readonly T[], start: number, count: number, added: readonly T[] = []): T[] {
  return items.slice(0, start).concat(added, items.slice(start + count));
}

export function insertInOrder<T>(items: readonly T[], item: T, compare: Compare<T>): T[] {
  const place = countLeading(items, (other) => compare(other, item) <= 0);
  return spliced(items, place, 0, [item]);
}

export type Compare<T> = (a: T, b: T) => number;

export const compareText: Compare<string> = (a, b) => (a === b ? 0 : a < b ? -1 : 1);

/** The list itself if it is in order already, which Hermes's own sort is slow to find out. */
export function inOrder<T>(items: readonly T[], compare: Compare<T>): readonly T[] {
  for (let i = 1, count = items.length; i < count; i++) {
    if (compare(items[i - 1], items[i]) > 0) return items.slice().sort(compare);
  }
  return items;
}

/** The indexes of the numbers: the largest first, and equals in the order given. */
export function largestFirst(numbers: readonly number[]): number[] {
  const count = numbers.length;
  // A typed array sorts in native code, with no comparison to call for each pair.
  const ascending = new Float64Array(numbers).sort();
  const nextPlace = new Map<number, number>();
  for (let i = 0; i < count; i++) nextPlace.set(ascending[i], count - 1 - i);

  const order = new Array<number>(count).fill(0);
  for (let i = 0; i < count; i++) {
    const place = nextPlace.get(numbers[i])!;
    nextPlace.set(numbers[i], place + 1);
    order[place] = i;
  }
  return order;
}

/** How many leading items pass a test that fails for all the rest. */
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

/** `toSpliced`, which Hermes lacks. */
export function spliced<T>(items: readonly T[], start: number, count: number, added: readonly T[] = []): T[] {
  return items.slice(0, start).concat(added, items.slice(start + count));
}

export function insertInOrder<T>(items: readonly T[], item: T, compare: Compare<T>): T[] {
  const place = countWhile(items, (other) => compare(other, item) <= 0);
  return spliced(items, place, 0, [item]);
}

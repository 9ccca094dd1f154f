/** For shares and minor units, whose sums the limits keep exact. */
export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let sum = 0;
  for (let i = 0; i < items.length; i++) sum += valueOf(items[i]);
  return sum;
}

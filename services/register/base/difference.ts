type Identified = Readonly<{ id: string }>;

export type Edit<Item> = Readonly<{ before: Item; after: Item }>;
export type Difference<Item> = Readonly<{ removed: Item[]; replaced: Edit<Item>[] }>;

/** The fields in which two versions of a record differ. When it was last saved is no difference. */
export function changedFields<Item extends object>(before: Item, after: Item): (keyof Item)[] {
  const fields: (keyof Item)[] = [];
  for (const field in before) if (before[field] !== after[field]) fields.push(field);
  for (const field in after) if (after[field] !== undefined && !(field in before)) fields.push(field);
  return fields.filter(
    (field) =>
      field !== 'updatedAt' &&
      (typeof after[field] !== 'object' || JSON.stringify(before[field]) !== JSON.stringify(after[field])),
  );
}

/** How two versions of a collection differ. `replaced` is in the order of the later version. */
export function differenceBetween<Item extends Identified>(
  before: readonly Item[],
  after: readonly Item[],
  ignoredIds: readonly string[] = [],
): Difference<Item> {
  if (before === after) return { removed: [], replaced: [] };
  // Most changes lie in one short stretch, and the records on either side of it are the very same.
  const shortest = Math.min(before.length, after.length);
  let [start, end] = [0, 0];
  while (start < shortest && before[start] === after[start]) start++;
  while (end < shortest - start && before[before.length - 1 - end] === after[after.length - 1 - end]) end++;

  const gone = new Map(before.slice(start, before.length - end).map((item) => [item.id, item]));
  ignoredIds.forEach((id) => gone.delete(id));
  const replaced: Edit<Item>[] = [];
  for (const item of after.slice(start, after.length - end)) {
    const old = gone.get(item.id);
    if (old && old !== item) replaced.push({ before: old, after: item });
    gone.delete(item.id);
  }
  return { removed: [...gone.values()], replaced };
}

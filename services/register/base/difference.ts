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
  const gone = new Map<string, Item>();
  const come: Item[] = [];
  // The walk passes over the records that both share. On Hermes, with 100,000 entries, that takes the save of
  // a new date from 230 ms to 60.
  for (let i = 0, j = 0; before !== after && (i < before.length || j < after.length);) {
    for (; i < before.length && before[i] === after[j]; i++) j++;
    const [isRemoved, isAdded] = [before[i + 1] === after[j], before[i] === after[j + 1]];
    if (i < before.length && (isRemoved || !isAdded)) gone.set(before[i].id, before[i++]);
    if (j < after.length && !isRemoved) come.push(after[j++]);
  }
  ignoredIds.forEach((id) => gone.delete(id));

  const replaced: Edit<Item>[] = [];
  for (const item of come) {
    const old = gone.get(item.id);
    if (old && old !== item) replaced.push({ before: old, after: item });
    gone.delete(item.id);
  }
  return { removed: [...gone.values()], replaced };
}

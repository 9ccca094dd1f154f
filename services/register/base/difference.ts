import type { Compare } from '@/services/rules';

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

/**
 * How two versions of a collection differ. Both are in the order of `compare`, so one walk passes over the
 * records that they share. `replaced` is in the order of the later version.
 */
export function differenceBetween<Item extends Identified>(
  before: readonly Item[],
  after: readonly Item[],
  compare: Compare<Item> = () => 0,
  ignoredIds: ReadonlySet<string> = new Set(),
): Difference<Item> {
  const gone = new Map<string, Item>();
  const come: Item[] = [];
  const beforeCount = before === after ? 0 : before.length;
  const afterCount = before === after ? 0 : after.length;

  for (let i = 0, j = 0; i < beforeCount || j < afterCount;) {
    if (before[i] === after[j]) {
      do {
        i++;
        j++;
      } while (i < beforeCount && before[i] === after[j]);
    } else if (before[i]?.id === after[j]?.id) {
      gone.set(before[i].id, before[i++]);
      come.push(after[j++]);
    } else if (j === afterCount || (i < beforeCount && compare(before[i], after[j]) <= 0)) {
      gone.set(before[i].id, before[i++]);
    } else {
      come.push(after[j++]);
    }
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

import { compareText, inOrder } from '../ordering';

type Dated = Readonly<{ value: { date?: string } }>;

const byDate = (a: Dated, b: Dated): number => compareText(a.value.date ?? '', b.value.date ?? '');

export const isNewestFirst = (items: readonly Dated[]): boolean =>
  items.length > 1 &&
  byDate(items[0], items[items.length - 1]) > 0 &&
  items.every((item, index) => index === 0 || byDate(items[index - 1], item) >= 0);

/** A list that runs newest first is turned round as a whole. In any other, the order holds within a date. */
export const oldestFirst = <Item extends Dated>(items: readonly Item[]): readonly Item[] =>
  isNewestFirst(items) ? items.slice().reverse() : inOrder(items, byDate);

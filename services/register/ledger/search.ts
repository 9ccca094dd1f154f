import { inSteps, type ShareTransaction, type Work } from '@/services/rules';

import type { WordingContext } from '../base/fields';
import { soughtWords, type SoughtWord } from './query';

/** The items in which every word of the query is found, in the order given. */
export function* filtering<Item>(
  items: readonly Item[],
  query: string,
  context: WordingContext,
  holds: (item: Item, word: SoughtWord) => boolean,
): Work<readonly Item[]> {
  const words = yield* soughtWords(query, context);
  if (words.length === 0) return items;
  const found: Item[] = [];
  yield* inSteps(items, (item) => words.every((word) => holds(item, word)) && found.push(item));
  return found;
}

export function entryHolds(entry: ShareTransaction, word: SoughtWord): boolean {
  const { fromShareholderId = '', toShareholderId = '', reference } = entry;
  return (
    word.holder(fromShareholderId) ||
    word.holder(toShareholderId) ||
    word.date(entry.date) ||
    word.quantity(entry.quantity) ||
    word.kind(entry) ||
    (reference !== undefined && word.text(reference))
  );
}

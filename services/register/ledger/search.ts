import type { ShareTransaction, Work } from '@/services/rules';

import type { WordingContext } from '../base/fields';
import { soughtWords, type SoughtWord } from './query';

const ITEMS_PER_STEP = 500;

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
  for (let index = 0; index < items.length; index++) {
    let matched = 0;
    while (matched < words.length && holds(items[index], words[matched])) matched++;
    if (matched === words.length) found.push(items[index]);
    if (index % ITEMS_PER_STEP === ITEMS_PER_STEP - 1) yield index / items.length;
  }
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

import type { Correction } from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { RegisterState } from '../base/state';
import type { Notation } from '../base/wording';
import type { SoughtWord } from '../ledger/query';
import { entryHolds } from '../ledger/search';
import { entriesIn, subjectOf } from './queries';
import { describeCorrection } from './words';

/** An item is found by what it says, its time and reason, and the present names of those whom it names. */
export function correctionHoldsIn(
  state: RegisterState,
  notation: Notation,
): (item: Correction, word: SoughtWord) => boolean {
  const textsOf = cachedBy((item: Correction): string[] => {
    const { title, subject, lines, details } = describeCorrection(item, state, notation);
    return [item.reason, title, subject, ...lines, ...details.map(({ value }) => value)].flatMap(
      (text) => text || [],
    );
  });
  return (item, word) =>
    entriesIn(item).some((entry) => entryHolds(entry, word)) ||
    word.holder(subjectOf(item) ?? '') ||
    textsOf(item).some(word.text) ||
    (word.isPeriod && word.date(notation.day(item.at)));
}

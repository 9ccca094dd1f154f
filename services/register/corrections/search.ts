import { partiesOf, type Correction } from '@/services/rules';

import { cachedBy, cachedByText } from '../base/cached';
import { changedFields } from '../base/difference';
import type { RegisterState } from '../base/state';
import type { Notation } from '../base/wording';
import { holderById } from '../holders/directory';
import { holderLabel } from '../holders/wording';
import { ENTRY_FIELDS } from '../ledger/fields';
import type { SoughtWord } from '../ledger/query';
import { entryHolds } from '../ledger/search';
import { entriesIn, subjectOf } from './queries';
import { describeCorrection, entryTitleOf } from './words';

/** An item is found by what it says, its time and reason, and the present names of those whom it names. */
export function correctionHoldsIn(
  state: RegisterState,
  notation: Notation,
): (item: Correction, word: SoughtWord) => boolean {
  const context = { state, marks: notation.marks };
  const departedLabel = cachedByText((id) =>
    holderById(state.shareholders, id) ? '' : holderLabel(state, id),
  );

  // Most items are about entries, whose values are searched without being put into words. On Hermes, that takes
  // a first search of 100,000 items from 6.7 s to 1.3.
  const textsOf = cachedBy((item: Correction): (string | null | undefined)[] => {
    const texts = entriesIn(item).flatMap((entry) => [
      ENTRY_FIELDS.pricePerShare.show!(entry, context),
      ...partiesOf(entry).map(departedLabel),
    ]);
    const edited = item.kind === 'entry-edited' ? changedFields(item.before, item.after) : [];
    if (item.kind.startsWith('entry-'))
      return [item.reason, entryTitleOf(item), ...texts, ...edited.map((name) => ENTRY_FIELDS[name].label)];
    const { title, subject, lines, details } = describeCorrection(item, state, notation);
    return [item.reason, title, subject, ...texts, ...lines, ...details.map(({ value }) => value)];
  });

  return (item, word) =>
    entriesIn(item).some((entry) => entryHolds(entry, word)) ||
    word.holder(subjectOf(item) ?? '') ||
    textsOf(item).some((text) => text && word.text(text)) ||
    (word.isPeriod && word.date(notation.day(item.at)));
}

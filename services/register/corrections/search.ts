import { partiesOf, type Correction } from '@/services/rules';

import { cachedBy, cachedByText } from '../base/cached';
import type { RegisterState } from '../base/state';
import type { Notation } from '../base/wording';
import { holderById } from '../holders/directory';
import { holderLabel } from '../holders/wording';
import { ENTRY_FIELD_NAMES, ENTRY_FIELDS } from '../ledger/fields';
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
  // a first search of 100,000 items from 6.7 s to 1.3, and of 2,000 from 170 ms to 70.
  const textsOf = cachedBy((item: Correction): string[] => {
    const texts = [item.reason];
    entriesIn(item).forEach((entry) =>
      texts.push(ENTRY_FIELDS.pricePerShare.show!(entry, context), ...partiesOf(entry).map(departedLabel)),
    );
    if (item.kind === 'entry-edited') {
      ENTRY_FIELD_NAMES.forEach(
        (name) => item.before[name] !== item.after[name] && texts.push(ENTRY_FIELDS[name].label ?? ''),
      );
    }
    if (item.kind.startsWith('entry-')) texts.push(entryTitleOf(item));
    else {
      const { title, subject, lines, details } = describeCorrection(item, state, notation);
      texts.push(title, subject, ...lines, ...details.map(({ value }) => value));
    }
    return texts.filter((text): text is string => !!text);
  });

  return (item, word) =>
    entriesIn(item).some((entry) => entryHolds(entry, word)) ||
    word.holder(subjectOf(item) ?? '') ||
    textsOf(item).some(word.text) ||
    (word.isPeriod && word.date(notation.day(item.at)));
}

// What the items of the log are found by.
import { partiesOf, type Correction, type Ledger, type SearchTerms } from '@/services/rules';

import { cachedBy } from '../cached';
import { holderLabel } from '../holders/wording';
import { ENTRY_FIELDS } from '../ledger/fields';
import { piecesAmong } from '../ledger/search';
import { TYPE_LABELS } from '../ledger/wording';
import type { RegisterState } from '../state';
import type { Notation } from '../wording';
import { changedFields } from './difference';
import { entriesIn, subjectOf } from './queries';
import { describeCorrection, TITLES } from './words';

/** An item is found by what it says, its time and reason, and the present names of those whom it names. */
export function correctionTermsIn(
  state: RegisterState,
  notation: Notation,
): (item: Correction) => SearchTerms {
  const { ofText, ofHolder } = piecesAmong(state.shareholders);

  function ofParty(id: string): SearchTerms {
    const terms = ofHolder(id);
    return terms.length > 0 ? terms : ofText(holderLabel(state, id));
  }

  // Most items are about entries. Their values are taken as they are, since wording them all takes too long.
  function ofEntries(item: Correction, versions: Ledger): SearchTerms[] {
    const texts = [
      TITLES[item.kind],
      ...(item.kind === 'entry-edited'
        ? changedFields(item.before, item.after).map((name) => ENTRY_FIELDS[name].label ?? '')
        : []),
    ];
    const pieces = texts.map(ofText);
    versions.forEach((entry) => {
      const { type, date, quantity, reference } = entry;
      const values = [
        TYPE_LABELS[type],
        date,
        String(quantity),
        ENTRY_FIELDS.pricePerShare.show!(entry, { state, marks: notation.marks }),
        reference,
      ];
      pieces.push(...values.map(ofText), ...partiesOf(entry).map(ofParty));
    });
    return pieces;
  }

  function ofWords(item: Correction): SearchTerms[] {
    const { title, subject, lines, details } = describeCorrection(item, state, notation);
    const dropped = item.kind === 'holders-merged' ? item.droppedEntries.map((each) => each.reference) : [];
    const texts = [title, subject, ...lines, ...details.map(({ value }) => value), ...dropped];
    return [...texts.map(ofText), ofHolder(subjectOf(item))];
  }

  return cachedBy((item: Correction) => {
    const versions = item.kind === 'holders-merged' ? [] : entriesIn(item);
    const pieces = versions.length > 0 ? ofEntries(item, versions) : ofWords(item);
    return ofText(item.reason).concat(...notation.moment(item.at).split(' ').map(ofText), ...pieces);
  });
}

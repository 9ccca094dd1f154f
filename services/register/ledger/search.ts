// What entries are found by. Many share a date or a party, so their terms are put together from kept pieces.
import {
  dateStyleIn,
  searchTerms,
  spellingsOfDate,
  type DateStyle,
  type SearchTerms,
  type ShareTransaction,
} from '@/services/rules';

import { cachedBy, cachedByText } from '../cached';
import { currentIdOf, holderById } from '../holders/directory';
import { identityTermsOf } from '../holders/search';
import type { Holders } from '../state';

const NO_TERMS: SearchTerms = [];

type Pieces = Readonly<Record<'ofText' | 'ofHolder', (key?: string) => SearchTerms>>;

function keeping(termsOf: (key: string) => SearchTerms): (key?: string) => SearchTerms {
  const cached = cachedByText(termsOf);
  return (key) => (key ? cached(key) : NO_TERMS);
}

/** The terms of any text, and of whomever a holder's id stands for now. */
export const piecesAmong = cachedBy((holders: Holders): Pieces => ({
  ofText: keeping((text) => searchTerms({ others: [text] })),
  ofHolder: keeping((id) => {
    const holder = holderById(holders, id) ?? holderById(holders, currentIdOf(holders, id));
    return holder ? identityTermsOf(holder) : NO_TERMS;
  }),
}));

/** An entry is found by its parties, its date and its reference. */
const entryTermsAmong = cachedBy((holders: Holders) => {
  const { ofText, ofHolder } = piecesAmong(holders);
  return cachedBy(({ date, fromShareholderId: from, toShareholderId: to, reference }: ShareTransaction) =>
    ofText(date).concat(ofHolder(from), ofHolder(to), ofText(reference)),
  );
});

const speltTermsAmong = cachedBy((holders: Holders) =>
  cachedByText((style) => {
    const termsOf = entryTermsAmong(holders);
    const ofDate = keeping((date) => searchTerms({ names: spellingsOfDate(date, style as DateStyle) }));
    return (entry: ShareTransaction) => termsOf(entry).concat(ofDate(entry.date));
  }),
);

/** An entry is also found by its date as the query writes one. */
export function entryTermsFor(query: string, holders: Holders): (entry: ShareTransaction) => SearchTerms {
  const style = dateStyleIn(query);
  return style ? speltTermsAmong(holders)(style) : entryTermsAmong(holders);
}

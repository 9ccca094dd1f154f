// What entries are found by. Many share a date or a party, so their terms are put together from kept pieces.
import { searchTerms, spellingsOfDate, type SearchTerms, type ShareTransaction } from '@/services/rules';

import { cachedBy } from '../queries/cached';
import { currentIdOf, holderById, identityTermsOf } from '../queries/directory';
import type { Holders } from '../state';

const NO_TERMS: SearchTerms = [];

type Pieces = Readonly<Record<'ofText' | 'ofSpeltDate' | 'ofHolder', (key?: string) => SearchTerms>>;

function keeping(termsOf: (key: string) => SearchTerms): (key?: string) => SearchTerms {
  const kept = new Map<string, SearchTerms>();
  return (key) => {
    if (!key) return NO_TERMS;
    let terms = kept.get(key);
    if (!terms) kept.set(key, (terms = termsOf(key)));
    return terms;
  };
}

/** The terms of any text, and of whomever a holder's id stands for now. */
export const piecesAmong = cachedBy((holders: Holders): Pieces => ({
  ofText: keeping((text) => searchTerms({ others: [text] })),
  ofSpeltDate: keeping((date) => searchTerms({ names: spellingsOfDate(date) })),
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

const speltTermsAmong = cachedBy((holders: Holders) => {
  const termsOf = entryTermsAmong(holders);
  const { ofSpeltDate } = piecesAmong(holders);
  return (entry: ShareTransaction) => termsOf(entry).concat(ofSpeltDate(entry.date));
});

/** Other spellings of a date count only beside a year, or a search for Mar would find all of March. */
export const entryTermsFor = (query: string, holders: Holders): ((entry: ShareTransaction) => SearchTerms) =>
  (/\b(18|19|20)\d\d\b/.test(query) ? speltTermsAmong : entryTermsAmong)(holders);

import {
  comparable,
  nextRegistrationNumber,
  registrationKey,
  searchable,
  searchFor,
  type Shareholder,
} from '@/services/rules';

import { cachedBy } from './cached';

export type Holders = readonly Shareholder[];

function indexBy(keyOf: (holder: Shareholder) => string): (holders: Holders) => Map<string, Shareholder> {
  return cachedBy((holders: Holders) => {
    const index = new Map<string, Shareholder>();
    holders.forEach((holder) => index.set(keyOf(holder), holder));
    return index;
  });
}

// Kept for each holder as well, so that a change to one does not fold everyone's text again.
const numberKeyOf = cachedBy((holder: Shareholder) => registrationKey(holder.registrationNumber));
const nameKeyOf = cachedBy((holder: Shareholder) => comparable(holder.name));
const searchTextOf = cachedBy((holder: Shareholder) =>
  searchable(`${holder.name} ${holder.registrationNumber}`),
);

const byId = indexBy((holder) => holder.id);
const byNumber = indexBy(numberKeyOf);
const searchTexts = cachedBy((holders: Holders) => holders.map(searchTextOf));
const byName = cachedBy((holders: Holders) => {
  const groups = new Map<string, Shareholder[]>();
  holders.forEach((holder) => {
    const key = nameKeyOf(holder);
    const group = groups.get(key);
    if (group) group.push(holder);
    else groups.set(key, [holder]);
  });
  return groups;
});

/** Building one takes a moment with many holders, so the app does it before the first keystroke needs it. */
export const DIRECTORY_INDEXES: readonly ((holders: Holders) => unknown)[] = [
  byId,
  byName,
  searchTexts,
  byNumber,
];

export const holderById = (holders: Holders, id?: string): Shareholder | undefined =>
  id === undefined ? undefined : byId(holders).get(id);

export const holderWithNumber = (holders: Holders, number: string): Shareholder | undefined =>
  byNumber(holders).get(registrationKey(number));

/** Everyone who has this name. */
export const namesakesOf = (holders: Holders, name: string): Holders =>
  byName(holders).get(comparable(name)) ?? [];

/** Tells whether the name or registration number of the holder at an index matches. */
export function searchByIndex(holders: Holders, query: string): (index: number) => boolean {
  if (query.trim() === '') return () => true;
  const matches = searchFor(query);
  const texts = searchTexts(holders);
  return (index) => matches(texts[index]);
}

/** The number that follows on from the holder who was added last, of those whose number has digits. */
export const suggestedNumber = cachedBy((holders: Holders): string => {
  let latest: Shareholder | undefined;
  holders.forEach((holder) => {
    if ((!latest || holder.createdAt >= latest.createdAt) && /\d/.test(numberKeyOf(holder))) latest = holder;
  });
  return (latest && nextRegistrationNumber(latest.registrationNumber, [...byNumber(holders).keys()])) ?? '';
});

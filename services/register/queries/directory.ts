import {
  comparable,
  nextRegistrationNumber,
  registrationKey,
  searchTerms,
  type SearchTerms,
  type Shareholder,
  type Work,
} from '@/services/rules';

import type { Holders } from '../state';
import { cachedBy } from './cached';

function indexBy(keyOf: (holder: Shareholder) => string): (holders: Holders) => Map<string, Shareholder> {
  return cachedBy((holders: Holders) => {
    const index = new Map<string, Shareholder>();
    holders.forEach((holder) => index.set(keyOf(holder), holder));
    return index;
  });
}

// Kept for each holder, so that a change to one does not fold everyone's text again.
const numberKeyOf = cachedBy((holder: Shareholder) => registrationKey(holder.registrationNumber));
const nameKeyOf = cachedBy((holder: Shareholder) => comparable(holder.name));

/** What a holder is found by wherever they appear: their number and their names. */
export const identityTermsOf = cachedBy(
  ({ name, formerNames = [], registrationNumber }: Shareholder): SearchTerms =>
    searchTerms({ codes: [registrationNumber], names: [name, ...formerNames] }),
);

/** What a holder is found by in a list of holders. */
export const holderTermsOf = cachedBy((holder: Shareholder): SearchTerms => {
  const { email, address } = holder;
  const identity = identityTermsOf(holder);
  return email || address ? searchTerms({ others: [email, address], including: [identity] }) : identity;
});

const holdersById = indexBy((holder) => holder.id);
const holdersByNumber = indexBy(numberKeyOf);
const namesakesByName = cachedBy((holders: Holders) => {
  const groups = new Map<string, Shareholder[]>();
  holders.forEach((holder) => {
    const key = nameKeyOf(holder);
    const group = groups.get(key);
    if (group) group.push(holder);
    else groups.set(key, [holder]);
  });
  return groups;
});
const survivorsByMergedId = cachedBy((holders: Holders) => {
  const survivors = new Map<string, string>();
  holders.forEach(({ id, mergedIds }) => mergedIds?.forEach((mergedId) => survivors.set(mergedId, id)));
  return survivors;
});

export const holderById = (holders: Holders, id?: string): Shareholder | undefined =>
  id === undefined ? undefined : holdersById(holders).get(id);

export const holderWithNumberKey = (holders: Holders, key: string): Shareholder | undefined =>
  holdersByNumber(holders).get(key);

export const holderWithNumber = (holders: Holders, number: string): Shareholder | undefined =>
  holderWithNumberKey(holders, registrationKey(number));

/** Everyone who has this name. */
export const namesakesOf = (holders: Holders, name: string): Holders =>
  namesakesByName(holders).get(comparable(name)) ?? [];

/** The ids that stand for a holder in snapshots and the log: their own, and those merged into them. */
export const idsOf = ({ id, mergedIds = [] }: Shareholder): string[] => [id, ...mergedIds];

/** Whom an id in a snapshot or the log stands for now. */
export const currentIdOf = (holders: Holders, id: string): string =>
  survivorsByMergedId(holders).get(id) ?? id;

/** The number that follows on from the holder who was added last, of those whose number has digits. */
export const suggestedNumber = cachedBy((holders: Holders): string => {
  let latest: Shareholder | undefined;
  holders.forEach((holder) => {
    if ((!latest || holder.createdAt >= latest.createdAt) && /\d/.test(numberKeyOf(holder))) latest = holder;
  });
  const keys = [...holdersByNumber(holders).keys()];
  return (latest && nextRegistrationNumber(latest.registrationNumber, keys)) ?? '';
});

/** What a form asks about the holders at each keystroke. No answer takes time. */
export type Directory = Readonly<{
  namesakesOf(name: string): Holders;
  holderWithNumber(number: string): Shareholder | undefined;
  suggestedNumber: string;
}>;

const HOLDERS_PER_STEP = 200;

export function* compilingDirectory(holders: Holders): Work<Directory> {
  for (let index = 0; index < holders.length; index++) {
    nameKeyOf(holders[index]);
    numberKeyOf(holders[index]);
    if (index % HOLDERS_PER_STEP === 0) yield index / holders.length;
  }
  for (const index of [namesakesByName, holdersByNumber]) {
    index(holders);
    yield 1;
  }
  return {
    namesakesOf: (name) => namesakesOf(holders, name),
    holderWithNumber: (number) => holderWithNumber(holders, number),
    suggestedNumber: suggestedNumber(holders),
  };
}

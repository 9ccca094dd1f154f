import { anyWordOf, matcherFor, searchTerms, type Shareholder } from '@/services/rules';

import { cachedBy } from '../base/cached';
import { isolated } from '../base/wording';

const identityTextsOf = (holder: Shareholder): Record<'codes' | 'names', string[]> => ({
  codes: [holder.registrationNumber, ...(holder.formerNumbers ?? [])],
  names: [holder.name, ...(holder.formerNames ?? [])],
});

/** What a holder is found by wherever they appear: their numbers and their names. */
export const identityTermsOf = cachedBy((holder: Shareholder) => searchTerms(identityTextsOf(holder)));

/** What a holder is found by in a list of holders. */
export const holderTermsOf = cachedBy((holder: Shareholder) =>
  searchTerms({ ...identityTextsOf(holder), others: [holder.email, holder.address, holder.notes] }),
);

/** The detail by which a search found a holder, where their name and number do not show it. */
export function describeMatch(holder: Shareholder, query: string): string | undefined {
  const { name, registrationNumber, formerNames = [], formerNumbers = [], email, address, notes } = holder;
  if (matcherFor(query)(searchTerms({ codes: [registrationNumber], names: [name] }))) return undefined;
  const hasWord = anyWordOf(query);
  const former = [...formerNames, ...formerNumbers].find(hasWord);
  if (former) return `Formerly ${isolated(former)}`;
  return [email, address, notes].find((text) => text && hasWord(text))?.replace(/,?\s*\n\s*/g, ', ');
}

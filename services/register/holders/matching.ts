// Why a search found a holder, where their name and number do not show it.
import { finished, searching, searchTerms, type Shareholder } from '@/services/rules';

import { isolated } from '../wording/records';

type Clue = { label: string; text: string };

/** The fewest of a holder's former names, email and address that it takes to match the query, in words. */
export function describeMatch(holder: Shareholder, query: string): string[] {
  const { name, registrationNumber, formerNames = [], email, address } = holder;
  const matchesWith = (clues: readonly Clue[]): boolean => {
    const others = [name, registrationNumber, ...clues.map(({ text }) => text)];
    return finished(searching([holder], query, () => searchTerms({ others }))).length > 0;
  };

  const clues = [
    ...formerNames.map((text) => ({ label: 'Formerly', text })),
    { label: 'Email:', text: email ?? '' },
    { label: 'Address:', text: address?.replace(/,?\s*\n\s*/g, ', ') ?? '' },
  ].filter(({ text }) => text !== '');
  // From the end, so that a former name is given in preference to an email that spells it.
  const needed = clues.reduceRight((kept, clue) => {
    const without = kept.filter((other) => other !== clue);
    return matchesWith(without) ? without : kept;
  }, clues);
  return needed.map(({ label, text }) => `${label} ${isolated(text)}`);
}

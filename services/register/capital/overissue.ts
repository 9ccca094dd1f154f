// More shares issued than the capital of their day allowed. Only today's capital refuses an entry.
import {
  authorizedBy,
  excessOver,
  formatCount,
  formatDate,
  lastEntryDateBefore,
  LIMITS,
  replay,
  type CapitalHistory,
  type CapitalTerms,
  type Ledger,
  type Marks,
} from '@/services/rules';

import { cachedBy, cachedByText } from '../base/cached';
import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import { validPosition } from '../holders/holdings';

/** Says so where more shares were issued than a capital allowed. `when` completes "issued". */
export function describeOverissue(
  terms: CapitalTerms,
  issued: number,
  when: string,
  marks: Marks,
): string | undefined {
  const authorized = authorizedBy(terms)!;
  const excess = excessOver(authorized, issued);
  if (excess <= 0) return undefined;
  return `${countOf(issued, 'share', marks)} issued ${when}: ${formatCount(excess, marks)} more than the ${formatCount(authorized, marks)} authorized then.`;
}

// A form asks on every keystroke, and a replay of 100,000 entries takes 30 ms on Hermes.
const issuedBefore = cachedBy((ledger: Ledger) =>
  cachedByText(
    (date) => validPosition(replay(ledger, LIMITS.count, lastEntryDateBefore(ledger, date))).issued,
  ),
);

/** For each period but today's, a warning if more had been issued by its end than it allowed. */
export const describeOverissues = (
  ledger: Ledger,
  { earlier = [] }: CapitalHistory,
  marks: Marks,
): (string | undefined)[] =>
  earlier.map(({ replacedOn, ...terms }) =>
    describeOverissue(
      terms,
      issuedBefore(ledger)(replacedOn),
      `before ${formatDate(replacedOn, marks)}`,
      marks,
    ),
  );

/** The first such warning that a changed history brings. */
export function describeNewOverissue(
  state: RegisterState,
  history: CapitalHistory,
  marks: Marks,
): string | undefined {
  const known = describeOverissues(state.transactions, state.capital!, marks);
  return describeOverissues(state.transactions, history, marks).find((text) => text && !known.includes(text));
}

// More shares issued than the capital of their day allowed. Only today's capital refuses an entry.
import {
  authorizedBy,
  excessOver,
  formatCount,
  lastEntryDateBefore,
  startReplay,
  type CapitalTerms,
  type EarlierCapital,
  type Marks,
  type ShareTransaction,
} from '@/services/rules';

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

type IssueDetails = Pick<ShareTransaction, 'type' | 'date' | 'quantity'>;
type IssuedUnder = readonly { capital: EarlierCapital; issued: number }[];

/** The shares that had been issued when each earlier capital was replaced. */
export function issuedUnderEarlierCapitals({
  capital,
  transactions,
  authorized,
}: RegisterState): IssuedUnder {
  const replayTo = startReplay(transactions, authorized);
  return (capital?.earlier ?? []).map((each) => ({
    capital: each,
    issued: validPosition(replayTo(lastEntryDateBefore(transactions, each.replacedOn))).issued,
  }));
}

/** The notice for an issue that passes the capital of its own day, or of a later one. */
export function describeIssuePastCapital(
  earlier: IssuedUnder,
  entry: IssueDetails,
  edited: ShareTransaction | undefined,
  marks: Marks,
): string | undefined {
  const [notice] = earlier.flatMap(({ capital, issued }) => {
    const issuedBy = (each?: IssueDetails): number =>
      each?.type === 'issue' && each.date < capital.replacedOn ? each.quantity : 0;
    if (issuedBy(entry) === 0) return [];
    return (
      describeOverissue(
        capital,
        issued - issuedBy(edited) + issuedBy(entry),
        `before ${capital.replacedOn}`,
        marks,
      ) ?? []
    );
  });
  return notice && `${notice} You can still save.`;
}

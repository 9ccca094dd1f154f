// Which capital was in force when, and the changes that can be made to that history.
import type { CapitalProfile, CapitalTerms, Period } from '../records';

/** The capital at the close of a date. Before the first change on record, that is the earliest capital. */
export const capitalOn = (profile: CapitalProfile, date: string): CapitalTerms =>
  profile.earlier?.find(({ replacedOn }) => date < replacedOn) ?? profile;

export const isSameCapital = (a: CapitalTerms, b: Partial<CapitalTerms>): boolean =>
  a.currency === b.currency && a.authorizedCapital === b.authorizedCapital && a.parValue === b.parValue;

export const capitalTermsOf = ({ currency, authorizedCapital, parValue }: CapitalTerms): CapitalTerms => ({
  currency,
  authorizedCapital,
  parValue,
});

/** It counts from its date until the next period's. The first has no date: its `from` is ''. */
export type CapitalPeriod = CapitalTerms & Readonly<{ from: string }>;

export type CapitalChange = Readonly<
  /** New figures from a date, or older figures up to the date on which the first period began. */
  | { kind: 'change' | 'earlier'; date: string }
  /** A mistake in one period. Without a `date`, it keeps its own. */
  | { kind: 'fix'; index: number; date?: string }
  | { kind: 'remove'; index: number; date?: undefined }
>;

export type CapitalHistory = CapitalTerms & Pick<CapitalProfile, 'earlier'>;

export function periodsOf(profile: CapitalHistory): CapitalPeriod[] {
  const { earlier = [] } = profile;
  return [...earlier, profile].map((terms, index) => ({
    ...capitalTermsOf(terms),
    from: earlier[index - 1]?.replacedOn ?? '',
  }));
}

/** Those that count on any day of a period. */
export const capitalsIn = (profile: CapitalHistory, { from, to }: Period): CapitalPeriod[] =>
  periodsOf(profile).filter((each, index, all) => each.from <= to && !(all[index + 1]?.from <= from));

/** The periods as a profile stores them. Neighbours with equal figures are one period. */
export function historyOf(periods: readonly CapitalPeriod[]): CapitalHistory {
  const earlier = periods.slice(1).flatMap((next, index) => {
    const terms = capitalTermsOf(periods[index]);
    return isSameCapital(terms, next) ? [] : { ...terms, replacedOn: next.from };
  });
  return { ...capitalTermsOf(periods.at(-1)!), earlier: earlier.length > 0 ? earlier : undefined };
}

export function changedHistory(
  periods: readonly CapitalPeriod[],
  terms: CapitalTerms,
  change: CapitalChange,
): CapitalHistory {
  const period = (from: string): CapitalPeriod => ({ ...terms, from });
  switch (change.kind) {
    case 'change': {
      const before = periods.filter(({ from }) => from < change.date);
      return historyOf([...before, period(change.date), ...periods.filter(({ from }) => from > change.date)]);
    }
    case 'earlier':
      return historyOf([period(''), { ...periods[0], from: change.date }, ...periods.slice(1)]);
    case 'fix':
      return historyOf(
        periods.map((each, at) => (at === change.index ? period(change.date ?? each.from) : each)),
      );
    case 'remove':
      return historyOf(periods.filter((_, at) => at !== change.index));
  }
}

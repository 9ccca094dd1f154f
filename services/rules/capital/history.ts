// Which capital was in force when. Only today's capital refuses an entry; the earlier ones are for the record.
import type { CapitalProfile, CapitalTerms, Period } from '../records/capital';

/** The capital at the close of a date. Before the first change on record, that is the earliest capital. */
export const capitalOn = (profile: CapitalProfile, date: string): CapitalTerms =>
  profile.earlier?.find(({ replacedOn }) => date < replacedOn) ?? profile;

export const isSameCapital = (a: CapitalTerms, b: Partial<CapitalTerms>): boolean =>
  a.currency === b.currency && a.authorizedCapital === b.authorizedCapital && a.parValue === b.parValue;

export type CapitalInPeriod = Readonly<{
  start: CapitalTerms;
  /** Each capital that came into force. */
  changes: readonly { date: string; terms: CapitalTerms }[];
  end: CapitalTerms;
}>;

export function capitalIn(profile: CapitalProfile, { from, to }: Period): CapitalInPeriod {
  const replaced = profile.earlier?.filter(({ replacedOn }) => from <= replacedOn && replacedOn <= to) ?? [];
  const changes = replaced.map(({ replacedOn: date }) => ({ date, terms: capitalOn(profile, date) }));
  const end = capitalOn(profile, to);
  return { start: replaced[0] ?? end, changes, end };
}

export const capitalTermsOf = ({ currency, authorizedCapital, parValue }: CapitalTerms): CapitalTerms => ({
  currency,
  authorizedCapital,
  parValue,
});

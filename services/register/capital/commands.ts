import {
  accept,
  authorizedShares,
  capitalTermsOf,
  changedHistory,
  periodsOf,
  readCompanyName,
  readCurrency,
  readDate,
  rejectAtOnce,
  type CapitalChange,
  type CapitalPeriod,
  type CapitalProfile,
  type CapitalTerms,
  type Reading,
} from '@/services/rules';

import { refuse, refuseField, type Command } from '../base/command';
import { changedFields } from '../base/difference';
import type { RegisterState } from '../base/state';

export type CapitalDetails = CapitalTerms & { companyName?: string };

/** The capital profile or, where that was lost, its last version in the log. */
export const lastKnownCapital = ({ capital, corrections }: RegisterState): CapitalProfile | undefined =>
  capital ?? corrections.findLast((item) => item.kind === 'capital-edited')?.after;

/** A period's date stays between its neighbours', so that a mistyped year cannot reorder the history. */
export function readChangeDate(
  periods: readonly CapitalPeriod[],
  change: CapitalChange | undefined,
  today: string,
): Reading<string | undefined> {
  if (change?.date === undefined) return accept(undefined);
  const index = change.kind === 'fix' ? change.index : 0;
  const date = readDate(change.date, today, periods[index]?.from || undefined);
  if (!date.ok || change.kind === 'change') return date;
  if (date.value <= periods[index - 1]?.from)
    return rejectAtOnce('Choose a date after the previous capital began');
  if (date.value >= periods[index + 1]?.from)
    return rejectAtOnce('Choose a date before the next capital began');
  return date;
}

/** Without a `change`, the figures replace today's. */
export function saveCapital(details: CapitalDetails, change?: CapitalChange): Command {
  return (state, environment) => {
    const name = readCompanyName(details.companyName ?? '');
    if (!name.ok) return refuseField('companyName', name);
    const currency = readCurrency(details.currency);
    if (!currency.ok) return refuseField('currency', currency);
    const typed = authorizedShares(details.authorizedCapital, details.parValue);
    if (!typed.ok) return refuse(typed.fault);

    const periods = periodsOf(lastKnownCapital(state) ?? capitalTermsOf(details));
    const made = change ?? { kind: 'fix', index: periods.length - 1 };
    const date = readChangeDate(periods, made, environment.today());
    if (!date.ok) return refuseField('date', date);
    const history = changedHistory(periods, details, made);
    // Issued shares only grow along the ledger, so a limit that covers the total covers every step.
    const { issued } = state.position;
    const limit = authorizedShares(history.authorizedCapital, history.parValue, issued);
    if (!limit.ok) return refuse(limit.fault);

    const updatedAt = environment.now().toISOString();
    const capital: CapitalProfile = { id: 'main', companyName: name.value, ...history, updatedAt };
    const position = { ...state.position, unissued: limit.shares - issued };
    const isSame = state.capital && changedFields(state.capital, capital).length === 0;
    const next = isSame ? state : { ...state, capital, authorized: limit.shares, position };
    return { ok: true, state: next, recordId: capital.id };
  };
}

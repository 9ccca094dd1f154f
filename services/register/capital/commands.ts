import {
  authorizedBy,
  authorizedShares,
  capitalTermsOf,
  compareText,
  isSameCapital,
  readCompanyName,
  readCurrency,
  readDate,
  rejectAtOnce,
  type CapitalProfile,
  type CapitalTerms,
  type EarlierCapital,
  type Reading,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Command, type Refused } from '../base/command';
import { changedFields } from '../base/difference';
import type { Environment } from '../base/environment';
import type { RegisterState } from '../base/state';

export type CapitalDetails = CapitalTerms & { companyName?: string };

function withCapital(state: RegisterState, changes: Partial<CapitalProfile>, { now }: Environment): Change {
  const capital = {
    id: 'main',
    ...state.capital,
    ...changes,
    updatedAt: now().toISOString(),
  } as CapitalProfile;
  if (state.capital && changedFields(state.capital, capital).length === 0)
    return { ok: true, state, recordId: capital.id };
  const authorized = authorizedBy(capital)!;
  const position = { ...state.position, unissued: authorized - state.position.issued };
  return { ok: true, state: { ...state, capital, authorized, position }, recordId: capital.id };
}

function faultIn({ currency, authorizedCapital, parValue }: CapitalTerms, issued = 0): Refused | undefined {
  const code = readCurrency(currency);
  if (!code.ok) return refuseField('currency', code);
  const limit = authorizedShares(authorizedCapital, parValue, issued);
  return limit.ok ? undefined : refuse(limit.fault);
}

/** The first day of a new capital, which cannot be before that of the present one. */
export function readEffectiveDate(text: string, { earlier }: CapitalProfile, today: string): Reading<string> {
  const since = earlier?.at(-1)?.replacedOn ?? '';
  const date = readDate(text, today, since || undefined);
  return date.ok && text < since
    ? rejectAtOnce(
        `The present capital dates from ${since}. For a change before that, add an earlier capital.`,
      )
    : date;
}

/** With `effectiveFrom`, the old figures stay in force before that day. Without it, the new ones replace them. */
export function saveCapital(details: CapitalDetails, effectiveFrom?: string): Command {
  return (state, environment) => {
    const name = readCompanyName(details.companyName ?? '');
    if (!name.ok) return refuseField('companyName', name);
    // Issued shares only grow along the ledger, so a limit that covers the total covers every step.
    const fault = faultIn(details, state.position.issued);
    if (fault) return fault;

    const { capital: old } = state;
    const changes = { companyName: name.value, ...capitalTermsOf(details) };
    if (!old || effectiveFrom === undefined || isSameCapital(old, details))
      return withCapital(state, changes, environment);

    const date = readEffectiveDate(effectiveFrom, old, environment.today());
    if (!date.ok) return refuseField('effectiveFrom', date);
    // A capital that is replaced on its first day was never in force at a day's close.
    const replaced = old.earlier?.find(({ replacedOn }) => replacedOn === effectiveFrom) ?? old;
    const earlier = old.earlier?.filter((each) => each !== replaced) ?? [];
    if (!isSameCapital(replaced, details))
      earlier.push({ ...capitalTermsOf(replaced), replacedOn: effectiveFrom });
    return withCapital(state, { ...changes, earlier: earlier.length > 0 ? earlier : undefined }, environment);
  };
}

/** `edited` is the date that the capital being edited has now. */
export function readReplacedOn(
  text: string,
  { earlier }: CapitalProfile,
  today: string,
  edited?: string,
): Reading<string> {
  const isTaken = text !== edited && earlier?.some(({ replacedOn }) => replacedOn === text);
  return isTaken
    ? rejectAtOnce('Another capital was replaced on this date. Edit that one instead.')
    : readDate(text, today, edited);
}

/** Adds an earlier capital, or edits the one that was replaced on `edited`. Without `capital`, removes that one. */
export function saveEarlierCapital(capital: EarlierCapital | undefined, edited?: string): Command {
  return (state, environment) => {
    if (!state.capital) return refuse({ rule: 'no-capital' });
    const earlier = state.capital.earlier?.filter(({ replacedOn }) => replacedOn !== edited) ?? [];
    if (capital) {
      const date = readReplacedOn(capital.replacedOn, state.capital, environment.today(), edited);
      const fault = date.ok ? faultIn(capital) : refuseField('replacedOn', date);
      if (fault) return fault;
      earlier.push({ ...capitalTermsOf(capital), replacedOn: capital.replacedOn });
      earlier.sort((a, b) => compareText(a.replacedOn, b.replacedOn));
    }
    return withCapital(state, { earlier: earlier.length > 0 ? earlier : undefined }, environment);
  };
}

import {
  ENGLISH_MARKS,
  fromUnits,
  LIMITS,
  readDate,
  readFields,
  readNotes,
  readPaymentDate,
  readPool,
  roundedDown,
  without,
  type Alteration,
  type Distribution,
  type LoggedDistribution,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Command } from '../base/command';
import { changedFields } from '../base/difference';
import type { RegisterState } from '../base/state';
import { positionOn } from '../holders/holdings';
import { distributionReaders, type DistributionEdit } from './fields';
import { isPayable } from './payments';
import {
  distributionById,
  isBasisKnown,
  payoutSummaryOf,
  previewDistribution,
  previewLine,
  rateOf,
  withoutLines,
  type Preview,
} from './payouts';
import { settlementsOf } from './review';

/** Freezes exactly the payouts that were previewed. */
export function confirmDistribution(preview: Preview, noteText = '', paymentDateText = ''): Command {
  return (state, environment) => {
    const { basis, recordDate, currency, currencyDecimals, poolMinor, rate, holdings } = preview;
    if (state.gaps.length > 0) return refuse({ rule: 'ledger-incomplete' });
    if (basis !== state) return refuse({ rule: 'stale-preview' });
    const date = readDate(recordDate, environment.today());
    if (!date.ok) return refuseField('recordDate', date);
    const paymentDate = readPaymentDate(paymentDateText, recordDate);
    if (!paymentDate.ok) return refuseField('paymentDate', paymentDate);
    const note = readNotes(noteText);
    if (!note.ok) return refuseField('note', note);
    const pool = fromUnits(poolMinor, currencyDecimals);
    if (holdings.length === 0) return refuse({ rule: 'nothing-outstanding', date: recordDate });
    const amount = readPool(pool, currency, ENGLISH_MARKS);
    if (!amount.ok) return refuseField('pool', amount);
    const lineCount = state.distributions.reduce((sum, { lines }) => sum + lines.length, holdings.length);
    if (lineCount > LIMITS.payoutLines) return refuse({ rule: 'too-many', records: 'payoutLines' });

    const distribution: Distribution = {
      id: environment.newId(),
      recordDate,
      paymentDate: paymentDate.value,
      pool,
      currency,
      currencyDecimals,
      declaredAs: rate ? 'rate' : 'pool',
      rate,
      note: note.value,
      createdAt: environment.now().toISOString(),
      lines: holdings.map((_, index) => previewLine(preview, index)),
    };
    const next = { ...state, distributions: [...state.distributions, distribution] };
    return { ok: true, state: next, recordId: distribution.id };
  };
}

export function onDistribution(id: string, command: (distribution: Distribution) => Command): Command {
  return (state, environment) => {
    const distribution = distributionById(state, id);
    return distribution ? command(distribution)(state, environment) : refuse({ rule: 'not-found' });
  };
}

/** Its settlements go with it. */
export function deleteDistribution(id: string): Command {
  return onDistribution(id, (distribution) => (state) => {
    const own = settlementsOf(state, distribution);
    const next = {
      ...state,
      distributions: without(state.distributions, [distribution]),
      settlements: without(state.settlements, own),
    };
    return { ok: true, state: next, recordId: id, logged: { items: [], covers: own } };
  });
}

/** A saved dividend's terms, applied to the ledger as it is now. */
export function previewAgain(state: RegisterState, distribution: Distribution): Preview {
  const { recordDate, currency, rate } = distribution;
  const position = positionOn(state, recordDate);
  const perShare = rateOf(distribution);
  const poolMinor = perShare
    ? roundedDown(position.outstanding, perShare)
    : payoutSummaryOf(distribution).poolMinor;
  return previewDistribution(state, { recordDate, currency, rate, poolMinor }, position);
}

/** Replaces a dividend that is still payable by what `previewAgain` gave. */
export function declareAgain(id: string, preview: Preview): Command {
  return onDistribution(id, (before) => (state, environment) => {
    if (!isPayable(before, environment.today()) || settlementsOf(state, before).length > 0)
      return refuse({ rule: 'paid-already' });
    const added = confirmDistribution(preview, before.note, before.paymentDate)(state, environment);
    if (!added.ok) return added;
    const saved = distributionById(added.state, added.recordId)!;
    // The same terms include not knowing whether they were a pool or a rate.
    const after = isBasisKnown(before) ? saved : { ...saved, declaredAs: undefined };
    const item: Alteration = {
      kind: 'distribution-redeclared',
      before: withoutLines(before),
      after: withoutLines(after),
      recipients: [before.lines.length, after.lines.length],
    };
    const distributions = without(state.distributions, [before]).concat(after);
    return {
      ...added,
      state: { ...added.state, distributions },
      logged: { items: [item], covers: [before] },
    };
  });
}

export function editDistribution(
  id: string,
  { paymentDate = '', note = '', rate = '' }: DistributionEdit,
): Command {
  return onDistribution(id, (before) => (state) => {
    const edit = readFields(distributionReaders(state, before, ENGLISH_MARKS), { paymentDate, note, rate });
    if (!edit.ok) return refuseField(edit.field, edit);
    return withChanges(state, before, edit.value);
  });
}

/** For a dividend that was saved without its basis. */
export const confirmAsPool = (id: string): Command =>
  onDistribution(id, (before) => (state) => withChanges(state, before, { isPoolConfirmed: true }));

function withChanges(
  state: RegisterState,
  before: Distribution,
  changes: Partial<LoggedDistribution>,
): Change {
  const after = { ...before, ...changes };
  if (changedFields(before, after).length === 0) return { ok: true, state, recordId: before.id };
  const distributions = state.distributions.map((each) => (each === before ? after : each));
  return { ok: true, state: { ...state, distributions }, recordId: before.id };
}

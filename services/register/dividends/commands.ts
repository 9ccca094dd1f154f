// Declaring and deleting a dividend.
import {
  ENGLISH_MARKS,
  fromUnits,
  LIMITS,
  readDate,
  readNotes,
  readPaymentDate,
  readPool,
  sumOf,
  without,
  type Alteration,
  type Distribution,
} from '@/services/rules';

import { refuse, refuseField, type Command } from '../base/command';
import type { Refusal } from '../base/refusal';
import type { RegisterState } from '../base/state';
import { hasLedgerGap } from '../ledger/waiting';
import { recordsOn, settlementsAmong } from './accounts';
import { distributionById, previewAgain, previewLine, withoutLines, type Preview } from './payouts';
import { reviewOf } from './review';

export function obstacleToDeclaring(
  state: RegisterState,
  date: string,
  { outstanding }: { outstanding: number },
): Refusal | undefined {
  if (hasLedgerGap(state)) return { rule: 'ledger-incomplete' };
  return outstanding === 0 ? { rule: 'nothing-outstanding', date } : undefined;
}

/** Freezes exactly the payouts that were previewed. None of them is paid yet. */
export function confirmDistribution(preview: Preview, noteText = '', paymentDateText = ''): Command {
  return (state, environment) => {
    const { recordDate, currency, currencyDecimals, poolMinor, rate, holdings } = preview;
    const obstacle = obstacleToDeclaring(state, recordDate, preview);
    if (obstacle) return refuse(obstacle);
    if (preview.state !== state) return refuse({ rule: 'stale-preview' });
    const date = readDate(recordDate, environment.today());
    if (!date.ok) return refuseField('recordDate', date);
    const paymentDate = readPaymentDate(paymentDateText, recordDate);
    if (!paymentDate.ok) return refuseField('paymentDate', paymentDate);
    const note = readNotes(noteText);
    if (!note.ok) return refuseField('note', note);
    const pool = fromUnits(poolMinor, currencyDecimals);
    const amount = readPool(pool, currency, ENGLISH_MARKS);
    if (!amount.ok) return refuseField('amount', amount);
    if (sumOf(state.distributions, ({ lines }) => lines.length) + holdings.length > LIMITS.payoutLines)
      return refuse({ rule: 'too-many', records: 'payoutLines' });

    const distribution: Distribution = {
      id: environment.newId(),
      recordDate,
      paymentDate: paymentDate.value,
      pool,
      currency,
      currencyDecimals,
      basis: rate ? { kind: 'rate', rate } : { kind: 'pool' },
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

const withoutDistribution = (state: RegisterState, distribution: Distribution): RegisterState => ({
  ...state,
  distributions: without(state.distributions, [distribution]),
  settlements: without(state.settlements, recordsOn(state, distribution)),
});

/** Its accounts go with it. */
export const deleteDistribution = (id: string): Command =>
  onDistribution(id, (saved) => (state) => ({
    ok: true,
    state: withoutDistribution(state, saved),
    recordId: id,
  }));

/** Replaces the lines of a dividend that has no payment, return or waiver by what `previewAgain` gives. */
export function declareAgain(id: string): Command {
  return onDistribution(id, (before) => (state, environment) => {
    const { records, obstacle } = reviewOf(state, before);
    if (settlementsAmong(records).length > 0) return refuse({ rule: 'paid-already' });
    if (obstacle) return refuse({ rule: 'due-unknown' });
    const rest = withoutDistribution(state, before);
    const declare = confirmDistribution(previewAgain(rest, before), before.note, before.paymentDate);
    const added = declare(rest, environment);
    if (!added.ok) return added;
    // A rate has now produced the lines, even if it was added later.
    const saved = added.state.distributions.at(-1)!;
    const after = { ...saved, id, basis: saved.basis.rate ? saved.basis : before.basis };
    const item: Alteration = {
      kind: 'distribution-redeclared',
      before: withoutLines(before),
      after: withoutLines(after),
      recipients: [before.lines.length, after.lines.length],
    };
    const next = { ...rest, distributions: rest.distributions.concat(after) };
    return { ok: true, state: next, recordId: id, logged: { items: [item], covers: [before] } };
  });
}

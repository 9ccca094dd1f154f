// Declaring, editing and deleting a dividend.
import {
  accept,
  ENGLISH_MARKS,
  formatMinor,
  fromUnits,
  LIMITS,
  readDate,
  readFields,
  readNotes,
  readPaymentDate,
  readPool,
  readRate,
  reject,
  sumOf,
  without,
  type Alteration,
  type Distribution,
  type DividendBasis,
  type Marks,
  type Readers,
} from '@/services/rules';

import { refuse, refuseField, type Command, type Refusal } from '../base/command';
import { changedFields } from '../base/difference';
import type { RegisterState } from '../base/state';
import { hasLedgerGap } from '../ledger/waiting';
import { recordsOn, settlementsAmong } from './accounts';
import { distributionById, previewAgain, previewLine, termsOf, withoutLines, type Preview } from './payouts';
import { reviewOf, type Review } from './review';

export function obstacleToDeclaring(state: RegisterState, date: string, held: number): Refusal | undefined {
  if (hasLedgerGap(state)) return { rule: 'ledger-incomplete' };
  return held === 0 ? { rule: 'nothing-outstanding', date } : undefined;
}

/** Freezes exactly the payouts that were previewed. None of them is paid yet. */
export function confirmDistribution(preview: Preview, noteText = '', paymentDateText = ''): Command {
  return (state, environment) => {
    const { recordDate, currency, currencyDecimals, poolMinor, rate, holdings } = preview;
    const obstacle = obstacleToDeclaring(state, recordDate, preview.outstanding);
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

export const obstacleToDeclaringAgain = ({ records, obstacle }: Review): Refusal | undefined =>
  settlementsAmong(records).length > 0 ? { rule: 'paid-already' } : obstacle && { rule: 'due-unknown' };

/** Replaces the lines of a dividend that has no payment, return or waiver by what `previewAgain` gives. */
export function declareAgain(id: string): Command {
  return onDistribution(id, (before) => (state, environment) => {
    const obstacle = obstacleToDeclaringAgain(reviewOf(state, id));
    if (obstacle) return refuse(obstacle);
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

/** `kind` and `rate` count only where `canEditBasis`. */
export type DistributionEdit = { paymentDate?: string; note?: string; kind?: string; rate?: string };

export const canEditBasis = ({ basis }: Distribution): boolean =>
  basis.kind === 'unknown' || !!basis.isAddedLater;

export const distributionReaders = (saved: Distribution, marks: Marks): Readers<DistributionEdit> => ({
  paymentDate: (text) => readPaymentDate(text, saved.recordDate),
  note: readNotes,
  kind: accept,
  rate(text, { kind }) {
    if (kind !== 'rate' || !canEditBasis(saved)) return accept(undefined);
    // The versions that stored no rate made the pool from all of the shares at once.
    const { outstanding, poolMinor } = termsOf(saved);
    const read = readRate(text, [outstanding], saved.currency, marks);
    if (!read.ok) return read;
    const [made, stored] = [read.value.poolMinor, poolMinor].map((pool) => formatMinor(pool, saved, marks));
    return made === stored
      ? accept(read.value.rate)
      : reject(`This rate makes a pool of ${made}, but the dividend was ${stored}`);
  },
});

function basisAfter(saved: Distribution, { kind, rate }: DistributionEdit): DividendBasis {
  if (rate) return { kind: 'rate', rate, isAddedLater: true };
  return kind === 'pool' && canEditBasis(saved) ? { kind, isAddedLater: true } : saved.basis;
}

export function editDistribution(
  id: string,
  { paymentDate = '', note = '', kind = '', rate = '' }: DistributionEdit,
): Command {
  return onDistribution(id, (before) => (state) => {
    const edit = readFields(distributionReaders(before, ENGLISH_MARKS), { paymentDate, note, kind, rate });
    if (!edit.ok) return refuseField(edit.field, edit);
    const { value } = edit;
    const basis = basisAfter(before, value);
    const after = { ...before, paymentDate: value.paymentDate, note: value.note, basis };
    if (changedFields(before, after).length === 0) return { ok: true, state, recordId: id };
    const distributions = state.distributions.map((each) => (each === before ? after : each));
    return { ok: true, state: { ...state, distributions }, recordId: id };
  });
}

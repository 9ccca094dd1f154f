// What can be corrected on a saved distribution.
import {
  accept,
  ENGLISH_MARKS,
  formatMinor,
  readFields,
  readNotes,
  readPaymentDate,
  readRate,
  reject,
  type Distribution,
  type DividendBasis,
  type Marks,
  type Readers,
} from '@/services/rules';

import { refuseField, type Command } from '../base/command';
import { changedFields } from '../base/difference';
import { onDistribution } from './commands';
import { termsOf } from './payouts';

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

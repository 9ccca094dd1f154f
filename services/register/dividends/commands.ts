import {
  ENGLISH_MARKS,
  fromUnits,
  LIMITS,
  readDate,
  readNotes,
  readPaymentDate,
  readPool,
} from '@/services/rules';

import { refuse, refuseField, type Command } from '../command';
import { previewLine, type Preview } from './payouts';

/** Freezes exactly the payouts that were previewed. */
export function confirmDistribution(preview: Preview, noteText = '', paymentDateText = ''): Command {
  return (state, phone) => {
    const { basis, recordDate, currency, currencyDecimals, poolMinor, holdings } = preview;
    if (basis !== state) return refuse({ rule: 'stale-preview' });
    const date = readDate(recordDate, phone.today());
    if (!date.ok) return refuseField('recordDate', date);
    const paymentDate = readPaymentDate(paymentDateText, recordDate);
    if (!paymentDate.ok) return refuseField('paymentDate', paymentDate);
    const note = readNotes(noteText);
    if (!note.ok) return refuseField('note', note);
    const pool = fromUnits(poolMinor, currencyDecimals);
    const amount = readPool(pool, currency, ENGLISH_MARKS);
    if (!amount.ok) return refuseField('pool', amount);
    if (holdings.length === 0) return refuse({ rule: 'nothing-outstanding', date: recordDate });
    const lineCount = state.distributions.reduce((sum, { lines }) => sum + lines.length, holdings.length);
    if (lineCount > LIMITS.payoutLines) return refuse({ rule: 'too-many', records: 'payoutLines' });

    const distribution = {
      id: phone.newId(),
      recordDate,
      paymentDate: paymentDate.value,
      pool,
      currency,
      currencyDecimals,
      note: note.value,
      createdAt: phone.now().toISOString(),
      lines: holdings.map((_, index) => previewLine(preview, index)),
    };
    const next = { ...state, distributions: [...state.distributions, distribution] };
    return { ok: true, state: next, recordId: distribution.id };
  };
}

export function deleteDistribution(id: string): Command {
  return (state) => {
    const distributions = state.distributions.filter((distribution) => distribution.id !== id);
    if (distributions.length === state.distributions.length) return refuse({ rule: 'not-found' });
    return { ok: true, state: { ...state, distributions }, recordId: id };
  };
}

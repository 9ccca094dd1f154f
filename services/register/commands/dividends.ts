import { calendarDate, fromUnits, LIMITS, readDate, readNotes } from '@/services/rules';

import { previewLine, type Preview } from '../queries/payouts';
import { refuse, refuseField, type Command } from '../state';

/** Freezes exactly the payouts that were previewed. */
export function confirmDistribution(preview: Preview, noteText = ''): Command {
  return (state, { now, newId }) => {
    const { basis, recordDate, currency, currencyDecimals, poolMinor, holdings } = preview;
    if (basis !== state) return refuse({ rule: 'stale-preview' });
    const date = readDate(recordDate, calendarDate(now()));
    if (!date.ok) return refuseField('recordDate', date);
    const note = readNotes(noteText);
    if (!note.ok) return refuseField('note', note);
    if (poolMinor < 1) return refuseField('pool', { message: 'The pool must be greater than 0' });
    if (holdings.length === 0) return refuse({ rule: 'nothing-outstanding', date: recordDate });
    const lineCount = state.distributions.reduce((sum, { lines }) => sum + lines.length, holdings.length);
    if (lineCount > LIMITS.payoutLines) return refuse({ rule: 'too-many', records: 'payoutLines' });

    const distribution = {
      id: newId(),
      recordDate,
      pool: fromUnits(poolMinor, currencyDecimals),
      currency,
      currencyDecimals,
      note: note.value,
      createdAt: now().toISOString(),
      lines: holdings.map((_, index) => previewLine(preview, index)),
    };
    const next = { ...state, distributions: [...state.distributions, distribution] };
    return { ok: true, collection: 'distributions', state: next, recordId: distribution.id };
  };
}

export function deleteDistribution(id: string): Command {
  return (state) => {
    const distributions = state.distributions.filter((distribution) => distribution.id !== id);
    if (distributions.length === state.distributions.length) return refuse({ rule: 'not-found' });
    return { ok: true, collection: 'distributions', state: { ...state, distributions }, recordId: id };
  };
}

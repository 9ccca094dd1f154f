import { formatDate, formatMinor, type DividendFault, type Marks } from '@/services/rules';

import type { RegisterState } from '../base/state';
import { holderLabel } from '../holders/wording';

export function describeDividendFault(refusal: DividendFault, state: RegisterState, marks: Marks): string {
  switch (refusal.rule) {
    case 'nothing-outstanding':
      return `No shares were outstanding on ${formatDate(refusal.date, marks)}, so there is no one to pay.`;
    case 'paid-already':
      return 'This dividend has a payment or a waiver, so it cannot be declared again. Pay or waive the differences instead.';
    case 'nothing-to-record':
      return 'Nothing is open, so there is nothing to record.';
    case 'before-record-date':
      return `The date cannot be before the record date, ${formatDate(refusal.date, marks)}.`;
    case 'before-last-item':
      return `The date cannot be before the last payment, return or waiver, on ${formatDate(refusal.date, marks)}.`;
    case 'too-much':
      return `At most ${formatMinor(refusal.most, refusal.unit, marks)} can be ${refusal.kind}.`;
    case 'amount-not-chosen':
      return 'Tick which amount went out: as saved, or as now due.';
    case 'due-unknown':
      return 'What is due on this dividend is not known yet. Open it on Dividends to see why.';
    case 'has-payments':
      return `${holderLabel(state, refusal.shareholderId)} has a dividend payment or waiver, and so cannot be deleted. Archive them instead.`;
  }
}

import { formatDate, type DividendFault, type Marks } from '@/services/rules';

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
    case 'nothing-to-undo':
      return 'Something later has been recorded on these lines. Undo that first.';
    case 'amounts-not-chosen':
      return 'Choose which amounts went out: those saved, or those now due.';
    case 'due-unknown':
      return 'What is due on this dividend is not known yet. Open it on Dividends to see why.';
    case 'has-payments':
      return `${holderLabel(state, refusal.shareholderId)} has a dividend payment or waiver, and so cannot be deleted. Archive them instead.`;
  }
}

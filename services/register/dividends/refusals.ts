import type { DividendFault, Marks } from '@/services/rules';

import type { RegisterState } from '../base/state';

export function describeDividendFault(refusal: DividendFault, _state: RegisterState, _marks: Marks): string {
  switch (refusal.rule) {
    case 'nothing-outstanding':
      return `No shares were outstanding on ${refusal.date}, so there is no one to pay.`;
    case 'paid-already':
      return 'The payment date has come, so this dividend cannot be declared again. Settle its differences instead.';
    case 'nothing-to-settle':
      return 'There is nothing to record: the amounts have changed.';
    case 'returned-unpaid':
      return `More would have come back on ${refusal.date} than had been paid by then. Check the date, or remove that return first.`;
  }
}

/** Why a change to a dividend is refused. */
export type DividendFault =
  | { rule: 'nothing-outstanding' | 'returned-unpaid'; date: string }
  | { rule: 'paid-already' | 'nothing-to-settle' };

/** Why a change to a dividend is refused. */
export type DividendFault =
  | { rule: 'nothing-outstanding'; date: string }
  | { rule: 'has-payments'; shareholderId: string }
  | { rule: 'paid-already' | 'nothing-to-record' | 'nothing-to-undo' | 'amounts-not-chosen' | 'due-unknown' };

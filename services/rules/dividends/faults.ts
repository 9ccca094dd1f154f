import type { MinorUnit } from '../money/format';
import type { SettlementKind } from '../records';

/** Why a change to a dividend is refused. */
export type DividendFault =
  | { rule: 'nothing-outstanding'; date: string }
  | { rule: 'before-record-date' | 'before-last-item'; field: 'date'; date: string }
  | { rule: 'too-much'; field: 'amount'; kind: SettlementKind; most: number; unit: MinorUnit }
  | { rule: 'has-payments'; shareholderId: string }
  | { rule: 'paid-already' | 'nothing-to-record' | 'amount-not-chosen' | 'due-unknown' };

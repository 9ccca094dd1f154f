import type {
  Correction,
  Distribution,
  PayoutLine,
  Settlement,
  Shareholder,
  ShareTransaction,
} from '@/services/rules';

import { settlementsOf } from '../dividends/review';
import type { Remnant } from './remnant';

export type RecoveredList = 'shareholders' | 'transactions' | 'distributions' | 'corrections';

export type RecoveredRecord = { key: string } & (
  | { kind: 'holder'; holder: Shareholder }
  | { kind: 'entry'; entry: ShareTransaction; fails: boolean }
  | { kind: 'distribution'; distribution: Distribution; isOpen: boolean }
  | { kind: 'payout'; distribution: Distribution; line: PayoutLine }
  | { kind: 'settlement'; settlement: Settlement }
  | { kind: 'correction'; item: Correction }
);

/** Holders by name, and the rest newest first. The open distribution is followed by its lines. */
export function listRecovered(
  { found, failingEntries }: Remnant,
  list: RecoveredList,
  openId?: string,
): RecoveredRecord[] {
  switch (list) {
    case 'shareholders':
      return found.shareholders.map((holder) => ({ key: holder.id, kind: 'holder', holder }));
    case 'transactions': {
      const failing = new Set(failingEntries);
      return found.transactions
        .map((entry): RecoveredRecord => ({ key: entry.id, kind: 'entry', entry, fails: failing.has(entry) }))
        .reverse();
    }
    case 'distributions':
      return [...found.distributions].reverse().flatMap((distribution): RecoveredRecord[] => {
        const { id, lines } = distribution;
        const isOpen = id === openId;
        const payouts = (isOpen ? lines : []).map((line, index): RecoveredRecord => ({
          key: `${id}/${index}`,
          kind: 'payout',
          distribution,
          line,
        }));
        const settled = (isOpen ? settlementsOf(found, distribution) : []).map(
          (settlement): RecoveredRecord => ({ key: settlement.id, kind: 'settlement', settlement }),
        );
        return [{ key: id, kind: 'distribution', distribution, isOpen }, ...payouts, ...settled];
      });
    case 'corrections':
      return found.corrections
        .map((item): RecoveredRecord => ({ key: item.id, kind: 'correction', item }))
        .reverse();
  }
}

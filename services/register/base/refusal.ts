import type { CapitalFault, DividendFault, LedgerFault, Party, Shareholder } from '@/services/rules';

/** Why a command changed nothing. `refusalWording.ts` puts it in words. */
export type Refusal =
  | CapitalFault
  | LedgerFault
  | { rule: 'invalid-field'; field: string; message: string }
  | { rule: 'too-many'; records: 'shareholders' | 'transactions' | 'payoutLines' }
  | { rule: 'number-taken' | 'has-transactions' | 'archived-party'; holder: Shareholder }
  | { rule: 'holds-shares' | 'archived-with-shares'; holder: Shareholder; shares: number }
  | { rule: 'unknown-party'; party: Party }
  | DividendFault
  | { rule: 'no-capital' | 'not-found' | 'no-neighbour' | 'stale-preview' | 'same-holder' }
  | { rule: 'cannot-put-back'; obstacle: PutBackObstacle }
  | { rule: 'same-party' | 'ledger-incomplete' | 'too-large' | 'not-saved' };

export type PutBackObstacle =
  | 'done-already'
  | 'entry-gone'
  | 'as-it-was'
  | 'order-changed'
  | 'type-changed'
  | 'party-deleted'
  | 'parties-merged';

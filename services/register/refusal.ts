import type { CapitalFault, LedgerFault, Party, Remedy, Shareholder } from '@/services/rules';

import type { PutBackObstacle } from './corrections/putBack';

/** Why a command changed nothing. `refusalWording.ts` puts it in words. */
export type Refusal =
  | CapitalFault
  | (LedgerFault & { remedy?: Remedy })
  | { rule: 'same-party' }
  | { rule: 'invalid-field'; field: string; message: string }
  | { rule: 'too-many'; records: 'shareholders' | 'transactions' | 'payoutLines' }
  | { rule: 'number-taken' | 'has-transactions' | 'archived-party'; holder: Shareholder }
  | { rule: 'holds-shares' | 'archived-with-shares'; holder: Shareholder; shares: number }
  | { rule: 'unknown-party'; party: Party }
  | { rule: 'nothing-outstanding' | 'returned-unpaid'; date: string }
  | { rule: 'no-capital' | 'not-found' | 'no-neighbour' | 'stale-preview' | 'same-holder' }
  | { rule: 'cannot-put-back'; obstacle: PutBackObstacle }
  | { rule: 'none-replays' }
  | { rule: 'paid-already' | 'nothing-to-settle' | 'ledger-incomplete' }
  | { rule: 'read-only' | 'too-large' | 'not-saved' };

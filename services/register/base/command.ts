import type {
  Alteration,
  CapitalFault,
  DividendFault,
  LedgerFault,
  Party,
  Shareholder,
} from '@/services/rules';

import type { Environment, RegisterState } from './state';

export type Change = {
  ok: true;
  state: RegisterState;
  /** The record that the command was about. Of several, the last. */
  recordId: string;
  /** The log item that the change puts back. */
  undoes?: string;
  /** Marks the change's log items as those of one paste. */
  pasteId?: string;
  /** Log items that the command makes itself, in place of those for the records that they cover. */
  logged?: { items: readonly Alteration[]; covers: readonly { id: string }[] };
};

export type Refused = { ok: false; refusal: Refusal };

/** Works out the next state, or refuses. It stores and logs nothing. */
export type Command = (state: RegisterState, environment: Environment) => Change | Refused;

export const refuse = (refusal: Refusal): Refused => ({ ok: false, refusal });

export const refuseField = (field: string, { message }: { message: string }): Refused =>
  refuse({ rule: 'invalid-field', field, message });

/** Two commands as one change. The second is made from the outcome of the first, and sees its state. */
export function andThen<First extends Change>(
  first: (state: RegisterState, environment: Environment) => First | Refused,
  next: (change: First) => Command,
): Command {
  return (state, environment) => {
    const change = first(state, environment);
    if (!change.ok) return change;
    const outcome = next(change)(change.state, environment);
    return outcome.ok ? { ...change, ...outcome } : outcome;
  };
}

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
  | 'changed-since'
  | 'order-changed'
  | 'type-changed'
  | 'party-deleted'
  | 'parties-merged';

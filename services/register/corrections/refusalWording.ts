import { formatCount, LIMITS, SAME_PARTY, type Marks, type Shareholder } from '@/services/rules';

import type { PutBackObstacle, Refusal } from '../base/command';
import type { RegisterState } from '../base/state';
import { countOf } from '../base/wording';
import { describeDividendFault } from '../dividends/wording';
import { holderLabel, nameAndNumber } from '../holders/wording';

export const NOT_SAVED = 'Could not save — try again';

const RECORD_NAMES = {
  shareholders: 'shareholders',
  transactions: 'transactions',
  payoutLines: 'payout lines',
};

const PUT_BACK_OBSTACLES: Readonly<Record<PutBackObstacle, string>> = {
  'done-already': 'This has already been put back.',
  'entry-gone': 'This transaction is no longer in the ledger.',
  'changed-since': 'This has been changed again since. Put the later correction back first, or edit it.',
  'order-changed': 'The order on its date has changed again since. Open the transaction to move it.',
  'type-changed':
    'Its type has been changed since, and the old values no longer fit. Open the transaction to edit it.',
  'party-deleted': 'A shareholder in this transaction has been deleted. Add them again, and enter it anew.',
  'parties-merged': 'The two shareholders have since been merged, so this transfer cannot be put back.',
};

export function describeRefusal(refusal: Refusal, state: RegisterState, marks: Marks): string {
  const count = (value: number): string => formatCount(value, marks);
  const shares = (value: number): string => countOf(value, 'share', marks);
  const named = (holder: Shareholder): string => holderLabel(state, holder.id);

  switch (refusal.rule) {
    case 'invalid-field':
      return refusal.message;
    case 'capital-not-positive':
      return 'Authorized capital must be greater than 0';
    case 'par-not-positive':
      return 'Par value must be greater than 0';
    case 'not-a-multiple':
      return 'Authorized capital must be a multiple of par value';
    case 'too-many-shares':
      return `Authorized shares can be at most ${count(LIMITS.count)}`;
    case 'below-issued':
      return `This authorizes ${shares(refusal.authorized)}, fewer than the ${count(refusal.issued)} already issued, treasury shares included`;
    case 'bad-quantity':
      return 'The quantity must be a whole number of at least 1';
    case 'bad-parties':
    case 'unknown-party':
      return 'Choose a shareholder';
    case 'same-party':
      return SAME_PARTY;
    case 'overdrawn':
      return `This change leaves Shareholder ${holderLabel(state, refusal.shareholderId)} with ${shares(-refusal.shortfall)} on ${refusal.transaction.date}.`;
    case 'over-authorized': {
      const { unissued, treasury } = state.position;
      const left =
        unissued === 0 ? 'No shares are' : `Only ${shares(unissued)} ${unissued === 1 ? 'is' : 'are'}`;
      return `${left} left to issue${treasury > 0 ? ', since treasury shares count as issued' : ''}. Raise the limit in Capital Settings.`;
    }
    case 'number-taken':
      return `This registration number already belongs to ${nameAndNumber(refusal.holder)}${refusal.holder.archived ? ', who is archived' : ''}`;
    case 'has-transactions':
      return `${named(refusal.holder)} has transactions, and so cannot be deleted. Archive them instead.`;
    case 'holds-shares':
      return `${named(refusal.holder)} holds ${shares(refusal.shares)}, and so cannot be archived. Record a transfer or a buyback first.`;
    case 'archived-party':
      return `${named(refusal.holder)} is archived. Unarchive them first.`;
    case 'archived-with-shares':
      return `This change leaves ${named(refusal.holder)}, who is archived, with ${shares(refusal.shares)}. Unarchive them first.`;
    case 'too-many':
      return `The register can hold at most ${count(LIMITS[refusal.records])} ${RECORD_NAMES[refusal.records]}.`;
    case 'no-capital':
      return 'Set up the company’s capital first.';
    case 'not-found':
      return 'This record is no longer in the register.';
    case 'no-neighbour':
      return 'This transaction cannot move further within its date.';
    case 'stale-preview':
      return 'The register has changed. Check the new preview, then confirm again.';
    case 'same-holder':
      return 'Choose another shareholder to merge into.';
    case 'cannot-put-back':
      return PUT_BACK_OBSTACLES[refusal.obstacle];
    case 'ledger-incomplete':
      return 'Transactions were lost, so holdings may be wrong. Tap the warning at the top to put that right first.';
    case 'too-large':
      return `The register can hold at most ${count(LIMITS.totalBytes / 1_000_000)} MB of records. Delete old dividends to make room.`;
    case 'not-saved':
      return NOT_SAVED;
    default:
      return describeDividendFault(refusal, state, marks);
  }
}

/** The field of a form that a refusal is about. */
export function fieldToChange(refusal: Refusal): string | undefined {
  if ('field' in refusal) return refusal.field;
  if (refusal.rule === 'below-issued') return 'authorizedCapital';
  if (refusal.rule === 'number-taken') return 'registrationNumber';
  return 'transaction' in refusal || refusal.rule === 'archived-with-shares' ? 'quantity' : undefined;
}

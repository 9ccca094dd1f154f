import { finished, partiesOf, type Marks, type Shareholder } from '@/services/rules';

import { refuse, type Command, type Refusal } from '../base/command';
import type { RegisterState } from '../base/state';
import { countOf, type Consequence } from '../base/wording';
import { accountsOfHolder, countDividendsOf } from '../dividends/accounts';
import { reviewing } from '../dividends/review';
import { describeTotal } from '../dividends/wording';
import { onHolder } from '../holders/commands';
import { hasTransactions } from '../holders/holdings';
import { nameAndNumber } from '../holders/wording';

export function obstacleToDeleting(state: RegisterState, holder: Shareholder): Refusal | undefined {
  const isWaiting = state.waiting.some((entry) => partiesOf(entry).includes(holder.id));
  if (hasTransactions(state, holder.id) || isWaiting) return { rule: 'has-transactions', holder };
  const accounts = accountsOfHolder(finished(reviewing(state)), holder.id);
  return accounts.some(({ items }) => items.length > 0)
    ? { rule: 'has-payments', shareholderId: holder.id }
    : undefined;
}

export function deleteShareholder(id: string): Command {
  return onHolder(id, (holder) => (state) => {
    const obstacle = obstacleToDeleting(state, holder);
    if (obstacle) return refuse(obstacle);
    const shareholders = state.shareholders.filter((each) => each !== holder);
    return { ok: true, state: { ...state, shareholders }, recordId: id };
  });
}

/** For the question before archiving or deleting a holder. */
export function describeOpenMoney(
  state: RegisterState,
  holder: Shareholder,
  marks: Marks,
): string | undefined {
  const accounts = accountsOfHolder(finished(reviewing(state)), holder.id);
  const [unpaid, overpaid] = [1, -1].map((sign) => describeTotal(accounts, ({ owed }) => sign * owed, marks));
  const sentences = [
    unpaid && `${unpaid} of dividends is still to pay to them.`,
    overpaid && `They were overpaid ${overpaid} of dividends.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

export function describeHolderDeletion(
  state: RegisterState,
  holder: Shareholder,
  marks: Marks,
  hasSetAside = false,
): Consequence {
  const dividends = countDividendsOf(state, holder);
  const notices = [
    dividends > 0 &&
      `They are named in ${countOf(dividends, 'saved dividend', marks)}. Those stay as saved, under their name.`,
    describeOpenMoney(state, holder, marks),
    hasSetAside &&
      'Damaged data that was kept may still hold their details. You can erase it in Capital Settings.',
  ];
  return {
    text: `${nameAndNumber(holder)} will be removed from the register. Corrections keeps their name and number, and none of their other details. This cannot be undone.`,
    notice: notices.filter(Boolean).join('\n') || undefined,
  };
}

import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands, type Commands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describeUndo,
  fullAmount,
  holderLabel,
  planUndo,
  settle,
  SETTLEMENT_NOUNS,
  undoSettlement,
  type Account,
  type PaidAmounts,
} from '@/services/register';
import type { Distribution, Settlement } from '@/services/rules';

export type AccountActions = Commands & {
  /** Records all that is owed to one holder. `onPaid` is given the words for it. */
  pay(
    distribution: Distribution,
    account: Account,
    how: { date: string; amounts?: PaidAmounts },
    onPaid: (message: string) => void,
  ): void;
  /** Asks, then takes a settlement off one holder's account, or off all that end with it. */
  undo(distribution: Distribution, settlement: Settlement, accounts: readonly Account[]): void;
};

export function useAccountActions(): AccountActions {
  const state = useRegisterState();
  const commands = useCommands();
  const { marks, minor } = useFigures();
  return {
    ...commands,
    pay(distribution, account, { date, amounts }, onPaid) {
      const { shareholderId } = account;
      const amount = minor(fullAmount(account, 'paid', amounts), distribution);
      void commands.run(
        () => settle(distribution.id, 'paid', { date }, { holderIds: [shareholderId], amounts }),
        {
          onDone: () => onPaid(`Paid: ${amount} to ${holderLabel(state, shareholderId)}`),
        },
      );
    },
    undo(distribution, settlement, accounts) {
      const plan = planUndo(settlement, accounts);
      const noun = SETTLEMENT_NOUNS[settlement.kind].toLowerCase();
      const what = plan.accounts.length > 1 ? `these ${noun}s` : `this ${noun}`;
      const holderId = accounts.length === 1 ? accounts[0].shareholderId : undefined;
      void commands.run(() => undoSettlement(settlement, holderId), {
        ask: askTo('Undo', what, describeUndo(state, plan, distribution, marks)),
        onDone: () => showSuccess(`Undone: ${minor(plan.amountMinor, distribution)}`),
      });
    },
  };
}

import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { announce } from '@/contexts/Toast';
import { useCommands, type Commands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describeSettling,
  describeUndo,
  settle,
  SETTLEMENT_NOUNS,
  undoSettlement,
  type Account,
  type SettlementTerms,
} from '@/services/register';
import type { Settlement } from '@/services/rules';

export type AccountActions = Commands & {
  /** Records all that is owed to one holder. Without `onPaid` it is a tick, which shows for itself. */
  pay(account: Account, terms: SettlementTerms, onPaid?: () => void): void;
  /** Asks, then takes a settlement off those of the accounts that end with it. */
  undo(settlement: Settlement, accounts: Account[]): void;
};

export function useAccountActions(): AccountActions {
  const state = useRegisterState();
  const commands = useCommands();
  const { marks } = useFigures();
  return {
    ...commands,
    pay(account, terms, onPaid) {
      const { distribution, shareholderId } = account;
      const words = describeSettling(state, [account], 'paid', terms.amount, marks);
      const options = onPaid ? { success: words, onDone: onPaid } : { onDone: () => announce(words) };
      void commands.run(
        () => settle(distribution.id, 'paid', { ...terms, holderIds: [shareholderId] }),
        options,
      );
    },
    undo(settlement, accounts) {
      const noun = SETTLEMENT_NOUNS[settlement.kind];
      const holderIds = accounts.map(({ shareholderId }) => shareholderId);
      const ask = askTo(
        'Undo',
        `this ${noun.toLowerCase()}`,
        describeUndo(state, settlement, accounts, marks),
      );
      void commands.run(() => undoSettlement(settlement, holderIds), { ask, success: `${noun} undone` });
    },
  };
}

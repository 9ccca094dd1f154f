import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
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
  /** Records all that is owed to one holder. `onPaid` is given the words for it. */
  pay(account: Account, terms: SettlementTerms, onPaid: (message: string) => void): void;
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
      void commands.run(() => settle(distribution.id, 'paid', { ...terms, holderIds: [shareholderId] }), {
        onDone: () => onPaid(describeSettling(state, [account], 'paid', terms.amount, marks)),
      });
    },
    undo(settlement, accounts) {
      const noun = SETTLEMENT_NOUNS[settlement.kind];
      const holderIds = accounts.map(({ shareholderId }) => shareholderId);
      const ask = askTo(
        'Undo',
        `this ${noun.toLowerCase()}`,
        describeUndo(state, settlement, accounts, marks),
      );
      const onDone = (): void => showSuccess(`${noun} undone`);
      void commands.run(() => undoSettlement(settlement, holderIds), { ask, onDone });
    },
  };
}

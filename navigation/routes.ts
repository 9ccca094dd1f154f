import type { NavigationProp } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Party, SettlementKind, TransactionType } from '@/services/rules';

export type Routes = {
  Tabs: undefined;
  /**
   * `period` opens one period of the history by its index, or a new one before the first. `asCorrection`: the
   * figures were too small for the records being entered, so they were probably mistyped. `currency` comes from the picker.
   */
  CapitalSettings: { period?: number | 'earlier'; asCorrection?: boolean; currency?: string } | undefined;
  CurrencyPicker: { current: string };
  ShareholderDetail: { id: string };
  /** `forParty`: the new holder goes back into the transaction being entered. `sought` is a search that found no one. */
  ShareholderForm: { id?: string; forParty?: Party; sought?: string } | undefined;
  HolderPicker: { party: Party; date: string; editedId?: string };
  TransactionDetail: { id: string };
  TransactionForm:
    | { id?: string; type?: TransactionType; holderId?: string; picked?: { party: Party; holderId: string } }
    | undefined;
  NewDistribution: undefined;
  DistributionForm: { id: string };
  DeclareAgain: { id: string };
  /** `among`: the holders that the list showed, in its order, for going on to the next. */
  Payout: { distributionId: string; shareholderId: string; among?: readonly string[] };
  /** With `all`, for all that is open to these holders. Otherwise for one holder. */
  Settle: { distributionId: string; holderIds: readonly string[]; all?: SettlementKind };
  /** `id` is the duplicate. */
  MergeHolder: { id: string };
  /** `recordId` narrows the log to one record, and `pasteId` to one paste. */
  Corrections: { recordId?: string; pasteId?: string } | undefined;
  CorrectionDetail: { id: string };
  Paste: { kind: 'holders' | 'entries' };
  IssueToAll: { date?: string } | undefined;
  Statement: undefined;
  LostRecords: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type TabProps = { navigation: Pick<NavigationProp<Routes>, 'navigate'> };

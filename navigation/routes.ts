import type { NavigationProp } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Party, TransactionType } from '@/services/rules';

import type { DividendRoutes } from './dividendRoutes';

export type Routes = DividendRoutes & {
  Tabs: undefined;
  /**
   * `period` opens one period of the history by its index, or a new one before the first. `asCorrection`: the
   * figures were too small for the records being entered, so they were probably mistyped. `currency` comes from the picker.
   */
  CapitalSettings: { period?: number | 'earlier'; asCorrection?: boolean; currency?: string } | undefined;
  CurrencyPicker: { current: string };
  /** `date`: the past date that Register was showing. */
  ShareholderDetail: { id: string; date?: string };
  /** `forParty`: the new holder goes back into the transaction being entered. `sought` is a search that found no one. */
  ShareholderForm: { id?: string; forParty?: Party; sought?: string } | undefined;
  HolderPicker: { party: Party; date: string; editedId?: string };
  TransactionDetail: { id: string };
  TransactionForm:
    | { id?: string; type?: TransactionType; holderId?: string; picked?: { party: Party; holderId: string } }
    | undefined;
  /** `id` is the duplicate, and `into` the holder who stays. */
  MergeHolder: { id: string; into?: string };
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

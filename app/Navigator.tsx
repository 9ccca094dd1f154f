import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSyncExternalStore, type ReactElement } from 'react';

import { LossBanner } from '@/components/recovery/LossBanner';
import { useRegister } from '@/contexts/RegisterContext';
import type { Routes } from '@/navigation/routes';
import { describeLossWarning } from '@/services/register';

import { IssueToAllScreen } from './batches/IssueToAllScreen';
import { CapitalSettingsScreen } from './capital/CapitalSettingsScreen';
import { CurrencyPickerScreen } from './capital/CurrencyPickerScreen';
import { CorrectionDetailScreen } from './corrections/CorrectionDetailScreen';
import { CorrectionsScreen } from './corrections/CorrectionsScreen';
import { DeclareAgainScreen } from './dividends/DeclareAgainScreen';
import { DistributionFormScreen } from './dividends/DistributionFormScreen';
import { NewDistributionScreen } from './dividends/NewDistributionScreen';
import { PayoutScreen } from './dividends/PayoutScreen';
import { SettleScreen } from './dividends/SettleScreen';
import { MergeHolderScreen } from './holders/MergeHolderScreen';
import { ShareholderDetailScreen } from './holders/ShareholderDetailScreen';
import { ShareholderFormScreen } from './holders/ShareholderFormScreen';
import { HolderPickerScreen } from './ledger/HolderPickerScreen';
import { TransactionDetailScreen } from './ledger/TransactionDetailScreen';
import { TransactionFormScreen } from './ledger/TransactionFormScreen';
import { PasteScreen } from './paste/PasteScreen';
import { LostRecordsScreen } from './recovery/LostRecordsScreen';
import { withScreenState } from './ScreenState';
import { StatementScreen } from './statement/StatementScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactElement {
  const { subscribe, current } = useRegister();
  const hasCapital = useSyncExternalStore(subscribe, () => current().capital !== undefined);
  const warning = useSyncExternalStore(subscribe, () => describeLossWarning(current()));
  const container = useNavigationContainerRef<Routes>();

  return (
    <LossBanner text={hasCapital ? warning : ''} onReview={() => container.navigate('LostRecords')}>
      <NavigationContainer ref={container} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenLayout={withScreenState} screenOptions={{ headerShown: false }}>
          {hasCapital && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="ShareholderDetail" component={ShareholderDetailScreen} />
              <Stack.Screen name="ShareholderForm" component={ShareholderFormScreen} />
              <Stack.Screen name="HolderPicker" component={HolderPickerScreen} />
              <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
              <Stack.Screen name="TransactionForm" component={TransactionFormScreen} />
              <Stack.Screen name="NewDistribution" component={NewDistributionScreen} />
              <Stack.Screen name="DistributionForm" component={DistributionFormScreen} />
              <Stack.Screen name="DeclareAgain" component={DeclareAgainScreen} />
              <Stack.Screen name="Payout" component={PayoutScreen} />
              <Stack.Screen name="Settle" component={SettleScreen} />
              <Stack.Screen name="Corrections" component={CorrectionsScreen} />
              <Stack.Screen name="CorrectionDetail" component={CorrectionDetailScreen} />
              <Stack.Screen name="IssueToAll" component={IssueToAllScreen} />
              <Stack.Screen name="MergeHolder" component={MergeHolderScreen} />
              <Stack.Screen name="Paste" component={PasteScreen} />
              <Stack.Screen name="LostRecords" component={LostRecordsScreen} />
              <Stack.Screen name="Statement" component={StatementScreen} />
            </>
          )}
          {/* The new key takes the first run off the stack, which then starts at the tabs. */}
          <Stack.Screen
            name="CapitalSettings"
            navigationKey={hasCapital ? 'later' : 'first'}
            component={CapitalSettingsScreen}
          />
          <Stack.Screen name="CurrencyPicker" component={CurrencyPickerScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </LossBanner>
  );
}

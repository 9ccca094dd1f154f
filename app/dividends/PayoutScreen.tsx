import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Button, ButtonRow, TextButton } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { DerivationFacts } from '@/components/dividends/DerivationFacts';
import { SettlementRow } from '@/components/dividends/PayoutRow';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { useToday } from '@/hooks/base/useToday';
import { useReviewed } from '@/hooks/dividends/useReviews';
import type { ScreenProps } from '@/navigation/routes';
import {
  currentIdOf,
  derivationOfLine,
  describeOwed,
  holderLabel,
  isPayable,
  nameAndNumber,
  payeeOf,
  paymentDateOf,
  payoutSummaryOf,
  removeSettlements,
  settlementsOf,
  statusIn,
} from '@/services/register';
import { formatCount, type Settlement } from '@/services/rules';

/** One holder's part in a saved distribution: what is owed, its settlements, and how the line came about. */
export function PayoutScreen({ navigation, route }: ScreenProps<'Payout'>): ReactElement {
  const { distributionId, shareholderId: savedId } = route.params;
  const state = useRegisterState();
  const { marks, minor, countOf } = useFigures();
  const { run, refusal } = useCommands();
  const { distribution, review } = useReviewed(distributionId);
  const payable = isPayable(distribution, useToday());

  const shareholderId = currentIdOf(state.shareholders, savedId);
  const line = distribution.lines.find((each) => each.shareholderId === savedId);
  const all = settlementsOf(state, distribution);
  const settlements = all.filter(
    (each) => currentIdOf(state.shareholders, each.shareholderId) === shareholderId,
  );
  const status =
    review && !review.obstacle && !payable
      ? statusIn(review, distribution, state.shareholders, shareholderId)
      : undefined;
  const returned = Math.min(status?.paid ?? 0, line?.amountMinor || Infinity);
  const toSettle = { distributionId, shareholderId };

  function removal(wrong: readonly Settlement[], label: string): ReactElement {
    const what = countOf(wrong.length, 'settlement');
    const text = 'What is owed goes back to what it would be without that. Corrections keeps the details.';
    const remove = (): Promise<void> =>
      run(() => removeSettlements(wrong), {
        ask: askTo('Remove', what, { text }),
        onDone: () => showSuccess(`Removed: ${what}`),
      });
    return <TextButton label={label} onPress={remove} />;
  }

  return (
    <Page scrolls title="Payout" onBack={navigation.goBack} refusal={refusal}>
      <AppText kind="heading">
        {line ? nameAndNumber(payeeOf(line)) : holderLabel(state, shareholderId)}
      </AppText>
      {payable && <AppText muted>{`Payable on ${paymentDateOf(distribution)}`}</AppText>}
      {status && review!.statuses.has(shareholderId) && (
        <Surface>
          <Fact label={`Due on ${countOf(status.shares, 'share')}`} value={minor(status.due, distribution)} />
          <Fact label="Paid" value={minor(status.paid, distribution)} />
          {status.waived !== 0 && (
            <Fact label="Waived" value={minor(Math.abs(status.waived), distribution)} />
          )}
          <AppText kind="strong">{describeOwed(status.owed, distribution, marks)}</AppText>
          {status.owed !== 0 && (
            <Button label="Settle" onPress={() => navigation.navigate('Settle', toSettle)} />
          )}
        </Surface>
      )}
      {settlements.map((settlement) => {
        const group = all.filter(({ groupId }) => groupId === settlement.groupId);
        return (
          <View key={settlement.id}>
            <SettlementRow settlement={settlement} />
            <ButtonRow>
              {removal([settlement], 'Remove this settlement')}
              {group.length > 1 &&
                removal(group, `Remove all ${formatCount(group.length, marks)} recorded together`)}
            </ButtonRow>
          </View>
        );
      })}
      {line && (
        <AppText kind="strong" muted role="heading" aria-level={2}>
          How the saved line came about
        </AppText>
      )}
      {line && (
        <DerivationFacts
          line={line}
          terms={payoutSummaryOf(distribution)}
          derivation={derivationOfLine(distribution, line)}
        />
      )}
      {returned > 0 && (
        <Button
          look="quiet"
          label="Mark as returned"
          onPress={() => navigation.navigate('Settle', { ...toSettle, returned })}
        />
      )}
    </Page>
  );
}

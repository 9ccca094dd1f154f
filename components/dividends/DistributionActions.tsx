import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { TextButton } from '@/components/base/Button';
import { CardSection, divided } from '@/components/base/Card';
import { FoldedText } from '@/components/base/FoldedText';
import { MoreMenu } from '@/components/base/Menu';
import { Notice } from '@/components/base/Notice';
import { askTo } from '@/contexts/ConfirmContext';
import { showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import type { AccountActions } from '@/hooks/dividends/useAccountActions';
import type { DividendList, OpenDividend } from '@/hooks/dividends/useDividendList';
import type { TabProps } from '@/navigation/routes';
import {
  deleteDistribution,
  describeContradiction,
  describeDistributionDeletion,
  describeProgress,
  dividendTitle,
  lastBulkSettlement,
  needsChoice,
  poolOf,
} from '@/services/register';
import type { SettlementKind } from '@/services/rules';
import { palette, space } from '@/theme';

const ORDERS = ['shares', 'name', 'number'] as const;

const UNDO_LABELS: Record<SettlementKind, string> = {
  paid: 'Undo Mark all paid',
  returned: 'Undo the returns',
  waived: 'Undo the waivers',
};

type Props = TabProps & { open: OpenDividend; list: DividendList; actions: AccountActions };

/** The line between an expanded dividend's head and its payouts. */
export function DistributionActions({ open, list, actions, navigation }: Props): ReactElement {
  const { marks, date, minor } = useFigures();
  const { review, accounts, shown, isUnpaidOnly } = open;
  const { distribution, contradiction, obstacle } = review;
  const { id, paymentDate, note } = distribution;
  const bulk = useMemo(() => lastBulkSettlement(review, accounts), [review, accounts]);
  const isNarrowed = shown.length < accounts.length;
  const isUnpaid = shown.some((account) => account.owed > 0 || needsChoice(account));
  const isOverpaid = shown.some(({ owed }) => owed < 0);

  const edit = (): void => navigation.navigate('DistributionForm', { id });
  function settleAll(kind: SettlementKind): void {
    const holderIds = isNarrowed ? shown.map(({ shareholderId }) => shareholderId) : undefined;
    navigation.navigate('SettleAll', { distributionId: id, kind, holderIds });
  }
  const remove = (): Promise<void> =>
    actions.run(() => deleteDistribution(id), {
      ask: askTo('Delete', 'this dividend', describeDistributionDeletion(review, marks)),
      onDone: () => showSuccess(`Deleted: the dividend of ${minor(poolOf(distribution), distribution)}`),
    });

  const menu = [
    {
      label: isUnpaidOnly ? 'Show all lines' : `Show only unpaid${isOverpaid ? ' and overpaid' : ''}`,
      onPress: () => list.toggleUnpaidOnly(distribution),
    },
    ...ORDERS.filter((order) => order !== list.order).map((order) => ({
      label: `Order by ${order}`,
      onPress: () => list.setOrder(order),
    })),
    bulk && { label: UNDO_LABELS[bulk.kind], onPress: () => actions.undo(distribution, bulk, accounts) },
    isOverpaid && { label: 'Mark all overpayments returned', onPress: () => settleAll('returned') },
    contradiction &&
      shown.some(({ owed }) => owed !== 0) && {
        label: 'Waive all that is open',
        onPress: () => settleAll('waived'),
      },
    { label: 'Edit', onPress: edit },
    { label: 'Declare again', onPress: () => navigation.navigate('DeclareAgain', { id }) },
    { label: 'Delete', dangerous: true, onPress: remove },
  ];

  return (
    <>
      <View style={[divided, styles.bar]}>
        <View style={styles.progress}>
          <AppText kind="label">{describeProgress(accounts, marks)}</AppText>
          {isUnpaid && paymentDate && <AppText kind="tiny" muted>{`Due ${date(paymentDate)}`}</AppText>}
        </View>
        {isUnpaid && <TextButton label="Mark all paid" onPress={() => settleAll('paid')} />}
        <MoreMenu items={menu} />
      </View>
      {note && note !== dividendTitle(distribution, marks) && (
        <CardSection>
          <FoldedText label="Note" text={note} />
        </CardSection>
      )}
      {contradiction && (
        <CardSection>
          <Notice
            tone={obstacle ? 'amber' : 'grey'}
            text={describeContradiction(review, marks)}
            action={obstacle === 'unknown-basis' ? { label: 'Say which it was', onPress: edit } : undefined}
          />
        </CardSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.medium,
    paddingRight: space.tight,
    backgroundColor: palette.page,
  },
  progress: { flexGrow: 1, flexShrink: 1 },
});

import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/base/Button';
import { CardSection } from '@/components/base/Card';
import { Heading } from '@/components/base/Heading';
import { MoreMenu } from '@/components/base/Menu';
import { Notice } from '@/components/base/Notice';
import { askTo } from '@/contexts/ConfirmContext';
import { useFigures } from '@/hooks/base/useFigures';
import type { AccountActions } from '@/hooks/dividends/useAccountActions';
import type { DividendView, OpenDividend } from '@/hooks/dividends/useDividendList';
import type { TabProps } from '@/navigation/routes';
import {
  deleteDistribution,
  describeContradiction,
  describeDistributionDeletion,
  describeProgress,
  dividendTitle,
  lastBulkSettlement,
  needsChoice,
  SETTLE_ALL_TITLES,
} from '@/services/register';
import type { SettlementKind } from '@/services/rules';
import { space, tones } from '@/theme';

const ORDERS = ['shares', 'name', 'number'] as const;

type Props = TabProps & {
  open: OpenDividend;
  actions: AccountActions;
  onView(id: string, view: DividendView): void;
};

/** The line between an expanded dividend's head and its payouts. */
export function DistributionActions({ open, actions, onView, navigation }: Props): ReactElement {
  const { marks } = useFigures();
  const { review, view, accounts, shown } = open;
  const { distribution, contradiction, obstacle } = review;
  const { id } = distribution;
  const bulk = useMemo(() => lastBulkSettlement(review, accounts), [review, accounts]);
  const isUnpaid = shown.some(
    (account) => account.owed > 0 || (review.moved.length === 0 && needsChoice(account)),
  );
  const isOverpaid = shown.some(({ owed }) => owed < 0);

  const edit = (): void => navigation.navigate('DistributionForm', { id });
  const holderIds = shown.map(({ shareholderId }) => shareholderId);
  const settleAll = (all: SettlementKind) => (): void =>
    navigation.navigate('Settle', { distributionId: id, all, holderIds });
  const remove = (): Promise<void> =>
    actions.run(() => deleteDistribution(id), {
      ask: askTo('Delete', 'this dividend', describeDistributionDeletion(review, marks)),
      success: `Deleted: ${dividendTitle(distribution, marks)}`,
    });
  const menu = [
    {
      label: view.isUnpaidOnly ? 'Show all lines' : `Show only unpaid${isOverpaid ? ' and overpaid' : ''}`,
      onPress: () => onView(id, { ...view, isUnpaidOnly: !view.isUnpaidOnly }),
    },
    ...ORDERS.map(
      (order) =>
        order !== view.order && { label: `Order by ${order}`, onPress: () => onView(id, { ...view, order }) },
    ),
    bulk && { label: `Undo ${SETTLE_ALL_TITLES[bulk.kind]}`, onPress: () => actions.undo(bulk, accounts) },
    isOverpaid && { label: SETTLE_ALL_TITLES.returned, onPress: settleAll('returned') },
    contradiction &&
      (isUnpaid || isOverpaid) && { label: SETTLE_ALL_TITLES.waived, onPress: settleAll('waived') },
    { label: 'Edit', onPress: edit },
    { label: 'Declare again', onPress: () => navigation.navigate('DeclareAgain', { id }) },
    { label: 'Delete', dangerous: true, onPress: remove },
  ];

  return (
    <CardSection style={styles.bar}>
      <Heading text={describeProgress(accounts, marks)}>
        {isUnpaid && <TextButton label={SETTLE_ALL_TITLES.paid} onPress={settleAll('paid')} />}
        <MoreMenu items={menu} />
      </Heading>
      {contradiction && (
        <Notice
          tone="amber"
          text={describeContradiction(review, marks)}
          action={obstacle === 'unknown-basis' ? { label: 'Say which it was', onPress: edit } : undefined}
        />
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.small, backgroundColor: tones.blue.tint },
});

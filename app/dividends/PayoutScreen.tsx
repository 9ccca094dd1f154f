import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { EmptyState } from '@/components/base/EmptyState';
import { Fold } from '@/components/base/Fold';
import { LeadFigures } from '@/components/base/LeadFigures';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { Surface } from '@/components/base/Surface';
import { AccountItems } from '@/components/dividends/AccountItems';
import { AmountsChoice } from '@/components/dividends/AmountsChoice';
import { PayeeCard } from '@/components/dividends/PayeeCard';
import { DateChooser } from '@/components/form/DateChooser';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useAccountActions } from '@/hooks/dividends/useAccountActions';
import { useReview } from '@/hooks/dividends/useReviews';
import type { ScreenProps } from '@/navigation/routes';
import {
  accountsOf,
  bareAmount,
  currentIdOf,
  describeContradiction,
  describePerShare,
  dividendTitle,
  explainAccount,
  fullAmount,
  needsChoice,
  readSettlementDate,
  termsOf,
  type HolderAccount,
  type PaidAmounts,
} from '@/services/register';
import { space } from '@/theme';

function Working({ review, account }: HolderAccount): ReactElement[] {
  const { marks } = useFigures();
  return explainAccount(review, account, marks).map((text, index) => <AppText key={index}>{text}</AppText>);
}

/** One holder's account on a dividend, and the way through its unpaid lines. */
export function PayoutScreen({ navigation, route }: ScreenProps<'Payout'>): ReactElement {
  const { distributionId, among = [] } = route.params;
  const state = useRegisterState();
  const shareholderId = currentIdOf(state.shareholders, route.params.shareholderId);
  const { marks, count, countOf, date } = useFigures();
  const actions = useAccountActions();
  const review = useReview(distributionId);
  const { distribution } = review;
  const accounts = useMemo(() => accountsOf(review), [review]);
  // The date and the choice of amounts stay from one holder to the next.
  const [paidOn, setPaidOn] = useState(today);
  const [amounts, setAmounts] = useState<PaidAmounts>();

  const page = { title: dividendTitle(distribution, marks), onBack: navigation.goBack };
  const account = accounts.get(shareholderId);
  if (!account) {
    return (
      <Page {...page} scrolls>
        <EmptyState icon="checkmark" title="Nothing is due to them on this dividend" />
      </Page>
    );
  }

  const place = among.indexOf(shareholderId);
  const next = [...among.slice(place + 1), ...among.slice(0, Math.max(place, 0))].find(
    (id) => (accounts.get(id)?.owed ?? 0) > 0,
  );
  const { owed, paid, shares, saved, due } = account;
  const toPay = fullAmount(account, 'paid', amounts);
  const isPayable = owed > 0 || needsChoice(account);
  const [label, lead] = isPayable
    ? ['To pay', toPay]
    : owed < 0
      ? ['Overpaid', -owed]
      : [paid > 0 ? 'Paid' : 'To pay', paid];
  const perShare = due === saved ? ` × ${describePerShare(termsOf(distribution), marks)}` : '';
  const dueOn = isPayable && distribution.paymentDate ? ` · due ${date(distribution.paymentDate)}` : '';

  function onPaid(message: string): void {
    showSuccess(message);
    if (next) navigation.setParams({ shareholderId: next });
    else navigation.goBack();
  }
  const pay = (): void => actions.pay(distribution, account, { date: paidOn, amounts }, onPaid);

  return (
    <Page
      {...page}
      key={shareholderId}
      scrolls
      action={
        place >= 0 && (
          <AppText
            kind="small"
            muted
            maxFontSizeMultiplier={1.3}
            style={styles.place}
          >{`${count(place + 1)} of ${count(among.length)}`}</AppText>
        )
      }
      refusal={actions.refusal}
      footer={isPayable && <Button label={next ? 'Mark paid, and next' : 'Mark paid'} onPress={pay} />}
    >
      <Surface style={styles.lead}>
        <LeadFigures
          kind="lead"
          figures={[
            {
              label: `${label}, in ${distribution.currency}`,
              value: bareAmount(lead, distribution, marks),
              tone: isPayable ? 'blue' : owed < 0 ? 'amber' : 'green',
            },
          ]}
        />
        <AppText
          kind="small"
          muted
          style={styles.centred}
        >{`${countOf(shares, 'share')}${perShare}${dueOn}`}</AppText>
      </Surface>
      {review.obstacle && <Notice tone="amber" text={describeContradiction(review, marks)} />}
      {needsChoice(account) && (
        <AmountsChoice accounts={[account]} unit={distribution} value={amounts} onChange={setAmounts} />
      )}
      <PayeeCard
        id={shareholderId}
        onOpen={() => navigation.push('ShareholderDetail', { id: shareholderId })}
      />
      <AccountItems account={account} distribution={distribution} actions={actions} />
      <Card>
        {isPayable && (
          <DateChooser
            asRow
            label="Paid on"
            value={paidOn}
            read={(text) => readSettlementDate(text, distribution, [account], today(), marks)}
            onChange={setPaidOn}
          />
        )}
        <Fold title="How this was worked out">
          <Working review={review} account={account} />
        </Fold>
        <Row
          title={paid > 0 ? 'Payment, return or waiver' : 'Part payment or waiver'}
          icon="chevron-forward"
          onPress={() => navigation.navigate('AccountItem', { distributionId, shareholderId })}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  place: { marginRight: space.medium },
  lead: { gap: space.tight },
  centred: { textAlign: 'center' },
});

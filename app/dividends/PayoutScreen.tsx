import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Card, Surface } from '@/components/base/Card';
import { EmptyState } from '@/components/base/EmptyState';
import { Fold } from '@/components/base/Fold';
import { LeadFigures, type LeadFigure } from '@/components/base/LeadFigures';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { Row } from '@/components/base/Row';
import { AccountItems } from '@/components/dividends/AccountItems';
import { AmountChooser } from '@/components/dividends/AmountChooser';
import { PayeeCard } from '@/components/dividends/PayeeCard';
import { DateChooser } from '@/components/form/DateChooser';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useAccountActions } from '@/hooks/dividends/useAccountActions';
import type { ScreenProps } from '@/navigation/routes';
import {
  accountsOf,
  amountFor,
  bareAmount,
  currentIdOf,
  describeContradiction,
  describePerShare,
  dividendTitle,
  explainAccount,
  needsChoice,
  reviewOf,
  termsOf,
  type Account,
  type AmountToSettle,
} from '@/services/register';
import { space, type Tone } from '@/theme';

/** One holder's account on a dividend, and the way through its unpaid lines. */
export function PayoutScreen({ navigation, route }: ScreenProps<'Payout'>): ReactElement {
  const { distributionId, among = [] } = route.params;
  const state = useRegisterState();
  const id = currentIdOf(state.shareholders, route.params.shareholderId);
  const { marks, count } = useFigures();
  const actions = useAccountActions();
  const review = useMemo(() => reviewOf(state, distributionId), [state, distributionId]);
  const accounts = useMemo(() => accountsOf(review), [review]);
  // The date and the choice of amount stay from one holder to the next.
  const [date, setDate] = useState(today);
  const [amount, setAmount] = useState<AmountToSettle>();

  const page = { title: dividendTitle(review.distribution, marks), scrolls: true };
  const account = accounts.get(id);
  if (!account)
    return (
      <Page {...page}>
        <EmptyState icon="checkmark" title="Nothing is due to them on this dividend" />
      </Page>
    );

  const place = among.indexOf(id);
  const others = [...among.slice(place + 1), ...among.slice(0, Math.max(place, 0))];
  const next = others.find(
    (other) => accounts.has(other) && amountFor(accounts.get(other)!, 'paid', amount) > 0,
  );
  const isPayable = account.owed > 0 || needsChoice(account);

  const showNext = (): void => (next ? navigation.setParams({ shareholderId: next }) : navigation.goBack());
  const pay = (): void => actions.pay(account, { date, amount }, showNext);

  return (
    <Page
      {...page}
      key={id}
      action={
        place >= 0 && (
          <Caption style={styles.place}>{`${count(place + 1)} of ${count(among.length)}`}</Caption>
        )
      }
      refusal={actions.refusal}
      footer={isPayable && <Button label={next ? 'Mark paid, and next' : 'Mark paid'} onPress={pay} />}
    >
      <AmountToPay account={account} amount={amount} />
      {review.obstacle && <Notice tone="amber" text={describeContradiction(review, marks)} />}
      {needsChoice(account) && <AmountChooser accounts={[account]} value={amount} onChange={setAmount} />}
      <PayeeCard id={id} onOpen={() => navigation.push('ShareholderDetail', { id })} />
      {account.items.length > 0 && <AccountItems account={account} actions={actions} />}
      <Card>
        {isPayable && <DateChooser asRow label="Paid on" value={date} onChange={setDate} />}
        <Fold title="How this was worked out">
          <AppText>{explainAccount(review, account, marks)}</AppText>
        </Fold>
        <Row
          title={account.paid > 0 ? 'Payment, return or waiver' : 'Part payment or waiver'}
          icon="chevron-forward"
          onPress={() => navigation.navigate('Settle', { distributionId, holderIds: [id] })}
        />
      </Card>
    </Page>
  );
}

function AmountToPay({ account, amount }: { account: Account; amount?: AmountToSettle }): ReactElement {
  const { marks, countOf, date } = useFigures();
  const { distribution, owed, paid, shares, due, saved } = account;
  const toPay = amountFor(account, 'paid', amount);
  const lead = (word: string, minor: number, tone: Tone): LeadFigure => ({
    label: `${word}, in ${distribution.currency}`,
    value: bareAmount(minor, distribution, marks),
    tone,
  });
  const settled = owed < 0 ? lead('Overpaid', -owed, 'amber') : lead('Paid', paid, 'green');
  const figure = toPay > 0 || paid === 0 ? lead('To pay', toPay, 'blue') : settled;
  const perShare = due === saved ? ` × ${describePerShare(termsOf(distribution), marks)}` : ', as corrected';
  const dueOn = toPay > 0 && distribution.paymentDate ? ` · due ${date(distribution.paymentDate)}` : '';
  return (
    <Surface style={styles.lead}>
      <LeadFigures kind="lead" figures={[figure]} />
      <Caption>{`${countOf(shares, 'share')}${perShare}${dueOn}`}</Caption>
    </Surface>
  );
}

const styles = StyleSheet.create({
  place: { marginHorizontal: space.medium },
  lead: { gap: space.tight, alignItems: 'center' },
});

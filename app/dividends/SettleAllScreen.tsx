import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';
import { AmountsChoice } from '@/components/dividends/AmountsChoice';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useReview } from '@/hooks/dividends/useReviews';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  accountsOf,
  describeContradiction,
  dividendTitle,
  fullAmount,
  itemsOf,
  needsChoice,
  settle,
  SETTLEMENT_VERBS,
  settlementReaders,
  type Account,
  type PaidAmounts,
  type SettlementDetails,
} from '@/services/register';
import { sumOf } from '@/services/rules';

const WORDS = {
  paid: { title: 'Mark all paid', verb: 'Mark paid', date: 'Paid on' },
  returned: { title: 'Overpayments', verb: 'Mark returned', date: 'Came back on' },
  waived: { title: 'Waive all', verb: 'Waive', date: 'Waived on' },
};

/** Records all that is open on the lines that were shown, in one step. */
export function SettleAllScreen({ navigation, route }: ScreenProps<'SettleAll'>): ReactElement {
  const { distributionId, kind, holderIds } = route.params;
  const { marks, minor, countOf } = useFigures();
  const review = useReview(distributionId);
  const { distribution } = review;
  const [amounts, setAmounts] = useState<PaidAmounts>();
  const all = useMemo(
    () => [...accountsOf(review, holderIds && new Set(holderIds)).values()],
    [review, holderIds],
  );
  const amountOf = (account: Account): number => fullAmount(account, kind, amounts);
  const accounts = all.filter((account) => amountOf(account) !== 0);
  const form = useRecordForm<SettlementDetails>(
    { date: today(), note: '' },
    settlementReaders(distribution, accounts, today(), marks),
  );

  const asks = kind === 'paid' && all.some(needsChoice);
  const sums = [1, -1].flatMap((sign) => {
    const own = accounts.filter((account) => sign * amountOf(account) > 0);
    const total = minor(sign * sumOf(own, amountOf), distribution);
    return own.length > 0
      ? `${total} ${sign > 0 ? 'to' : 'overpaid to'} ${countOf(own.length, 'shareholder')}`
      : [];
  });
  const bounced = accounts.filter((account) => itemsOf(account).at(-1)?.kind === 'returned').length;

  function onDone(): void {
    showSuccess(`${SETTLEMENT_VERBS[kind]}: ${sums.join(', and ')}`);
    form.leave(navigation.goBack);
  }

  return (
    <FormPage
      title={WORDS[kind].title}
      verb={WORDS[kind].verb}
      notice={
        kind === 'paid' && bounced > 0
          ? `This includes money that came back from ${countOf(bounced, 'shareholder')}.`
          : undefined
      }
      onBack={navigation.goBack}
      onSave={() =>
        form.submit((details) => settle(distributionId, kind, details, { holderIds, amounts }), { onDone })
      }
      {...form.status}
    >
      <Surface>
        <AppText
          muted
        >{`${dividendTitle(distribution, marks)}${holderIds ? ': only the lines shown' : ''}`}</AppText>
        <AppText kind="strong">
          {asks && !amounts ? describeContradiction(review, marks) : sums.join('\n') || 'Nothing to pay'}
        </AppText>
      </Surface>
      {asks && <AmountsChoice accounts={all} unit={distribution} value={amounts} onChange={setAmounts} />}
      <Surface>
        <DateField label={WORDS[kind].date} field={form.field('date')} />
        <TextField label="Note" optional kind="phrase" field={form.field('note')} />
      </Surface>
    </FormPage>
  );
}

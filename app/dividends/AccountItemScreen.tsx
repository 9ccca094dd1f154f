import { useMemo, type ReactElement } from 'react';

import { Heading } from '@/components/base/Heading';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useReview } from '@/hooks/dividends/useReviews';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  accountOf,
  excessOn,
  holderLabel,
  recordItem,
  SETTLEMENT_NOUNS,
  SETTLEMENT_VERBS,
  settlementReaders,
  statusOfAccount,
  type SettlementDetails,
} from '@/services/register';
import {
  accept,
  fromUnits,
  readPool,
  rejectAtOnce,
  typeableAmount,
  type SettlementKind,
} from '@/services/rules';

type Fields = SettlementDetails & { kind: SettlementKind; amount: number };

const HINTS: Record<SettlementKind, string> = {
  paid: 'Money that went out to them',
  returned: 'Money that came back, such as a bounced payment',
  waived: 'Money that will not be paid, or not be asked back',
};

/** Adds a payment, a return or a waiver to one holder's account. */
export function AccountItemScreen({ navigation, route }: ScreenProps<'AccountItem'>): ReactElement {
  const { distributionId, shareholderId } = route.params;
  const state = useRegisterState();
  const { marks, minor, readsAs } = useFigures();
  const review = useReview(distributionId);
  const account = useMemo(() => accountOf(review, shareholderId)!, [review, shareholderId]);
  const { distribution } = review;
  const { currency, currencyDecimals } = distribution;
  const { owed, paid } = account;

  const likely = { paid: Math.max(owed, 0), returned: owed < 0 ? -owed : paid, waived: Math.abs(owed) };
  const textFor = (kind: SettlementKind): string =>
    likely[kind] ? typeableAmount(fromUnits(likely[kind], currencyDecimals), currency, marks) : '';
  const first = owed <= 0 && paid > 0 ? 'returned' : 'paid';
  const form = useRecordForm<Fields>(
    { kind: first, amount: textFor(first), date: today(), note: '' },
    {
      kind: (text) => accept(text as SettlementKind),
      amount(text, { kind }) {
        const typed = readPool(text, currency, marks, 'amount');
        const excess =
          typed.ok && excessOn(account, kind as SettlementKind, typed.value, distribution, marks);
        return excess ? rejectAtOnce(excess) : typed;
      },
      ...settlementReaders(distribution, [account], today(), marks),
    },
  );
  const kind = form.texts.kind as SettlementKind;
  const amount = form.understood('amount') ?? 0;
  const who = holderLabel(state, shareholderId);

  function choose(next: SettlementKind): void {
    if (form.texts.amount === textFor(kind)) form.set('amount', textFor(next));
    form.set('kind', next);
  }

  function save(): void {
    const text = `${minor(amount, distribution)} is more than the ${minor(likely.paid, distribution)} that is owed to ${who}. They will show as overpaid.`;
    form.submit((values) => recordItem(distributionId, shareholderId, values.kind, values.amount, values), {
      ask:
        kind === 'paid' && amount > likely.paid
          ? { title: 'Record an overpayment?', text, yes: 'Record' }
          : undefined,
      onDone() {
        showSuccess(`${SETTLEMENT_VERBS[kind]}: ${minor(amount, distribution)}, ${who}`);
        form.leave(navigation.goBack);
      },
    });
  }

  const kinds = (['paid', 'returned', 'waived'] as const).filter(
    (each) => each === 'paid' || likely[each] > 0,
  );
  return (
    <FormPage title={SETTLEMENT_NOUNS[kind]} onBack={navigation.goBack} onSave={save} {...form.status}>
      <Heading text={who} aside={statusOfAccount(account, distribution, marks).text} />
      <Segments
        label="Record a"
        options={kinds.map((value) => ({ value, label: SETTLEMENT_NOUNS[value] }))}
        value={kind}
        onChange={choose}
      />
      <Surface>
        <TextField
          label={`Amount in ${currency}`}
          kind="amount"
          hint={
            readsAs(form.texts.amount, amount ? fromUnits(amount, currencyDecimals) : undefined, currency) ??
            HINTS[kind]
          }
          field={form.field('amount')}
        />
        <DateField label="Date" field={form.field('date')} />
        <TextField label="Note" optional kind="phrase" field={form.field('note')} />
      </Surface>
    </FormPage>
  );
}

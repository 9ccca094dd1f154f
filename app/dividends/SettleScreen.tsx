import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Card';
import { Heading } from '@/components/base/Heading';
import { Segments } from '@/components/base/Segments';
import { AmountChooser } from '@/components/dividends/AmountChooser';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  accountsOf,
  describeSettling,
  dividendTitle,
  holderLabel,
  needsChoice,
  reviewOf,
  settle,
  SETTLE_ALL_TITLES,
  SETTLEMENT_NOUNS,
  type AmountToSettle,
  type SettlementTerms,
} from '@/services/register';
import {
  accept,
  fromUnits,
  readDate,
  readNotes,
  readPool,
  typeableAmount,
  type SettlementKind,
} from '@/services/rules';

type Fields = Omit<SettlementTerms, 'holderIds'> & { kind: string };

/** Records all that is open on many accounts as `all`, or else one item of any kind and amount on one account. */
export function SettleScreen({ route }: ScreenProps<'Settle'>): ReactElement {
  const { distributionId, holderIds, all } = route.params;
  const state = useRegisterState();
  const { marks, minor, readsAs } = useFigures();
  const review = useMemo(() => reviewOf(state, distributionId), [state, distributionId]);
  const { distribution } = review;
  const { currency } = distribution;
  const accounts = useMemo(() => [...accountsOf(review, holderIds).values()], [review, holderIds]);

  const [{ owed, paid, shareholderId }] = accounts;
  const likely = { paid: Math.max(owed, 0), returned: owed < 0 ? -owed : paid, waived: Math.abs(owed) };
  const decimal = (units: number): string => fromUnits(units, distribution.currencyDecimals);
  const textFor = (kind: SettlementKind): string =>
    all || !likely[kind] ? '' : typeableAmount(decimal(likely[kind]), currency, marks);
  const first = all ?? (owed <= 0 && paid > 0 ? 'returned' : 'paid');
  const form = useRecordForm<Fields>(
    { kind: first, amount: textFor(first), date: today(), note: '' },
    {
      kind: accept,
      amount: (text) =>
        all ? accept((text || undefined) as AmountToSettle) : readPool(text, currency, marks, 'amount'),
      date: (text) => readDate(text, today()),
      note: readNotes,
    },
  );
  const kind = form.texts.kind as SettlementKind;
  const amount = form.understood('amount');
  const typed = typeof amount === 'number' ? amount : 0;
  const asks = all === 'paid' && accounts.some(needsChoice);
  const summary = describeSettling(state, accounts, kind, amount, marks);

  function choose(next: SettlementKind): void {
    if (form.texts.amount === textFor(kind)) form.set('amount', textFor(next));
    form.set('kind', next);
  }
  function save(): void {
    const text = `${minor(typed, distribution)} is more than the ${minor(likely.paid, distribution)} that is owed.`;
    const isExcess = kind === 'paid' && typed > likely.paid;
    form.submit((terms) => settle(distributionId, kind, { ...terms, holderIds }), {
      ask: isExcess ? { title: 'Record an overpayment?', text, yes: 'Record' } : undefined,
      success: summary,
    });
  }

  const cameBack =
    all === 'paid' && accounts.some((each) => each.owed > 0 && each.items.at(-1)?.kind === 'returned');
  return (
    <FormPage
      title={all ? SETTLE_ALL_TITLES[all] : SETTLEMENT_NOUNS[kind]}
      notice={cameBack ? 'This includes money that came back.' : undefined}
      onSave={save}
      {...form.status}
    >
      <Heading text={all ? dividendTitle(distribution, marks) : holderLabel(state, shareholderId)} />
      {asks && <AmountChooser accounts={accounts} value={amount} onChange={(to) => form.set('amount', to)} />}
      {!all && <Segments label="Record a" options={SETTLEMENT_NOUNS} value={kind} onChange={choose} />}
      <Surface>
        {all ? (
          (amount || !asks) && <AppText kind="strong">{summary}</AppText>
        ) : (
          <TextField
            label="Amount"
            kind="amount"
            hint={
              readsAs(form.texts.amount, typed ? decimal(typed) : undefined, currency) ?? `In ${currency}`
            }
            field={form.field('amount')}
          />
        )}
        <DateField label="Date" field={form.field('date')} />
        <TextField label="Note" optional kind="phrase" field={form.field('note')} />
      </Surface>
    </FormPage>
  );
}

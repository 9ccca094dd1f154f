import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import {
  andThen,
  cachedByText,
  confirmDistribution,
  obstacleToDeclaring,
  positionOn,
  previewDistribution,
  settle,
  type Command,
  type Preview,
  type Refusal,
} from '@/services/register';
import {
  accept,
  capitalOn,
  readDate,
  readNotes,
  readPaymentDate,
  readPool,
  readRate,
  type Reading,
  type Texts,
} from '@/services/rules';

type Details = {
  recordDate: string;
  /** The user's choice, or else that of the record date. */
  currency: string;
  basis: string;
  amount?: { poolMinor: number; rate?: string };
  note?: string;
  /** It is offered only for a past dividend. */
  isPaid?: boolean;
  paymentDate?: string;
};

type DistributionForm = {
  form: RecordForm<Details>;
  preview?: Preview;
  /** Why nothing can be distributed on the record date. */
  obstacle?: Refusal;
  confirm(): void;
};

export function useDistributionForm(): DistributionForm {
  const state = useRegisterState();
  const { marks, minor, countOf } = useFigures();
  const positionAt = useMemo(() => cachedByText((date) => positionOn(state, date)), [state]);
  const currencyOf = ({ currency, recordDate }: Texts<Details>): string =>
    currency || capitalOn(state.capital!, recordDate || today()).currency;

  function readAmount(text: string, texts: Texts<Details>): Reading<Details['amount']> {
    const currency = currencyOf(texts);
    if (texts.basis === 'pool') {
      const pool = readPool(text, currency, marks);
      return pool.ok ? accept({ poolMinor: pool.value }) : pool;
    }
    // With no shares to apply a rate to, the date or the obstacle says what is wrong.
    const { outstanding, balances } = positionAt(texts.recordDate);
    return outstanding > 0 ? readRate(text, [...balances.values()], currency, marks) : accept(undefined);
  }

  const basis = state.distributions.at(-1)?.basis.rate ? 'rate' : 'pool';
  const form = useRecordForm<Details>(
    { recordDate: today(), currency: '', basis, amount: '', note: '', isPaid: '', paymentDate: '' },
    {
      recordDate: (text) => readDate(text, today()),
      currency: (_, texts) => accept(currencyOf(texts)),
      basis: accept,
      amount: readAmount,
      note: readNotes,
      isPaid: (text, { recordDate }) => accept(recordDate < today() ? text !== '' : undefined),
      paymentDate: (text, { recordDate }) => readPaymentDate(text, recordDate),
    },
  );

  const [recordDate, currency] = [form.understood('recordDate'), form.understood('currency')];
  const { poolMinor, rate } = form.understood('amount') ?? {};
  const { outstanding } = positionAt(form.texts.recordDate);
  const obstacle = recordDate ? obstacleToDeclaring(state, recordDate, outstanding) : undefined;
  const isReady = !!recordDate && !!poolMinor && !obstacle;
  const preview = useMemo(
    () =>
      isReady
        ? previewDistribution(state, { recordDate, poolMinor, rate, currency }, positionAt(recordDate))
        : undefined,
    [isReady, state, recordDate, poolMinor, rate, currency, positionAt],
  );

  function commandFor({ amount, note, isPaid, paymentDate, ...details }: Details): Command | undefined {
    // If a keystroke got in before the preview was redrawn, the tap was not meant for these figures.
    if (!preview || details.recordDate !== recordDate || amount?.poolMinor !== poolMinor) return undefined;
    const declare = confirmDistribution(preview, note, paymentDate);
    const date = paymentDate ?? recordDate;
    return isPaid ? andThen(declare, ({ recordId }) => settle(recordId, 'paid', { date })) : declare;
  }

  function success(): string {
    const payouts = `${minor(poolMinor!, preview!)} to ${countOf(preview!.holdings.length, 'recipient')}`;
    return `Saved: ${payouts}, ${form.understood('isPaid') ? 'already paid' : 'not paid yet'}`;
  }

  return { form, preview, obstacle, confirm: () => form.submit(commandFor, { success }) };
}

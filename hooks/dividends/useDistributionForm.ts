import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { today, useToday } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  andThen,
  cachedByText,
  confirmDistribution,
  describeFutureEntries,
  describeRefusal,
  entriesAfter,
  hasLedgerGap,
  isSavedAlready,
  positionOn,
  previewDistribution,
  settle,
  type Command,
  type Preview,
  type Refusal,
  type RegisterState,
} from '@/services/register';
import {
  accept,
  capitalOn,
  currencyDecimals,
  fromUnits,
  readDate,
  readNotes,
  readPaymentDate,
  readPool,
  readRate,
  rejectAtOnce,
  type Marks,
  type PoolAtRate,
  type Position,
  type Readers,
  type Texts,
} from '@/services/rules';

/** Of `pool` and `rate`, only the one that `declaredAs` names is read. */
type DistributionDetails = {
  recordDate: string;
  /** The user's choice, or else that of the record date. */
  currency: string;
  declaredAs: string;
  pool?: number;
  rate?: PoolAtRate;
  note?: string;
  /** Absent where the record date is today, since it is offered only for a past dividend. */
  isPaid?: boolean;
  paymentDate?: string;
};

export type DistributionForm = {
  form: RecordForm<DistributionDetails>;
  isByRate: boolean;
  currency: string;
  amountHint: string;
  alreadyPaid?: boolean;
  preview?: Preview;
  /** Why nothing can be distributed on the record date. */
  obstacle?: string;
  notice?: string;
  confirm(): void;
};

function readersFor(
  state: RegisterState,
  positionAt: (date: string) => Position,
  marks: Marks,
): Readers<DistributionDetails> {
  type Typed = Texts<DistributionDetails>;
  const currencyOf = ({ currency, recordDate }: Typed): string =>
    currency || capitalOn(state.capital!, recordDate || today()).currency;
  const isPaidIn = ({ isPaid, recordDate }: Typed): boolean | undefined =>
    recordDate < today() ? isPaid !== '' : undefined;
  return {
    recordDate: (text) => readDate(text, today()),
    currency: (_, texts) => accept(currencyOf(texts)),
    declaredAs: accept,
    pool: (text, texts) =>
      texts.declaredAs === 'pool' ? readPool(text, currencyOf(texts), marks) : accept(undefined),
    rate(text, texts) {
      const date = readDate(texts.recordDate, today());
      const position = texts.declaredAs === 'rate' && date.ok ? positionAt(date.value) : undefined;
      // With no shares to apply it to, the date or the obstacle says what is wrong.
      if (!position?.outstanding) return accept(undefined);
      const currency = currencyOf(texts);
      const unit = { currency, currencyDecimals: currencyDecimals(currency) };
      return readRate(text, [...position.balances.values()], unit, marks);
    },
    note: readNotes,
    isPaid: (_, texts) => accept(isPaidIn(texts)),
    paymentDate: (text, texts) =>
      isPaidIn(texts) && text > today()
        ? rejectAtOnce('A dividend that is already paid cannot have a date in the future')
        : readPaymentDate(text, texts.recordDate),
  };
}

export function useDistributionForm({ navigation }: ScreenProps<'NewDistribution'>): DistributionForm {
  const state = useRegisterState();
  const { marks, money, minor, countOf, readsAs } = useFigures();
  const positionAt = useMemo(() => cachedByText((date) => positionOn(state, date)), [state]);
  const form = useRecordForm<DistributionDetails>(
    {
      recordDate: today(),
      currency: '',
      declaredAs: state.distributions.at(-1)?.basis.rate ? 'rate' : 'pool',
      pool: '',
      rate: '',
      note: '',
      isPaid: '',
      paymentDate: '',
    },
    readersFor(state, positionAt, marks),
  );

  const recordDate = form.understood('recordDate');
  const currency = form.understood('currency')!;
  const { rate, poolMinor = form.understood('pool') } = form.understood('rate') ?? {};
  const noShares = recordDate && positionAt(recordDate).outstanding === 0;
  const obstacle: Refusal | undefined = hasLedgerGap(state)
    ? { rule: 'ledger-incomplete' }
    : noShares
      ? { rule: 'nothing-outstanding', date: recordDate }
      : undefined;
  const preview = useMemo(
    () =>
      recordDate && poolMinor
        ? previewDistribution(state, { recordDate, poolMinor, rate, currency }, positionAt(recordDate))
        : undefined,
    [state, recordDate, poolMinor, rate, currency, positionAt],
  );

  function describeAmount(): string | undefined {
    if (!preview) return undefined;
    if (rate) return `${money(rate, currency)} a share. Each line is rounded down.`;
    return readsAs(form.texts.pool, fromUnits(poolMinor!, preview.currencyDecimals), currency);
  }

  function commandFor(details: DistributionDetails): Command | undefined {
    // If a keystroke got in before the preview was redrawn, the tap was not meant for these figures.
    const isShown =
      preview?.recordDate === details.recordDate &&
      preview.currency === details.currency &&
      preview.poolMinor === (details.rate?.poolMinor ?? details.pool);
    if (!isShown) return undefined;
    const declare = confirmDistribution(preview, details.note, details.paymentDate);
    const date = details.paymentDate ?? details.recordDate;
    return details.isPaid ? andThen(declare, ({ recordId }) => settle(recordId, 'paid', { date })) : declare;
  }

  const alreadyPaid = form.understood('isPaid');
  function onDone(): void {
    const payouts = `${minor(poolMinor!, preview!)} to ${countOf(preview!.holdings.length, 'recipient')}`;
    showSuccess(`Saved: ${payouts}, ${alreadyPaid ? 'already paid' : 'not paid yet'}`);
    form.leave(navigation.goBack);
  }

  const futureEntries = describeFutureEntries(entriesAfter(state.transactions, useToday()), marks);
  return {
    form,
    isByRate: form.texts.declaredAs === 'rate',
    currency,
    amountHint: describeAmount() ?? `In ${currency}`,
    alreadyPaid,
    preview: obstacle ? undefined : preview,
    obstacle: obstacle && describeRefusal(obstacle, state, marks),
    notice:
      preview && isSavedAlready(preview)
        ? 'This pool is saved already for this record date. You can still confirm.'
        : futureEntries,
    confirm: () => form.submit(commandFor, { onDone }),
  };
}

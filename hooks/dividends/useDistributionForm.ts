import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { today, useToday } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  cachedByText,
  confirmDistribution,
  describeFutureEntries,
  describeRefusal,
  entriesAfter,
  isSavedAlready,
  positionOn,
  previewDistribution,
  type Preview,
} from '@/services/register';
import {
  accept,
  fromUnits,
  readDate,
  readNotes,
  readPaymentDate,
  readPool,
  readRate,
  type PoolAtRate,
  type Position,
  type Readers,
} from '@/services/rules';

/** Of `pool` and `rate`, only the one that `declaredAs` names is read. */
type DistributionDetails = {
  recordDate: string;
  paymentDate?: string;
  declaredAs: string;
  pool?: number;
  rate?: PoolAtRate;
  note?: string;
};

export type DistributionForm = {
  form: RecordForm<DistributionDetails>;
  isByRate: boolean;
  switchDeclaration(): void;
  amountHint: string;
  preview?: Preview;
  /** Why nothing can be distributed on the record date. */
  obstacle?: string;
  futureEntriesNotice?: string;
  equalNotice?: string;
  confirm(): void;
};

function usePreview(
  positionAt: (date: string) => Position,
  recordDate?: string,
  poolMinor = 0,
  rate?: string,
): Preview | undefined {
  const state = useRegisterState();
  return useMemo(
    () =>
      recordDate && poolMinor
        ? previewDistribution(state, { recordDate, poolMinor, rate }, positionAt(recordDate))
        : undefined,
    [state, recordDate, poolMinor, rate, positionAt],
  );
}

export function useDistributionForm({ navigation }: ScreenProps<'NewDistribution'>): DistributionForm {
  const state = useRegisterState();
  const { currency } = state.capital!;
  const { marks, money, minor, countOf, readsAs } = useFigures();

  const positionAt = useMemo(() => cachedByText((date) => positionOn(state, date)), [state]);
  const readers: Readers<DistributionDetails> = {
    recordDate: (text) => readDate(text, today()),
    paymentDate: (text, { recordDate }) => readPaymentDate(text, recordDate),
    declaredAs: accept,
    pool: (text, { declaredAs }) =>
      declaredAs === 'pool' ? readPool(text, currency, marks) : accept(undefined),
    rate(text, { declaredAs, recordDate }) {
      const date = readDate(recordDate, today());
      const outstanding = declaredAs === 'rate' && date.ok ? positionAt(date.value).outstanding : 0;
      // With no shares to apply it to, the date or the obstacle says what is wrong.
      return outstanding > 0 ? readRate(text, outstanding, currency, marks) : accept(undefined);
    },
    note: readNotes,
  };
  const form = useRecordForm<DistributionDetails>(
    {
      recordDate: today(),
      paymentDate: '',
      declaredAs: state.distributions.at(-1)?.declaredAs ?? 'pool',
      pool: '',
      rate: '',
      note: '',
    },
    readers,
  );

  const isByRate = form.texts.declaredAs === 'rate';
  const date = form.understood('recordDate');
  const rate = form.understood('rate');
  const pool = rate?.poolMinor ?? form.understood('pool');
  const noShares =
    date && positionAt(date).outstanding === 0 ? ({ rule: 'nothing-outstanding', date } as const) : undefined;
  const obstacle = state.gaps.length > 0 ? ({ rule: 'ledger-incomplete' } as const) : noShares;

  const preview = usePreview(positionAt, date, pool, rate?.rate);

  function describeAmount(): string {
    if (!pool || !preview) return `In ${currency}`;
    const total = minor(pool, preview);
    if (!rate)
      return (
        readsAs(form.texts.pool, fromUnits(pool, preview.currencyDecimals), currency) ?? `In ${currency}`
      );
    const rounding = rate.unrounded ? `, rounded down from ${money(rate.unrounded, currency)}` : '';
    return `${money(rate.rate, currency)} a share makes a pool of ${total}${rounding}`;
  }

  function confirmPreview(details: DistributionDetails): ReturnType<typeof confirmDistribution> | undefined {
    // If a keystroke got in before the preview was redrawn, the tap was not meant for these figures.
    const isShown =
      preview?.recordDate === details.recordDate &&
      preview.poolMinor === (details.rate?.poolMinor ?? details.pool);
    return isShown ? confirmDistribution(preview, details.note, details.paymentDate) : undefined;
  }

  function leaveSaved(): void {
    const { poolMinor, holdings, recordDate } = preview!;
    showSuccess(
      `Saved: ${minor(poolMinor, preview!)} to ${countOf(holdings.length, 'recipient')}, record date ${recordDate}`,
    );
    form.leave(navigation.goBack);
  }

  return {
    form,
    isByRate,
    switchDeclaration: () => form.set('declaredAs', isByRate ? 'pool' : 'rate'),
    amountHint: describeAmount(),
    preview: obstacle ? undefined : preview,
    obstacle: obstacle && describeRefusal(obstacle, state, marks),
    futureEntriesNotice: describeFutureEntries(entriesAfter(state.transactions, useToday()), marks),
    equalNotice:
      preview && isSavedAlready(preview)
        ? 'This pool is saved already for this record date. You can still confirm.'
        : undefined,
    confirm: () => form.submit(confirmPreview, { onDone: leaveSaved }),
  };
}

import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  describeBasis,
  describeDebts,
  describeOwed,
  describeReturned,
  holderOfStatus,
  markReturned,
  nameAndNumber,
  settle,
  settlementReaders,
  statusIn,
  type Command,
  type SettlementDetails,
} from '@/services/register';
import { accept, formatMinor, fromUnits, readPool, rejectAtOnce, typeableAmount } from '@/services/rules';

import { useReviewed } from './useReviews';

type Fields = SettlementDetails & { how: string; amount?: number };

/** `summary` says what is being recorded, a line each. */
type SettlementForm = {
  form: RecordForm<Fields>;
  heading: string;
  summary: string[];
  basis?: string;
  save(): void;
};

export function useSettlementForm({ navigation, route }: ScreenProps<'Settle'>): SettlementForm {
  const { distributionId, shareholderId, returned } = route.params;
  const state = useRegisterState();
  const { marks } = useFigures();
  const { distribution, review } = useReviewed(distributionId);
  const { currency, currencyDecimals, recordDate } = distribution;
  const status = useMemo(
    () => (shareholderId ? statusIn(review!, distribution, state.shareholders, shareholderId) : undefined),
    [review, distribution, state, shareholderId],
  );

  const form = useRecordForm<Fields>(
    {
      how: 'paid',
      amount: returned ? typeableAmount(fromUnits(returned, currencyDecimals), currency, marks) : '',
      date: today(),
      note: '',
    },
    {
      ...settlementReaders(distribution, today()),
      how: accept,
      amount(text) {
        if (!returned) return accept(undefined);
        const amount = readPool(text, currency, marks, 'amount');
        return amount.ok && amount.value > status!.paid
          ? rejectAtOnce(`They were paid only ${formatMinor(status!.paid, distribution, marks)}`)
          : amount;
      },
    },
  );

  const commandFor = ({ how, amount, ...details }: Fields): Command =>
    amount
      ? markReturned(distributionId, shareholderId!, amount, details)
      : settle(distributionId, how === 'paid' ? 'paid' : 'waived', details, shareholderId);
  const who = status && nameAndNumber(holderOfStatus(state, status));

  function onDone(): void {
    showSuccess(
      `${returned ? 'Marked as returned' : 'Settled'}: ${who ?? 'all differences'}, record date ${recordDate}`,
    );
    form.leave(navigation.goBack);
  }

  return {
    form,
    heading: `${who ?? 'All differences'}, record date ${recordDate}`,
    summary: status
      ? [
          returned
            ? 'What came back is owed until you settle it.'
            : describeOwed(status.owed, distribution, marks),
        ]
      : [
          ...describeDebts([{ distribution, unsettled: review!.unsettled }], marks),
          ...describeReturned(state, distribution, review!, marks),
        ],
    basis: returned ? undefined : describeBasis(distribution, review!, marks),
    save: () => form.submit(commandFor, { onDone }),
  };
}

import { useMemo } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import {
  confirmDistribution,
  describeRefusal,
  positionOn,
  previewDistribution,
  type Preview,
} from '@/services/register';
import { readDate, readNotes, readPool } from '@/services/rules';

import type { ScreenProps } from '@/navigation/routes';
import { useFigures } from './useFigures';
import { useRecordForm, type RecordForm } from './useRecordForm';
import { today } from './useToday';

type DistributionDetails = { recordDate: string; pool: number; note?: string };

type DistributionForm = {
  form: RecordForm<DistributionDetails>;
  currency: string;
  preview?: Preview;
  /** Why nothing can be distributed on the record date. */
  obstacle?: string;
  confirm(): void;
};

export function useDistributionForm({ navigation }: ScreenProps<'NewDistribution'>): DistributionForm {
  const state = useRegisterState();
  const { currency } = state.capital!;
  const { marks } = useFigures();
  const form = useRecordForm<DistributionDetails>(
    { recordDate: today(), pool: '', note: '' },
    {
      recordDate: (text) => readDate(text, today()),
      pool: (text) => readPool(text, currency, marks),
      note: readNotes,
    },
  );

  const date = form.understood('recordDate');
  const pool = form.understood('pool');
  const preview = useMemo(
    () => (date && pool ? previewDistribution(state, date, pool) : undefined),
    [state, date, pool],
  );
  const isBlocked = date && positionOn(state, date).outstanding === 0;

  return {
    form,
    currency,
    preview,
    obstacle: isBlocked ? describeRefusal({ rule: 'nothing-outstanding', date }, state, marks) : undefined,
    confirm: () =>
      form.submit(
        // If a keystroke got in before the preview was redrawn, the tap was not meant for these figures.
        (details) =>
          preview?.poolMinor === details.pool && preview.recordDate === details.recordDate
            ? confirmDistribution(preview, details.note)
            : undefined,
        { onDone: () => form.leave(navigation.goBack) },
      ),
  };
}

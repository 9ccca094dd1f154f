import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useRegisterState } from '@/contexts/RegisterContext';
import { NOTHING_CHANGED, showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  distributionById,
  distributionReaders,
  editDistribution,
  type Change,
  type DistributionEdit,
} from '@/services/register';
import { typeableAmount } from '@/services/rules';

/** Corrects what can be corrected on a saved distribution. */
export function DistributionFormScreen({ navigation, route }: ScreenProps<'DistributionForm'>): ReactElement {
  const state = useRegisterState();
  const { marks } = useFigures();
  const saved = distributionById(state, route.params.id)!;
  const { id, recordDate, paymentDate = '', note = '', rate, currency } = saved;
  const form = useRecordForm<DistributionEdit>(
    { paymentDate, note, rate: rate ? typeableAmount(rate, currency, marks) : '' },
    distributionReaders(state, saved, marks),
    { takesReason: true },
  );

  function onDone(change: Change): void {
    showSuccess(
      change.state.distributions === state.distributions
        ? NOTHING_CHANGED
        : `Saved: the dividend of ${recordDate}`,
    );
    form.leave(navigation.goBack);
  }

  return (
    <FormPage
      title="Edit Distribution"
      onBack={navigation.goBack}
      onSave={() => form.submit((edit) => editDistribution(id, edit), { onDone })}
      {...form.status}
    >
      <AppText muted>{`The record date, ${recordDate}, and the lines stay as they were saved.`}</AppText>
      <Surface>
        <DateField label="Payment date" optional allowsFuture field={form.field('paymentDate')} />
        <TextField label="Note" optional kind="phrase" field={form.field('note')} />
        {!saved.declaredAs && (
          <TextField
            label="Rate per share"
            optional
            kind="amount"
            hint="Only if it was declared as one. It decides what is owed after a correction."
            field={form.field('rate')}
          />
        )}
      </Surface>
    </FormPage>
  );
}

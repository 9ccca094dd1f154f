import type { ReactElement } from 'react';

import { Surface } from '@/components/base/Card';
import { Heading } from '@/components/base/Heading';
import { Segments } from '@/components/base/Segments';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  canEditBasis,
  distributionById,
  distributionReaders,
  editDistribution,
  type DistributionEdit,
} from '@/services/register';
import { typeableAmount } from '@/services/rules';

const BASES = { pool: 'A pool', rate: 'A rate' };

/** Corrects what can be corrected on a saved distribution. */
export function DistributionFormScreen({ route }: ScreenProps<'DistributionForm'>): ReactElement {
  const state = useRegisterState();
  const { marks, date } = useFigures();
  const saved = distributionById(state, route.params.id)!;
  const { id, recordDate, paymentDate = '', note = '', basis, currency } = saved;
  const rate = basis.rate ? typeableAmount(basis.rate, currency, marks) : '';
  const form = useRecordForm<DistributionEdit>(
    { paymentDate, note, kind: basis.kind, rate },
    distributionReaders(saved, marks),
    { takesReason: true },
  );

  const success = `Saved: the dividend of ${date(recordDate)}`;

  return (
    <FormPage
      title="Edit Distribution"
      onSave={() => form.submit((edit) => editDistribution(id, edit), { success })}
      {...form.status}
    >
      <Heading text={`Record date ${date(recordDate)}`} />
      {canEditBasis(saved) && (
        <Segments
          label="Declared as"
          showsLabel
          options={BASES}
          value={form.texts.kind}
          onChange={(kind) => form.set('kind', kind)}
        />
      )}
      <Surface>
        {canEditBasis(saved) && form.texts.kind === 'rate' && (
          <TextField label={`Rate per share, in ${currency}`} kind="amount" field={form.field('rate')} />
        )}
        <DateField
          label="Payment date"
          optional
          allowsFuture
          hint="When it falls due. This marks nothing paid."
          field={form.field('paymentDate')}
        />
        <TextField label="Note" optional kind="phrase" field={form.field('note')} />
      </Surface>
    </FormPage>
  );
}

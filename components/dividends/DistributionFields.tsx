import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Surface } from '@/components/base/Surface';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { WithOption } from '@/components/form/WithOption';
import type { DistributionForm } from '@/hooks/dividends/useDistributionForm';
import { space } from '@/theme';

export function DistributionFields({
  form,
  isByRate,
  switchDeclaration,
  amountHint,
}: DistributionForm): ReactElement {
  const { field, texts } = form;
  const [asksPaymentDate, setAsksPaymentDate] = useState(texts.paymentDate !== '');
  return (
    <Surface style={styles.card}>
      <WithOption
        label="Add a payment date"
        onPress={asksPaymentDate ? undefined : () => setAsksPaymentDate(true)}
      >
        <DateField label="Record date" field={field('recordDate')} />
      </WithOption>
      {asksPaymentDate && (
        <DateField label="Payment date" optional allowsFuture field={field('paymentDate')} />
      )}
      <WithOption
        label={isByRate ? 'Enter the pool instead' : 'Use a rate per share'}
        onPress={switchDeclaration}
      >
        {isByRate ? (
          <TextField
            key="rate"
            label="Rate per share"
            kind="amount"
            hint={amountHint}
            field={field('rate')}
          />
        ) : (
          <TextField key="pool" label="Pool amount" kind="amount" hint={amountHint} field={field('pool')} />
        )}
      </WithOption>
      <TextField label="Note" optional kind="phrase" field={field('note')} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.medium, gap: space.small },
});

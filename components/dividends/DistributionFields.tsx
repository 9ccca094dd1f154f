import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';
import { Tappable } from '@/components/base/Tappable';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import type { DistributionForm } from '@/hooks/dividends/useDistributionForm';
import { palette, space } from '@/theme';

// Beyond this, a date needs the whole line.
const LARGE_TEXT = 1.2;

type OptionProps = { label: string; onPress?: () => void; children: ReactNode };

/** A field with a seldom-used choice beside it, which leaves room for the preview on a small phone. */
function WithOption({ label, onPress, children }: OptionProps): ReactElement {
  const isBeside = useWindowDimensions().fontScale <= LARGE_TEXT;
  return (
    <View style={isBeside && styles.line}>
      <View style={isBeside && styles.field}>{children}</View>
      {onPress && (
        <Tappable onPress={onPress} style={isBeside && styles.option}>
          <AppText kind="label" color={palette.accent}>
            {label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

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
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.medium },
  field: { flex: 2 },
  // Level with the input, beneath the field's label.
  option: { flex: 1, marginTop: space.large - space.hair },
});

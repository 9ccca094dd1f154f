import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useSettlementForm } from '@/hooks/dividends/useSettlementForm';
import type { ScreenProps } from '@/navigation/routes';

const WAYS = [
  { value: 'paid', label: 'Paid' },
  { value: 'waived', label: 'Waived' },
];

export function SettleScreen(props: ScreenProps<'Settle'>): ReactElement {
  const { form, heading, summary, basis, save } = useSettlementForm(props);
  const { returned } = props.route.params;
  return (
    <FormPage
      title={returned ? 'Returned Payment' : 'Settle'}
      onBack={props.navigation.goBack}
      onSave={save}
      {...form.status}
    >
      <Surface>
        <AppText muted>{heading}</AppText>
        {summary.map((line) => (
          <AppText key={line} kind="strong">
            {line}
          </AppText>
        ))}
        {basis && (
          <AppText kind="small" muted>
            {basis}
          </AppText>
        )}
      </Surface>
      {!returned && (
        <Segments
          label="Record as"
          showsLabel
          options={WAYS}
          value={form.texts.how}
          onChange={(how) => form.set('how', how)}
        />
      )}
      <Surface>
        {!!returned && <TextField label="Amount that came back" kind="amount" field={form.field('amount')} />}
        <DateField label="Date" field={form.field('date')} />
        <TextField label="Note" optional kind="phrase" field={form.field('note')} />
      </Surface>
    </FormPage>
  );
}

import { useMemo, useState, type ReactElement } from 'react';

import { Card, CardSection } from '@/components/base/Card';
import { Chooser } from '@/components/base/Chooser';
import { Row } from '@/components/base/Row';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { WithOption } from '@/components/form/WithOption';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { DistributionForm } from '@/hooks/dividends/useDistributionForm';
import { currenciesUsed } from '@/services/register';

export function DistributionFields({
  form,
  isByRate,
  currency,
  amountHint,
  alreadyPaid,
}: DistributionForm): ReactElement {
  const { field, texts, set } = form;
  const state = useRegisterState();
  const currencies = useMemo(() => currenciesUsed(state), [state]);
  const [asksPaymentDate, setAsksPaymentDate] = useState(texts.paymentDate !== '');
  const amount = isByRate ? 'rate' : 'pool';

  function togglePaid(): void {
    set('isPaid', alreadyPaid ? '' : 'yes');
    if (!alreadyPaid && !texts.paymentDate) setAsksPaymentDate(true);
  }

  return (
    <Card>
      <CardSection>
        <WithOption
          label="Add a payment date"
          onPress={asksPaymentDate ? undefined : () => setAsksPaymentDate(true)}
        >
          <DateField label="Record date" hint="Who holds then is paid" field={field('recordDate')} />
        </WithOption>
        <WithOption
          label={isByRate ? 'Enter the pool instead' : 'Use a rate per share'}
          onPress={() => set('declaredAs', isByRate ? 'pool' : 'rate')}
        >
          <TextField
            key={amount}
            label={isByRate ? 'Rate per share' : 'Pool amount'}
            kind="amount"
            hint={amountHint}
            field={field(amount)}
          />
        </WithOption>
        <TextField label="Note" optional kind="phrase" field={field('note')} />
      </CardSection>
      {currencies.length > 1 && (
        <Chooser
          asRow
          label="Currency"
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={(code) => set('currency', code)}
        />
      )}
      {alreadyPaid !== undefined && <Row title="Already paid" checked={alreadyPaid} onPress={togglePaid} />}
      {asksPaymentDate && (
        <CardSection>
          <DateField
            label="Payment date"
            optional
            allowsFuture={!alreadyPaid}
            hint={alreadyPaid ? 'When it was paid, if after the record date' : 'When it falls due'}
            field={field('paymentDate')}
          />
        </CardSection>
      )}
    </Card>
  );
}

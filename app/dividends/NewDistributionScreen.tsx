import { useMemo, useState, type ReactElement } from 'react';

import { Button, TextButton } from '@/components/base/Button';
import { Card, CardSection } from '@/components/base/Card';
import { Chooser } from '@/components/base/Chooser';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { PayoutRow, PayoutTotal } from '@/components/dividends/PayoutRow';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useDistributionForm } from '@/hooks/dividends/useDistributionForm';
import {
  currenciesUsed,
  describeFutureEntries,
  describePerShare,
  describeRefusal,
  explainLine,
  isSavedAlready,
  previewLine,
} from '@/services/register';
import { fromUnits } from '@/services/rules';

const SAVED_ALREADY = 'This pool is saved already for this record date. You can still confirm.';

export function NewDistributionScreen(): ReactElement {
  const state = useRegisterState();
  const { marks, minor, readsAs } = useFigures();
  const { form, preview, obstacle, confirm } = useDistributionForm();
  const { field, set, texts, understood } = form;
  const [explained, setExplained] = useState<number>();
  const currencies = useMemo(() => currenciesUsed(state), [state]);
  const [currency, isPaid, isByRate] = [understood('currency'), understood('isPaid'), texts.basis === 'rate'];
  const amountHint = preview?.rate
    ? `${describePerShare(preview, marks)} a share makes a pool of ${minor(preview.poolMinor, preview)}`
    : preview && readsAs(texts.amount, fromUnits(preview.poolMinor, preview.currencyDecimals), currency);
  const notice =
    preview && isSavedAlready(preview)
      ? SAVED_ALREADY
      : describeFutureEntries(state.transactions, today(), marks);

  function switchBasis(): void {
    set('basis', isByRate ? 'pool' : 'rate');
    if (texts.amount) set('amount', '');
  }

  function rowFor(_holding: unknown, index: number): ReactElement {
    const [line, isOpen] = [previewLine(preview!, index), index === explained];
    const working = [isOpen && explainLine(preview!, line, marks)];
    const toggle = (): void => setExplained(isOpen ? undefined : index);
    return <PayoutRow line={line} unit={preview!} lines={working} expanded={isOpen} onPress={toggle} />;
  }

  const fields = (
    <Card>
      <CardSection>
        <DateField
          label="Record date"
          hint="Whoever holds shares on this day is paid"
          field={field('recordDate')}
        />
        <TextField
          label={isByRate ? 'Rate per share' : 'Pool amount'}
          kind="amount"
          hint={amountHint ?? `In ${currency}`}
          option={
            <TextButton label={isByRate ? 'Use a pool' : 'Use a rate per share'} onPress={switchBasis} />
          }
          field={field('amount')}
        />
        <DateField
          label="Payment date"
          optional
          allowsFuture={!isPaid}
          hint={isPaid ? 'When it was paid, if after the record date' : undefined}
          field={field('paymentDate')}
        />
        <TextField label="Note" optional kind="phrase" field={field('note')} />
      </CardSection>
      {currencies.length > 1 && (
        <Chooser
          asRow
          label="Currency"
          options={currencies}
          value={currency}
          onChange={(code) => set('currency', code)}
        />
      )}
      {isPaid !== undefined && (
        <Row title="Already paid" checked={isPaid} onPress={() => set('isPaid', isPaid ? '' : 'yes')} />
      )}
    </Card>
  );

  return (
    <Page
      title="New Distribution"
      refusal={form.status.refusal}
      notice={obstacle ? describeRefusal(obstacle, state, marks) : notice}
      footer={<Button label="Confirm" disabled={!!obstacle} onPress={confirm} />}
    >
      <RecordList
        header={fields}
        items={preview?.holdings ?? []}
        keyOf={({ holder }) => holder.id}
        rowFor={rowFor}
        footer={
          preview && (
            <Card>
              <PayoutTotal terms={preview} />
            </Card>
          )
        }
      />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Surface } from '@/components/base/Surface';
import { PayoutRow, PayoutTotal, RoundingRule } from '@/components/dividends/PayoutRow';
import { DateField } from '@/components/form/DateField';
import { FormScroller } from '@/components/form/FormScroller';
import { TextField } from '@/components/form/TextField';
import type { ScreenProps } from '@/navigation/routes';
import { useDistributionForm } from '@/hooks/useDistributionForm';
import { useFigures } from '@/hooks/useFigures';
import { previewLine } from '@/services/register';

export function NewDistributionScreen(props: ScreenProps<'NewDistribution'>): ReactElement {
  const { form, currency, preview, obstacle, confirm } = useDistributionForm(props);
  const { minor } = useFigures();
  const { field, status } = form;
  const payouts = obstacle ? undefined : preview;

  return (
    <Page
      title="New Distribution"
      onBack={props.navigation.goBack}
      footer={
        <>
          {payouts && <PayoutTotal terms={payouts} />}
          {obstacle && <Notice tone="amber" text={obstacle} />}
          {status.refusal && <Notice tone="red" {...status.refusal} />}
          <Button label="Confirm" disabled={obstacle !== undefined} onPress={confirm} />
        </>
      }
    >
      <RecordList
        renderScrollComponent={FormScroller}
        header={
          <>
            <Surface>
              <DateField label="Record date" field={field('recordDate')} />
              <TextField
                label="Pool amount"
                kind="amount"
                hint={preview ? `Reads as ${minor(preview.poolMinor, preview)}` : `In ${currency}`}
                field={field('pool')}
              />
              <TextField label="Note" optional kind="prose" field={field('note')} />
            </Surface>
            {payouts && <RoundingRule terms={payouts} />}
          </>
        }
        items={payouts?.holdings ?? []}
        keyOf={({ holder }) => holder.id}
        rowFor={(_, index) => <PayoutRow line={previewLine(payouts!, index)} terms={payouts!} />}
      />
    </Page>
  );
}

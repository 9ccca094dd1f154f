import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Surface';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import type { ScreenProps } from '@/navigation/routes';
import { useShareholderForm } from '@/hooks/useShareholderForm';

export function ShareholderFormScreen(props: ScreenProps<'ShareholderForm'>): ReactElement {
  const { form, isNew, namesakeNotice, offeredNumber, save, saveAndAdd } = useShareholderForm(props);
  const { field } = form;

  return (
    <FormPage
      title={isNew ? 'New Shareholder' : 'Edit Shareholder'}
      onBack={props.navigation.goBack}
      onSave={save}
      onSaveAndAdd={saveAndAdd}
      {...form.status}
    >
      <Surface>
        <TextField
          label="Name"
          kind="name"
          autoFocus={isNew}
          hint={namesakeNotice}
          field={field('name')}
          next={field('registrationNumber')}
        />
        <TextField
          label="Registration number"
          kind="code"
          field={field('registrationNumber')}
          next={field('email')}
        />
        {offeredNumber && (
          <Button
            look="quiet"
            label={`Use ${offeredNumber}`}
            onPress={() => form.set('registrationNumber', offeredNumber)}
          />
        )}
        <TextField label="Email" optional kind="email" field={field('email')} next={field('notes')} />
        <TextField label="Notes" optional kind="prose" field={field('notes')} />
      </Surface>
    </FormPage>
  );
}

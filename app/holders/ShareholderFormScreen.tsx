import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useShareholderForm } from '@/hooks/holders/useShareholderForm';
import type { ScreenProps } from '@/navigation/routes';
import { isolated } from '@/services/register';

const OLD_NAME_CHOICES = [
  { value: 'keep', label: 'Keep as former name' },
  { value: 'drop', label: 'Don’t keep' },
];

export function ShareholderFormScreen(props: ScreenProps<'ShareholderForm'>): ReactElement {
  const { form, isNew, replacedName, nameNotice, numberNotice, removalNote, merge, save, saveAndAdd } =
    useShareholderForm(props);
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
          hint={nameNotice}
          field={field('name')}
          next={field('registrationNumber')}
        />
        {replacedName && (
          <FieldFrame label={`Old name: ${isolated(replacedName)}`}>
            <Segments
              label="Old name"
              options={OLD_NAME_CHOICES}
              value={form.texts.oldName}
              onChange={(choice) => form.set('oldName', choice)}
            />
          </FieldFrame>
        )}
        <TextField
          label="Registration number"
          kind="code"
          hint={numberNotice}
          selectTextOnFocus={isNew}
          field={field('registrationNumber')}
          next={field('email')}
        />

        <TextField label="Email" optional kind="email" field={field('email')} next={field('address')} />
        <TextField label="Address" optional kind="lines" field={field('address')} />
        {!isNew && (
          <TextField
            label="Former names"
            optional
            kind="lines"
            hint="One to a line. Search finds them too."
            field={field('formerNames')}
          />
        )}
        <TextField label="Notes" optional kind="prose" field={field('notes')} />
      </Surface>
      {merge && <Button look="quiet" label="Merge into another" onPress={merge} />}
      {removalNote && (
        <AppText kind="small" muted>
          {removalNote}
        </AppText>
      )}
    </FormPage>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Surface } from '@/components/base/Card';
import { Segments } from '@/components/base/Segments';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useShareholderForm } from '@/hooks/holders/useShareholderForm';
import type { ScreenProps } from '@/navigation/routes';
import { isolated } from '@/services/register';
import { isRename } from '@/services/rules';

export function ShareholderFormScreen(props: ScreenProps<'ShareholderForm'>): ReactElement {
  const { form, original, nameNotice, numberNotice, save, saveAndAdd } = useShareholderForm(props);
  const { field, texts } = form;
  const isNew = !original;

  const keepOrDrop = (name: 'oldName' | 'oldNumber', noun: string, now: string, old = now): ReactNode =>
    isRename(old, now) && (
      <FieldFrame label={`Old ${noun}: ${isolated(old)}`}>
        <Segments
          label={`Old ${noun}`}
          options={{ keep: `Keep as former ${noun}`, drop: 'Don’t keep' }}
          value={texts[name]}
          onChange={(choice) => form.set(name, choice)}
        />
      </FieldFrame>
    );

  return (
    <FormPage
      title={isNew ? 'New Shareholder' : 'Edit Shareholder'}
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
        {keepOrDrop('oldName', 'name', texts.name, original?.name)}
        <TextField
          label="Registration number"
          kind="code"
          hint={numberNotice}
          selectTextOnFocus={isNew}
          field={field('registrationNumber')}
          next={field('email')}
        />
        {keepOrDrop('oldNumber', 'number', texts.registrationNumber, original?.registrationNumber)}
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
        {!!original?.formerNumbers?.length && (
          <TextField
            label="Former numbers"
            optional
            kind="lines"
            hint="One to a line"
            field={field('formerNumbers')}
          />
        )}
        <TextField label="Notes" optional kind="prose" field={field('notes')} />
      </Surface>
    </FormPage>
  );
}

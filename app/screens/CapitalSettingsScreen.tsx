import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import type { ScreenProps } from '@/navigation/routes';
import { useCapitalForm } from '@/hooks/useCapitalForm';
import { useFigures } from '@/hooks/useFigures';
import { findCurrency } from '@/services/rules';

export function CapitalSettingsScreen(props: ScreenProps<'CapitalSettings'>): ReactElement {
  const { navigation } = props;
  const { form, isFirstRun, capitalHint, parHint, authorized, save } = useCapitalForm(props);
  const { count } = useFigures();
  const { field, texts } = form;

  return (
    <FormPage
      title="Capital Settings"
      onBack={isFirstRun ? undefined : navigation.goBack}
      onSave={save}
      {...form.status}
    >
      {isFirstRun && (
        <AppText muted>
          Start your share register with the company’s capital. You can change it later.
        </AppText>
      )}
      <Surface>
        <TextField
          label="Company name"
          optional
          kind="name"
          field={field('companyName')}
          next={field('authorizedCapital')}
        />
        <ChoiceField
          label="Currency"
          field={field('currency')}
          shown={`${texts.currency} · ${findCurrency(texts.currency)?.name}`}
          onPress={() => navigation.navigate('CurrencyPicker', { current: texts.currency })}
        />
        <TextField
          label="Authorized capital"
          kind="amount"
          hint={capitalHint}
          field={field('authorizedCapital')}
          next={field('parValue')}
        />
        <TextField label="Par value per share" kind="amount" hint={parHint} field={field('parValue')} />
        <Fact label="Authorized shares" value={authorized === undefined ? '—' : count(authorized)} />
      </Surface>
      <AppText kind="small" muted>
        The register exists on this phone alone. Nothing is backed up or sent anywhere.
      </AppText>
    </FormPage>
  );
}

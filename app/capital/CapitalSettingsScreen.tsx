import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useFigures } from '@/hooks/base/useFigures';
import { useCapitalForm } from '@/hooks/capital/useCapitalForm';
import { useSpaceUsed } from '@/hooks/capital/useSpaceUsed';
import type { ScreenProps } from '@/navigation/routes';
import { findCurrency } from '@/services/rules';

const ONLY_COPY = 'The register exists on this phone alone. Nothing is backed up or sent anywhere.';
const NEW_PHONE =
  'A new phone: from Android 12, the system’s own phone-to-phone transfer can carry the register. On an iPhone it is left out of iCloud and of backups, so do not count on it moving. Check the register on the new phone before you wipe the old one.';

export function CapitalSettingsScreen(props: ScreenProps<'CapitalSettings'>): ReactElement {
  const { navigation } = props;
  const { form, isFirstRun, intro, capitalHint, parHint, authorized, save } = useCapitalForm(props);
  const spaceUsed = useSpaceUsed();
  const { count } = useFigures();
  const { field, texts } = form;

  return (
    <FormPage
      title="Capital Settings"
      onBack={isFirstRun ? undefined : navigation.goBack}
      onSave={save}
      smallPrint={
        <AppText kind="small" muted>
          {isFirstRun ? ONLY_COPY : `${ONLY_COPY}\n\n${NEW_PHONE}`}
        </AppText>
      }
      {...form.status}
    >
      {intro && <AppText muted>{intro}</AppText>}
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
      {spaceUsed && (
        <Surface>
          <Fact label="Space used" value={spaceUsed} />
          <AppText kind="small" muted>
            At the limit nothing more can be added. Deleting old distributions frees the most.
          </AppText>
        </Surface>
      )}
    </FormPage>
  );
}

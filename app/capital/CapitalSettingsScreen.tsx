import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { TextButton } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { Row } from '@/components/base/Row';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { CapitalFields } from '@/components/capital/CapitalFields';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { SetAsideData } from '@/components/recovery/SetAsideData';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useCapitalForm } from '@/hooks/capital/useCapitalForm';
import { useSpaceUsed } from '@/hooks/capital/useSpaceUsed';
import type { ScreenProps } from '@/navigation/routes';
import { describeCapital } from '@/services/register';

const ONLY_COPY = 'The register exists on this phone alone. Nothing is backed up or sent anywhere.';
const NEW_PHONE =
  'A new phone: from Android 12, the system’s own phone-to-phone transfer can carry the register. On an iPhone it is left out of iCloud and of backups, so do not count on it moving. Check the register on the new phone before you wipe the old one.';

const CHANGES = [
  { value: 'dated', label: 'From a date' },
  { value: 'correction', label: 'A correction' },
];

export function CapitalSettingsScreen(props: ScreenProps<'CapitalSettings'>): ReactElement {
  const { navigation } = props;
  const { form, intro, isChangeOfCapital, save } = useCapitalForm(props);
  const { capital } = useRegisterState();
  const spaceUsed = useSpaceUsed();
  const { marks } = useFigures();
  const { field, texts } = form;
  const isFirstRun = !capital;
  const isDated = texts.change === 'dated';

  return (
    <FormPage
      title="Capital Settings"
      onBack={isFirstRun ? undefined : navigation.goBack}
      onSave={save}
      summary={
        isChangeOfCapital
          ? isDated
            ? `In force from ${texts.effectiveFrom}. The old figures stay for the days before.`
            : 'A correction: the old figures are replaced.'
          : undefined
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
        <CapitalFields form={form} explains={isFirstRun} />
        {isChangeOfCapital && (
          <Segments
            label="This change is"
            options={CHANGES}
            value={texts.change}
            onChange={(change) => form.set('change', change)}
          />
        )}
        {isChangeOfCapital && isDated && <DateField label="In force from" field={field('effectiveFrom')} />}
      </Surface>
      {capital?.earlier
        ?.map((each) => (
          <Row
            key={each.replacedOn}
            title={`Before ${each.replacedOn}`}
            lines={[describeCapital(each, marks)]}
            onPress={() => navigation.navigate('EarlierCapital', { replacedOn: each.replacedOn })}
          />
        ))
        .reverse()}
      {capital && (
        <TextButton label="Add an earlier capital" onPress={() => navigation.navigate('EarlierCapital')} />
      )}
      {capital && <SetAsideData />}
      {spaceUsed && (
        <Surface>
          <Fact label="Space used" value={spaceUsed} />
          <AppText kind="small" muted>
            At the limit nothing more can be added. Deleting old distributions frees the most.
          </AppText>
        </Surface>
      )}
      <AppText kind="small" muted>
        {isFirstRun ? ONLY_COPY : `${ONLY_COPY}\n\n${NEW_PHONE}`}
      </AppText>
    </FormPage>
  );
}

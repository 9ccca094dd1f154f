import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Heading } from '@/components/base/Heading';
import { MoreMenu } from '@/components/base/Menu';
import { Row } from '@/components/base/Row';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { CapitalFields } from '@/components/capital/CapitalFields';
import { SpaceUsed } from '@/components/capital/SpaceUsed';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { SetAsideData } from '@/components/recovery/SetAsideData';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCapitalForm } from '@/hooks/capital/useCapitalForm';
import type { ScreenProps } from '@/navigation/routes';

const ONLY_COPY = 'The register exists on this phone alone. Nothing is backed up or sent anywhere.';
const NEW_PHONE =
  'A new phone: from Android 12, the system’s own phone-to-phone transfer may carry the register. On an iPhone it is left out of iCloud and of backups, so do not count on it moving. Check the register on the new phone before you wipe the old one.';

const KINDS = [
  { value: 'change', label: 'Capital changed' },
  { value: 'fix', label: 'Fix a mistake' },
];

export function CapitalSettingsScreen(props: ScreenProps<'CapitalSettings'>): ReactElement {
  const { navigation, route } = props;
  const { form, change, periods, isPreview, notice, save, remove } = useCapitalForm(props);
  const { capital, gaps } = useRegisterState();
  const { field, texts } = form;
  const opened = route.params?.period;
  const isToday = opened === undefined;
  const open = (period: number | 'earlier'): void => navigation.push('CapitalSettings', { period });
  const intro =
    gaps.length > 0
      ? `The capital settings were lost. ${periods.length > 0 ? 'Check these, which are the last in Corrections.' : 'Enter them again.'}`
      : 'Start with the company’s capital. You can change it later.';
  const action = isToday
    ? { label: 'Add an earlier capital', onPress: () => open('earlier') }
    : opened !== 'earlier' && { label: 'Remove this capital', dangerous: true, onPress: remove };
  const rows = periods.map(({ days, figures, overissue }, index) => (
    <Row
      key={days}
      title={days}
      lines={[figures, overissue]}
      {...(capital && !change && { icon: 'chevron-forward', onPress: () => open(index) })}
    />
  ));

  return (
    <FormPage
      {...form.status}
      title={isToday ? 'Capital Settings' : opened === 'earlier' ? 'Earlier capital' : 'Fix a mistake'}
      onBack={capital && navigation.goBack}
      action={capital && action && <MoreMenu items={[action]} />}
      onSave={save}
      notice={notice}
    >
      {!capital && <AppText muted>{intro}</AppText>}
      <Surface>
        {isToday && (
          <TextField
            label="Company name"
            optional
            kind="name"
            field={field('companyName')}
            next={field('authorizedCapital')}
          />
        )}
        <CapitalFields
          form={form}
          onPickCurrency={() => navigation.navigate('CurrencyPicker', { current: texts.currency })}
        />
        {isToday && change && (
          <Segments
            label="Why"
            options={KINDS}
            value={texts.kind}
            onChange={(kind) => form.set('kind', kind)}
          />
        )}
        {change?.date !== undefined && (
          <DateField
            label={opened === 'earlier' ? 'The next capital began on' : 'In force from'}
            field={field('date')}
          />
        )}
      </Surface>
      {periods.length > 1 && (
        <>
          <Heading text={isPreview ? 'After saving' : 'Capital history'} />
          <Card>{rows.reverse()}</Card>
        </>
      )}
      {capital && isToday && <SetAsideData />}
      {capital && isToday && <SpaceUsed />}
      {isToday && (
        <AppText kind="small" muted>
          {capital ? `${ONLY_COPY}\n\n${NEW_PHONE}` : ONLY_COPY}
        </AppText>
      )}
    </FormPage>
  );
}

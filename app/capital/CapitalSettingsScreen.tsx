import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/base/AppText';
import { Card, Surface } from '@/components/base/Card';
import { Fact } from '@/components/base/Fact';
import { Heading } from '@/components/base/Heading';
import { MoreMenu } from '@/components/base/Menu';
import { Row } from '@/components/base/Row';
import { Segments } from '@/components/base/Segments';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { StoredData } from '@/components/recovery/StoredData';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useCapitalForm } from '@/hooks/capital/useCapitalForm';
import type { ScreenProps } from '@/navigation/routes';
import { findCurrency } from '@/services/rules';

const ONLY_COPY = 'The register exists on this phone alone. Nothing is backed up or sent anywhere.';
const NEW_PHONE =
  'A new phone: from Android 12, the system’s own phone-to-phone transfer may carry the register. On an iPhone it is left out of iCloud and of backups, so do not count on it moving. Check the register on the new phone before you wipe the old one.';

const KINDS = { change: 'Capital changed', fix: 'Fix a mistake' };

export function CapitalSettingsScreen(props: ScreenProps<'CapitalSettings'>): ReactElement {
  const { navigation, route } = props;
  const { form, shares, change, periods, isPreview, notice, save, remove } = useCapitalForm(props);
  const { capital, gaps } = useRegisterState();
  const { field, texts } = form;
  const { count, readsAs } = useFigures();
  const currency = findCurrency(texts.currency);
  const echo = (name: 'authorizedCapital' | 'parValue'): string | undefined =>
    currency && readsAs(texts[name], form.understood(name), currency.code);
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
        <ChoiceField
          label="Currency"
          field={field('currency')}
          shown={currency && `${currency.code} · ${currency.name}`}
          onPress={() => navigation.navigate('CurrencyPicker', { current: texts.currency })}
        />
        <TextField
          label="Authorized capital"
          kind="amount"
          hint={echo('authorizedCapital') ?? 'An amount of money: the number of shares × par value'}
          field={field('authorizedCapital')}
          next={field('parValue')}
        />
        <TextField
          label="Par value per share"
          kind="amount"
          hint={echo('parValue') ?? 'The face value of one share, such as 1'}
          field={field('parValue')}
        />
        <Fact label="Authorized shares" value={shares ? count(shares) : '—'} />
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
      {capital && isToday && <StoredData />}
      {isToday && <Caption>{capital ? `${ONLY_COPY}\n\n${NEW_PHONE}` : ONLY_COPY}</Caption>}
    </FormPage>
  );
}

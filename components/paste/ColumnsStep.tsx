import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/base/Card';
import { Chooser } from '@/components/base/Chooser';
import { Heading } from '@/components/base/Heading';
import { pageContent } from '@/components/base/Page';
import { listOptions } from '@/components/base/Segments';
import { DateChooser } from '@/components/form/DateChooser';
import type { StepProps } from '@/hooks/paste/usePaste';
import { settingsOf, withMeaning } from '@/services/register';
import { describeSheetRow, excerpt, isFor, MEANING_NAMES, type Meaning } from '@/services/rules';
import { space } from '@/theme';

export function Settings({ plan, form, onlyUnset }: StepProps & { onlyUnset?: true }): ReactNode {
  const settings = settingsOf(plan).filter(({ value }) => !onlyUnset || !value);
  const rows = settings.map(({ key, text, example, choices, value = '' }) => {
    const onChange = (chosen: string): void =>
      form.change((old) => ({ ...old, settings: { ...old.settings, [key]: chosen } }));
    const props = { asRow: true, label: text, lines: [example], value, onChange };
    if (!choices) return <DateChooser key={key} {...props} />;
    return <Chooser key={key} {...props} options={choices} />;
  });
  return rows.length > 0 && <Card>{rows}</Card>;
}

export function ColumnsStep(step: StepProps): ReactElement {
  const { plan, paste, form } = step;
  const { sheet, heading, columns } = plan.list;
  const options = Object.fromEntries(
    listOptions(MEANING_NAMES).filter(([value]) => isFor(paste.kind, value)),
  );
  const top = Object.fromEntries(sheet.rows.slice(0, 20).map((row) => [row.number, describeSheetRow(row)]));
  const rows = columns.map(({ name, samples, meaning }, place) => {
    const onChange = (chosen: Meaning): void =>
      form.change((old) => withMeaning(old, plan.list, place, chosen));
    const look = {
      asRow: true,
      label: name,
      lines: [excerpt([...new Set(samples)].slice(0, 3).join(' · '))],
    };
    return <Chooser key={place} {...look} options={options} value={meaning} onChange={onChange} />;
  });
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[pageContent, { paddingTop: space.small }]}>
      <Heading text="What is in each column?">
        <Chooser
          label="Heading row"
          options={{ 0: 'No heading', ...top }}
          value={String(heading?.number ?? 0)}
          shown={heading ? `Heading: row ${heading.number}` : 'No heading'}
          onChange={(row) => form.change((old) => ({ ...old, headingRow: Number(row), meanings: [] }))}
        />
      </Heading>
      <Card>{rows}</Card>
      <Settings {...step} />
    </ScrollView>
  );
}

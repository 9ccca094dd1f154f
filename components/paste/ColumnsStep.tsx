import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '@/components/base/Card';
import { Chooser } from '@/components/base/Chooser';
import { Heading } from '@/components/base/Heading';
import { pageContent } from '@/components/base/Page';
import { DateChooser } from '@/components/form/DateChooser';
import type { StepProps } from '@/hooks/paste/usePaste';
import { settingsOf, withMeaning } from '@/services/register';
import { describeSheetRow, excerpt, isFor, MEANING_NAMES, type Meaning } from '@/services/rules';
import { space } from '@/theme';

export const optionsOf = <Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export function Settings({ plan, form, onlyUnset }: StepProps & { onlyUnset?: true }): ReactNode {
  const settings = settingsOf(plan).filter(({ value }) => !onlyUnset || !value);
  const rows = settings.map(({ key, text, example, choices, value = '' }) => {
    const onChange = (chosen: string): void =>
      form.change((old) => ({ ...old, settings: { ...old.settings, [key]: chosen } }));
    const props = { asRow: true, label: text, lines: [example], value, onChange };
    if (!choices) return <DateChooser key={key} {...props} />;
    return <Chooser key={key} {...props} options={optionsOf(choices)} />;
  });
  return rows.length > 0 && <Card>{rows}</Card>;
}

export function ColumnsStep(step: StepProps): ReactElement {
  const { plan, paste, form } = step;
  const { sheet, heading, columns } = plan.list;
  const options = optionsOf(MEANING_NAMES).filter(({ value }) => isFor(paste.kind, value));
  const top = sheet.rows.slice(0, 20).map((row) => ({ value: row.number, label: describeSheetRow(row) }));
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
          options={[{ value: 0, label: 'No heading' }, ...top]}
          value={heading?.number ?? 0}
          shown={heading ? `Heading: row ${heading.number}` : 'No heading'}
          onChange={(headingRow) => form.change((old) => ({ ...old, headingRow, meanings: [] }))}
        />
      </Heading>
      <Card>{rows}</Card>
      <Settings {...step} />
    </ScrollView>
  );
}

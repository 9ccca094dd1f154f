import type { ReactElement } from 'react';

import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldPair } from '@/components/form/FieldPair';
import { useToday } from '@/hooks/base/useToday';
import { recentYears, type Period } from '@/services/rules';

const YEARS = [
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
] as const;

type Props = { period: Period; errors: Partial<Period>; onChange(period: Period): void };

export function PeriodPicker({ period, errors, onChange }: Props): ReactElement {
  const today = useToday();
  const years = recentYears(today);
  const chosen = YEARS.find(
    ({ value }) => years[value].from === period.from && years[value].to === period.to,
  );

  const dateField = (end: keyof Period, label: string): ReactElement => (
    <FieldFrame label={label} error={errors[end]}>
      <DateInput
        allowsFuture
        label={label}
        value={period[end]}
        today={today}
        error={errors[end]}
        onChange={(date) => onChange({ ...period, [end]: date })}
      />
    </FieldFrame>
  );

  return (
    <>
      <Segments
        label="Period"
        options={YEARS}
        value={chosen?.value ?? 'other'}
        onChange={(year) => year !== 'other' && onChange(years[year])}
      />
      <Surface>
        <FieldPair>
          {dateField('from', 'First day')}
          {dateField('to', 'Last day')}
        </FieldPair>
      </Surface>
    </>
  );
}

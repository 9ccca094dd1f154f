import type { ReactElement } from 'react';

import { Surface } from '@/components/base/Surface';
import { DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldPair } from '@/components/form/FieldPair';
import { useToday } from '@/hooks/base/useToday';
import type { StatementView } from '@/hooks/statement/useStatement';
import type { Period } from '@/services/rules';

export function PeriodFields({ period, errors, setPeriod }: StatementView): ReactElement {
  const today = useToday();
  const dateField = (end: keyof Period, label: string): ReactElement => (
    <FieldFrame label={label} error={errors[end]}>
      <DateInput
        allowsFuture
        label={label}
        value={period[end]}
        today={today}
        error={errors[end]}
        onChange={(date) => setPeriod({ ...period, [end]: date })}
      />
    </FieldFrame>
  );
  return (
    <Surface>
      <FieldPair>
        {dateField('from', 'First day')}
        {dateField('to', 'Last day')}
      </FieldPair>
    </Surface>
  );
}

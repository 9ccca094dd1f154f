import type { ReactElement } from 'react';

import { useToday } from '@/hooks/base/useToday';
import { LIMITS } from '@/services/rules';
import { palette, typography } from '@/theme';

import type { DateInputProps } from './DateInput';
import { fieldBox } from './FieldFrame';

// Without a maximum, the browser takes a year of six digits.
const LAST_DATE = '9999-12-31';

export function DateInput(props: DateInputProps): ReactElement {
  const { label, value, allowsFuture, error, onChange } = props;
  const today = useToday();
  const { paddingHorizontal, ...box } = fieldBox(error);
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={LIMITS.earliestDate}
      max={allowsFuture ? LAST_DATE : today}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...box,
        ...typography.body,
        width: '100%',
        boxSizing: 'border-box',
        borderStyle: 'solid',
        paddingInline: paddingHorizontal,
        fontFamily: 'system-ui, sans-serif',
        color: palette.ink,
      }}
    />
  );
}

import type { ReactElement } from 'react';

import { LIMITS } from '@/services/rules';
import { palette, typography } from '@/theme';

import type { DateInputProps } from './DateInput';
import { fieldBox } from './FieldFrame';

export function DateInput({ label, value, today, error, onChange }: DateInputProps): ReactElement {
  const { paddingHorizontal, ...box } = fieldBox(error);
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={LIMITS.earliestDate}
      max={today}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...box,
        ...typography.body,
        boxSizing: 'border-box',
        borderStyle: 'solid',
        paddingInline: paddingHorizontal,
        fontFamily: 'system-ui, sans-serif',
        color: palette.ink,
      }}
    />
  );
}

import type { ReactElement } from 'react';

import { useField, type FieldHandle } from '@/hooks/useField';
import { useToday } from '@/hooks/useToday';

import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';

export function DateField({
  field,
  label,
  hint,
}: {
  field: FieldHandle;
  label: string;
  hint?: string;
}): ReactElement {
  const { value, error, onChange } = useField(field);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateInput label={label} value={value} today={useToday()} error={error} onChange={onChange} />
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';

import { IconButton } from '@/components/base/Button';
import { useField, type FieldHandle } from '@/hooks/form/useField';

import { DateInput } from './DateInput';
import { FieldFrame, type FieldWords } from './FieldFrame';

type Props = FieldWords & { field: FieldHandle; allowsFuture?: boolean };

/** An optional date is '' while there is none. */
export function DateField({ field, allowsFuture, ...words }: Props): ReactElement {
  const { label, optional } = words;
  const { value, error, refusal, onChange, frameRef } = useField(field, label);
  const clear = optional && value !== '' && (
    <IconButton label={`Clear ${label.toLowerCase()}`} icon="close-circle" onPress={() => onChange('')} />
  );
  return (
    <FieldFrame option={clear} {...words} frameRef={frameRef} refusal={refusal} error={error}>
      <DateInput label={label} value={value} allowsFuture={allowsFuture} error={error} onChange={onChange} />
    </FieldFrame>
  );
}

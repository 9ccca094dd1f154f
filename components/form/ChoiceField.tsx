import type { ReactElement } from 'react';

import { useField, type FieldHandle } from '@/hooks/form/useField';

import { ChoiceBox } from './ChoiceBox';
import { FieldFrame } from './FieldFrame';

type Props = { field: FieldHandle; label: string; shown?: string; hint?: string; onPress(): void };

export function ChoiceField({ field, label, shown, hint, onPress }: Props): ReactElement {
  const { error, refusal, frameRef } = useField(field, label);
  return (
    <FieldFrame frameRef={frameRef} refusal={refusal} label={label} hint={hint} error={error}>
      <ChoiceBox label={label} shown={shown} error={error} icon="chevron-forward" onPress={onPress} />
    </FieldFrame>
  );
}

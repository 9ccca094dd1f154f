import { useContext, useEffect, useEffectEvent, useRef, type Ref, type RefObject } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { HostInstance } from 'react-native';

import { RevealContext } from '@/contexts/RevealContext';
import { useTapGuard } from '@/contexts/TapGuard';
import { announce } from '@/contexts/Toast';
import type { RefusalWords } from '@/hooks/base/useCommands';

export type FormTexts = Record<string, string>;
export type FieldHandle = {
  control: Control<FormTexts>;
  name: string;
  focus(): void;
  /** Why Save was refused, where this field is the one to change. */
  refusal?: RefusalWords;
  /** Set by a Save that finds errors, until the topmost field with one has scrolled into view. */
  hasErrorToShowRef: RefObject<boolean>;
};

export const AT_ONCE = 'at-once';

type Field = {
  value: string;
  error?: string;
  refusal?: RefusalWords;
  onChange(text: string): void;
  onBlur(): void;
  attach(input: unknown): void;
  frameRef: Ref<HostInstance>;
};

/** A field's text and error. Half-typed text is no error yet, so most errors wait until the field is left. */
export function useField(
  { control, name, focus, refusal, hasErrorToShowRef }: FieldHandle,
  label: string,
): Field {
  const { field, fieldState, formState } = useController({ control, name });
  const { isSubmitted, submitCount } = formState;
  const { value, onBlur, ref } = field;
  const isDue = isSubmitted || fieldState.error?.type === AT_ONCE || (fieldState.isTouched && value !== '');
  const error = isDue ? fieldState.error?.message : undefined;

  const reveal = useContext(RevealContext);
  const frameRef = useRef<HostInstance>(null);
  const savesSeen = useRef(submitCount);
  const pointOut = useEffectEvent(() => {
    const followsSave = savesSeen.current !== submitCount;
    savesSeen.current = submitCount;
    // Effects run in the order of the screen, so the topmost error comes first.
    if (!error || (followsSave && !hasErrorToShowRef.current)) return;
    announce(`${label}: ${error}`);
    if (!followsSave) return;
    hasErrorToShowRef.current = false;
    reveal(frameRef.current!);
    focus();
  });
  useEffect(() => pointOut(), [error, submitCount]);
  useEffect(() => refusal && reveal(frameRef.current!), [refusal, reveal]);

  const guard = useTapGuard();
  // A read-only input would drop the keyboard, so keys are ignored instead.
  const onChange = (text: string): void => void (guard.current().isSaving || field.onChange(text));

  return { value, error, refusal, onChange, onBlur, attach: ref, frameRef };
}

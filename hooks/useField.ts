import { useController, type Control } from 'react-hook-form';

export type FormTexts = Record<string, string>;
export type FieldHandle = { control: Control<FormTexts>; name: string; focus(): void };

export const AT_ONCE = 'at-once';

type Field = {
  value: string;
  error?: string;
  onChange(text: string): void;
  onBlur(): void;
  attach(input: unknown): void;
};

/** A field's text and error. Half-typed text is no error yet, so most errors wait until the field is left. */
export function useField({ control, name }: FieldHandle): Field {
  const { field, fieldState, formState } = useController({ control, name });
  const { error, isTouched } = fieldState;
  const isDue = formState.isSubmitted || error?.type === AT_ONCE || (isTouched && field.value !== '');
  const { value, onChange, onBlur, ref } = field;
  return { value, error: isDue ? error?.message : undefined, onChange, onBlur, attach: ref };
}

import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { object, string } from 'yup';

import { useCommands, type RefusalWords, type RunOptions } from '@/hooks/base/useCommands';
import type { Command } from '@/services/register';
import { readFields, readNotes, type Readers, type Reading, type Texts } from '@/services/rules';

import { AT_ONCE, type FieldHandle, type FormTexts } from './useField';
import { useLeaveGuard } from './useLeaveGuard';

export type FormStatus = {
  /** Unless it stands beside a field. */
  refusal?: RefusalWords;
  /** How many records "Save and add another" has saved. */
  added: number;
  /** Nothing has been entered since the last of them. */
  isAwaitingNext: boolean;
  /** The field for why a record is being changed. */
  reasonField?(): FieldHandle;
};

export type RecordForm<Values> = {
  texts: Texts<Values>;
  field(name: keyof Values & string): FieldHandle;
  set(name: keyof Values & string, text: string): void;
  /** What a field's text is understood as, if it can be read. */
  understood<Name extends keyof Values>(name: Name): Values[Name] | undefined;
  /** Reads every field, and runs the command for the values. Without an `onDone`, the form then closes. */
  submit(commandFor: (values: Values) => Command | undefined, options: RunOptions): void;
  leave(navigate: () => void): void;
  /** Begins the next record. */
  startOver(texts: Texts<Values>): void;
  status: FormStatus;
};

type Reader = (text: string, texts: FormTexts) => Reading<unknown>;

const REASON = 'reasonForChange';

// Fields stay text for yup, whose own number type reads 0x10 as 16. The readers of the rules judge them.
function resolverFor(readers: Record<string, Reader>): Resolver<FormTexts> {
  const fields = Object.entries(readers).map(([name, read]) => [
    name,
    string().test((text, { parent, createError }) => {
      const reading = read(text ?? '', parent);
      // As a function, the message is safe from yup's own ${} templates.
      return (
        reading.ok ||
        createError({ message: () => reading.message, type: reading.atOnce ? AT_ONCE : 'unread' })
      );
    }),
  ]);
  return yupResolver(object(Object.fromEntries(fields))) as Resolver<FormTexts>;
}

/** What all forms share: text fields that yup validates, one save at a time, and a question before leaving. */
export function useRecordForm<Values>(
  initial: Texts<Values>,
  readers: Readers<Values>,
  { takesReason = false } = {},
): RecordForm<Values> {
  const { control, formState, getValues, handleSubmit, reset, setFocus, setValue, subscribe, trigger } =
    useForm<FormTexts>({
      defaultValues: { ...initial, [REASON]: '' },
      resolver: resolverFor({ ...(readers as Record<string, Reader>), [REASON]: readNotes }),
      reValidateMode: 'onSubmit',
      // It would follow the order of mounting, and pass over fields that take no focus.
      shouldFocusError: false,
    });
  const texts = useWatch({ control }) as Texts<Values>;
  const { refusal, clearRefusal, run } = useCommands();
  const leave = useLeaveGuard(formState.isDirty);
  const [added, setAdded] = useState(0);
  const hasErrorToShowRef = useRef(false);
  const refusedField = refusal?.field && refusal.field in readers ? refusal.field : undefined;

  // Fields depend on each other, so a change to one validates them all.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => {
          clearRefusal();
          void trigger();
        },
      }),
    [subscribe, trigger, clearRefusal],
  );

  async function prepare(commandFor: (values: Values) => Command | undefined): Promise<Command | undefined> {
    let command: Command | undefined;
    await handleSubmit(
      (valid) => {
        const values = readFields(readers, valid as Texts<Values>);
        if (values.ok) command = commandFor(values.value);
      },
      () => (hasErrorToShowRef.current = true),
    )();
    return command;
  }

  const field = (name: string): FieldHandle => ({
    control,
    name,
    focus: () => setFocus(name),
    refusal: name === refusedField ? refusal : undefined,
    hasErrorToShowRef,
  });

  return {
    texts,
    field,
    set: useCallback(
      (name, text) => setValue<string>(name, text, { shouldDirty: true, shouldTouch: true }),
      [setValue],
    ),
    understood(name) {
      const reading = readers[name](texts[name], texts);
      return reading.ok ? reading.value : undefined;
    },
    submit(commandFor, options) {
      const reason = readNotes(getValues(REASON));
      const onDone = (): void => leave();
      void run(() => prepare(commandFor), {
        reason: reason.ok ? reason.value : undefined,
        onDone,
        ...options,
      });
    },
    leave,
    startOver(next) {
      reset({ ...next, [REASON]: '' });
      setAdded((count) => count + 1);
    },
    status: {
      refusal: refusedField ? undefined : refusal,
      added,
      isAwaitingNext: added > 0 && !formState.isDirty,
      reasonField: takesReason ? () => field(REASON) : undefined,
    },
  };
}

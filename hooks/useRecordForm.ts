import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import { object, string } from 'yup';

import type { Command } from '@/services/register';
import { readFields, type Readers, type Reading, type Texts } from '@/services/rules';

import { useCommands, type RefusalWords, type RunOptions } from './useCommands';
import { AT_ONCE, type FieldHandle, type FormTexts } from './useField';
import { useLeaveGuard } from './useLeaveGuard';

export type RecordForm<Values> = {
  texts: Texts<Values>;
  field(name: keyof Values & string): FieldHandle;
  set(name: keyof Values & string, text: string): void;
  /** What a field's text is understood as, if it can be read. */
  understood<Name extends keyof Values>(name: Name): Values[Name] | undefined;
  /** Reads every field, and runs the command for the values. Errors stay beside their fields. */
  submit(commandFor: (values: Values) => Command | undefined, options: RunOptions): void;
  leave(navigate: () => void): void;
  /** Begins the next record, and says what was added. */
  startOver(texts: Texts<Values>, added: string): void;
  status: { busy: boolean; refusal?: RefusalWords; added?: { text: string } };
};

type Reader = (text: string, texts: FormTexts) => Reading<unknown>;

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
export function useRecordForm<Values>(initial: Texts<Values>, readers: Readers<Values>): RecordForm<Values> {
  const { control, formState, handleSubmit, reset, setFocus, setValue, subscribe, trigger } =
    useForm<FormTexts>({
      defaultValues: initial as FormTexts,
      resolver: resolverFor(readers as Record<string, Reader>),
      reValidateMode: 'onSubmit',
    });
  const texts = useWatch({ control }) as Texts<Values>;
  const { busy, refusal, clearRefusal, run } = useCommands();
  const leave = useLeaveGuard(formState.isDirty, busy);
  const [added, setAdded] = useState<{ text: string }>();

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
    await handleSubmit((valid) => {
      const values = readFields(readers, valid as Texts<Values>);
      if (values.ok) command = commandFor(values.value);
    })();
    return command;
  }

  return {
    texts,
    field: (name) => ({ control, name, focus: () => setFocus(name) }),
    set: useCallback(
      (name, text) => setValue<string>(name, text, { shouldDirty: true, shouldTouch: true }),
      [setValue],
    ),
    understood(name) {
      const reading = readers[name](texts[name], texts);
      return reading.ok ? reading.value : undefined;
    },
    submit: (commandFor, options) => void run(() => prepare(commandFor), options),
    leave,
    startOver(next, text) {
      reset(next as FormTexts);
      setAdded({ text });
    },
    status: { busy, refusal, added },
  };
}

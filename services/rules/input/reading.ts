/** `atOnce` marks an error that a form shows without waiting for the field to be left. */
export type Misreading = { ok: false; message: string; atOnce?: true };
export type Reading<T> = { ok: true; value: T } | Misreading;

export type FieldsReading<Values> = { ok: true; value: Values } | (Misreading & { field: string });
export type Texts<Values> = Record<keyof Values, string>;
/** One reader for each field of an input. Forms and commands share them. */
export type Readers<Values> = {
  [Field in keyof Values]-?: (text: string, texts: Texts<Values>) => Reading<Values[Field]>;
};

export const accept = <T>(value: T): Reading<T> => ({ ok: true, value });
export const reject = (message: string): Misreading => ({ ok: false, message });
export const rejectAtOnce = (message: string): Misreading => ({ ok: false, message, atOnce: true });

export function readFields<Values>(readers: Readers<Values>, texts: Texts<Values>): FieldsReading<Values> {
  const values = {} as Values;
  for (const field of Object.keys(readers) as (keyof Values & string)[]) {
    const reading = readers[field](texts[field], texts);
    if (!reading.ok) return { ...reading, field };
    values[field] = reading.value;
  }
  return { ok: true, value: values };
}

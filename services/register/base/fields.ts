// The fields of records as the log shows them, and how two versions of a record differ in words.
import type { Marks } from '@/services/rules';

import type { Edit } from './difference';
import type { RegisterState } from './state';
import { isolated } from './wording';

/** `isText` marks the user's own words, which are quoted and may be long. */
export type Field = Readonly<{ label: string; value?: string; isText?: boolean }>;
export type FieldChange = Readonly<{ label: string; before?: string; after?: string; isText?: boolean }>;

export type WordingContext = Readonly<{ state: RegisterState; marks: Marks }>;

/** A field's name in the log, or null to leave it out. Without `show`, its value is the user's own text. */
export type LoggedField<Item> = {
  label: string | null;
  show?(record: Item, context: WordingContext): string | undefined;
};

export type FieldTable<Item> = Record<keyof Item, LoggedField<Item>>;

export const NOT_LOGGED = { label: null };

const LONGEST_QUOTE = 80;

export function fieldsOf<Item>(
  table: Partial<FieldTable<Item>>,
  record: Item,
  context: WordingContext,
): Field[] {
  return (Object.keys(table) as (keyof Item)[]).flatMap((name) => {
    const { label, show } = table[name]!;
    if (!label) return [];
    const value = show ? show(record, context) : [record[name]].flat().join('; ');
    return [{ label, value: value || undefined, isText: !show }];
  });
}

export function changesBetween<Item>(
  table: FieldTable<NoInfer<Item>>,
  { before, after }: Edit<Item>,
  context: WordingContext,
): FieldChange[] {
  const now = fieldsOf(table, after, context);
  return fieldsOf(table, before, context)
    .map(({ label, value, isText }, index) => ({ label, before: value, after: now[index].value, isText }))
    .filter((change) => change.before !== change.after);
}

/** Text too long for a line of the log. Cutting it short could hide the very part that changed. */
export const isLongChange = ({ before = '', after = '', isText }: FieldChange): boolean =>
  !!isText && Math.max(before.length, after.length) > LONGEST_QUOTE;

const quoted = (text: string): string => `“${isolated(text.replace(/\n/g, ' / '))}”`;

/** "Quantity 50 → 500". */
export function describeChange(change: FieldChange): string {
  const { label, before, after, isText } = change;
  if (!isText) return `${label} ${before ?? '(none)'} → ${after ?? '(none)'}`;
  const summary = `${label} ${before && after ? 'changed' : after ? 'added' : 'removed'}`;
  if (isLongChange(change)) return summary;
  const texts = [before, after].flatMap((text) => (text ? quoted(text) : []));
  return texts.length === 2 ? `${label} ${texts.join(' → ')}` : `${summary}: ${texts[0]}`;
}

/** What the log shows of one item. */
export type LogEntryParts = {
  title: string;
  /** The record that it was about. */
  subject?: string;
  remarks?: readonly (string | false)[];
  changes?: readonly FieldChange[];
  details?: readonly Field[];
};

// A paste read in one call, with the columns as first guessed. With no one to answer, a question is a refusal.
import { accept, reject, type Reading } from '../input';
import { finished, type Work } from '../work';
import { MAY_BE_CUT } from './ending';
import type { PastedEntry } from './entryRow';
import type { PastedHolder } from './holderRow';
import { openList, type PastedList, type PasteOptions } from './list';
import type { ListKind } from './meanings';
import { oldestFirst } from './order';
import { askAboutProblems, faultOfList, readEntryList, readHolderList, type ListReading } from './reading';

function readAsGuessed<Record>(
  kind: ListKind,
  read: (list: PastedList, options: PasteOptions) => Work<ListReading<Record>>,
  text: string,
  options: PasteOptions,
): Reading<readonly Record[]> {
  const list = openList(kind, text, options.marks);
  if (!list.ok) return list;
  const reading = finished(read(list.value, options));
  askAboutProblems(reading);
  // Length alone casts doubt only on text that came through a clipboard.
  const asked = reading.context.questions.all().filter((question) => question.text !== MAY_BE_CUT.text);
  const words = asked.flatMap((question) => [
    question.text,
    question.advice,
    ...question.cases.map(({ subject }) => subject.describe()),
  ]);
  const message = faultOfList(reading) ?? words.filter(Boolean).join('\n');
  return message ? reject(message) : accept(reading.records);
}

export function readPastedHolders(text: string, options: PasteOptions): Reading<PastedHolder[]> {
  const records = readAsGuessed('holders', readHolderList, text, options);
  return records.ok ? accept(records.value.map(({ value }) => value)) : records;
}

/** Oldest first, with the parties as written. */
export function readPastedEntries(text: string, options: PasteOptions): Reading<PastedEntry[]> {
  const records = readAsGuessed('entries', readEntryList, text, options);
  return records.ok
    ? accept(oldestFirst(records.value).map(({ value }) => ({ ...value, type: value.type! })))
    : records;
}

// A paste read in one call, with the columns as first guessed.
import { accept, reject, type Reading } from '../input';
import { finished, type Work } from '../work';
import type { PastedEntry } from './entryRow';
import type { PastedHolder } from './holderRow';
import { columnName } from './layout';
import { isRecord } from './lines';
import { openList, type PastedList, type PasteOptions } from './list';
import type { ListKind } from './meanings';
import { oldestFirst, readEntryList, readHolderList, type ListReading } from './reading';
import type { RowProblem } from './row';
import { excerpt, type SheetRow } from './sheet';

/** A problem with its cell: `Shares “12.5”: Shares are whole numbers`. */
export function describeProblem(
  { layout }: PastedList,
  row: SheetRow,
  { column, cause }: RowProblem,
): string {
  if (column === undefined) return cause;
  const cell = row.cells[column] ?? '';
  return `${columnName(layout, column)} ${cell ? `“${excerpt(cell)}”` : 'is empty'}: ${cause}`;
}

function readAsGuessed<Value>(
  kind: ListKind,
  read: (list: PastedList, options: PasteOptions) => Work<ListReading<Value>>,
  text: string,
  options: PasteOptions,
): Reading<{ value: Value }[]> {
  const list = openList(kind, text, options);
  if (!list.ok) return list;
  const { lines, problems } = finished(read(list.value, options));
  const messages = problems.concat(
    lines.flatMap(({ row, problems: found }) =>
      found.map((problem) => `Row ${row.number}: ${describeProblem(list.value, row, problem)}`),
    ),
  );
  return messages.length > 0 ? reject(messages.join('\n')) : accept(lines.filter(isRecord));
}

export function readPastedHolders(text: string, options: PasteOptions): Reading<PastedHolder[]> {
  const lines = readAsGuessed('holders', readHolderList, text, options);
  return lines.ok ? accept(lines.value.map(({ value }) => value)) : lines;
}

/** Oldest first, with the parties as written. */
export function readPastedEntries(text: string, options: PasteOptions): Reading<PastedEntry[]> {
  const lines = readAsGuessed('entries', readEntryList, text, options);
  return lines.ok ? accept(oldestFirst(lines.value).map(({ value }) => value)) : lines;
}

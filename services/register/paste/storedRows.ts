// Which pasted transactions the register has already. Each stored entry stands for one row, so equal rows all count.
import {
  describeSheetRow,
  groupedBy,
  KEEP,
  partiesOf,
  type Movement,
  type ShareTransaction,
  type Topic,
} from '@/services/rules';

import { describeEntry } from '../ledger/wording';
import type { Planning } from './changes';
import type { EntryCandidate } from './entries';

// Rows are compared with these one by one.
const MOST_CHANGED = 200;

const MAY_BE_STORED: Topic = {
  text: 'Is this a transaction that was pasted before, and mended or corrected?',
  choices: { stored: 'The register has it', [KEEP]: 'Add it as another' },
};

const termsOf = (type: string | undefined, { date, quantity }: Movement): string =>
  `${date} ${type} ${quantity}`;
const keyOf = (type: string | undefined, each: Movement): string =>
  `${termsOf(type, each)} ${each.fromShareholderId} ${each.toShareholderId}`;

/** In how many of the things that can be read a row differs from an entry. */
function countDifferences(row: EntryCandidate, entry: ShareTransaction): number {
  const fields = ['date', 'quantity', 'fromShareholderId', 'toShareholderId'] as const;
  const differing = fields.filter((field) => row[field] && row[field] !== entry[field]).length;
  return differing || Number(!!row.value.type && row.value.type !== entry.type);
}

export function markStoredRows({ state, context, changes }: Planning, rows: readonly EntryCandidate[]): void {
  if (state.transactions.length === 0) return;
  const dates = new Set(rows.map(({ date }) => date));
  const onDates = state.transactions.filter(({ date }) => dates.has(date));
  const equals = groupedBy(onDates, (entry) => keyOf(entry.type, entry));
  const claimed = new Set<ShareTransaction>();
  const others = rows.filter((row) => {
    const entry = !row.line.isKept && equals.get(keyOf(row.value.type, row))?.pop();
    if (entry) claimed.add(entry);
    return !(row.line.isStored = !!entry);
  });

  // Where a list repeats a batch, the batch's other entries may be its other rows, as they were mended.
  const batchIds = new Set([...claimed].map(({ batchId }) => batchId));
  const isUnclaimed = (entry: ShareTransaction): boolean => !!entry.batchId && !claimed.has(entry);
  const rest = state.transactions.filter((entry) => batchIds.has(entry.batchId) && isUnclaimed(entry));
  const changed = rest.length <= Math.min(others.length, MOST_CHANGED) ? rest : [];
  // A name that was pointed at a holder last time matches no one again.
  const underOtherNames = groupedBy(onDates.filter(isUnclaimed), (entry) => termsOf(entry.type, entry));

  for (const row of others) {
    const { line } = row;
    const differingIn = (count: number): ShareTransaction | undefined =>
      changed.find((entry) => isUnclaimed(entry) && countDifferences(row, entry) === count);
    const mended = line.problems.length > 0 ? differingIn(0) : undefined;
    const hasNewParty = partiesOf(row).some((id) => changes.holders.has(id));
    const entry =
      mended ??
      differingIn(1) ??
      (hasNewParty ? underOtherNames.get(termsOf(row.value.type, row))?.pop() : undefined);
    if (!entry || line.isKept || claimed.has(entry)) continue;
    const describe = (): string =>
      `${describeSheetRow(line.row)}\nStored: ${describeEntry(state, entry, context.options.marks)}`;
    const answer = mended ? 'stored' : line.ask(MAY_BE_STORED, { describe });
    if (answer !== KEEP) claimed.add(entry);
    line.isStored = answer === 'stored';
  }
}

// The shares that came with a list of holders stand for all that happened before that list was written.
import { KEEP, LEAVE_OUT, type Topic } from '@/services/rules';

import type { Planning } from './changes';
import type { EntryCandidate } from './entries';

const CHOICES = { [LEAVE_OUT]: 'Counted already: leave out', [KEEP]: 'Not counted: add' };
const ADVICE =
  'To keep the whole history instead, open one of the opening shares on Ledger, remove the whole batch, and paste the history first.';
const BEFORE_OPENING: Topic = {
  text: 'Do the opening shares count these transactions already?',
  advice: ADVICE,
  choices: CHOICES,
};
const BEFORE_PASTE: Topic = {
  text: 'Do the opening shares count these later transactions too?',
  advice: 'They happened before the list of holders was pasted.',
  choices: CHOICES,
};

export function askAboutOpeningShares({ state }: Planning, rows: readonly EntryCandidate[]): void {
  // A batch of unknown kind may be opening shares too.
  const otherKinds = new Set(
    state.batches.filter(({ kind }) => kind !== 'opening-balances').map(({ id }) => id),
  );
  const opening = state.transactions.filter(
    ({ type, batchId }) => type === 'issue' && batchId && !otherKinds.has(batchId),
  );
  if (opening.length === 0) return;
  const { date: latest, createdAt } = opening[opening.length - 1];
  const overlaps = rows.some(({ date }) => date <= latest);
  for (const { line, date } of rows) {
    if (line.isStored) continue;
    if (date <= latest) line.ask(BEFORE_OPENING);
    else if (overlaps && date <= createdAt.slice(0, date.length)) line.ask(BEFORE_PASTE);
  }
}

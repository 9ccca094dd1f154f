// All that the preview of a paste shows, and that Confirm saves.
import {
  cautionsAbout,
  excessOver,
  LIMITS,
  readEntryList,
  readHolderList,
  type Work,
} from '@/services/rules';

import { asBatch } from '../batches/commands';
import { andThen, refuse, type Command } from '../command';
import { describeTouched } from '../dividends/touched';
import { addHolders } from '../holders/commands';
import { addEntries } from '../ledger/commands';
import { describeRefusal } from '../refusalWording';
import type { RegisterState } from '../state';
import type { Draft, HolderRef, Paste, PasteLine } from './draft';
import { draftEntries } from './entries';
import { draftHolders } from './holders';
import { offerNumbers } from './numbers';
import { markShortfalls, trialEntries } from './trial';

export type RowStatus = 'problem' | 'added' | 'already' | 'left-out' | 'passed-over';

export type PastePlan = Readonly<
  Draft & {
    paste: Paste;
    state: RegisterState;
    /** The places of the lines, by what becomes of them. */
    rows: Readonly<Record<RowStatus, readonly number[]>>;
    offeredNumbers: readonly string[];
    cautions: readonly string[];
    issued: number;
    outstandingAfter: number;
    /** Where more would be issued than is authorized. */
    authorizedNeeded?: number;
    canSave: boolean;
  }
>;

export function statusOf({ row, problems, aside, already }: PasteLine): RowStatus {
  if (row.decision === 'left-out') return 'left-out';
  if (problems.length > 0) return 'problem';
  return aside ? 'passed-over' : already ? 'already' : 'added';
}

function* within<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) yield from + (to - from) * step.value;
  return step.value;
}

function* drafted(state: RegisterState, paste: Paste): Work<Draft> {
  const { kind, list, options } = paste;
  if (kind === 'holders') {
    const reading = yield* within(0, 0.7, readHolderList(list, options));
    return yield* within(0.7, 1, draftHolders(state, paste, reading));
  }
  const reading = yield* within(0, 0.6, readEntryList(list, options));
  const draft = yield* within(0.6, 0.9, draftEntries(state, paste, reading));
  const areDatesKnown = !draft.dateOrder || draft.dateOrder.dayFirst !== undefined;
  if (areDatesKnown) yield* within(0.9, 1, markShortfalls(state, paste, draft));
  return draft;
}

export function* planPaste(state: RegisterState, paste: Paste): Work<PastePlan> {
  const draft = yield* drafted(state, paste);
  const { lines, holders, entries, parties, problems } = draft;
  const offeredNumbers = offerNumbers(holders, state);
  yield 1;

  const rows: Record<RowStatus, number[]> = {
    problem: [],
    added: [],
    already: [],
    'left-out': [],
    'passed-over': [],
  };
  lines.forEach((line, index) => rows[statusOf(line)].push(index));
  const sums = { issue: 0, transfer: 0, buyback: 0 };
  entries.forEach(({ type, quantity }) => (sums[type] += quantity));
  const issuedAfter = state.position.issued + sums.issue;

  const { marks } = paste.options;
  if (issuedAfter > LIMITS.count) problems.push(describeRefusal({ rule: 'too-many-shares' }, state, marks));
  for (const [records, added] of [
    ['shareholders', holders],
    ['transactions', entries],
  ] as const) {
    if (state[records].length + added.length <= LIMITS[records]) continue;
    problems.push(describeRefusal({ rule: 'too-many', records }, state, marks));
  }
  const authorizedNeeded =
    excessOver(state.authorized, issuedAfter) > 0 && issuedAfter <= LIMITS.count ? issuedAfter : undefined;
  const isSettled =
    problems.length + rows.problem.length === 0 && parties.every(({ ref }) => ref !== undefined);
  return {
    ...draft,
    paste,
    state,
    rows,
    offeredNumbers,
    cautions: cautionsAbout(
      paste.list,
      rows.added.map((index) => lines[index].row),
      entries.map(({ line }) => lines[line].row),
    ).concat(describeTouched(state, [], trialEntries(draft), marks) ?? []),
    issued: sums.issue,
    outstandingAfter: state.position.outstanding + sums.issue - sums.buyback,
    authorizedNeeded,
    canSave: isSettled && authorizedNeeded === undefined && holders.length + entries.length > 0,
  };
}

/** Saves what the preview showed as one batch, or nothing. */
export function savePaste({ state: shown, holders, entries, canSave, paste }: PastePlan): Command {
  const addAll = asBatch(
    { kind: paste.kind === 'holders' ? 'opening-shares' : 'pasted-history' },
    (batchId) =>
      andThen(addHolders(holders, batchId), ({ recordIds }) => {
        const idOf = (ref?: HolderRef): string | undefined =>
          typeof ref === 'number' ? recordIds[ref] : ref;
        const details = entries.map((each) => ({
          ...each,
          fromShareholderId: idOf(each.from),
          toShareholderId: idOf(each.to),
        }));
        return addEntries(details, batchId);
      }),
  );
  return (state, phone) => {
    const isCurrent = (['capital', 'shareholders', 'transactions', 'corrections'] as const).every(
      (name) => state[name] === shown[name],
    );
    return canSave && isCurrent ? addAll(state, phone) : refuse({ rule: 'stale-preview' });
  };
}

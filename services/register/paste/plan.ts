// All that the preview of a paste shows, and that Confirm saves.
import {
  askAboutProblems,
  capitalOn,
  excessOver,
  faultOfList,
  isNewestFirst,
  LIMITS,
  Line,
  readEntryList,
  readHolderList,
  type PastedList,
  type PasteOptions,
  type PasteQuestion,
  type Position,
  type Work,
} from '@/services/rules';

import type { Refusal } from '../base/refusal';
import type { RegisterState } from '../base/state';
import { currenciesUsed } from '../capital/currencies';
import { describeRefusal } from '../corrections/refusalWording';
import { holderWithNumber } from '../holders/directory';
import { numbersToOffer } from '../holders/numbers';
import type { PasteChanges, Planning } from './changes';
import { planEntries } from './entries';
import { planHolders } from './holders';
import { positionSoFar, tryLedger } from './trial';

export type PastePlan = Planning &
  Readonly<{
    lines: readonly Line[];
    /** Open or answered. */
    questions: readonly PasteQuestion[];
    /** What no answer can mend. */
    faults: readonly string[];
    /** After the rows that are certain so far. */
    position: Position;
    offeredNumbers: readonly string[];
    isReversed: boolean;
    /** Where more would be issued than is authorized. */
    authorizedNeeded?: number;
    /** Nothing stands in the way, though there may be nothing to save. */
    isSettled: boolean;
    canSave: boolean;
  }>;

/** Gives each holder without a number the next one. The result is the numbers that were offered. */
function offerNumbers({ state, changes: { holders, edits } }: Planning, lines: readonly Line[]): string[] {
  const lacking = [...holders.values()].filter(({ registrationNumber }) => !registrationNumber);
  if (lacking.length === 0) return [];
  // A row that is left out now may be pasted later.
  const listed = lines.flatMap((line) => (line.aside ? [] : line.text('registrationNumber')));
  const given = [...edits.values(), ...holders.values()].map(
    ({ registrationNumber = '' }) => registrationNumber,
  );
  const numberAt = numbersToOffer(state, listed.concat(given));
  return lacking.map((holder, step) => (holder.registrationNumber = numberAt(step)));
}

function refusalsOf({ state, changes }: Planning, issued: number): Refusal[] {
  const counts = { shareholders: changes.holders.size, transactions: changes.entries.length };
  const refusals = (['shareholders', 'transactions'] as const)
    .filter((records) => state[records].length + counts[records] > LIMITS[records])
    .map((records): Refusal => ({ rule: 'too-many', records }));
  return issued > LIMITS.count ? [...refusals, { rule: 'too-many-shares' }] : refusals;
}

export function* planPaste(
  state: RegisterState,
  list: PastedList,
  environment: Pick<PasteOptions, 'marks' | 'today'>,
): Work<PastePlan> {
  const options: PasteOptions = {
    ...environment,
    currency: state.capital?.currency ?? '',
    currencies: currenciesUsed(state),
    currencyOn: (date) => capitalOn(state.capital!, date).currency,
    companyName: state.capital?.companyName,
    isHolderNumber: (cell) => !!holderWithNumber(state.shareholders, cell),
  };
  const reading =
    list.kind === 'holders' ? yield* readHolderList(list, options) : yield* readEntryList(list, options);
  const { context, lines } = reading;
  const changes: PasteChanges = { holders: new Map(), edits: new Map(), entries: [] };
  const planning = { state, context, changes };
  let troubled = new Set<string>();
  if ('holders' in reading) yield* planHolders(planning, reading);
  else troubled = yield* planEntries(planning, reading);

  const position = yield* tryLedger(planning, lines.some(({ isWaiting }) => isWaiting) ? 'all' : troubled);
  askAboutProblems(reading);
  const issued = changes.entries.reduce(
    (sum, { entry }) => sum + (entry.type === 'issue' ? entry.quantity : 0),
    state.position.issued,
  );
  const faults = refusalsOf(planning, issued)
    .map((refusal) => describeRefusal(refusal, state, environment.marks))
    .concat(faultOfList(reading) ?? []);
  const authorizedNeeded =
    excessOver(state.authorized, issued) > 0 && issued <= LIMITS.count ? issued : undefined;
  const isSettled = !!position && faults.length === 0 && !authorizedNeeded && !context.questions.hasOpen();
  return {
    ...planning,
    lines,
    questions: context.questions.all(),
    faults,
    position: position ?? positionSoFar(planning),
    offeredNumbers: offerNumbers(planning, lines),
    isReversed: !('holders' in reading) && isNewestFirst(reading.records.filter(({ value }) => value.date)),
    authorizedNeeded,
    isSettled,
    canSave: isSettled && changes.holders.size + changes.entries.length + changes.edits.size > 0,
  };
}

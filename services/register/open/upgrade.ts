// The one place that interprets what older versions stored. A step leaves a collection as it is if it is current.
import {
  byLedgerOrder,
  entriesOn,
  groupedBy,
  historyOf,
  insertInOrder,
  periodsOf,
  without,
  type Batch,
  type CapitalProfile,
  type Correction,
  type Ledger,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';

import { changedFields } from '../base/difference';
import type { Environment, RegisterState } from '../base/state';
import { entriesIn } from '../corrections/queries';
import { withFormerNumber } from '../holders/commands';
import { currentIdOf, holderById, identitiesIn } from '../holders/directory';
import { undoneIn, withPresentParties } from '../ledger/queries';
import { matchWaiting } from '../ledger/waiting';
import { upgradeDividends, upgradeLoggedDividends } from './upgradeDividends';

const isIncomplete = (item: Correction): boolean =>
  item.kind === 'entry-restored' ? !item.undoes : item.kind === 'entry-moved' && item.passedId === undefined;

/**
 * Before format 3, a restored entry did not name the deletion that it undid, which can only be its latest. Nor did
 * a move name the entry that it passed, which took its seq.
 */
function upgradeLog(state: RegisterState): RegisterState {
  if (!state.corrections.some(isIncomplete)) return state;
  const deletions = new Map<string, string>();
  const corrections = state.corrections.map((item): Correction => {
    if (item.kind === 'entry-deleted') deletions.set(item.before.id, item.id);
    if (item.kind === 'entry-restored' && !item.undoes)
      return { ...item, undoes: deletions.get(item.after.id) };
    if (item.kind !== 'entry-moved' || item.passedId !== undefined) return item;
    const passed = entriesOn(state.transactions, item.before.date).find(({ seq }) => seq === item.before.seq);
    return { ...item, passedId: passed?.id ?? '' };
  });
  return { ...state, corrections };
}

/** Before format 3, only the log kept a holder's former numbers. A holder whose list is stored, even empty, keeps it. */
function upgradeFormerNumbers(state: RegisterState): RegisterState {
  const { shareholders } = state;
  const changed = new Map<string, Shareholder>();
  for (const { id, registrationNumber } of identitiesIn(state.corrections)) {
    const stored = holderById(shareholders, currentIdOf(shareholders, id));
    if (!stored || stored.formerNumbers) continue;
    const holder = withFormerNumber(changed.get(stored.id) ?? stored, registrationNumber);
    if (holder !== stored) changed.set(holder.id, holder);
  }
  if (changed.size === 0) return state;
  return { ...state, shareholders: shareholders.map((holder) => changed.get(holder.id) ?? holder) };
}

/** Format 3 could have neighbouring capitals with equal figures, and kept the statement's period in the profile. */
function upgradeCapital(state: RegisterState): RegisterState {
  if (!state.capital) return state;
  const { id, companyName, updatedAt } = state.capital;
  const capital = { id, companyName, ...historyOf(periodsOf(state.capital)), updatedAt };
  return changedFields<CapitalProfile>(state.capital, capital).length > 0 ? { ...state, capital } : state;
}

/** Format 3 had notices only for lost transactions, and kept the entries that waited in the log. */
function upgradeGaps(state: RegisterState): RegisterState {
  if (state.gaps.every(({ collections }) => collections)) return state;
  const { corrections, transactions, waiting } = state;
  const log = corrections.slice(corrections.findLastIndex(({ kind }) => kind === 'ledger-mended') + 1);
  const undone = undoneIn(corrections);
  const removedBatches = log.flatMap((item) => (item.kind === 'batch-removed' && item.batchId) || []);
  const items = log.flatMap((item) => (item.kind === 'entry-deleted' && item.gapId ? item : []));
  const setAside = items
    .filter(({ id, before }) => !undone.has(id) && !removedBatches.includes(before.batchId ?? ''))
    .map(({ before }) => withPresentParties(state, before));

  // An entry that the user has entered again since must not return as well.
  const isNewer = ({ createdAt }: ShareTransaction): boolean => createdAt >= items[0]?.at;
  const enteredAgain = matchWaiting(
    { waiting: setAside.filter((entry) => !isNewer(entry)) },
    transactions.concat(waiting, setAside).filter(isNewer),
  );
  return {
    ...state,
    gaps: state.gaps.map(({ id, losses }) => ({ id, losses, collections: ['transactions'] })),
    waiting: insertInOrder(waiting, without(setAside, enteredAgain) as Ledger, byLedgerOrder),
  };
}

// Format 3 stored the kind 'opening-shares' for every list of holders, even one pasted into a ledger in use.

const isOlder = ({ kind }: { kind: string }): boolean => kind === 'opening-shares';

/** Every entry that the ledger has or had, as it was entered. The log has the first version of each that changed. */
function entriesAsEntered({ corrections, transactions }: RegisterState): ShareTransaction[] {
  const byId = new Map<string, ShareTransaction>();
  for (const entry of corrections.flatMap(entriesIn).concat(transactions))
    if (!byId.has(entry.id)) byId.set(entry.id, entry);
  return [...byId.values()];
}

/** Whether the ledger had entries at a moment: those that it still has, or that were deleted afterwards. */
const wasInUse = ({ transactions, corrections }: RegisterState, at: string): boolean =>
  transactions.some(({ createdAt }) => createdAt < at) ||
  corrections.some(
    (item) =>
      item.at > at &&
      ((item.kind === 'entry-deleted' && item.before.createdAt < at) ||
        (item.kind === 'batch-removed' && item.entries > 0 && item.enteredAt < at)),
  );

/** The list's one date was not stored. It may be the last date, if that is shared or is the day of the paste. */
function sharedDateOf({ createdAt }: Batch, entries: readonly ShareTransaction[]): string | undefined {
  const dates = entries.map(({ date }) => date).sort();
  const last = dates.pop();
  return last && (dates.length === 0 || dates.includes(last) || createdAt.startsWith(last))
    ? last
    : undefined;
}

export function upgradeBatches(state: RegisterState): RegisterState {
  if (!state.batches.some(isOlder)) return state;
  const entriesByBatch = groupedBy(entriesAsEntered(state), ({ batchId = '' }) => batchId);
  // A list of holders made a buyback only to store treasury shares, and only from the stand-in.
  const standIns = new Set<string | undefined>();
  const batches = state.batches.map((batch): Batch => {
    if (!isOlder(batch)) return batch;
    const { id, createdAt } = batch;
    const entries = entriesByBatch.get(id) ?? [];
    entries.forEach(({ type, fromShareholderId }) => type === 'buyback' && standIns.add(fromShareholderId));
    return wasInUse(state, createdAt)
      ? { id, createdAt, kind: 'pasted-issues' }
      : { id, createdAt, kind: 'opening-balances', heldOn: sharedDateOf(batch, entries) };
  });
  if (standIns.size === 0) return { ...state, batches };
  // One who was unarchived, or had a duplicate merged into them, has since been used as a real holder.
  const shareholders = state.shareholders.map((holder) =>
    holder.archived && !holder.mergedIds?.length && standIns.has(holder.id)
      ? { ...holder, isStandIn: true as const }
      : holder,
  );
  return { ...state, batches, shareholders };
}

type Step = (state: RegisterState, environment: Environment) => RegisterState;

const STEPS: readonly Step[] = [
  upgradeLog,
  upgradeFormerNumbers,
  upgradeBatches,
  upgradeGaps,
  upgradeCapital,
  upgradeDividends,
  upgradeLoggedDividends,
];

export const upgraded: Step = (stored, environment) =>
  STEPS.reduce((state, step) => step(state, environment), stored);

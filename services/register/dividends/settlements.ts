// Recording payments, returns and waivers, and undoing them.
import {
  ENGLISH_MARKS,
  formatDate,
  formatMinor,
  LIMITS,
  readDate,
  readFields,
  readNotes,
  rejectAtOnce,
  sumOf,
  type Distribution,
  type LineRange,
  type LoggedSettlement,
  type Marks,
  type MinorUnit,
  type Readers,
  type Reading,
  type SettledAmount,
  type Settlement,
  type SettlementKind,
} from '@/services/rules';

import { refuse, refuseField, type Command } from '../base/command';
import { currentIdOf } from '../holders/directory';
import { hasLedgerGap } from '../ledger/waiting';
import {
  accountOf,
  accountsOf,
  forEachAmount,
  itemsOf,
  payeeById,
  settlementsAmong,
  type Account,
} from './accounts';
import { onDistribution } from './commands';
import { reviewOf, totalsOf, type Review } from './review';

export type SettlementDetails = { date: string; note?: string };

/** Which amounts went out on a dividend that has been corrected: its lines, or what is now due. */
export type PaidAmounts = 'saved' | 'due';

export const needsChoice = (account: Account): boolean =>
  account.lines.length > 0 && account.saved !== account.due && itemsOf(account).length === 0;

/** What recording `kind` in full puts on an account, in the sign of `amountMinor`. It is 0 if nothing is open. */
export function fullAmount(account: Account, kind: SettlementKind, amounts?: PaidAmounts): number {
  if (kind === 'waived') return account.owed;
  if (kind === 'returned') return Math.min(account.owed, 0);
  return amounts === 'saved' && itemsOf(account).length === 0 ? account.saved : Math.max(account.owed, 0);
}

/** The date of a new item on each of these accounts. */
export function readSettlementDate(
  text: string,
  { recordDate }: Distribution,
  accounts: readonly Account[],
  today: string,
  marks: Marks,
): Reading<string> {
  const date = readDate(text, today);
  const dates = accounts.flatMap((account) => itemsOf(account).map(({ settlement }) => settlement.date));
  const earliest = dates.reduce((latest, each) => (each > latest ? each : latest), recordDate);
  const what = earliest === recordDate ? 'the record date' : 'the last payment, return or waiver';
  return date.ok && text < earliest
    ? rejectAtOnce(`The date cannot be before ${what}, ${formatDate(earliest, marks)}`)
    : date;
}

export const settlementReaders = (
  distribution: Distribution,
  accounts: readonly Account[],
  today: string,
  marks: Marks,
): Readers<SettlementDetails> => ({
  date: (text) => readSettlementDate(text, distribution, accounts, today, marks),
  note: readNotes,
});

/** Why an amount is too much: no more comes back than was paid, and no more is waived than is open. */
export function excessOn(
  { paid, owed }: Account,
  kind: SettlementKind,
  amount: number,
  unit: MinorUnit,
  marks: Marks,
): string | undefined {
  const most = kind === 'returned' ? paid : Math.abs(owed);
  const verb = kind === 'returned' ? 'come back' : 'be waived';
  return kind !== 'paid' && amount > most
    ? `At most ${formatMinor(most, unit, marks)} can ${verb}`
    : undefined;
}

function rangesOf(indexes: readonly number[]): LineRange[] {
  const ranges: [number, number][] = [];
  indexes.forEach((index) => {
    const last = ranges.at(-1);
    if (last?.[1] === index) last[1]++;
    else ranges.push([index, index + 1]);
  });
  return ranges;
}

function record(
  review: Review,
  kind: SettlementKind,
  { date, note = '' }: SettlementDetails,
  candidates: Iterable<Account>,
  amountFor: (account: Account) => number,
): Command {
  return (state, environment) => {
    const { distribution } = review;
    // A waiver stores what is due, so that must be known.
    if (kind === 'waived' && hasLedgerGap(state)) return refuse({ rule: 'ledger-incomplete' });
    if (kind === 'waived' && review.obstacle) return refuse({ rule: 'due-unknown' });
    const accounts = Array.from(candidates).filter((account) => amountFor(account) !== 0);
    if (accounts.length === 0) return refuse({ rule: 'nothing-to-record' });
    const readers = settlementReaders(distribution, accounts, environment.today(), ENGLISH_MARKS);
    const details = readFields(readers, { date, note });
    if (!details.ok) return refuseField(details.field, details);
    if (kind === 'paid' && totalsOf(review).paid + sumOf(accounts, amountFor) > LIMITS.count) {
      const most = formatMinor(LIMITS.count, distribution, ENGLISH_MARKS);
      return refuseField('amount', { message: `The payments of one dividend can come to at most ${most}` });
    }

    const paidAsSaved = new Set<unknown>();
    const amounts: SettledAmount[] = [];
    accounts.forEach((account) => {
      const { shareholderId, lines, saved, due, history } = account;
      const amountMinor = amountFor(account);
      if (kind === 'paid' && amountMinor === saved && history.length === 0)
        return lines.forEach((line) => paidAsSaved.add(line));
      return amounts.push({
        shareholderId,
        amountMinor,
        whileDue: kind === 'waived' && due !== saved ? due : undefined,
        registrationNumber: lines.length > 0 ? undefined : payeeById(state, shareholderId).registrationNumber,
      });
    });
    const indexes: number[] = [];
    distribution.lines.forEach((line, index) => paidAsSaved.has(line) && indexes.push(index));
    const settlement: Settlement = {
      id: environment.newId(),
      distributionId: distribution.id,
      kind,
      ...details.value,
      lines: rangesOf(indexes),
      amounts,
      createdAt: environment.now().toISOString(),
    };
    const next = { ...state, settlements: state.settlements.concat(settlement) };
    return { ok: true, state: next, recordId: settlement.id };
  };
}

const onReview = (id: string, command: (review: Review) => Command): Command =>
  onDistribution(id, (saved) => (state, environment) => command(reviewOf(state, saved))(state, environment));

/** Records all that is open as paid, come back or waived: for everyone, or for some holders. */
export function settle(
  distributionId: string,
  kind: SettlementKind,
  details: SettlementDetails,
  { holderIds, amounts }: { holderIds?: readonly string[]; amounts?: PaidAmounts } = {},
): Command {
  return onReview(distributionId, (review) => {
    const accounts = [...accountsOf(review, holderIds && new Set(holderIds)).values()];
    if (kind === 'paid' && !amounts && accounts.some(needsChoice))
      return () => refuse({ rule: 'amounts-not-chosen' });
    return record(review, kind, details, accounts, (account) => fullAmount(account, kind, amounts));
  });
}

/** Records one item of any amount above 0, in minor units. */
export function recordItem(
  distributionId: string,
  holderId: string,
  kind: SettlementKind,
  typed: number,
  details: SettlementDetails,
): Command {
  return onReview(distributionId, (review) => {
    const account = accountOf(review, holderId);
    if (!account || !Number.isInteger(typed) || typed < 1) return () => refuse({ rule: 'nothing-to-record' });
    const message = excessOn(account, kind, typed, review.distribution, ENGLISH_MARKS);
    if (message) return () => refuseField('amount', { message });
    const isNegative = kind === 'returned' || (kind === 'waived' && account.owed < 0);
    return record(review, kind, details, [account], () => (isNegative ? -typed : typed));
  });
}

/** Only an account's last item can be undone, so accounts with later items are passed over. */
export type Undo = Readonly<{
  settlement: Settlement;
  accounts: readonly Account[];
  amountMinor: number;
  passedOver: number;
}>;

export function planUndo(settlement: Settlement, candidates: Iterable<Account>): Undo {
  const ownItems = (account: Account): readonly SettledAmount[] =>
    itemsOf(account).filter((item) => item.settlement === settlement);
  const named = Array.from(candidates).filter((account) => ownItems(account).length > 0);
  const accounts = named.filter((account) => itemsOf(account).at(-1)!.settlement === settlement);
  const amountMinor = sumOf(accounts.flatMap(ownItems), (item) => Math.abs(item.amountMinor));
  return { settlement, accounts, amountMinor, passedOver: named.length - accounts.length };
}

/** The latest settlement that was recorded for several holders at once, and that any account still ends with. */
export function lastBulkSettlement(
  { records }: Review,
  accounts: readonly Account[],
): Settlement | undefined {
  const last = new Set(accounts.map((account) => itemsOf(account).at(-1)?.settlement));
  const sizeOf = ({ lines, amounts }: Settlement): number =>
    amounts.length + sumOf(lines, ([start, end]) => end - start);
  return settlementsAmong(records).findLast((each) => last.has(each) && sizeOf(each) > 1);
}

/** Takes a settlement off every account that ends with it, or off one holder's. */
export function undoSettlement({ id, distributionId }: Settlement, holderId?: string): Command {
  return onReview(distributionId, (review) => (state) => {
    const { distribution, records, holders } = review;
    const settlement = settlementsAmong(records).find((each) => each.id === id);
    if (!settlement) return refuse({ rule: 'not-found' });
    const candidates = accountsOf(review, holderId ? new Set([holderId]) : undefined).values();
    const { accounts, amountMinor } = planUndo(settlement, candidates);
    if (accounts.length === 0) return refuse({ rule: 'nothing-to-undo' });

    const undone = new Set(accounts.map(({ shareholderId }) => shareholderId));
    const [indexes, amounts]: [number[], SettledAmount[]] = [[], []];
    forEachAmount(settlement, distribution, (amount, index) => {
      if (undone.has(currentIdOf(holders, amount.shareholderId))) return;
      if (index === undefined) amounts.push(amount);
      else indexes.push(index);
    });
    const rest =
      indexes.length + amounts.length > 0 ? [{ ...settlement, lines: rangesOf(indexes), amounts }] : [];
    const settlements = state.settlements.flatMap((each) => (each === settlement ? rest : each));

    const { kind, date, note, createdAt } = settlement;
    const { recordDate, currency, currencyDecimals } = distribution;
    const holder = payeeById(state, accounts[0].shareholderId);
    const before: LoggedSettlement = {
      ...{ id, kind, date, note, createdAt, recordDate, currency, currencyDecimals, amountMinor },
      ...(accounts.length > 1
        ? { holders: accounts.length }
        : {
            shareholderId: holder.id,
            nameAtTime: holder.name,
            registrationNumberAtTime: holder.registrationNumber,
          }),
    };
    const logged = { items: [{ kind: 'settlement-removed' as const, before }], covers: [settlement] };
    return { ok: true, state: { ...state, settlements }, recordId: id, logged };
  });
}

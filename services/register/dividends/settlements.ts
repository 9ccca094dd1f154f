// Recording payments, returns and waivers, and undoing them.
import {
  LIMITS,
  readDate,
  readNotes,
  sumOf,
  type AccountItem,
  type Distribution,
  type DividendFault,
  type LineRange,
  type PayoutLine,
  type SettledAmount,
  type Settlement,
  type SettlementKind,
} from '@/services/rules';

import { refuse, refuseField, type Command } from '../base/command';
import { hasLedgerGap } from '../ledger/waiting';
import { accountsOf, forEachAmount, payeeById, settlementsAmong, type Account } from './accounts';
import { onDistribution } from './commands';
import { amountIn, asPayee } from './payouts';
import { reviewOf, totalsOf, type Review } from './review';

/** In minor units; or all that is open, by the saved line or by what is now due. */
export type AmountToSettle = number | 'saved' | 'due';

/** Without `holderIds`, it is for everyone. */
export type SettlementTerms = {
  date: string;
  note?: string;
  holderIds?: readonly string[];
  amount?: AmountToSettle;
};

/** What a settlement takes off the sum owed on an account. It is 0 if nothing is open. */
export function amountFor(account: Account, kind: SettlementKind, amount?: AmountToSettle): number {
  const { owed, saved, paid, waived, items } = account;
  if (typeof amount === 'number')
    return kind === 'returned' || (kind === 'waived' && owed < 0) ? -amount : amount;
  if (kind === 'waived') return owed;
  if (kind === 'returned') return Math.min(owed, 0);
  if (owed <= 0 && items.length > 0) return 0;
  return amount === 'saved' ? Math.max(saved - paid - Math.max(waived, 0), 0) : owed;
}

/** After a correction, only the user knows whether the rest of the saved line went out, or what is now due. */
export const needsChoice = (account: Account): boolean =>
  account.saved !== account.due && amountFor(account, 'paid', 'saved') > 0;

function faultOf(
  review: Review,
  accounts: Account[],
  kind: SettlementKind,
  terms: SettlementTerms,
): DividendFault | undefined {
  const { distribution: unit } = review;
  const { date, amount } = terms;
  if (accounts.length === 0) return { rule: 'nothing-to-record' };
  const dates = accounts.flatMap(({ items }) => items.map((item) => item.settlement.date));
  const earliest = dates.reduce((latest, each) => (each > latest ? each : latest), unit.recordDate);
  const rule = earliest === unit.recordDate ? 'before-record-date' : 'before-last-item';
  if (date < earliest) return { rule, field: 'date', date: earliest };
  // No more comes back than was paid, and no more is waived than is open.
  const most =
    kind === 'paid'
      ? LIMITS.count - totalsOf(review).paid
      : sumOf(accounts, ({ paid, owed }) => (kind === 'returned' ? paid : Math.abs(owed)));
  const total = sumOf(accounts, (account) => Math.abs(amountFor(account, kind, amount)));
  return total > most ? { rule: 'too-much', field: 'amount', kind, most, unit } : undefined;
}

/** The indexes of the lines that pass. */
function rangesOf({ lines }: Distribution, passes: (line: PayoutLine) => boolean): LineRange[] {
  const ranges: [number, number][] = [];
  lines.forEach((line, index) => {
    if (!passes(line)) return;
    if (ranges.at(-1)?.[1] === index) ranges.at(-1)![1]++;
    else ranges.push([index, index + 1]);
  });
  return ranges;
}

export function settle(distributionId: string, kind: SettlementKind, terms: SettlementTerms): Command {
  return onDistribution(distributionId, (distribution) => (state, environment) => {
    const { holderIds, amount } = terms;
    const review = reviewOf(state, distribution.id);
    // A waiver stores what is due, so that must be known.
    if (kind === 'waived' && hasLedgerGap(state)) return refuse({ rule: 'ledger-incomplete' });
    if (kind === 'waived' && review.obstacle) return refuse({ rule: 'due-unknown' });
    const [date, note] = [readDate(terms.date, environment.today()), readNotes(terms.note ?? '')];
    if (!date.ok) return refuseField('date', date);
    if (!note.ok) return refuseField('note', note);
    const candidates = [...accountsOf(review, holderIds).values()];
    if (kind === 'paid' && !amount && candidates.some(needsChoice))
      return refuse({ rule: 'amount-not-chosen' });
    const accounts = candidates.filter((account) => amountFor(account, kind, amount) !== 0);
    const fault = faultOf(review, accounts, kind, terms);
    if (fault) return refuse(fault);

    const paidAsSaved = new Set<PayoutLine>();
    const amounts: SettledAmount[] = [];
    accounts.forEach((account) => {
      const { shareholderId, lines, saved, due, items } = account;
      const amountMinor = amountFor(account, kind, amount);
      if (kind === 'paid' && amountMinor === saved && items.length === 0)
        return lines.forEach((line) => paidAsSaved.add(line));
      const whileDue = kind === 'waived' && due !== saved ? due : undefined;
      const registrationNumber =
        lines.length > 0 ? undefined : payeeById(state, shareholderId).registrationNumber;
      return amounts.push({ shareholderId, amountMinor, whileDue, registrationNumber });
    });
    const settlement: Settlement = {
      id: environment.newId(),
      distributionId,
      kind,
      date: date.value,
      note: note.value,
      lines: rangesOf(distribution, (line) => paidAsSaved.has(line)),
      amounts,
      createdAt: environment.now().toISOString(),
    };
    const settlements = state.settlements.concat(settlement);
    return { ok: true, state: { ...state, settlements }, recordId: settlement.id };
  });
}

type Undo = { accounts: Account[]; amountMinor: number; passedOver: number };

/** Only an account's last item can be undone, so accounts with later items are passed over. */
export function planUndo(settlement: Settlement, candidates: readonly Account[]): Undo {
  const isPart = (item: AccountItem): boolean => item.settlement === settlement;
  const named = candidates.filter(({ items }) => items.some(isPart));
  const accounts = named.filter(({ items }) => isPart(items.at(-1)!));
  const amountMinor = sumOf(accounts, ({ items }) => Math.abs(sumOf(items.filter(isPart), amountIn)));
  return { accounts, amountMinor, passedOver: named.length - accounts.length };
}

/** The latest settlement that was recorded for several holders at once, and that any account still ends with. */
export function lastBulkSettlement({ records }: Review, accounts: Account[]): Settlement | undefined {
  const last = new Set(accounts.map(({ items }) => items.at(-1)?.settlement));
  return settlementsAmong(records).findLast(
    (each) => last.has(each) && each.amounts.length + sumOf(each.lines, ([start, end]) => end - start) > 1,
  );
}

/** Takes a settlement off every account that ends with it, or off those of `onlyIds`. */
export function undoSettlement(settlement: Settlement, onlyIds?: readonly string[]): Command {
  return onDistribution(settlement.distributionId, (distribution) => (state) => {
    const candidates = accountsOf(reviewOf(state, distribution.id), onlyIds);
    const { accounts, amountMinor } = planUndo(settlement, [...candidates.values()]);
    if (accounts.length === 0) return refuse({ rule: 'not-found' });

    const undone = new Set(accounts.flatMap(({ items }) => items.map((item) => item.shareholderId)));
    const staying = new Set<SettledAmount>();
    forEachAmount(settlement, distribution, (each) => undone.has(each.shareholderId) || staying.add(each));
    const lines = rangesOf(distribution, (line) => staying.has(line));
    const rest = { ...settlement, lines, amounts: settlement.amounts.filter((each) => staying.has(each)) };
    const settlements = state.settlements.flatMap((each) =>
      each !== settlement ? each : staying.size > 0 ? rest : [],
    );

    const { lines: _lines, amounts: _amounts, ...details } = settlement;
    const { recordDate, currency, currencyDecimals } = distribution;
    const payee = asPayee(payeeById(state, accounts[0].shareholderId));
    const whose = accounts.length > 1 ? { holders: accounts.length } : payee;
    const before = { ...details, ...whose, recordDate, currency, currencyDecimals, amountMinor };
    const logged = { items: [{ kind: 'settlement-removed' as const, before }], covers: [] };
    return { ok: true, state: { ...state, settlements }, recordId: settlement.id, logged };
  });
}

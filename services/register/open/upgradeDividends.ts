// Before format 4, a dividend counted as paid once its day had come, and a settlement was a record for each holder.
import {
  balanceOf,
  groupedBy,
  sumOf,
  type AccountMerge,
  type AccountRecord,
  type Correction,
  type Distribution,
  type DividendBasis,
  type LoggedDistribution,
  type Payee,
  type PayoutLine,
  type SettledAmount,
  type Settlement,
} from '@/services/rules';

import type { Environment, RegisterState } from '../base/state';
import { correctedDues, stakeOf } from '../dividends/due';
import { amountIn, byHolder, sharesIn } from '../dividends/payouts';
import { holderById } from '../holders/directory';
import { positionOn } from '../holders/holdings';

type OlderBasis = { declaredAs?: 'pool' | 'rate'; isPoolConfirmed?: true; rate?: string };

/** `shares` is what the ledger then gave the holder. Those of one step share a `groupId`. */
type OlderSettlement = Payee &
  Omit<Settlement, 'lines' | 'amounts'> & { shares: number; amountMinor: number; groupId: string };

function withBasis<Saved extends LoggedDistribution>(saved: Saved & OlderBasis): Saved {
  if (saved.basis) return saved;
  const { declaredAs, isPoolConfirmed, rate, ...rest } = saved;
  const known: DividendBasis = rate ? { kind: 'rate', rate } : { kind: 'pool' };
  const added: DividendBasis =
    rate || isPoolConfirmed ? { ...known, isAddedLater: true } : { kind: 'unknown' };
  return { ...rest, basis: declaredAs ? known : added } as unknown as Saved;
}

/** The records that add up to a merged holder's shares: their lines, with settlements in place of those corrected. */
function stakesOf(
  shares: number,
  lines: readonly PayoutLine[],
  settled: readonly OlderSettlement[],
): AccountMerge['stakes'] {
  let held: readonly (PayoutLine | OlderSettlement)[] = lines;
  for (const each of settled) {
    if (sumOf(held, sharesIn) === shares) break;
    held = [...held.filter(({ shareholderId }) => shareholderId !== each.shareholderId), each];
  }
  return held.map((stake) => {
    const isOwn = ({ shareholderId }: Payee): boolean => shareholderId === stake.shareholderId;
    const first = [...lines, ...settled].find(isOwn)!;
    return stakeOf(lines.filter(isOwn), first.registrationNumberAtTime, stake.shares);
  });
}

/**
 * A waiver took all that was still owed after the money so far and the earlier waivers in its direction, which
 * gives what was due then. It takes over those earlier waivers that no longer count.
 */
function waiversOf(
  saved: number,
  own: readonly OlderSettlement[],
  dueIfMerged: (waiver: OlderSettlement) => number | undefined,
): Map<OlderSettlement, Pick<SettledAmount, 'amountMinor' | 'whileDue'>> {
  const waivers: ReturnType<typeof waiversOf> = new Map();
  own.forEach((each, index) => {
    if (each.kind !== 'waived') return;
    const before = own.slice(0, index);
    const earlier = before.filter((other) => waivers.has(other) && other.amountMinor * each.amountMinor > 0);
    const moved = before.filter((other) => !waivers.has(other));
    const then = saved + sumOf([...moved, ...earlier, each], amountIn);
    const due = then === saved ? saved : (dueIfMerged(each) ?? then);
    const lapsed = earlier.filter((other) => (waivers.get(other)!.whileDue ?? due) !== due);
    waivers.set(each, {
      amountMinor: sumOf([...lapsed, each], amountIn),
      whileDue: due === saved ? undefined : due,
    });
  });
  return waivers;
}

function upgradeSettlements(
  state: RegisterState,
  distribution: Distribution,
  older: readonly OlderSettlement[],
  { newId }: Environment,
): AccountRecord[] {
  const { shareholders } = state;
  const [lines, settled] = [byHolder(distribution.lines, shareholders), byHolder(older, shareholders)];
  const position = positionOn(state, distribution.recordDate);
  const merges = new Map<string, AccountMerge>();
  const amounts = new Map<OlderSettlement, SettledAmount>();
  settled.forEach((own, id) => {
    for (const each of own) {
      const registrationNumber = lines.has(id) ? undefined : each.registrationNumberAtTime;
      amounts.set(each, {
        shareholderId: each.shareholderId,
        amountMinor: each.amountMinor,
        registrationNumber,
      });
    }
    if (!holderById(shareholders, id)?.mergedIds) return;
    const stakes = stakesOf(balanceOf(position, id), lines.get(id) ?? [], own);
    const { distributionId, createdAt } = own[0];
    merges.set(id, {
      id: newId(),
      distributionId,
      kind: 'merged',
      shareholderId: id,
      stakes,
      sides: [],
      createdAt,
    });
  });
  const steps = [...groupedBy(older, ({ groupId, kind }) => `${groupId} ${kind}`).values()].map((group) => {
    const { id, distributionId, kind, date, note, createdAt } = group[0];
    const parts = group.map((each) => amounts.get(each)!);
    return { id, distributionId, kind, date, note, lines: [], amounts: parts, createdAt };
  });
  const records = [...merges.values(), ...steps];

  // What was due to each of two merged holders was not stored, so their waiver counts if its shares still stand.
  const dues = merges.size > 0 ? correctedDues(distribution, position, shareholders, records) : undefined;
  settled.forEach((own, id) => {
    const held = merges.get(id)?.stakes.map(sharesIn).concat(balanceOf(position, id));
    const saved = sumOf(lines.get(id) ?? [], amountIn);
    const dueIfMerged = ({ shares }: OlderSettlement): number | undefined =>
      held?.includes(shares) ? dues?.get(id)?.due : undefined;
    waiversOf(saved, own, dueIfMerged).forEach((waiver, each) => Object.assign(amounts.get(each)!, waiver));
  });
  return records;
}

/** A dividend without a `basis` is an older one. It is paid in full on its day, if that day has come. */
export function upgradeDividends(state: RegisterState, environment: Environment): RegisterState {
  if (state.distributions.every(({ basis }) => basis)) return state;
  const stored = groupedBy(state.settlements, ({ distributionId }) => distributionId);
  const distributions = state.distributions.map(withBasis);
  const settlements = distributions.flatMap((distribution, index) => {
    const { id: distributionId, recordDate, paymentDate: date = recordDate, lines, createdAt } = distribution;
    const records = stored.get(distributionId) ?? [];
    if (distribution === state.distributions[index]) return records;
    const payment: Settlement = {
      id: environment.newId(),
      distributionId,
      kind: 'paid',
      date,
      lines: [[0, lines.length]],
      amounts: [],
      createdAt,
    };
    // Settlements prove that the day had come, whatever the clock says.
    if (records.length === 0) return date <= environment.today() ? [payment] : [];
    const older = records as unknown as OlderSettlement[];
    return [payment, ...upgradeSettlements(state, distribution, older, environment)];
  });
  return { ...state, distributions, settlements };
}

/** The log's copies of older dividends. */
export function upgradeLoggedDividends(state: RegisterState): RegisterState {
  const isOlder = (
    item: Correction,
  ): item is Correction & { kind: 'distribution-edited' | 'distribution-redeclared' } =>
    (item.kind === 'distribution-edited' || item.kind === 'distribution-redeclared') && !item.after.basis;
  if (!state.corrections.some(isOlder)) return state;
  const corrections = state.corrections.map((item) =>
    isOlder(item) ? { ...item, before: withBasis(item.before), after: withBasis(item.after) } : item,
  );
  return { ...state, corrections };
}

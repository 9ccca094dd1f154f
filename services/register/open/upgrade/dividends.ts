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

import type { Environment } from '../../base/environment';
import type { RegisterState } from '../../base/state';
import { correctedDues, stakeOf } from '../../dividends/due';
import { amountIn, byHolder, sharesIn } from '../../dividends/payouts';
import { currentIdOf, holderById } from '../../holders/directory';
import { positionOn } from '../../holders/holdings';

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
 * gives what was due then. Those of the earlier waivers that no longer count are taken over by it.
 */
function waivedAmounts(saved: number, own: readonly OlderSettlement[]): Map<OlderSettlement, SettledAmount> {
  const waivers = new Map<OlderSettlement, SettledAmount>();
  let moved = 0;
  for (const each of own) {
    const { kind, shareholderId, amountMinor } = each;
    if (kind !== 'waived') {
      moved += amountMinor;
      continue;
    }
    const earlier = [...waivers].filter(([older]) => older.amountMinor * amountMinor > 0);
    const due = saved + moved + sumOf(earlier, ([older]) => older.amountMinor) + amountMinor;
    const lapsed = earlier.filter(([, { whileDue = due }]) => whileDue !== due);
    waivers.set(each, {
      shareholderId,
      amountMinor: amountMinor + sumOf(lapsed, ([older]) => older.amountMinor),
      whileDue: due === saved ? undefined : due,
    });
  }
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
  const waivers = new Map<OlderSettlement, SettledAmount>();
  settled.forEach((own, id) => {
    const saved = lines.get(id) ?? [];
    waivedAmounts(sumOf(saved, amountIn), own).forEach((amount, waiver) => waivers.set(waiver, amount));
    if (!holderById(shareholders, id)?.mergedIds) return;
    const stakes = stakesOf(balanceOf(position, id), saved, own);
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

  const converted = (amountOf: (each: OlderSettlement) => SettledAmount | undefined): AccountRecord[] => [
    ...merges.values(),
    ...Array.from(
      groupedBy(older, ({ groupId, kind }) => `${groupId} ${kind}`).values(),
      (group): Settlement => {
        const { id, distributionId, kind, date, note, createdAt } = group[0];
        const amounts = group.map((each) => ({
          ...(amountOf(each) ?? { shareholderId: each.shareholderId, amountMinor: each.amountMinor }),
          registrationNumber: lines.has(currentIdOf(shareholders, each.shareholderId))
            ? undefined
            : each.registrationNumberAtTime,
        }));
        return { id, distributionId, kind, date, note, lines: [], amounts, createdAt };
      },
    ),
  ];
  const records = converted((each) => waivers.get(each));
  if (merges.size === 0) return records;

  // What was due to each of two merged holders was not stored. A waiver counts if its shares still stand.
  const dues = correctedDues(distribution, position, shareholders, records);
  return converted((each) => {
    const { shareholderId, amountMinor, shares } = each;
    const id = currentIdOf(shareholders, shareholderId);
    const held = merges.get(id)?.stakes.map(sharesIn).concat(balanceOf(position, id));
    return waivers.get(each)?.whileDue !== undefined && held?.includes(shares)
      ? { shareholderId, amountMinor, whileDue: dues.get(id)?.due }
      : waivers.get(each);
  });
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

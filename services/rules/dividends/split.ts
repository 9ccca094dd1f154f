import { compareText, inOrder } from '../ordering';
import { quotas, type Quotas } from './proportion';
import { registrationSortKey } from '../holders/registrationNumber';

type Claim = Readonly<{ registrationNumber: string; shares: number }>;

/** The amounts are in minor units, in the holders' order, and sum to the pool. */
export type Splitter = (poolMinor: number) => number[];

/** Holders with equal shares form a tier, whose quota is worked out once. */
type Tiers = { shares: number[]; sizes: number[]; tierOfHolder: number[]; outstanding: number };

function tiersOf(holders: readonly Claim[]): Tiers {
  const tierOfShares = new Map<number, number>();
  const shares: number[] = [];
  const sizes: number[] = [];
  const tierOfHolder = new Array<number>(holders.length);
  let outstanding = 0;
  for (let i = 0, count = holders.length, tierCount = 0; i < count; i++) {
    const held = holders[i].shares;
    let tier = tierOfShares.get(held);
    if (tier === undefined) {
      tierOfShares.set(held, (tier = tierCount++));
      shares[tier] = held;
      sizes[tier] = 1;
    } else {
      sizes[tier]++;
    }
    tierOfHolder[i] = tier;
    outstanding += held;
  }
  return { shares, sizes, tierOfHolder, outstanding };
}

const byPriority = (tiers: number[], remainders: number[], shares: number[]): readonly number[] =>
  inOrder(tiers, (a, b) => remainders[b] - remainders[a] || shares[b] - shares[a]);

/** Raises the floor of each tier that the leftover covers, and gives the tier in which it runs out. */
function handOutLeftover(
  poolMinor: number,
  { shares, sizes, outstanding }: Tiers,
  { floors, remainders }: Quotas,
): { tier: number; units: number } {
  // Counting holders into bands of remainders shows where that happens, so only one band is sorted.
  const count = sizes.length;
  const bandWidth = Math.ceil(outstanding / count);
  const holdersInBand = new Array<number>(count).fill(0);
  let units = poolMinor;
  for (let tier = 0; tier < count; tier++) {
    units -= floors[tier] * sizes[tier];
    holdersInBand[(remainders[tier] / bandWidth) | 0] += sizes[tier];
  }
  // There are fewer units than holders, so both walks stop short of the end.
  let band = count - 1;
  while (holdersInBand[band] <= units) units -= holdersInBand[band--];

  const bandStart = band * bandWidth;
  const inBand: number[] = [];
  for (let tier = 0; tier < count; tier++) {
    const aboveStart = remainders[tier] - bandStart;
    if (aboveStart >= bandWidth) floors[tier]++;
    else if (aboveStart >= 0) inBand.push(tier);
  }
  const queue = byPriority(inBand, remainders, shares);
  let next = 0;
  for (; sizes[queue[next]] <= units; next++) {
    floors[queue[next]]++;
    units -= sizes[queue[next]];
  }
  return { tier: queue[next], units };
}

function membersByNumber(holders: readonly Claim[], { tierOfHolder }: Tiers, tier: number): number[] {
  const members: number[] = [];
  const keys = new Array<string>(holders.length);
  for (let i = tierOfHolder.indexOf(tier); i >= 0; i = tierOfHolder.indexOf(tier, i + 1)) {
    members.push(i);
    keys[i] = registrationSortKey(holders[i].registrationNumber);
  }
  return members.sort((a, b) => compareText(keys[a], keys[b]) || a - b);
}

/** The one split, by largest remainder. It keeps what no pool changes, since a preview splits at every keystroke. */
export function splitterFor(holders: readonly Claim[]): Splitter {
  const tiers = tiersOf(holders);
  const orderedMembers = new Map<number, number[]>();

  return (poolMinor) => {
    const { shares, tierOfHolder, outstanding } = tiers;
    const { isSafeInteger } = Number;
    if (!isSafeInteger(poolMinor) || poolMinor < 0 || !isSafeInteger(outstanding) || outstanding < 1) {
      throw new RangeError('A split needs a whole pool and outstanding shares, both within the limit');
    }
    const { floors, remainders } = quotas(poolMinor, shares, outstanding);
    const { tier, units } = handOutLeftover(poolMinor, tiers, { floors, remainders });
    const amounts = tierOfHolder.slice();
    for (let i = 0, count = amounts.length; i < count; i++) amounts[i] = floors[tierOfHolder[i]];
    if (units === 0) return amounts;

    const members = orderedMembers.get(tier) ?? membersByNumber(holders, tiers, tier);
    orderedMembers.set(tier, members);
    for (let i = 0; i < units; i++) amounts[members[i]]++;
    return amounts;
  };
}

export const splitPool = (poolMinor: number, holders: readonly Claim[]): number[] =>
  splitterFor(holders)(poolMinor);

export function gotLeftoverUnit(
  line: Readonly<{ shares: number; amountMinor: number }>,
  poolMinor: number,
  outstanding: number,
): boolean {
  return line.amountMinor > quotas(poolMinor, [line.shares], outstanding).floors[0];
}

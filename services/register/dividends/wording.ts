import type { Derivation } from '@/services/rules';

const TIE_RULES = {
  balance: 'The units ran out among equal remainders, so the larger balance decided.',
  number:
    'The units ran out among equal remainders and equal balances, so the lower registration number decided.',
};

/** Why a line did or did not get a leftover `unit`, which is one minor unit as money. */
export function describeDerivation(
  { remainder, rank, leftover, decidedBy }: Derivation,
  unit: string,
): string {
  if (remainder === 0) return 'This share of the pool is exact, so nothing was rounded.';
  const verdict = `This line got ${rank <= leftover ? 'a' : 'no'} leftover ${unit}: these go by largest remainder, one each.`;
  return decidedBy ? `${verdict} ${TIE_RULES[decidedBy]}` : verdict;
}

// The lines of a dividend as its lists show them.
import {
  compareText,
  inOrder,
  registrationSortKey,
  searchTerms,
  sumOf,
  type Compare,
  type Distribution,
  type HolderIdentity,
  type PayoutLine,
  type SearchTerms,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { Holders } from '../base/state';
import { currentIdOf, holderById } from '../holders/directory';
import { holderTermsOf } from '../holders/search';
import { amountIn, byHolder, payeeOf, sharesIn, type Preview } from './payouts';

export type LineOrder = 'shares' | 'name' | 'number';

/** The lines are saved with the most shares first. */
export function linesInOrder(
  { lines }: Distribution,
  order: LineOrder,
  compareNames: Compare<string>,
): readonly PayoutLine[] {
  if (order === 'shares') return lines;
  const keyed = lines.map((line) => ({
    line,
    key: order === 'name' ? line.nameAtTime : registrationSortKey(line.registrationNumberAtTime),
  }));
  const compare = order === 'name' ? compareNames : compareText;
  return inOrder(keyed, (a, b) => compare(a.key, b.key)).map(({ line }) => line);
}

const savedTermsOf = cachedBy(({ nameAtTime, registrationNumberAtTime }: PayoutLine) =>
  searchTerms({ codes: [registrationNumberAtTime], names: [nameAtTime] }),
);

/** A payout is found by its holder's details, notes included, and by the name and number on its line. */
export function payoutTermsOf(holders: Holders, shareholderId: string, line?: PayoutLine): SearchTerms {
  const holder = holderById(holders, currentIdOf(holders, shareholderId));
  return (holder ? holderTermsOf(holder) : []).concat(line ? savedTermsOf(line) : []);
}

type Payout = Readonly<{ shares: number; amountMinor: number }>;
export type LineChange = Readonly<{ holder: HolderIdentity; before?: Payout; after?: Payout }>;

/** Every line that declaring a dividend again would add, alter or drop. */
export function changedLines({ lines }: Distribution, { state, holdings, amounts }: Preview): LineChange[] {
  const saved = byHolder(lines, state.shareholders);
  const sum = (own: readonly PayoutLine[]): Payout => ({
    shares: sumOf(own, sharesIn),
    amountMinor: sumOf(own, amountIn),
  });
  const changes = holdings.flatMap(({ holder, shares }, index): LineChange | [] => {
    const own = saved.get(holder.id);
    saved.delete(holder.id);
    const isSame = own?.length === 1 && own[0].shares === shares && own[0].amountMinor === amounts[index];
    return isSame ? [] : { holder, before: own && sum(own), after: { shares, amountMinor: amounts[index] } };
  });
  return changes.concat(Array.from(saved.values(), (own) => ({ holder: payeeOf(own[0]), before: sum(own) })));
}

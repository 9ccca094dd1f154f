// The lines of a dividend as its lists show them.
import {
  compareText,
  formatCount,
  inOrder,
  registrationSortKey,
  searchTerms,
  sumOf,
  type Compare,
  type Distribution,
  type HolderIdentity,
  type Marks,
  type PayoutLine,
  type SearchTerms,
  type Shareholder,
} from '@/services/rules';

import type { Holders } from '../base/state';
import { holderById } from '../holders/directory';
import { holderTermsOf } from '../holders/search';
import { nameAndNumber } from '../holders/wording';
import { amountIn, byHolder, payeeOf, previewLine, sharesIn, type Preview } from './payouts';
import { bareAmount } from './wording';

export type LineOrder = 'shares' | 'name' | 'number';

/** The lines are saved with the most shares first. */
export function linesInOrder(
  { lines }: Distribution,
  order: LineOrder,
  compareNames: Compare<string>,
): readonly PayoutLine[] {
  const numberOf = (line: PayoutLine): string => registrationSortKey(line.registrationNumberAtTime);
  if (order === 'number') return inOrder(lines, (a, b) => compareText(numberOf(a), numberOf(b)));
  return order === 'name' ? inOrder(lines, (a, b) => compareNames(a.nameAtTime, b.nameAtTime)) : lines;
}

/** Every holder, and each name and number on these dividends' lines that its holder no longer has. */
export function payeesToSearch(holders: Holders, distributions: readonly Distribution[]): HolderIdentity[] {
  const isOutdated = ({ shareholderId, nameAtTime, registrationNumberAtTime }: PayoutLine): boolean => {
    const holder = holderById(holders, shareholderId);
    return holder?.name !== nameAtTime || holder.registrationNumber !== registrationNumberAtTime;
  };
  return [...holders, ...distributions.flatMap(({ lines }) => lines.filter(isOutdated).map(payeeOf))];
}

export const isInRegister = (payee: HolderIdentity): payee is Shareholder => 'createdAt' in payee;

/** A holder is also found by their notes. */
export const payeeTermsOf = (payee: HolderIdentity): SearchTerms =>
  isInRegister(payee)
    ? holderTermsOf(payee)
    : searchTerms({ codes: [payee.registrationNumber], names: [payee.name] });

type ChangedLine = Record<'id' | 'title' | 'figure' | 'caption', string> & { lines: string[] };

/** Every line that declaring a dividend again would add, alter or drop. */
export function describeChangedLines(saved: Distribution, preview: Preview, marks: Marks): ChangedLine[] {
  const next = preview.holdings.map((_, index) => previewLine(preview, index));
  const [before, after] = [saved.lines, next].map((lines) => byHolder(lines, preview.state.shareholders));
  return [...new Set([...after.keys(), ...before.keys()])].flatMap((id) => {
    const sides = [before.get(id) ?? [], after.get(id) ?? []];
    const [held, holds] = sides.map((lines) => formatCount(sumOf(lines, sharesIn), marks));
    const [was, figure] = sides.map((lines) => bareAmount(sumOf(lines, amountIn), saved, marks));
    if (held === holds && was === figure && sides[0].length === 1) return [];
    const title = nameAndNumber(payeeOf(sides.flat().at(-1)!));
    return {
      id,
      title,
      lines: [`Shares ${held === holds ? held : `${held} → ${holds}`}`],
      figure,
      caption: `was ${was}`,
    };
  });
}

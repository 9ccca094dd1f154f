// How an amount was worked out, in plain words.
import {
  amountPerShare,
  amountsAtRate,
  derivationOf,
  formatCount,
  formatDate,
  formatMinor,
  formatMoney,
  valueOfShares,
  type Claim,
  type Marks,
} from '@/services/rules';

import { countOf } from '../base/wording';
import type { Account } from './accounts';
import { termsOf, type PayoutTerms } from './payouts';
import type { Review } from './review';

const TIE_RULES = {
  balance: 'Among equal fractions, the larger holding comes first.',
  number: 'Among equal fractions and holdings, the lower registration number comes first.',
};

/** "USD 0.425", or "about USD 1.666667". */
export function describePerShare(terms: PayoutTerms, marks: Marks): string {
  const { rate, poolMinor, outstanding, currency, currencyDecimals } = terms;
  const { amount, isExact } = rate
    ? { amount: rate, isExact: true }
    : amountPerShare(poolMinor, outstanding, currencyDecimals);
  return `${isExact ? '' : 'about '}${formatMoney(amount, currency, marks, currencyDecimals)}`;
}

function explainRate(terms: PayoutTerms, rate: string, shares: number, amount: number, marks: Marks): string {
  const exact = formatMoney(valueOfShares(shares, rate), terms.currency, marks, terms.currencyDecimals);
  const [roundedDown] = amountsAtRate(rate, terms.currencyDecimals, [shares]);
  const result = formatMinor(amount, terms, marks);
  const product = `${countOf(shares, 'share', marks)} × ${formatMoney(rate, terms.currency, marks)} = ${exact}`;
  return result === exact
    ? `${product}.`
    : `${product}, rounded ${amount > roundedDown ? 'up' : 'down'} to ${result}.`;
}

/** The line at `index` among the `claims`, a paragraph at a time. */
export function explainLine(
  terms: PayoutTerms,
  claims: readonly Claim[],
  index: number,
  amount: number,
  marks: Marks,
): string[] {
  if (terms.rate) return [explainRate(terms, terms.rate, claims[index].shares, amount, marks)];
  const derivation = derivationOf(terms.poolMinor, claims, index);
  const { shares, outstanding, wholeUnits, remainder, rank, holders, leftover, decidedBy } = derivation;
  const money = (minor: number): string => formatMinor(minor, terms, marks);
  const count = (value: number): string => formatCount(value, marks);
  const part = `${count(shares)} of ${countOf(outstanding, 'share', marks)} earn ${money(wholeUnits)} of the pool of ${money(terms.poolMinor)}`;
  if (remainder === 0) return [`${part}, exactly.`];
  return [
    `${part}, and a fraction: ${count(remainder)}/${count(outstanding)} of ${money(1)}.`,
    `The fractions of all lines add up to ${money(leftover)}. That goes to the lines with the largest fractions, ${money(1)} each.`,
    ...(decidedBy ? [TIE_RULES[decidedBy]] : []),
    `This line is number ${count(rank)} of ${count(holders)} in that order, so it is rounded ${rank <= leftover ? 'up' : 'down'} to ${money(amount)}.`,
  ];
}

/** A holder's saved lines, then what is due after a correction. */
export function explainAccount(review: Review, account: Account, marks: Marks): string[] {
  const { distribution, contradiction, dues } = review;
  const terms = termsOf(distribution);
  const claims = distribution.lines.map(({ shares, registrationNumberAtTime }) => ({
    shares,
    registrationNumber: registrationNumberAtTime,
  }));
  const saved = account.lines.flatMap((line) =>
    explainLine(terms, claims, distribution.lines.indexOf(line), line.amountMinor, marks),
  );
  if (!contradiction || !dues.has(account.shareholderId)) return saved;

  const { shares, due } = account;
  const { rate } = distribution.basis;
  const money = (minor: number): string => formatMinor(minor, terms, marks);
  const held = `${formatCount(shares, marks)} of ${countOf(contradiction.outstanding, 'share', marks)}`;
  return [
    ...saved,
    `The ledger has been corrected since, and now gives them ${held} on ${formatDate(terms.recordDate, marks)}.`,
    rate
      ? `At ${formatMoney(rate, terms.currency, marks)} a share, ${money(due)} is due.`
      : `With the pool of ${money(terms.poolMinor)} split again in the same way, ${money(due)} is due.`,
  ];
}

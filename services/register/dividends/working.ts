// How an amount was worked out, in plain words.
import {
  amountPerShare,
  amountsAtRate,
  formatCount,
  formatDate,
  formatMinor,
  formatMoney,
  quotas,
  valueOfShares,
  type Marks,
  type PayoutLine,
} from '@/services/rules';

import { countOf } from '../base/wording';
import type { Account } from './accounts';
import { termsOf, type PayoutTerms } from './payouts';
import type { Review } from './review';

/** "USD 0.425", or "about USD 1.666667". */
export function describePerShare(terms: PayoutTerms, marks: Marks): string {
  const { rate, poolMinor, outstanding, currency, currencyDecimals } = terms;
  const { amount, isExact } = amountPerShare(poolMinor, outstanding, currencyDecimals);
  return `${rate || isExact ? '' : 'about '}${formatMoney(rate ?? amount, currency, marks, currencyDecimals)}`;
}

export function explainLine(terms: PayoutTerms, { shares, amountMinor }: PayoutLine, marks: Marks): string {
  const { rate, poolMinor, outstanding, currency, currencyDecimals } = terms;
  const money = (minor: number): string => formatMinor(minor, terms, marks);
  const count = (value: number): string => formatCount(value, marks);
  if (rate) {
    const exact = formatMoney(valueOfShares(shares, rate), currency, marks, currencyDecimals);
    const product = `${countOf(shares, 'share', marks)} × ${formatMoney(rate, currency, marks)} = ${exact}`;
    // Earlier versions rounded some lines up.
    const direction = amountMinor > amountsAtRate(rate, currencyDecimals, [shares])[0] ? 'up' : 'down';
    return exact === money(amountMinor)
      ? `${product}.`
      : `${product}, rounded ${direction} to ${money(amountMinor)}.`;
  }
  const { floors, remainders } = quotas(poolMinor, [shares], outstanding);
  const part = `${count(shares)} of ${countOf(outstanding, 'share', marks)} get ${money(floors[0])} of the pool of ${money(poolMinor)}`;
  if (remainders[0] === 0) return `${part}, exactly.`;
  const fraction = `${count(remainders[0])}/${count(outstanding)} of ${money(1)}`;
  const direction = amountMinor > floors[0] ? 'up' : 'down';
  return `${part}, and ${fraction}. To use up the pool, the lines with the largest fractions are rounded up. A tie goes to the larger holding, then to the lower number. This line was rounded ${direction}, to ${money(amountMinor)}.`;
}

/** A holder's saved lines, then what is due after a correction. */
export function explainAccount(
  { distribution, contradiction, dues }: Review,
  account: Account,
  marks: Marks,
): string {
  const terms = termsOf(distribution);
  const paragraphs = account.lines.map((line) => explainLine(terms, line, marks));
  if (contradiction && dues.has(account.shareholderId)) {
    const held = `${formatCount(account.shares, marks)} of ${countOf(contradiction.outstanding, 'share', marks)}`;
    const { rate } = distribution.basis;
    const how = rate
      ? `At ${formatMoney(rate, terms.currency, marks)} a share`
      : `With the pool of ${formatMinor(terms.poolMinor, terms, marks)} split again`;
    paragraphs.push(
      `The ledger has been corrected since, and gives them ${held} on ${formatDate(terms.recordDate, marks)}. ${how}, ${formatMinor(account.due, terms, marks)} is now due.`,
    );
  }
  return paragraphs.join('\n\n');
}

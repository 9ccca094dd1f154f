import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { useFigures } from '@/hooks/base/useFigures';
import type { PayoutSummary } from '@/services/register';
import { amountPerShare, formatMoney } from '@/services/rules';

export function PerShare({ terms }: { terms: PayoutSummary }): ReactElement {
  const { marks, countOf } = useFigures();
  const { poolMinor, outstanding, currency, currencyDecimals } = terms;
  const { amount, isExact } = amountPerShare(poolMinor, outstanding, currencyDecimals);
  const each = terms.rate
    ? `declared at ${formatMoney(terms.rate, currency, marks)}`
    : `${isExact ? '' : 'about '}${formatMoney(amount, currency, marks, currencyDecimals)}`;
  return (
    <AppText kind="small" muted>{`${countOf(outstanding, 'share')} outstanding · ${each} per share`}</AppText>
  );
}

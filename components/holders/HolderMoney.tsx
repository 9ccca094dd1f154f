import type { ReactElement } from 'react';

import { Fact } from '@/components/base/Fact';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { priceTotalsOf, valueOfShares, type HolderHistory, type Party } from '@/services/rules';

/** What a holder's shares are worth at par, and what they paid and received for shares, transfers included. */
export function HolderMoney({ history }: { history: HolderHistory }): ReactElement {
  const { parValue, currency } = useRegisterState().capital!;
  const { countOf, money, totals: inEachCurrency } = useFigures();

  function sumOf(label: string, party: Party): ReactElement | false {
    const entries = history.entries.filter(
      (entry) => entry[`${party}ShareholderId`] === history.shareholderId,
    );
    const { totals, unpriced } = priceTotalsOf(entries);
    const isPartial = totals.length > 0 && unpriced > 0;
    return (
      entries.length > 0 && (
        <Fact
          label={label}
          value={inEachCurrency(totals) || 'not recorded'}
          note={isPartial ? `and ${countOf(unpriced, 'transaction')} with no price` : undefined}
        />
      )
    );
  }

  return (
    <Surface>
      <Fact
        label="Nominal value"
        value={money(valueOfShares(history.balances.at(-1) ?? 0, parValue), currency)}
      />
      {sumOf('Amount paid', 'to')}
      {sumOf('Amount received', 'from')}
    </Surface>
  );
}

import type { ReactElement } from 'react';

import { Surface } from '@/components/base/Card';
import { Fact, TextFact } from '@/components/base/Fact';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import {
  priceTotalsOf,
  valueOfShares,
  type HolderHistory,
  type Party,
  type Shareholder,
} from '@/services/rules';

/** All that was entered about a holder. */
export function HolderParticulars({ holder }: { holder: Shareholder }): ReactElement {
  return (
    <Surface>
      <TextFact label="Name" text={holder.name} />
      <TextFact label="Registration number" text={holder.registrationNumber} />
      <TextFact label="Email" text={holder.email} />
      <TextFact label="Address" text={holder.address} />
      <TextFact label="Former names" text={holder.formerNames?.join('\n')} />
      <TextFact label="Former numbers" text={holder.formerNumbers?.join('\n')} />
      <TextFact label="Notes" text={holder.notes} />
    </Surface>
  );
}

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

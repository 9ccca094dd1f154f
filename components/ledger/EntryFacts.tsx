import type { ReactElement } from 'react';

import { Card, Surface } from '@/components/base/Card';
import { Fact, TextFact } from '@/components/base/Fact';
import { LeadFigures } from '@/components/base/LeadFigures';
import { Notice } from '@/components/base/Notice';
import { Row } from '@/components/base/Row';
import { HolderBadge } from '@/components/holders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeRatioNow, holderById, isOpeningBalance, nameAndNumber } from '@/services/register';
import { valueOfShares, type ShareTransaction } from '@/services/rules';

type Props = {
  entry: ShareTransaction;
  order: { place: number; of: number };
  onOpenHolder(id: string): void;
};

export function EntryFacts({ entry, order: { place, of }, onOpenHolder }: Props): ReactElement {
  const state = useRegisterState();
  const { count, date, money, marks } = useFigures();
  const { pricePerShare: price, priceCurrency = '' } = entry;
  const ratioNow = entry.batchId && describeRatioNow(state, entry, marks);

  function party(label: string, id?: string): ReactElement | undefined {
    const holder = holderById(state.shareholders, id);
    return (
      holder && (
        <Row
          badge={<HolderBadge holder={holder} />}
          title={nameAndNumber(holder)}
          lines={[label]}
          icon="chevron-forward"
          onPress={() => onOpenHolder(holder.id)}
        />
      )
    );
  }

  return (
    <>
      <Surface>
        <LeadFigures
          kind="lead"
          figures={[{ label: 'Shares', value: count(entry.quantity), tone: 'blue' }]}
        />
        <Fact label="Date" value={date(entry.date)} />
        <Fact label="Price per share" value={price && money(price, priceCurrency)} />
        <Fact
          label="Total price"
          value={price && money(valueOfShares(entry.quantity, price), priceCurrency)}
        />
        {of > 1 && <Fact label="Order on this date" value={`${count(place)} of ${count(of)}`} />}
        <TextFact label="Reference" text={entry.reference} />
      </Surface>
      {ratioNow && <Notice tone="amber" text={ratioNow} />}
      <Card>
        {party('From', entry.fromShareholderId)}
        {party(isOpeningBalance(state, entry) ? 'Held by' : 'To', entry.toShareholderId)}
      </Card>
    </>
  );
}

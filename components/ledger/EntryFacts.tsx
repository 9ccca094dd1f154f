import type { ReactElement } from 'react';

import { Fact } from '@/components/base/Fact';
import { FoldedText } from '@/components/base/FoldedText';
import { Notice } from '@/components/base/Notice';
import { Surface } from '@/components/base/Surface';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeParty, describeRatioNow, TYPE_LABELS } from '@/services/register';
import { valueOfShares, type ShareTransaction } from '@/services/rules';

type Props = { entry: ShareTransaction; order: { place: number; of: number } };

export function EntryFacts({ entry, order: { place, of } }: Props): ReactElement {
  const state = useRegisterState();
  const { count, money, marks } = useFigures();
  const { pricePerShare: price, priceCurrency = '' } = entry;
  const ratioNow = entry.batchId && describeRatioNow(state, entry, marks);
  return (
    <Surface>
      <Fact label="Type" value={TYPE_LABELS[entry.type]} />
      <Fact label="Date" value={entry.date} />
      <Fact label="From" value={describeParty(state, entry.fromShareholderId)} />
      <Fact label="To" value={describeParty(state, entry.toShareholderId)} />
      <Fact label="Quantity" value={count(entry.quantity)} />
      {ratioNow && <Notice tone="amber" text={ratioNow} />}
      <Fact label="Price per share" value={price && money(price, priceCurrency)} />
      <Fact label="Total price" value={price && money(valueOfShares(entry.quantity, price), priceCurrency)} />
      {of > 1 && <Fact label="Order on this date" value={`${count(place)} of ${count(of)}`} />}
      <FoldedText label="Reference" text={entry.reference} />
    </Surface>
  );
}

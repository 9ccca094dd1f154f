import type { Collection, RecordOf, Salvage } from '@/services/storage/repository';

/** Records that are gone. `after` and `before` are the recovered records on either side, where their place is known. */
export type Loss = {
  [C in Collection]: { collection: C; count?: number; after?: RecordOf[C]; before?: RecordOf[C] };
}[Collection];

export function lossesIn(recovered: Salvage['recovered'], collection: Collection): Loss[] {
  const { records, gaps } = recovered[collection];
  return gaps.map(({ at, count }) => {
    const neighbours = at === undefined ? {} : { after: records[at - 1], before: records[at] };
    return { collection, count, ...neighbours } as Loss;
  });
}

/** While the ledger has a gap, the entries that are set aside are in the log alone. */
export const mayHoldEntries = ({ collection }: Loss, gaps: readonly unknown[]): boolean =>
  collection === 'transactions' || collection === 'gaps' || (collection === 'corrections' && gaps.length > 0);

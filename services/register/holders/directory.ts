import {
  comparable,
  groupedBy,
  registrationKey,
  type HolderIdentity,
  type Shareholder,
} from '@/services/rules';

import { cachedBy } from '../base/cached';
import type { Holders, RegisterState } from '../base/state';

const indexBy = (keyOf: (holder: Shareholder) => string): ((holders: Holders) => Map<string, Shareholder>) =>
  cachedBy((holders: Holders) => new Map(holders.map((holder) => [keyOf(holder), holder])));

const holdersById = indexBy((holder) => holder.id);
const holdersByNumber = indexBy((holder) => registrationKey(holder.registrationNumber));
const namesakesByName = cachedBy((holders: Holders) => groupedBy(holders, ({ name }) => comparable(name)));
export const survivorsByMergedId = cachedBy((holders: Holders) => {
  const survivors = new Map<string, string>();
  holders.forEach(({ id, mergedIds }) => mergedIds?.forEach((mergedId) => survivors.set(mergedId, id)));
  return survivors;
});

export const holderById = (holders: Holders, id?: string): Shareholder | undefined =>
  id === undefined ? undefined : holdersById(holders).get(id);

export const holderWithNumber = (holders: Holders, number: string): Shareholder | undefined =>
  holdersByNumber(holders).get(registrationKey(number));

/** Everyone who has this name. */
export const namesakesOf = (holders: Holders, name: string): Holders =>
  namesakesByName(holders).get(comparable(name)) ?? [];

/** The ids that stand for a holder in snapshots and the log: their own, and those merged into them. */
export const idsOf = ({ id, mergedIds = [] }: Shareholder): string[] => [id, ...mergedIds];

/** Whom an id in a snapshot or the log stands for now. */
export const currentIdOf = (holders: Holders, id: string): string =>
  survivorsByMergedId(holders).get(id) ?? id;

export const identityOf = ({ id, name, registrationNumber }: HolderIdentity): HolderIdentity => ({
  id,
  name,
  registrationNumber,
});

/** Each name and number that the log has for a holder from before a change, oldest first. */
export function identitiesIn(log: RegisterState['corrections']): HolderIdentity[] {
  const identities: HolderIdentity[] = [];
  log.forEach((item) => {
    if (item.kind === 'holder-edited' || item.kind === 'holder-deleted') identities.push(item.before);
    else if (item.kind === 'holders-merged') identities.push(item.duplicate);
    else if (item.kind === 'batch-removed') item.named?.forEach((holder) => identities.push(holder));
  });
  return identities;
}

/** Everyone but the stand-in for treasury's sellers. */
export const listedHolders = cachedBy((holders: Holders): Holders =>
  holders.filter(({ isStandIn }) => !isStandIn),
);

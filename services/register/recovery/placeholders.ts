import { partiesOf, registrationKey, type HolderIdentity, type Shareholder } from '@/services/rules';

import type { Environment } from '../base/environment';
import type { RegisterState } from '../base/state';
import { payeeOf } from '../dividends/payouts';
import { holderById } from '../holders/directory';

type Records = Omit<RegisterState, 'authorized' | 'position'>;

const NOTES =
  'This shareholder’s record was lost. Check the name and number, and enter the other details again.';

type Known = HolderIdentity & Pick<Shareholder, 'formerNames' | 'formerNumbers' | 'mergedIds'>;

/** The latest name and number that a snapshot or the log has for each of these holders, and who else they were. */
function lastKnown(
  ids: ReadonlySet<string>,
  { distributions, settlements, corrections }: Records,
): Map<string, Known> {
  const latest = new Map<string, Known & { at: string }>();
  function note(at: string, { id, name, registrationNumber }: HolderIdentity): void {
    if (ids.has(id) && at >= (latest.get(id)?.at ?? '')) latest.set(id, { at, id, name, registrationNumber });
  }
  for (const { createdAt, lines } of distributions) lines.forEach((line) => note(createdAt, payeeOf(line)));
  for (const settlement of settlements) note(settlement.createdAt, payeeOf(settlement));
  for (const item of corrections) {
    if ((item.kind !== 'holder-edited' && item.kind !== 'holders-merged') || !ids.has(item.after.id))
      continue;
    note(item.at, item.after);
    // Without these, a merged duplicate's dividends would no longer count as theirs.
    const { id, formerNames, formerNumbers, mergedIds } = item.after;
    Object.assign(latest.get(id)!, { formerNames, formerNumbers, mergedIds });
  }
  return latest;
}

/** A stand-in for each holder whom the ledger names and whose record is gone. */
export function placeholdersFor(records: Records, environment: Environment): Shareholder[] {
  const { shareholders, transactions } = records;
  const lost = new Set(transactions.flatMap(partiesOf).filter((id) => !holderById(shareholders, id)));
  if (lost.size === 0) return [];

  const known = lastKnown(lost, records);
  const taken = new Set(shareholders.map((holder) => registrationKey(holder.registrationNumber)));
  const createdAt = environment.now().toISOString();
  let counter = 0;

  return [...lost].map((id) => {
    let number = known.get(id)?.registrationNumber;
    while (number === undefined || taken.has(registrationKey(number))) number = `LOST-${++counter}`;
    taken.add(registrationKey(number));
    const name = known.get(id)?.name ?? `Unknown shareholder ${counter}`;
    return {
      id,
      name,
      registrationNumber: number,
      formerNames: known.get(id)?.formerNames,
      formerNumbers: known.get(id)?.formerNumbers,
      mergedIds: known.get(id)?.mergedIds,
      notes: NOTES,
      archived: false,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

import { partiesOf, registrationKey, type HolderIdentity, type Shareholder } from '@/services/rules';

import type { Phone } from '../phone';
import { holderById } from '../queries/directory';
import type { RegisterState } from '../state';

type Records = Pick<RegisterState, 'shareholders' | 'transactions' | 'distributions' | 'corrections'>;

const NOTES =
  'This shareholder’s record was lost. Check the name and number, and enter the other details again.';

/** The latest name and number that a snapshot or the log has for each of these holders. */
function lastKnown(
  ids: ReadonlySet<string>,
  { distributions, corrections }: Records,
): Map<string, HolderIdentity> {
  const latest = new Map<string, HolderIdentity & { at: string }>();
  function note(at: string, { id, name, registrationNumber }: HolderIdentity): void {
    if (ids.has(id) && at >= (latest.get(id)?.at ?? '')) latest.set(id, { at, id, name, registrationNumber });
  }
  for (const { createdAt, lines } of distributions) {
    for (const {
      shareholderId: id,
      nameAtTime: name,
      registrationNumberAtTime: registrationNumber,
    } of lines) {
      note(createdAt, { id, name, registrationNumber });
    }
  }
  for (const item of corrections) {
    if (item.kind === 'holder-edited' || item.kind === 'holders-merged') note(item.at, item.after);
  }
  return latest;
}

/** A stand-in for each holder whom the ledger names and whose record is gone. */
export function placeholdersFor(records: Records, phone: Phone): Shareholder[] {
  const { shareholders, transactions } = records;
  const lost = new Set(transactions.flatMap(partiesOf).filter((id) => !holderById(shareholders, id)));
  if (lost.size === 0) return [];

  const known = lastKnown(lost, records);
  const taken = new Set(shareholders.map((holder) => registrationKey(holder.registrationNumber)));
  const createdAt = phone.now().toISOString();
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
      notes: NOTES,
      archived: false,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

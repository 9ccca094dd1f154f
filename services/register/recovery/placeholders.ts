import {
  compareText,
  inOrder,
  insertInOrder,
  partiesOf,
  registrationKey,
  type LoggedHolder,
  type Shareholder,
} from '@/services/rules';

import { inNameOrder, type Environment, type RegisterState } from '../base/state';
import { payeeOf } from '../dividends/payouts';
import { holderById } from '../holders/directory';

const NOTES =
  'This shareholder’s record was lost. Check the name and number, and enter the other details again.';

/** The latest that a dividend's lines or the log say of each of these holders. */
function lastKnown(ids: ReadonlySet<string>, state: RegisterState): Map<string, LoggedHolder> {
  const sightings: { at: string; holder: LoggedHolder }[] = [];
  for (const { createdAt: at, lines } of state.distributions) {
    for (const line of lines) if (ids.has(line.shareholderId)) sightings.push({ at, holder: payeeOf(line) });
  }
  for (const item of state.corrections) {
    if ((item.kind === 'holder-edited' || item.kind === 'holders-merged') && ids.has(item.after.id))
      sightings.push({ at: item.at, holder: item.after });
  }
  const known = new Map<string, LoggedHolder>();
  for (const { holder } of inOrder(sightings, (a, b) => compareText(a.at, b.at))) {
    known.set(holder.id, { ...known.get(holder.id), ...holder });
  }
  return known;
}

/** Adds a record for each holder whom a transaction names and whose own record is gone. */
export function withPlaceholders(state: RegisterState, environment: Environment): RegisterState {
  const { shareholders, transactions, waiting } = state;
  const named = transactions.concat(waiting).flatMap(partiesOf);
  const lost = new Set(named.filter((id) => !holderById(shareholders, id)));
  const known = lastKnown(lost, state);
  const taken = new Set(shareholders.map((holder) => registrationKey(holder.registrationNumber)));
  const createdAt = environment.now().toISOString();
  let counter = 0;

  const placeholders = [...lost].map((id): Shareholder => {
    // Without `mergedIds`, a merged duplicate's dividends would no longer count as this holder's.
    const { name, registrationNumber, formerNames, formerNumbers, mergedIds } = known.get(id) ?? {};
    let number = registrationNumber;
    while (number === undefined || taken.has(registrationKey(number))) number = `LOST-${++counter}`;
    taken.add(registrationKey(number));
    return {
      id,
      name: name ?? `Unknown shareholder ${counter}`,
      registrationNumber: number,
      formerNames,
      formerNumbers,
      mergedIds,
      notes: NOTES,
      archived: false,
      createdAt,
      updatedAt: createdAt,
    };
  });
  return { ...state, shareholders: insertInOrder(shareholders, placeholders, inNameOrder(environment)) };
}

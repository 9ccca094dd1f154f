// A list of holders against the register.
import {
  columnOf,
  isRecord,
  readDate,
  registrationKey,
  withProblem,
  type ListReading,
  type PastedHolder,
  type Work,
} from '@/services/rules';

import { holderWithNumberKey, namesakesOf } from '../holders/directory';
import { describeRefusal } from '../refusalWording';
import type { RegisterState } from '../state';
import { isReadable, ROWS_PER_STEP, type Draft, type DraftEntry, type Paste, type PasteLine } from './draft';
import { formerIdentities } from './former';

export function* draftHolders(
  state: RegisterState,
  { list, options, openingDate }: Paste,
  reading: ListReading<PastedHolder>,
): Work<Draft> {
  const lines: PasteLine<PastedHolder>[] = reading.lines.slice();
  const holders: Draft['holders'] = [];
  const holderOfLine = new Map<number, number>();
  const entries: DraftEntry[] = [];
  const placeByNumber = new Map<string, number>();
  const former = formerIdentities(state);
  let usesOpeningDate = false;

  for (let index = 0; index < lines.length; index++) {
    if (index % ROWS_PER_STEP === 0) yield index / lines.length;
    const line = lines[index];
    if (!isRecord(line)) continue;
    const {
      name,
      registrationNumber = '',
      email,
      address,
      notes,
      shares,
      date,
      pricePerShare,
      priceCurrency,
    } = line.value;
    const key = registrationKey(registrationNumber);
    const owner = holderWithNumberKey(state.shareholders, key);
    const holder = key
      ? [...(owner ? [owner] : []), ...former.numbered(registrationNumber)].find((each) =>
          former.isKnownAs(each, name),
        )
      : (namesakesOf(state.shareholders, name)[0] ?? former.named(name)[0]);
    if (owner && !holder) {
      const cause = describeRefusal({ rule: 'number-taken', holder: owner }, state, options.marks);
      lines[index] = withProblem(line, { column: columnOf(list, 'registrationNumber'), cause });
    } else if (holder && isReadable(line) && (owner || line.row.decision !== 'kept')) {
      lines[index] = { ...line, problems: [], already: { holder, canBeAdded: !owner } };
    } else if (line.problems.length === 0) {
      const to =
        placeByNumber.get(key) ?? holders.push({ name, registrationNumber, email, address, notes }) - 1;
      if (key) placeByNumber.set(key, to);
      holderOfLine.set(index, to);
      if (!shares) continue;
      usesOpeningDate ||= date === undefined;
      entries.push({
        line: index,
        type: 'issue',
        date: date ?? openingDate,
        to,
        quantity: shares,
        pricePerShare,
        priceCurrency,
      });
    }
  }

  const problems = reading.problems.slice();
  const date = readDate(openingDate, options.today);
  if (usesOpeningDate && !date.ok) problems.push(`Date of the opening shares: ${date.message}.`);
  return { ...reading, lines, problems, holders, holderOfLine, entries, parties: [], usesOpeningDate };
}

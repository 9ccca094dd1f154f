// A list of transactions against the register.
import {
  columnOf,
  isRecord,
  oldestFirst,
  withProblem,
  type Ledger,
  type ListReading,
  type PastedEntry,
  type ShareTransaction,
  type Work,
} from '@/services/rules';

import { holderById } from '../holders/directory';
import { describeRefusal } from '../refusalWording';
import type { RegisterState } from '../state';
import { isReadable, ROWS_PER_STEP, type Draft, type DraftEntry, type Paste, type PasteLine } from './draft';
import { formerIdentities } from './former';
import { COUNTED_ALREADY, countedInOpening } from './opening';
import { Parties } from './parties';

type Terms = Pick<DraftEntry, 'date' | 'type' | 'quantity'>;
const entryKey = ({ date, type, quantity }: Terms): string => `${date} ${type} ${quantity}`;

/** The stored entries on a list's dates. Each stands for one pasted row at most, so that equal rows all count. */
class StoredEntries {
  private readonly byParties = new Map<string, ShareTransaction[]>();
  private readonly pastedLeft = new Map<string, number>();

  constructor(ledger: Ledger, dates: ReadonlySet<string>) {
    for (let index = 0; index < ledger.length; index++) {
      const entry = ledger[index];
      if (!dates.has(entry.date)) continue;
      const key = `${entryKey(entry)} ${entry.fromShareholderId} ${entry.toShareholderId}`;
      const equals = this.byParties.get(key);
      if (equals) equals.push(entry);
      else this.byParties.set(key, [entry]);
      this.count(entry, 1);
    }
  }

  private count(entry: ShareTransaction, change: number): void {
    if (entry.batchId)
      this.pastedLeft.set(entryKey(entry), (this.pastedLeft.get(entryKey(entry)) ?? 0) + change);
  }

  claim(entry: DraftEntry): boolean {
    const stored =
      this.byParties.size > 0 && this.byParties.get(`${entryKey(entry)} ${entry.from} ${entry.to}`)?.pop();
    if (stored) this.count(stored, -1);
    return !!stored;
  }

  /** Whether an earlier paste has an entry that differs only in its parties, and that no row stands for. */
  hasLookalike(entry: DraftEntry): boolean {
    return this.pastedLeft.size > 0 && !!this.pastedLeft.get(entryKey(entry));
  }
}

const LOOKALIKE =
  'The register has this date, type and quantity under another name. If it is the same transaction, say who the new holder is';

export function* draftEntries(
  state: RegisterState,
  { list, options, partyChoices }: Paste,
  reading: ListReading<PastedEntry>,
): Work<Draft> {
  const lines: PasteLine<PastedEntry>[] = reading.lines.slice();
  const named = new Parties(state.shareholders, formerIdentities(state));
  const records = [];
  for (let index = 0; index < lines.length; index++) {
    if (index % ROWS_PER_STEP === 0) yield (0.5 * index) / lines.length;
    const line = lines[index];
    if (!isRecord(line)) continue;
    const { value } = line;
    const from = value.from ? named.named(value.from, value.fromNumber) : undefined;
    const to = value.to ? named.named(value.to, value.toNumber) : undefined;
    if (value.date) records.push({ index, value, from, to });
  }
  const { parties, holders } = named.resolve(partyChoices);
  yield 0.6;

  const stored = new StoredEntries(state.transactions, new Set(records.map(({ value }) => value.date)));
  const refuse = (index: number, side: 'from' | 'to', cause: string): void => {
    lines[index] = withProblem(lines[index], {
      column: columnOf(list, side) ?? columnOf(list, 'party'),
      cause,
    });
  };
  const fresh: DraftEntry[] = [];
  for (const { index, value, from, to } of oldestFirst(records)) {
    if (index % ROWS_PER_STEP === 0) yield 0.8;
    const line = lines[index];
    if (!isReadable(line) || (from && from.ref === undefined) || (to && to.ref === undefined)) continue;
    const { type, date, quantity, pricePerShare, priceCurrency, reference } = value;
    const entry = {
      line: index,
      type,
      date,
      from: from?.ref,
      to: to?.ref,
      quantity,
      pricePerShare,
      priceCurrency,
      reference,
    };
    if (stored.claim(entry) && line.row.decision !== 'kept') {
      lines[index] = { ...line, problems: [], already: { canBeAdded: true } };
      continue;
    }
    if (entry.from === entry.to)
      refuse(index, 'to', describeRefusal({ rule: 'same-party' }, state, options.marks));
    for (const side of ['from', 'to'] as const) {
      const ref = entry[side];
      const holder = typeof ref === 'string' ? holderById(state.shareholders, ref) : undefined;
      if (holder?.archived)
        refuse(index, side, describeRefusal({ rule: 'archived-party', holder }, state, options.marks));
    }
    if (lines[index].problems.length === 0) fresh.push(entry);
  }

  // A name that the user pointed at a holder last time matches no one again, and would add its rows twice.
  const unasked = new Set(
    parties.filter(({ key, isMatched }) => !isMatched && !partyChoices.has(key)).map(({ ref }) => ref),
  );
  const isUnaskedNew = (ref: DraftEntry['from']): boolean => typeof ref === 'number' && unasked.has(ref);
  const isCounted = countedInOpening(state);
  function doubtAbout(entry: DraftEntry): string | undefined {
    if (stored.hasLookalike(entry) && (isUnaskedNew(entry.from) || isUnaskedNew(entry.to))) return LOOKALIKE;
    return isCounted(entry) ? COUNTED_ALREADY : undefined;
  }
  const entries = fresh.filter((entry) => {
    const line = lines[entry.line];
    const cause = line.row.decision === 'kept' ? undefined : doubtAbout(entry);
    if (cause) lines[entry.line] = withProblem(line, { cause, isDoubt: true });
    return !cause;
  });
  const problems = reading.problems.slice();
  return {
    ...reading,
    lines,
    problems,
    holders,
    holderOfLine: new Map(),
    entries,
    parties,
    usesOpeningDate: false,
  };
}

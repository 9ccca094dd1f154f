import * as fc from 'fast-check';

import { availability, balanceOf, holderHistory, replayLedger } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import { company } from '@/tests/samples';

import { addEntry, deleteEntry, editEntry, moveEntry } from './commands';

import { hasTransactions, positionOn } from '..';

const HOLDERS = ['A', 'B', 'C'];
const DATES = ['2024-01-01', '2024-01-02', '2024-01-03'];
const AUTHORIZED = 25;

const holder = fc.constantFrom(...HOLDERS);
const details = fc
  .record({
    type: fc.constantFrom('issue', 'transfer', 'transfer', 'buyback'),
    date: fc.constantFrom(...DATES),
    from: holder,
    to: holder,
    quantity: fc.constantFrom(0, 1, 1, 1, 2, 2, 2, 3, 3, 4, 1.5),
  })
  .map(({ type, from, to, ...rest }) => ({
    type,
    fromShareholderId: type === 'issue' ? undefined : from,
    toShareholderId: type === 'buyback' ? undefined : to,
    ...rest,
  }));
const kinds = fc.constantFrom('add', 'add', 'add', 'edit', 'redate', 'redate', 'delete', 'earlier', 'later');
const sequences = fc.array(fc.record({ kind: kinds, pick: fc.nat(), details }), {
  minLength: 20,
  maxLength: 60,
});

/** The entry at each place on its date, the latest first. */
function placings(entries, entry) {
  const first = entries.filter((each) => each.date < entry.date).length;
  const last = entries.filter((each) => each.date <= entry.date).length;
  return Array.from({ length: last - first + 1 }, (_, back) => entries.toSpliced(last - back, 0, entry));
}

/** The command, and the ledgers that it may give. The first valid one is right. */
function stepOn(entries, { kind, pick, details: given }) {
  if (kind === 'add' || entries.length === 0) return [addEntry(given), placings(entries, given).slice(0, 1)];
  const index = pick % entries.length;
  const old = entries[index];
  const others = entries.toSpliced(index, 1);
  if (kind === 'delete') return [deleteEntry(old.id), [others]];
  if (kind === 'earlier' || kind === 'later') {
    const target = index + (kind === 'earlier' ? -1 : 1);
    return [
      moveEntry(old.id, kind),
      entries[target]?.date === old.date ? [others.toSpliced(target, 0, old)] : [],
    ];
  }
  const entry = kind === 'edit' ? { ...given, id: old.id } : { ...old, date: given.date };
  return [
    editEntry(old.id, entry),
    entry.date === old.date ? [entries.with(index, entry)] : placings(others, entry),
  ];
}

const essence = ({ id, type, date, fromShareholderId, toShareholderId, quantity }) =>
  [id, type, date, fromShareholderId, toShareholderId, quantity].join();

function expectPosition(position, entries) {
  const { balance, issued, treasury } = slowReplay(entries, AUTHORIZED);
  const balances = HOLDERS.map((id) => balanceOf(position, id));
  expect([balances, position.issued, position.treasury]).toEqual([HOLDERS.map(balance), issued, treasury]);
  expect(balances.reduce((sum, shares) => sum + shares)).toBe(position.outstanding);
}

const openEmpty = () =>
  openSample(company({ holders: HOLDERS, capital: { authorizedCapital: String(AUTHORIZED) } }));

test('the service accepts exactly what the oracle accepts, and a refusal changes nothing', async () => {
  const seen = { accepted: 0, refused: 0, placedEarlier: 0 };
  const property = fc.asyncProperty(sequences, async (sequence) => {
    const { register, repository } = await openEmpty();
    const save = jest.spyOn(repository, 'saveTogether');
    let entries = [];
    for (const step of sequence) {
      const [command, candidates] = stepOn(entries, step);
      const expected = candidates.find((candidate) => !slowReplay(candidate, AUTHORIZED).failing);
      const before = register.current();
      save.mockClear();
      const outcome = await register.run(command);
      // An edit that changes nothing is accepted, and saves nothing.
      const isChanged = !!expected && String(expected.map(essence)) !== String(entries.map(essence));
      expect([outcome.ok, save.mock.calls.length]).toEqual([!!expected, Number(isChanged)]);
      seen[expected ? 'accepted' : 'refused']++;

      if (!expected) {
        expect(register.current()).toBe(before);
        const failing = candidates.length === 1 && slowReplay(candidates[0], AUTHORIZED).failing;
        if (failing?.id) expect(outcome.refusal.transactionId).toBe(failing.id);
        continue;
      }
      if (expected !== candidates[0]) seen.placedEarlier++;
      entries = expected.map((entry) => ({ id: outcome.recordId, ...entry }));
      const stored = (await repository.load('transactions')).sort(
        (a, b) => a.date.localeCompare(b.date) || a.seq - b.seq,
      );
      expect(stored.map(essence)).toEqual(entries.map(essence));
      expect(new Set(stored.map(({ date, seq }) => `${date} ${seq}`)).size).toBe(stored.length);
      expectPosition(register.current().position, entries);
      const { transactions } = register.current();
      expect(transactions).toEqual(stored);
      for (const id of HOLDERS) {
        const theirs = stored.filter((entry) =>
          [entry.fromShareholderId, entry.toShareholderId].includes(id),
        );
        expect(holderHistory(transactions, id).entries).toEqual(theirs);
        expect(hasTransactions(register.current(), id)).toBe(theirs.length > 0);
      }
      expectPosition(replayLedger(stored.reverse(), AUTHORIZED), entries);
      expectPosition(
        positionOn(register.current(), step.details.date),
        entries.filter(({ date }) => date <= step.details.date),
      );
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 250 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});

test('the most that the form says can leave is the most that never overdraws the holder', async () => {
  const property = fc.asyncProperty(
    sequences,
    holder,
    fc.constantFrom(...DATES),
    fc.option(fc.nat()),
    async (sequence, id, date, pick) => {
      const { register } = await openEmpty();
      for (const step of sequence) await register.run(addEntry(step.details));
      const entries = register.current().transactions;
      const edited = pick === null ? undefined : entries[pick % entries.length];
      const others = entries.filter((entry) => entry !== edited);
      const change = (entry) =>
        entry.quantity * ((entry.toShareholderId === id) - (entry.fromShareholderId === id));
      const balanceAfter = (count) => others.slice(0, count).reduce((sum, entry) => sum + change(entry), 0);
      const close = others.filter((entry) => entry.date <= date).length;
      const place = edited?.date === date ? entries.indexOf(edited) : close;
      const later = Array.from({ length: others.length - place + 1 }, (_, step) =>
        balanceAfter(place + step),
      );

      expect(availability(holderHistory(register.current().transactions, id), date, edited)).toEqual({
        held: Math.max(0, balanceAfter(close)),
        available: Math.max(0, Math.min(...later)),
      });
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 200 });
});

import { FakeStorage, storedFixture } from '@/tests/fakeStorage';
import { open } from '@/tests/recovering';
import { buyback, company, issue } from '@/tests/samples';

import { isJoiningDateKnown, isOpeningBalance, recordsBeginOn } from '../ledger/openingBalances';
import { upgradeBatches } from './upgrade';

const PASTED_AT = '2025-03-01T10:00:00.000Z';
const PASTED = { batchId: 'list', createdAt: PASTED_AT };
const LATER = '2025-04-01T10:00:00.000Z';

const format3 = (entries, corrections = [], holders = ['A', 'B']) => ({
  ...company({ holders, entries }),
  corrections,
  batches: [{ id: 'list', kind: 'opening-shares', createdAt: PASTED_AT }],
});
const LIST = [issue('2024-12-31', 'A', 6, PASTED), issue('2024-12-31', 'B', 4, PASTED)];

test('a list that began the ledger is its opening balances, held on its one date', () => {
  const state = upgradeBatches(format3([issue('2020-01-01', 'A', 1, { createdAt: LATER }), ...LIST]));
  expect(state.transactions.map((entry) => isOpeningBalance(state, entry))).toEqual([false, true, true]);
  expect(state.transactions.map((entry) => isJoiningDateKnown(state, entry))).toEqual([true, false, false]);
  expect(recordsBeginOn(state)).toBe('2024-12-31');
  expect(upgradeBatches(state)).toBe(state);
});

test('dates that differ are joining dates, unless an edit made them differ', () => {
  const stored = format3([issue('2010-05-05', 'A', 6, PASTED), LIST[1]]);
  expect(upgradeBatches(stored).batches).toEqual([
    { id: 'list', kind: 'opening-balances', createdAt: PASTED_AT },
  ]);
  const [after] = stored.transactions;
  const edit = { kind: 'entry-edited', at: LATER, before: { ...after, date: '2024-12-31' }, after };
  expect(upgradeBatches({ ...stored, corrections: [edit] }).batches[0].heldOn).toBe('2024-12-31');
});

const TYPED = { id: 'typed', createdAt: '2025-01-01T00:00:00.000Z' };
test.each([
  ['an entry, however it is dated', [issue('2025-02-01', 'A', 1, TYPED)], [], 'pasted-issues'],
  [
    'an entry that was deleted since',
    [],
    [{ kind: 'entry-deleted', at: LATER, before: TYPED }],
    'pasted-issues',
  ],
  [
    'a batch that was removed since',
    [],
    [{ kind: 'batch-removed', at: LATER, enteredAt: TYPED.createdAt, entries: 2 }],
    'pasted-issues',
  ],
  [
    'only an entry that was deleted before',
    [],
    [{ kind: 'entry-deleted', at: TYPED.createdAt, before: TYPED }],
    'opening-balances',
  ],
])('a list pasted into a ledger that had %s', (_what, entries, log, kind) => {
  expect(upgradeBatches(format3([...LIST, ...entries], log)).batches[0].kind).toBe(kind);
});

test('the stand-in for treasury is known by its buyback, and not by its name', () => {
  const holders = [
    { name: 'Former holders', archived: true },
    { name: 'Renamed', archived: true },
  ];
  const entries = [issue('2024-12-31', 'Renamed', 5, PASTED), buyback('2024-12-31', 'Renamed', 5, PASTED)];
  const { shareholders } = upgradeBatches(format3(entries, [], holders));
  expect(shareholders.map(({ isStandIn }) => isStandIn)).toEqual([undefined, true]);
});

test('a store of format 3 with two pasted lists opens whole, and only the first is opening balances', async () => {
  const state = (await open(new FakeStorage(storedFixture('format-3-pastes')))).register.current();
  expect(state.batches).toMatchObject([
    { kind: 'opening-balances', heldOn: '2025-12-31' },
    { kind: 'pasted-issues' },
  ]);
  expect(state.shareholders.filter(({ isStandIn }) => isStandIn)).toMatchObject([{ name: 'Former holders' }]);
  expect(state.position).toMatchObject({ outstanding: 95, treasury: 7 });
});

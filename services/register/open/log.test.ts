import * as fc from 'fast-check';

import { COLLECTIONS } from '@/services/storage/repository';
import { diskWith, FakeStorage, repositoryOn } from '@/tests/fakeStorage';
import { openSample, sampleEnvironment } from '@/tests/openSample';
import { commandFor, STARTING_COMPANY, steps } from '@/tests/randomCommands';
import { buyback, company, distributionOf, ENGLISH, issue, transfer } from '@/tests/samples';

import * as service from '..';

const { deleteEntry, editEntry, moveEntry, putBack, saveShareholder } = service;
const SAME_DAY = company({
  holders: ['A', 'B', { name: 'C', email: 'c@example.com', notes: 'Private' }],
  entries: [issue('2024-01-01', 'A', 10), issue('2024-01-01', 'B', 10), transfer('2024-01-01', 'A', 'B', 5)],
  distributions: [distributionOf('d', '2024-05-01', [['A', 5, 100]], { note: 'Final' })],
});

/** Runs commands that must all be accepted. Each is made from the state before it. */
async function after(collections, ...commandsFor) {
  const { register, repository } = await openSample(collections);
  for (const makeCommand of commandsFor) {
    expect(await register.run(makeCommand(register.current()))).toMatchObject({ ok: true });
  }
  const state = register.current();
  expect(await repository.load('corrections')).toEqual(state.corrections);
  return { register, ...state };
}

const edit = (id, changes) => (state) =>
  editEntry(id, { ...service.entryById(state.transactions, id), ...changes });
const undo = (index) => (state) => putBack(state.corrections.at(index));
const questionAbout = (state, index) =>
  service.describePutBack(state, service.planPutBack(state, state.corrections[index]), ENGLISH);
const withoutSeq = ({ seq: _seq, ...values }) => values;

describe('the log', () => {
  test('has what changed, when and why', async () => {
    const { register } = await openSample(SAME_DAY);
    const before = register.current().transactions[2];
    await register.run(editEntry('t2', { ...before, quantity: 7 }), ' Typing slip ');
    expect(register.current().corrections).toEqual([
      {
        id: expect.any(String),
        kind: 'entry-edited',
        at: sampleEnvironment().now().toISOString(),
        reason: 'Typing slip',
        before,
        after: { ...before, quantity: 7 },
      },
    ]);
  });

  test.each([
    [{ kind: 'entry-deleted', before: { id: 't2' } }, () => deleteEntry('t2')],
    [{ kind: 'entry-moved', after: { id: 't1' }, places: [2, 1] }, () => moveEntry('t1', 'earlier')],
    [{ kind: 'entry-moved', after: { id: 't0' }, places: [1, 2] }, () => moveEntry('t0', 'later')],
    [{ kind: 'holder-edited', after: { archived: true } }, () => service.setArchived('C', true)],
    [
      { kind: 'holder-edited', before: { name: 'A' } },
      () => saveShareholder({ name: 'Z', registrationNumber: '1' }, 'A'),
    ],
    [
      { kind: 'capital-edited', after: { currency: 'EUR' } },
      ({ capital }) => service.saveCapital({ ...capital, currency: 'EUR' }),
    ],
    [
      { kind: 'distribution-deleted', before: { pool: '1' }, recipients: 1 },
      () => service.deleteDistribution('d'),
    ],
    [
      { kind: 'holders-merged', movedEntryIds: ['t1'], droppedEntries: [{ id: 't2' }] },
      () => service.mergeHolders('B', 'A'),
    ],
  ])('has one item like %j', async (item, makeCommand) => {
    expect((await after(SAME_DAY, makeCommand)).corrections).toMatchObject([item]);
  });

  test('has nothing for a new record, or for a save that changes nothing', async () => {
    const { corrections } = await after(
      SAME_DAY,
      edit('t2', {}),
      ({ shareholders }) => saveShareholder(shareholders[2], 'C'),
      ({ capital }) => service.saveCapital(capital),
      () => service.setArchived('C', false),
      () => saveShareholder({ name: 'D', registrationNumber: '4' }),
      () => service.addEntry({ type: 'issue', date: '2020-01-01', toShareholderId: 'A', quantity: 1 }),
      (state) =>
        service.confirmDistribution(
          service.previewDistribution(state, { recordDate: '2025-01-01', poolMinor: 5 }),
        ),
    );
    expect(corrections).toEqual([]);
  });

  test('has nothing for the entries that only make room for a re-dated one', async () => {
    const entries = [
      issue('2023-01-01', 'A', 9),
      buyback('2024-01-01', 'A', 1, { seq: 1 }),
      buyback('2024-01-01', 'A', 2, { seq: 2 }),
    ];
    const { corrections, transactions } = await after(
      company({ entries }),
      edit('t0', { date: '2024-01-01' }),
    );
    expect(transactions.map(({ seq }) => seq)).toEqual([1, 2, 3]);
    expect(corrections).toMatchObject([{ kind: 'entry-edited', after: { id: 't0' } }]);
  });

  test('catches a command that says nothing of what it did', async () => {
    const quiet = (state) => ({
      ok: true,
      recordId: '',
      state: { ...state, transactions: state.transactions.slice(0, 2) },
    });
    expect((await after(SAME_DAY, () => quiet)).corrections).toMatchObject([{ kind: 'entry-deleted' }]);
  });

  test('keeps the name and number of a deleted holder, and none of their other details', async () => {
    const { corrections } = await after(
      SAME_DAY,
      () => saveShareholder({ name: 'D', registrationNumber: '4', address: 'Private Road' }),
      ({ shareholders }) => saveShareholder({ ...shareholders[2], email: 'new@example.com' }, 'C'),
      ({ shareholders }) => service.mergeHolders('C', shareholders[3].id),
      ({ shareholders }) => service.deleteShareholder(shareholders[2].id),
    );
    expect(corrections).toMatchObject([
      { before: { name: 'C' } },
      {},
      { before: { name: 'D', registrationNumber: '4' } },
    ]);
    expect(JSON.stringify(corrections)).not.toMatch(/example\.com|Private/);
  });

  test('loses the reasons that were typed for a deleted holder’s edits', async () => {
    const { register } = await openSample(SAME_DAY);
    await register.run(saveShareholder({ name: 'C', registrationNumber: '3' }, 'C'), 'Moved to Private Road');
    const { state } = await register.run(service.deleteShareholder('C'), 'Never a member');
    expect(state.corrections.map(({ reason }) => reason)).toEqual([undefined, 'Never a member']);
  });

  test('keeps the name of a removed batch’s holder only if an earlier item names them', async () => {
    const holders = ['A', 'B'].map((name) => ({ name, batchId: 'b' }));
    const state = await after(
      company({ holders, entries: [issue('2024-01-01', 'A', 1)] }),
      () => deleteEntry('t0'),
      () => service.removeBatch('b'),
    );
    expect(['A', 'B'].map((id) => service.holderLabel(state, id))).toEqual([
      'A · RN-1',
      'a deleted shareholder',
    ]);
  });

  test('cannot be rewritten by a command', async () => {
    const erase = (state) => ({ ok: true, recordId: '', state: { ...state, corrections: [] } });
    const { corrections } = await after(
      SAME_DAY,
      () => deleteEntry('t2'),
      () => erase,
    );
    expect(corrections).toHaveLength(1);
  });

  test.each([
    ['alone', ({ id }) => service.deleteShareholder(id)],
    ['with their batch', ({ batchId }) => service.removeBatch(batchId)],
  ])(
    'loses the details of a holder who is deleted %s on the device too, however long it is',
    async (_how, remove) => {
      const storage = new FakeStorage(await diskWith(SAME_DAY));
      const { register } = await service.openRegister(repositoryOn(storage), sampleEnvironment());
      const details = { name: 'D', registrationNumber: '4' };
      const { recordId } = await register.run(
        service.addHolders([{ ...details, address: 'Secret Road' }], 'batch'),
      );
      await register.run(saveShareholder(details, recordId));
      for (let count = 0; count < 40; count++)
        await register.run(edit('t2', { reference: `${count}`.padEnd(2000, '.') })(register.current()));
      await register.run(remove(service.holderById(register.current().shareholders, recordId)));
      expect([...storage.disk.values()].join()).not.toContain('Secret Road');
    },
  );

  test('refuses a reason past the limit, and changes nothing', async () => {
    const { register } = await openSample(SAME_DAY);
    const before = register.current();
    expect((await register.run(deleteEntry('t2'), 'x'.repeat(2001))).refusal).toMatchObject({
      field: 'reason',
    });
    expect(register.current()).toBe(before);
  });
});

describe('putting back', () => {
  test.each([
    ['a deleted entry', [() => deleteEntry('t1'), undo(0)]],
    [
      'two deleted entries, in either order',
      [() => deleteEntry('t2'), () => deleteEntry('t1'), undo(0), undo(1)],
    ],
    ['an entry moved earlier', [() => moveEntry('t1', 'earlier'), undo(0)]],
    ['an entry moved later', [() => moveEntry('t1', 'later'), undo(0)]],
    ['a re-dated entry', [edit('t1', { date: '2025-01-01', quantity: 3, reference: 'x' }), undo(0)]],
  ])('%s restores the ledger, and is logged', async (_name, commands) => {
    const { transactions, corrections } = await after(SAME_DAY, ...commands);
    expect(transactions.map(withoutSeq)).toEqual(SAME_DAY.transactions.map(withoutSeq));
    expect(corrections).toHaveLength(commands.length);
  });

  test('an edit brings back only its own fields, and waits for a later edit of one of them to be put back', async () => {
    const edits = [
      edit('t2', { reference: 'Deed' }),
      edit('t2', { quantity: 7 }),
      edit('t2', { quantity: 8 }),
    ];
    const state = await after(SAME_DAY, ...edits, undo(0));
    expect(state.transactions[2]).toEqual({ ...SAME_DAY.transactions[2], quantity: 8 });
    expect(service.planPutBack(state, state.corrections[1]).refusal.obstacle).toBe('changed-since');
    const inTurn = await after(SAME_DAY, ...edits, undo(2), undo(1));
    expect(inTurn.transactions[2]).toEqual({ ...SAME_DAY.transactions[2], reference: 'Deed' });
  });

  test('a deleted entry that was typed in again gets the notice of an equal entry', async () => {
    const state = await after(
      SAME_DAY,
      () => deleteEntry('t2'),
      () => service.addEntry(SAME_DAY.transactions[2]),
    );
    expect(questionAbout(state, 0).notice).toMatch(/^The same transaction is already in the ledger/);
  });

  test('a deleted transfer takes the nearest valid place, after its funding issue was entered again', async () => {
    const [funding, other] = SAME_DAY.transactions;
    const again = [funding, other, other].map((entry) => () => service.addEntry(entry));
    const { transactions } = await after(
      SAME_DAY,
      () => deleteEntry('t2'),
      () => deleteEntry('t0'),
      ...again,
      undo(0),
    );
    expect(transactions.map(({ id }) => id).indexOf('t2')).toBe(2);
  });

  test('any one item changes only what that item changed, and is then not offered again', async () => {
    const seen = { 'entry-edited': 0, 'entry-moved': 0, 'entry-deleted': 0 };
    const property = fc.asyncProperty(steps, async (run) => {
      const { register } = await openSample(STARTING_COMPANY);
      for (const step of run) await register.run(commandFor(register.current(), step));
      for (const item of register.current().corrections) {
        const old = register.current();
        const { ok, state } = await register.run(putBack(item));
        if (!ok) continue;
        seen[item.kind]++;
        const { id } = item.before;
        const [others, othersBefore] = [state, old].map((each) =>
          each.transactions.filter((entry) => entry.id !== id).map(withoutSeq),
        );
        expect([others, state.shareholders]).toEqual([othersBefore, old.shareholders]);

        const [was, became] = [item.before, item.after ?? item.before].map((entry) =>
          service.withPresentParties(state, entry),
        );
        const edited = Object.keys({ ...was, ...became }).filter((name) => was[name] !== became[name]);
        const expected = {
          ...(service.entryById(old.transactions, id) ?? was),
          ...Object.fromEntries(edited.map((name) => [name, was[name]])),
        };
        expect(withoutSeq(service.entryById(state.transactions, id))).toEqual(withoutSeq(expected));
        const placeIn = ({ transactions }, entryId) => service.indexOfEntry(transactions, entryId);
        if (item.after?.date === was.date) expect(placeIn(state, id)).toBe(placeIn(old, item.passedId ?? id));
        expect((await register.run(putBack(item))).refusal).toEqual({
          rule: 'cannot-put-back',
          obstacle: 'done-already',
        });
      }
    });
    await fc.assert(property, { seed: 22, numRuns: 100 });
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
  });

  test('gives an entry to the holder that its party was merged into', async () => {
    const { transactions } = await after(
      SAME_DAY,
      () => deleteEntry('t1'),
      () => service.mergeHolders('B', 'C'),
      undo(0),
    );
    expect(transactions[1]).toMatchObject({ id: 't1', toShareholderId: 'C' });
  });

  test.each([
    ['leaves Shareholder A with −4 shares', [() => deleteEntry('t2'), edit('t0', { quantity: 1 })]],
    ['has already been put back', [() => deleteEntry('t2'), undo(0)]],
    [
      'has been deleted',
      [() => deleteEntry('t2'), () => deleteEntry('t1'), () => service.deleteShareholder('B')],
    ],
    [
      'B, who is archived, with 5 shares',
      [() => deleteEntry('t2'), () => deleteEntry('t1'), () => service.setArchived('B', true)],
    ],
  ])('is refused: %s', async (words, commands) => {
    const { register, corrections } = await after(SAME_DAY, ...commands);
    const { refusal } = await register.run(putBack(corrections[0]));
    expect(service.describeRefusal(refusal, register.current(), ENGLISH)).toContain(words);
  });
});

test('undoing the log from newest to oldest gives each surviving entry its first values', async () => {
  const kindsSeen = new Set();
  const property = fc.asyncProperty(steps, async (run) => {
    const { register } = await openSample(STARTING_COMPANY);
    const first = new Map(STARTING_COMPANY.transactions.map((entry) => [entry.id, entry]));
    for (const step of run) {
      await register.run(commandFor(register.current(), step));
      for (const entry of register.current().transactions)
        if (!first.has(entry.id)) first.set(entry.id, entry);
    }

    const { transactions, corrections } = register.current();
    const undone = new Map(transactions.map((entry) => [entry.id, entry]));
    for (const item of corrections.toReversed()) {
      kindsSeen.add(item.kind);
      if (item.kind === 'entry-restored') undone.delete(item.after.id);
      else if (item.kind.startsWith('entry-')) undone.set(item.before.id, item.before);
      if (item.kind !== 'holders-merged') continue;
      for (const entry of item.droppedEntries) undone.set(entry.id, entry);
      for (const entry of item.movedEntryIds.flatMap((id) => undone.get(id) ?? [])) {
        const party = entry.toShareholderId === item.after.id ? 'toShareholderId' : 'fromShareholderId';
        undone.set(entry.id, { ...entry, [party]: item.duplicate.id });
      }
    }
    for (const { id } of transactions) expect(withoutSeq(undone.get(id))).toEqual(withoutSeq(first.get(id)));
  });
  await fc.assert(property, { seed: 13, numRuns: 200 });
  expect([...kindsSeen].sort()).toEqual([
    'batch-removed',
    'entry-deleted',
    'entry-edited',
    'entry-moved',
    'entry-restored',
    'holder-edited',
    'holders-merged',
  ]);
});

describe.each([
  ['an edit', edit('t2', { quantity: 7 })],
  ['a merge', () => service.mergeHolders('B', 'A')],
  ['a deleted distribution', () => service.deleteDistribution('d')],
])('%s and its log item are stored together or not at all', (_name, makeCommand) => {
  async function storedIn(storage) {
    const repository = repositoryOn(storage.restarted());
    return JSON.stringify(await Promise.all(COLLECTIONS.map((name) => repository.load(name))));
  }

  test.each([
    ['killed', (storage, write) => (storage.killAt = write)],
    ['refused', (storage, write) => (storage.fails = (each) => each === write)],
  ])('%s at any write', async (_how, setFault) => {
    const disk = await diskWith(SAME_DAY);
    async function runWithFaultAt(write) {
      const storage = new FakeStorage(disk);
      const { register } = await service.openRegister(repositoryOn(storage), sampleEnvironment());
      const command = makeCommand(register.current());
      setFault(storage, write);
      const { ok } = await register.run(command);
      return { ok, writes: storage.writes, stored: await storedIn(storage) };
    }

    const old = await storedIn(new FakeStorage(disk));
    const clean = await runWithFaultAt(Infinity);
    expect(clean.stored).toMatch(/"kind":/);
    for (let write = 1; write <= clean.writes; write++) {
      const { ok, stored } = await runWithFaultAt(write);
      expect(stored).toBe(ok ? clean.stored : old);
    }
  });
});

import { editEntry, openRegister, saveCapital, undoneIn } from '@/services/register';
import {
  atEveryWrite,
  diskWith,
  FakeStorage,
  loadAll,
  NO_LATER_RECORDS,
  repositoryOn,
  sha256,
  storedFixture,
  WRITE_FAULTS,
} from '@/tests/fakeStorage';
import { LONG_LOG, LONG_REGISTER } from '@/tests/longRegister';
import { sampleEnvironment } from '@/tests/openSample';

import { sealDocument } from './document';
// A fixture has the keys and values of a phone. Never edit or regenerate one: they stand for users' stored registers.
import format1 from './fixtures/format-1.json';

test('a stored register of format 1 opens whole', async () => {
  const storage = new FakeStorage(Object.entries(format1));
  const { register } = await openRegister(repositoryOn(storage), sampleEnvironment());
  const { capital, shareholders, transactions, distributions, position } = register.current();

  expect(capital).toMatchObject({
    companyName: 'Alder Mill',
    currency: 'EUR',
    authorizedCapital: '50000',
    parValue: '0.5',
  });
  expect(shareholders).toMatchObject([
    {
      name: 'Jörg Müller',
      registrationNumber: 'RN-1',
      email: 'j@müller.de',
      notes: 'Founder',
      archived: false,
    },
    { name: 'Noor', archived: true },
    { name: '𠮷田 太郎' },
  ]);
  expect(transactions).toHaveLength(223);
  expect(transactions[0]).toMatchObject({
    date: '1965-03-01',
    pricePerShare: '12.5',
    priceCurrency: 'EUR',
    reference: 'Minute 1',
  });
  expect(position).toMatchObject({ issued: 1050, treasury: 50 });
  expect(shareholders.map(({ id }) => position.balances.get(id))).toEqual([780, 0, 220]);
  expect(distributions).toMatchObject([
    {
      pool: '100',
      note: 'Final',
      lines: [{ amountMinor: 7429 }, { amountMinor: 2095 }, { amountMinor: 476 }],
    },
  ]);
  expect(register.current().settlements).toMatchObject([{ kind: 'paid', lines: [[0, 3]] }]);
  expect(
    (await openRegister(repositoryOn(storage.restarted()), sampleEnvironment())).register.current(),
  ).toEqual(register.current());
});

test('a stored register of format 1 takes a change, and loses nothing else', async () => {
  const storage = new FakeStorage(Object.entries(format1));
  const { register } = await openRegister(repositoryOn(storage), sampleEnvironment());
  const before = register.current();
  const [first, ...rest] = before.transactions;
  await register.run(editEntry(first.id, { ...first, reference: 'Minute 2' }));

  const after = (
    await openRegister(repositoryOn(storage.restarted()), sampleEnvironment())
  ).register.current();
  expect(after.transactions).toEqual([{ ...first, reference: 'Minute 2' }, ...rest]);
  for (const name of ['capital', 'shareholders', 'distributions', 'position'])
    expect(after[name]).toEqual(before[name]);
});

describe.each([
  [1, { ...LONG_REGISTER, ...NO_LATER_RECORDS }],
  [2, { ...LONG_REGISTER, ...NO_LATER_RECORDS, corrections: LONG_LOG }],
])('a stored register of format %i in many parts', (format, collections) => {
  const disk = storedFixture(`format-${format}-parts`);
  const opened = async (storage) => JSON.stringify(await loadAll(repositoryOn(storage)));
  const changes = { transactions: collections.transactions.slice(0, -1), corrections: LONG_LOG.slice(0, 1) };
  const change = (repository) => repository.saveTogether(changes);

  test('opens whole, and is not written to', async () => {
    const storage = new FakeStorage(disk);
    expect(await opened(storage)).toBe(JSON.stringify(collections));
    expect(storage.writes).toBe(0);
  });

  test.each(Object.entries(WRITE_FAULTS))(
    'opens whole after %s at any write of its first save',
    (_fault, setFault) =>
      atEveryWrite(new FakeStorage(disk), change, setFault, async (saved, storage) => {
        expect(await opened(storage.restarted())).toBe(
          JSON.stringify({ ...collections, ...(saved && changes) }),
        );
        // Format 1's reader refuses a store in which a document that it knows has a later format.
        if (saved)
          expect(storage.disk.get('register/capital')).toMatch(/^\{"format":4,"digest":"\w{24}","content":/);
      }),
  );
});

test.each(['capital', 'shareholders', 'transactions', 'distributions'])(
  'a register of format 1 that has lost its %s and its marker is damaged',
  async (name) => {
    const lost = new RegExp(`${name}|started`);
    const storage = new FakeStorage(Object.entries(format1).filter(([key]) => !lost.test(key)));
    expect(await openRegister(repositoryOn(storage), sampleEnvironment())).toEqual({
      ok: false,
      problem: 'unreadable',
      collection: name,
    });
    await expect(repositoryOn(storage).save(name, [])).rejects.toThrow();
    expect(storage.writes).toBe(0);
  },
);

test.each(Object.entries(WRITE_FAULTS))(
  'a register of format 3 opens whole after %s at any write of its upgrade',
  async (_fault, setFault) => {
    const start = new FakeStorage(storedFixture('format-3-dividends'));
    const open = async (repository) =>
      (await openRegister(repository, sampleEnvironment())).register.current();
    const upgraded = await open(repositoryOn(start.restarted()));
    await atEveryWrite(start, open, setFault, async (_opened, storage) =>
      expect(await open(repositoryOn(storage.restarted()))).toEqual(upgraded),
    );
  },
);

test('a collection that the commit record does not list opens empty', async () => {
  const storage = new FakeStorage(await diskWith(LONG_REGISTER));
  const { content } = JSON.parse(storage.disk.get('register/commit'));
  delete content.collections.corrections;
  for (const copy of ['', '/spare']) {
    storage.disk.set(`register/commit${copy}`, await sealDocument('commit', JSON.stringify(content), sha256));
    storage.disk.delete(`register/corrections${copy}`);
  }
  const repository = repositoryOn(storage);
  expect(await repository.load('corrections')).toEqual([]);
  await repository.save('transactions', []);
  expect(await loadAll(repositoryOn(storage.restarted()))).toMatchObject({
    transactions: [],
    corrections: [],
  });
});

test('a register of format 2 with batches, a merge and a change of capital opens with no fact invented', async () => {
  const storage = new FakeStorage(storedFixture('format-2-history'));
  const { register } = await openRegister(repositoryOn(storage), sampleEnvironment());
  const state = register.current();
  expect(
    state.shareholders.map(({ id, name, formerNumbers }) => [
      name,
      formerNumbers,
      state.position.balances.get(id),
    ]),
  ).toEqual([
    ['Ann', undefined, 660],
    ['Bob', ['RN-3'], 440],
  ]);
  expect([state.capital.earlier, state.distributions[0].basis, state.batches, state.gaps]).toEqual([
    undefined,
    { kind: 'unknown' },
    [],
    [],
  ]);
  expect([...undoneIn(state.corrections)]).toEqual([state.corrections.at(-2).id]);

  const saved = await register.run(saveCapital({ ...state.capital, companyName: 'Alder Mill' }));
  expect(
    (await openRegister(repositoryOn(storage.restarted()), sampleEnvironment())).register.current(),
  ).toEqual(saved.state);
});

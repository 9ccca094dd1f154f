import { finished } from '@/services/rules';
import { COLLECTIONS } from '@/services/storage/repository';
import {
  atEveryWrite,
  diskWith,
  FakeStorage,
  keysWithSpare,
  repositoryOn,
  storedFixture,
  VALUE_DAMAGE,
  withPairDamaged,
  WRITE_FAULTS,
} from '@/tests/fakeStorage';
import { LONG_LOG, LONG_REGISTER } from '@/tests/longRegister';
import { PAID } from '@/tests/damagedRegister';
import {
  afterLoss,
  afterLossAndSave,
  allEntriesOf,
  idsOf,
  NOTATION,
  open,
  placeholdersIn,
  recover,
} from '@/tests/recovering';
import { company, distributionOf, ENGLISH, issue, times } from '@/tests/samples';

import {
  confirmDistribution,
  holderById,
  mergeHolders,
  accountsOf,
  describeLossWarning,
  listSurvivors,
  previewDistribution,
  saveCapital,
  saveShareholder,
  lastKnownCapital,
  totalsOf,
} from '..';
import format1 from '../../storage/fixtures/format-1.json';
import { reviewing } from '../dividends/review';
import { describeAcceptance } from './wording';

const WHOLE = {
  batches: [],
  settlements: [],
  gaps: [],
  waiting: [],
  ...LONG_REGISTER,
  distributions: LONG_REGISTER.distributions.map((each) => ({ ...each, basis: { kind: 'pool' } })),
  corrections: LONG_LOG,
};

/** The last change is to the log, so that the commit record has no third copy of any other document. */
const wholeStore = async (collections = WHOLE) =>
  new FakeStorage(await diskWith({ ...collections, corrections: collections.corrections ?? [] }));

const partWith = (storage, collection, id) =>
  [...storage.disk].find(
    ([key, value]) => key.startsWith(`register/${collection}/part/`) && value.includes(`{"id":"${id}"`),
  )[0];

test.each(Object.entries(VALUE_DAMAGE))(
  'with any value and its spare %s, all that survived can be read and kept',
  async (how, damage) => {
    const whole = await wholeStore();
    const keys = keysWithSpare(whole);
    expect(keys).toHaveLength(COLLECTIONS.length + 13);

    for (const key of keys) {
      const storage = withPairDamaged(whole, key, damage);
      const before = new Map(storage.disk);
      const opening = await open(storage);
      if (opening.ok) {
        // The commit record and the documents that it carries stand in for each other.
        expect(['register/commit', 'register/corrections']).toContain(key);
        expect(opening.register.current().corrections).toEqual(LONG_LOG);
        continue;
      }

      const recovery = await recover(repositoryOn(storage));
      const isLost = (name, { id }) =>
        key === 'register/capital'
          ? name === 'capital'
          : key.startsWith(`register/${name}/part/`) &&
            (/-\d$/.test(key) ? id === 'd2' : whole.disk.get(key).includes(`{"id":"${id}"`));
      const recovered = Object.fromEntries(
        COLLECTIONS.map((name) => [name, WHOLE[name].filter((each) => !isLost(name, each))]),
      );
      const { losses } = recovery;
      const placeholders = placeholdersIn(recovery.state);
      const found = { ...recovery.state, transactions: allEntriesOf(recovery.state) };
      expect(found.shareholders.filter((each) => !placeholders.includes(each))).toEqual(
        recovered.shareholders,
      );
      for (const name of ['transactions', 'distributions', 'corrections'])
        expect(JSON.stringify(found[name])).toBe(JSON.stringify(recovered[name]));
      expect(losses.map(({ collection, count = 1 }) => [collection, count])).toEqual(
        COLLECTIONS.map((name) => [name, WHOLE[name].length - recovered[name].length]).filter(
          ([, count]) => count > 0,
        ),
      );
      expect([storage.writes, storage.disk]).toEqual([0, before]);

      const { after, state } = await afterLossAndSave(storage, WHOLE.capital[0]);
      expect(idsOf(allEntriesOf(state))).toEqual(idsOf(recovered.transactions));
      expect(idsOf(state.distributions)).toEqual(idsOf(recovered.distributions));
      expect(state.shareholders).toHaveLength(401);

      const kept = [...after.disk.values()].map((value) => value.trimEnd());
      if (how === 'garbled') expect(kept).toContain(before.get(key).trimEnd());
      if (how === 'unreadable' && key.includes('/part/') && !/transactions|shareholders/.test(key))
        expect(after.disk.get(key)).toBe(before.get(key));
    }
  },
);

test.each([
  ['transactions', 't0', '302 transactions, dated 29 Oct 2020 or earlier'],
  ['transactions', 't400', '260 transactions, dated between 28 Oct 2020 and 16 Jul 2021'],
  ['transactions', 't799', '238 transactions, dated 15 Jul 2021 or later'],
  ['shareholders', 'Member 399', '199 shareholders, by name Member 200 or later'],
  ['distributions', 'd1', '1 dividend, entered between 2022-07-01 and 2024-07-01'],
  ['corrections', 'c0', '151 corrections, made 2022-11-17 or earlier'],
])('the loss of the %s around %s is told as "%s"', async (collection, id, words) => {
  const whole = await wholeStore();
  expect(
    (await recover(repositoryOn(withPairDamaged(whole, partWith(whole, collection, id))))).missing,
  ).toEqual([words]);
});

test.each(Object.entries(WRITE_FAULTS))(
  'accepting a loss with %s at any write loses nothing more',
  async (_fault, setFault) => {
    const whole = await wholeStore({ ...WHOLE, distributions: [] });
    const start = withPairDamaged(whole, partWith(whole, 'transactions', 't0'), VALUE_DAMAGE.garbled);
    const expected = await recover(repositoryOn(start.restarted()));
    await atEveryWrite(
      start,
      async (repository) => (await recover(repository)).acceptDataLoss(),
      setFault,
      async (saved, storage) => {
        const opening = await open(storage.restarted());
        expect(opening.ok).toBe(saved);
        if (saved)
          expect(idsOf(allEntriesOf(opening.register.current()))).toEqual(
            idsOf(allEntriesOf(expected.state)),
          );
        else
          expect(idsOf(allEntriesOf((await recover(repositoryOn(storage.restarted()))).state))).toEqual(
            idsOf(allEntriesOf(expected.state)),
          );
      },
    );
  },
);

test('a register of format 1 is recovered too, and stored in the present format', async () => {
  const whole = new FakeStorage(Object.entries(format1));
  const storage = withPairDamaged(whole, 'register/shareholders');
  const recovery = await recover(repositoryOn(storage));
  expect(recovery.missing).toEqual(['An unknown number of shareholders']);
  await recovery.acceptDataLoss();
  const { shareholders, position } = (await open(storage.restarted())).register.current();
  expect(shareholders.map(({ id, name }) => [name, position.balances.get(id)])).toEqual([
    ['Jörg Müller', 780],
    ['Noor', 0],
    ['𠮷田 太郎', 220],
  ]);
});

test('a placeholder takes the latest name that is known, and never a number that is in use', async () => {
  const renamed = { id: 'B', name: 'Bea', registrationNumber: 'RN-9' };
  const storage = await wholeStore({
    ...company({
      holders: ['Kept'],
      entries: ['A', 'B', 'C'].map((id) => issue('2024-01-01', id, 1)),
      distributions: [
        distributionOf('d', '2024-02-01', [
          ['A', 1, 1],
          ['B', 1, 1],
        ]),
      ],
    }),
    corrections: [
      { id: 'c', at: '2024-03-01T00:00:00.000Z', kind: 'holder-edited', before: renamed, after: renamed },
    ],
  });
  const { state, missing } = await recover(repositoryOn(storage));
  expect(missing).toEqual(['3 shareholders']);
  expect(placeholdersIn(state).map(({ name, registrationNumber }) => [name, registrationNumber])).toEqual([
    ['A', 'LOST-1'],
    ['Bea', 'RN-9'],
    ['Unknown shareholder 2', 'LOST-2'],
  ]);
});

test('a placeholder keeps the former names and dividends of those who were merged into them', async () => {
  const entries = [issue('2024-01-01', 'A', 60), issue('2024-01-01', 'B', 30), issue('2024-01-01', 'C', 10)];
  const storage = await wholeStore(company({ holders: ['A', 'B', 'C'], entries }));
  const { register } = await open(storage);
  const pay = (date) =>
    register.run(
      confirmDistribution(previewDistribution(register.current(), { recordDate: date, poolMinor: 10_000 })),
    );
  await pay('2024-06-01');
  await register.run(mergeHolders('A', 'B'));
  await pay('2024-07-01');
  const wreck = withPairDamaged(storage, 'register/shareholders');

  await (await recover(repositoryOn(wreck))).acceptDataLoss();
  const state = (await open(wreck.restarted())).register.current();
  const record = holderById(state.shareholders, 'B');
  expect(record).toMatchObject({ notes: expect.stringContaining('lost'), formerNames: ['A'] });
  const reviews = finished(reviewing(state));
  expect(reviews.map((review) => accountsOf(review).get('B').due)).toEqual([9000, 9000]);
  expect(reviews.filter((each) => each.isContradicted)).toEqual([]);
});

test('a lost capital profile comes back from the log with its history, and must cover the shares issued', async () => {
  const storage = await wholeStore(PAID);
  const before = (await open(storage)).register;
  const raised = { ...PAID.capital[0], authorizedCapital: '250000' };
  const { state } = await before.run(saveCapital(raised, { kind: 'change', date: '2025-03-01' }));
  await before.run(saveShareholder({ name: 'D', registrationNumber: 'D' }));

  const { register } = await afterLoss(withPairDamaged(storage, 'register/capital'));
  const offered = lastKnownCapital(register.current());
  expect((await register.run(saveCapital({ ...offered, authorizedCapital: '9' }))).refusal.rule).toBe(
    'below-issued',
  );
  expect((await register.run(saveCapital(offered))).state.capital).toEqual(state.capital);
});

test.each(['capital', 'shareholders', 'transactions', 'distributions', 'settlements', 'corrections'])(
  'a register of format 3 with payments that has lost its %s is upgraded as it is recovered',
  async (name) => {
    const stored = new FakeStorage(storedFixture('format-3-dividends'));
    const whole = (await open(stored.restarted())).register.current();
    const storage = stored.restarted();
    for (const key of stored.disk.keys())
      if (/commit/.test(key) || key.includes(name)) storage.disk.delete(key);

    const { recovery, register } = await afterLoss(storage);
    const state = register.current();
    const owed = (each) => finished(reviewing(each)).map((review) => totalsOf(review));
    if (['capital', 'corrections'].includes(name)) expect(owed(state)).toEqual(owed(whole));
    expect(owed(state)).toHaveLength(name === 'distributions' ? 0 : whole.distributions.length);
    expect(/before you pay anyone/.test(describeLossWarning(state))).toBe(
      /distributions|settlements/.test(name),
    );
    for (const list of ['shareholders', 'transactions', 'distributions', 'capital', 'corrections']) {
      const titles = listSurvivors(recovery.state, list, NOTATION).map((row) => row.describe().title);
      expect(titles.filter(Boolean).length > 0).toBe(list !== name || list === 'shareholders');
    }
  },
);

test('a damaged store that is also full can be recovered', async () => {
  const whole = await wholeStore();
  const part = partWith(whole, 'distributions', 'd2');
  const storage = withPairDamaged(whole, part, VALUE_DAMAGE.garbled);
  const garbled = storage.disk.get(`${part}/spare`);
  storage.capacity = storage.used;
  await (await recover(repositoryOn(storage))).acceptDataLoss();
  expect(idsOf((await open(storage.restarted())).register.current().distributions)).toEqual(['d0', 'd1']);
  expect([...storage.disk.values()].includes(garbled)).toBe(true);
});

describe('when both copies of a small ledger give read errors', () => {
  async function recoveredLedger() {
    const storage = withPairDamaged(
      new FakeStorage(await diskWith(PAID)),
      'register/transactions',
      VALUE_DAMAGE.unreadable,
    );
    return { storage, recovery: await recover(repositoryOn(storage)) };
  }

  test('accepting the loss reads again, and writes nothing if they can now be read', async () => {
    const { storage, recovery } = await recoveredLedger();
    storage.unreadable.clear();
    await recovery.acceptDataLoss();
    expect(storage.writes).toBe(0);
    expect((await open(storage)).register.current()).toMatchObject({
      transactions: PAID.transactions,
      gaps: [],
    });
  });

  test('the question says that continuing erases them', async () => {
    const { recovery } = await recoveredLedger();
    expect(describeAcceptance(recovery, ENGLISH).notice).toMatch(/^This erases data that cannot be read now/);
  });
});

test.each(['garbled', 'unreadable'])('a part that was set aside as %s can be erased', async (how) => {
  const whole = new FakeStorage(
    await diskWith(company({ holders: times(400, (index) => `Member ${index}.`) })),
  );
  const key = keysWithSpare(whole).find(
    (each) => each.includes('/part/') && whole.disk.get(each).includes('Member 0.'),
  );
  const { register, after } = await afterLoss(withPairDamaged(whole, key, VALUE_DAMAGE[how]));
  const traces = async () => [
    await register.hasSetAside(),
    [...after.disk.values()].join().includes('Member 0.'),
  ];
  expect(await traces()).toEqual([true, true]);
  await register.eraseSetAside();
  expect(await traces()).toEqual([false, false]);
  expect((await open(after.restarted())).register.current().shareholders).toEqual(
    register.current().shareholders,
  );
});

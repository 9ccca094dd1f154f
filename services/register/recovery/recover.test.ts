import { finished } from '@/services/rules';
import { COLLECTIONS } from '@/services/storage/repository';
import {
  atEveryWrite,
  diskWith,
  FakeStorage,
  keysWithSpare,
  repositoryOn,
  VALUE_DAMAGE,
  withPairDamaged,
  WRITE_FAULTS,
} from '@/tests/fakeStorage';
import { LONG_LOG, LONG_REGISTER } from '@/tests/longRegister';
import { goOnAndReopen, idsOf, open, salvage } from '@/tests/salvaging';
import { company, distributionOf, ENGLISH, issue, transfer } from '@/tests/samples';

import {
  addEntry,
  confirmDistribution,
  holderById,
  mergeHolders,
  paymentsTo,
  previewDistribution,
  putBack,
  saveCapital,
  totalsOf,
} from '..';
import format1 from '../../storage/fixtures/format-1.json';
import { reviewing } from '../dividends/review';
import { describeGoingOn } from './wording';

const WHOLE = { batches: [], settlements: [], gaps: [], ...LONG_REGISTER, corrections: LONG_LOG };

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

      const salvaged = await salvage(repositoryOn(storage));
      const isLost = (name, { id }) =>
        key === 'register/capital'
          ? name === 'capital'
          : key.startsWith(`register/${name}/part/`) &&
            (/-\d$/.test(key) ? id === 'd2' : whole.disk.get(key).includes(`{"id":"${id}"`));
      const recovered = Object.fromEntries(
        COLLECTIONS.map((name) => [name, WHOLE[name].filter((each) => !isLost(name, each))]),
      );
      const { found, placeholders, losses } = salvaged;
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
      expect(salvaged.isCapTableRight).toBe(!/capital|commit|(shareholders|transactions)\/part/.test(key));
      expect((await salvaged.readOnly.run(saveCapital(WHOLE.capital[0]))).refusal).toEqual({
        rule: 'read-only',
      });
      expect([storage.writes, storage.disk]).toEqual([0, before]);

      const { after, state } = await goOnAndReopen(salvaged, storage, WHOLE.capital[0]);
      const setAside = state.corrections
        .slice(recovered.corrections.length)
        .flatMap((item) => item.before ?? []);
      expect(idsOf([...state.transactions, ...setAside])).toEqual(idsOf(recovered.transactions));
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
  ['transactions', 't0', '302 transactions, dated on or before 2020-10-29'],
  ['transactions', 't400', '260 transactions, dated between 2020-10-28 and 2021-07-16'],
  ['transactions', 't799', '238 transactions, dated on or after 2021-07-15'],
  ['shareholders', 'Member 399', '199 shareholders, by name after Member 200'],
  ['distributions', 'd1', '1 distribution, entered between those of 2022-06-30 and 2024-06-30'],
  ['corrections', 'c0', '151 corrections, made before 2022-11-17'],
])('the loss of the %s around %s is told as "%s"', async (collection, id, words) => {
  const whole = await wholeStore();
  expect(
    (await salvage(repositoryOn(withPairDamaged(whole, partWith(whole, collection, id))))).missing,
  ).toEqual([words]);
});

test.each(Object.entries(WRITE_FAULTS))(
  'going on with %s at any write loses nothing more',
  async (_fault, setFault) => {
    const whole = await wholeStore({ ...WHOLE, distributions: [] });
    const start = withPairDamaged(whole, partWith(whole, 'transactions', 't0'), VALUE_DAMAGE.garbled);
    const expected = await salvage(repositoryOn(start.restarted()));
    await atEveryWrite(
      start,
      async (repository) => (await salvage(repository)).goOn(),
      setFault,
      async (saved, storage) => {
        const opening = await open(storage.restarted());
        expect(opening.ok).toBe(saved);
        if (saved)
          expect(idsOf(opening.register.current().transactions)).toEqual(idsOf(expected.sound.transactions));
        else
          expect(idsOf((await salvage(repositoryOn(storage.restarted()))).found.transactions)).toEqual(
            idsOf(expected.found.transactions),
          );
      },
    );
  },
);

test('a register of format 1 is salvaged too, and goes on in the present format', async () => {
  const whole = new FakeStorage(Object.entries(format1));
  const storage = withPairDamaged(whole, 'register/shareholders');
  const salvaged = await salvage(repositoryOn(storage));
  expect(salvaged.missing).toEqual(['An unknown number of shareholders']);
  await salvaged.goOn();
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
  const { placeholders, missing } = await salvage(repositoryOn(storage));
  expect(missing).toEqual(['3 shareholders']);
  expect(placeholders.map(({ name, registrationNumber }) => [name, registrationNumber])).toEqual([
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

  await (await salvage(repositoryOn(wreck))).goOn();
  const state = (await open(wreck.restarted())).register.current();
  const record = holderById(state.shareholders, 'B');
  expect(record).toMatchObject({ notes: expect.stringContaining('lost'), formerNames: ['A'] });
  expect(totalsOf(paymentsTo(state, record))).toEqual([['USD', '180']]);
  expect([...finished(reviewing(state)).values()].filter((each) => each.isContradicted)).toEqual([]);
});

test('an entry that was set aside can be put back once what it rests on is there again', async () => {
  const entries = [issue('2024-01-01', 'Old', 5), transfer('2024-02-01', 'A', 'B', 3)];
  const storage = await wholeStore(
    company({ holders: ['A', 'B', { name: 'Old', archived: true }], entries }),
  );
  const salvaged = await salvage(repositoryOn(storage));
  expect(describeGoingOn(salvaged, ENGLISH).slice(0, 2)).toEqual([
    '1 transaction no longer adds up. It moves to Corrections, from where it can be put back.',
    '1 archived shareholder is left with shares, and is unarchived.',
  ]);
  await salvaged.goOn();

  const { register } = await open(storage.restarted());
  const { corrections } = register.current();
  expect(corrections.map(({ kind }) => kind)).toEqual(['holder-edited', 'entry-deleted', 'records-lost']);
  await register.run(addEntry({ type: 'issue', date: '2024-01-15', toShareholderId: 'A', quantity: 3 }));
  const { state } = await register.run(putBack(corrections[1]));
  expect(Object.fromEntries(state.position.balances)).toEqual({ Old: 5, A: 0, B: 3 });
});

test('a capital profile that is entered again must cover the shares issued', async () => {
  const storage = withPairDamaged(await wholeStore(), 'register/capital');
  const register = (await salvage(repositoryOn(storage))).awaitingCapital();
  const { refusal } = await register.run(saveCapital({ ...WHOLE.capital[0], authorizedCapital: '3999' }));
  expect([refusal.rule, storage.writes]).toEqual(['below-issued', 0]);
});

test('a damaged store that is also full can go on', async () => {
  const whole = await wholeStore();
  const part = partWith(whole, 'distributions', 'd2');
  const storage = withPairDamaged(whole, part, VALUE_DAMAGE.garbled);
  const garbled = storage.disk.get(`${part}/spare`);
  storage.capacity = storage.used;
  await (await salvage(repositoryOn(storage))).goOn();
  expect(idsOf((await open(storage.restarted())).register.current().distributions)).toEqual(['d0', 'd1']);
  expect([...storage.disk.values()].includes(garbled)).toBe(true);
});

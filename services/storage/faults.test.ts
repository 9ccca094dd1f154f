import {
  atEveryWrite,
  diskWith,
  FakeStorage,
  keysWithSpare,
  repositoryOn,
  resolves,
  sha256,
  VALUE_DAMAGE,
} from '@/tests/fakeStorage';
import { company, issue, times, transactionsOf } from '@/tests/samples';

import { sealDocument } from './document';
import { RUN_LENGTH } from './runs';

const ledgerOf = (count, quantity = 1) =>
  transactionsOf(times(count, () => issue('2024-01-01', 'A', quantity)));
const SMALL = ledgerOf(20);
// About two and a half runs.
const LARGE = ledgerOf(Math.round((2.5 * RUN_LENGTH * SMALL.length) / JSON.stringify(SMALL).length));
const MIDDLE = LARGE.length >> 1;
const OWN_KEY = 'register/transactions';
const SPARE_KEY = `${OWN_KEY}/spare`;

const CHANGES = [
  ['the very first save', undefined, SMALL],
  ['a first save in parts', undefined, LARGE],
  ['a small collection', SMALL, ledgerOf(21)],
  ['emptying', SMALL, []],
  ['growing into parts', SMALL, LARGE],
  ['one edit among parts', LARGE, LARGE.with(MIDDLE, { ...LARGE[MIDDLE], quantity: 2 })],
  ['replacing every part', LARGE, ledgerOf(LARGE.length, 2)],
  ['shrinking out of parts', LARGE, ledgerOf(1)],
];

const storageWith = async (transactions) =>
  new FakeStorage(transactions && (await diskWith({ ...company(), transactions })));
const loadFrom = async (storage) => JSON.stringify(await repositoryOn(storage).load('transactions'));

function expectNoStrayPart(storage) {
  const document = storage.disk.get(OWN_KEY) ?? '';
  const parts = [...storage.disk.keys()].filter((key) => key.includes('/part/'));
  expect(parts.filter((key) => !document.includes(key.split('/')[3]))).toEqual([]);
}

describe.each(CHANGES)('%s', (_name, before, after) => {
  const [oldText, newText] = [JSON.stringify(before ?? []), JSON.stringify(after)];

  const withFault = async (setFault, check) =>
    atEveryWrite(
      await storageWith(before),
      (repository) => repository.save('transactions', after),
      setFault,
      check,
    );

  test('a kill at any write leaves the whole old or the whole new collection', () =>
    withFault(
      (storage, write) => (storage.killAt = write),
      async (saved, storage) => {
        const next = storage.restarted();
        expect(await loadFrom(next)).toBe(saved ? newText : oldText);
        expectNoStrayPart(next);
        // Opening tidies up, and can itself be killed.
        for (let write = 1; write <= next.writes; write++) {
          const again = Object.assign(storage.restarted(), { killAt: write });
          await resolves(loadFrom(again));
          expect(await loadFrom(again.restarted())).toBe(saved ? newText : oldText);
        }
      },
    ));

  test.each([
    ['from then on', (first) => (write) => write >= first],
    ['once', (first) => (write) => write === first],
    ['twice', (first) => (write) => write === first || write === first + 1],
  ])('with the disk full at any write, %s, a save is there exactly if it resolved', (_how, failing) =>
    withFault(
      (storage, write) => (storage.fails = failing(write)),
      async (saved, storage, repository) => {
        const expected = saved ? newText : oldText;
        expect(await loadFrom(storage.restarted())).toBe(expected);
        expect(JSON.stringify(await repository.load('transactions'))).toBe(expected);

        storage.fails = () => false;
        await repository.save('distributions', []);
        expect(await loadFrom(storage.restarted())).toBe(expected);
        const withoutOwn = storage.restarted();
        withoutOwn.disk.delete(OWN_KEY);
        expect(await loadFrom(withoutOwn)).toBe(expected);

        await repository.save('transactions', after);
        expectNoStrayPart(storage);
        expect(await loadFrom(storage.restarted())).toBe(newText);
      },
    ),
  );
});

const DAMAGE = {
  missing: VALUE_DAMAGE.missing,
  emptied: (storage, key) => storage.disk.set(key, ''),
  unreadable: VALUE_DAMAGE.unreadable,
  'cut short': (storage, key) => storage.disk.set(key, storage.disk.get(key).trimEnd().slice(0, -2)),
  'changed in a figure': (storage, key) =>
    storage.disk.set(
      key,
      storage.disk.get(key).replace(/\d(?=\D*$)/, (digit) => (Number(digit) + 1) % 10),
    ),
  'swapped for another': (storage, key) =>
    storage.disk.set(key, storage.disk.get(key.includes('capital') ? OWN_KEY : 'register/capital')),
};

describe.each([
  ['small', SMALL],
  ['multi-part', LARGE],
])('damage to a %s collection', (_size, transactions) => {
  const collections = { ...company(), transactions };
  const loadAll = async (storage) => {
    const repository = repositoryOn(storage);
    const names = Object.keys(collections);
    return JSON.stringify(await Promise.all(names.map((name) => repository.load(name))));
  };

  test.each(Object.entries(DAMAGE))('any one value %s costs nothing, and is mended', async (_how, damage) => {
    const whole = await storageWith(transactions);
    for (const key of whole.disk.keys()) {
      const storage = whole.restarted();
      damage(storage, key);
      expect(await loadAll(storage)).toBe(JSON.stringify(Object.values(collections)));
      expect([storage.disk, storage.unreadable]).toEqual([whole.disk, new Set()]);
    }
  });

  test.each(Object.entries(DAMAGE))(
    'both copies of any value %s is an error, and nothing is written',
    async (_how, damage) => {
      const whole = await storageWith(transactions);
      for (const key of keysWithSpare(whole).filter((each) => each.startsWith(OWN_KEY))) {
        const storage = whole.restarted();
        for (const copy of [key, `${key}/spare`, 'register/shareholders']) damage(storage, copy);
        await expect(loadAll(storage)).rejects.toMatchObject({ problem: 'unreadable' });
        for (const name of ['transactions', 'capital'])
          await expect(repositoryOn(storage).save(name, [])).rejects.toThrow();
        expect(storage.writes).toBe(0);
      }
    },
  );

  test('a damaged copy opens on a full disk too', async () => {
    const storage = Object.assign(await storageWith(transactions), { fails: () => true });
    storage.disk.delete(OWN_KEY);
    expect(await loadFrom(storage)).toBe(JSON.stringify(transactions));
  });
});

describe('a newer format', () => {
  const newer = () => sealDocument('transactions', '{"pages":[]}', sha256, 5);

  test.each([
    ['in both copies', [OWN_KEY, SPARE_KEY], newer],
    ['in one copy', [SPARE_KEY], newer],
    ['in an unknown envelope', [OWN_KEY, SPARE_KEY], () => '{ "format": 5 }'],
  ])('%s is refused untouched', async (_where, keys, make) => {
    const storage = await storageWith(LARGE);
    for (const key of keys) storage.disk.set(key, await make());
    await expect(loadFrom(storage)).rejects.toMatchObject({ problem: 'newer-format' });
    await expect(repositoryOn(storage).save('transactions', [])).rejects.toMatchObject({
      problem: 'newer-format',
    });
    expect(storage.writes).toBe(0);
  });

  test('that one changed digit claims is damage', async () => {
    const storage = await storageWith(SMALL);
    storage.disk.set(OWN_KEY, storage.disk.get(OWN_KEY).replace('"format":4', '"format":5'));
    expect(await loadFrom(storage)).toBe(JSON.stringify(SMALL));
  });
});

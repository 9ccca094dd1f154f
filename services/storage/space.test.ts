import { Buffer } from 'node:buffer';

import { LIMITS } from '@/services/rules';
import {
  atEveryWrite,
  diskWith,
  FakeStorage,
  loadAll,
  NO_LATER_RECORDS,
  repositoryOn,
  resolves,
  saveAll,
  storedFixture,
  WRITE_FAULTS,
} from '@/tests/fakeStorage';
import { LONG_LOG, LONG_REGISTER } from '@/tests/longRegister';
import { company, issue, shareholdersOf, times } from '@/tests/samples';

import { createMemoryRepository } from './memoryRepository';

const LONG = { ...LONG_REGISTER, ...NO_LATER_RECORDS, corrections: LONG_LOG };
const SHORT = { ...company({ entries: times(30, () => issue('2024-01-01', 'A', 1)) }), ...NO_LATER_RECORDS };
const stored = async (storage) => JSON.stringify(await loadAll(repositoryOn(storage.restarted())));

/** A deletion as the register makes it: the log grows by more than the ledger shrinks. */
function withoutAnEntry({ transactions, corrections }) {
  const before = transactions[transactions.length >> 1];
  return {
    transactions: transactions.filter((entry) => entry !== before),
    corrections: [...corrections, { id: `c${before.id}`, kind: 'entry-deleted', before }],
  };
}

const loseASpare = (storage) =>
  storage.disk.delete([...storage.disk.keys()].findLast((key) => /shareholders.*spare/.test(key)));

const lackingSpares = ({ disk }) =>
  [...disk.keys()].filter((key) => !/spare|reserve/.test(key) && !disk.has(`${key}/spare`));

describe.each([
  ['short', SHORT],
  ['long', LONG],
])('a store at its cap, with a %s register', (_name, collections) => {
  async function fullStore(damage) {
    const storage = new FakeStorage(await diskWith(collections));
    damage?.(storage);
    storage.capacity = storage.used;
    return storage;
  }
  const addition = [...collections.transactions, { id: 'new', reference: 'x'.repeat(2000) }];

  test.each([
    ['whole', undefined],
    ['with a spare lost', loseASpare],
  ])('%s, refuses an addition and takes one deletion after another', async (_state, damage) => {
    let storage = await fullStore(damage);
    let expected = collections;
    for (let round = 0; round < 10; round++) {
      storage = storage.restarted();
      const repository = repositoryOn(storage);
      await loadAll(repository);
      // An addition must not take the room that the next deletion needs.
      expect(
        await resolves(repository.save('transactions', [...expected.transactions, addition.at(-1)])),
      ).toBe(false);
      const changes = withoutAnEntry(expected);
      await repository.saveTogether(changes, { isDeletion: true });
      expected = { ...expected, ...changes };
      expect(await stored(storage)).toBe(JSON.stringify(expected));
    }
  });

  test('can be emptied, and then takes additions and mends again', async () => {
    const storage = await fullStore(loseASpare);
    const repository = repositoryOn(storage);
    await repository.save('distributions', []);
    await repository.save('transactions', []);
    await repository.save('transactions', addition.slice(-1));
    await loadAll(repository);
    expect(lackingSpares(storage)).toEqual([]);
  });

  test('clears stray parts to make room', async () => {
    const storage = await fullStore((each) =>
      each.disk.set('register/transactions/part/stray', 'x'.repeat(200_000)),
    );
    await repositoryOn(storage).save('transactions', addition);
    expect(await stored(storage)).toBe(JSON.stringify({ ...collections, transactions: addition }));
  });
});

test('a store that fills up by additions still takes a deletion', async () => {
  const storage = Object.assign(new FakeStorage(), { capacity: 1_000_000 });
  const repository = repositoryOn(storage);
  const entries = company({ entries: times(4000, () => issue('2024-01-01', 'A', 1)) }).transactions;
  let count = 0;
  while (await resolves(repository.save('transactions', entries.slice(0, count + 20)))) count += 20;
  expect(count).toBeGreaterThan(1000);
  const changes = withoutAnEntry({ transactions: entries.slice(0, count), corrections: [] });
  await repository.saveTogether(changes, { isDeletion: true });
  expect(await repositoryOn(storage.restarted()).load('transactions')).toHaveLength(count - 1);
});

describe.each([
  ['memory', createMemoryRepository],
  ['device', () => repositoryOn(new FakeStorage())],
])('the limit on all records, in the %s repository', (_name, create) => {
  const collections = {
    ...LONG,
    shareholders: shareholdersOf(times(500, (index) => `Jörg 株主 ${index}`)),
    distributions: [],
  };
  const bytes = Object.values(collections).reduce(
    (sum, records) => sum + Buffer.byteLength(JSON.stringify(records)),
    0,
  );
  const withName = (companyName) => [{ ...collections.capital[0], companyName }];
  const NAME_FIELD = ',"companyName":""'.length;

  afterEach(() => jest.restoreAllMocks());

  test('counts their JSON in UTF-8, and refuses the first byte too many', async () => {
    const repository = await saveAll(create(), collections);
    expect(await repository.spaceUsed()).toBe(bytes);
    jest.replaceProperty(LIMITS, 'totalBytes', bytes + NAME_FIELD + 2);
    await expect(repository.save('capital', withName('äb'))).rejects.toMatchObject({ problem: 'too-large' });
    expect(await repository.load('capital')).toEqual(collections.capital);
    await repository.save('capital', withName('ä'));
    expect(await repository.spaceUsed()).toBe(LIMITS.totalBytes);
  });

  test('lets records that are past it be read and deleted', async () => {
    const repository = await saveAll(create(), collections);
    jest.replaceProperty(LIMITS, 'totalBytes', 1000);
    expect(await loadAll(repository)).toEqual(collections);
    const changes = withoutAnEntry(collections);
    await expect(repository.saveTogether(changes)).rejects.toMatchObject({ problem: 'too-large' });
    await repository.saveTogether(changes, { isDeletion: true });
    await repository.save('shareholders', collections.shareholders.slice(1));
    expect(await loadAll(repository)).toEqual({
      ...collections,
      ...changes,
      shareholders: collections.shareholders.slice(1),
    });
  });
});

describe('a deletion that needs more room than the reserve gives', () => {
  const entries = company({
    entries: times(200, () => issue('2024-01-01', 'A', 1, { reference: 'x'.repeat(1000) })),
  }).transactions;
  const before = { ...SHORT, transactions: entries };
  const after = { ...before, transactions: entries.filter((_entry, index) => index % 2) };
  const removeBatch = (repository) => repository.save('transactions', after.transactions);
  const atItsCap = (disk) => {
    const storage = new FakeStorage(disk);
    storage.disk.delete('register/reserve');
    return Object.assign(storage, { capacity: storage.used });
  };

  test('goes through on borrowed spares, which are then given back', async () => {
    const storage = atItsCap(await diskWith(before));
    await removeBatch(repositoryOn(storage));
    expect(lackingSpares(storage)).toEqual([]);
    expect(await stored(storage)).toBe(JSON.stringify(after));
  });

  test('loses nothing to a kill at any write, nor where a spare is the only copy', async () => {
    const disk = await diskWith(before);
    disk.delete([...disk.keys()].find((key) => key.includes('/part/')));
    await atEveryWrite(atItsCap(disk), removeBatch, WRITE_FAULTS['a kill'], async (saved, storage) =>
      expect(await stored(storage)).toBe(JSON.stringify(saved ? after : before)),
    );
  });

  test('goes through in a full store of format 1, which has no reserve', async () => {
    const storage = atItsCap(storedFixture('format-1-parts'));
    const collections = { ...LONG_REGISTER, ...NO_LATER_RECORDS };
    const changes = withoutAnEntry(collections);
    await repositoryOn(storage).saveTogether(changes, { isDeletion: true });
    expect(await stored(storage)).toBe(JSON.stringify({ ...collections, ...changes }));
  });
});

test.each([75, 195])('on iOS, the reserve covers deletions among %i entries', async (count) => {
  let expected = {
    ...company({ entries: times(count, () => issue('2024-01-01', 'A', 1)) }),
    ...NO_LATER_RECORDS,
  };
  const storage = new FakeStorage(await diskWith(expected));
  Object.assign(storage, { capacity: storage.used, replacesInPlace: false });
  const repository = repositoryOn(storage);
  for (let round = 0; round < 3; round++) {
    const changes = withoutAnEntry(expected);
    await repository.saveTogether(changes, { isDeletion: true });
    expected = { ...expected, ...changes };
  }
  expect(await stored(storage)).toBe(JSON.stringify(expected));
});

import * as fc from 'fast-check';

import {
  atEveryWrite,
  diskWith,
  FakeStorage,
  loadAll,
  repositoryOn,
  resolves,
  saveAll,
  WRITE_FAULTS,
} from '@/tests/fakeStorage';
import { LONG_LOG, LONG_REGISTER } from '@/tests/longRegister';
import { company, issue } from '@/tests/samples';

import { createMemoryRepository } from './memoryRepository';
import { COLLECTIONS } from './repository';

const SHORT = { ...company({ entries: [issue('2024-01-01', 'A', 5)] }), corrections: LONG_LOG.slice(0, 2) };
const LONG = { ...LONG_REGISTER, distributions: [], corrections: LONG_LOG };

const withOneMore = (records) => [...records, { ...records[0], id: `added${records.length}` }];
const changeTo = (before, names) =>
  Object.fromEntries(names.map((name) => [name, withOneMore(before[name])]));
const textOf = (collections) => JSON.stringify(COLLECTIONS.map((name) => collections[name] ?? []));
const opened = async (storage) => textOf(await loadAll(repositoryOn(storage)));

const CHANGES = [
  ['one short collection', SHORT, ['transactions']],
  ['two short collections', SHORT, ['transactions', 'corrections']],
  ['three short collections', SHORT, ['shareholders', 'transactions', 'corrections']],
  ['two collections in parts', LONG, ['transactions', 'corrections']],
  ['three collections in parts', LONG, ['shareholders', 'transactions', 'corrections']],
];

describe.each(CHANGES)('a change to %s', (_name, before, names) => {
  const changes = changeTo(before, names);
  const [oldText, newText] = [textOf(before), textOf({ ...before, ...changes })];
  const withFault = async (setFault, check) =>
    atEveryWrite(
      new FakeStorage(await diskWith(before)),
      (repository) => repository.saveTogether(changes),
      setFault,
      check,
    );

  test.each(Object.entries(WRITE_FAULTS))(
    'with %s at any write is in all of them if it resolved, or else in none',
    (_fault, setFault) =>
      withFault(setFault, async (saved, storage, repository) => {
        const expected = saved ? newText : oldText;
        expect(await opened(storage.restarted())).toBe(expected);
        if (storage.killed) return;
        expect(textOf(await loadAll(repository))).toBe(expected);

        // The next write stores whatever a failed one left in the cache.
        Object.assign(storage, { fails: () => false, killAt: Infinity });
        await repository.save('distributions', []);
        expect(await opened(storage.restarted())).toBe(expected);
      }),
  );

  test('stays whole after a kill at any write and the loss of any one value', () =>
    withFault(WRITE_FAULTS['a kill'], async (saved, storage) => {
      for (const key of [...storage.disk.keys()].filter((each) => !/part.*spare/.test(each))) {
        const damaged = storage.restarted();
        damaged.disk.delete(key);
        expect(saved ? [newText] : [oldText, newText]).toContain(await opened(damaged));
      }
    }));

  test('is in none of them when the memory repository refuses it', async () => {
    const repository = await saveAll(createMemoryRepository(), before);
    repository.failNextWrite = true;
    await expect(repository.saveTogether(changes)).rejects.toThrow();
    expect(textOf(await loadAll(repository))).toBe(oldText);
    await repository.saveTogether(changes);
    expect(textOf(await loadAll(repository))).toBe(newText);
  });
});

test('documents that cannot be written hold up no change', async () => {
  const storage = new FakeStorage(await diskWith(SHORT));
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key, value) =>
    key.includes('shareholders') ? Promise.reject(new Error('Bad page')) : setItem(key, value);
  const repository = repositoryOn(storage);
  let expected = SHORT;
  for (const name of ['shareholders', 'transactions', 'shareholders', 'corrections']) {
    const changes = changeTo(expected, [name]);
    await repository.saveTogether(changes);
    expected = { ...expected, ...changes };
    expect(await opened(storage.restarted())).toBe(textOf(expected));
  }
});

test('a copy that goes back to an earlier save is damage like any other', async () => {
  const earlier = await diskWith(SHORT);
  const storage = new FakeStorage(earlier);
  const changes = changeTo(SHORT, ['transactions', 'corrections']);
  await repositoryOn(storage).saveTogether(changes);
  for (const [key, value] of earlier) {
    const damaged = storage.restarted();
    damaged.disk.set(key, value);
    expect(await opened(damaged)).toBe(textOf({ ...SHORT, ...changes }));
  }
});

describe('without its commit record, a register', () => {
  const without = (disk, lost) => new FakeStorage([...disk].filter(([key]) => !lost.test(key)));

  test('opens whole, writes the record again, and saves', async () => {
    const storage = without(await diskWith(LONG), /commit/);
    expect(await opened(storage)).toBe(textOf(LONG));
    expect(storage.disk.has('register/commit')).toBe(true);
    const changes = changeTo(LONG, ['transactions']);
    await repositoryOn(storage).saveTogether(changes);
    expect(await opened(storage.restarted())).toBe(textOf({ ...LONG, ...changes }));
  });

  test.each(COLLECTIONS)('that has lost its %s as well is damaged', async (name) => {
    const storage = without(await diskWith(SHORT), new RegExp(`commit|${name}`));
    await expect(opened(storage)).rejects.toMatchObject({ problem: 'unreadable', collection: name });
    expect(storage.writes).toBe(0);
  });

  test('never opens half of a change that was killed', async () => {
    const changes = changeTo(SHORT, ['shareholders', 'transactions']);
    const start = new FakeStorage(await diskWith(SHORT));
    await atEveryWrite(
      start,
      (repository) => repository.saveTogether(changes),
      WRITE_FAULTS['a kill'],
      async (_saved, storage) => {
        const outcome = await opened(without(storage.disk, /commit/)).catch((error) => error.problem);
        expect([textOf(SHORT), textOf({ ...SHORT, ...changes }), 'unreadable']).toContain(outcome);
      },
    );
  });
});

test('any run of changes, faults and restarts leaves exactly the changes that resolved', async () => {
  const step = fc.record({
    names: fc.subarray(['shareholders', 'transactions', 'corrections'], { minLength: 1 }),
    length: fc.constantFrom(0, 3, 250, 290),
    fault: fc.constantFrom(...Object.values(WRITE_FAULTS)),
    write: fc.integer({ min: 1, max: 24 }),
    restarts: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
    let storage = new FakeStorage();
    let repository = repositoryOn(storage);
    let expected = await loadAll(repository);
    for (const { names, length, fault, write, restarts } of steps) {
      const changes = Object.fromEntries(names.map((name) => [name, LONG[name].slice(0, length)]));
      storage.fails = () => false;
      storage.killAt = Infinity;
      fault(storage, storage.writes + write);
      if (await resolves(repository.saveTogether(changes))) expected = { ...expected, ...changes };
      expect(await opened(storage.restarted())).toBe(textOf(expected));
      if (restarts || storage.killed) repository = repositoryOn((storage = storage.restarted()));
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 60 });
});

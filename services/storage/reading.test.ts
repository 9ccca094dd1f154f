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
import { company, issue, times } from '@/tests/samples';

import { sealDocument } from './document';
import format1 from './fixtures/format-1.json';

const SHORT = { ...company({ entries: [issue('2024-01-01', 'A', 5)] }), ...NO_LATER_RECORDS };
const opened = async (storage) => JSON.stringify(await loadAll(repositoryOn(storage)));

describe('after a save that failed at any write, and a restart', () => {
  const afterFailedSave = async (disk, check) => {
    const ledger = await repositoryOn(new FakeStorage(disk)).load('transactions');
    const addEntry = (repository) =>
      repository.save('transactions', [...ledger, { ...ledger[0], id: 'new' }]);
    await atEveryWrite(
      new FakeStorage(disk),
      addEntry,
      WRITE_FAULTS['refusals from then on'],
      async (saved, storage) => {
        const untroubled = storage.restarted();
        const expected = await opened(untroubled);
        expect(expected.includes('"id":"new"')).toBe(saved);
        await check(storage, expected, untroubled);
      },
    );
  };

  test.each([
    ['the patched library', true],
    ['a library that forgets the key', false],
  ])(
    'one failed read changes neither what opens nor what is stored, with %s',
    async (_name, looksForUnlisted) =>
      afterFailedSave(await diskWith(SHORT), async (failed, expected, untroubled) => {
        for (let failing = 1; failing <= 14; failing++) {
          const storage = Object.assign(failed.restarted(), {
            looksForUnlisted,
            failsToRead: (read) => read === failing,
          });
          const outcome = await opened(storage).catch((error) => error.problem);
          expect(looksForUnlisted ? [expected] : [expected, 'unreadable']).toContain(outcome);
          expect(storage.disk).toEqual(outcome === expected ? untroubled.disk : failed.disk);
        }
      }),
  );

  test('a value that gives errors for a whole opening never brings the rejected change back', async () =>
    afterFailedSave(await diskWith(SHORT), async (failed, expected) => {
      for (const failing of failed.disk.keys()) {
        const storage = Object.assign(failed.restarted(), { failsToRead: (_read, key) => key === failing });
        const outcome = await opened(storage).catch((error) => error.problem);
        expect(failing === 'register/commit' ? [expected, 'unreadable'] : [expected]).toContain(outcome);
        expect(await opened(storage.restarted())).toBe(expected);
      }
    }));
});

test('in a store of format 1, one failed read does not bring back a change that reached only the spare', async () => {
  const rejected = await sealDocument('shareholders', '{"records":[{"id":"rejected"}]}', sha256, 1);
  const disk = Object.entries({ ...format1, 'register/shareholders/spare': rejected });
  const expected = await opened(new FakeStorage(Object.entries(format1)));
  for (let failing = 1; failing <= 40; failing++) {
    const storage = Object.assign(new FakeStorage(disk), { failsToRead: (read) => read === failing });
    expect(await opened(storage)).toBe(expected);
    expect(storage.writes).toBe(0);
  }
});

describe('when iOS loses its manifest', () => {
  // The long reference leaves a short run on either side of it.
  const entries = times(3, (index) =>
    issue('2024-01-01', 'A', 1, { reference: 'x'.repeat(index === 1 ? 50_000 : 1) }),
  );

  test.each([
    ['a short register', SHORT],
    ['a register with short parts', { ...company({ entries }), ...NO_LATER_RECORDS }],
    ['a long register', { ...LONG_REGISTER, ...NO_LATER_RECORDS, corrections: LONG_LOG }],
  ])('%s opens whole, saves, and can be cleared', async (_name, collections) => {
    const storage = new FakeStorage(await diskWith(collections));
    const whole = new Map(storage.disk);
    storage.loseManifest();
    expect(await storage.getAllKeys()).toEqual([]);
    expect(await opened(storage.restarted())).toBe(JSON.stringify(collections));
    expect(storage.disk).toEqual(whole);

    const saved = storage.restarted();
    const shareholders = collections.shareholders.slice(1);
    await repositoryOn(saved).save('shareholders', shareholders);
    expect(await opened(saved.restarted())).toBe(JSON.stringify({ ...collections, shareholders }));

    await repositoryOn(storage).clear();
    expect(Object.values(await loadAll(repositoryOn(storage))).flat()).toEqual([]);
  });

  test('a short part of format 1 has a file once it has been opened', async () => {
    const part = '[{"id":"t"}]';
    const name = (await sha256(part)).slice(0, 24);
    const document = await sealDocument('distributions', `{"runs":[["${name}"]]}`, sha256, 1);
    const storage = new FakeStorage(Object.entries(format1));
    for (const copy of ['', '/spare']) {
      storage.disk.set(`register/distributions${copy}`, document);
      storage.disk.set(`register/distributions/part/${name}${copy}`, part);
    }
    await opened(storage);
    storage.loseManifest();
    expect(await repositoryOn(storage.restarted()).load('distributions')).toEqual([{ id: 't' }]);
  });
});

test('a rejected change does not come back from the spare when the commit record is then lost', async () => {
  const storage = new FakeStorage(await diskWith(SHORT));
  const setItem = storage.setItem.bind(storage);
  let isFull = false;
  storage.setItem = (key, value) =>
    (isFull ||= key === 'register/commit') ? Promise.reject(new Error('Full')) : setItem(key, value);
  await expect(repositoryOn(storage).save('transactions', [])).rejects.toThrow();
  storage.disk.delete('register/commit');
  expect(await opened(storage.restarted())).toBe(JSON.stringify(SHORT));
});

test('a store of format 1 that has lost a copy is mended on opening, so it survives the loss of the other', async () => {
  const disk = storedFixture('format-1-parts');
  const expected = JSON.stringify({ ...LONG_REGISTER, ...NO_LATER_RECORDS });
  for (const key of ['register/capital', disk.find(([each]) => /part\/\w+$/.test(each))[0]]) {
    const storage = new FakeStorage(disk);
    storage.disk.delete(key);
    await opened(storage);
    storage.disk.delete(`${key}/spare`);
    expect(await opened(storage.restarted())).toBe(expected);
  }
});

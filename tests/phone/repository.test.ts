import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceRepository, createMemoryRepository } from '@/services/storage';
import { COLLECTIONS } from '@/services/storage/repository';
import { DEMO } from '@/tests/demo';
import { FakeStorage, loadAll, saveAll } from '@/tests/fakeStorage';
import { shareholdersOf, times } from '@/tests/samples';

const EMPTY = Object.fromEntries(COLLECTIONS.map((name) => [name, []]));

function failNextDeviceWrite() {
  const next = AsyncStorage.writes + 1;
  AsyncStorage.fails = (write) => write === next;
}

describe.each([
  ['memory', createMemoryRepository, (repository) => (repository.failNextWrite = true)],
  ['device', createDeviceRepository, failNextDeviceWrite],
])('the %s repository', (_name, create, failNextWrite) => {
  beforeEach(() => Object.assign(AsyncStorage, new FakeStorage()));

  test('starts empty', async () => {
    expect(await loadAll(create())).toEqual(EMPTY);
  });

  test('gives back what was saved, and a save replaces only its own collection', async () => {
    const repository = await saveAll(create(), DEMO);
    await repository.save('shareholders', DEMO.shareholders.slice(3));
    expect(await loadAll(repository)).toEqual({
      ...EMPTY,
      ...DEMO,
      shareholders: DEMO.shareholders.slice(3),
    });
  });

  test('keeps any text, at any size', async () => {
    const odd = '𠮷\ud800 \udc00\ufeff\u0000\u2028"\\}\n';
    const repository = create();
    for (const count of [1, 2000, 1, 0]) {
      const records = shareholdersOf(times(count, (index) => odd + index));
      await repository.save('shareholders', records);
      expect(await repository.load('shareholders')).toEqual(records);
    }
  });

  test('is not touched by later changes to a saved or loaded list', async () => {
    const repository = create();
    const records = [...DEMO.shareholders];
    await repository.save('shareholders', records);
    records.pop();
    (await repository.load('shareholders')).pop();
    expect(await repository.load('shareholders')).toEqual(DEMO.shareholders);
  });

  test('takes overlapping saves in order', async () => {
    const repository = create();
    await Promise.all(
      [5, 1, 3].map((count) => repository.save('shareholders', DEMO.shareholders.slice(0, count))),
    );
    expect(await repository.load('shareholders')).toHaveLength(3);
  });

  test('rejects a failed write, keeps the old records, and works again', async () => {
    const repository = await saveAll(create(), DEMO);
    failNextWrite(repository);
    await expect(repository.save('transactions', [])).rejects.toThrow();
    expect(await loadAll(repository)).toEqual({ ...EMPTY, ...DEMO });
    await repository.save('transactions', []);
    expect(await repository.load('transactions')).toEqual([]);
  });

  test('clears everything, and can be used afterwards', async () => {
    const repository = await saveAll(create(), DEMO);
    await repository.clear();
    expect(await loadAll(repository)).toEqual(EMPTY);
    expect(await loadAll(await saveAll(repository, DEMO))).toEqual({ ...EMPTY, ...DEMO });
  });
});

import * as fc from 'fast-check';
import { Buffer } from 'node:buffer';

import { FakeStorage, repositoryOn } from '@/tests/fakeStorage';
import { distributionOf, issue, times, transactionsOf } from '@/tests/samples';

const entriesOf = (count) => transactionsOf(times(count, () => issue('2024-01-01', 'A', 1)));
const sameJson = (a, b) => JSON.stringify(a) === JSON.stringify(b);

test.each(['株主名簿', '𠮷😀', '\ufeff'])(
  'a distribution of 50,000 lines named %j is cut into whole values under 1 MB',
  async (name) => {
    const distributions = [
      distributionOf(
        'd',
        '2024-01-01',
        times(50_000, () => [name.repeat(8), 1, 1]),
      ),
    ];
    const storage = new FakeStorage();
    await repositoryOn(storage).save('distributions', distributions);
    expect(Math.max(...[...storage.disk.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
      1_000_000,
    );
    expect(sameJson(await repositoryOn(storage.restarted()).load('distributions'), distributions)).toBe(true);
  },
);

test('one change anywhere in 100,000 records writes at most 2% of their bytes, spare included', async () => {
  const storage = new FakeStorage();
  await repositoryOn(storage).save('transactions', entriesOf(100_000));
  const repository = repositoryOn(storage);
  let records = await repository.load('transactions');
  const budget = 0.02 * JSON.stringify(records).length;

  const changes = [0, 1, 33_333, 99_990].flatMap((at) => [
    (list) => list.toSpliced(at, 0, { ...list[at], id: `added${at}` }),
    (list) => list.with(at, { ...list[at], reference: 'x'.repeat(2000) }),
    (list) => list.toSpliced(at, 1),
    (list) => list.toSpliced(at, 1).toSpliced(50_000, 0, list[at]),
  ]);
  const append = (list) => [...list, { ...list[0], id: 'last' }];
  const deleteFromCopy = (list) => JSON.parse(JSON.stringify(list)).slice(1);
  for (const change of [...changes, append, deleteFromCopy]) {
    storage.bytesWritten = 0;
    await repository.save('transactions', (records = change(records)));
    expect(storage.bytesWritten).toBeLessThan(budget);
  }
  expect(sameJson(await repositoryOn(storage.restarted()).load('transactions'), records)).toBe(true);
});

test('a logged change among 100,000 entries and 100,000 corrections writes under 2% of the ledger’s and the log’s bytes', async () => {
  const storage = new FakeStorage();
  const repository = repositoryOn(storage);
  const transactions = entriesOf(100_000);
  const corrections = transactions.map((before) => ({ id: `c${before.id}`, kind: 'entry-deleted', before }));
  await repository.saveTogether({ transactions, corrections });
  const listings = jest.spyOn(storage, 'getAllKeys');
  storage.bytesWritten = 0;
  await repository.saveTogether({
    transactions: transactions.toSpliced(50_000, 1),
    corrections: [...corrections, { id: 'last', kind: 'entry-deleted', before: transactions[50_000] }],
  });
  expect(storage.bytesWritten).toBeLessThan(0.02 * (await repository.spaceUsed()));
  expect(listings).not.toHaveBeenCalled();
});

test('records added one at a time do not make a part each', async () => {
  const storage = new FakeStorage();
  const repository = repositoryOn(storage);
  const records = entriesOf(1000);
  for (let count = 1; count <= records.length; count++)
    await repository.save('transactions', records.slice(0, count));
  expect(storage.disk.size).toBeLessThan(30);
});

test('any run of edits, to records of any length, loads as it was saved', async () => {
  const edit = fc.record({
    at: fc.nat(),
    removed: fc.nat(4),
    added: fc.array(fc.constantFrom(0, 900, 9000, 40_000, 310_000), { maxLength: 4 }),
  });
  const property = fc.asyncProperty(fc.array(edit, { minLength: 5, maxLength: 15 }), async (edits) => {
    const storage = new FakeStorage();
    const repository = repositoryOn(storage);
    let records = [];
    for (const { at, removed, added } of edits) {
      // Ids repeat on purpose: they are a hint for finding a run, and nothing more.
      const fresh = added.map((length, index) => ({
        id: String((at + index) % 5),
        text: 'x'.repeat(length),
      }));
      records = records.toSpliced(at % (records.length + 1), removed, ...fresh);
      await repository.save('transactions', records);
      expect(sameJson(await repositoryOn(storage.restarted()).load('transactions'), records)).toBe(true);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
});

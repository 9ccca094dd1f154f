import { LIMITS } from '@/services/rules';
import { StorageError } from '@/services/storage/repository';
import { diskWith, FakeStorage, repositoryOn } from '@/tests/fakeStorage';
import { openSample, sampleEnvironment } from '@/tests/openSample';
import { company, distributionOf, issue, times, transfer } from '@/tests/samples';

import * as service from '..';

const ISSUED = company({ entries: [issue('2024-01-01', 'A', 10)] });

describe('opening', () => {
  test.each([
    ['records without a capital profile', { ...ISSUED, capital: [] }, 'capital'],
    ['a capital that is no multiple of par', company({ capital: { parValue: '3' } }), 'capital'],
    [
      'a ledger that fails its replay',
      company({ entries: [transfer('2024-01-01', 'A', 'B', 1)] }),
      'transactions',
    ],
    [
      'an entry of no known type',
      company({ entries: [['2024-01-01', 'gift', null, 'A', 1]] }),
      'transactions',
    ],
    [
      'a ledger that names an unknown holder',
      company({ entries: [issue('2024-01-01', 'C', 1)] }),
      'shareholders',
    ],
  ])('takes %s for damage', async (_name, collections, collection) => {
    expect(await openSample(collections)).toMatchObject({ ok: false, problem: 'unreadable', collection });
  });

  test('says to update the app for a newer format', async () => {
    const repository = { load: () => Promise.reject(new StorageError('newer-format')) };
    const failure = await service.openRegister(repository, sampleEnvironment());
    expect(service.describeOpenFailure(failure).title).toBe('Update the app to open this register');
  });

  test('puts stored records in order, and opens data that is past a limit', async () => {
    const holders = times(LIMITS.shareholders + 1, (index) => `H${LIMITS.shareholders * 3 - index}`);
    const stored = company({
      holders,
      entries: [transfer('2024-02-01', holders[0], holders[1], 1), issue('2024-01-01', holders[0], 1)],
    });
    const state = (await openSample(stored)).register.current();
    expect([state.shareholders[0].name, state.transactions[0].type]).toEqual(['H100000', 'issue']);
  });
});

test('a collection that is lost stops the opening, and nothing is written', async () => {
  const distributions = [distributionOf('d', '2024-05-01', [['A', 10, 100]])];
  const storage = new FakeStorage(await diskWith({ ...ISSUED, distributions, corrections: [] }));
  for (const key of ['distributions', 'distributions/spare', 'capital'])
    storage.disk.delete(`register/${key}`);
  const opening = await service.openRegister(repositoryOn(storage), sampleEnvironment());
  expect(opening).toEqual({ ok: false, problem: 'unreadable', collection: 'distributions' });
  expect(storage.writes).toBe(0);
});

test('opening reads no part’s spare, and a lost spare is mended afterwards', async () => {
  const whole = await diskWith(company({ entries: times(1000, () => issue('2024-01-01', 'A', 1)) }));
  const storage = new FakeStorage(whole);
  storage.disk.delete([...whole.keys()].find((key) => /transactions\/part.*spare/.test(key)));
  const reads = jest.spyOn(storage, 'getItem');
  const repository = repositoryOn(storage);
  await service.openRegister(repository, sampleEnvironment());
  expect(reads.mock.calls.flat().filter((key) => /part.*spare/.test(key))).toEqual([]);
  await repository.mend();
  expect(storage.disk).toEqual(whole);
});

test('a long log reopens as it was left, after it has grown and after a holder’s details were erased from it', async () => {
  const storage = new FakeStorage(
    await diskWith(company({ holders: ['A', 'B'], entries: [issue('2024-01-01', 'A', 1)] })),
  );
  const open = async (store) =>
    (await service.openRegister(repositoryOn(store), sampleEnvironment())).register;
  const register = await open(storage);
  const expectStored = async () =>
    expect((await open(storage.restarted())).current().corrections).toEqual(register.current().corrections);

  await register.run(
    service.saveShareholder({ name: 'B', registrationNumber: 'RN-2', email: 'b@example.com' }, 'B'),
  );
  const [entry] = register.current().transactions;
  for (let edit = 0; edit < 40; edit++) {
    await register.run(service.editEntry(entry.id, { ...entry, reference: String(edit).repeat(900) }));
  }
  await expectStored();
  await register.run(service.deleteShareholder('B'));
  await expectStored();
  expect([...storage.disk.values()].join()).not.toContain('b@example.com');
});

import { LIMITS } from '@/services/rules';
import { StorageError } from '@/services/storage/repository';
import { diskWith, FakeStorage, repositoryOn } from '@/tests/fakeStorage';
import { openSample, samplePhone } from '@/tests/openSample';
import { company, distributionOf, issue, times, transfer } from '@/tests/samples';

import * as service from '.';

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
    const failure = await service.openRegister(repository, samplePhone());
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

describe('the history', () => {
  const PAID = { ...ISSUED, distributions: [distributionOf('d', '2024-05-01', [['A', 10, 100]])] };
  const rename = service.saveShareholder({ name: 'Ann', registrationNumber: 'RN-1' }, 'A');

  /** Opens a store, and runs a command as soon as the first figures are there. */
  async function openAndRename(storage) {
    let early, renaming;
    const opening = await service.openRegister(repositoryOn(storage), samplePhone(), {
      async onFirstFigures(register) {
        early = register.current();
        renaming = register.run(rename);
      },
    });
    return { opening, early, outcome: await renaming };
  }

  test('is read after the first figures, and a command waits for it', async () => {
    const earlier = { id: 'c', at: '2024-06-01T00:00:00.000Z', kind: 'holder-deleted', before: { id: 'Z' } };
    const storage = new FakeStorage(await diskWith({ ...PAID, corrections: [earlier] }));
    const { early, outcome } = await openAndRename(storage);
    expect(early).toMatchObject({ position: { issued: 10 } });
    expect(early).not.toHaveProperty('distributions');
    expect(outcome.state).toMatchObject({ distributions: PAID.distributions });
    expect(await repositoryOn(storage.restarted()).load('corrections')).toMatchObject([
      earlier,
      { kind: 'holder-edited' },
    ]);
  });

  test('that is lost stops a waiting command, and nothing is written', async () => {
    const storage = new FakeStorage(await diskWith({ ...PAID, corrections: [] }));
    for (const key of ['distributions', 'distributions/spare', 'capital'])
      storage.disk.delete(`register/${key}`);
    const { opening, outcome } = await openAndRename(storage);
    expect(opening).toEqual({ ok: false, problem: 'unreadable', collection: 'distributions' });
    expect(outcome.refusal).toEqual({ rule: 'read-only' });
    expect(storage.writes).toBe(0);
  });

  test('and the parts’ spares are not read for the first figures, and a lost spare is mended afterwards', async () => {
    const lines = times(2000, () => ['A', 1, 1]);
    const entries = times(1000, () => issue('2024-01-01', 'A', 1));
    const whole = await diskWith(
      company({ entries, distributions: [distributionOf('d', '2024-05-01', lines)] }),
    );
    const storage = new FakeStorage(whole);
    storage.disk.delete([...whole.keys()].find((key) => /transactions\/part.*spare/.test(key)));
    const reads = jest.spyOn(storage, 'getItem');
    let firstReads;
    await service.openRegister(repositoryOn(storage), samplePhone(), {
      onFirstFigures: async () => void (firstReads = reads.mock.calls.flat()),
    });
    expect(firstReads.filter((key) => /distributions\/part|part.*spare/.test(key))).toEqual([]);
    expect(storage.disk).toEqual(whole);
  });
});

test('a long log reopens as it was left, after it has grown and after a holder’s details were erased from it', async () => {
  const storage = new FakeStorage(
    await diskWith(company({ holders: ['A', 'B'], entries: [issue('2024-01-01', 'A', 1)] })),
  );
  const open = async (store) => (await service.openRegister(repositoryOn(store), samplePhone())).register;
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

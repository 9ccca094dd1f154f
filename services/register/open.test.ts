import { LIMITS } from '@/services/rules';
import { StorageError } from '@/services/storage';
import { openSample, samplePhone } from '@/tests/openSample';
import { company, issue, times, transfer } from '@/tests/samples';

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

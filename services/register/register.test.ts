import { LIMITS } from '@/services/rules';
import { openSample, sampleEnvironment } from '@/tests/openSample';
import { company, distributionOf, ENGLISH, issue, transfer } from '@/tests/samples';

import * as service from '.';

const { addEntry, confirmDistribution, editEntry, previewDistribution, saveShareholder } = service;
const ISSUED = company({ entries: [issue('2024-01-01', 'A', 10)] });
const buybackOf = (quantity, more) => ({
  type: 'buyback',
  date: '2024-02-01',
  fromShareholderId: 'A',
  quantity,
  ...more,
});

async function refusalOf(collections, commandFor) {
  const { register } = await openSample(collections);
  const { refusal } = await register.run(commandFor(register.current()));
  return service.describeRefusal(refusal, register.current(), ENGLISH);
}

describe('commands', () => {
  test('run one at a time, each against the state that the one before left', async () => {
    const { register } = await openSample(ISSUED);
    const outcomes = await Promise.all(
      [6, 6, 4].map((quantity) => register.run(addEntry(buybackOf(quantity)))),
    );
    expect(outcomes.map(({ ok }) => ok)).toEqual([true, false, true]);
  });

  test('change the state only once the save has resolved', async () => {
    const { register, repository } = await openSample(ISSUED);
    const seenWhileSaving = [];
    jest
      .spyOn(repository, 'saveTogether')
      .mockImplementation(async () => seenWhileSaving.push(register.current().position.treasury));
    await register.run(addEntry(buybackOf(3)));
    expect([seenWhileSaving, register.current().position.treasury]).toEqual([[0], 3]);
  });

  test('leave the state alone when the write fails, and work the next time', async () => {
    const { register, repository } = await openSample(ISSUED);
    const before = register.current();
    repository.failNextWrite = true;
    expect(await register.run(addEntry(buybackOf(3)))).toEqual({ ok: false, refusal: { rule: 'not-saved' } });
    expect(register.current()).toBe(before);
    expect((await register.run(addEntry(buybackOf(3)))).ok).toBe(true);
  });

  test('give a new entry the highest seq of its date plus one', async () => {
    const { register } = await openSample(company({ entries: [issue('2024-02-01', 'A', 10, { seq: 7 })] }));
    await register.run(addEntry(buybackOf(1)));
    await register.run(addEntry(buybackOf(1, { date: '2024-02-02' })));
    expect(register.current().transactions.map(({ seq }) => seq)).toEqual([7, 8, 1]);
  });

  test('let an entry dated tomorrow be edited after a flight west', async () => {
    const { register } = await openSample(company({ entries: [issue('2026-06-16', 'A', 10)] }));
    const [entry] = register.current().transactions;
    expect((await register.run(editEntry('t0', { ...entry, quantity: 11 }))).ok).toBe(true);
  });

  test('save a distribution as a snapshot that keeps lines of nothing', async () => {
    const { register, repository } = await openSample(
      company({ entries: [issue('2024-01-01', 'A', 2), issue('2024-01-01', 'B', 1)] }),
    );
    await register.run(
      confirmDistribution(
        previewDistribution(register.current(), { recordDate: '2024-01-01', poolMinor: 1 }),
        ' Interim ',
      ),
    );
    expect(await repository.load('distributions')).toEqual([
      {
        ...distributionOf('new1', '2024-01-01', [
          ['A', 2, 1],
          ['B', 1, 0],
        ]),
        basis: { kind: 'pool' },
        note: 'Interim',
        createdAt: expect.any(String),
      },
    ]);
  });
});

describe('refusals', () => {
  const archivedB = company({ holders: ['A', { name: 'B', archived: true }] });
  test.each([
    ['The date cannot be in the future', ISSUED, () => addEntry(buybackOf(1, { date: '2026-06-16' }))],
    ['The price must be a number', ISSUED, () => addEntry(buybackOf(1, { pricePerShare: '1,5' }))],
    [
      'This text can have at most 2,000 characters',
      ISSUED,
      () => addEntry(buybackOf(1, { reference: 'x'.repeat(2001) })),
    ],
    ['Choose a shareholder', ISSUED, () => addEntry(buybackOf(1, { fromShareholderId: 'nobody' }))],
    [
      'B is archived. Unarchive them first.',
      archivedB,
      () => addEntry(buybackOf(1, { fromShareholderId: 'B' })),
    ],
    [
      'A has transactions, and so cannot be deleted. Archive them instead.',
      ISSUED,
      () => service.deleteShareholder('A'),
    ],
    [
      'A holds 10 shares, and so cannot be archived. Record a transfer or a buyback first.',
      ISSUED,
      () => service.setArchived('A', true),
    ],
    [
      'This registration number already belongs to A · RN-1',
      ISSUED,
      () => saveShareholder({ name: 'B', registrationNumber: 'rn-1' }, 'B'),
    ],
    ['Name is required', ISSUED, () => saveShareholder({ name: ' ', registrationNumber: '9' })],
    ['Choose a currency', ISSUED, () => service.saveCapital({ ...ISSUED.capital[0], currency: 'XAU' })],
    [
      'This authorizes 9 shares, fewer than the 10 already issued, treasury shares included',
      ISSUED,
      () => service.saveCapital({ ...ISSUED.capital[0], authorizedCapital: '9' }),
    ],
    [
      'Set up the company’s capital first.',
      {},
      () => saveShareholder({ name: 'A', registrationNumber: '1' }),
    ],
    ['This record is no longer in the register.', ISSUED, () => service.deleteEntry('gone')],
    [
      'No shares were outstanding on 1 Jan 2023, so there is no one to pay.',
      ISSUED,
      (state) =>
        confirmDistribution(previewDistribution(state, { recordDate: '2023-01-01', poolMinor: 100 })),
    ],
    [
      'The register has changed. Check the new preview, then confirm again.',
      ISSUED,
      (state) =>
        confirmDistribution(previewDistribution({ ...state }, { recordDate: '2024-01-01', poolMinor: 100 })),
    ],
  ])('%s', async (message, collections, commandFor) => {
    expect(await refusalOf(collections, commandFor)).toBe(message);
  });

  test('tell two holders of one name apart', async () => {
    const twins = company({
      holders: [
        { id: 'A', name: 'Ann' },
        { id: 'B', name: 'Ann' },
      ],
    });
    expect(await refusalOf(twins, () => addEntry(buybackOf(2000)))).toBe(
      'This change leaves Shareholder Ann · RN-1 with −2,000 shares on 2024-02-01.',
    );
  });

  test('keep a deleted transfer from handing shares back to an archived holder', async () => {
    const entries = [issue('2024-01-01', 'A', 10), transfer('2024-02-01', 'A', 'B', 10)];
    const sold = company({ holders: [{ name: 'A', archived: true }, 'B'], entries });
    expect(await refusalOf(sold, () => service.deleteEntry('t1'))).toContain(
      'A, who is archived, with 10 shares',
    );
  });

  test.each([
    ['shareholders', '50,000 shareholders', () => saveShareholder({ name: 'C', registrationNumber: '9' })],
    ['transactions', '200,000 transactions', () => addEntry(buybackOf(1))],
    ['distributions', '500,000 payout lines', confirmOne],
  ])('name the limit on %s', async (collection, limit, commandFor) => {
    const { register } = await openSample(ISSUED);
    const full = {
      shareholders: Array(LIMITS.shareholders),
      transactions: Array(LIMITS.transactions),
      distributions: [{ lines: Array(LIMITS.payoutLines) }],
    };
    const state = { ...register.current(), [collection]: full[collection] };
    const { refusal } = commandFor(state)(state, sampleEnvironment());
    expect(service.describeRefusal(refusal, state, ENGLISH)).toBe(`The register can hold at most ${limit}.`);
  });

  function confirmOne(state) {
    return confirmDistribution(previewDistribution(state, { recordDate: '2024-01-01', poolMinor: 100 }));
  }
});

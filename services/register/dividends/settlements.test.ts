import * as fc from 'fast-check';

import { accountsIn, declare, issueTo, reviewsOf, statementOf, TODAY } from '@/tests/dividends';
import { FakeStorage, repositoryOn, saveAll } from '@/tests/fakeStorage';
import { openSample, sampleEnvironment } from '@/tests/openSample';
import { company, distributionOf, ENGLISH, issue, times } from '@/tests/samples';

import * as service from '..';

const transfer = (from, to, quantity) =>
  service.addEntry({
    type: 'transfer',
    date: '2024-02-01',
    fromShareholderId: from,
    toShareholderId: to,
    quantity,
  });

async function declared(terms, holdings = { Ann: 600, Bob: 400 }, more = {}) {
  const entries = Object.entries(holdings).map(([name, shares]) => issue('2024-01-01', name, shares));
  const { register } = await openSample(
    company({ holders: [...Object.keys(holdings), 'Cy'], entries, ...more }),
  );
  const id = terms ? (await register.run(declare(register.current(), terms))).recordId : 'd';
  const review = () => reviewsOf(register.current())[0];
  const figures = (name) => () =>
    Object.fromEntries(
      accountsIn(review()).flatMap((each) => (each[name] ? [[each.shareholderId, each[name]]] : [])),
    );
  async function run(command) {
    const outcome = await register.run(command);
    expect(outcome.refusal).toBeUndefined();
    return outcome;
  }
  const settle = (kind, holderId, amount, date = TODAY) =>
    service.settle(id, kind, { date, amount, holderIds: holderId && [holderId] });
  return {
    id,
    state: register.current,
    review,
    run,
    settle,
    refusal: async (command) =>
      service.describeRefusal((await register.run(command)).refusal, register.current(), ENGLISH),
    owed: figures('owed'),
    paid: figures('paid'),
    waived: figures('waived'),
  };
}

async function paid(terms, holdings) {
  const dividend = await declared(terms, holdings);
  await dividend.run(dividend.settle('paid', undefined, undefined, '2025-01-15'));
  return dividend;
}

test('a typo mended after confirming makes no one overpaid', async () => {
  const { run, owed, review } = await declared({ poolMinor: 100_000 });
  await run(transfer('Ann', 'Bob', 100));
  expect(owed()).toEqual({ Ann: 50_000, Bob: 50_000 });
  expect(service.totalsOf(review())).toMatchObject({ paid: 0, overpaid: 0, unpaid: 100_000 });
});

test('a payment date mistyped as next year changes no debt, and allows no declaring again', async () => {
  const { id, run, owed, refusal } = await paid({ rate: '2' });
  await run(issueTo('Cy', 250));
  await run(service.editDistribution(id, { paymentDate: '2027-01-15' }));
  expect(owed()).toEqual({ Cy: 50_000 });
  expect(await refusal(service.declareAgain(id))).toMatch(/cannot be declared again/);
});

test('a waived difference whose correction is undone covers neither a return nor a later difference', async () => {
  const { run, owed, settle, review } = await paid({ rate: '1' }, { Ann: 100 });
  const { recordId } = await run(issueTo('Ann', 50));
  await run(settle('waived'));
  expect(owed()).toEqual({});
  await run(service.deleteEntry(recordId));
  expect(accountsIn(review())[0].waivers).toEqual([]);
  const later = await run(issueTo('Ann', 30));
  expect(owed()).toEqual({ Ann: 3000 });
  await run(service.deleteEntry(later.recordId));
  await run(settle('returned', 'Ann', 10_000));
  expect(owed()).toEqual({ Ann: 10_000 });
  await run(issueTo('Ann', 50));
  expect(owed()).toEqual({ Ann: 10_000 });
});

test('a waiver of the dividend itself stands, up to its amount, and never makes a debt', async () => {
  const { run, owed, waived, settle } = await declared({ rate: '1' }, { Ann: 100 });
  await run(settle('waived', 'Ann'));
  await run(issueTo('Ann', 20));
  expect(owed()).toEqual({ Ann: 2000 });
  await run(transfer('Ann', 'Cy', 90));
  expect([owed(), waived()]).toEqual([{ Cy: 9000 }, { Ann: 3000 }]);
});

test('a repayment cannot be dated before the return, so no year shows more than the dividend', async () => {
  const { run, settle, refusal, state } = await paid({ poolMinor: 10_000 }, { A: 1, B: 1, C: 1 });
  await run(settle('returned', 'B', 3333, '2026-01-05'));
  expect(await refusal(settle('paid', 'B', undefined, '2025-12-20'))).toBe(
    'The date cannot be before the last payment, return or waiver, on 5 Jan 2026.',
  );
  await run(settle('paid', 'B', undefined, '2026-01-05'));
  expect(
    ['2025', '2026'].map((year) => statementOf(state(), `${year}-01-01`, `${year}-12-31`).dividends[0]),
  ).toMatchObject([
    { paid: '-100', returned: '0' },
    { paid: '-33.33', returned: '33.33' },
  ]);
});

test('at 0.045 a share, two holders of 25 shares get 1.12 each', async () => {
  const { state } = await declared({ rate: '0.045' }, { Ann: 25, Bob: 25 });
  expect(state().distributions).toMatchObject([
    {
      pool: '2.24',
      basis: { kind: 'rate', rate: '0.045' },
      lines: [{ amountMinor: 112 }, { amountMinor: 112 }],
    },
  ]);
});

test('paying one holder pays no other', async () => {
  const { run, settle, owed, paid: paidTo } = await declared({ rate: '1' }, { A: 5, B: 5, C: 5 });
  await run(settle('paid', 'B'));
  expect([paidTo(), owed()]).toEqual([{ B: 500 }, { A: 500, C: 500 }]);
});

test.each([
  ['paid', undefined, '2026-06-16', 'The date cannot be in the future'],
  ['paid', undefined, '2024-12-30', 'The date cannot be before the record date, 31 Dec 2024.'],
  ['returned', 101, TODAY, 'At most USD 1.00 can be returned.'],
  ['waived', 301, TODAY, 'At most USD 3.00 can be waived.'],
  ['paid', Number.MAX_SAFE_INTEGER, TODAY, 'At most USD 90,071,992,547,408.91 can be paid.'],
  ['returned', undefined, TODAY, 'Nothing is open, so there is nothing to record.'],
])('after 1.00 of 4.00 is paid, %s %s on %s is refused: %s', async (kind, amount, date, message) => {
  const { run, settle, refusal } = await declared({ poolMinor: 1000 });
  await run(settle('paid', 'Bob', 100, '2024-12-31'));
  expect(await refusal(settle(kind, 'Bob', amount, date))).toBe(message);
});

test.each([
  ['saved', { Ann: -12_000, Bob: -8000, Cy: 20_000 }],
  ['due', {}],
])('a contradicted dividend is marked paid only with the amounts chosen: %s', async (amount, left) => {
  const { run, settle, refusal, owed, review } = await declared({ poolMinor: 100_000 });
  await run(issueTo('Cy', 250));
  expect(await refusal(settle('paid'))).toMatch(/which amount went out/);
  await run(settle('paid', undefined, amount));
  expect(owed()).toEqual(left);
  const open = left.Cy ?? 0;
  expect(service.totalsOf(review())).toMatchObject({ paid: 100_000, unpaid: open, overpaid: open });
});

test('marking the saved amounts paid adds no difference to a line that was paid, and completes a part payment', async () => {
  const { run, settle, paid: paidTo } = await declared({ rate: '1' }, { Ann: 100, Bob: 100 });
  await run(settle('paid', 'Ann'));
  await run(settle('paid', 'Bob', 4000));
  for (const holder of ['Ann', 'Bob']) await run(issueTo(holder, 50));
  await run(settle('paid', undefined, 'saved'));
  expect(paidTo()).toEqual({ Ann: 10_000, Bob: 10_000 });
});

test('undoing Mark all paid passes over accounts with later items, and is logged once', async () => {
  const { run, settle, owed, state, review, refusal } = await paid({ rate: '1' }, { A: 3, B: 2, C: 1 });
  await run(settle('returned', 'B', 50));
  const bulk = service.lastBulkSettlement(review(), accountsIn(review()));
  expect(service.describeUndo(state(), bulk, accountsIn(review()), ENGLISH)).toEqual({
    text: 'USD 4.00 on 15 Jan 2025: 2 shareholders.',
    notice: 'This passes over 1 shareholder with a later payment, return or waiver.',
  });
  expect(await refusal(service.undoSettlement(bulk, ['B']))).toMatch(/no longer/);
  await run(service.undoSettlement(bulk));
  expect(owed()).toEqual({ A: 300, B: 50, C: 100 });
  expect(state().corrections).toMatchObject([
    { kind: 'settlement-removed', before: { holders: 2, amountMinor: 400 } },
  ]);
});

test('a dividend with no item is declared again as one logged change, after showing each line that changes', async () => {
  const { id, run, owed, state } = await declared(
    { rate: '2', paymentDate: '2025-01-15' },
    { Ann: 600, Bob: 400, Di: 5 },
  );
  await run(transfer('Bob', 'Cy', 400));
  await run(issueTo('Ann', 1));
  const [saved] = state().distributions;
  expect(service.describeChangedLines(saved, service.previewAgain(state(), saved), ENGLISH)).toMatchObject([
    { id: 'Ann', lines: ['Shares 600 → 601'], figure: '1,202.00', caption: 'was 1,200.00' },
    { id: 'Cy', figure: '800.00', caption: 'was 0.00' },
    { id: 'Bob', figure: '0.00', caption: 'was 800.00' },
  ]);
  await run(service.declareAgain(id));
  expect(state()).toMatchObject({
    distributions: [{ pool: '2012', basis: { rate: '2' }, paymentDate: '2025-01-15', note: 'Final' }],
    corrections: [{ kind: 'distribution-redeclared', before: { pool: '2010' }, recipients: [3, 3] }],
  });
  expect(owed()).toEqual({ Ann: 120_200, Cy: 80_000, Di: 1000 });
});

test('a dividend is in the currency of its record date', async () => {
  const earlier = [{ currency: 'USD', authorizedCapital: '100000', parValue: '1', replacedOn: '2025-01-01' }];
  const { state } = await declared({ poolMinor: 1050 }, undefined, { capital: { currency: 'JPY', earlier } });
  expect(state().distributions).toMatchObject([{ currency: 'USD', pool: '10.5' }]);
});

test('deleting a dividend mentions what is open, and takes its accounts along', async () => {
  const { id, run, settle, state, review } = await paid({ poolMinor: 1000 });
  await run(settle('returned', 'Bob', 400));
  expect(service.describeDistributionDeletion(review(), ENGLISH).notice).toBe(
    'Still open, in USD:\n4.00 to pay',
  );
  await run(service.deleteDistribution(id));
  expect(state()).toMatchObject({ settlements: [], corrections: [{ kind: 'distribution-deleted' }] });
});

describe('holders', () => {
  test('one with an item is never deleted, also through a merged duplicate, and their open money is told', async () => {
    const { run, refusal, state } = await paid({ rate: '2' });
    await run(service.deleteEntry('t1'));
    expect(await refusal(service.deleteShareholder('Bob'))).toMatch(/^Bob has a dividend payment.*Archive/);
    const bob = service.holderById(state().shareholders, 'Bob');
    expect(service.describeOpenMoney(state(), bob, ENGLISH)).toBe(
      'They were overpaid USD 800.00 of dividends.',
    );
    await run(service.mergeHolders('Bob', 'Cy'));
    expect(await refusal(service.deleteShareholder('Cy'))).toMatch(/^Cy has a dividend payment/);
  });

  test('one who was never paid can be deleted and added again, and is owed once', async () => {
    const { run, owed } = await declared({ rate: '2' });
    await run(service.deleteEntry('t1'));
    await run(service.deleteShareholder('Bob'));
    const { recordId } = await run(service.saveShareholder({ name: 'Bob', registrationNumber: 'RN-2' }));
    await run(issueTo(recordId, 400));
    expect(owed()).toEqual({ Ann: 120_000, [recordId]: 80_000 });
  });

  test('those of a batch stay if a line or a payment names them', async () => {
    const holders = ['A', 'B', 'C'].map((name) => ({ name, batchId: 'b' }));
    const entries = [issue('2024-01-01', 'A', 5, { batchId: 'b' })];
    const { run, settle, state } = await declared({ rate: '1' }, {}, { holders, entries });
    const { recordId } = await run(issueTo('B', 1));
    await run(settle('paid', 'B'));
    await run(service.deleteEntry(recordId));
    await run(service.removeBatch('b'));
    expect(state().shareholders).toMatchObject([{ id: 'A' }, { id: 'B' }]);
  });

  test('after a merge, an unrelated correction moves no one else’s leftover unit', async () => {
    const { run, owed } = await paid({ poolMinor: 10 }, { A: 1, B: 1, C: 1, D: 27 });
    await run(service.mergeHolders('C', 'B'));
    await run(transfer('D', 'Cy', 3));
    expect(owed()).toEqual({ D: -1, Cy: 1 });
  });

  test('neither a merge nor a new number reopens a settled dividend', async () => {
    const shares = fc.integer({ min: 1, max: 4 });
    const terms = fc.constantFrom({ poolMinor: 10_000 }, { rate: '0.125' });
    const property = fc.asyncProperty(
      terms,
      shares,
      shares,
      shares,
      fc.boolean(),
      async (basis, A, B, forgotten, waives) => {
        const { run, owed, settle } = await paid(basis, { A, B });
        await run(issueTo('Cy', forgotten));
        await run(settle(waives ? 'waived' : 'paid'));
        if (Object.keys(owed()).length > 0) await run(settle('returned'));
        for (const command of [
          service.saveShareholder({ name: 'Cy', registrationNumber: 'RN-0' }, 'Cy'),
          service.mergeHolders('Cy', 'B'),
          service.mergeHolders('B', 'A'),
        ]) {
          await run(command);
          expect(owed()).toEqual({});
        }
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 60 });
  });

  test('in a merge, one holder’s waived overpayment does not swallow what the other is owed', async () => {
    const { run, owed, waived, settle } = await paid({ rate: '1' }, { Ann: 100, Bob: 10 });
    await run(transfer('Ann', 'Bob', 50));
    await run(issueTo('Cy', 30));
    await run(settle('waived', 'Ann'));
    await run(service.mergeHolders('Cy', 'Ann'));
    expect([owed(), waived()]).toEqual([{ Ann: 3000, Bob: 5000 }, { Ann: -5000 }]);
    await run(settle('paid'));
    expect(owed()).toEqual({});
  });
});

describe('a dividend of an earlier version', () => {
  const older = (lines, basis) =>
    declared(
      undefined,
      { A: lines[0][1] },
      { distributions: [distributionOf('d', '2024-12-31', lines, { basis })] },
    );

  test('that did not store its basis claims no difference until it is given one that fits', async () => {
    const { run, refusal, owed, settle, review, state } = await older([['A', 600, 120_000]], {
      kind: 'unknown',
    });
    await run(issueTo('Cy', 400));
    expect([review().obstacle, owed()]).toEqual(['unknown-basis', { A: 120_000 }]);
    for (const command of [settle('waived'), service.declareAgain('d')])
      expect(await refusal(command)).toMatch(/not known/);
    expect(await refusal(service.editDistribution('d', { kind: 'rate', rate: '3' }))).toMatch(/USD 1,800.00/);
    await run(service.editDistribution('d', { kind: 'pool' }));
    expect(owed()).toEqual({ A: 72_000, Cy: 48_000 });
    await run(service.editDistribution('d', { kind: 'rate', rate: '2' }));
    expect(owed()).toEqual({ A: 120_000, Cy: 80_000 });
    expect(state().corrections.at(-1)).toMatchObject({
      kind: 'distribution-edited',
      after: { basis: { rate: '2' } },
    });
  });

  test('whose line was rounded up is never due less for more shares', async () => {
    const { run, owed, review } = await older([['A', 25, 1]], { kind: 'rate', rate: '0.0002' });
    await run(issueTo('A', 1));
    expect(owed()).toEqual({ A: 1 });
    expect(service.explainAccount(review(), accountsIn(review())[0], ENGLISH)).toBe(
      '25 shares × USD 0.0002 = USD 0.005, rounded up to USD 0.01.\n\nThe ledger has been corrected since, and gives them 26 of 26 shares on 31 Dec 2024. At USD 0.0002 a share, USD 0.01 is now due.',
    );
  });
});

test('while transactions are missing, nothing is contradicted, declared or waived, but a payment is recorded', async () => {
  const distributions = [distributionOf('d', '2024-12-31', [['A', 9, 900]])];
  const gaps = [{ id: 'gap', losses: [], collections: ['transactions'] }];
  const { register } = await openSample({
    ...company({ entries: [issue('2024-01-01', 'A', 1)], distributions }),
    gaps,
  });
  expect(reviewsOf(register.current())[0].contradiction).toBeUndefined();
  const settle = (kind) => service.settle('d', kind, { date: TODAY });
  for (const command of [
    declare(register.current(), { poolMinor: 5 }),
    service.declareAgain('d'),
    settle('waived'),
  ])
    expect(register.refusalOf(command)).toEqual({ rule: 'ledger-incomplete' });
  expect(register.refusalOf(settle('paid'))).toBeUndefined();
});

test('Mark all paid stores one short record, and a tick rewrites no dividend', async () => {
  const holders = times(2000, (index) => `Holder ${index}`);
  const lines = holders.map((name) => [name, 1, 100]);
  const distributions = times(20, (index) => distributionOf(`d${index}`, '2024-12-31', lines));
  const storage = new FakeStorage();
  const entries = holders.map((name) => issue('2024-01-01', name, 1));
  await saveAll(repositoryOn(storage), company({ holders, entries, distributions }));
  const { register } = await service.openRegister(repositoryOn(storage), sampleEnvironment());
  await register.run(service.settle('d0', 'paid', { date: TODAY }));
  expect(JSON.stringify(register.current().settlements).length).toBeLessThan(200);

  const written = storage.bytesWritten;
  const { ok } = await register.run(service.settle('d1', 'paid', { date: TODAY, holderIds: ['Holder 7'] }));
  expect([ok, storage.bytesWritten - written < 0.02 * JSON.stringify(distributions).length]).toEqual([
    true,
    true,
  ]);
});

import { formatMoney, fromUnits, toUnits } from '@/services/rules';
// What release 3.0.0 showed for the register beside it, on 2026-06-15.
import shown from '@/services/storage/fixtures/format-3-dividends.shown.json';
import { accountsIn, reviewsOf, statementOf, TODAY } from '@/tests/dividends';
import { FakeStorage, repositoryOn, storedFixture } from '@/tests/fakeStorage';
import { openSample, sampleEnvironment } from '@/tests/openSample';
import { company, distributionOf, ENGLISH, issue, times } from '@/tests/samples';

import * as service from '..';
import { describeDividendChange } from '../dividends/logWords';

const stored = () => new FakeStorage(storedFixture('format-3-dividends'));
const open = async (storage, today = TODAY) =>
  (await service.openRegister(repositoryOn(storage), { ...sampleEnvironment(), today: () => today }))
    .register;

const debtsIn = (state) =>
  Object.fromEntries(
    reviewsOf(state).flatMap((review) => {
      const debts = accountsIn(review).filter(({ owed }) => owed !== 0);
      const byName = debts.map(({ shareholderId, owed }) => [
        service.holderLabel(state, shareholderId),
        owed,
      ]);
      return debts.length > 0 ? [[review.distribution.note, Object.fromEntries(byName)]] : [];
    }),
  );

test('a format 3 register shows the same paid totals', async () => {
  const state = (await open(stored())).current();
  for (const [year, total] of Object.entries(shown.paidByYear)) {
    const { paid, returned } = statementOf(state, `${year}-01-01`, `${year}-12-31`).dividends[0];
    expect([year, fromUnits(-toUnits(paid, 2) - toUnits(returned, 2), 2)]).toEqual([year, total]);
  }
  for (const { id, name } of state.shareholders) {
    const total = service.describeTotal(
      service.accountsOfHolder(reviewsOf(state), id),
      ({ paid }) => paid,
      ENGLISH,
    );
    expect(total || 'USD 0.00').toBe(formatMoney(shown.paidByHolder[name], 'USD', ENGLISH));
  }
});

test('it has the same debts, but for a waiver whose correction was undone, and the payable dividend is unpaid', async () => {
  const { Payable, ...debts } = debtsIn((await open(stored())).current());
  expect(debts).toEqual({ ...shown.owed, 'Lapsed waiver': { Bob: 10_000 } });
  expect(Object.values(Payable).reduce((a, b) => a + b)).toBe(100 * shown.payable);
});

test('the upgrade is saved on opening, so a payment date that passes later pays nothing', async () => {
  const storage = stored();
  const first = (await open(storage)).current();
  const later = storage.restarted();
  expect((await open(later, '2026-08-01')).current()).toEqual(first);
  expect(later.writes).toBe(0);
});

test('an upgrade that cannot be saved goes with the next save, and its payment can be undone', async () => {
  const storage = stored();
  storage.fails = () => true;
  const register = await open(storage);
  storage.fails = () => false;
  const [payment] = reviewsOf(register.current()).find(
    ({ distribution }) => distribution.note === 'Unsettled',
  ).records;
  expect(payment.date).toBe('2025-07-15');
  const { state } = await register.run(service.undoSettlement(payment));
  expect(Object.values(debtsIn(state).Unsettled).reduce((a, b) => a + b)).toBe(50_000);
  expect((await open(storage.restarted(), '2026-08-01')).current()).toEqual(state);
});

test('its log still reads', async () => {
  const state = (await open(stored())).current();
  const notation = { marks: ENGLISH, moment: String, day: String };
  const items = state.corrections.filter(({ kind }) => /^(distribution|settlement)/.test(kind));
  expect(items.map((item) => describeDividendChange(item, state, notation))).toMatchObject([
    { title: 'Return undone', subject: 'USD 1.00 on 1 Apr 2022: Bob · No. 2' },
    {
      title: 'Dividend declared again',
      changes: [{ before: 'USD 200.00', after: 'USD 300.00' }, { label: 'Recipients' }],
    },
    { title: 'Dividend edited', changes: [{ label: 'Payment date', after: '15 Jul 2025' }] },
  ]);
});

const older = (lines, more) => distributionOf('d', '2024-12-31', lines, { basis: undefined, ...more });

test.each([
  [{ declaredAs: 'pool' }, { kind: 'pool' }],
  [
    { declaredAs: 'rate', rate: '1' },
    { kind: 'rate', rate: '1' },
  ],
  [{}, { kind: 'unknown' }],
  [{ isPoolConfirmed: true }, { kind: 'pool', isAddedLater: true }],
  [
    { isPoolConfirmed: true, rate: '1' },
    { kind: 'rate', rate: '1', isAddedLater: true },
  ],
])('%j becomes the basis %j, and any number of lines one payment', async (fields, basis) => {
  const lines = times(500, (index) => [`H${index}`, 1, 100]);
  const { repository } = await openSample(company({ distributions: [older(lines, fields)] }));
  expect(await repository.load('distributions')).toEqual([
    distributionOf('d', '2024-12-31', lines, { basis }),
  ]);
  expect(await repository.load('settlements')).toMatchObject([
    { date: '2024-12-31', lines: [[0, 500]], amounts: [] },
  ]);
});

test('two waivers that took all of a growing difference still do', async () => {
  const settlements = [5000, 3000].map((amountMinor, index) => ({
    ...{ id: `s${index}`, groupId: `g${index}`, distributionId: 'd', shareholderId: 'A' },
    ...{ kind: 'waived', date: '2025-01-01', amountMinor },
  }));
  const distributions = [older([['A', 100, 10_000]], { declaredAs: 'rate', rate: '1' })];
  const { register } = await openSample(
    company({ entries: [issue('2024-01-01', 'A', 180)], distributions, settlements }),
  );
  expect(accountsIn(reviewsOf(register.current())[0])).toMatchObject([
    { paid: 10_000, waived: 8000, owed: 0 },
  ]);
});

import * as fc from 'fast-check';

import { finished, rateInMinorUnits, roundedDown, toUnits } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import { commandFor, STARTING_COMPANY, steps } from '@/tests/randomCommands';
import { company, distributionOf, ENGLISH, issue } from '@/tests/samples';

import * as service from '..';

const TODAY = '2026-06-15';
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const issueTo = (id, quantity) =>
  service.addEntry({ type: 'issue', date: '2024-01-01', toShareholderId: id, quantity });

function declare(state, { rate, poolMinor, recordDate = '2024-12-31', paymentDate }) {
  const { outstanding } = service.positionOn(state, recordDate);
  const pool = rate ? roundedDown(outstanding, rateInMinorUnits(rate, 2)) : poolMinor;
  return service.confirmDistribution(
    service.previewDistribution(state, { recordDate, rate, poolMinor: pool }),
    'Final',
    paymentDate,
  );
}

async function declared(terms, holdings = { Ann: 600, Bob: 400 }) {
  const entries = Object.entries(holdings).map(([name, shares]) => issue('2024-01-01', name, shares));
  const { register } = await openSample(company({ holders: [...Object.keys(holdings), 'Cy'], entries }));
  const { recordId: id } = await register.run(declare(register.current(), terms));
  return {
    id,
    register,
    run: async (command) => expect(await register.run(command)).toMatchObject({ ok: true }),
    owed: (today = TODAY) =>
      Object.fromEntries(
        service
          .debtsIn(finished(service.reviewing(register.current())), today)
          .flatMap(({ unsettled }) => unsettled.map((each) => [each.shareholderId, each.owed])),
      ),
  };
}

test('at a rate, a forgotten holder is owed their own shares’ worth, and once settled only what is new', async () => {
  const { id, run, owed, register } = await declared({ rate: '2' });
  await run(issueTo('Cy', 250));
  expect(owed()).toEqual({ Cy: 50_000 });
  await run(service.settle(id, 'paid', { date: TODAY }));
  expect(owed()).toEqual({});
  await run(issueTo('Cy', 5));
  expect(owed()).toEqual({ Cy: 1000 });
  await run(service.mergeHolders('Cy', 'Ann'));
  expect(owed()).toEqual({ Ann: 1000 });
  await run(service.removeSettlements(register.current().settlements));
  expect(owed()).toEqual({ Ann: 51_000 });
  expect(register.current().corrections.at(-1)).toMatchObject({
    kind: 'settlement-removed',
    before: { amountMinor: 50_000 },
  });
});

test('a returned payment is owed until it is settled, and settlements go with their distribution', async () => {
  const { id, run, owed, register } = await declared({ poolMinor: 1000 });
  expect(await register.run(service.markReturned(id, 'Bob', 401, { date: TODAY }))).toMatchObject({
    ok: false,
  });
  await run(service.markReturned(id, 'Bob', 400, { date: '2025-02-01' }));
  expect(owed()).toEqual({ Bob: 400 });
  const [[distribution, review]] = finished(service.reviewing(register.current()));
  expect(service.describeReturned(register.current(), distribution, review, ENGLISH)).toEqual([
    'This includes money that came back from 1 holder.',
  ]);
  const postponed = await register.run(service.editDistribution(id, { paymentDate: '2025-02-02' }));
  expect(postponed.refusal.message).toBe('The payment date cannot be after the settlement of 2025-02-01');
  await run(service.settle(id, 'waived', { date: TODAY }, 'Bob'));
  expect(owed()).toEqual({});
  await run(service.deleteDistribution(id));
  expect(register.current()).toMatchObject({
    settlements: [],
    corrections: [{ kind: 'distribution-deleted', settlements: 2 }],
  });
});

test('a payable dividend owes nothing, cannot be settled, and is declared again as one logged change', async () => {
  const { id, run, owed, register } = await declared({ rate: '2', paymentDate: '2026-07-01' });
  await run(issueTo('Cy', 250));
  expect([owed(), owed('2026-07-01')]).toEqual([{}, { Cy: 50_000 }]);
  expect(await register.run(service.settle(id, 'paid', { date: TODAY }))).toMatchObject({ ok: false });
  await run(
    service.declareAgain(id, service.previewAgain(register.current(), register.current().distributions[0])),
  );
  expect(register.current()).toMatchObject({
    distributions: [{ pool: '2500', rate: '2', paymentDate: '2026-07-01', note: 'Final' }],
    corrections: [{ kind: 'distribution-redeclared', before: { pool: '2000' }, recipients: [2, 3] }],
  });
  expect(owed('2026-07-01')).toEqual({});
});

test('after a merge, an unrelated correction moves no one else’s leftover unit', async () => {
  const { run, owed } = await declared({ poolMinor: 10 }, { A: 1, B: 1, C: 1, D: 27 });
  await run(service.mergeHolders('C', 'B'));
  await run(
    service.addEntry({
      type: 'transfer',
      date: '2024-02-01',
      fromShareholderId: 'D',
      toShareholderId: 'Cy',
      quantity: 3,
    }),
  );
  expect(owed()).toEqual({ D: -1, Cy: 1 });
});

test('a batch’s holders stay if a dividend names them, so giving their shares again leaves no difference', async () => {
  const entries = [issue('2024-01-01', 'A', 5, { batchId: 'b' })];
  const holders = [
    { name: 'A', batchId: 'b' },
    { name: 'B', batchId: 'b' },
  ];
  const { register } = await openSample(company({ holders, entries }));
  await register.run(declare(register.current(), { poolMinor: 100 }));
  await register.run(service.removeBatch('b'));
  const { state } = await register.run(issueTo('A', 5));
  expect(state.shareholders).toMatchObject([{ id: 'A' }]);
  expect([...finished(service.reviewing(state)).values()]).toMatchObject([{ isContradicted: false }]);
});

test('a dividend that was saved without its basis takes the rate that fits its pool', async () => {
  const entries = [issue('2024-01-01', 'A', 600), issue('2024-01-01', 'B', 250)];
  const distributions = [distributionOf('d', '2024-12-31', [['A', 600, 120_000]])];
  const { register } = await openSample(company({ entries, distributions }));
  expect(await register.run(service.editDistribution('d', { rate: '3' }))).toMatchObject({ ok: false });
  const { state } = await register.run(service.editDistribution('d', { rate: '2' }));
  expect(service.debtsIn(finished(service.reviewing(state)), TODAY)).toMatchObject([
    { unsettled: [{ shareholderId: 'B', owed: 50_000 }] },
  ]);
  expect(state.corrections).toMatchObject([{ kind: 'distribution-edited', after: { rate: '2' } }]);
});

test('a waiver lapses with its difference, and covers none in the other direction', async () => {
  const { id, run, owed, register } = await declared({ poolMinor: 200_000 });
  const { recordId } = await register.run(issueTo('Cy', 250));
  await run(service.settle(id, 'waived', { date: TODAY }));
  await run(service.deleteEntry(recordId));
  expect(owed()).toEqual({});
  await run(issueTo('Ann', 1000));
  expect(owed()).toEqual({ Ann: 40_000, Bob: -24_000 });
  await run(service.settle(id, 'waived', { date: TODAY }));
  expect(owed()).toEqual({});
});

test('neither a merge nor a new number reopens a settled dividend', async () => {
  const shares = fc.integer({ min: 1, max: 4 });
  const terms = fc.constantFrom({ poolMinor: 10_000 }, { rate: '0.125' });
  const property = fc.asyncProperty(terms, shares, shares, shares, async (basis, A, B, forgotten) => {
    const { id, run, owed } = await declared(basis, { A, B });
    await run(issueTo('Cy', forgotten));
    for (const command of [
      service.settle(id, 'paid', { date: TODAY }),
      service.saveShareholder({ name: 'Cy', registrationNumber: 'RN-0' }, 'Cy'),
      service.mergeHolders('Cy', 'B'),
    ]) {
      await run(command);
      expect(owed()).toEqual({});
    }
    await run(service.markReturned(id, 'B', 5, { date: TODAY }));
    expect(owed()).toEqual({ B: 5 });
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

test('no more comes back by any day than had been paid', async () => {
  const { id, run, register } = await declared({ rate: '2' });
  await run(issueTo('Cy', 250));
  await run(service.settle(id, 'paid', { date: '2026-01-01' }));
  const early = await register.run(service.markReturned(id, 'Cy', 50_000, { date: '2025-03-01' }));
  expect(early.refusal).toEqual({ rule: 'returned-unpaid', date: '2025-03-01' });
  await run(service.markReturned(id, 'Cy', 50_000, { date: TODAY }));
  const removal = await register.run(service.removeSettlements(register.current().settlements.slice(0, 1)));
  expect(removal.refusal).toEqual({ rule: 'returned-unpaid', date: TODAY });
});

test.each([
  ['bob', 0],
  ['Someone else', 2],
])(
  'a paid holder’s number is given to %s after their deletion, which leaves %i differences',
  async (name, count) => {
    const { run, owed, register } = await declared({ rate: '2' });
    await run(service.deleteEntry('t1'));
    await run(service.deleteShareholder('Bob'));
    const { recordId } = await register.run(service.saveShareholder({ name, registrationNumber: 'RN-2' }));
    await run(issueTo(recordId, 400));
    expect(Object.keys(owed())).toHaveLength(count);
  },
);

test('an unknown basis outlasts declaring again, and what is owed is then called unknown', async () => {
  const distributions = [
    distributionOf('d', '2024-12-31', [['B', 600, 120_000]], { paymentDate: '2026-07-01' }),
  ];
  const { register } = await openSample(company({ entries: [issue('2024-01-01', 'A', 600)], distributions }));
  await register.run(service.declareAgain('d', service.previewAgain(register.current(), distributions[0])));
  const { state } = await register.run(issueTo('B', 250));
  expect(state.distributions).toMatchObject([{ lines: [{ shareholderId: 'A' }] }]);
  expect(
    service.describeDebts(service.debtsIn(finished(service.reviewing(state)), '2026-07-01'), ENGLISH),
  ).toEqual(['Not known for 2024-12-31: open that on Dividends']);
});

test('a statement has what was declared by its last day, and not yet paid, as payable', async () => {
  const { register } = await declared({ rate: '2', paymentDate: '2026-01-15' });
  const payableOn = (to) =>
    finished(service.statementFor(register.current(), { from: '2024-01-01', to }, TODAY)).dividendsPayable;
  expect(['2024-12-30', '2024-12-31', '2026-01-14', '2026-01-15'].map(payableOn)).toEqual([
    [],
    [['USD', '2000']],
    [['USD', '2000']],
    [],
  ]);
});

test('due = paid + waived + owed, and consecutive statements add up to the money that moved', async () => {
  const days = ['2024-06-30', '2025-01-01', TODAY];
  const periods = [
    ['2024-01-01', '2024-01-01'],
    ['2024-01-02', '2024-12-31'],
    ['2025-01-01', '2026-12-31'],
  ];
  const seen = { paid: 0, returned: 0, waived: 0 };
  function dividendCommand(state, { pick, other, date, quantity }) {
    const { distributions, shareholders, settlements } = state;
    const id = distributions[pick % distributions.length]?.id;
    const holderId = shareholders[other % shareholders.length].id;
    const details = { date: days[pick % 3] };
    return [
      () =>
        declare(state, {
          recordDate: date,
          rate: `0.${pick}1`,
          paymentDate: [undefined, days[0], '2026-07-01'][pick % 3],
        }),
      () => service.settle(id, pick % 2 ? 'paid' : 'waived', details, quantity > 2 ? holderId : undefined),
      () => service.markReturned(id, holderId, quantity, details),
      () => service.removeSettlements(settlements.slice(pick % 9, (pick % 9) + 1)),
    ][(other >> 3) % 4]();
  }

  const property = fc.asyncProperty(steps, async (run) => {
    const { register } = await openSample(STARTING_COMPANY);
    for (const [index, step] of run.entries()) {
      const { ok, state } = await register.run(
        (index % 2 ? dividendCommand : commandFor)(register.current(), step),
      );
      if (!ok) continue;
      const ownerOf = ({ shareholderId: id }) =>
        state.shareholders.find(({ mergedIds }) => mergedIds?.includes(id))?.id ?? id;
      const amountOf = (records, id) =>
        sum(records, (each) => (!id || ownerOf(each) === id ? each.amountMinor : 0));
      const moved = [];
      for (const [distribution, review] of finished(service.reviewing(state))) {
        const { id, lines, rate, recordDate, paymentDate } = distribution;
        const settlements = state.settlements.filter(({ distributionId }) => distributionId === id);
        if (paymentDate > TODAY) {
          expect(settlements).toEqual([]);
          continue;
        }
        const money = [...lines, ...settlements.filter(({ kind }) => kind !== 'waived')];
        moved.push(...money);
        const { balance } = slowReplay(
          state.transactions.filter((entry) => entry.date <= recordDate),
          Infinity,
        );
        const outstanding = sum(state.shareholders, (holder) => balance(holder.id));
        const [amount, per] = rate ? [Number(toUnits(rate, 6)), 10_000] : [amountOf(lines), outstanding || 1];
        for (const holder of state.shareholders) {
          const { due, paid, waived, owed } = service.statusIn(
            review,
            distribution,
            state.shareholders,
            holder.id,
          );
          expect(Math.abs(due * per - amount * balance(holder.id))).toBeLessThan(per);
          const waivers = (sign) =>
            amountOf(
              settlements.filter((each) => each.kind === 'waived' && sign * each.amountMinor > 0),
              holder.id,
            );
          expect([paid, waived, paid + waived + owed]).toEqual([
            amountOf(money, holder.id),
            Math.max(waivers(-1), Math.min(waivers(1), due - paid)),
            due,
          ]);
        }
      }
      const statements = periods.map(([from, to]) =>
        finished(service.statementFor(state, { from, to }, TODAY)),
      );
      const inCents = (totals) => sum(totals, ([, total]) => Number(toUnits(total, 2)));
      expect(sum(statements, ({ dividendsPaid }) => inCents(dividendsPaid))).toBe(amountOf(moved));
      for (const { id } of state.shareholders) {
        const own = statements.flatMap(({ lines }) => lines).filter(({ holder }) => holder.id === id);
        expect(sum(own, ({ payments }) => inCents(service.totalsOf(payments)))).toBe(amountOf(moved, id));
      }
    }
    register.current().settlements.forEach(({ kind }) => seen[kind]++);
  });
  await fc.assert(property, { seed: 20, numRuns: 60 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(5);
});

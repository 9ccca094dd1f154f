import * as fc from 'fast-check';

import { ENGLISH_MARKS, formatDate, finished, holderHistory } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import { buyback, company, issue, times, transactionsOf, transfer } from '@/tests/samples';

import { confirmDistribution } from '../dividends/commands';
import { accountsOfHolder } from '../dividends/accounts';
import { previewDistribution } from '../dividends/payouts';
import { reviewing } from '../dividends/review';
import { mergeHolders, planMerge } from './merge';

import { describeMerge, describeTenure, positionOn } from '..';

const HOLDERS = ['A', 'B', 'C', 'D'];
const DATES = times(5, (day) => `2024-01-0${day + 1}`);
const AUTHORIZED = 100_000;

const holder = fc.constantFrom(...HOLDERS);
const date = fc.constantFrom(...DATES);
const quantity = fc.constantFrom(1, 1, 2);
const attempt = fc.oneof(
  fc.tuple(date, holder, quantity).map((fields) => issue(...fields)),
  { weight: 3, arbitrary: fc.tuple(date, holder, holder, quantity).map((fields) => transfer(...fields)) },
  { weight: 2, arbitrary: fc.tuple(date, holder, quantity).map((fields) => buyback(...fields)) },
);
// Small quantities on few days, so that holdings often run out and return, also within a day.
const ledgers = fc
  .array(attempt, { minLength: 10, maxLength: 50, size: 'max' })
  .map((attempts) =>
    [...attempts]
      .sort(([a], [b]) => a.localeCompare(b))
      .reduce(
        (kept, entry) =>
          slowReplay(transactionsOf([...kept, entry]), AUTHORIZED).failing ? kept : [...kept, entry],
        [],
      ),
  );

const tenure = (state, id) => describeTenure(state, holderHistory(state.transactions, id), ENGLISH_MARKS);
const mergeQuestion = (state) => describeMerge(state, planMerge(state, 'A', 'B'), ENGLISH_MARKS).text;
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

async function merged(sample, duplicateId = 'A', survivorId = 'B') {
  const { register } = await openSample(company(sample));
  const { ok, state } = await register.run(mergeHolders(duplicateId, survivorId));
  expect(ok).toBe(true);
  return state;
}

test('merged holders are as one record had always been, and no one else and no snapshot changes', () =>
  fc.assert(
    fc.asyncProperty(
      ledgers,
      fc.shuffledSubarray(HOLDERS, { minLength: 4 }),
      fc.integer({ min: 2, max: 3 }),
      async (entries, order, size) => {
        const { register, repository } = await openSample(company({ holders: HOLDERS, entries }));
        for (const day of DATES)
          await register.run(
            confirmDistribution(
              previewDistribution(register.current(), { recordDate: day, poolMinor: 1001 }),
            ),
          );
        const before = register.current();
        const snapshots = JSON.stringify(await repository.load('distributions'));

        // In a chain, so that the second duplicate has already taken one in.
        const group = order.slice(0, size);
        const survivor = group[size - 1];
        for (let step = 1; step < size; step++) {
          expect((await register.run(mergeHolders(group[step - 1], group[step]))).ok).toBe(true);
        }
        const after = register.current();

        const closes = DATES.map((day) =>
          slowReplay(
            before.transactions.filter((entry) => entry.date <= day),
            AUTHORIZED,
          ),
        );
        const together = closes.map((close) => sum(group.map(close.balance)));
        DATES.forEach((day, index) => {
          const { balances, issued, treasury } = positionOn(after, day);
          const expected = (id) =>
            id === survivor ? together[index] : group.includes(id) ? 0 : closes[index].balance(id);
          expect(HOLDERS.map((id) => balances.get(id) ?? 0)).toEqual(HOLDERS.map(expected));
          expect([issued, treasury]).toEqual([closes[index].issued, closes[index].treasury]);
        });

        const days = before.transactions
          .filter(
            (entry) => group.includes(entry.fromShareholderId) !== group.includes(entry.toShareholderId),
          )
          .map((entry) => entry.date);
        const opensEmpty = (day) => !together[DATES.indexOf(day) - 1];
        const named = [
          days[0],
          together.at(-1) === 0 ? days.at(-1) : days.findLast((day) => day > days[0] && opensEmpty(day)),
        ];
        expect(tenure(after, survivor)?.match(/\d+ \w+ \d{4}/g) ?? []).toEqual(
          named.filter(Boolean).map((day) => formatDate(day, ENGLISH_MARKS)),
        );

        const lines = before.distributions
          .flatMap((each) => each.lines)
          .filter((line) => group.includes(line.shareholderId));
        const accounts = accountsOfHolder(finished(reviewing(after)), survivor);
        expect(sum(accounts.map(({ owed }) => owed))).toBe(sum(lines.map((line) => line.amountMinor)));
        expect(JSON.stringify(await repository.load('distributions'))).toBe(snapshots);
        expect(finished(reviewing(after)).filter((each) => each.contradiction)).toEqual([]);
        expect(after.corrections.map(({ kind }) => kind)).toEqual(times(size - 1, () => 'holders-merged'));
        expect(await repository.load('transactions')).toEqual(after.transactions);
      },
    ),
    { seed: 15, numRuns: 200 },
  ));

test.each([
  ['a transfer to the new record', [transfer('2020-01-01', 'A', 'B', 100)]],
  ['a buyback and a new issue on one day', [buyback('2020-01-01', 'A', 100), issue('2020-01-01', 'B', 100)]],
  ['a day with a nominee', [transfer('2020-01-01', 'A', 'C', 100), transfer('2020-01-01', 'C', 'B', 100)]],
])('a holding carried over by %s is unbroken', async (_how, entries) => {
  const state = await merged({ holders: HOLDERS, entries: [issue('2010-01-01', 'A', 100), ...entries] });
  expect(tenure(state, 'B')).toBe('Holder since 1 Jan 2010');
});

test('the one who stays keeps their details, and gains the names, the notes and what they lack', async () => {
  const holders = [
    {
      name: 'A',
      formerNames: ['Old A', 'b'],
      email: 'a@x.org',
      address: '1 High St',
      notes: 'Pay by cheque',
    },
    { name: 'B', formerNames: ['Old B'], email: 'b@x.org', notes: 'Director', archived: true },
  ];
  const { register } = await openSample(company({ holders, entries: [issue('2020-01-01', 'A', 5)] }));
  expect(mergeQuestion(register.current())).toMatch(
    /who will hold 5 shares.*The duplicate’s email will be kept only/s,
  );
  const { state } = await register.run(mergeHolders('A', 'B'), 'Entered twice');
  expect(state.shareholders).toMatchObject([
    {
      name: 'B',
      registrationNumber: 'RN-2',
      formerNames: ['Old B', 'Old A', 'A'],
      email: 'b@x.org',
      address: '1 High St',
      notes: 'Director\n\nPay by cheque',
      archived: false,
    },
  ]);
  expect(state.corrections).toMatchObject([{ reason: 'Entered twice', duplicate: holders[0] }]);
});

test.each([
  ['the same', 'Director', 'Director', 'Director', false],
  ['only the duplicate’s', undefined, 'Director', 'Director', false],
  ['too long together', 'x'.repeat(1500), 'y'.repeat(1500), 'x'.repeat(1500), true],
])('notes that are %s', async (_case, survivors, duplicates, kept, isDropped) => {
  const holders = [
    { name: 'A', notes: duplicates },
    { name: 'B', notes: survivors },
  ];
  const state = (await openSample(company({ holders }))).register.current();
  expect(planMerge(state, 'A', 'B').merged.notes).toBe(kept);
  expect(mergeQuestion(state).includes('notes will be kept only')).toBe(isDropped);
});

test('a merge with oneself, with no one, or past the limit of former names changes nothing', async () => {
  const holders = ['A', { name: 'B', formerNames: times(20, (index) => `Old ${index}`) }];
  const { register } = await openSample(company({ holders }));
  const before = register.current();
  const refusalOf = async (...ids) => (await register.run(mergeHolders(...ids))).refusal;
  expect(await refusalOf('A', 'A')).toEqual({ rule: 'same-holder' });
  expect(await refusalOf('A', 'Z')).toEqual({ rule: 'not-found' });
  expect((await refusalOf('A', 'B')).message).toMatch(/at most 20 former names/);
  expect(register.current()).toBe(before);
});

test('entries that wait after a loss pass to the holder who stays', async () => {
  const waiting = transactionsOf([issue('2024-01-01', 'B', 5), transfer('2024-02-01', 'B', 'A', 5)]);
  const gaps = [{ id: 'gap', losses: [], collections: ['transactions'] }];
  const { register } = await openSample({ ...company(), waiting, gaps });
  expect((await register.run(mergeHolders('B', 'A'))).state.waiting).toMatchObject([
    { toShareholderId: 'A' },
  ]);
});

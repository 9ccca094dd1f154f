import { capitalOn, capitalsIn, periodsOf } from '@/services/rules';
import { FakeStorage, storedFixture } from '@/tests/fakeStorage';
import { openSample } from '@/tests/openSample';
import { NOTATION, open } from '@/tests/recovering';
import { company, ENGLISH, issue } from '@/tests/samples';

import { describeCorrection, describePeriods, saveCapital } from '..';

const usd = (authorizedCapital) => ({ currency: 'USD', authorizedCapital, parValue: '1' });
const change = (amount, date) => saveCapital(usd(amount), { kind: 'change', date });
const earlier = (amount, date) => saveCapital(usd(amount), { kind: 'earlier', date });
const fix = (amount, index, date) => saveCapital(usd(amount), { kind: 'fix', index, date });
const remove = (index) => saveCapital(usd('1'), { kind: 'remove', index });

const historyIn = ({ capital }) =>
  periodsOf(capital).map(({ from, authorizedCapital }) => `${from} ${authorizedCapital}`.trim());

const overissuesIn = ({ capital, transactions }) =>
  describePeriods(capital, transactions, ENGLISH).flatMap(({ overissue }) => overissue ?? []);

/** 100,000, raised to 250,000 from 2025-03-01, and a forgotten rise to 150,000 on 2023-01-01. */
async function raisedTwice() {
  const entries = [
    issue('2022-12-31', 'A', 90_000),
    issue('2023-01-01', 'A', 50_000),
    issue('2025-03-01', 'B', 60_000),
  ];
  const { register } = await openSample(company({ capital: { authorizedCapital: '250000' }, entries }));
  await register.run(earlier('100000', '2025-03-01'));
  await register.run(change('150000', '2023-01-01'));
  return register;
}

test('a forgotten change goes between two others, and each capital counts from its first day to its last', async () => {
  const state = (await raisedTwice()).current();
  expect([historyIn(state), state.authorized]).toEqual([
    ['100000', '2023-01-01 150000', '2025-03-01 250000'],
    250_000,
  ]);
  const days = ['1800-01-01', '2022-12-31', '2023-01-01', '2025-02-28', '2025-03-01'];
  expect(days.map((day) => capitalOn(state.capital, day).authorizedCapital)).toEqual([
    '100000',
    '100000',
    '150000',
    '150000',
    '250000',
  ]);
  const startsIn = (from, to) => capitalsIn(state.capital, { from, to }).map((each) => each.from);
  expect(startsIn('2023-01-01', '2025-02-28')).toEqual(['2023-01-01']);
  expect(startsIn('2022-12-31', '2025-03-01')).toEqual(['', '2023-01-01', '2025-03-01']);
  expect(overissuesIn(state)).toEqual([]);
});

const capital = (amount) => `USD ${amount}.00 in ${amount} shares of USD 1.00`;
const logged = (days, from, to) => [`${days} ${capital(from)} → ${capital(to)}`];

test.each([
  [
    'a change on a period’s first day',
    change('160000', '2023-01-01'),
    ['100000', '2023-01-01 160000', '2025-03-01 250000'],
    logged('1 Jan 2023 to 28 Feb 2025:', '150,000', '160,000'),
  ],
  [
    'a change on a period’s last day',
    change('160000', '2025-02-28'),
    ['100000', '2023-01-01 150000', '2025-02-28 160000', '2025-03-01 250000'],
    logged('28 Feb 2025:', '150,000', '160,000'),
  ],
  [
    'a change back on the same day',
    change('100000', '2023-01-01'),
    ['100000', '2025-03-01 250000'],
    logged('1 Jan 2023 to 28 Feb 2025:', '150,000', '100,000'),
  ],
  [
    'a change to the next figures',
    change('250000', '2024-01-01'),
    ['100000', '2023-01-01 150000', '2024-01-01 250000'],
    logged('1 Jan 2024 to 28 Feb 2025:', '150,000', '250,000'),
  ],
  [
    'an earlier capital',
    earlier('5000', '2010-01-01'),
    ['5000', '2010-01-01 100000', '2023-01-01 150000', '2025-03-01 250000'],
    logged('Before 1 Jan 2010:', '100,000', '5,000'),
  ],
  [
    'a fixed date',
    fix('150000', 1, '2022-07-01'),
    ['100000', '2022-07-01 150000', '2025-03-01 250000'],
    logged('1 Jul 2022 to 31 Dec 2022:', '100,000', '150,000'),
  ],
  [
    'fixed figures',
    fix('300000', 2),
    ['100000', '2023-01-01 150000', '2025-03-01 300000'],
    logged('From 1 Mar 2025:', '250,000', '300,000'),
  ],
  [
    'removing the first',
    remove(0),
    ['150000', '2025-03-01 250000'],
    logged('Before 1 Jan 2023:', '100,000', '150,000'),
  ],
  [
    'removing one between',
    remove(1),
    ['100000', '2025-03-01 250000'],
    logged('1 Jan 2023 to 28 Feb 2025:', '150,000', '100,000'),
  ],
])(
  '%s gives its periods, and the log names only the days that changed',
  async (_name, command, history, lines) => {
    const { state } = await (await raisedTwice()).run(command);
    expect(historyIn(state)).toEqual(history);
    expect(describeCorrection(state.corrections.at(-1), state, NOTATION).lines).toEqual(lines);
  },
);

test.each([
  ['a year that would pass the next period', fix('150000', 1, '2025-03-01'), /before the next capital began/],
  [
    'a year that would pass the previous one',
    fix('250000', 2, '2023-01-01'),
    /after the previous capital began/,
  ],
  [
    'an earlier capital that ends after the first does',
    earlier('5000', '2023-01-01'),
    /before the next capital began/,
  ],
  ['a change in the future', change('300000', '2026-06-16'), /future/],
])('%s is refused', async (_name, command, message) => {
  expect((await (await raisedTwice()).run(command)).refusal.message).toMatch(message);
});

test('only today’s capital must cover the shares issued; an earlier one that does not gets a warning', async () => {
  const register = await raisedTwice();
  for (const command of [change('199999', '2025-03-01'), fix('199999', 2), remove(2)])
    expect((await register.run(command)).refusal).toMatchObject({ rule: 'below-issued', issued: 200_000 });
  const { state } = await register.run(fix('139999', 1));
  expect(overissuesIn(state)).toEqual([
    '140,000 shares issued before 1 Mar 2025: 1 more than the 139,999 authorized then.',
  ]);
});

test('a store of format 3 opens with its earlier capitals, equal neighbours joined', async () => {
  const state = (await open(new FakeStorage(storedFixture('format-3-gap')))).register.current();
  expect(historyIn(state)).toEqual(['5000', '2015-01-01 100000', '2025-03-01 250000']);
  expect(state.capital).toMatchObject({
    companyName: 'Alder Mill',
    earlier: [{ currency: 'EUR', parValue: '0.5' }, {}],
  });
  expect(state.capital).not.toHaveProperty('statementPeriod');
});

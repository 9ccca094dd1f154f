import * as fc from 'fast-check';

import { finished, fromUnits, priceTotalsOf, toUnits } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import { buyback, company, distributionOf, issue, transactionsOf, transfer } from '@/tests/samples';

import { mergeHolders, saveCapital } from '..';
import { describeMembership, statementFor } from './statement';

const NAMES = ['A', 'B', 'C', 'D'];
const DATES = ['2023-12-31', '2024-01-01', '2024-01-02', '2024-06-30', '2024-12-31', '2025-01-01'];
const TODAY = '2026-06-15';
const YEAR = { from: '2024-01-01', to: '2024-12-31' };

const statementOf = async (collections, period) =>
  finished(statementFor((await openSample(company(collections))).register.current(), period, TODAY));
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

test('opening + in − out = closing for each holder, and the holders add up to the company', async () => {
  const [date, name] = [fc.constantFrom(...DATES), fc.constantFrom(...NAMES)];
  const quantity = fc.integer({ min: 1, max: 4 });
  const entry = fc.oneof(
    fc.tuple(date, name, quantity).map((fields) => issue(...fields)),
    fc.tuple(date, name, name, quantity).map((fields) => transfer(...fields)),
    fc.tuple(date, name, quantity).map((fields) => buyback(...fields)),
  );
  const payout = fc.tuple(fc.constantFrom(...NAMES, 'Gone'), quantity, fc.integer({ min: 1, max: 999 }));
  const payouts = fc.uniqueArray(payout, { minLength: 1, selector: ([holder]) => holder });
  const dividend = fc.tuple(date, payouts, fc.constantFrom('USD', 'EUR'));

  const property = fc.asyncProperty(
    fc.array(entry, { maxLength: 30, size: 'max' }),
    fc.array(dividend, { maxLength: 4 }),
    fc.tuple(date, date).map((dates) => dates.sort()),
    async (tried, dividends, [from, to]) => {
      const entries = tried
        .sort(([a], [b]) => a.localeCompare(b))
        .reduce(
          (kept, next) => (slowReplay(transactionsOf([...kept, next]), 1e5).failing ? kept : [...kept, next]),
          [],
        );
      const distributions = dividends.map(([paymentDate, lines, currency], index) =>
        distributionOf(`d${index}`, DATES[0], lines, { paymentDate, currency }),
      );
      const { start, end, issued, boughtBack, lines, ...paid } = await statementOf(
        { holders: NAMES, entries, distributions },
        { from, to },
      );
      const slowly = (passes) => slowReplay(transactionsOf(entries.filter(([day]) => passes(day))), 1e5);
      const [before, after] = [slowly((day) => day < from), slowly((day) => day <= to)];

      for (const { holder, opening, sharesIn, sharesOut, closing } of lines) {
        expect([opening, closing]).toEqual([before.balance(holder.id), after.balance(holder.id)]);
        expect(opening + sharesIn - sharesOut).toBe(closing);
      }
      const transferred = sum(entries, ([day, type, , , count]) =>
        type === 'transfer' && from <= day && day <= to ? count : 0,
      );
      expect([start, end]).toEqual(
        ['opening', 'closing'].map((side) => ({
          outstanding: sum(lines, (line) => line[side]),
          holders: lines.filter((line) => line[side] > 0).length,
        })),
      );
      expect(sum(lines, (line) => line.sharesIn)).toBe(issued + transferred);
      expect(sum(lines, (line) => line.sharesOut)).toBe(boughtBack + transferred);
      expect(start.outstanding + issued - boughtBack).toBe(end.outstanding);

      for (const code of ['USD', 'EUR']) {
        const due = distributions.filter(
          (each) => each.currency === code && from <= each.paymentDate && each.paymentDate <= to,
        );
        const cents = sum(
          due.flatMap((each) => each.lines),
          (line) => line.amountMinor,
        );
        const received = lines
          .flatMap((line) => line.payments)
          .filter((each) => each.distribution.currency === code);
        expect(sum(received, ({ record }) => record.amountMinor)).toBe(cents);
        expect(new Map(paid.dividendsPaid).get(code) ?? '0').toBe(String(cents / 100));
      }
    },
  );
  await fc.assert(property, { seed: 15, numRuns: 200 });
});

test('holders join and leave by the two ends of the period', async () => {
  const { lines } = await statementOf(
    {
      holders: [...NAMES, 'Never'],
      entries: [
        issue('2023-12-31', 'A', 10),
        issue('2023-12-31', 'B', 10),
        transfer('2024-01-01', 'B', 'C', 10),
        transfer('2024-12-31', 'C', 'D', 10),
        issue('2025-01-01', 'Never', 1),
      ],
    },
    YEAR,
  );
  expect(lines.map(describeMembership)).toEqual([undefined, 'Left', 'Joined and left', 'Joined']);
});

test('shares that change hands past 2^53 are summed exactly', async () => {
  const most = Number.MAX_SAFE_INTEGER;
  const { lines } = await statementOf(
    {
      capital: { authorizedCapital: String(most) },
      entries: [
        issue('2024-01-01', 'A', most),
        transfer('2024-01-02', 'A', 'B', 2),
        transfer('2024-01-03', 'B', 'A', 2),
      ],
    },
    YEAR,
  );
  expect(String(lines[0].sharesIn)).toBe('9007199254740993');
});

test('a merged duplicate’s dividends count for the holder who stays', async () => {
  const { register } = await openSample(
    company({
      entries: [issue('2023-01-01', 'A', 1), issue('2023-01-01', 'B', 1)],
      distributions: [
        distributionOf('d', '2024-05-01', [
          ['A', 1, 50],
          ['B', 1, 50],
        ]),
      ],
    }),
  );
  await register.run(mergeHolders('B', 'A'));
  const { lines } = finished(statementFor(register.current(), YEAR, TODAY));
  expect(lines.map(({ holder, payments }) => [holder.id, payments.length])).toEqual([['A', 2]]);
});

test('the holders’ money adds up to the company’s, and consecutive periods to the whole', async () => {
  const units = fc.bigInt({ min: 0n, max: 10n ** 17n });
  const price = fc.option(fc.record({ units, priceCurrency: fc.constantFrom('USD', 'JPY') }));
  const entry = fc.tuple(
    fc.constantFrom(issue, buyback),
    fc.constantFrom(...DATES),
    fc.constantFrom(...NAMES),
    fc.integer({ min: 1, max: 1e13 }),
    price,
  );
  const inUnits = ({ totals }, code) => toUnits(new Map(totals).get(code) ?? '0', 10);
  const total = (amounts) => amounts.reduce((a, b) => a + b, 0n);

  const property = fc.asyncProperty(fc.array(entry, { maxLength: 20, size: 'max' }), async (drawn) => {
    const entries = [
      ...NAMES.map((name) => issue('2000-01-01', name, 1e15)),
      ...drawn.map(([make, date, name, quantity, at]) =>
        make(
          date,
          name,
          quantity,
          at && { pricePerShare: fromUnits(at.units, 10), priceCurrency: at.priceCurrency },
        ),
      ),
    ];
    const contents = { capital: { authorizedCapital: '9000000000000000' }, holders: NAMES, entries };
    const [whole, ...halves] = await Promise.all(
      [
        [DATES[0], DATES[5]],
        [DATES[0], '2024-01-01'],
        ['2024-01-02', DATES[5]],
      ].map(([from, to]) => statementOf(contents, { from, to })),
    );
    for (const [make, side, list] of [
      [issue, 'paidIn', 'issues'],
      [buyback, 'paidOut', 'buybacks'],
    ]) {
      const own = drawn.filter(([each]) => each === make);
      const ofHolders = whole.lines.map((line) => priceTotalsOf(line[list]));
      for (const parts of [[whole[side]], ofHolders, halves.map((half) => half[side])]) {
        expect(sum(parts, ({ unpriced }) => unpriced)).toBe(own.filter(([, , , , at]) => !at).length);
        for (const code of ['USD', 'JPY']) {
          const exact = own.map(([, , , quantity, at]) =>
            at?.priceCurrency === code ? BigInt(quantity) * at.units : 0n,
          );
          expect(total(parts.map((part) => inUnits(part, code)))).toBe(total(exact));
        }
      }
    }
  });
  await fc.assert(property, { seed: 23, numRuns: 60 });
});

test('a price of 0.0001 on the most shares is exact', async () => {
  const most = Number.MAX_SAFE_INTEGER;
  const entries = [issue('2024-01-01', 'A', most, { pricePerShare: '0.0001', priceCurrency: 'USD' })];
  const { paidIn } = await statementOf({ capital: { authorizedCapital: String(most) }, entries }, YEAR);
  expect(paidIn).toEqual({ totals: [['USD', '900719925474.0991']], unpriced: 0 });
});

test('a capital that is changed, and changed back on the same day, shows no change', async () => {
  const { register } = await openSample(company({}));
  const { capital } = register.current();
  await register.run(saveCapital({ ...capital, authorizedCapital: '60000' }, '2024-05-01'));
  const { state } = await register.run(saveCapital(capital, '2024-05-01'));
  expect(finished(statementFor(state, YEAR, TODAY)).capital.changes).toEqual([]);
});

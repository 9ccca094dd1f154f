import * as fc from 'fast-check';

import { fromUnits, priceTotalsOf, toUnits } from '@/services/rules';
import * as dividends from '@/tests/dividends';
import { openSample } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import {
  buyback,
  company,
  distributionOf,
  ENGLISH,
  issue,
  paymentOf,
  transactionsOf,
  transfer,
} from '@/tests/samples';

import { describeStatement, dividendsPaidTo, mergeHolders, settle, statementYears } from '..';

const NAMES = ['A', 'B', 'C', 'D'];
const DATES = ['2023-12-31', '2024-01-01', '2024-01-02', '2024-06-30', '2024-12-31', '2025-01-01'];
const YEAR = { from: '2024-01-01', to: '2024-12-31' };
const OPENING = { batchId: 'opening' };

const { sum, TODAY } = dividends;
const stateOf = async ({ heldOn, ...contents }) => {
  const batches = [{ id: 'opening', kind: 'opening-balances', heldOn, createdAt: '' }];
  return (await openSample({ ...company(contents), batches })).register.current();
};
const statementOf = async (contents, { from, to }) =>
  dividends.statementOf(await stateOf(contents), from, to);

/** Each section as it is shown: its lines, with their notes. */
const shownFor = (state, from, to) =>
  describeStatement(dividends.statementOf(state, from, to), { from, to }, ENGLISH).map(({ facts }) =>
    facts
      .filter(({ value }) => value)
      .map(({ label, value, note }) =>
        [label, value, note].filter(Boolean).join(' | ').replaceAll('\u00a0', ' '),
      ),
  );

test('for any register and period, each section adds up as shown, and neighbouring periods add up to the whole', async () => {
  const [date, name] = [fc.constantFrom(...DATES), fc.constantFrom(...NAMES)];
  const [quantity, batch] = [fc.integer({ min: 1, max: 4 }), fc.constantFrom(undefined, undefined, OPENING)];
  const entry = fc.oneof(
    fc.tuple(date, name, quantity, batch).map((fields) => issue(...fields)),
    fc.tuple(date, name, name, quantity).map((fields) => transfer(...fields)),
    fc.tuple(date, name, quantity, batch).map((fields) => buyback(...fields)),
  );
  const payout = fc.tuple(fc.constantFrom(...NAMES, 'Gone'), quantity, fc.integer({ min: 1, max: 999 }));
  const payouts = fc.uniqueArray(payout, { minLength: 1, selector: ([holder]) => holder });
  const twoDates = fc.tuple(date, date).map((dates) => dates.sort());
  const dividend = fc.tuple(twoDates, payouts, fc.constantFrom('USD', 'EUR'));
  const cuts = fc.constantFrom(
    ['2023-12-31', '2024-01-01'],
    ['2024-01-01', '2024-01-02'],
    ['2024-12-31', '2025-01-01'],
  );

  const property = fc.asyncProperty(
    fc.array(entry, { maxLength: 30, size: 'max' }),
    fc.array(dividend, { maxLength: 4 }),
    twoDates,
    cuts,
    async (tried, drawn, [from, to], [last, next]) => {
      const entries = tried
        .sort(([a], [b]) => a.localeCompare(b))
        .reduce(
          (kept, each) => (slowReplay(transactionsOf([...kept, each]), 1e5).failing ? kept : [...kept, each]),
          [],
        );
      const distributions = drawn.map(([[recordDate], lines, currency], index) =>
        distributionOf(`d${index}`, recordDate, lines, { currency }),
      );
      const settlements = distributions.map((each, index) => paymentOf(each, drawn[index][0][1]));
      const state = await stateOf({ holders: NAMES, entries, distributions, settlements });
      const statement = dividends.statementOf(state, from, to);

      const slowly = (passes) => slowReplay(transactionsOf(entries.filter(([day]) => passes(day))), 1e5);
      const [before, after] = [slowly((day) => day < from), slowly((day) => day <= to)];
      for (const { holder, opening, broughtForward, flow, closing } of statement.lines) {
        expect([opening, closing]).toEqual([before.balance(holder.id), after.balance(holder.id)]);
        expect(opening + broughtForward + flow.sharesIn - flow.sharesOut).toBe(closing);
      }
      for (const side of ['opening', 'closing'])
        expect(sum(statement.lines, (line) => line[side])).toBe(statement[side]);
      for (const code of ['USD', 'EUR']) {
        const paid = distributions.filter(
          (each, index) =>
            each.currency === code && from <= settlements[index].date && settlements[index].date <= to,
        );
        const received = statement.lines.map(
          (line) => new Map(dividendsPaidTo(line, statement)).get(code) ?? '0',
        );
        expect(sum(received, (total) => Number(toUnits(total, 2)))).toBe(
          sum(paid, ({ pool }) => Number(toUnits(pool, 2))),
        );
      }

      const [shares, , ...money] = shownFor(state, from, to).filter((lines) => lines.length > 1);
      for (const section of [shares, ...money]) {
        const figures = section.map((line) =>
          Number(line.split(' | ')[1].replace('−', '-').replace(/[.,]/g, '')),
        );
        expect(sum(figures.slice(0, -1), Number)).toBe(figures.at(-1));
      }

      const [whole, ...halves] = [
        [DATES[0], DATES[5]],
        [DATES[0], last],
        [next, DATES[5]],
      ].map((period) => dividends.statementOf(state, ...period));
      expect([halves[0].closing, halves[1].closing]).toEqual([halves[1].opening, whole.closing]);
      for (const figure of ['broughtForward', 'issued', 'boughtBack'])
        expect(halves[0][figure] + halves[1][figure]).toBe(whole[figure]);
      for (const { currency, ...figures } of whole.dividends) {
        const [first, second] = halves.map(
          (half) => (figure) =>
            toUnits(half.dividends.find((each) => each.currency === currency)?.[figure] ?? '0', 2),
        );
        expect([first('unpaidAtEnd'), second('unpaidAtEnd')]).toEqual([
          second('unpaidAtStart'),
          toUnits(figures.unpaidAtEnd, 2),
        ]);
        for (const figure of ['declared', 'corrections', 'paid', 'overpaid'])
          expect(first(figure) + second(figure)).toBe(toUnits(figures[figure], 2));
      }
    },
  );
  await fc.assert(property, { seed: 15, numRuns: 150 });
});

const membershipIn = ({ lines }) =>
  lines.map(({ holder, hasJoined, hasLeft }) =>
    [holder.name, hasJoined && 'joined', hasLeft && 'left'].filter(Boolean).join(' '),
  );

test('holders join and leave by the two ends of the period', async () => {
  const entries = [
    issue('2023-12-31', 'A', 10),
    issue('2023-12-31', 'B', 10),
    transfer('2024-01-01', 'B', 'C', 10),
    transfer('2024-12-31', 'C', 'D', 10),
    issue('2025-01-01', 'Never', 1),
  ];
  const statement = await statementOf({ holders: [...NAMES, 'Never'], entries }, YEAR);
  expect(membershipIn(statement)).toEqual(['A', 'B left', 'C joined left', 'D joined']);
});

test('opening balances are brought forward: they are not issued or paid in, and no one joins by the list’s date', async () => {
  const state = await stateOf({
    heldOn: '2026-01-01',
    holders: ['Ann', 'Bo', 'Cy', 'Di', { name: 'Former holders', isStandIn: true, archived: true }],
    entries: [
      ...Object.entries({ Ann: 600, Bo: 300, Cy: 100, 'Former holders': 50 }).map((held) =>
        issue('2026-01-01', ...held, OPENING),
      ),
      buyback('2026-01-01', 'Former holders', 50, OPENING),
      transfer('2026-03-01', 'Cy', 'Di', 100),
    ],
  });
  expect(shownFor(state, '2026-01-01', TODAY).slice(0, 2)).toEqual([
    [
      'Outstanding on 1 Jan | 0',
      'Opening balances | +1,000',
      'Issued | 0',
      'Bought back | 0',
      'Outstanding on 15 Jun | 1,000',
    ],
    [
      'Issued share capital on 15 Jun | 1,050.00 | with 50 treasury shares',
      'Paid in for shares | 0.00',
      'Paid out for buybacks | 0.00',
      'Authorized capital | 100,000.00',
    ],
  ]);
  expect(membershipIn(dividends.statementOf(state, '2026-01-01', TODAY))).toEqual([
    'Ann',
    'Bo',
    'Cy left',
    'Di joined',
  ]);
});

test('an opening balance with a date of its own is the day that its holder joined', async () => {
  const statement = await statementOf({ entries: [issue('2024-05-01', 'A', 5, OPENING)] }, YEAR);
  expect([statement.issued, membershipIn(statement)]).toEqual([0, ['A joined']]);
});

test('money gives the issued capital beside the authorized, and says which sums lack prices', async () => {
  const state = await stateOf({
    capital: { authorizedCapital: '150000' },
    entries: [
      issue('2024-01-01', 'A', 90_000, { pricePerShare: '1.5', priceCurrency: 'USD' }),
      issue('2024-02-01', 'B', 3000, { pricePerShare: '200', priceCurrency: 'JPY' }),
      issue('2024-03-01', 'B', 1000),
      buyback('2025-03-01', 'B', 1),
    ],
  });
  expect(shownFor(state, YEAR.from, YEAR.to)[1]).toEqual([
    'Issued share capital on 31 Dec | 94,000.00',
    'Paid in for shares | 135,000.00\nJPY 600,000 | and 1 issue with no price',
    'Paid out for buybacks | 0.00',
    'Authorized capital | 150,000.00',
  ]);
  expect(shownFor(state, '2025-01-01', '2025-12-31')[1]).toContain('Paid out for buybacks | Not recorded');
});

test.each([
  ['2024-01-01', '2024-04-30', ['Authorized capital | 60,000.00']],
  [
    '2024-01-01',
    '2024-05-01',
    ['Authorized capital from 1 Jan 2024 | 60,000.00', 'Authorized capital from 1 May 2024 | 100,000.00'],
  ],
  ['2024-05-01', '2024-12-31', ['Authorized capital | 100,000.00']],
])('from %s to %s, a capital that was raised on 1 May shows as %j', async (from, to, lines) => {
  const earlier = [{ currency: 'USD', authorizedCapital: '60000', parValue: '1', replacedOn: '2024-05-01' }];
  expect(shownFor(await stateOf({ capital: { earlier } }), from, to)[1].slice(3)).toEqual(lines);
});

test('money that came back in December and was paid again in January is a debt of the old year', async () => {
  const distributions = [
    distributionOf('d', '2024-12-01', [
      ['A', 3, 6750],
      ['B', 1, 2250],
    ]),
  ];
  const entries = [issue('2024-01-01', 'A', 3), issue('2024-01-01', 'B', 1)];
  const { register } = await openSample(
    company({ entries, distributions, settlements: [paymentOf(distributions[0], '2024-12-15')] }),
  );
  await register.run(settle('d', 'returned', { date: '2024-12-28', holderIds: ['B'], amount: 2250 }));
  const { state } = await register.run(settle('d', 'paid', { date: '2025-01-10' }));
  expect([shownFor(state, YEAR.from, YEAR.to)[2], shownFor(state, '2025-01-01', '2025-12-31')[2]]).toEqual([
    [
      'Unpaid on 1 Jan | 0.00',
      'Declared | +90.00',
      'Paid | −90.00',
      'Came back | +22.50',
      'Unpaid on 31 Dec | 22.50',
    ],
    ['Unpaid on 1 Jan | 22.50', 'Declared | 0.00', 'Paid | −22.50', 'Unpaid on 31 Dec | 0.00'],
  ]);
});

test('corrections, waivers and overpayments each have a line, and what is unpaid is not netted', async () => {
  const distributions = [
    distributionOf('d', '2024-12-01', [['A', 10, 1000]], { basis: { kind: 'rate', rate: '1' } }),
  ];
  const entries = [issue('2024-01-01', 'A', 6), issue('2024-01-01', 'B', 9)];
  const { register } = await openSample(
    company({ entries, distributions, settlements: [paymentOf(distributions[0], '2024-12-15')] }),
  );
  const { state } = await register.run(
    settle('d', 'waived', { date: '2024-12-31', holderIds: ['B'], amount: 200 }),
  );
  expect(shownFor(state, YEAR.from, YEAR.to)[2]).toEqual([
    'Unpaid on 1 Jan | 0.00',
    'Declared | +10.00',
    'Corrections to what is due | +5.00',
    'Paid | −10.00',
    'Waived | −2.00',
    'Overpayments | +4.00',
    'Unpaid on 31 Dec | 7.00 | and 4.00 overpaid, not yet returned',
  ]);
});

test.each([
  [[], ['2026'], '2026'],
  [['2026-01-01'], ['2026'], '2026'],
  [['2019-03-01', '2021-03-01'], ['2026', '2025', '2021', '2019'], '2025'],
])('with entries on %j, the years are %j, and it opens on %s', async (dates, years, first) => {
  expect(statementYears(await stateOf({ entries: dates.map((date) => issue(date, 'A', 1)) }), TODAY)).toEqual(
    { years, first },
  );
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
  expect(String(lines[0].flow.sharesIn)).toBe('9007199254740993');
});

test('a merged duplicate’s dividends count for the holder who stays', async () => {
  const distributions = [
    distributionOf('d', '2024-05-01', [
      ['A', 1, 50],
      ['B', 1, 50],
    ]),
  ];
  const entries = [issue('2023-01-01', 'A', 1), issue('2023-01-01', 'B', 1)];
  const { register } = await openSample(
    company({ entries, distributions, settlements: [paymentOf(distributions[0], '2024-05-01')] }),
  );
  const statement = dividends.statementOf(
    (await register.run(mergeHolders('B', 'A'))).state,
    YEAR.from,
    YEAR.to,
  );
  expect(statement.lines.map((line) => [line.holder.id, dividendsPaidTo(line, statement)])).toEqual([
    ['A', [['USD', '1']]],
  ]);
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
      const ofHolders = whole.lines.map((line) => priceTotalsOf(line.flow[list]));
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

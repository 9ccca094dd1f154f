import * as fc from 'fast-check';

import * as replays from '@/services/rules/ledger/replay';
import { accountsIn, reviewsOf, sum } from '@/tests/dividends';
import { openSample } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import { commandFor, STARTING_COMPANY, steps } from '@/tests/randomCommands';
import { company, distributionOf, issue, times } from '@/tests/samples';

import { distributionsTouched, settle } from '..';

const balancesOn = ({ transactions }, date) =>
  slowReplay(
    transactions.filter((entry) => entry.date <= date),
    Infinity,
  ).balance;

function slowIsContradicted(state, { recordDate, lines }) {
  const balance = balancesOn(state, recordDate);
  const ownerOf = (id) => state.shareholders.find(({ mergedIds }) => mergedIds?.includes(id))?.id ?? id;
  const saved = (id) =>
    lines.reduce((sum, line) => sum + (ownerOf(line.shareholderId) === id ? line.shares : 0), 0);
  const everyone = [
    ...state.shareholders.map(({ id }) => id),
    ...lines.map((line) => ownerOf(line.shareholderId)),
  ];
  return everyone.some((id) => balance(id) !== saved(id));
}

test('a distribution is marked exactly when the oracle finds other balances, and the same pool is due', async () => {
  const seen = { marked: 0, unmarked: 0, unmarkedAfterMerge: 0, unpaid: 0 };
  const property = fc.asyncProperty(steps, async (run) => {
    const { register } = await openSample(STARTING_COMPANY);
    for (const step of run) {
      if (!(await register.run(commandFor(register.current(), step))).ok) continue;
      const state = register.current();
      for (const review of reviewsOf(state)) {
        const { distribution, contradiction } = review;
        expect(!!contradiction).toBe(slowIsContradicted(state, distribution));
        seen[contradiction ? 'marked' : step.kind === 'merge' ? 'unmarkedAfterMerge' : 'unmarked']++;
        if (!contradiction?.outstanding) continue;

        const pool = sum(distribution.lines, (line) => line.amountMinor);
        expect(review.dues.size).toBeGreaterThan(0);
        expect(sum(accountsIn(review), ({ due }) => due)).toBe(pool);
        seen.unpaid += accountsIn(review).some(({ lines }) => lines.length === 0);
      }
    }
  });
  await fc.assert(property, { seed: 14, numRuns: 80 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});

test('the notice before saving names exactly the distributions whose holdings change', async () => {
  const property = fc.asyncProperty(steps, async (run) => {
    const { register } = await openSample(STARTING_COMPANY);
    for (const step of run.filter(({ kind }) => /^(add|edit|resize|redate|remove|pay)$/.test(kind))) {
      const old = register.current();
      const { ok, recordId, state } = await register.run(commandFor(old, step));
      if (!ok) continue;
      const versions = [old, state].map(({ transactions }) => transactions.find(({ id }) => id === recordId));
      const changed = old.distributions.filter(({ recordDate }) =>
        old.shareholders.some(
          ({ id }) => balancesOn(old, recordDate)(id) !== balancesOn(state, recordDate)(id),
        ),
      );
      expect(
        new Set(
          distributionsTouched(old.distributions, ...[0, 1].map((side) => [versions[side] ?? []].flat())),
        ),
      ).toEqual(new Set(changed));
    }
  });
  await fc.assert(property, { seed: 15, numRuns: 60 });
});

test('a new registration number moves no tie in what is due', async () => {
  const holders = [{ name: 'A', registrationNumber: 'RN-9' }, 'B', 'C'];
  const entries = [issue('2024-01-01', 'A', 1), issue('2024-01-01', 'B', 1), issue('2024-01-01', 'C', 2)];
  const paid = distributionOf('d', '2024-05-01', [
    ['A', 1, 1],
    ['B', 1, 1],
  ]);
  const state = (await openSample(company({ holders, entries, distributions: [paid] }))).register.current();
  expect(Object.fromEntries(reviewsOf(state)[0].dues)).toEqual({
    B: { shares: 1, due: 0 },
    C: { shares: 2, due: 1 },
  });
});

test('any number of distributions are checked in one replay', async () => {
  const distributions = times(9, (index) =>
    distributionOf(`d${index}`, `2024-0${9 - index}-01`, [['A', 1, 1]]),
  );
  const entries = [issue('2024-01-01', 'A', 1), issue('2024-08-01', 'B', 1)];
  const { register } = await openSample(company({ entries, distributions }));
  const started = jest.spyOn(replays, 'startReplay');
  const reviews = reviewsOf(register.current());
  expect(
    reviews.flatMap(({ distribution, contradiction }) => (contradiction ? distribution.id : [])),
  ).toEqual(['d1', 'd0']);
  expect(started).toHaveBeenCalledTimes(1);

  const { state } = await register.run(settle('d5', 'paid', { date: '2025-01-01' }));
  expect(reviewsOf(state).filter((review) => !reviews.includes(review))).toMatchObject([
    { distribution: { id: 'd5' } },
  ]);
});

test('at a rate, holdings corrected past the limit on a pool give no amounts', async () => {
  const distributions = [
    distributionOf('d', '2024-05-01', [['A', 1, 100]], { basis: { kind: 'rate', rate: '1' } }),
  ];
  const entries = [issue('2024-01-01', 'A', 1e14)];
  const { register } = await openSample(
    company({ capital: { authorizedCapital: '100000000000000' }, entries, distributions }),
  );
  expect(reviewsOf(register.current())).toMatchObject([{ obstacle: 'past-limit', irregular: [] }]);
});

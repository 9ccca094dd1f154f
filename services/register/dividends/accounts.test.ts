// Random histories against a model that only counts money.
import * as fc from 'fast-check';

import { toUnits } from '@/services/rules';
import { accountsIn, declare, reviewsOf, statementOf, sum, TODAY } from '@/tests/dividends';
import { openSample } from '@/tests/openSample';
import { slowReplay } from '@/tests/oracle';
import { commandFor, STARTING_COMPANY } from '@/tests/randomCommands';

import * as service from '..';

const DAYS = ['2024-01-03', '2024-12-31', '2025-01-01', TODAY];
const YEARS = ['2024', '2025', '2026'];
const CORRECTIONS = ['add', 'add', 'resize', 'remove', 'putBack', 'rename', 'paste', 'merge'];
const MONEY = ['declare', 'paid', 'paid', 'paid', 'returned', 'returned', 'waived', 'waived', 'undo'];

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(...MONEY, ...CORRECTIONS),
    type: fc.constantFrom('issue', 'transfer', 'buyback'),
    date: fc.constantFrom('2024-01-01', '2024-01-02', '2024-01-03'),
    quantity: fc.integer({ min: 1, max: 4 }),
    pick: fc.noBias(fc.nat(9999)),
    other: fc.noBias(fc.nat(9999)),
  }),
  { minLength: 30, maxLength: 50 },
);

const oneOf = (list, pick) => list[pick % list.length];
const cents = (decimal = '0') => Number(toUnits(decimal, 2));
const ownerIn =
  ({ shareholders }) =>
  (id) =>
    shareholders.find(({ mergedIds }) => mergedIds?.includes(id))?.id ?? id;
const allAccounts = (state) => reviewsOf(state).flatMap(accountsIn);
const keyOf = ({ distribution, shareholderId }) => `${distribution.id} ${shareholderId}`;

/** A command, and for a payment, return or waiver, the items that the user means it to add or take away. */
function moneyStep(state, items, { kind, pick, other, quantity, date }, dayIndex) {
  if (kind === 'declare' || state.distributions.length === 0) {
    const terms = other % 2 ? { rate: `0.${pick % 99}5` } : { poolMinor: 1 + (pick % 997) };
    return { command: declare(state, { recordDate: date, ...terms }) };
  }
  const review = oneOf(reviewsOf(state), pick);
  const dividend = review.distribution.id;
  const isForAll = quantity === 1;
  const accounts = isForAll ? accountsIn(review) : [oneOf(accountsIn(review), other)];
  const holderIds = accounts.map(({ shareholderId }) => shareholderId);
  const itemsOf = (id) =>
    items.filter((each) => each.dividend === dividend && ownerIn(state)(each.holder) === id);
  if (kind === 'undo') {
    const settlement = oneOf(review.records, isForAll ? other : review.records.length - 1);
    if (!settlement) return {};
    const undone = holderIds.filter((id) => itemsOf(id).at(-1)?.step === settlement.id);
    const removed = undone.flatMap(itemsOf).filter(({ step }) => step === settlement.id);
    return { command: service.undoSettlement(settlement, holderIds), removed };
  }

  const day = DAYS[Math.max(0, dayIndex - (pick % 5 ? 0 : 1))];
  const amount = quantity === 2 ? 1 + (other % 150) : oneOf(['saved', 'due'], other >> 4);
  const added = accounts.flatMap(({ shareholderId: holder, owed, saved, due, waived }) => {
    // The saved amounts go to those who are still owed something, or have nothing recorded.
    const asSaved = amount === 'saved' && kind === 'paid' && (owed > 0 || itemsOf(holder).length === 0);
    const restOfLine = saved - moneyIn(itemsOf(holder)) - Math.max(waived, 0);
    const open = {
      paid: Math.max(asSaved ? restOfLine : owed, 0),
      returned: Math.max(-owed, 0),
      waived: Math.abs(owed),
    };
    const size = quantity === 2 ? amount : open[kind];
    return size
      ? {
          dividend,
          holder,
          kind,
          size,
          day,
          due,
          isOfLine: due === saved,
          isInFull: quantity !== 2 && !asSaved,
        }
      : [];
  });
  return { command: service.settle(dividend, kind, { date: day, holderIds, amount }), added };
}

const moneyIn = (items) => sum(items, ({ kind, size }) => ({ paid: size, returned: -size, waived: 0 })[kind]);

function checkAccounts(state, items) {
  for (const review of reviewsOf(state)) {
    const { id, recordDate, pool, basis } = review.distribution;
    const { balance } = slowReplay(
      state.transactions.filter(({ date }) => date <= recordDate),
      Infinity,
    );
    const outstanding = sum(state.shareholders, (holder) => balance(holder.id));
    const perShare = basis.rate ? Number(basis.rate) * 100 : cents(pool) / (outstanding || 1);
    const accounts = accountsIn(review);
    expect(sum(accounts, ({ shares }) => shares)).toBe(outstanding);
    expect(sum(accounts, ({ paid }) => paid)).toBe(moneyIn(items.filter(({ dividend }) => dividend === id)));
    if (!basis.rate) expect(sum(accounts, ({ due }) => due)).toBe(outstanding && cents(pool));

    for (const { shareholderId, due, paid, waived, owed, saved } of accounts) {
      const own = items.filter(
        (each) => each.dividend === id && ownerIn(state)(each.holder) === shareholderId,
      );
      const merged = service.holderById(state.shareholders, shareholderId)?.mergedIds?.length ?? 0;
      const waivers = own.filter(
        (each) => each.kind === 'waived' && (merged || each.isOfLine || each.due === due),
      );
      const faults = {
        wrongDue: Math.abs(due - perShare * balance(shareholderId)) > 1 + merged,
        wrongPaid: paid !== moneyIn(own) || paid < 0,
        hiddenDebt: Math.abs(waived) > sum(waivers, ({ size }) => size) || due !== paid + waived + owed,
        inventedDebt: !merged && (owed * (due - paid) < 0 || Math.abs(owed) > Math.abs(due - paid)),
        overpaidWithNothing: paid === 0 && owed < 0,
      };
      if (Object.values(faults).includes(true))
        throw new Error(JSON.stringify({ faults, due, saved, paid, waived, own }));
    }
    expect(service.totalsOf(review)).toMatchObject({
      unpaid: sum(accounts, ({ owed }) => Math.max(owed, 0)),
      overpaid: sum(accounts, ({ owed }) => Math.max(-owed, 0)),
    });
  }
}

/** A merge adds two accounts up and touches no other, unless it makes their shares agree with their lines. */
function checkMerge(old, state) {
  const [before, after] = [allAccounts(old), allAccounts(state)];
  const agrees = ({ lines, shares }) => sum(lines, (line) => line.shares) === shares;
  const partsOf = (account) =>
    before.filter(
      (each) => keyOf({ ...each, shareholderId: ownerIn(state)(each.shareholderId) }) === keyOf(account),
    );
  const mended = after.filter((each) => agrees(each) && !partsOf(each).every(agrees));
  for (const account of after.filter(
    (each) => !mended.some(({ distribution }) => distribution === each.distribution),
  ))
    for (const name of ['due', 'waived', 'owed'])
      expect(account[name] + 0).toBe(sum(partsOf(account), (part) => part[name]));
}

function checkStatements(state, items) {
  const statements = [...YEARS.map((year) => [year, year]), ['2024', '2026']].map(([first, last]) =>
    statementOf(state, `${first}-01-01`, `${last}-12-31`),
  );
  const figure = (index, name) => cents(statements[index].dividends[0]?.[name]);
  const movements = ['declared', 'corrections', 'paid', 'returned', 'waived', 'overpaid'];
  YEARS.forEach((year, index) => {
    const moved = items.filter(({ day }) => day.startsWith(year));
    const total = (kind) => sum(moved, (each) => (each.kind === kind ? each.size : 0));
    expect([0 - figure(index, 'paid'), figure(index, 'returned')]).toEqual([
      total('paid'),
      total('returned'),
    ]);
    expect(figure(index, 'unpaidAtStart')).toBe(index && figure(index - 1, 'unpaidAtEnd'));
    expect(sum([...movements, 'unpaidAtStart'], (name) => figure(index, name))).toBe(
      figure(index, 'unpaidAtEnd'),
    );
    expect(figure(index, 'unpaidAtEnd')).toBeGreaterThanOrEqual(0);
    const statement = statements[index];
    for (const line of statement.lines) {
      const own = moved.filter(({ holder }) => ownerIn(state)(holder) === line.holder.id);
      expect(cents(service.dividendsPaidTo(line, statement)[0]?.[1])).toBe(moneyIn(own));
    }
  });
  for (const name of movements) expect(sum([0, 1, 2], (index) => figure(index, name))).toBe(figure(3, name));
  expect(figure(3, 'unpaidAtEnd')).toBe(sum(allAccounts(state), ({ owed }) => Math.max(owed, 0)));
}

test('no debt is hidden or invented, and the statements of neighbouring years add up', async () => {
  const seen = { paid: 0, returned: 0, waived: 0, undo: 0, mergeWithWaiver: 0 };
  const property = fc.asyncProperty(steps, async (run) => {
    const { register } = await openSample(STARTING_COMPANY);
    let items = [];
    for (const [index, step] of run.entries()) {
      const old = register.current();
      const planned = MONEY.includes(step.kind)
        ? moneyStep(old, items, step, Math.floor((4 * index) / run.length))
        : { command: commandFor(old, step) };
      const { command, added = [], removed = [] } = planned;
      const { ok, state, recordId } = command ? await register.run(command) : {};
      if (!ok) continue;
      items = [
        ...items.filter((each) => !removed.includes(each)),
        ...added.map((each) => ({ ...each, step: recordId })),
      ];
      checkAccounts(state, items);
      const byKey = new Map(allAccounts(state).map((each) => [keyOf(each), each]));
      for (const { dividend, holder } of added.filter(({ isInFull }) => isInFull))
        expect(byKey.get(`${dividend} ${holder}`).owed).toBe(0);
      if (step.kind === 'merge') checkMerge(old, state);
      if (
        step.kind === 'merge' &&
        allAccounts(state).some((each) => each.shareholderId === recordId && each.waived)
      )
        seen.mergeWithWaiver++;
      if (added.length + removed.length > 0) seen[step.kind]++;
    }
    checkStatements(register.current(), items);
  });
  await fc.assert(property, { seed: 20, numRuns: 60 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(5);
});

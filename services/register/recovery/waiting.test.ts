import * as fc from 'fast-check';

import { replayLedger } from '@/services/rules';
import { diskWith, FakeStorage, keysWithSpare, storedFixture, withPairDamaged } from '@/tests/fakeStorage';
import { pasteInto } from '@/tests/pasting';
import { afterLoss, allEntriesOf, open } from '@/tests/recovering';
import { buyback, company, ENGLISH, issue, times, transactionsOf, transfer } from '@/tests/samples';

import * as service from '..';

const NAMES = times(8, (index) => `Member ${index}`);

/** A valid ledger in several parts, in which holders often sell all that they have. In `lots` of 1, many are equal. */
function busyLedger(seed, perDay, lots) {
  const held = new Map();
  return fc
    .sample(fc.noBias(fc.tuple(fc.nat(7), fc.nat(7), fc.nat(9999))), { seed, numRuns: 240 })
    .map(([a, b, roll], index) => {
      const date = new Date(Date.UTC(2020, 0, 1 + Math.floor(index / perDay))).toISOString().slice(0, 10);
      const [from, to, more] = [NAMES[a], NAMES[b], { reference: 'x'.repeat(500) }];
      const isIssue = !held.get(from) || roll % 10 === 0;
      const quantity =
        lots ?? (isIssue ? 1000 + roll : roll % 3 ? 1 + (roll % held.get(from)) : held.get(from));
      if (!isIssue) held.set(from, held.get(from) - quantity);
      if (isIssue || a !== b) held.set(to, (held.get(to) ?? 0) + quantity);
      if (isIssue) return issue(date, to, quantity, more);
      return a === b ? buyback(date, from, quantity, more) : transfer(date, from, to, quantity, more);
    });
}

const movementsOf = (entries, separator = ' ') =>
  entries.map(({ date, type, fromShareholderId: from, toShareholderId: to, quantity }) =>
    [date, type, from, to, quantity].join(separator),
  );
const sheetOf = (entries) => ['Date\tType\tFrom\tTo\tShares', ...movementsOf(entries, '\t')].join('\n');
const quantitiesOf = (entries) => entries.map(({ quantity }) => quantity);
const holdingsOf = ({ position }) => Object.fromEntries(position.balances);

/** Each phone that results from destroying one stored part of a random ledger, or several. A shape is [entries a day, lots]. */
async function* damagedLedgers(shapes) {
  for (const [seed, [perDay, lots]] of shapes.entries()) {
    const original = company({
      capital: { authorizedCapital: '9999999' },
      holders: NAMES,
      entries: busyLedger(seed, perDay, lots),
    });
    const whole = new FakeStorage(await diskWith({ ...original, corrections: [] }));
    const parts = keysWithSpare(whole).filter((key) => key.includes('/part/'));
    expect(parts.length).toBeGreaterThan(2);
    for (const keys of [
      ...parts.map((key) => [key]),
      [parts[0], parts[2]],
      [parts[1], 'register/transactions'],
      parts,
    ]) {
      const storage = keys.reduce((damaged, key) => withPairDamaged(damaged, key), whole);
      yield { truth: original.transactions, lostParts: keys.length, ...(await afterLoss(storage)) };
    }
  }
}

test('whatever part of a ledger is destroyed, pasting the whole history gives the true ledger, with nothing twice', async () => {
  for await (const { truth, register } of damagedLedgers([[1], [7], [240], [50, 1], [240, 1]])) {
    const damaged = register.current();
    expect(damaged.transactions).toEqual(truth.slice(0, damaged.transactions.length));

    const { outstanding, balances } = replayLedger(truth, damaged.authorized);
    const holders = [...balances.values()].filter(Boolean).length;
    await pasteInto(register, 'entries', sheetOf(truth)).save(outstanding, holders);
    const { state } = await register.run(service.clearLossNotice);
    expect(movementsOf(state.transactions)).toEqual(movementsOf(truth));
    expect(state.transactions.map(({ id }) => id)).toEqual(
      expect.arrayContaining(allEntriesOf(damaged).map(({ id }) => id)),
    );
  }
});

test('typing only the lost transactions and returning those that wait does too', async () => {
  for await (const { truth, register, lostParts } of damagedLedgers([[1], [50], [240]])) {
    if (lostParts > 1) continue;
    const survivors = allEntriesOf(register.current());
    for (const entry of truth.filter(({ id }) => !service.entryById(survivors, id))) {
      expect((await register.run(service.addEntry(entry))).refusal).toBeUndefined();
    }
    const { state } = await register.run(service.returnWaiting);
    expect([movementsOf(state.transactions), state.waiting]).toEqual([movementsOf(truth), []]);
  }
});

/** A register whose first transactions are gone, so that all of these wait. */
async function waitingWith(entries, { holders = ['A', 'B', 'C'], ...more } = {}) {
  const { register, after } = await afterLoss(
    new FakeStorage(await diskWith({ ...company({ holders, entries }), corrections: [], ...more })),
  );
  return {
    ...register,
    after,
    enter: (...added) => register.run(service.addEntries(transactionsOf(added))),
    returnAll: async () => (await register.run(service.returnWaiting)).state,
  };
}
const FUNDS = issue('2024-01-01', 'A', 30);
const [TO_B, TO_C] = [transfer('2024-02-01', 'A', 'B', 10), transfer('2024-04-01', 'A', 'C', 4)];

test('until the notice is cleared, no issue to all is saved, and it cannot be cleared while an entry waits', async () => {
  const { run, enter, current, returnAll } = await waitingWith([TO_B]);
  const { state } = await enter(FUNDS);
  const offer = { ratio: { newShares: 1, perHeld: 1 }, lowerings: new Map(), marks: ENGLISH };
  const issueToAll = service.issueToAll(service.allot(service.capTable(state, state.position), offer), {
    recordDate: '2025-01-01',
    issueDate: '2025-01-01',
  });
  for (const command of [issueToAll, service.clearLossNotice])
    expect((await run(command)).refusal).toEqual({ rule: 'ledger-incomplete' });
  await returnAll();
  await run(service.clearLossNotice);
  expect([service.describeLossWarning(current()), current().corrections.map(({ kind }) => kind)]).toEqual([
    '',
    ['records-lost', 'ledger-mended'],
  ]);
});

describe('waiting entries', () => {
  test('return as far as they add up, after the entry that funds them on their own date', async () => {
    const { enter, returnAll } = await waitingWith([TO_B, TO_C]);
    expect(quantitiesOf((await returnAll()).waiting)).toEqual([10, 4]);
    await enter(issue('2024-02-01', 'A', 11));
    const state = await returnAll();
    expect([holdingsOf(state), quantitiesOf(state.waiting)]).toEqual([{ A: 1, B: 10 }, [4]]);
  });

  test('are taken by an equal entry, one for one, and first by the one with the same price', async () => {
    const at = (pricePerShare) =>
      transfer('2024-02-01', 'A', 'B', 10, { pricePerShare, priceCurrency: 'USD' });
    const { enter } = await waitingWith([at('7'), TO_C]);
    const { state } = await enter(
      FUNDS,
      at('5'),
      at('7'),
      transfer('2024-04-01', 'A', 'C', 4, { reference: 'x' }),
    );
    expect(
      state.transactions.slice(1).map(({ id, pricePerShare }) => [id[0] === 't' && id, pricePerShare]),
    ).toEqual([
      [false, '5'],
      ['t0', '7'],
      ['t1', undefined],
    ]);
    expect(state.waiting).toEqual([]);
  });

  test('do not return if a newer entry has taken their shares, and the refusal names that one', async () => {
    const { enter, run } = await waitingWith([TO_B]);
    await enter(FUNDS, buyback('2025-01-01', 'A', 25));
    expect((await run(service.returnWaiting)).refusal).toMatchObject({
      rule: 'overdrawn',
      transaction: { type: 'buyback' },
    });
  });

  test('can be discarded, and put back from Corrections', async () => {
    const { enter, run, returnAll } = await waitingWith([TO_B, TO_C]);
    await enter(FUNDS);
    const { state } = await run(service.discardWaiting('t0'));
    expect(holdingsOf(await returnAll())).toEqual({ A: 26, C: 4 });
    expect(holdingsOf((await run(service.putBack(state.corrections.at(-1)))).state)).toEqual({
      A: 16,
      B: 10,
      C: 4,
    });
  });

  test('keep their holders and their batch in the register, and follow a merge', async () => {
    const batch = { batchId: 'b' };
    const entries = [TO_B, transfer('2024-04-01', 'A', 'C', 4, batch)];
    const { run, enter, returnAll } = await waitingWith(entries, {
      holders: ['A', 'B', { name: 'C', ...batch }],
    });
    expect((await run(service.deleteShareholder('B'))).refusal.rule).toBe('has-transactions');
    expect((await run(service.removeBatch('b'))).refusal.rule).toBe('ledger-incomplete');
    await run(service.mergeHolders('B', 'C'));
    await enter(FUNDS);
    expect(holdingsOf(await returnAll())).toEqual({ A: 16, C: 14 });
  });

  test('outlast the loss of the notice, and their own loss is told', async () => {
    const { after, run, enter } = await waitingWith([TO_B]);
    await enter(FUNDS);
    await run(service.saveShareholder({ name: 'D', registrationNumber: 'D' }));
    const without = async (name) =>
      (await afterLoss(withPairDamaged(after, `register/${name}`))).register.current();
    const state = await without('gaps');
    expect([state.waiting.length, service.hasLedgerGap(state)]).toEqual([1, true]);
    expect((await without('waiting')).gaps[1].losses).toEqual(['1 waiting transaction']);
  });
});

test('an archived holder does not block what was lost, but must have no shares when the notice is cleared', async () => {
  const holders = [{ name: 'A', archived: true }, 'B'];
  const { enter, run, returnAll } = await waitingWith([TO_B], { holders });
  await enter(FUNDS);
  await returnAll();
  expect((await run(service.clearLossNotice)).refusal).toMatchObject({
    rule: 'archived-with-shares',
    shares: 20,
  });
  await enter(buyback('2024-03-01', 'A', 20));
  expect((await run(service.clearLossNotice)).state.shareholders[0].archived).toBe(true);
  expect((await enter(FUNDS)).refusal.rule).toBe('archived-party');
});

test('lost entries that had been corrected are named with their last values, until they are entered again', async () => {
  const entries = [FUNDS, TO_B, TO_C, buyback('2024-05-01', 'A', 1)];
  const storage = new FakeStorage(await diskWith(company({ holders: ['A', 'B', 'C'], entries })));
  const before = (await open(storage)).register;
  const resize = (index, quantity) =>
    before.run(service.editEntry(`t${index}`, { ...before.current().transactions[index], quantity }));
  for (const [index, quantity] of [
    [1, 11],
    [1, 12],
    [2, 5],
  ])
    await resize(index, quantity);
  await before.run(service.deleteEntry('t2'));
  await before.run(service.saveShareholder({ name: 'D', registrationNumber: 'D' }));

  const { register } = await afterLoss(withPairDamaged(storage, 'register/transactions'));
  const named = () => movementsOf(service.lostCorrectedEntries(register.current()));
  await register.run(service.addEntries(transactionsOf([FUNDS, TO_B])));
  expect(named()).toEqual(['2024-02-01 transfer A B 12']);
  await register.run(service.addEntries(transactionsOf([transfer('2024-02-01', 'A', 'B', 12)])));
  expect(named()).toEqual([]);
});

describe('a store of format 3 with an open gap', () => {
  // Of its four set-aside transfers, that of 50 shares was entered again and that of 20 put back.
  const stored = () => new FakeStorage(storedFixture('format-3-gap'));

  test('opens with its set-aside entries waiting, and they return once', async () => {
    const storage = stored();
    const { register } = await open(storage);
    const state = register.current();
    expect([state.transactions.length, quantitiesOf(state.waiting)]).toEqual([70, [100, 5]]);
    expect(state.gaps[0].losses).toEqual(['23 transactions, dated between 2020-01-23 and 2020-02-16']);
    expect(service.hasLedgerGap(state)).toBe(true);

    await register.run(service.putBack(state.corrections.find(({ before }) => before?.quantity === 100)));
    await register.run(service.returnWaiting);
    const reopened = (await open(storage.restarted())).register.current();
    expect([Object.values(holdingsOf(reopened)), reopened.waiting]).toEqual([[670, 330, 115, 55], []]);
  });

  test('keeps them waiting through a further loss', async () => {
    const { register } = await afterLoss(withPairDamaged(stored(), 'register/shareholders'));
    expect(quantitiesOf(register.current().waiting)).toEqual([100, 5]);
  });
});

import * as fc from 'fast-check';

import { finished, replayLedger } from '@/services/rules';
import { PAID } from '@/tests/damagedRegister';
import {
  diskWith,
  FakeStorage,
  keysWithSpare,
  repositoryOn,
  VALUE_DAMAGE,
  withPairDamaged,
} from '@/tests/fakeStorage';
import { sampleEnvironment } from '@/tests/openSample';
import { pasteInto } from '@/tests/pasting';
import { open, salvage } from '@/tests/salvaging';
import { buyback, company, ENGLISH, issue, times, transactionsOf, transfer } from '@/tests/samples';

import * as service from '..';

const NAMES = times(8, (index) => `Member ${index}`);

/** A valid ledger in several parts, in which holders often sell all that they have. */
function busyLedger(seed, perDay) {
  const held = new Map();
  return fc
    .sample(fc.noBias(fc.tuple(fc.nat(7), fc.nat(7), fc.nat(9999))), { seed, numRuns: 240 })
    .map(([a, b, roll], index) => {
      const date = new Date(Date.UTC(2020, 0, 1 + Math.floor(index / perDay))).toISOString().slice(0, 10);
      const [from, to, more] = [NAMES[a], NAMES[b], { reference: 'x'.repeat(500) }];
      const isIssue = !held.get(from) || roll % 10 === 0;
      const quantity = isIssue ? 1000 + roll : roll % 3 ? 1 + (roll % held.get(from)) : held.get(from);
      if (!isIssue) held.set(from, held.get(from) - quantity);
      if (isIssue || a !== b) held.set(to, (held.get(to) ?? 0) + quantity);
      if (isIssue) return issue(date, to, quantity, more);
      return a === b ? buyback(date, from, quantity, more) : transfer(date, from, to, quantity, more);
    });
}

async function goneOnFrom(storage) {
  const environment = sampleEnvironment();
  const salvaged = await salvage(repositoryOn(storage), environment);
  await salvaged.goOn();
  const after = Object.assign(storage.restarted(), { unreadable: storage.unreadable });
  return { salvaged, after, ...(await open(after, environment)) };
}

test('after any part of the ledger is lost, entering it again and putting all back restores every balance', async () => {
  const seen = { parts: 0, displaced: 0 };
  for (const [seed, perDay] of [1, 7, 50, 240, 3, 20].entries()) {
    const original = company({
      capital: { authorizedCapital: '9999999' },
      holders: NAMES,
      entries: busyLedger(seed, perDay),
    });
    const whole = new FakeStorage(await diskWith(original));
    for (const key of keysWithSpare(whole).filter((each) => each.includes('/part/'))) {
      const { salvaged, register } = await goneOnFrom(withPairDamaged(whole, key));
      const lost = original.transactions.filter(
        ({ id }) => !service.entryById(salvaged.found.transactions, id),
      );
      // An impatient user tries it first.
      if (seen.parts % 2 && perDay < 10) await register.run(service.putAllBack());
      for (const entry of lost) expect((await register.run(service.addEntry(entry))).refusal).toBeUndefined();
      seen.parts++;
      seen.displaced +=
        service.setAsideIn(register.current()).waiting.length - salvaged.failingEntries.length;
      await register.run(service.putAllBack());

      const state = register.current();
      expect(service.setAsideIn(state)).toEqual({ waiting: [], withEqual: [] });
      for (const date of new Set(original.transactions.map((entry) => entry.date))) {
        expect(service.positionOn(state, date).balances).toEqual(
          replayLedger(original.transactions, state.authorized, date).balances,
        );
      }
    }
  }
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});

const UNFUNDED = {
  ...PAID,
  transactions: transactionsOf([4, 3, 3].map((quantity) => transfer('2024-02-01', 'A', 'B', quantity))),
};

test('until the ledger is called mended, no difference is claimed and no dividend or issue to all is saved', async () => {
  const { register } = await goneOnFrom(new FakeStorage(await diskWith(UNFUNDED)));
  const { state } = await register.run(service.addEntry({ ...PAID.transactions[0], quantity: 11 }));
  expect(state.gaps).toMatchObject([{ losses: ['An unknown number of transactions'] }]);
  expect(finished(service.reviewing(state)).size).toBe(0);
  const offer = { ratio: { newShares: 1, perHeld: 1 }, lowerings: new Map(), marks: ENGLISH };
  for (const command of [
    service.confirmDistribution(
      service.previewDistribution(state, { recordDate: '2025-01-01', poolMinor: 5 }),
    ),
    service.issueToAll(service.allot(service.capTable(state, state.position), offer), {
      recordDate: '2025-01-01',
      issueDate: '2025-01-01',
    }),
    service.settle('d', 'paid', { date: '2025-01-01' }),
  ]) {
    expect((await register.run(command)).refusal).toEqual({ rule: 'ledger-incomplete' });
  }
  const mended = (await register.run(service.callLedgerMended)).state;
  expect([finished(service.reviewing(mended)).size, mended.corrections.at(-1).kind]).toEqual([
    1,
    'ledger-mended',
  ]);
});

test('putting all back leaves out those that were entered anew, and those that do not add up yet', async () => {
  const { register } = await goneOnFrom(new FakeStorage(await diskWith(UNFUNDED)));
  const quantities = () =>
    register
      .current()
      .transactions.map(({ quantity }) => quantity)
      .sort();
  expect((await register.run(service.putAllBack())).refusal).toEqual({ rule: 'none-replays' });
  await register.run(
    service.addEntries([{ ...PAID.transactions[0], quantity: 7 }, UNFUNDED.transactions[1]]),
  );
  await register.run(service.putAllBack());
  expect(quantities()).toEqual([3, 4, 7]);
  await register.run(service.addEntry({ ...PAID.transactions[0], quantity: 9 }));
  await register.run(service.putAllBack());
  expect(quantities()).toEqual([3, 3, 4, 7, 9]);
  expect(service.setAsideIn(register.current())).toMatchObject({ waiting: [], withEqual: { length: 1 } });
  await register.run(service.putAllBack(true));
  expect(quantities()).toEqual([3, 3, 3, 4, 7, 9]);
});

describe('entries that are set aside', () => {
  async function unfunded(entries, holders = ['A', 'B', 'C']) {
    const { register, after } = await goneOnFrom(
      new FakeStorage(await diskWith(company({ holders, entries }))),
    );
    return {
      after,
      run: register.run,
      enter: (entry) => register.run(service.addEntries(transactionsOf([entry]))),
      allBack: async () =>
        Object.fromEntries((await register.run(service.putAllBack())).state.position.balances),
    };
  }
  const [TO_B, TO_C] = [transfer('2024-02-01', 'A', 'B', 10), transfer('2024-04-01', 'A', 'C', 4)];

  test('follow the entry that funds them on their own date', async () => {
    const { enter, allBack } = await unfunded([TO_B]);
    await enter(issue('2024-02-01', 'A', 30));
    expect(await allBack()).toEqual({ A: 20, B: 10 });
  });

  test('stay out once entered anew, also if that entry is then corrected', async () => {
    const { run, enter, allBack } = await unfunded([TO_B, TO_C]);
    await enter(issue('2024-01-01', 'A', 30));
    await run(
      service.editEntry((await enter(TO_B)).recordId, { ...transactionsOf([TO_B])[0], date: '2024-02-02' }),
    );
    expect(await allBack()).toEqual({ A: 16, B: 10, C: 4 });
  });

  test('return once if the entry that was made anew is set aside too', async () => {
    const { enter, allBack } = await unfunded([transfer('2024-03-01', 'B', 'A', 10), TO_C]);
    for (const entry of [issue('2024-01-01', 'A', 10), TO_C, TO_B]) await enter(entry);
    expect(await allBack()).toEqual({ A: 6, B: 0, C: 4 });
  });

  test('keep their holders in the register, and go with their batch', async () => {
    const batch = { batchId: 'b' };
    const entries = [issue('2024-01-05', 'C', 5, batch), TO_B, transfer('2024-04-01', 'A', 'C', 4, batch)];
    const { run, enter, allBack } = await unfunded(entries, ['A', { name: 'B', ...batch }, 'C']);
    expect((await run(service.deleteShareholder('B'))).refusal.rule).toBe('has-transactions');
    await run(service.removeBatch('b'));
    await enter(issue('2024-01-01', 'A', 30));
    expect(await allBack()).toEqual({ A: 20, B: 10 });
  });

  test('outlast the loss of the gap’s record, and are called missing if the log is lost', async () => {
    const { after, enter } = await unfunded([TO_B]);
    await enter(issue('2024-01-01', 'A', 30));
    const without = async (name) =>
      (await goneOnFrom(withPairDamaged(after, `register/${name}`))).register.current();
    expect(service.setAsideIn(await without('gaps')).waiting).toHaveLength(1);
    expect((await without('corrections')).gaps[1].losses).toEqual([
      'Any transactions set aside in lost corrections',
    ]);
  });
});

test('a pasted entry that was lost sets aside a later one that had replayed without it', async () => {
  const entries = [
    issue('2024-01-01', 'A', 10),
    transfer('2024-03-01', 'B', 'A', 10),
    buyback('2024-04-01', 'A', 10),
  ];
  const { register } = await goneOnFrom(new FakeStorage(await diskWith(company({ entries }))));
  await pasteInto(register, 'entries', 'Date,From,To,Shares\n2024-02-01,A,B,10', ENGLISH).save();
  const { state } = await register.run(service.putAllBack());
  expect([state.transactions.length, state.position.treasury]).toEqual([4, 10]);
});

describe('when both copies of a small ledger give read errors', () => {
  async function salvagedLedger() {
    const storage = withPairDamaged(
      new FakeStorage(await diskWith(PAID)),
      'register/transactions',
      VALUE_DAMAGE.unreadable,
    );
    return { storage, salvaged: await salvage(repositoryOn(storage)) };
  }

  test('going on reads again, and writes nothing if they can now be read', async () => {
    const { storage, salvaged } = await salvagedLedger();
    storage.unreadable.clear();
    await salvaged.goOn();
    expect(storage.writes).toBe(0);
    expect((await open(storage)).register.current()).toMatchObject({
      transactions: PAID.transactions,
      gaps: [],
    });
  });

  test('the question says that going on writes over them', async () => {
    const { salvaged } = await salvagedLedger();
    const { text } = service.describeQuestion(salvaged, salvaged.missing, ENGLISH);
    expect(text).toContain(
      'The stored transactions cannot be read, and so cannot be copied aside. Going on writes over',
    );
    expect(text).not.toContain('stays on this phone');
  });
});

test.each(['garbled', 'unreadable'])('a part that was set aside as %s can be erased', async (how) => {
  const whole = new FakeStorage(
    await diskWith(company({ holders: times(400, (index) => `Member ${index}.`) })),
  );
  const key = keysWithSpare(whole).find(
    (each) => each.includes('/part/') && whole.disk.get(each).includes('Member 0.'),
  );
  const { register, after } = await goneOnFrom(withPairDamaged(whole, key, VALUE_DAMAGE[how]));
  const traces = async () => [
    await register.hasSetAside(),
    [...after.disk.values()].join().includes('Member 0.'),
  ];
  expect(await traces()).toEqual([true, true]);
  await register.eraseSetAside();
  expect(await traces()).toEqual([false, false]);
  expect((await open(after.restarted())).register.current().shareholders).toEqual(
    register.current().shareholders,
  );
});

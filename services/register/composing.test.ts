import * as replays from '@/services/rules/ledger/replay';
import { openSample, sampleEnvironment } from '@/tests/openSample';
import { buyback, company, ENGLISH, issue, times, transfer } from '@/tests/samples';

import * as service from '.';

const { addEntries, addEntry, addHolders, andThen, asBatch, removeBatch, saveShareholder } = service;
const ISSUED = company({ entries: [issue('2024-01-01', 'A', 10), issue('2024-03-01', 'B', 10)] });
const holderOf = (number) => ({ name: `New ${number}`, registrationNumber: `N-${number}` });
const issueTo = (toShareholderId, quantity, date = '2024-02-01') => ({
  type: 'issue',
  date,
  toShareholderId,
  quantity,
});
const membersWithShares = (count) =>
  asBatch({ kind: 'opening-balances' }, (batchId) =>
    andThen(addHolders(times(count, holderOf), batchId), ({ recordIds }) =>
      addEntries(
        recordIds.map((id) => issueTo(id, 5)),
        batchId,
      ),
    ),
  );

describe('composed commands', () => {
  const holderAndIssue = (quantity) =>
    andThen(saveShareholder(holderOf(1)), ({ recordId }) => addEntry(issueTo(recordId, quantity)));

  test('are saved as one change, and the register opens again', async () => {
    const { register, repository } = await openSample(ISSUED);
    const save = jest.spyOn(repository, 'saveTogether');
    await register.run(holderAndIssue(5));
    expect(save.mock.calls.map(([changes]) => Object.keys(changes))).toEqual([
      ['shareholders', 'transactions'],
    ]);
    const reopened = await service.openRegister(repository, sampleEnvironment());
    expect(reopened.register.current().position.outstanding).toBe(25);
  });

  test('change nothing if the second is refused', async () => {
    const { register, repository } = await openSample(ISSUED);
    expect((await register.run(holderAndIssue(1e6))).refusal.rule).toBe('over-authorized');
    expect(await repository.load('shareholders')).toEqual(ISSUED.shareholders);
  });
});

describe('many records at once', () => {
  test('are replayed once', async () => {
    const { register } = await openSample(ISSUED);
    const replay = jest.spyOn(replays, 'replay');
    await register.run(membersWithShares(50));
    expect([replay.mock.calls.length, register.current().position.outstanding]).toEqual([1, 270]);
    replay.mockRestore();
  });

  test('each go last on their date, in the order given', async () => {
    const { register } = await openSample(ISSUED);
    const dates = ['2024-03-01', '2024-01-01', '2023-01-01', '2024-01-01'];
    await register.run(addEntries(dates.map((date, index) => issueTo('A', index + 1, date))));
    const placed = register.current().transactions.map(({ quantity, seq }) => `${quantity}@${seq}`);
    expect(placed).toEqual(['3@1', '10@1', '2@2', '4@3', '10@2', '1@3']);
  });

  test.each([
    ['number-taken', addHolders([holderOf(1), holderOf(2), holderOf(1)])],
    ['invalid-field', addHolders([holderOf(1), holderOf(2), { ...holderOf(3), email: 'x' }])],
    ['unknown-party', addEntries([issueTo('A', 1), issueTo('B', 1), issueTo('C', 1)])],
    ['over-authorized', addEntries([issueTo('A', 1), issueTo('B', 1), issueTo('A', 1e6, '2020-01-01')])],
  ])('are all refused if one is, as %s', async (rule, command) => {
    const { register } = await openSample(ISSUED);
    expect(await register.run(command)).toMatchObject({ refusal: { rule } });
  });
});

describe('removing a batch', () => {
  async function withBatch() {
    const { register } = await openSample(ISSUED);
    const { state } = await register.run(membersWithShares(3));
    const member = state.shareholders.find(({ batchId }) => batchId);
    return { register, member, remove: () => register.run(removeBatch(member.batchId), 'Wrong list') };
  }

  test('takes all of it away, and leaves its totals in the log', async () => {
    const { state } = await (await withBatch()).remove();
    expect([state.shareholders, state.transactions]).toEqual([ISSUED.shareholders, ISSUED.transactions]);
    expect(state.corrections).toMatchObject([
      { kind: 'batch-removed', holders: 3, entries: 3, shares: '15', reason: 'Wrong list' },
    ]);
  });

  test('keeps a holder whom another entry names', async () => {
    const { register, member, remove } = await withBatch();
    await register.run(addEntry(issueTo(member.id, 1)));
    expect((await remove()).state.shareholders.map(({ id }) => id)).toEqual(['A', 'B', member.id]);
  });

  test('is refused if a later entry draws on it', async () => {
    const { register, member, remove } = await withBatch();
    await register.run(
      addEntry({ type: 'buyback', date: '2025-01-01', fromShareholderId: member.id, quantity: 1 }),
    );
    expect((await remove()).refusal).toMatchObject({ rule: 'overdrawn', shareholderId: member.id });
  });
});

describe('a refused change to the ledger', () => {
  async function wordsFor(entries, commandFor) {
    const { register } = await openSample(company({ holders: ['A', 'B', 'C', 'D'], entries }));
    const state = register.current();
    const { refusal } = await register.run(commandFor(state.transactions));
    return [service.describeRefusal(refusal, state, ENGLISH), refusal.transactionId];
  }

  test('blames the holder who is short, not one whom an earlier place would leave short', async () => {
    const entries = [
      issue('2024-01-01', 'A', 100),
      transfer('2024-01-01', 'A', 'B', 50),
      buyback('2024-02-01', 'B', 50),
      issue('2024-02-01', 'C', 200),
    ];
    const changes = { date: '2024-02-01', fromShareholderId: 'C', toShareholderId: 'D' };
    const [text] = await wordsFor(entries, (ledger) => service.editEntry('t1', { ...ledger[1], ...changes }));
    expect(text).toBe('This change leaves Shareholder B with −50 shares on 2024-02-01.');
  });

  test('names the first of the entries that would fail', async () => {
    const entries = [
      issue('2024-01-01', 'A', 1),
      transfer('2024-02-01', 'A', 'B', 1),
      buyback('2024-03-01', 'B', 1),
    ];
    expect(await wordsFor(entries, () => service.deleteEntry('t0'))).toEqual([
      'This change leaves Shareholder A with −1 share on 2024-02-01.',
      't1',
    ]);
  });
});

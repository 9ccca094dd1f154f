import { replayLedger } from '..';

const MOST = Number.MAX_SAFE_INTEGER;
const entryOn = (day, changes) => ({
  id: `day${day}`,
  type: 'issue',
  date: `2024-01-0${day}`,
  seq: 1,
  toShareholderId: 'A',
  quantity: 5,
  ...changes,
});
const overdraft = { type: 'buyback', fromShareholderId: 'B', toShareholderId: undefined };

describe.each([
  ...[0, -1, 1.5, NaN, Infinity, MOST + 1, '5', null, undefined].map((quantity) => [
    { quantity },
    'bad-quantity',
  ]),
  [{ type: 'gift' }, 'bad-parties'],
  [{ type: 'constructor' }, 'bad-parties'],
  [{ type: 'transfer' }, 'bad-parties'],
  [{ toShareholderId: '' }, 'bad-parties'],
  [{ fromShareholderId: 'B' }, 'bad-parties'],
  [{ type: 'transfer', fromShareholderId: 'A' }, 'same-party'],
])('an entry with %p', (flaw, rule) => {
  test(`is refused as ${rule}, before a later fault`, () => {
    const { fault } = replayLedger([entryOn(1), entryOn(2, flaw), entryOn(3, overdraft)], MOST);
    expect(fault).toMatchObject({ transactionId: 'day2', rule });
  });

  test('hides no earlier fault, and spoils no earlier date', () => {
    const entries = [entryOn(1), entryOn(2, overdraft), entryOn(3, flaw)];
    expect(replayLedger(entries, MOST).fault).toMatchObject({ transactionId: 'day2', shortfall: 5 });
    expect(replayLedger(entries, MOST, '2024-01-01').balances).toEqual(new Map([['A', 5]]));
  });
});

test('the largest quantities stay exact, and a holder who has sold out is still named', () => {
  const sale = { type: 'transfer', fromShareholderId: 'A', toShareholderId: 'B', quantity: MOST };
  const entries = [
    entryOn(1, { quantity: MOST }),
    entryOn(2, sale),
    entryOn(3, { ...overdraft, quantity: 1 }),
  ];
  const { balances, outstanding } = replayLedger(entries, MOST);
  expect([Object.fromEntries(balances), outstanding]).toEqual([{ A: 0, B: MOST - 1 }, MOST - 1]);
});

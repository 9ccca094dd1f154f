import { openSample } from '@/tests/openSample';
import { company, ENGLISH, issue } from '@/tests/samples';

import * as service from '..';

test('correcting a holding from before an issue to all is announced, and its entry shows what the ratio now gives', async () => {
  const { register } = await openSample(
    company({ entries: [issue('2020-01-01', 'A', 310), issue('2020-01-01', 'B', 100)] }),
  );
  const start = register.current();
  const offer = { ratio: { newShares: 1, perHeld: 10 }, lowerings: new Map([['B', '4']]), marks: ENGLISH };
  const terms = { recordDate: '2024-01-01', issueDate: '2024-01-01' };
  const { state } = await register.run(
    service.issueToAll(service.allot(service.capTable(start, start.position), offer), terms),
  );
  const marksIn = (each) =>
    each.transactions.slice(2).map((entry) => service.describeRatioNow(each, entry, ENGLISH));
  expect(marksIn(state)).toEqual([undefined, undefined]);

  const [holding] = state.transactions;
  const corrected = { ...holding, quantity: 580 };
  expect(service.describeTouched(state, [holding], [corrected], ENGLISH)).toMatch(
    /the issue to all holders of 1 Jan 2024/,
  );
  expect(
    service.describeTouched(state, [], [{ date: '2024-01-01', toShareholderId: 'A', quantity: 1 }], ENGLISH),
  ).toBeUndefined();
  expect(service.describeTouched(state, state.transactions.slice(2), [], ENGLISH)).toBeUndefined();
  expect(marksIn((await register.run(service.editEntry(holding.id, corrected))).state)).toEqual([
    'The ratio now gives 58 shares, on 580 held.',
    undefined,
  ]);
});

import { registerToPasteInto } from '@/tests/pasting';
import { ENGLISH } from '@/tests/samples';

import { describeBatchRemoval, removeBatch } from './batchRemoval';

const NOTATION = { marks: ENGLISH, moment: () => 'today' };

test('removing a batch takes what it added, and says which updates stay', async () => {
  const { register, holders, holdings } = await registerToPasteInto({ holders: ['Ada'] });
  await holders('Name,Email,Shares,Date\nAda,ada@example.com,,\nBen,,5,2020-01-01')
    .update('email')
    .save(5, 1);
  const [{ id }] = register.current().batches;
  expect(describeBatchRemoval(register.current(), id, NOTATION).text).toContain(
    'The details that this paste updated stay as they are now: Ada · RN-1.',
  );
  await register.run(removeBatch(id));
  expect(holdings()).toEqual({ 'Ada RN-1': 0 });
  expect(register.current()).toMatchObject({ batches: [], shareholders: [{ email: 'ada@example.com' }] });
});

test('removing a history says that the opening balances which it replaced do not come back', async () => {
  const { register, holders, entries } = await registerToPasteInto();
  await holders('Name,Shares,Date\nAda,5,2020-01-01').save(5, 1);
  await entries('Date,To,Shares\n2019-01-01,Ada,5').answer('opening balances', 'Replace them').save(5, 1);
  const { id } = register.current().batches[1];
  expect(describeBatchRemoval(register.current(), id, NOTATION).text).toContain('do not come back');
});

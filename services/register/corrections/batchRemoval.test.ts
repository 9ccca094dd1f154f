import { registerToPasteInto } from '@/tests/pasting';

import { editEntry } from '../ledger/commands';

const HISTORY = 'Date,To,Shares\n2020-01-01,Ada,600\n2020-01-01,Ben,400';

test('opening shares stay opening shares once one is given a reference', async () => {
  const { register, holders, entries } = await registerToPasteInto();
  await holders('Name,Shares\nAda,600\nBen,400').answer('On what date', 'Today').save();
  const [entry] = register.current().transactions;
  await register.run(editEntry(entry.id, { ...entry, reference: 'Minute 1' }));
  expect(register.current().batches).toMatchObject([{ id: entry.batchId, kind: 'opening-balances' }]);
  expect(entries(HISTORY).plan().canSave).toBe(false);
});

test('a pasted list of allotments is not taken for opening shares', async () => {
  const { entries } = await registerToPasteInto();
  await entries(HISTORY).save();
  expect(entries('Date,To,Shares\n2019-01-01,Ada,5').plan().canSave).toBe(true);
});

import { finished, openList } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { company, ENGLISH } from '@/tests/samples';

import { editEntry } from '../ledger/commands';
import { planPaste, savePaste } from '../paste/plan';

const OPTIONS = { marks: ENGLISH, today: '2026-06-15', currency: 'USD' };
const HISTORY = 'Date,To,Shares\n2020-01-01,Ada,600\n2020-01-01,Ben,400';

function planOf(register, kind, text) {
  const list = openList(kind, text, OPTIONS).value;
  const paste = { kind, list, options: OPTIONS, openingDate: '2026-01-01', partyChoices: new Map() };
  return finished(planPaste(register.current(), paste));
}

test('opening shares stay opening shares once one is given a reference', async () => {
  const { register } = await openSample(company({ holders: [] }));
  await register.run(savePaste(planOf(register, 'holders', 'Name,Shares\nAda,600\nBen,400')));
  const [entry] = register.current().transactions;
  await register.run(editEntry(entry.id, { ...entry, reference: 'Minute 1' }));
  expect(register.current().batches).toMatchObject([{ id: entry.batchId, kind: 'opening-shares' }]);
  expect(planOf(register, 'entries', HISTORY).canSave).toBe(false);
});

test('a pasted list of allotments is not taken for opening shares', async () => {
  const { register } = await openSample(company({ holders: [] }));
  await register.run(savePaste(planOf(register, 'entries', HISTORY)));
  expect(planOf(register, 'entries', 'Date,To,Shares\n2019-01-01,Ada,5').canSave).toBe(true);
});

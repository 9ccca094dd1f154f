import { openRegister, salvageRegister, saveCapital, saveShareholder } from '@/services/register';

import { repositoryOn } from './fakeStorage';
import { samplePhone } from './openSample';
import { ENGLISH } from './samples';

const NOTATION = { marks: ENGLISH, moment: (at) => at.slice(0, 10) };

export const open = (storage, phone = samplePhone()) => openRegister(repositoryOn(storage), phone);
export const salvage = (repository, phone = samplePhone()) => salvageRegister(repository, phone, NOTATION);
export const idsOf = (records) => records.map(({ id }) => id).sort();

/** Goes on, entering the capital again if it was lost. Then restarts, saves a new holder and restarts again. */
export async function goOnAndReopen(salvaged, storage, capital, phone) {
  if (salvaged.sound.capital) await salvaged.goOn();
  else expect(await salvaged.awaitingCapital().run(saveCapital(capital))).toMatchObject({ ok: true });
  const after = Object.assign(storage.restarted(), { unreadable: storage.unreadable });
  const { register } = await open(after, phone);
  const saved = await register.run(saveShareholder({ name: 'New', registrationNumber: 'N-1' }));
  expect(saved).toMatchObject({ ok: true });
  const state = (await open(after.restarted(), phone)).register.current();
  return { after, state, newHolderId: saved.recordId };
}

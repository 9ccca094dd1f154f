import { openRegister, salvageRegister, saveCapital, saveShareholder } from '@/services/register';

import { repositoryOn } from './fakeStorage';
import { sampleEnvironment } from './openSample';
import { ENGLISH } from './samples';

const NOTATION = { marks: ENGLISH, moment: (at) => at.slice(0, 10) };

export const open = (storage, environment = sampleEnvironment()) =>
  openRegister(repositoryOn(storage), environment);
export const salvage = (repository, environment = sampleEnvironment()) =>
  salvageRegister(repository, environment, NOTATION);
export const idsOf = (records) => records.map(({ id }) => id).sort();

/** Goes on, entering the capital again if it was lost. Then restarts, saves a new holder and restarts again. */
export async function goOnAndReopen(salvaged, storage, capital, environment) {
  if (salvaged.sound.capital) await salvaged.goOn();
  else expect(await salvaged.awaitingCapital().run(saveCapital(capital))).toMatchObject({ ok: true });
  const after = Object.assign(storage.restarted(), { unreadable: storage.unreadable });
  const { register } = await open(after, environment);
  const saved = await register.run(saveShareholder({ name: 'New', registrationNumber: 'N-1' }));
  expect(saved).toMatchObject({ ok: true });
  const state = (await open(after.restarted(), environment)).register.current();
  return { after, state, newHolderId: saved.recordId };
}

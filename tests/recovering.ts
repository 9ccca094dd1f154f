import { openRegister, recoverRegister, saveCapital, saveShareholder } from '@/services/register';

import { repositoryOn } from './fakeStorage';
import { sampleEnvironment } from './openSample';
import { ENGLISH } from './samples';

export const NOTATION = { marks: ENGLISH, moment: (at) => at.slice(0, 10), day: (at) => at.slice(0, 10) };

export const open = (storage, environment = sampleEnvironment()) =>
  openRegister(repositoryOn(storage), environment);
export const recover = (repository, environment = sampleEnvironment()) =>
  recoverRegister(repository, environment, NOTATION);
export const idsOf = (records) => records.map(({ id }) => id).sort();
export const allEntriesOf = ({ transactions, waiting }) => [...transactions, ...waiting];

/** Accepts the loss on a damaged phone, and opens the register after a restart. */
export async function afterLoss(storage, environment = sampleEnvironment()) {
  const recovery = await recover(repositoryOn(storage), environment);
  await recovery.acceptDataLoss();
  const after = Object.assign(storage.restarted(), { unreadable: storage.unreadable });
  return { recovery, after, ...(await open(after, environment)) };
}

/** Then enters the capital again if it was lost, saves a new holder and restarts again. */
export async function afterLossAndSave(storage, capital, environment = sampleEnvironment()) {
  const { after, register } = await afterLoss(storage, environment);
  if (!register.current().capital) await register.run(saveCapital(capital));
  const saved = await register.run(saveShareholder({ name: 'New', registrationNumber: 'N-1' }));
  expect(saved).toMatchObject({ ok: true });
  const state = (await open(after.restarted(), environment)).register.current();
  return { after, state, newHolderId: saved.recordId };
}

export const placeholdersIn = ({ shareholders }) =>
  shareholders.filter(({ notes }) => notes?.includes('was lost'));

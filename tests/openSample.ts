import { openRegister } from '@/services/register';
import { createMemoryRepository } from '@/services/storage/memoryRepository';

import { saveAll } from './fakeStorage';

export function sampleEnvironment() {
  let ids = 0;
  return {
    now: () => new Date(2026, 5, 15, 12),
    today: () => '2026-06-15',
    newId: () => `new${++ids}`,
    compareNames: new Intl.Collator('en').compare,
  };
}

/** Opens a register of these collections, in memory. */
export async function openSample(collections) {
  const repository = await saveAll(createMemoryRepository(), collections);
  return { repository, ...(await openRegister(repository, sampleEnvironment())) };
}

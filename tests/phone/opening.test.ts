import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryRepository } from '@/services/storage';
import { saveAll } from '@/tests/fakeStorage';
import { user } from '@/tests/phoneUser';
import { company, issue } from '@/tests/samples';

test('a failed read names the collection and writes nothing, and Retry opens the register', async () => {
  await user.starts(company({ entries: [issue('2024-01-01', 'A', 5)] }));
  const keys = ['register/transactions', 'register/transactions/spare'];
  const values = keys.map((key) => AsyncStorage.disk.get(key));
  keys.forEach((key) => AsyncStorage.disk.delete(key));
  await user.restarts();
  await user.sees('The transactions could not be read');
  expect(AsyncStorage.writes).toBe(0);
  AsyncStorage.disk.set(keys[1], values[1]);
  await user.taps('Retry');
  await user.seesTitles(['A']);
});

test('opening shows its progress', async () => {
  const load = async (collection) => (collection === 'transactions' ? new Promise(() => {}) : []);
  await user.starts({}, { repository: { load } });
  await user.sees('Opening the register…');
});

test('the space used shows once it has passed half of the limit', async () => {
  const stored = await saveAll(createMemoryRepository(), company());
  await user.starts({}, { repository: { ...stored, spaceUsed: async () => 80_000_001 } });
  await user.taps('Capital Settings');
  await user.seesFacts({ 'Space used': '81 of 160 MB' });
});

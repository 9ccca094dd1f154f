import { createMemoryRepository } from '@/services/storage';
import { saveAll } from '@/tests/fakeStorage';
import { capital } from '@/tests/journeys/capital';
import { user } from '@/tests/phoneUser';
import { company } from '@/tests/samples';

test.each(Object.entries(capital))('%s', (_name, journey) => journey(user));

test('the space used shows once it has passed half of the limit', async () => {
  const stored = await saveAll(createMemoryRepository(), company());
  await user.starts({}, { repository: { ...stored, spaceUsed: async () => 80_000_001 } });
  await user.taps('Capital Settings');
  await user.seesFacts({ 'Space used': '81 of 160 MB' });
});

import { randomUUID } from 'node:crypto';

import { diskWith, FakeStorage, repositoryOn } from '@/tests/fakeStorage';
import { sampleEnvironment } from '@/tests/openSample';
import { company, times } from '@/tests/samples';

import { addEntries, deleteEntry, openRegister, saveShareholder } from '.';

// The log outgrows what is deleted, and a register of this size has few spares to borrow.
test.each([
  [180, false],
  [280, true],
])(
  'a full store of %i entries can be emptied one by one (writes in place: %s)',
  async (count, replacesInPlace) => {
    const storage = new FakeStorage(await diskWith(company({ holders: [] })));
    const { register } = await openRegister(repositoryOn(storage), {
      ...sampleEnvironment(),
      newId: randomUUID,
    });
    const { recordId } = await register.run(saveShareholder({ name: 'A', registrationNumber: '1' }));
    const entry = { type: 'issue', date: '2024-01-01', toShareholderId: recordId, quantity: 1 };
    await register.run(addEntries(times(count, () => entry)));
    Object.assign(storage, { capacity: storage.used, replacesInPlace });

    for (const { id } of register.current().transactions)
      await register.run(deleteEntry(id), 'Entered twice');
    expect(await repositoryOn(storage.restarted()).load('transactions')).toHaveLength(0);
  },
);

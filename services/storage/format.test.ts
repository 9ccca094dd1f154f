import { editEntry, openRegister } from '@/services/register';
import { FakeStorage, repositoryOn } from '@/tests/fakeStorage';
import { samplePhone } from '@/tests/openSample';

// The keys and values of a phone. Never edit or regenerate it: it stands for users' stored registers.
import format1 from './fixtures/format-1.json';

test('a stored register of format 1 opens whole', async () => {
  const storage = new FakeStorage(Object.entries(format1));
  const { register } = await openRegister(repositoryOn(storage), samplePhone());
  const { capital, shareholders, transactions, distributions, position } = register.current();

  expect(capital).toMatchObject({
    companyName: 'Alder Mill',
    currency: 'EUR',
    authorizedCapital: '50000',
    parValue: '0.5',
  });
  expect(shareholders).toMatchObject([
    {
      name: 'Jörg Müller',
      registrationNumber: 'RN-1',
      email: 'j@müller.de',
      notes: 'Founder',
      archived: false,
    },
    { name: 'Noor', archived: true },
    { name: '𠮷田 太郎' },
  ]);
  expect(transactions).toHaveLength(223);
  expect(transactions[0]).toMatchObject({
    date: '1965-03-01',
    pricePerShare: '12.5',
    priceCurrency: 'EUR',
    reference: 'Minute 1',
  });
  expect(position).toMatchObject({ issued: 1050, treasury: 50 });
  expect(shareholders.map(({ id }) => position.balances.get(id))).toEqual([780, 0, 220]);
  expect(distributions).toMatchObject([
    {
      pool: '100',
      note: 'Final',
      lines: [{ amountMinor: 7429 }, { amountMinor: 2095 }, { amountMinor: 476 }],
    },
  ]);
  expect(storage.writes).toBe(0);
});

test('a stored register of format 1 takes a change, and loses nothing else', async () => {
  const storage = new FakeStorage(Object.entries(format1));
  const { register } = await openRegister(repositoryOn(storage), samplePhone());
  const before = register.current();
  const [first, ...rest] = before.transactions;
  await register.run(editEntry(first.id, { ...first, reference: 'Minute 2' }));

  const after = (await openRegister(repositoryOn(storage.restarted()), samplePhone())).register.current();
  expect(after.transactions).toEqual([{ ...first, reference: 'Minute 2' }, ...rest]);
  for (const name of ['capital', 'shareholders', 'distributions', 'position'])
    expect(after[name]).toEqual(before[name]);
});

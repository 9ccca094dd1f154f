// lists.json is model-labelled. `check` is the two figures that the user types, and `asks` what must be settled.
import { openRegister } from '@/services/register';
import { createMemoryRepository } from '@/services/storage/memoryRepository';
import { saveAll } from '@/tests/fakeStorage';
import { sampleEnvironment } from '@/tests/openSample';
import { pasteInto } from '@/tests/pasting';
import { company, ENGLISH } from '@/tests/samples';

import lists from './lists.json';

const TODAY = '2027-01-01';
const byCheck = (paste, check) => paste.takeCause(...check);
const answering = (words, choice) => (paste) => paste.answer(words, choice);
const asTreasury = answering('company itself', 'The company');
const asSame = answering('very like', 'The same shareholder');

/** What the user does for each paste of a list, where the presets are not enough. */
const STEPS = {
  'one row for each investment': [answering('several rows', 'Add the rows up')],
  'investments as transactions, with a longer heading for the date': [
    (paste) => paste.set('one name', 'Issue'),
  ],
  'certificates, one cancelled': [byCheck],
  'two classes': [byCheck],
  'a total under an unknown label': [byCheck],
  'further tables beneath the total': [(paste) => paste.untick(6, 7, 8, 10, 11)],
  'treasury in a list of holders': [asTreasury],
  'the company among its holders': [asTreasury],
  'a company and its contact': [(paste) => paste.set('held by', 'The company')],
  'a running balance, pasted as holders': [answering('several rows', 'The latest row counts')],
  'the history, then the holders': [, answering('same names', 'Yes, take the list’s numbers')],
  'a member number beside one party': [
    ,
    (paste) =>
      paste.answer('another name', 'The same shareholder').answer('More than one', 'A new shareholder'),
  ],
  'numbers that no one has': [
    ,
    (paste) =>
      paste
        .answer('this number', 'named Cy Young', 'RN-3')
        .answer('this number', 'named Ben Ames', 'RN-2')
        .answer('opening balances', 'Add it on top'),
    answering('opening balances', 'Add it on top'),
  ],
  'ditto marks': [(paste) => paste.mend(3, { 1: '1 Mill Lane' }).mend(4, { 1: '1 Mill Lane' })],
  'an unquoted comma that fills an empty last cell': [(paste) => paste.mend(2, { 2: '10,000', 3: '' })],
  'a sale from treasury': [(paste) => asTreasury(paste).untick(4)],
  'one party and signed quantities': [(paste) => paste.set('name means', 'Issue').set('minus', 'Buyback')],
  'a stale subtotal under a plain label': [byCheck],
  // Either of two rows of 60 shares would explain these, so Check names both and mends neither.
  'a holder whose shares passed on, in words of the list’s own': [(paste) => paste.untick(3)],
  'joint holders on two rows': [(paste) => paste.untick(4)],
  'first and further subscriptions': [byCheck],
  'a second certificate on a row with no name': [(paste) => paste.join()],
  'a column for each year': [(paste) => paste.column('2025', 'shares').set('held on', '2025-12-31')],
  'a name misspelt once': [asSame],
  'a name shortened to an initial': [asSame],
  'a total that skipped a cell of text': [(paste) => paste.untick(5).mend(3, { 1: '35' })],
  'today’s holdings with joining dates, then the history behind them': [
    ,
    answering('opening balances', 'Replace them'),
  ],
};

test.each(lists)(
  '$name',
  async ({ name, company: companyName, pastes, asks, holdings, treasury = 0, numbers }) => {
    const repository = await saveAll(
      createMemoryRepository(),
      company({ holders: [], capital: { companyName } }),
    );
    const { register } = await openRegister(repository, { ...sampleEnvironment(), today: () => TODAY });
    if (!asks) expect(STEPS[name]).toBeUndefined();

    for (const [place, { kind, text, check }] of pastes.entries()) {
      const paste = pasteInto(register, kind, text, ENGLISH, TODAY);
      const step = STEPS[name]?.[place];
      // Next and the two true figures never save a list that needs more.
      if (step) expect(paste.canSave(...check)).toBe(false);
      step?.(paste, check);
      await paste.save(...check);
    }

    const { shareholders, position } = register.current();
    const real = shareholders.filter(({ isStandIn }) => !isStandIn);
    const table = real
      .map((holder) => [holder.name, position.balances.get(holder.id)])
      .filter(([, held]) => held);
    expect([table.sort(), position.treasury]).toEqual([holdings.slice().sort(), treasury]);
    if (numbers) expect(real.map(({ registrationNumber }) => registrationNumber)).toEqual(numbers);
  },
);

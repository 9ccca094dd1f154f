import { openList, withRest } from '@/services/rules';
import { registerToPasteInto } from '@/tests/pasting';
import { ENGLISH, issue, times } from '@/tests/samples';

import { addEntry } from '../ledger/commands';
import { savePaste } from './save';
import { describeAuthorizedNeeded, describeCheck } from './wording';

import { removeBatch } from '..';

const onOneDate = (paste, date = '2026-01-01') => paste.answer('On what date', { date });

describe('new holders', () => {
  test('shares are issued on the row’s date or the one that is asked for, as one batch that can be removed', async () => {
    const { register, holders } = await registerToPasteInto();
    const paste = holders(
      'Name,Number,Town,Shares,Date,Price\nAda,7,Alder,5,2019-04-03,1.50\nBen,8,,6,,\nCy,9,,0,,',
    );
    const asked = ['On what date were the opening shares held? 1 row without a date'];
    expect(paste.asks()).toEqual(asked);
    expect(paste.result()).toEqual([
      'Cap table afterwards',
      'Ben | No. 8 · new | 0 → 6',
      'Ada | No. 7 · new | 0 → 5',
      'Cy | No. 9 · new | 0',
    ]);
    expect(onOneDate(paste, '2026-06-16').asks()).toEqual(asked);
    await onOneDate(paste).save();
    const { shareholders, transactions } = register.current();
    expect(shareholders).toMatchObject([{ name: 'Ada', address: 'Alder' }, { name: 'Ben' }, { name: 'Cy' }]);
    expect(shareholders[0]).not.toHaveProperty('party');
    expect(transactions).toMatchObject([
      { type: 'issue', date: '2019-04-03', quantity: 5, pricePerShare: '1.5', priceCurrency: 'USD' },
      { type: 'issue', date: '2026-01-01', quantity: 6 },
    ]);
    await register.run(removeBatch(transactions[0].batchId));
    expect(register.current()).toMatchObject({ shareholders: [], transactions: [] });
  });

  test.each([
    [[], 'Name\nX\nY', ['1', '2']],
    [['A', 'B'], 'Name\nX\nY', ['RN-3', 'RN-4']],
    [['A'], 'Name,Number\nX,\nY,M-098/24\nZ,\nW,M-007/24', ['M-099/24', 'M-100/24']],
    [[{ name: 'A', registrationNumber: 'FOUNDER' }], 'Name\nX', ['1']],
  ])('beside %j, %j is offered %j', async (stored, text, numbers) => {
    const { holders } = await registerToPasteInto({ holders: stored });
    expect(holders(text).plan().offeredNumbers).toEqual(numbers);
  });

  test('a holder’s second certificate is a second issue, once the user says so', async () => {
    const { holders, holdings } = await registerToPasteInto();
    await onOneDate(
      holders('Name,Number,Shares\nAda,1,5\nAda,1,6').answer('several rows', 'One holder: add the rows up'),
    ).save();
    expect(holdings()).toEqual({ 'Ada 1': 11 });
  });

  test('one repeated name can be one holder while another is two, and an answer can be changed', async () => {
    const { holders, capTable } = await registerToPasteInto();
    const paste = holders('Name,Shares\nAda,50\nSam,7\nAda,6\nSam,9').answer(
      'several rows',
      'One holder: add the rows up',
    );
    await onOneDate(paste.answer('several rows', 'Different holders', 'Sam')).save();
    expect(capTable()).toEqual([
      ['Ada', 56],
      ['Sam', 7],
      ['Sam', 9],
    ]);
  });

  test('answering one question about a row leaves its others open', async () => {
    const { holders } = await registerToPasteInto();
    const paste = holders('Name,Shares,Notes\nAda,5,\nBen,6,\nTreasury,11,cancelled').answer(
      'a total',
      'Not a total',
    );
    expect(paste.answer('Does this row count', 'Count').asks()).toEqual([
      expect.stringMatching(/treasury\?/),
      expect.stringMatching(/^On what date/),
    ]);
  });

  test('treasury is an issue and a buyback of one archived holder, and is only checked the second time', async () => {
    const { register, holders } = await registerToPasteInto();
    const paste = (shares) =>
      holders(`Name,Shares\nAda,60\nTreasury,${shares}`).answer('treasury', 'Treasury');
    await onOneDate(paste(9)).save();
    expect(register.current()).toMatchObject({
      shareholders: [{ name: 'Ada' }, { name: 'Former holders', archived: true }],
      transactions: [{ quantity: 60 }, { type: 'issue', quantity: 9 }, { type: 'buyback', quantity: 9 }],
    });
    expect(paste(9).plan()).toMatchObject({ isSettled: true, canSave: false });
    expect(paste(12).result()).toContain('Treasury | 9 in the register, 12 in the list');
  });

  test('too few authorized shares are said with the figure needed', async () => {
    const { holders } = await registerToPasteInto({
      holders: ['A'],
      capital: { authorizedCapital: '50', parValue: '0.5' },
      entries: [issue('2020-01-01', 'A', 40)],
    });
    expect(onOneDate(holders('Name,Shares\nX,60')).plan().canSave).toBe(true);
    const plan = onOneDate(holders('Name,Shares\nX,60\nY,1200')).plan();
    expect(plan.canSave).toBe(false);
    expect(describeAuthorizedNeeded(plan)).toBe(
      'This needs 1,300 authorized shares, an authorized capital of USD 650.00. The company has 100.',
    );
  });

  test('a preview of a register that has changed since is not saved', async () => {
    const { register, holders } = await registerToPasteInto({ holders: ['A'] });
    const plan = holders('Name\nX').plan();
    await register.run(addEntry({ type: 'issue', date: '2020-01-01', toShareholderId: 'A', quantity: 1 }));
    expect(await register.run(savePaste(plan))).toMatchObject({ refusal: { rule: 'stale-preview' } });
  });
});

describe('who a row is', () => {
  test('a number that belongs to another name holds the save back, and a new holder does not get it', async () => {
    const { register, holders, holdings } = await registerToPasteInto({ holders: ['A'] });
    const paste = holders('Name,Number\nZed,rn-1\nYan,RN-5');
    expect(paste.asks()).toEqual([
      expect.stringMatching(/another name\? Row 2: Zed \(rn-1\) \| Known as A \(RN-1\)$/),
    ]);
    expect(await register.run(savePaste(paste.plan()))).toMatchObject({ ok: false });
    await paste.answer('another name', 'A new shareholder').save();
    expect(holdings()).toEqual({ 'A RN-1': 0, 'Yan RN-5': 0, 'Zed RN-6': 0 });
  });

  test('a holder who takes the list’s name or number keeps the former one', async () => {
    const { register, holders } = await registerToPasteInto({ holders: ['A', 'B'] });
    const paste = holders('Name,Folio\nZed,RN-1\nB,M-2').answer(
      'another name',
      'The same, and takes this name',
    );
    await paste.answer('another number', 'The same, and takes this number').save();
    expect(register.current().shareholders).toMatchObject([
      { id: 'B', registrationNumber: 'M-2', formerNumbers: ['RN-2'] },
      { id: 'A', name: 'Zed', formerNames: ['A'] },
    ]);
  });

  test('two rows that the list tells apart are not offered as one holder', async () => {
    const { holders } = await registerToPasteInto({ holders: ['Sam'] });
    expect(holders('Name,Folio\nSam,M-1\nSam,M-2').asks()).toEqual([
      'Who is this? Row 2: Sam (M-1)',
      'Who is this? Row 3: Sam (M-2)',
    ]);
    expect(holders('Name\nSam\nSam').answer('several rows', 'Different holders').asks()).toHaveLength(2);
  });

  test('after a history, a list with its names turned round or its own numbers does not double the company', async () => {
    const { holders, entries } = await registerToPasteInto();
    await entries('Date,To,Shares\n2020-01-01,Ada Okafor,60\n2020-01-01,Ben Ames,40').save();
    for (const paste of [
      holders('Name\tShares\nOkafor, Ada\t60\nAmes, Ben\t40').answer('nearly the same', 'The same holder'),
      holders('Name,Folio,Shares\nAda Okafor,2,60\nBen Ames,1,40').answer('or of the name', 'Go by the name'),
    ]) {
      expect(describeCheck(paste.plan())).toMatchObject({ agrees: true });
    }
  });
});

describe('a newer sheet', () => {
  const STORED = {
    holders: [{ name: 'Ada', address: '1 Mill Lane', email: 'ada@example.com' }, 'Ben', 'Cy', 'Di'],
    entries: [issue('2020-01-01', 'Ada', 60), issue('2020-01-01', 'Ben', 40), issue('2020-01-01', 'Cy', 5)],
  };

  test('shows old and new, erases nothing, and updates as one logged change', async () => {
    const { register, holders } = await registerToPasteInto(STORED);
    const paste = holders('Name,Address,Email\nAda,2 High St,\nBen,,ben@example.com\nCy,,');
    expect(paste.asks().map((each) => each.split('? ')[1])).toEqual([
      'Ada (RN-1) | Address: 1 Mill Lane → 2 High St',
      'Ben (RN-2) | Email: none → ben@example.com',
    ]);
    expect(paste.answer('Update', 'Keep the old details').plan().canSave).toBe(false);
    const before = register.current();
    await paste.answer('Update', 'Update').save();
    const { shareholders, corrections, batches, transactions } = register.current();
    expect(shareholders.slice(0, 2)).toMatchObject([
      { address: '2 High St', email: 'ada@example.com' },
      { email: 'ben@example.com' },
    ]);
    expect(corrections).toMatchObject([{ before: { address: '1 Mill Lane' } }, { at: corrections[0].at }]);
    expect([batches, transactions]).toEqual([[], before.transactions]);
  });

  test('lists each holding that differs and each holder who is missing, and changes none', async () => {
    const { holders } = await registerToPasteInto(STORED);
    const paste = holders('Name,Shares\nAda,61\nBen,0');
    expect(paste.result().slice(0, 5)).toEqual([
      'Holdings that differ',
      'Ada | RN-1 | 60 in the register, 61 in the list',
      'Ben | RN-2 | 40 in the register, 0 in the list',
      'Missing from the list',
      'Cy | RN-3 | 5 in the register',
    ]);
    expect(paste.plan()).toMatchObject({ isSettled: true, canSave: false });
  });

  test.each([
    ['Ada,60\nBen,40\nCy,5\nDi,', 'The list and the register agree on every holding.'],
    ['Ada,60\nBen,40\nCy,five', '1 row could not be checked.'],
    ['Ada,60\nBen,40', 'The list lacks 1 current holder.'],
    ['Eve,60', 'The list has none of the register’s current holders, so its shares come on top of theirs.'],
  ])('of %j says %j', async (rows, text) => {
    const { holders } = await registerToPasteInto(STORED);
    expect(describeCheck(holders(`Name,Shares\n${rows}`).plan()).text).toBe(text);
  });

  test.each([
    ['who may have bought from another', 'Ada,60,\nBen,10,\nCy,5,\nEve,30,2021-01-01'],
    ['who may be a missing holder', 'Ada,60,\nCy,5,\nEve,40,2021-01-01'],
    ['with just the shares that are outstanding', 'Eve,105,2021-01-01'],
  ])('issues nothing unasked to a new name %s', async (_who, rows) => {
    const { holders, holdings } = await registerToPasteInto(STORED);
    const paste = holders(`Name,Shares,Date\n${rows}`);
    expect(paste.plan().canSave).toBe(false);
    expect(paste.answer('on top of', 'Issue the shares').plan().changes.entries).toHaveLength(1);
    await paste.answer('on top of', 'Add the holders alone').save();
    expect(holdings()['Eve RN-5']).toBe(0);
  });

  test('can give opening shares to a holder who has no entries', async () => {
    const { holders, holdings } = await registerToPasteInto(STORED);
    const paste = holders('Name,Shares\nDi,8');
    expect(paste.answer('Give opening', 'Give none').result()).toContain(
      'Di | RN-4 | 0 in the register, 8 in the list',
    );
    await onOneDate(paste.answer('Give opening', 'Give the listed shares')).save();
    expect(holdings()['Di RN-4']).toBe(8);
  });

  test('does not ask again for mends to rows that the register has', async () => {
    const { holders } = await registerToPasteInto();
    const text = 'Name,Email,Shares,Date\nAda,ada@,ten,April 2019\nBen,ben@,,';
    await holders(text).mend(2, { 1: '', 2: '10', 3: '2019-04-01' }).mend(3, { 1: '' }).save();
    expect(holders(text).plan()).toMatchObject({ isSettled: true, canSave: false });
  });
});

describe('a list that the clipboard cut', () => {
  const rows = times(600, (i) => `Member ${i}\tM-${i}\t2019-01-14\t${2000 + i}`);
  const whole = ['Name\tFolio\tDate\tShares', ...rows].join('\n');
  const cut = whole.slice(0, whole.indexOf('\t2559') + 3);

  test('is asked about with its last row, and is whole once the rest is joined on', async () => {
    const { holders, capTable } = await registerToPasteInto({ capital: { authorizedCapital: '2000000' } });
    const paste = holders(cut);
    expect(paste.asks()).toEqual([
      'Is this the last row of your list? Row 561: Member 559 · M-559 · 2019-01-14 · 25',
    ]);
    paste.change((list) => withRest(list, rows.slice(550).join('\n'), ENGLISH).value);
    expect(paste.asks()).toEqual([expect.stringMatching(/Row 601: Member 599/)]);
    await paste.answer('last row', 'Yes, it is the last').save();
    expect(capTable()).toEqual(times(600, (i) => [`Member ${i}`, 2000 + i]).sort());
  });

  test('is not joined to a rest that leaves a gap', () => {
    const list = openList('holders', cut, ENGLISH).value;
    expect(withRest(list, rows.slice(561).join('\n'), ENGLISH).message).toMatch(
      /does not go on from row 560/,
    );
  });

  test('is not suspected where a total agrees, but is after a subtotal', async () => {
    const { holders } = await registerToPasteInto();
    expect(holders(`${whole}\nTotal\t\t\t1379700`).asks()).toEqual([]);
    expect(holders(`${whole}\nSubtotal\t\t\t1379700`).asks()).toHaveLength(1);
  });
});

test('subtotals that stand above their groups are asked about', async () => {
  const { holders, capTable } = await registerToPasteInto();
  const rows = 'Name,Shares\nNorth,70\nAnn Wu,40\nBo Diaz,30\nSouth,15\nCy Kent,9\nDi Lam,6\nTotal,85';
  await holders(rows).answer('Is this row a total?', 'A total').answer('On what date', 'Today').save();
  expect(Object.fromEntries(capTable())).toEqual({ 'Ann Wu': 40, 'Bo Diaz': 30, 'Cy Kent': 9, 'Di Lam': 6 });
});

test('a holder who equals the one other that counts is no total', async () => {
  const { holders } = await registerToPasteInto();
  const paste = holders('Name,Shares,Status\nAnn Wu,50,Active\nCy Kent,20,Cancelled\nBo Diaz,50,Active');
  paste.answer('going by', 'Count', '“Active”').answer('going by', 'Leave out', '“Cancelled”');
  expect(paste.answer('On what date', 'Today').asks()).toEqual([]);
});

test.each([
  ['Name,Shares,Notes\nAnn Wu,9,Replaced by cert 3', 'Does this row count?'],
  ['Name,Shares,Notes\nAnn Wu,9,not yet converted', 'Does this row count?'],
  ['Name,Shares\nFounders,9', 'Is this a shareholder?'],
  ['Name,Shares\nUnissued,9', 'Is this a shareholder?'],
  ['Name,Shares\nActions autodétenues,9', 'own treasury?'],
  ['Name;Vorname;Shares\nRoth;Ute;9\nLang;Kai;4', 'Is “Vorname” the column for “First name”?'],
  ['Name,Shares,Price (cents)\nAnn Wu,9,150', 'Nothing is converted'],
])('%j is held back with “%s”', async (text, words) => {
  const asked = (await registerToPasteInto()).holders(text).open();
  expect(asked.map((question) => `${question.text} ${question.advice}`).join()).toContain(words);
});

import { readSheet } from '@/services/rules';
import { registerToPasteInto } from '@/tests/pasting';
import { GERMAN, issue, times } from '@/tests/samples';

import { addEntry, editEntry } from '../ledger/commands';
import { isJoiningDateKnown } from '../ledger/openingBalances';
import { savePaste } from './save';
import { describeAuthorizedNeeded } from './wording';

const dated = (paste) => paste.set('These shares were', '2026-01-01');

describe('new holders', () => {
  test('shares take the row’s date or the list’s, which has no default, and are opening balances', async () => {
    const { register, holders } = await registerToPasteInto();
    const paste = holders(
      'Name,Number,Town,Shares,Date,Price\nAda,7,Alder,5,2019-04-03,1.50\nBen,8,,6,,\nCy,9,,0,,',
    );
    expect(paste.asks()).toEqual(['These shares were held on']);
    expect(dated(paste).lines()).toEqual([
      'Cy | No. 9 · new | 0',
      'Ada | No. 7 · new | 5',
      'Ben | No. 8 · new | 6',
    ]);
    await paste.save(11, 2);
    const state = register.current();
    expect(state).toMatchObject({
      shareholders: [{ name: 'Ada', address: 'Alder' }, { name: 'Ben' }, { name: 'Cy' }],
      transactions: [
        { type: 'issue', date: '2019-04-03', quantity: 5, pricePerShare: '1.5', priceCurrency: 'USD' },
        { type: 'issue', date: '2026-01-01', quantity: 6 },
      ],
      batches: [{ kind: 'opening-balances', heldOn: '2026-01-01' }],
    });
    expect(state.transactions.map((entry) => isJoiningDateKnown(state, entry))).toEqual([true, false]);

    // Correcting a date does not turn it into a day of joining.
    const [, undated] = state.transactions;
    const { state: next } = await register.run(editEntry(undated.id, { ...undated, date: '2025-12-31' }));
    expect(next.transactions.map((entry) => isJoiningDateKnown(next, entry))).toEqual([true, false]);
  });

  test.each([
    [[issue('2020-01-01', 'A', 1)], undefined, 'pasted-issues'],
    [[issue('2020-01-01', 'A', 1)], 'Opening balances', 'opening-balances'],
    [[], 'New issues', 'pasted-issues'],
  ])('in a ledger of %j, with the setting %j, they are %s', async (entries, choice, kind) => {
    const { register, holders } = await registerToPasteInto({ holders: ['A'], entries });
    const paste = holders('Name,Shares,Date\nZed,5,2021-01-01');
    await (choice ? paste.set('These shares are', choice) : paste).save();
    expect(register.current().batches).toMatchObject([{ kind }]);
  });

  test.each([
    [[], 'Name\nX\nY', { 'X 1': 0, 'Y 2': 0 }],
    [['A'], 'Name\nX', { 'A RN-1': 0, 'X RN-2': 0 }],
    [[], 'Name,Number\nX,\nY,M-098/24\nW,M-007/24', { 'X M-099/24': 0, 'Y M-098/24': 0, 'W M-007/24': 0 }],
    [[], 'Name,Number,Status\nX,,\nY,8,Pending', { 'X 9': 0 }],
  ])('beside %j, %j is numbered once it is said to have no shares', async (stored, text, expected) => {
    const { holders, holdings } = await registerToPasteInto({ holders: stored });
    expect(holders(text).asks()).toEqual(['No column is set to Shares']);
    await holders(text).set('No column', 'This list has no shares').save();
    expect(holdings()).toEqual(expected);
  });

  test('one repeated name can be one holder while another is two, and an answer can be changed', async () => {
    const { register, holders, holdings } = await registerToPasteInto();
    const paste = holders('Name,Cert,Shares\nAda,1,50\nSam,2,7\nAda,3,6\nSam,4,9');
    await dated(
      paste.answer('one name', 'Add the rows up').answer('one name', 'Different people', 'Sam'),
    ).save(72, 3);
    expect(holdings()).toEqual({ 'Ada 1': 56, 'Sam 2': 7, 'Sam 3': 9 });
    expect(register.current().shareholders[0].notes).toBe('Cert: 1\nCert: 3');
  });

  test('numbers tell namesakes apart, a row without one is asked about, and one number is for one name', async () => {
    const { holders } = await registerToPasteInto();
    const asks = (rows) => dated(holders(`Name,Folio,Shares\n${rows}`)).asks();
    expect(asks('Sam,1,5\nSam,2,5\nJan Ames,,1\nJon Ames,,1')).toEqual([]);
    expect(asks('Sam,1,5\nSam,,5')).toEqual(['What do several rows of one name mean? Sam · No. 1']);
    expect(asks('Sam,1,5\nSam,1,5')).toEqual(['What do several rows of one shareholder mean? Sam · No. 1']);
    expect(asks('Sam,1,5\nAda,1,5')).toEqual(['Row 3: Row 2 has this registration number too']);
  });

  test('treasury is an issue and a buyback of a stand-in, and is only checked the second time', async () => {
    const { register, holders } = await registerToPasteInto();
    const paste = (shares) =>
      holders(`Name,Shares\nAda,60\nTreasury,${shares}`).answer('itself', 'The company');
    expect(dated(paste(9)).lines()).toEqual(['Ada | No. 1 · new | 60', 'Treasury | 0 → 9']);
    await dated(paste(9)).save(60, 1);
    expect(register.current()).toMatchObject({
      shareholders: [{ name: 'Ada' }, { name: 'Former holders', archived: true, isStandIn: true }],
      transactions: [{ quantity: 60 }, { type: 'issue', quantity: 9 }, { type: 'buyback', quantity: 9 }],
      corrections: [],
    });
    expect(paste(9).lines()).toEqual([]);
    expect(paste(12).lines()).toEqual(['Treasury | 9 in the register, 12 in the list']);
  });

  test('too few authorized shares are said with the figure needed', async () => {
    const { holders } = await registerToPasteInto({ capital: { authorizedCapital: '50', parValue: '0.5' } });
    expect(dated(holders('Name,Shares\nX,100')).canSave(100, 1)).toBe(true);
    const paste = dated(holders('Name,Shares\nX,100\nY,1200'));
    expect(paste.canSave(1300, 2)).toBe(false);
    expect(describeAuthorizedNeeded(paste.plan())).toBe(
      'This needs 1,300 authorized shares, a capital of USD 650.00.',
    );
  });

  test('nothing is saved with other figures, or into a register that has changed since', async () => {
    const { register, holders } = await registerToPasteInto({ holders: ['A'] });
    const plan = dated(holders('Name,Shares\nX,5')).plan();
    const refused = { refusal: { rule: 'stale-preview' } };
    for (const typed of [undefined, { shares: 6, holders: 1 }, { shares: 5, holders: 2 }])
      expect(await register.run(savePaste(plan, typed))).toMatchObject(refused);
    await register.run(addEntry({ type: 'issue', date: '2020-01-01', toShareholderId: 'A', quantity: 1 }));
    expect(await register.run(savePaste(plan, { shares: 5, holders: 1 }))).toMatchObject(refused);
  });
});

describe('settings', () => {
  test.each([
    ['Name;Shares;Date\nAda;1.200;2020-01-01', 'Numbers are written', '1.234,56', { quantity: 1200 }],
    ['Name,Shares,Date\nAda,5,03/04/2019', 'Dates are written', 'Month first', { date: '2019-03-04' }],
    [
      'Name,Shares,Price paid,Date\nAda,8,10,2020-01-01',
      'The price is for',
      'One share',
      { pricePerShare: '10' },
    ],
    [
      'Name,Shares,Price paid,Date\nAda,8,10,2020-01-01',
      'The price is for',
      'All the row’s shares',
      { pricePerShare: '1.25' },
    ],
  ])('%j waits for “%s”, and takes %s', async (text, setting, choice, entry) => {
    const { register, holders } = await registerToPasteInto();
    expect(holders(text).asks()).toEqual([setting]);
    await holders(text).set(setting, choice).save();
    expect(register.current().transactions).toMatchObject([entry]);
  });

  test('a nominal value is divided by par exactly, in the phone’s marks', async () => {
    const { holders } = await registerToPasteInto({ capital: { parValue: '0.1' } }, GERMAN);
    expect(dated(holders('Name;Share capital\nAda;0,30')).canSave(3, 1)).toBe(true);
    expect(holders('Name;Share capital\nAda;0,35').asks()).toEqual([expect.stringMatching(/not a multiple/)]);
  });
});

describe('after a history', () => {
  const HISTORY =
    'Date,From,To,Shares\n2020-01-01,,Ada Okafor,60\n2020-01-01,,Ben Ames,40\n2020-01-02,,Cy Young,5\n2020-02-01,Cy Young,Ada Okafor,5';

  test('holders take the list’s numbers in one tap, even those that the app gave to others', async () => {
    const { register, holders, entries, holdings } = await registerToPasteInto();
    await entries(HISTORY).save(105, 2);
    const paste = holders('Name,Folio,Shares\nAda Okafor,3,65\nBen Ames,1,40\nDi Marsh,2,0');
    await paste.answer('same names', 'Yes, take the list’s numbers').save();
    expect(holdings()).toEqual({ 'Ada Okafor 3': 65, 'Ben Ames 1': 40, 'Cy Young 4': 0, 'Di Marsh 2': 0 });
    expect(register.current().shareholders.flatMap(({ formerNumbers = [] }) => formerNumbers)).toEqual([]);
    expect(holders('Folio,Town\n1,Alder\n2,Birch\n3,Cedar').asks()).toEqual([]);
  });

  test('or keep their own, and a newcomer then gets a free one', async () => {
    const { holders, entries, holdings } = await registerToPasteInto();
    await entries(HISTORY).save(105, 2);
    const paste = holders('Name,Folio,Shares\nAda Okafor,2,65\nDi Marsh,1,0');
    await paste.answer('same names', 'Yes, keep their numbers').save();
    expect(holdings()).toEqual({ 'Ada Okafor 1': 65, 'Ben Ames 2': 40, 'Cy Young 3': 0, 'Di Marsh 4': 0 });
  });

  test('names that are written another way do not double the company', async () => {
    const { holders, entries } = await registerToPasteInto();
    await entries(HISTORY).save(105, 2);
    const paste = holders('Name\tShares\tDate\nOkafor, A.\t65\t2020-01-01\nBen Amse\t40\t2020-01-01');
    expect(paste.answer('very like', 'A new shareholder').canSave(105, 2)).toBe(false);
    expect(paste.answer('very like', 'The same shareholder').lines()).toEqual([]);
  });

  test('two rows that the list tells apart are not offered as one holder', async () => {
    const { holders } = await registerToPasteInto({ holders: ['Sam'] });
    const several = expect.stringMatching(/^More than one/);
    expect(holders('Name,Folio,Shares\nSam,M-1,\nSam,M-2,').asks()).toEqual([several, several]);
    expect(holders('Name,Shares\nSam,0\nSam,0').answer('one name', 'Different people').asks()).toEqual([
      several,
      several,
    ]);
  });
});

describe('a newer sheet', () => {
  const STORED = {
    holders: [{ name: 'Ada', address: '1 Mill Lane\nAlder', email: 'ada@example.com' }, 'Ben', 'Cy', 'Di'],
    entries: [issue('2020-01-01', 'Ada', 60), issue('2020-01-01', 'Ben', 40), issue('2020-01-01', 'Cy', 5)],
  };

  test('updates only what is ticked, erases nothing, and is one paste in the log', async () => {
    const { register, holders } = await registerToPasteInto(STORED);
    const paste = holders(
      'Name,Town,Email,Date\nAda,Birch,,03/04/2019\nBen,,ben@example.com,\nCy,,cy@example.com,',
    );
    expect([paste.asks(), paste.lines(), paste.canSave()]).toEqual([[], [], false]);
    expect(paste.update('address').lines()).toEqual(['Ada | Address: 1 Mill Lane, Alder → Birch']);
    await paste.update('email').save();
    const { shareholders, corrections, batches } = register.current();
    expect(shareholders.slice(0, 2)).toMatchObject([STORED.holders[0], { email: 'ben@example.com' }]);
    expect(corrections.map(({ pasteId }) => pasteId)).toEqual([expect.any(String), corrections[0].pasteId]);
    expect(batches).toEqual([]);
  });

  test('of numbers and addresses needs no names, but for a number that no one has', async () => {
    const { register, holders } = await registerToPasteInto(STORED);
    const paste = holders('Member no,Address\nRN-2,3 Quay St\nRN-9,4 Kiln Lane');
    expect(paste.asks()).toEqual(['No shareholder has this number. Who is it? RN-9']);
    await paste.answer('this number', 'Untick').update('address').save();
    expect(register.current().shareholders[1]).toMatchObject({ name: 'Ben', address: '3 Quay St' });
  });

  test('a holder who takes the list’s name or number keeps the former one', async () => {
    const { register, holders } = await registerToPasteInto(STORED);
    const paste = holders('Name,Folio\nZed,RN-1\nBen,M-2').answer('another name', 'The same shareholder');
    await paste.answer('same names', 'Yes, keep their numbers').update('name', 'registrationNumber').save();
    expect(register.current().shareholders).toMatchObject([
      { id: 'Ben', registrationNumber: 'M-2', formerNumbers: ['RN-2'] },
      { id: 'Cy' },
      { id: 'Di' },
      { id: 'Ada', name: 'Zed', formerNames: ['Ada'] },
    ]);
  });

  test('lists each holding that differs and each holder whom it lacks, and changes none', async () => {
    const paste = (await registerToPasteInto(STORED)).holders('Name,Shares\nAda,61\nBen,0');
    expect(paste.lines()).toEqual([
      'Ada | 60 in the register, 61 in the list',
      'Ben | 40 in the register, 0 in the list',
      'Cy | 5 in the register, not in the list',
    ]);
    expect(paste.canSave(105, 3)).toBe(false);
  });

  test('gives shares only to those who have no entries, and never counts a bought holding twice', async () => {
    const { holders, holdings } = await registerToPasteInto(STORED);
    expect(dated(holders('Name,Shares\nAda,60\nBen,10\nCy,5\nEve,30')).canSave(105, 4)).toBe(false);
    await dated(holders('Name,Shares\nAda,99\nDi,8')).save(113, 4);
    expect(holdings()).toMatchObject({ 'Ada RN-1': 60, 'Di RN-4': 8 });
  });
});

describe('a list that the clipboard cut', () => {
  const rows = times(60, (i) => `Member ${i}\tM-${i}\t2019-01-14\t${200 + i}`);
  const whole = ['Name\tFolio\tDate\tShares', ...rows].join('\n');
  const cut = whole.slice(0, whole.indexOf('\t255') + 3);

  test('waits for the rest, which forgets what was said of the cut row', async () => {
    const { holders, capTable } = await registerToPasteInto();
    const paste = holders(cut);
    expect(paste.canSave(13_770, 60)).toBe(false);
    await paste.untick(57).rest(rows.slice(50).join('\n')).save(13_770, 60);
    expect(capTable()).toEqual(times(60, (i) => [`Member ${i}`, 200 + i]).sort());
  });

  test('is not joined to a rest that leaves a gap', () => {
    expect(readSheet('holders', [cut, rows.slice(56).join('\n')]).message).toMatch(
      /does not go on from row 56/,
    );
  });
});

import { registerToPasteInto } from '@/tests/pasting';
import { issue, times, transfer } from '@/tests/samples';

import { mergeHolders } from '../corrections/merge';
import { saveShareholder } from '../holders/commands';
import { editEntry } from '../ledger/commands';
import { hasAnythingToSave } from './save';

const TWINS = {
  holders: ['A', { id: 'one', name: 'Sam' }, { id: 'two', name: 'Sam' }, { name: 'Old', archived: true }],
};
const list = (...rows) => ['Date,From,To,Shares', ...rows].join('\n');
const addsNothing = (paste) => expect([paste.asks(), hasAnythingToSave(paste.plan())]).toEqual([[], false]);

describe('parties', () => {
  test('are matched by number or by name, and a shared name is asked about', async () => {
    const { entries, holdings } = await registerToPasteInto(TWINS);
    const paste = entries(
      list(
        '2020-01-01,,a,10',
        '2020-01-02,A,rn-2,1',
        '2020-01-03,A,Sam,2',
        '2020-01-04,A,New One,3',
        '2020-01-05,new  one,A,1',
      ),
    );
    expect(paste.asks()).toEqual(['More than one shareholder could be meant. Who is it? Sam']);
    await paste.answer('More than one', 'Sam · RN-3').save(10, 4);
    expect(holdings()).toEqual({
      'A RN-1': 5,
      'Sam RN-2': 1,
      'Sam RN-3': 2,
      'Old RN-4': 0,
      'New One RN-5': 2,
    });
  });

  test('are told apart by the list’s own numbers', async () => {
    const { entries, holdings } = await registerToPasteInto({ holders: ['A', 'B'] });
    const rows = ['Kim,K1', 'Kim,K2', 'Kim,', 'Lee,L1', 'Lee,', 'Zed,RN-1', 'B,77', ',77'].map(
      (party) => `2020-01-01,${party},1`,
    );
    const paste = entries(['Date,Transferee,Transferee folio,Shares', ...rows].join('\n'));
    paste.answer('More than one', 'Kim · K2').answer('another name', 'The same shareholder');
    await paste.answer('same names', 'Yes, keep their numbers').save(8, 5);
    expect(holdings()).toEqual({ 'A RN-1': 1, 'B RN-2': 2, 'Kim K1': 1, 'Kim K2': 2, 'Lee L1': 2 });
  });

  test('a misspelt name is asked about, and the usual spelling is the one saved', async () => {
    const { entries, holdings } = await registerToPasteInto();
    const paste = entries(
      list('2020-01-01,,Ben Amse,9', '2020-01-02,Ben Ames,Cy,4', '2020-01-03,Cy,Ben Ames,1'),
    );
    expect(paste.asks()).toEqual(['This name is very like another. Who is it? Ben Amse']);
    await paste.answer('very like', 'The same shareholder').save(9, 2);
    expect(holdings()).toEqual({ 'Ben Ames 1': 6, 'Cy 2': 3 });
  });

  test('a transfer to someone named Nil is no buyback, and a name whose rows are unticked adds no one', async () => {
    const { entries, holdings } = await registerToPasteInto();
    await entries(list('2020-01-01,None,Ada,9', '2020-01-02,Ada,Nil,4', '2020-01-03,,Ben,x'))
      .untick(4)
      .answer('itself', 'A shareholder')
      .save(9, 2);
    expect(holdings()).toEqual({ 'Ada 1': 5, 'Nil 2': 4 });
  });

  test('a party that is named as the company can be a holder', async () => {
    const { entries } = await registerToPasteInto({ capital: { companyName: 'Ames Ltd' } });
    const paste = entries(list('2020-01-01,,Ada,9', '2020-01-02,Ada,Mr Ames,4'));
    expect(paste.answer('itself', 'The company').canSave(5, 1)).toBe(true);
    expect(paste.answer('itself', 'A shareholder').canSave(9, 2)).toBe(true);
  });
});

test('an unknown type is set once for all its rows, which can be left out', async () => {
  const { entries } = await registerToPasteInto();
  const paste = entries(
    'Date,Type,To,Shares\n2020-01-01,Zeichnung,A,5\n2020-01-02,Option,B,6\n2020-01-03,Zeichnung,C,7',
  );
  expect(paste.asks()).toEqual(['“option” means', '“zeichnung” means']);
  paste.set('zeichnung', 'Issue').set('option', 'Leave out');
  expect([paste.unticked(), paste.canSave(12, 2)]).toEqual([[3], true]);
});

test('a price can name any currency that was used, and a bare one from before a change is asked about', async () => {
  const earlier = [{ currency: 'EUR', authorizedCapital: '15', parValue: '1', replacedOn: '2021-01-01' }];
  const { register, entries } = await registerToPasteInto({ capital: { earlier } });
  const rows = [
    '2020-01-01,A,1,USD 1.50,',
    '2020-01-02,A,1,2.50,eur',
    '2020-01-03,A,1,3,',
    '2021-01-01,A,1,4,',
  ];
  const paste = entries(['Date,To,Shares,Price,Currency', ...rows].join('\n'));
  expect(paste.asks()).toEqual(['Prices of the EUR years are in']);
  await paste.set('Prices', 'EUR').save(4, 1);
  const prices = register
    .current()
    .transactions.map((entry) => `${entry.priceCurrency} ${entry.pricePerShare}`);
  expect(prices).toEqual(['USD 1.5', 'EUR 2.5', 'EUR 3', 'USD 4']);
});

describe('a repeated paste', () => {
  test('counts all equal rows, and takes each stored entry for one of them', async () => {
    const { entries } = await registerToPasteInto({ holders: ['A'], entries: [issue('2020-01-01', 'A', 5)] });
    const text = list(...times(3, () => '2020-01-01,,A,5'));
    await entries(text).save(15, 1);
    addsNothing(entries(text));
  });

  test('does not bring back a transfer that has been corrected since', async () => {
    const { register, entries } = await registerToPasteInto();
    const text = list('2020-01-01,,Ada,50', '2020-02-01,Ada,Ben,10');
    await entries(text).save(50, 2);
    const entry = register.current().transactions[1];
    await register.run(editEntry(entry.id, { ...entry, quantity: 12 }));
    addsNothing(entries(text));
  });

  test.each([
    ['holders', 'Name,Number,Shares,Date\nA,RN-1,5,2020-01-01\nB,RN-2,6,2020-01-01\nC,RN-3,7,2020-01-01'],
    ['holders', 'Name,Shares,Date\nA,5,2020-01-01\nB,6,2020-01-01\nC,7,2020-01-01'],
    ['entries', 'Date,To,Shares\n2020-01-01,A,5\n2020-01-01,B,6\n2020-01-01,C,7'],
    ['entries', 'Date,To,To ID,Shares\n2020-01-01,A,RN-1,5\n2020-01-01,B,RN-2,6\n2020-01-01,C,RN-3,7'],
  ])('after a merge, a rename and a new number, adds nothing of the %s %j', async (kind, text) => {
    const into = await registerToPasteInto();
    const { register } = into;
    await into[kind](text).save(18, 3);
    const [a, b, c] = register.current().shareholders;
    await register.run(mergeHolders(b.id, a.id));
    await register.run(saveShareholder({ name: 'Cy', registrationNumber: 'X-9' }, c.id));
    expect(register.current().shareholders.map(({ name }) => name)).toEqual(['A', 'Cy']);
    addsNothing(into[kind](text));
    expect([into[kind](text).lines(), into[kind](text).plan().updates]).toEqual([[], []]);
  });
});

describe('the replay', () => {
  test.each([
    ['2021-01-02,RN-3,X,6', /^Row 2: This leaves Sam with −6 shares on .*2021$/],
    ['2021-01-01,A,RN-3,5', /^Row 2: This leaves A with −3 shares on .*2022$/],
    ['2021-01-04,,Old,1', /^Row 2: Old .*archived/],
    ['2021-01-05,A,RN-1,1', /^Row 2: A transfer needs two different shareholders$/],
    ['2021-01-05,,A,9007199254740991', /at most|too many/i],
  ])('refuses %s', async (row, cause) => {
    const stored = [issue('2020-01-01', 'A', 10), transfer('2022-01-01', 'A', 'one', 8)];
    const { entries } = await registerToPasteInto({ ...TWINS, entries: stored });
    expect(entries(list(row)).asks()).toEqual([expect.stringMatching(cause)]);
  });

  test('does not blame a holder’s sales for an issue that cannot be read', async () => {
    const paste = (await registerToPasteInto()).entries(list('2020-01-01,,A,ten', '2020-01-02,A,B,5'));
    expect(paste.asks()).toEqual([expect.stringMatching(/^Row 2: Shares “ten”/)]);
    expect(paste.mend(2, { 3: '10' }).canSave(10, 2)).toBe(true);
  });

  test('takes each date’s rows in the order that works', async () => {
    const { entries, capTable } = await registerToPasteInto();
    const days = ['01,,A,9', '01,A,B,8', '02,C,D,3', '02,B,C,7', '03,D,E,2', '03,E,F,1'];
    await entries(list(...days.map((day) => `2020-01-${day}`))).save(9, 6);
    expect(Object.fromEntries(capTable())).toEqual({ A: 1, B: 1, C: 4, D: 1, E: 1, F: 1 });
  });
});

describe('after opening balances', () => {
  const HISTORY = list('2012-01-01,,Ada,100', '2015-01-01,Ada,Ben,40');
  async function afterHolders(first = '', second = '', more = '') {
    const into = await registerToPasteInto();
    const paste = into.holders(`Name,Shares,Date\nAda,60,${first}\nBen,40,${second}${more}`);
    if (more) paste.answer('itself', 'The company');
    await (first ? paste : paste.set('held on', '2025-12-31')).save(100, 2);
    return into;
  }

  test.each([
    ['on one date', '', ''],
    ['with joining dates', '2012-01-01', '2015-01-01'],
    ['dated before a transfer that they include', '2012-01-01', '2012-01-01'],
  ])(
    '%s, a history replaces them in one change, and is never counted twice',
    async (_when, first, second) => {
      const { register, entries } = await afterHolders(first, second);
      const paste = entries(HISTORY);
      expect(paste.asks()).toEqual([expect.stringMatching(/^Does this history replace/)]);
      expect(paste.answer('replace', 'Add it on top').canSave(100, 2)).toBe(false);
      await paste.answer('replace', 'Replace them').save(100, 2);
      const { transactions, corrections, batches } = register.current();
      expect(transactions).toMatchObject([{ quantity: 100 }, { type: 'transfer' }]);
      expect(corrections).toMatchObject(times(2, () => ({ kind: 'entry-deleted', pasteId: batches[1].id })));
      addsNothing(entries(HISTORY));
    },
  );

  test('Check lists those whose history does not arrive at their balance, whatever came later', async () => {
    const paste = (await afterHolders()).entries(
      list('2012-01-01,,Ada,100', '2015-01-01,Ada,Ben,30', '2026-02-01,Ada,Cy,5'),
    );
    expect(paste.answer('replace', 'Replace them').lines().slice(0, 3)).toEqual([
      'Ada | 60 in the register, 70 in the list',
      'Ben | 40 in the register, 30 in the list',
      'Ada | No. 1 | 60 → 65',
    ]);
  });

  test('the stand-in for treasury goes with them', async () => {
    const { register, entries, holdings } = await afterHolders('', '', '\nTreasury,5,');
    const paste = entries(list('2012-01-01,,Ada,105', '2015-01-01,Ada,Ben,40', '2016-01-01,Ada,,5'));
    await paste.answer('replace', 'Replace them').save(100, 2);
    expect([holdings(), register.current().position.treasury]).toEqual([{ 'Ada 1': 60, 'Ben 2': 40 }, 5]);
  });

  test('later transactions are added with no question', async () => {
    const { entries, holdings } = await afterHolders();
    await entries(list('2026-01-02,Ada,Ben,5')).save(100, 2);
    expect(holdings()).toEqual({ 'Ada 1': 55, 'Ben 2': 45 });
  });
});

test('a history can be pasted in parts, the later one first', async () => {
  const { entries } = await registerToPasteInto();
  await entries(list('2020-01-01,,Ada,100', '2021-01-01,Ada,Ben,40')).save(100, 2);
  await entries(list('2012-01-01,,Ada,7')).save(107, 2);
  addsNothing(entries(list('2012-01-01,,Ada,7', '2020-01-01,,Ada,100')));
});

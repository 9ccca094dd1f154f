import { withAnswer } from '@/services/rules';
import { registerToPasteInto } from '@/tests/pasting';
import { issue, times, transfer } from '@/tests/samples';

import { saveShareholder } from '../holders/commands';
import { editEntry } from '../ledger/commands';
import { answerForHolder, caseOfParty } from './parties';

import { mergeHolders } from '..';

const TWINS = {
  holders: ['A', { id: 'one', name: 'Sam' }, { id: 'two', name: 'Sam' }, { name: 'Old', archived: true }],
};
const list = (...rows) => ['Date,From,To,Shares', ...rows].join('\n');
const problemsOf = (paste) =>
  paste
    .plan()
    .lines.flatMap((line) => line.describeProblems().map((each) => `Row ${line.row.number}: ${each}`));
const addsNothing = (paste) =>
  expect([paste.asks(), paste.plan().isSettled, paste.plan().canSave]).toEqual([[], true, false]);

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
    expect(paste.asks()).toEqual(['Who is this? Row 4: Sam']);
    await paste.answer('Who is this', 'Sam (RN-3)').save();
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
    paste.answer('Who is this', 'Kim (K2)').answer('another name', 'The same holder');
    await paste.answer('another number', 'The same, and keeps their number').save();
    expect(holdings()).toEqual({ 'A RN-1': 1, 'B RN-2': 2, 'Kim K1': 1, 'Kim K2': 2, 'Lee L1': 2 });
  });

  test('a new name that only gives shares is asked about', async () => {
    const { entries } = await registerToPasteInto({ holders: ['A'], entries: [issue('2020-01-01', 'A', 9)] });
    const paste = entries(list('2021-01-01,Ada,Ben,5'));
    expect(paste.asks()).toEqual([expect.stringMatching(/^Who is this\? The name is new.* Row 2: Ada$/)]);
    expect(paste.answer('Who is this', { id: 'A' }).result()).toContain('A | RN-1 | 9 → 4');
  });

  test('a transfer to someone named Nil is no buyback', async () => {
    const { entries, capTable } = await registerToPasteInto();
    await entries(list('2020-01-01,,Ada,9', '2020-01-02,Ada,Nil,4')).answer('no one', 'A shareholder').save();
    expect(capTable()).toEqual([
      ['Ada', 5],
      ['Nil', 4],
    ]);
  });

  test('a name whose rows are all left out adds no holder', async () => {
    const { entries, holdings } = await registerToPasteInto();
    await entries(list('2020-01-01,,Ben,x', '2020-01-01,,Ada,9'))
      .answer('“Shares”', 'Leave out the whole row')
      .save();
    expect(holdings()).toEqual({ 'Ada 1': 9 });
  });
});

describe('a repeated paste', () => {
  test('counts all equal rows, and takes each stored entry for one of them', async () => {
    const { entries, holdings } = await registerToPasteInto({
      holders: ['A'],
      entries: [issue('2020-01-01', 'A', 5)],
    });
    const text = list(...times(3, () => '2020-01-01,,A,5'));
    await entries(text).save();
    expect(holdings()['A RN-1']).toBe(15);
    addsNothing(entries(text));
  });

  test('does not add again the rows of a name that was pointed at a holder', async () => {
    const { entries } = await registerToPasteInto({ holders: ['A'] });
    const text = list('2020-01-01,,Ada,5');
    const first = entries(text);
    const [{ party }] = first.plan().changes.holders.values();
    await first.change((each) => withAnswer(each, [caseOfParty(party).key], answerForHolder('A'))).save();
    expect(entries(text).asks()).toEqual([
      expect.stringMatching(/pasted before.* Stored: Issue of 5 shares to A on/),
    ]);
    addsNothing(entries(text).answer('pasted before', 'The register has it'));
    expect(entries(text).answer('pasted before', 'Add it as another').plan().canSave).toBe(true);
  });

  test('asks for no mend again, but does ask about a new row that cannot be read', async () => {
    const { entries } = await registerToPasteInto();
    const text = list('2020-01-01,,Ada,50', 'Spring 2020,Ada,Ben,ten', '2021-01-01,Ada,Cy,?');
    await entries(text).mend(3, { 0: '2020-04-01', 3: '10' }).mend(4, { 3: '2' }).save();
    addsNothing(entries(text));
    expect(entries(`${text}\nSpring 2022,Ada,Ben,ten`).asks()).toEqual([expect.stringMatching(/Row 5/)]);
  });

  test('asks about a row whose entry has been corrected since', async () => {
    const { register, entries } = await registerToPasteInto();
    const text = list('2020-01-01,,Ada,50', '2020-02-01,,Ben,10');
    await entries(text).save();
    const entry = register.current().transactions[1];
    await register.run(editEntry(entry.id, { ...entry, quantity: 12 }));
    addsNothing(entries(text).answer('pasted before', 'The register has it'));
  });

  test.each([
    ['holders', 'Name,Number,Shares,Date\nA,RN-1,5,2020-01-01\nB,RN-2,6,2020-01-01\nC,RN-3,7,2020-01-01'],
    ['holders', 'Name,Shares,Date\nA,5,2020-01-01\nB,6,2020-01-01\nC,7,2020-01-01'],
    ['entries', 'Date,To,Shares\n2020-01-01,A,5\n2020-01-01,B,6\n2020-01-01,C,7'],
    ['entries', 'Date,To,To ID,Shares\n2020-01-01,A,RN-1,5\n2020-01-01,B,RN-2,6\n2020-01-01,C,RN-3,7'],
  ])('after a merge, a rename and a new number, adds nothing of the %s %j', async (kind, text) => {
    const into = await registerToPasteInto();
    const { register } = into;
    await into[kind](text).save();
    const [a, b, c] = register.current().shareholders;
    await register.run(mergeHolders(b.id, a.id));
    await register.run(saveShareholder({ name: 'Cy', registrationNumber: 'X-9' }, c.id));
    expect(register.current().shareholders.map(({ name }) => name)).toEqual(['A', 'Cy']);
    addsNothing(into[kind](text));
    expect(into[kind](text).result()[0]).toBe('Cap table afterwards');
  });
});

describe('the replay', () => {
  test('names every row that it refuses at once', async () => {
    const { entries } = await registerToPasteInto({
      ...TWINS,
      entries: [issue('2020-01-01', 'A', 10), transfer('2022-01-01', 'A', 'one', 8)],
    });
    const text = list(
      '2021-01-01,A,RN-3,5',
      '2021-01-02,RN-3,X,6',
      '2021-01-03,X,Y,6',
      '2021-01-04,,Old,1',
      '2021-01-05,Y,Z,1',
    );
    expect(problemsOf(entries(text))).toEqual([
      'Row 2: Shares “5”: This leaves A with −3 shares on 2022-01-01, at a transaction that the register has already',
      'Row 3: Shares “6”: This leaves Sam with −1 share on 2021-01-02',
      'Row 5: To “Old”: Old is archived. Unarchive them first.',
    ]);
    expect(problemsOf(entries(list('2021-01-05,A,RN-1,1')))).toEqual([
      'Row 2: To “RN-1”: A transfer needs two different shareholders',
    ]);
  });

  test('does not blame a holder’s sales for an issue that cannot be read', async () => {
    const { entries } = await registerToPasteInto();
    const paste = entries(list('2020-01-01,,A,ten', '2020-01-02,A,B,5'));
    expect(problemsOf(paste)).toEqual([expect.stringMatching(/^Row 2: Shares “ten”/)]);
    expect(paste.mend(2, { 3: '10' }).plan().canSave).toBe(true);
  });

  test('takes each date’s rows in the order that works', async () => {
    const { entries, capTable } = await registerToPasteInto();
    await entries(list('2020-01-01,,A,9', '2020-01-01,A,B,8', '2020-01-02,C,D,3', '2020-01-02,B,C,7')).save();
    expect(Object.fromEntries(capTable())).toEqual({ A: 1, B: 1, C: 4, D: 3 });
  });
});

test('a mend goes to the cells that have the same fault, and to no sound one', async () => {
  const { entries, register } = await registerToPasteInto();
  const paste = entries(list('May 2020,,A,100', 'May 2020,,B,7', '2020-06-01,,C,100', '2020-06-02,,D,100'));
  await paste.mend(2, { 0: '2020-05-01', 3: '150' }).save();
  expect(register.current().transactions.map(({ date, quantity }) => `${date} ${quantity}`)).toEqual([
    '2020-05-01 150',
    '2020-05-01 7',
    '2020-06-01 100',
    '2020-06-02 100',
  ]);
});

describe('after holders were pasted with their shares', () => {
  const HISTORY = list('2012-01-01,,Ada,100', '2015-01-01,Ada,Ben,40');

  test.each([
    ['on one date', '2026-01-01', '2026-01-01'],
    ['since they joined', '2012-01-01', '2015-01-01'],
    ['dated before a transfer that they include', '2012-01-01', '2012-01-01'],
  ])('%s, the history that those count is not added unasked', async (_when, first, second) => {
    const { holders, entries } = await registerToPasteInto();
    await holders(`Name,Shares,Date\nAda,60,${first}\nBen,40,${second}`).save();
    const paste = entries(HISTORY);
    expect(paste.asks()).toEqual(
      [2, 3].map((row) => expect.stringMatching(`^Do the opening shares count .* Row ${row}`)),
    );
    expect(paste.plan().position.outstanding).toBe(100);
    paste.open().forEach(({ text }) => paste.answer(text, 'Not counted: add'));
    expect(paste.plan()).toMatchObject({ canSave: true, position: { outstanding: 200 } });
  });

  test('later transactions are added', async () => {
    const { holders, entries, holdings } = await registerToPasteInto();
    await holders('Name,Number,Shares,Date\nAda,1,60,2026-01-01\nBen,2,40,2026-01-01').save();
    await entries(list('2026-01-02,Ada,Ben,5')).save();
    expect(holdings()).toEqual({ 'Ada 1': 55, 'Ben 2': 45 });
  });

  test('a batch of unknown kind may be such shares, whatever its references', async () => {
    const stored = [issue('2020-01-01', 'Ada', 60, { batchId: 'old', reference: 'Minute 1' })];
    const { entries } = await registerToPasteInto({ holders: ['Ada'], entries: stored });
    expect(entries(HISTORY).open()).toMatchObject([
      { text: expect.stringMatching(/^Do the opening shares/) },
    ]);
  });
});

test('a history can be pasted in parts, the later one first', async () => {
  const { entries, register } = await registerToPasteInto();
  await entries(list('2020-01-01,,Ada,100', '2021-01-01,Ada,Ben,40')).save();
  await entries(list('2012-01-01,,Ada,7')).save();
  expect(register.current().position.outstanding).toBe(107);
});

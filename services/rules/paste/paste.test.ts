// cases.json and the lists here are model-labelled. In a case, null means refused.
import * as fc from 'fast-check';

import { ENGLISH, FRENCH, GERMAN, times } from '@/tests/samples';

import * as rules from '..';
import cases from './cases.json';
import { readColumns } from './columns';

const MARKS = { en: ENGLISH, de: GERMAN, fr: FRENCH };
const OPTIONS = { marks: ENGLISH, today: '2027-01-01', currency: 'USD' };
const resultOf = (reading) => (reading.ok ? reading.value : reading.message);
const holders = (text, more) => resultOf(rules.readPastedHolders(text, { ...OPTIONS, ...more }));
const entries = (text, more) => resultOf(rules.readPastedEntries(text, { ...OPTIONS, ...more }));

describe.each([
  ['holders', holders, cases.pastedHolders],
  ['transactions', entries, cases.pastedEntries],
])('%s', (_kind, read, list) => {
  test.each(list)('$name', ({ text, phone = 'en', dayFirst, expected }) => {
    expect(read(text, { marks: MARKS[phone], dayFirst })).toEqual(expected ?? expect.stringMatching(/\w/));
  });
});

describe('headings', () => {
  const meaningsOf = (kind, headings) => {
    const text = `${headings.join('\t')}\n${headings.map(() => '1').join('\t')}`;
    return readColumns(rules.openList(kind, text, ENGLISH).value, OPTIONS, new rules.Questions(new Map()));
  };
  const each = (table) =>
    Object.entries(table).flatMap(([meaning, all]) => all.split('|').map((heading) => [heading, meaning]));
  const taken = (meaning) => (meaning === 'unused' ? undefined : meaning);

  test.each(
    each({
      name: 'Name of Member|Shareholder’s Full Name|Stakeholder Name|Holder|shareholder_name|Name (Last, First)|NAME(S)|Share holder|Registered holder',
      registrationNumber:
        'Membership No|Member #|memberId|Reg. No.|Registration|Folio No.|Stakeholder ID|Account number|Ref|No.|Nº',
      shares:
        'No. of Shares Held|# Shares|Holding|Shareholding|Units|Qty|Number held|Ordinary Shares of £1 each|Common Stock|Shares (1)|Balance|Shares as at 31/12/2025|sharesHeld|Total shares|Shares Outstanding',
      date: 'Date of entry as a member|Member since|Date acquired|Issue Date|Joined|Date of allotment|Date (dd/mm/yyyy)|Date of becoming a member',
      price: 'Price/share|Issue price|Amount paid per share|Price ($)|Price per share (USD)',
      email: 'E-mail Address|Email ID',
      address: 'Address Line 1|Address2|Post Code|ZIP|State/Province|Registered address',
      unused:
        'Date of birth|Date ceased|Phone number|Certificate No.|Share numbers|% of shares|Share class|Class of shares|Amount paid|Nominal value|Options|Fully diluted shares|Tax ID|Bank account number|Contact name|S.No|#|Title|Father’s name|Share price paid in total',
    }),
  )('in a list of holders, %j is %s', (heading, meaning) => {
    expect(meaningsOf('holders', [heading, 'Notes'])[0]).toBe(taken(meaning));
  });

  test.each(
    each({
      date: 'Transaction Date|Date of transfer|Effective date',
      type: 'Transaction Type|Event|Nature of transaction',
      from: 'Name of Transferor|Seller|Transferred from|From (name)|from_shareholder',
      to: 'Transferee|Buyer|Issued to|Allottee',
      fromNumber: 'Transferor folio|From ID',
      shares: 'No. of shares transferred|Qty|Units',
      reference: 'Ref|Notes|Description',
      unused:
        'Consideration|Total price|Balance|Certificate no. from|Distinctive numbers to|Share type|Transfer no.',
    }),
  )('in a list of transactions, %j is %s', (heading, meaning) => {
    expect(meaningsOf('entries', [heading, 'Price'])[0]).toBe(taken(meaning));
  });
});

describe('lists of holders', () => {
  const ADA_AND_BEN = [
    { name: 'Ada Okafor', shares: 1200 },
    { name: 'Ben Ames', shares: 300 },
  ];

  test.each([
    [
      'titles with labels',
      'Shareholders\nCompany name:,Alder Ltd\nCompany number,01234567\n\nName,Shares\nAda Okafor,1200\nBen Ames,300',
    ],
    ['a separator line', '\ufeffsep=;\rName;Shares\rAda Okafor;1200\rBen Ames;300'],
    ['spaces after commas', 'Name, Shares\nAda Okafor, "1,200"\nBen Ames, 300'],
    ['a separator at each row’s end', 'Name,Shares\nAda Okafor,1200,\nBen Ames,300,'],
    [
      'a Markdown table',
      '```\n| Name | Shares |\n|---|--:|\n| Ada Okafor | 1,200 |\n| Ben Ames | 300 |\n```',
    ],
    [
      'sections and subtotals',
      'Holder\tShares\nFounders\t\nAda Okafor\t1200\nSubtotal\t1200\nInvestors\t\nBen Ames\t300\nSubtotal\t300\nGrand Total:\t1500',
    ],
    ['a total above the rows', 'Name\tShares\nTotal issued shares\t1500\nAda Okafor\t1200\nBen Ames\t300'],
    [
      'a total in another column',
      'Cert\tName\tShares\n1\tAda Okafor\t1200\n2\tBen Ames\t300\nTOTAL\t2 members\t1500',
    ],
    [
      'notes after the total',
      'Name\tShares\nAda Okafor\t1200\nBen Ames\t300\nTotal (2 members)\t1500\nKept at the office',
    ],
    [
      'footnotes',
      'Name,Shares\nAda Okafor,1200\nBen Ames,300\n\n* Held jointly, with his wife\n(1) Fully paid\nExported on 2026-01-05',
    ],
    ['the heading on each page', 'Name\tShares\nAda Okafor\t1200\nPage 1 of 2\nName\tShares\nBen Ames\t300'],
    [
      'a balance beside movements',
      'Name,Shares acquired,Shares transferred,Balance\nAda Okafor,1500,300,1200\nBen Ames,300,,300',
    ],
    [
      'classes with their total',
      'Name,Common,Series A Preferred,Options,Total shares\nAda Okafor,1000,200,5,1200\nBen Ames,300,,,300',
    ],
    ['a name beside a surname', 'Name,Surname,Shares\nAda,Okafor,1200\nBen Ames,Ames,300'],
    ['a company among people', 'First name,Last name,Company,Shares\nAda,Okafor,,1200\n,,Ben Ames,300'],
    ['exponents that show every digit', 'Name,Shares\nAda Okafor,1.200E+03\nBen Ames,3.000E+02'],
    ['dashes for nothing', 'Name,Member no,Email,Date,Shares\nAda Okafor,-,n/a,–,1200\nBen Ames,,,,300'],
  ])('reads one with %s', (_what, text) => {
    expect(holders(text)).toEqual(ADA_AND_BEN);
  });

  test('names that look like something else stay names', () => {
    const text =
      'Last name\tFirst name\tShares\nSum\tWing\t5\nAmes\t"Bob" Robert\t5\nTotal Fitness Ltd\t\t11\nAngel\t\t';
    expect(holders(text).map(({ name }) => name)).toEqual([
      'Wing Sum',
      '"Bob" Robert Ames',
      'Total Fitness Ltd',
      'Angel',
    ]);
  });

  test.each([
    ['Name,Shares\nAda,1,200\nBen,300', /comma split.*\nRow 2: 1,200$/],
    ['Name,Shares,Notes\nAda,1,200\nBen,300', /comma split.*\nRow 2: 1,200$/],
    ['Shares,Name\n5,Okafor, Ada\n5,Ben', /more than the heading.\nRow 2: .*$/],
    ['Name\tShares\nAda\t\t100', /more than the heading.\nRow 2/],
    ['Name\tShares\nAda\t5\nBen Ames 300\nCy\t5', /not be split into cells.\nRow 3/],
    ['Name,Shares\n"Ada,5\nBen,5', /Row 2 has a quotation mark/],
    ['Name\tTown\tShares\nAda\t"\t5\nBen\t"\t6', /quotation marks or dittos.*\nRow 2/],
    [
      'Name,Class A shares,Class B shares\nAda,5,6',
      /Which column is “Shares”\?\nClass A shares: 5\nClass B shares: 6/,
    ],
    ['Name,Shares acquired,Shares sold\nAda,5,2', /may not be what is held now/],
    ['Name,Shares (000s)\nAda,5', /thousands/],
    ['Name,Shares (£)\nAda,5', /may hold money/],
    ['Name,Share capital\nAda,5', /“Share capital” the column for “Shares”/],
    ['Name,Shares,Price (EUR)\nAda,5,2', /may not be in USD/],
    ['Name,Shares,Price,Currency\nAda,5,2,EUR', /Row 2: .*\nCurrency “EUR”/],
    ['Name,Shares,Preference shares\nAda,5,6', /“Preference shares” counts shares too/],
    ['Name\tNumber\nAda\t1,200', /“Number” the column for “Shares”/],
    ['Name,Number\nAda,5\nTotal,5', /“Number” the column for “Shares”/],
    ['Member,Shares\n001,5', /the names are in another column/],
    ['Shareholders\n\nAda,5', /not be split into cells.\nRow 3/],
    ['Name,ID\nAda,1.23457E+11', /Row 2: .*\nID .* spreadsheet shortened/],
    ['Name,Shares\nAda,5\nTotal Class A,6', /The total is 6, but the rows add up to 5/],
    ['Name,Shares\nAda,5\nTotal: 6', /The total is 6/],
    ['Name,Shares\nAda,5\nTotal,0', /The total is 0/],
    ['Name,Shares\nAda,5\nAlder Ltd (treasury),6', /own treasury/],
    ['Name,Shares\nAda,n/a', /Row 2: .*\nShares “n\/a”/],
    ['Name,Shares\nAda,5\nTreasury shares,5', /own treasury[^]*Row 3/],
    ['Name,Shares\nAda,5\nOption Pool (unallocated),5', /own nothing.\nRow 3/],
    ['Name,Shares\nAda,5\nBen,5\nFamily total,10\nCy,1', /^Is this row a total.*\nRow 4.*$/],
    ['Name,Shares\nAda,5\nBen,5\n,10', /a total.*\nRow 4/],
    ['Name,Shares\nAda,5\nTotal,5\nVotes,5', /end at its total.*\nRow 3/],
    ['Name,Shares\nAda,5\n\nKept at the office,', /or a title\?\nRow 4/],
    ['Ada,M-1,5\nName,Number,Shares\nZoe,M-2,5', /above the heading.*\nRow 1/],
    ['Name,Number,Shares\nAda,M-1,5\nada,m-1,6', /several rows\?\nRow 2.*\nRow 3/],
    ['Ada,Member,100\nBen,Member,200', /Which column is “Name”/],
    [
      'Name,Date\nAda,25/12/2019\nBen,12/25/2019',
      /month come first.*\nRow 2: 25\/12\/2019\nRow 3: 12\/25\/2019/,
    ],
    ['Name,Date\nAda,25/12/2019\nBen,31/02/2019', /Row 3: .*\n.* no such date/],
    ['Name,Shares\nAda,1.2E+07', /Shares “1.2E\+07”: The spreadsheet shortened/],
    ['Name,Shares\n#REF!,5', /lost what this cell held/],
    ['Name,Shares,Price paid\nAda,5,50', /price of all the shares/],
    ['Name,Date\nAda,04.13.2019', /month come first/],
    ['Name,Shares,Email\nAda,5,ada@example.com\nBen,2', /looks cut short/],
    ['First name,Last name,Company,Shares\nAda,Okafor,Alder Ltd,5', /company or the person/],
    ['Name,Shares,Date\n"Ada,5,2019-01-14\nBen",6,2019-01-14', /may have joined several/],
    ['Name,Shares\nAda Okafor,6\nEhemalige,\nCy Young,5', /or a title\?\nRow 3/],
    ['Name,Shares\nAda,6\nFormer members,\nCy,5', /or a title\?\nRow 3/],
    ['Name,Shares\nAda,6\n\nName,Options\nCy,5', /or a title\?\nRow 4/],
    ['Name,Shares,State\nAda,6,Active\nBen,4,Closed', /going by “State”/],
    ['Name,Shares,Cert no,Replaced by cert\nAda,5,1,2\nBen,5,2,', /going by “Replaced by cert”/],
    ['Name,Shares\nAda,6\nIn issue,11', /own nothing.\nRow 3/],
    ['Name,Shares\nAda,6\nShares held in treasury,1', /own treasury/],
    ['No.,Name,Shares\n1,Ada,6\n2,Ada,4', /name is on several rows/],
    ['Name,Mitgliedsnr,Shares\nAda,M-1,6', /“Mitgliedsnr” the column for “Registration number”/],
    ['Name,Held through,Shares\nAda,Harbour Trust,6', /“Held through” the column for “Company name”/],
    ['Name,Date\nAda,April 2019', /Write a full date/],
    ['Name,Date\nAda,43558', /count of days/],
  ])('asks about %j', (text, message) => {
    expect(holders(text)).toMatch(message);
  });

  test('beside the names, "Member" holds the numbers', () => {
    expect(holders('Member,Name\n001,Ada')).toEqual([{ name: 'Ada', registrationNumber: '001' }]);
  });

  test('every problem is named at once, with its row and cell', () => {
    expect(holders('Name\tEmail\tShares\n\nAda\tada@\tten\n\tb@example.com\t5')).toMatch(
      /Row 3: .*\nEmail “ada@”: Enter one email.*\nShares “ten”: [^]*Row 4: .*\nName is empty: Name is required/,
    );
  });

  test.each([
    ...[
      '23.4.2019',
      '4/23/19 9:30 PM',
      '2019/4/23',
      '20190423',
      '2019-04-23T23:30:00-08:00',
      '2019年4月23日',
    ],
    ...[
      'Tuesday, April 23, 2019',
      '23rd of April 2019',
      '23APR2019',
      'Apr. 23 ’19',
      '2019-Apr-23',
      '２３/０４/２０１９',
    ],
  ])('%s is 23 April 2019', (cell) => {
    expect(holders(`Name\tDate\nAda\t${cell}`)).toEqual([{ name: 'Ada', date: '2019-04-23' }]);
  });

  test('a two-digit year is the latest that is not in the future', () => {
    const dates = holders('Name\tDate\nA\t1 Jan 27\nB\t2 Jan 27').map(({ date }) => date);
    expect(dates).toEqual(['2027-01-01', '1927-01-02']);
  });

  test('a date that reads one way outweighs an earlier answer', () => {
    const [first] = holders('Name,Date\nA,03/04/2019\nB,25/12/2019', { dayFirst: false });
    expect(first.date).toBe('2019-04-03');
  });

  test('the limits count rows without the heading, and characters', () => {
    const listOf = (count) => `Name\n${times(count, (i) => `Member ${i}`).join('\n')}`;
    expect(holders(listOf(10_000))).toHaveLength(10_000);
    expect(holders(listOf(10_001))).toMatch(/at most 10,000 rows/);
    expect(holders('x'.repeat(2_000_001))).toMatch(/at most 2,000,000 characters/);
  });
});

describe('lists of transactions', () => {
  const moves = (text, more) => entries(text, more).map(({ type, from, to }) => [type, from, to]);

  test('the company is no party, under any of its names', () => {
    const text =
      'Date,From,To,Shares\n2020-01-01,Company,Ada,9\n2020-01-02,ALDER LTD,Ben,9\n2020-01-03,Ada,Treasury,1\n2020-01-04,—,Cy,1';
    expect(moves(text, { companyName: 'Alder Ltd' })).toEqual([
      ['issue', undefined, 'Ada'],
      ['issue', undefined, 'Ben'],
      ['buyback', 'Ada', undefined],
      ['issue', undefined, 'Cy'],
    ]);
  });

  test('one column of shareholders serves issues and buybacks, with notes and a net total', () => {
    const text =
      'Date,Transaction,Shareholder,Shares\n2020\n2020-01-01,Issue of shares,Ada,9\n2020-01-02,Share Repurchase,Ada,2\nTotal,,,7\nAll were paid in cash';
    expect(moves(text)).toEqual([
      ['issue', undefined, 'Ada'],
      ['buyback', 'Ada', undefined],
    ]);
  });

  test('a list in no order keeps its order within a date', () => {
    const text = 'Date,To,Shares\n2020-01-02,A,1\n2020-01-02,B,1\n2020-01-01,C,1\n2020-01-03,D,1';
    expect(entries(text).map(({ to }) => to)).toEqual(['C', 'A', 'B', 'D']);
  });

  test.each([
    ['Date,Type,From,To,Shares\n2020-01-01,Transfer,Ada,,5', /To is empty: A transfer needs a shareholder/],
    ['Date,Type,From,To,Shares\n2020-01-01,Issue,Ada,Ben,5', /From “Ada”: An issue has no shareholder/],
    ['Date,Type,From,To,Shares\n2020-01-01,Transfer,Ada,ADA,5', /two different shareholders/],
    ['Date,Type,From,Shares\n2020-01-01,Cancellation,Ada,5', /What is a row of the type “Cancellation”/],
    ['Date,Type,From,Shares\n2020-01-01,Buyback,Ada,-5', /minus sign/],
    ['Date,Type,Shareholder,Shares\n2020-01-01,Transfer,Ada,5', /A transfer needs a shareholder/],
    ['Date,From,Shares,Receiving holder\n2020-01-01,Ada,5,Ben', /“Receiving holder” the column for “To”/],
    ['Date,To,Shares,Description\n2020-01-01,Ada,5,Option grant', /Is this an issue\? Its parties/],
    ['Date,From,To,Shares,Reason\n2020-01-01,Ada,,5,Gift', /Is this a buyback\? Its parties/],
    ['Date,From,To,Shares\n2020-01-01,Ada,Cancelled,5', /or does it mean no one/],
    ['Date,To,From No,To No,Shares\n2020-01-01,Ada,1,5,5', /may number the shares/],
    ['Date,Member,From,To,Shares\n2020-01-01,Ada,,Ben,5', /beside From and To/],
    ['Date,Shareholder,Shares\n2020-01-01,Ada,5', /names one shareholder/],
    ['Date,To,Shares\n2020-01-01,Ada,5\n,Ben,5', /Row 3: .*\nDate is empty/],
    ['Date,To,Shares\n2020-01-01,Ada,5\n2020-01-02 Ben 5', /Row 3: .*\nDate/],
    ['Date,To,Shares\n2020-01-01,Ada,5\nTotal,,6', /The total is 6, but the rows add up to 5/],
  ])('asks about %j', (text, message) => {
    expect(entries(text)).toMatch(message);
  });
});

describe('the user’s choices', () => {
  const open = (text) => rules.openList('holders', text, ENGLISH).value;
  const read = (list) => rules.finished(rules.readHolderList(list, OPTIONS));
  const records = (list) => read(list).records.map(({ value }) => value);

  test('a list in another language is read once its columns are named', () => {
    const list = open('Mitgliederliste\nMitglied;Anteile\nJörg Müller;12\nSumme;12');
    expect(records(rules.withMeaning(rules.withMeaning(list, 0, 'name'), 1, 'shares'))).toEqual([
      { name: 'Jörg Müller', shares: 12 },
    ]);
  });

  test.each([
    ['Name;Vorname\nMüller;Jörg', ['firstName'], { name: 'Jörg Müller' }],
    ['Name;Nachname\nJörg;Müller', ['lastName'], { name: 'Jörg Müller' }],
    ['Name;Vorname\nJörg Müller;Jörg', ['firstName'], { name: 'Jörg Müller' }],
    [
      'Name;Phone;Occupation\nAda;555;Miller',
      ['notes', 'notes'],
      { name: 'Ada', notes: 'Phone: 555\nOccupation: Miller' },
    ],
  ])('in %j, columns taken for %j are stored', (text, meanings, holder) => {
    const list = meanings.reduce((each, meaning, at) => rules.withMeaning(each, at + 1, meaning), open(text));
    expect(records(list)).toEqual([holder]);
  });

  test('a mended date can turn its column round', () => {
    const list = open('Name,Date\nAda,03/04/2019\nBen,13/04/2019');
    expect(records(list)[0].date).toBe('2019-04-03');
    const edit = { lines: [read(list).lines[2]], column: 1, text: ' 04/13/2019 ' };
    expect(records(rules.withCells(list, [edit]))[0].date).toBe('2019-03-04');
  });

  test.each([
    [rules.LEAVE_OUT, 1],
    [rules.KEEP, 2],
  ])('a total agrees whether a row is to %s or not', (answer, count) => {
    const list = open('Name,Shares\nAda,5\nOption pool,2\nTotal,7');
    const [
      {
        cases: [{ key }],
      },
    ] = read(list).context.questions.all();
    const reading = read(rules.withAnswer(list, [key], answer));
    expect([reading.records.length, reading.lines.flatMap(({ problems }) => problems)]).toEqual([count, []]);
  });
});

test('no text makes a reader throw, and what is read is whole', () => {
  const piece = fc.oneof(
    fc.constantFrom('\t', '\t', '\n', '\n', ',', ';', '"', '\r', ' ', '|', '\ufeff', '__proto__'),
    fc.constantFrom(
      'Name',
      'Shares',
      'Date',
      'From',
      'To',
      'Type',
      'Total',
      'Issue',
      'Ada',
      'Treasury',
      '-',
      '*',
    ),
    fc.constantFrom(
      '5',
      '1,200',
      '0',
      '2020-01-01',
      '03/04/19',
      '31 Feb 00',
      '99999999999999999999',
      '0000-00-00',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const heading = fc.constantFrom('', 'Name\tShares\tDate\n', 'Name,Number\n', 'Date\tFrom\tTo\tShares\n');
  const property = fc.property(heading, fc.array(piece, { maxLength: 30, size: 'max' }), (start, pieces) => {
    const text = start + pieces.join('');
    for (const [result, isWhole] of [
      [holders(text), ({ name, shares = 1, date }) => name && Number.isSafeInteger(shares) && date !== ''],
      [
        entries(text),
        ({ type, quantity, from, to, date }) => date && !rules.flawOf(type, quantity, from, to),
      ],
    ]) {
      expect(typeof result === 'string' ? result.length > 0 : result.every(isWhole)).toBe(true);
    }
  });
  fc.assert(property, { seed: 14, numRuns: 1500 });
});

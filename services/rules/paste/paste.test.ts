// cases.json and the lists here are model-labelled. In a case, null means refused.
import * as fc from 'fast-check';

import { ENGLISH, FRENCH, GERMAN, times } from '@/tests/samples';

import * as rules from '..';
import cases from './cases.json';

const MARKS = { en: ENGLISH, de: GERMAN, fr: FRENCH };
const OPTIONS = { marks: ENGLISH, today: '2027-01-01', currency: 'USD' };
const resultOf = (reading) => (reading.ok ? reading.value : reading.message);
const holders = (text, more) => resultOf(rules.readPastedHolders(text, { ...OPTIONS, ...more }));
const entries = (text, more) => resultOf(rules.readPastedEntries(text, { ...OPTIONS, ...more }));

function listOf(kind, text, source) {
  const paste = { ...rules.newPaste(kind, text), ...source };
  return rules.finished(rules.readList(rules.readSheet(kind, paste.parts).value, paste, OPTIONS));
}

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
    return listOf(kind, text).columns.map(({ meaning }) => meaning);
  };
  const each = (table) =>
    Object.entries(table).flatMap(([meaning, all]) => all.split('|').map((heading) => [heading, meaning]));

  test.each(
    each({
      name: 'Name of Member|Shareholder’s Full Name|Stakeholder Name|Holder|shareholder_name|Name (Last, First)|NAME(S)|Share holder|Registered holder',
      registrationNumber:
        'Membership No|Member #|memberId|Reg. No.|Registration|Folio No.|Stakeholder ID|Ref|No.|Nº',
      shares:
        'No. of Shares Held|# Shares|Holding|Shareholding|Units|Qty|Number held|Ordinary Shares of £1 each|Common Stock|Shares (1)|Balance|Shares as at 31/12/2025|sharesHeld|Total shares|Shares Outstanding',
      date: 'Date of entry as a member|Member since|Date acquired|Issue Date|Joined|Date of allotment|Date (dd/mm/yyyy)|Date of becoming a member',
      price: 'Price/share|Issue price|Amount paid per share|Price ($)|Price per share (USD)',
      email: 'E-mail Address|Email ID',
      address: 'Address Line 1|Address2|Post Code|ZIP|State/Province|Registered address',
      unused: '% of shares|Percentage',
      nominal: 'Share capital',
      notes:
        'Account no|Price (EUR)|Price (pence)|Date of birth|Date ceased|Phone number|Certificate No.|Share numbers|Share class|Class of shares|Amount paid|Nominal value|Options|Fully diluted shares|Tax ID|Bank account number|Contact name|S.No|#|Title|Father’s name|Share price paid in total',
    }),
  )('in a list of holders, %j is %s', (heading, meaning) => {
    expect(meaningsOf('holders', [heading, 'Notes'])[0]).toBe(meaning);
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
        'Consideration|Total price|Balance|Certificate no. from|Distinctive numbers to|Share type|Transfer no.|From No|ID',
    }),
  )('in a list of transactions, %j is %s', (heading, meaning) => {
    expect(meaningsOf('entries', [heading, 'Price'])[0]).toBe(meaning);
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
      'Name,Shares\nAda Okafor,1200\nBen Ames,300\n\n* Held jointly\n(1) Fully paid\nSource: the minute book',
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
    expect(holders(text)).toMatchObject(ADA_AND_BEN);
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
    ['Name,Shares\nAda,1,200\nBen,300', /^Row 2: The row has too many cells/],
    ['Shares,Name\n5,Okafor, Ada\n5,Ben', /^Row 2: The row has too many cells/],
    ['Name,Shares\n"Ada,5\nBen,5', /Row 2 has a quotation mark/],
    ['Name\tTown\tShares\nAda\t"\t5\nBen\t"\t6', /^Row 2: .*ditto mark.*\nRow 3: /],
    ['Name,Shares,Price,Currency\nAda,5,2,EUR', /^Row 2: Price “2”: Give it in USD, not EUR/],
    ['Name,ID\nAda,1.23457E+11', /^Row 2: ID .* lost what this cell held/],
    ['Name,Shares\nAda,5\nTotal Class A,6', /^Row 3: The rows do not add up/],
    ['Name,Shares\nAda,5\nTotal,0', /^Row 3: The rows do not add up/],
    ['Name,Shares\nAda,5\nSubtotal,5\nBen,2\nSubtotal,3', /^Row 5: The rows do not add up/],
    ['Name,Shares\nAda,n/a', /^Row 2: Shares “n\/a”/],
    ['Name,Shares\nAda,-5', /below 0/],
    ['Name;Shares\nAda;1.200', /^Row 2: Shares “1.200”/],
    ['Name,Number,Shares\nAda,M-1,5\nada,m-1,6', /^Row 3: The number m-1 is used twice/],
    ['Name,Date\nAda,25/12/2019\nBen,12/25/2019', /day or the month may come first/],
    ['Name,Date\nAda,25/12/2019\nBen,31/02/2019', /^Row 3: .* no such date/],
    ['Name,Shares\nAda,1.2E+07', /Shares “1.2E\+07”/],
    ['Name,Shares\n#REF!,5', /lost what this cell held/],
    ['Name,Shares,Price paid\nAda,5,50', /price of one share or of all/],
    ['Name,Date\nAda,04.13.2019', /month may come first/],
    ['First name,Last name,Company,Shares\nAda,Okafor,Alder Ltd,5', /company or the person/],
    ['Name,Date\nAda,April 2019', /Write a full date/],
    ['Name,Date\nAda,43558', /count of days/],
    ['Name,Shares', /no rows beneath/],
  ])('refuses %j', (text, message) => {
    expect(holders(text)).toMatch(message);
  });

  test('beside the names, "Member" holds the numbers', () => {
    expect(holders('Member,Name\n001,Ada')).toEqual([{ name: 'Ada', registrationNumber: '001' }]);
  });

  test('every problem is named at once, with its row and cell', () => {
    expect(holders('Name\tEmail\tShares\n\nAda\tada@\tten\n\tb@example.com\t5')).toMatch(
      /Row 3: Shares “ten”: .*\nRow 3: Email “ada@”: Enter one email.*\nRow 4: The row has no name/,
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
    const namesOf = (count) => `Name\n${times(count, (i) => `Member ${i}`).join('\n')}`;
    expect(holders(namesOf(10_000))).toHaveLength(10_000);
    expect(holders(namesOf(10_001))).toMatch(/at most 10,000 rows/);
    expect(holders('x'.repeat(2_000_001))).toMatch(/at most 2,000,000 characters/);
  });
});

describe('lists of transactions', () => {
  const moves = (text, more) => entries(text, more).map(({ type, from, to }) => [type, from, to]);

  test('the company is no party, under any of its names', () => {
    const text =
      'Date,From,To,Shares\n2020-01-01,Company,Ada,9\n2020-01-02,ALDER LTD,Ben,9\n2020-01-03,Ada,Treasury,1\n2020-01-04,—,Cy,1';
    expect(moves(text, { capital: { companyName: 'Alder Ltd' } })).toEqual([
      ['issue', undefined, 'Ada'],
      ['issue', undefined, 'Ben'],
      ['buyback', 'Ada', undefined],
      ['issue', undefined, 'Cy'],
    ]);
  });

  test('one column of shareholders serves issues and buybacks, with notes and a net total', () => {
    const text =
      'Date,Transaction,Shareholder,Shares\nFirst year\n2020-01-01,Issue of shares,Ada,9\n2020-01-02,Share Repurchase,Ada,2\nTotal,,,7\nAll were paid in cash';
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
    ['Date,Type,From,Shares\n2020-01-01,Cancellation,Ada,5', /Type “Cancellation”: It may be/],
    ['Date,Type,From,To,Shares\n2020-01-01,Transfer,Ada,Ben,-5', /minus sign/],
    ['Date,Type,Shareholder,Shares\n2020-01-01,Transfer,Ada,5', /A transfer needs a shareholder/],
    ['Date,Member,From,To,Shares\n2020-01-01,Ada,,Ben,5', /under From or To/],
    ['Date,Shareholder,Shares\n2020-01-01,Ada,5', /may be an issue/],
    ['Date,From,To,Shares\n2020-01-01,Treasury,Ada,5', /never reissued/],
    ['Date,To,Shares\n2020-01-01,Ada,5\n,Ben,5', /Row 3: Date is empty/],
    ['Date,To,Shares\n2020-01-01,Ada,5\n2020-01-02 Ben 5', /Row 3: Date/],
    ['Date,To,Shares\n2020-01-01,Ada,5\nTotal,,6', /Row 3: The rows do not add up/],
    ['To,Shares\nAda,5', /which column has the dates/],
  ])('refuses %j', (text, message) => {
    expect(entries(text)).toMatch(message);
  });
});

describe('how rows start', () => {
  const leftOut = (kind, text) =>
    listOf(kind, text).rows.flatMap(({ number, leftOutAs }) => (leftOutAs ? `${number} ${leftOutAs}` : []));

  test('a title, a labelled total and a whole cell that says so are unticked', () => {
    const text = 'Our members\nName,Shares,Status\nAda,5,\nBen,6,Cancelled\n\nCy Young,,\nTotal,5,';
    expect(leftOut('holders', text)).toEqual(['1 title', '4 cancelled', '6 title', '7 total']);
  });

  test('words within a note, and a sum with a name, untick nothing', () => {
    const text = 'Name,Shares,Notes\nAda,5,Former chair\nBen,5,Cert 3 cancelled\nCy,10,Total\nDi,,';
    expect(leftOut('holders', text)).toEqual([]);
  });
});

test('a column with no meaning is kept in the notes under its heading, but a percentage is not', () => {
  expect(holders('Name,Phone,Stake,Comments\nAda,555,40%,Chair')).toEqual([
    { name: 'Ada', notes: 'Phone: 555\nChair' },
  ]);
});

test('columns for several classes add up', () => {
  expect(holders('Name,Class A shares,Class B shares\nAda,5,6')).toEqual([{ name: 'Ada', shares: 11 }]);
});

test('a list in another language is read once its columns are named', () => {
  const text = 'Mitgliederliste\nVorname;Nachname;Anteile\nJörg;Müller;12\nSumme;;12';
  const { rows } = listOf('holders', text, { meanings: ['firstName', 'lastName', 'shares'] });
  expect(rows.filter((row) => !row.leftOutAs)).toMatchObject([{ to: { name: 'Jörg Müller' }, quantity: 12 }]);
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
      [
        holders(text),
        ({ name, registrationNumber, shares = 1, date }) =>
          (name || registrationNumber) && Number.isSafeInteger(shares) && date !== '',
      ],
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

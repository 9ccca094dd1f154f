import * as fc from 'fast-check';
import Papa from 'papaparse';

import { finished, formatCount, openList, withCell, withDecision } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { company, ENGLISH, FRENCH, GERMAN, issue, times, transfer } from '@/tests/samples';

import { addEntry, mergeHolders, removeBatch, saveShareholder } from '..';
import * as pasting from '.';

const { planPaste, savePaste, NEW_HOLDER } = pasting;

/** A register, and a way to plan pastes into it. */
async function registerOf(contents, marks = ENGLISH) {
  const { register } = await openSample(company(contents));
  const options = { marks, today: '2026-06-15', currency: 'USD', dayFirst: true };
  function plan(kind, text, { change = (list) => list, choices = {} } = {}) {
    const list = change(openList(kind, text, options).value);
    const partyChoices = new Map(Object.entries(choices).map(([name, id]) => [`${name}\n`, id]));
    return finished(
      planPaste(register.current(), { kind, list, options, openingDate: '2026-01-01', partyChoices }),
    );
  }
  async function paste(...how) {
    expect(await register.run(savePaste(plan(...how)))).toMatchObject({ ok: true });
  }
  function holdings() {
    const { shareholders, position } = register.current();
    return Object.fromEntries(
      shareholders.map(({ id, name, registrationNumber }) => [
        `${name} ${registrationNumber}`,
        position.balances.get(id) ?? 0,
      ]),
    );
  }
  return { register, plan, paste, holdings };
}

const problemsOf = (plan) =>
  plan.rows.problem
    .map((index) => pasting.describeRow(plan, index))
    .map(({ title, lines }) => `${title}: ${lines}`);
const partiesOf = (plan) =>
  plan.parties.map((party) => `${pasting.partyLabel(party)}: ${pasting.describePastedParty(plan, party)}`);

describe('holders', () => {
  test('shares are issued on the row’s date or the one for all, as one batch that can be removed', async () => {
    const { register, paste } = await registerOf({ holders: [] });
    await paste(
      'holders',
      'Name,Number,Town,Shares,Date,Price\nAda,7,Alder,5,2019-04-03,1.50\nBen,8,,6,,\nCy,9,,0,,',
    );
    const { shareholders, transactions } = register.current();
    expect(shareholders).toMatchObject([{ name: 'Ada', address: 'Alder' }, { name: 'Ben' }, { name: 'Cy' }]);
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
  ])('beside %j, %j is offered %j', async (holders, text, numbers) => {
    const { plan } = await registerOf({ holders });
    expect(plan('holders', text).offeredNumbers).toEqual(numbers);
  });

  test('a holder is there already by number and name, or by name alone, and a namesake can be added', async () => {
    const { plan, paste, holdings } = await registerOf({
      holders: ['A', 'B', { name: 'C', formerNames: ['Old C'] }],
    });
    const text = 'Name,Number,Shares\na,rn-1,5\nB,,5\nOld C,RN-3,\nA,RN-9,7';
    expect(pasting.describePassedOver(plan('holders', text))).toEqual([
      'In the register already: 3 rows, 2 with other shares than listed',
    ]);
    await paste('holders', text, { change: (list) => withDecision(list, [2, 3], 'kept') });
    expect(holdings()).toEqual({ 'A RN-1': 0, 'B RN-2': 0, 'C RN-3': 0, 'A RN-9': 7, 'B RN-10': 5 });
  });

  test('a number that belongs to another name is a problem, and nothing can be saved', async () => {
    const { register, plan } = await registerOf();
    const planned = plan('holders', 'Name,Number\nZed,rn-1\nYan,RN-5');
    expect(problemsOf(planned)).toEqual([
      'Row 2: Number “rn-1”: This registration number already belongs to A (RN-1)',
    ]);
    expect(await register.run(savePaste(planned))).toMatchObject({ ok: false });
  });

  test('a holder’s second certificate, once kept, is a second issue', async () => {
    const { paste, holdings } = await registerOf({ holders: [] });
    await paste('holders', 'Name,Number,Shares\nAda,1,5\nAda,1,6', {
      change: (list) => withDecision(list, [3], 'kept'),
    });
    expect(holdings()).toEqual({ 'Ada 1': 11 });
  });

  test('too few authorized shares are said with the figure needed', async () => {
    const { plan } = await registerOf({
      capital: { authorizedCapital: '50', parValue: '0.5' },
      entries: [issue('2020-01-01', 'A', 40)],
    });
    expect(plan('holders', 'Name,Shares\nX,60').canSave).toBe(true);
    const planned = plan('holders', 'Name,Shares\nX,60\nY,1200');
    expect(planned.canSave).toBe(false);
    expect(pasting.describeAuthorizedNeeded(planned)).toBe(
      'This needs 1,300 authorized shares, an authorized capital of USD 650.00. The company has 100.',
    );
  });

  test('unread figures, classes and members who have left are pointed out', async () => {
    const { plan } = await registerOf();
    expect(plan('holders', 'Name;Anteile\nX;5').cautions).toEqual([
      expect.stringMatching(/^No column is taken for the shares/),
    ]);
    expect(
      plan('holders', 'Name,Class,Shares,Date ceased\nX,A,5,\nY,B,5,2020-01-01\nZ,C,0').cautions,
    ).toEqual([
      expect.stringMatching(/^“Class” names several classes/),
      expect.stringMatching(/^“Date ceased” .* row 3/),
    ]);
  });

  test('a preview of a register that has changed since is not saved', async () => {
    const { register, plan } = await registerOf();
    const planned = plan('holders', 'Name\nX');
    await register.run(addEntry({ type: 'issue', date: '2020-01-01', toShareholderId: 'A', quantity: 1 }));
    expect(await register.run(savePaste(planned))).toMatchObject({ refusal: { rule: 'stale-preview' } });
  });
});

describe('transactions', () => {
  const TWINS = {
    holders: ['A', { id: 'one', name: 'Sam' }, { id: 'two', name: 'Sam' }, { name: 'Old', archived: true }],
  };
  const list = (...rows) => ['Date,From,To,Shares', ...rows].join('\n');

  test('a party is matched by number, then by name, and a shared name is asked about', async () => {
    const { plan, paste, holdings } = await registerOf(TWINS);
    const text = list(
      '2020-01-01,,a,10',
      '2020-01-02,A,rn-2,1',
      '2020-01-03,A,Sam,2',
      '2020-01-04,A,New One,3',
      '2020-01-05,new  one,A,1',
    );
    expect(partiesOf(plan('entries', text))).toEqual([
      'a: Taken for A (RN-1)',
      'rn-2: Taken for Sam (RN-2)',
      'Sam: 2 shareholders have this name. Choose which.',
      'New One: New shareholder, RN-5',
    ]);
    expect(plan('entries', text).canSave).toBe(false);
    await paste('entries', text, { choices: { sam: 'two' } });
    expect(holdings()).toEqual({
      'A RN-1': 5,
      'Sam RN-2': 1,
      'Sam RN-3': 2,
      'Old RN-4': 0,
      'New One RN-5': 2,
    });
  });

  test('the numbers in a list tell its namesakes apart', async () => {
    const { plan } = await registerOf();
    const rows = ['Kim,K1', 'Kim,K2', 'Kim,', 'Lee,L1', 'Lee,', 'Zed,RN-1', 'B,77'].map(
      (party) => `2020-01-01,${party},1`,
    );
    expect(
      partiesOf(plan('entries', ['Date,Transferee,Transferee folio,Shares', ...rows].join('\n'))),
    ).toEqual([
      'Kim (K1): New shareholder, K1',
      'Kim (K2): New shareholder, K2',
      expect.stringMatching(/^Kim: .* Choose who this is/),
      'Lee (L1): New shareholder, L1',
      'Lee: New shareholder, L1',
      'Zed (RN-1): This number belongs to A. Choose who this is.',
      'B (77): Taken for B (RN-2)',
    ]);
  });

  test('equal rows all count, and each stored entry stands for one of them', async () => {
    const { plan, paste, holdings } = await registerOf({ entries: [issue('2020-01-01', 'A', 5)] });
    const text = list(...times(3, () => '2020-01-01,,A,5'));
    await paste('entries', text);
    expect(holdings()['A RN-1']).toBe(15);
    expect(plan('entries', text)).toMatchObject({ entries: [], canSave: false });
  });

  test('a name that was pointed at a holder does not add its rows again', async () => {
    const { plan, paste } = await registerOf();
    const text = list('2020-01-01,,Mr A,5');
    await paste('entries', text, { choices: { 'mr a': 'A' } });
    expect(problemsOf(plan('entries', text))).toEqual([expect.stringMatching(/under another name/)]);
    expect(plan('entries', text, { choices: { 'mr a': 'A' } }).rows.already).toHaveLength(1);
    expect(plan('entries', text, { choices: { 'mr a': NEW_HOLDER } }).canSave).toBe(true);
  });

  test('every row that the ledger refuses is named at once', async () => {
    const { plan } = await registerOf({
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
    expect(problemsOf(plan('entries', text))).toEqual([
      'Row 2: Shares “5”: This leaves A with −3 shares on 2022-01-01, at a transaction that the register has already',
      'Row 3: Shares “6”: This leaves Sam with −1 share on 2021-01-02',
      'Row 5: To “Old”: Old is archived. Unarchive them first.',
    ]);
    expect(problemsOf(plan('entries', list('2021-01-05,A,RN-1,1')))).toEqual([
      'Row 2: To “RN-1”: A transfer needs two different shareholders',
    ]);
  });

  describe('after holders were pasted with their shares', () => {
    const HISTORY = ['2012-01-01,,Ada,100', '2015-01-01,Ada,Ben,40'];
    const doubted = (plan) =>
      problemsOf(plan).map((problem) => /^Row (\d).*may count this already/.exec(problem)[1]);

    test.each([
      ['on one date', 'Name,Shares\nAda,60\nBen,40'],
      ['since they joined', 'Name,Shares,Date\nAda,60,2012-01-01\nBen,40,2015-01-01'],
    ])('%s, the history that those count is not added unasked', async (_when, members) => {
      const { plan, paste } = await registerOf({ holders: [] });
      await paste('holders', members);
      const asked = plan('entries', list(...HISTORY));
      expect([doubted(asked), asked.canSave, asked.outstandingAfter]).toEqual([['2', '3'], false, 100]);
      const change = (each) => withDecision(each, [2, 3], 'kept');
      expect(plan('entries', list(...HISTORY), { change })).toMatchObject({
        canSave: true,
        outstandingAfter: 200,
      });
    });

    test('later transactions are added', async () => {
      const { paste, holdings } = await registerOf({ holders: [] });
      await paste('holders', 'Name,Number,Shares\nAda,1,60\nBen,2,40');
      await paste('entries', list('2026-01-02,Ada,Ben,5'));
      expect(holdings()).toEqual({ 'Ada 1': 55, 'Ben 2': 45 });
    });
  });

  test('a history can be pasted in parts, the later one first', async () => {
    const { paste, register } = await registerOf({ holders: [] });
    await paste('entries', list('2020-01-01,,Ada,100', '2021-01-01,Ada,Ben,40'));
    await paste('entries', list('2012-01-01,,Ada,7'));
    expect(register.current().position.outstanding).toBe(107);
  });

  test('an unreadable issue does not make its holder’s sales into problems', async () => {
    const { plan } = await registerOf();
    const text = list('2020-01-01,,A,ten', '2020-01-02,A,B,5');
    expect(problemsOf(plan('entries', text))).toEqual([expect.stringMatching(/^Row 2: Shares “ten”/)]);
    expect(plan('entries', text, { change: (pasted) => withCell(pasted, [2], 3, '10') }).canSave).toBe(true);
  });
});

test.each([
  ['holders', 'Name,Number,Shares\nA,RN-1,5\nB,RN-2,6\nC,RN-3,7'],
  ['holders', 'Name,Shares\nA,5\nB,6\nC,7'],
  ['entries', 'Date,To,Shares\n2020-01-01,A,5\n2020-01-01,B,6\n2020-01-01,C,7'],
  ['entries', 'Date,To,To ID,Shares\n2020-01-01,A,RN-1,5\n2020-01-01,B,RN-2,6\n2020-01-01,C,RN-3,7'],
])('after a merge, a rename and a new number, the %s %j add nothing again', async (kind, text) => {
  const { register, plan, paste } = await registerOf({ holders: [] });
  await paste(kind, text);
  const [a, b, c] = register.current().shareholders;
  await register.run(mergeHolders(b.id, a.id));
  await register.run(saveShareholder({ name: 'Cy', registrationNumber: 'X-9' }, c.id));
  expect(register.current().shareholders.map(({ name }) => name)).toEqual(['A', 'Cy']);
  expect(plan(kind, text)).toMatchObject({ holders: [], entries: [], rows: { already: [1, 2, 3] } });
});

describe('a random register, written out as cells and pasted', () => {
  const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
  const spelling = fc.record({
    marks: fc.constantFrom(ENGLISH, GERMAN, FRENCH),
    delimiter: fc.constantFrom('\t', ',', ';'),
    newline: fc.constantFrom('\n', '\r\n'),
    titles: fc.constantFrom([], [['Alder Ltd'], []]),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
    date: fc.constantFrom(
      (y, m, d) => `${y}-${m}-${d}`,
      (y, m, d) => `${d}/${m}/${y}`,
      (y, m, d) => `${MONTHS[m - 1]} ${Number(d)}, ${y}`,
    ),
  });
  const names = fc.uniqueArray(fc.stringMatching(/^[A-Zé李][a-zü]{1,4}(, | "| O'|; )[A-Z][a-z]{1,4}"?$/), {
    minLength: 2,
    maxLength: 6,
  });
  const dayOf = (step, { date }) =>
    date(...new Date(Date.UTC(2019, 0, 1 + step * 9)).toISOString().slice(0, 10).split('-'));
  const written = (table, { titles, order, delimiter, newline }) =>
    Papa.unparse([...titles, ...table.map((cells) => order.map((column) => cells[column]))], {
      delimiter,
      newline,
    });
  const LARGE = { holders: [], capital: { authorizedCapital: '1000000000' } };

  test('as holders gives its cap table, and adds nothing the second time', async () => {
    const property = fc.asyncProperty(
      names,
      fc.infiniteStream(fc.nat(5_000_000)),
      spelling,
      async (all, figures, how) => {
        const rows = all.map((name, i) => [name, `00${i}`, figures.next().value]);
        const total = rows.reduce((sum, [, , shares]) => sum + shares, 0);
        const cells = rows.map(([name, number, shares], i) => [
          name,
          number,
          formatCount(shares, how.marks),
          dayOf(i, how),
        ]);
        const text = written(
          [
            ['Member', 'Folio', 'Shares held', 'Joined'],
            ...cells,
            ['Total', '', formatCount(total, how.marks), ''],
          ],
          how,
        );
        const { plan, paste, holdings } = await registerOf(LARGE, how.marks);
        await paste('holders', text);
        expect(holdings()).toEqual(
          Object.fromEntries(rows.map(([name, number, shares]) => [`${name} ${number}`, shares])),
        );
        expect(plan('holders', text)).toMatchObject({ holders: [], entries: [], rows: { problem: [] } });
      },
    );
    await fc.assert(property, { seed: 14, numRuns: 100 });
  });

  test('as transactions gives its cap table, oldest or newest first, and adds nothing the second time', async () => {
    const moves = fc.array(fc.tuple(fc.nat(6), fc.nat(6), fc.integer({ min: 1, max: 90_000 })), {
      minLength: 4,
      maxLength: 25,
    });
    const property = fc.asyncProperty(
      names,
      moves,
      spelling,
      fc.boolean(),
      async (all, wishes, how, isNewestFirst) => {
        const held = {};
        const cells = wishes.map(([seller, buyer, wish], step) => {
          const from = held[all[seller]] > 0 ? all[seller] : '';
          const to = all[buyer] && all[buyer] !== from ? all[buyer] : from ? '' : all[0];
          const quantity = from ? Math.min(wish, held[from]) : wish;
          if (from) held[from] -= quantity;
          if (to) held[to] = (held[to] ?? 0) + quantity;
          return [dayOf(Math.floor(step / 3), how), from, to, formatCount(quantity, how.marks)];
        });
        const text = written(
          [['Date', 'From', 'To', 'Quantity'], ...(isNewestFirst ? cells.reverse() : cells)],
          how,
        );
        const { register, plan, paste } = await registerOf(LARGE, how.marks);
        const { outstandingAfter } = plan('entries', text);
        await paste('entries', text);
        const { shareholders, position } = register.current();
        expect(
          Object.fromEntries(shareholders.map(({ id, name }) => [name, position.balances.get(id)])),
        ).toEqual(held);
        expect(position.outstanding).toBe(outstandingAfter);
        expect(plan('entries', text)).toMatchObject({ holders: [], entries: [], rows: { problem: [] } });
      },
    );
    await fc.assert(property, { seed: 14, numRuns: 100 });
  });
});

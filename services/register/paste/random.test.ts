import * as fc from 'fast-check';
import Papa from 'papaparse';

import { formatCount, likenessKey, openList, withAnswer } from '@/services/rules';
import { registerToPasteInto } from '@/tests/pasting';
import { ENGLISH, FRENCH, GERMAN, issue, times, transfer } from '@/tests/samples';

import { answerForHolder, answerForName } from './parties';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const LARGE = { capital: { authorizedCapital: '100000000000' } };

const layout = fc.record({
  marks: fc.constantFrom(ENGLISH, GERMAN, FRENCH),
  delimiter: fc.constantFrom('\t', ',', ';'),
  newline: fc.constantFrom('\n', '\r\n'),
  titles: fc.constantFrom([], [['Alder Ltd'], []]),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
  date: fc.constantFrom(
    (y, m, d) => `${y}-${m}-${d}`,
    (y, m, d) => `${d}/${m}/${y}`,
    (y, m, d) => `${MONTHS[m - 1]} ${Number(d)}, ${y}`,
  ),
});
const names = fc.uniqueArray(fc.stringMatching(/^[A-Zé李][a-zü]{1,4}(, | "| O'|; )[A-Z][a-z]{1,4}"?$/), {
  minLength: 2,
  maxLength: 6,
  selector: likenessKey,
});
// The first is the 13th, which settles the order of day and month.
const dayOf = (step, { date }) =>
  date(...new Date(Date.UTC(2019, 0, 13 + step * 9)).toISOString().slice(0, 10).split('-'));
const written = (table, { titles, order, delimiter, newline }) =>
  Papa.unparse(
    [
      ...titles,
      ...table.map((cells) => order.flatMap((column) => (table[0][column] ? (cells[column] ?? '') : []))),
    ],
    { delimiter, newline },
  );
const sumOf = (rows) => rows.reduce((sum, { shares }) => sum + shares, 0);
const tableOf = (held) =>
  Object.entries(held)
    .filter(([, shares]) => shares > 0)
    .sort();

/** Transactions that replay, with the holdings that they leave. */
function historyOf(all, wishes) {
  const held = {};
  const rows = wishes.map(([seller, buyer, wish]) => {
    const from = held[all[seller]] > 0 ? all[seller] : '';
    const to = all[buyer] && all[buyer] !== from ? all[buyer] : from ? '' : all[0];
    const shares = from ? Math.min(wish, held[from]) : wish;
    if (from) held[from] -= shares;
    if (to) held[to] = (held[to] ?? 0) + shares;
    return { from, to, shares };
  });
  return { held, rows };
}
const wishes = fc.array(fc.tuple(fc.nat(6), fc.nat(6), fc.integer({ min: 1, max: 90_000 })), {
  minLength: 4,
  maxLength: 25,
});

/** Random figures now and then add up, and that is rightly asked about. */
function denyTotals(paste) {
  while (paste.open().some(({ text }) => text.includes('a total'))) paste.answer('a total', 'Not a total');
  return paste;
}

describe('a clean list in any layout asks nothing, gives its cap table, and adds nothing the second time', () => {
  async function check(kind, table, how, held) {
    const into = await registerToPasteInto(LARGE, how.marks);
    const paste = () => denyTotals(into[kind](written(table, how)));
    const { position } = paste().plan();
    await paste().save();
    expect(into.capTable()).toEqual(tableOf(held));
    expect(into.register.current().position.outstanding).toBe(position.outstanding);
    expect(paste().plan()).toMatchObject({ isSettled: true, canSave: false });
  }

  test('of holders', () =>
    fc.assert(
      fc.asyncProperty(names, fc.infiniteStream(fc.nat(5_000_000)), layout, (all, figures, how) => {
        const rows = all.map((name) => ({ name, shares: figures.next().value }));
        const cells = rows.map(({ name, shares }, i) => [
          name,
          `00${i + 1}`,
          formatCount(shares, how.marks),
          dayOf(i, how),
        ]);
        const table = [
          ['Member', 'Folio', 'Shares held', 'Joined'],
          ...cells,
          ['Total', '', formatCount(sumOf(rows), how.marks)],
        ];
        return check(
          'holders',
          table,
          how,
          Object.fromEntries(rows.map(({ name, shares }) => [name, shares])),
        );
      }),
      { seed: 14, numRuns: 100 },
    ));

  test('of transactions, oldest or newest first', () =>
    fc.assert(
      fc.asyncProperty(names, wishes, layout, fc.nat(2), (all, moves, how, sorting) => {
        const { held, rows } = historyOf(all, moves);
        const dated = rows.map((row, step) => ({ ...row, day: Math.floor(step / 3) }));
        const sorted = [dated, dated.slice().reverse(), dated.slice().sort((a, b) => b.day - a.day)][sorting];
        const cells = sorted.map(({ day, from, to, shares }) => [
          dayOf(day, how),
          from,
          to,
          formatCount(shares, how.marks),
        ]);
        return check('entries', [['Date', 'From', 'To', 'Quantity'], ...cells], how, held);
      }),
      { seed: 14, numRuns: 100 },
    ));
});

describe('a list with slips saves the right cap table, or is held back', () => {
  // A heading, and what it has for rows that count and for those that do not.
  const ending = fc.constantFrom(
    ['Status', 'Live', 'Struck off'],
    ['Date cancelled', '', '2021-03-15'],
    ['Gelöscht am', '', '15.03.2021'],
    ['État', 'valide', 'annulé'],
    ['Gone?', '', 'x'],
    ['Live', '1', '0'],
    ['Notes', '', 'Cancelled in error'],
  );
  const sometimes = (value) => fc.oneof(fc.constant(undefined), fc.constant(undefined), value);
  const slips = fc.record({
    repeat: sometimes(fc.nat()),
    total: sometimes(fc.constantFrom('Total', 'Shares in issue', 'Yhteensä', 'Everyone', '')),
    ended: sometimes(fc.tuple(fc.nat(), ending)),
    cut: sometimes(fc.integer({ min: 1, max: 150 })),
  });

  function checks(kind, arbitrary, listOf) {
    const outcomes = { saved: 0, held: 0 };
    const property = fc.asyncProperty(arbitrary, slips, layout, async (input, slip, how) => {
      const { heading, rows, held, cellsOf, totalRow } = listOf(input, slip, how);
      const [place, [statusHeading, live, gone] = []] = slip.ended ?? [];
      const table = rows.map((row, i) => [...cellsOf(row, i), live]);
      if (slip.ended)
        table.splice(place % rows.length, 0, [
          ...cellsOf({ name: 'Gus', to: 'Gus', number: 'G', shares: 77 }, 0),
          gone,
        ]);
      if (slip.total !== undefined) table.push(totalRow(slip.total, formatCount(sumOf(rows), how.marks)));
      const whole = written([[...heading, statusHeading], ...table], how);
      const text = whole.slice(0, whole.length - (slip.cut ?? 0));

      const into = await registerToPasteInto(LARGE, how.marks);
      const canSave = openList(kind, text, how.marks).ok && into[kind](text).plan().canSave;
      outcomes[canSave ? 'saved' : 'held']++;
      if (!canSave) return;
      await into[kind](text).save();
      expect(into.capTable()).toEqual(tableOf(held));
    });
    return fc
      .assert(property, { seed: 21, numRuns: 300 })
      .then(() => expect(Math.min(outcomes.saved, outcomes.held)).toBeGreaterThan(30));
  }
  // Only a long list is ever cut.
  const padded = (all, { cut }) => (cut ? all.concat(times(60, (i) => `Member ${i}`)) : all);

  test('of holders', () =>
    checks(
      'holders',
      fc.tuple(names, fc.infiniteStream(fc.integer({ min: 2, max: 90_000 })), fc.boolean()),
      ([all, figures, hasNumbers], slip, how) => {
        const rows = padded(all, slip).map((name, i) => ({
          name,
          number: `M-${i}`,
          shares: figures.next().value,
        }));
        const held = Object.fromEntries(rows.map(({ name, shares }) => [name, shares]));
        if (slip.repeat !== undefined) {
          const first = rows[slip.repeat % rows.length];
          first.shares--;
          rows.push({ ...first, name: first.name.toUpperCase(), shares: 1 });
        }
        return {
          heading: ['Investor', hasNumbers && 'Folio', 'Shares', 'Date'],
          rows,
          held,
          cellsOf: ({ name, number, shares }, i) => [
            name,
            number,
            formatCount(shares, how.marks),
            dayOf(i, how),
          ],
          totalRow: (label, sum) => [label, '', sum, dayOf(0, how)],
        };
      },
    ));

  test('of transactions', () =>
    checks('entries', fc.tuple(names, wishes), ([all, moves], slip, how) => {
      const everyone = padded(all, slip);
      return {
        heading: ['Date', 'Transferor', 'Transferee', 'Shares'],
        ...historyOf(everyone, moves.concat(everyone.map((_name, i) => [-1, i, 1000 + i]))),
        cellsOf: ({ from, to, shares }, i) => [dayOf(i, how), from, to, formatCount(shares, how.marks)],
        totalRow: (label, sum) => [dayOf(99, how), '', label, sum],
      };
    }));
});

test('whatever the list and the answers, a preview that passes saves what it showed', async () => {
  const name = fc.constantFrom(
    'Ada',
    'ADA',
    'Mrs Ada',
    'Ben',
    'Sam',
    'Old',
    'Was',
    'Kim',
    'Lee',
    'RN-2',
    'RN-9',
    'Treasury',
    'Nil',
    '',
  );
  const number = fc.constantFrom('', '', 'RN-1', 'rn-2', 'RN-6', 'RN-9', 'OLD-1', '2021/2', '2019/2', '7');
  const shares = fc.constantFrom('1', '2', '3', '30', '0', '-2', 'x');
  const date = fc.constantFrom('2019-01-01', '2020-01-01', '2021-01-01', '03/04/2021', '');
  const listOf = (kind, heading, ...cells) =>
    fc
      .array(fc.tuple(...cells), { minLength: 1, maxLength: 6 })
      .map((rows) => ({ kind, text: [heading, ...rows].join('\n') }));
  const list = fc.oneof(
    listOf(
      'holders',
      'Name,Folio,Shares,Date,Town',
      name,
      number,
      shares,
      date,
      fc.constantFrom('', 'Alder'),
    ),
    listOf('entries', 'Date,From,From ID,To,To ID,Shares', date, name, number, name, number, shares),
    listOf('entries', 'Date,Member,Folio,Shares', date, name, number, shares),
  );
  const stored = {
    holders: [
      'Ada',
      { name: 'Ben', formerNames: ['Was'], formerNumbers: ['OLD-1'] },
      'Sam',
      { id: 'twin', name: 'Sam' },
      { name: 'Old', archived: true },
    ],
    entries: [issue('2019-01-01', 'Ada', 30), transfer('2021-01-01', 'Ada', 'Sam', 28)],
  };
  let saves = 0;
  const property = fc.asyncProperty(
    fc.array(list, { minLength: 2, maxLength: 3 }),
    fc.infiniteStream(fc.nat()),
    async (lists, picks) => {
      const into = await registerToPasteInto(stored);
      for (const { kind, text } of lists) {
        const paste = into[kind](text);
        for (let question; (question = paste.open()[0]);) {
          const { key, subject } = question.cases.find(({ answer }) => !answer);
          const answers = Object.keys({ ...subject.choices, ...question.choices });
          if (question.tool === 'holder') answers.push(answerForHolder('Ben'), answerForName('Zed'));
          paste.change((each) => withAnswer(each, [key], answers[picks.next().value % answers.length]));
        }
        const { canSave, isSettled, faults, position } = paste.plan();
        expect(isSettled || faults.length > 0).toBe(true);
        if (!canSave) continue;
        await paste.save();
        saves++;
        const figuresOf = ({ balances, treasury }) => [treasury, [...balances.values()].sort()];
        expect(figuresOf(into.register.current().position)).toEqual(figuresOf(position));
      }
    },
  );
  await fc.assert(property, { seed: 21, numRuns: 300 });
  expect(saves).toBeGreaterThan(200);
});

// A random register, written in a random layout with made-up words, and with slips that change either figure.
import * as fc from 'fast-check';

import { registerToPasteInto } from '@/tests/pasting';
import { times } from '@/tests/samples';

const SYLLABLES = ['ba', 'ke', 'zi', 'mo', 'vu', 'dra', 'ple', 'gni', 'wo', 'xu'];
// Each digit is written twice, so that no two words are one slip apart.
const wordFor = (number) =>
  [...String(number).padStart(2, '0')].map((digit) => SYLLABLES[digit].repeat(2)).join('');
const nameOf = (place) => `Q${wordFor(place)} J${wordFor(99 - place)}`;
const misspelt = (name) => name.slice(0, -2) + name.at(-1) + name.at(-2);
const dayOf = (place) => new Date(Date.UTC(2000 + place, place % 12, 13 + (place % 15)));

const DATES = [
  (day) => day.toISOString().slice(0, 10),
  (day) => day.toISOString().slice(0, 10).split('-').reverse().join('/'),
  (day) => `${day.getUTCMonth() + 1}/${day.getUTCDate()}/${day.getUTCFullYear()}`,
  (day) => day.toUTCString().slice(5, 16),
];
const HEADINGS = {
  name: ['Name', 'Shareholder', 'Name of member'],
  number: ['Member no.', 'Folio'],
  shares: ['Shares', 'No. of shares', 'Qty'],
  date: ['Date', 'Date of entry'],
  from: ['From', 'Transferor'],
  to: ['To', 'Buyer'],
};

const word = fc.nat(99).map((number) => `z${wordFor(number)}`);
const layouts = fc.record({
  separator: fc.constantFrom('\t', ',', ';', '|'),
  lineEnd: fc.constantFrom('\n', '\r\n'),
  writeDate: fc.constantFrom(...DATES),
  groupsDigits: fc.boolean(),
  hasNumbers: fc.boolean(),
  isNewestFirst: fc.boolean(),
  title: fc.option(word),
  words: fc.uniqueArray(word, { minLength: 4, maxLength: 4 }),
  order: fc.array(fc.nat(), { minLength: 6, maxLength: 6 }),
});
const slip = fc.record({ kind: fc.constantFrom('total', 'ended', 'repeat', 'typo', 'cut'), at: fc.nat() });
// A cut comes alone: with a row too many it could change neither figure.
const someSlips = fc
  .array(slip, { maxLength: 2 })
  .map((slips) => (slips.some(({ kind }) => kind === 'cut') ? slips.slice(0, 1) : slips));

function write(fields, rows, { separator, lineEnd, writeDate, groupsDigits, title, words, order }) {
  const columns = [...fields, 'note']
    .map((field, at) => ({ field, rank: order[at] }))
    .sort((a, b) => a.rank - b.rank);
  const cellOf = (value = '') =>
    value instanceof Date ? writeDate(value) : groupsDigits ? value.toLocaleString('en') : String(value);
  const lineOf = (cells) =>
    cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator);
  const heading = columns.map(
    ({ field, rank }) => HEADINGS[field]?.[rank % HEADINGS[field].length] ?? words[0],
  );
  const lines = [heading, ...rows.map((row) => columns.map(({ field }) => cellOf(row[field])))].map(lineOf);
  return (title ? [title, '', ...lines] : lines).join(lineEnd);
}

/** Cuts before the end of the last row's shares, as a clipboard might. */
const cutShort = (text, { lineEnd }, at) => text.slice(0, text.lastIndexOf(lineEnd) - (at % 12));

/** Taps Next and types the true figures. It answers nothing, but after one slip takes the tap that Check offers. */
async function saveOrWait(kind, text, holdings, slips) {
  const into = await registerToPasteInto({ capital: { authorizedCapital: '1000000000' } });
  const truth = [...holdings].filter(([, shares]) => shares > 0).sort();
  const figures = [truth.reduce((sum, [, shares]) => sum + shares, 0), truth.length];
  const paste = into[kind](text);
  if (slips === 0) expect([paste.asks(), paste.canSave(...figures)]).toEqual([[], true]);
  if (slips === 1 && paste.mismatch(...figures)?.remedy) paste.takeCause(...figures);
  if (!paste.canSave(...figures)) return 'waited';
  await paste.save(...figures);
  expect(into.capTable()).toEqual(truth);
  return slips === 0 ? 'clean' : 'mended';
}

async function holds(...parts) {
  const seen = new Set();
  const run = parts.pop();
  await fc.assert(
    fc.asyncProperty(...parts, async (...values) => void seen.add(await run(...values))),
    { seed: 30, numRuns: 150 },
  );
  expect([...seen].sort()).toEqual(['clean', 'mended', 'waited']);
}

test('a list of holders saves the right cap table, or waits', async () => {
  const holdings = fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 3, maxLength: 12 });
  await holds(holdings, layouts, someSlips, (shares, layout, slips) => {
    const { words } = layout;
    const rows = shares.map((count, i) => {
      return {
        name: nameOf(i),
        number: `M-${i}`,
        shares: count,
        date: dayOf(i),
        note: i % 3 ? '' : words[1],
      };
    });
    slips.forEach(({ kind, at }, turn) => {
      const place = 1 + (at % (shares.length - 1));
      const row = rows[place];
      const sum = rows.slice(0, place).reduce((total, each) => total + each.shares, 0);
      if (kind === 'total')
        rows.splice(place, 0, { name: `${words[2]} ${turn}`, shares: sum, date: row.date });
      if (kind === 'ended')
        rows.splice(place, 0, {
          name: nameOf(50 + turn),
          shares: 1 + (at % 900),
          date: row.date,
          note: words[3],
        });
      if (kind === 'repeat') rows.splice(place, 0, row);
      if (kind === 'typo') rows[place] = { ...row, shares: row.shares * 10 + 1 };
    });
    const text = write(['name', 'shares', 'date', ...(layout.hasNumbers ? ['number'] : [])], rows, layout);
    const cut = slips.find(({ kind }) => kind === 'cut');
    const truth = shares.map((count, i) => [nameOf(i), count]);
    return saveOrWait('holders', cut ? cutShort(text, layout, cut.at) : text, truth, slips.length);
  });
});

test('a history saves the right cap table, or waits', async () => {
  const moves = fc.array(fc.tuple(fc.nat(5), fc.nat(5), fc.integer({ min: 1, max: 5000 })), {
    minLength: 2,
    maxLength: 14,
  });
  await holds(moves, layouts, someSlips, (list, layout, slips) => {
    const { words } = layout;
    const held = new Map(times(6, (i) => [nameOf(i), 0]));
    // The history begins and ends with an issue, so that a cut loses shares.
    const rows = [[0, 0, 7001], ...list, [0, 1, 9001]].map(([giver, taker, shares], i) => {
      const from = held.get(nameOf(giver)) >= shares && shares < 7000 ? nameOf(giver) : undefined;
      const to = from === nameOf(taker) ? undefined : nameOf(taker);
      if (from) held.set(from, held.get(from) - shares);
      if (to) held.set(to, held.get(to) + shares);
      return { date: dayOf(i), from, to, shares, note: i % 3 ? '' : words[1] };
    });
    slips.forEach(({ kind, at }, turn) => {
      const issues = rows.filter(({ from }) => !from);
      const row = issues[at % issues.length];
      const place = rows.indexOf(row);
      if (kind === 'total') rows.splice(place + 1, 0, { ...row, to: `${words[2]} ${turn}`, shares: 70_003 });
      if (kind === 'ended')
        rows.splice(place, 0, { ...row, to: nameOf(50 + turn), shares: 6007, note: words[3] });
      if (kind === 'repeat') rows.splice(place, 0, row);
      // One of a holder's two rows is spelt another way.
      if (kind === 'typo')
        rows.splice(
          place,
          1,
          { ...row, to: misspelt(row.to), shares: 1 },
          { ...row, shares: row.shares - 1 },
        );
    });
    const text = write(
      ['date', 'from', 'to', 'shares'],
      layout.isNewestFirst ? rows.reverse() : rows,
      layout,
    );
    const cut = slips.find(({ kind }) => kind === 'cut');
    return saveOrWait('entries', cut ? cutShort(text, layout, cut.at) : text, held, slips.length);
  });
});

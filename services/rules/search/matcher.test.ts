import * as fc from 'fast-check';

import { finished, searchCurrencies, searching, searchTerms } from '..';

const termsOf = ([name, number]) => searchTerms({ codes: [number], names: [name] });
const search = (holders, query) => finished(searching(holders, query, termsOf));
const numbersFound = (holders, query) => search(holders, query).map(([, number]) => number);

test.each([
  ['koehntopp', 'Köhntopp'],
  ['kohntopp', 'Köhntopp'],
  ['Köhntopp', 'Koehntopp'],
  ['Köhntopp', 'Kohntopp'],
  ['joerg muller', 'Jörg Müller'],
  ['soendergaard', 'Søndergård'],
  ['Søndergård', 'Soendergaard'],
  ['sondergard, l', 'Łukasz Søndergård'],
  ['lukasz', 'Łukasz'],
  ['strauss', 'Strauß'],
  ['ISIK', 'Işık'],
  ['obrien', 'O’Brien'],
  ["o'brien", 'OBrien'],
  ['jp morgan', 'J.P. Morgan'],
  ['jpmorgan', 'J. P. Morgan'],
  ['Morgan, J.P.', 'JP Morgan'],
  ['jones-smith', 'Ann Smith-Jones'],
  ['vanderberg', 'Piet van der Berg'],
  ['smith & sons', 'Smith and Sons'],
  ['RN437', 'Anyone'],
  ['rn 437', 'Anyone'],
  ['ＲＮ－４３７', 'Anyone'],
  ['#٤٣٧', 'Anyone'],
  ['Ann Lee (RN-437)', 'Ann Lee'],
  ['محمد', 'مُحَمَّد'],
  ['علی', 'علي'],
  ['太郎 𠮷田', '𠮷田　太郎'],
  ['𠮷田太郎', '𠮷田　太郎'],
  ['ﾀﾛｳ', 'タロウ'],
  ['やまだ', 'ヤマダ'],
  ['ヤマダ', 'やまだ'],
  ['***', '***'],
])('%j finds %j', (query, name) => {
  expect(search([[name, 'RN-437']], query)).toHaveLength(1);
});

test.each([
  ['.*', 'Anyone'],
  ['jo smith', 'Jörg Müller'],
  ['anna', 'Joan Nash'],
  ['RN-37', 'Anyone'],
  ['A.B.C.', 'Carla Bloom'],
  ['lee437', 'Ann Lee'],
])('%j does not find %j', (query, name) => {
  expect(search([[name, 'RN-437']], query)).toEqual([]);
});

test('an exact number comes first, then an exact name, then the rest as given', () => {
  const holders = [
    ['Zed', 'RN-40'],
    ['RN 4', 'X-1'],
    ['Amy', 'RN-41'],
    ['Bob', 'RN-4'],
    ['Cat', 'RN-14'],
  ];
  for (const query of ['RN-4', 'rn4', ' rn–4 ']) {
    expect(numbersFound(holders, query)).toEqual(['RN-4', 'X-1', 'RN-40', 'RN-41']);
  }
});

test.each([
  ['11-1', '11-1'],
  ['1-11', '1-11'],
  ['lee, ann', 'RN-30'],
  ['Ann Lee (RN-3)', 'RN-3'],
  ['Ann Lee (No 7 B)', 'No 7 B'],
  ['mueller', 'M-2'],
])('%j lists %s first', (query, number) => {
  const holders = [
    ['Joanne Leeds', '1-11'],
    ['Müller-Lee', '11-1'],
    ['Ann Lee', 'RN-30'],
    ['Ann Lee', 'RN-3'],
    ['Ann Lee', 'No 77 B'],
    ['Ann Lee', 'No 7 B'],
    ['Müller', 'M-2'],
  ];
  expect(numbersFound(holders, query)[0]).toBe(number);
});

test('a blank query gives the list itself', () => {
  const holders = [['Ann', '1']];
  expect(search(holders, ' \u200b')).toBe(holders);
});

test.each([
  ['2020-03', ['2020-03-15']],
  ['2020/03/15', ['2020-03-15']],
  ['2020', ['2020-01-03', '2020-03-15']],
  ['lee 2012', ['2012-02-01']],
  ['ann@example.com deed', ['2012-02-01', '2020-01-03', '2020-03-15']],
])('a record is found by its texts together: %j', (query, found) => {
  const entryTerms = (date) =>
    searchTerms({
      codes: ['RN-1'],
      names: ['Ann Lee'],
      others: [date, 'Deed', 'ann@example.com', undefined],
    });
  expect(finished(searching(['2012-02-01', '2020-01-03', '2020-03-15'], query, entryTerms))).toEqual(found);
});

test('every holder is found by their name, their number and both as the app writes them', () => {
  const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })).map((each) => `${each}x`);
  const property = fc.property(text, text, (name, number) => {
    for (const query of [name, number, `${name} (${number})`]) {
      expect(search([[name, number]], query)).toHaveLength(1);
    }
  });
  fc.assert(property, { seed: 10, numRuns: 1000 });
});

test.each([
  ['Euro', 'EUR'],
  ['us dollar', 'USD'],
  ['U.S. dollars', 'USD'],
  ['dollar', 'USD'],
  ['$', 'USD'],
  ['€', 'EUR'],
  ['sterling', 'GBP'],
  ['pound', 'GBP'],
  ['renminbi', 'CNY'],
  ['rmb', 'CNY'],
  ['yen', 'JPY'],
  ['russian ruble', 'RUB'],
  ['swiss francs', 'CHF'],
  ['canadian dollars', 'CAD'],
  ['all', 'ALL'],
  ['US', 'USD'],
  ['Rs', 'INR'],
  ['', 'SEK'],
])('the currency search %j lists %s first', (query, code) => {
  expect(searchCurrencies(query, 'SEK')[0].code).toBe(code);
});

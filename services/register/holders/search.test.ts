import { finished, searching } from '@/services/rules';
import { openSample } from '@/tests/openSample';
import { company, distributionOf } from '@/tests/samples';

import * as service from '..';

const HOLDERS = [
  { name: 'Al Churchill', registrationNumber: 'RN-070', email: 'al@gmail.com' },
  { name: 'Bo Lee', registrationNumber: 'RN-143', address: '2 Church Hill' },
  { name: 'Mai Ito', registrationNumber: 'RN-007', address: '東京都渋谷区' },
  { name: 'Noor', registrationNumber: '002', notes: `${'Word '.repeat(30)}executor of the estate` },
  { name: 'Susan Hill', registrationNumber: 'RN-043' },
];

const namesFound = ({ shareholders }, query) =>
  finished(searching(shareholders, query, service.holderTermsOf)).map(({ name }) => name);

test.each([
  ['hill', ['Susan Hill', 'Al Churchill', 'Bo Lee']],
  ['mai', ['Mai Ito']],
  ['gmail', ['Al Churchill']],
  ['executor', ['Noor']],
  ['渋谷', ['Mai Ito']],
  ['No. 002', ['Noor']],
  ['Noor · No. 002', ['Noor']],
  ['43', ['Susan Hill', 'Bo Lee']],
  ['RN-7', ['Mai Ito']],
  ['7', ['Mai Ito', 'Al Churchill']],
])('searching the holders for %j finds %j', (query, names) => {
  expect(namesFound(company({ holders: HOLDERS }), query)).toEqual(names);
});

test('holders of one rank stay in the order of the list', () => {
  const holders = [
    { name: 'Zoe', registrationNumber: '007' },
    { name: 'Yan', formerNumbers: ['7'] },
    { name: 'Xi', registrationNumber: 'RN-7' },
  ];
  expect(namesFound(company({ holders }), '7')).toEqual(['Zoe', 'Yan', 'Xi']);
});

test('only the first 2,000 characters of a query count', () => {
  const query = `${'exec '.repeat(400)}${'stray '.repeat(33_000)}`;
  expect(namesFound(company({ holders: HOLDERS }), query)).toEqual(['Noor']);
});

test('a merge keeps each former number once, and never the present one', async () => {
  const holders = [
    { name: 'A', formerNumbers: ['M-1', 'rn-2'] },
    { name: 'B', formerNumbers: ['m-1', 'RN-1'] },
  ];
  const { register } = await openSample(company({ holders }));
  const { state } = await register.run(service.mergeHolders('B', 'A'));
  expect(state.shareholders[0].formerNumbers).toEqual(['M-1', 'rn-2']);
});

test('the number offered follows the present numbers, and passes over a slip', async () => {
  const holders = ['500', '501'].map((number) => ({
    name: number,
    registrationNumber: number,
    formerNumbers: number === '501' ? ['5011', '503'] : undefined,
  }));
  const offered = service.numbersToOffer((await openSample(company({ holders }))).register.current());
  expect([0, 1, 2].map(offered)).toEqual(['502', '504', '505']);
});

describe('a number that someone has had', () => {
  test.each([
    ['a merge', service.mergeHolders('C', 'A'), ['A']],
    ['a renumbering', service.saveShareholder({ name: 'C', registrationNumber: 'RN-0' }, 'C'), ['C']],
    ['a deletion', service.deleteShareholder('C'), []],
  ])('is not offered after %s, and finds whoever had it', async (_name, command, names) => {
    const { register } = await openSample(company({ holders: ['A', 'B', 'C'] }));
    const { state } = await register.run(command);
    expect([service.numbersToOffer(state)(0), namesFound(state, 'RN-3')]).toEqual(['RN-4', names]);

    // Format 2 kept it in the log alone.
    const shareholders = state.shareholders.map(({ formerNumbers: _numbers, ...holder }) => holder);
    const older = await openSample({ ...company(), shareholders, corrections: state.corrections });
    expect(namesFound(older.register.current(), 'RN-3')).toEqual(names);
  });

  test('is not offered where only a dividend shows it', async () => {
    const distributions = [
      distributionOf('d', '2024-01-01', [
        ['A', 1, 1],
        ['Gone', 1, 1],
      ]),
    ];
    const { register } = await openSample(company({ holders: ['A'], distributions }));
    expect(service.numbersToOffer(register.current())(0)).toBe('RN-3');
  });
});

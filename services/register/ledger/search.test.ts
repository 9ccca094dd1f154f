import { finished } from '@/services/rules';
import { buyback, company, ENGLISH, issue, transfer } from '@/tests/samples';

import { entryHolds, filtering } from './search';

const register = company({
  holders: [
    'Marta',
    { name: 'Ben', registrationNumber: 'RN-10' },
    { name: 'Cy', registrationNumber: '007' },
    'Tran',
  ],
  entries: [
    issue('2020-03-05', 'Ben', 1),
    issue('2020-05-03', 'Ben', 1),
    issue('2020-12-25', 'Marta', 1, { reference: 'AGM of March 2019' }),
    issue('2021-12-20', 'Ben', 1),
    issue('2022-01-01', 'Cy', 1250),
    issue('2022-01-11', 'Cy', 125),
    transfer('2022-02-12', 'Cy', 'Marta', 10),
    buyback('2022-11-01', 'Cy', 2),
    issue('2022-12-02', 'Cy', 2),
    issue('2023-09-14', 'Tran', 500),
  ],
});

const state = { ...register, batches: [] };

test.each([
  ['2020-03', ['t0']],
  ['March 2020 ben', ['t0']],
  ['3 May 2020', ['t1']],
  ['Dec 25, 2020', ['t2']],
  ['25.12.2020', ['t2']],
  ['12/25/2020', ['t2']],
  ['03/05/2020', ['t0', 't1']],
  ['25/12/20', ['t2']],
  ['5.3.20', ['t0', 't1']],
  ['03/2020', ['t0']],
  ['2012', []],
  ['March 2019', ['t2']],
  ['mart', ['t2', 't6']],
  ['March', ['t0', 't2']],
  ['Tran', ['t9']],
  ['transfers', ['t6']],
  ['buy-backs', ['t7']],
  ['500 shares', ['t9']],
  ['14 Sep 2023', ['t9']],
  ['Sep\u00a014,\u00a02023', ['t9']],
  ['14 Sep', ['t9']],
  ['sep', ['t9']],
  ['Cy · No. 007 buyback', ['t7']],
  ['Marta 2022', ['t6']],
  ['1/1/2022', ['t4']],
  ['２０２２－１－１', ['t4']],
  ['2/2022', ['t6']],
  ['1/2022', ['t4', 't5']],
  ['2 February 2022', []],
  ['12th Feb 2022', ['t6']],
  ['RN-1', ['t2', 't6']],
  ['rn-1 transfer', ['t6']],
  ['No. 007 2022-11', ['t7']],
  ['buyback', ['t7']],
  ['125', ['t5']],
  ['1,250', ['t4']],
  ['1 250', ['t4']],
])('searching the ledger for %j finds %j', (query, ids) => {
  const found = finished(filtering(state.transactions, query, { state, marks: ENGLISH }, entryHolds));
  expect(found.map(({ id }) => id)).toEqual(ids);
});

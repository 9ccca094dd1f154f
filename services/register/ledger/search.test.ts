import { finished, searching } from '@/services/rules';
import { company, issue } from '@/tests/samples';

import { entryTermsFor } from './search';

const { shareholders, transactions } = company({
  holders: ['Marta', 'Ben'],
  entries: [
    issue('2020-03-05', 'Ben', 1),
    issue('2020-05-03', 'Ben', 1),
    issue('2020-12-25', 'Marta', 1, { reference: 'AGM of March 2019' }),
    issue('2021-12-20', 'Ben', 1),
  ],
});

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
  ['mar', ['t2']],
])('searching the ledger for %j finds %j', (query, ids) => {
  const found = finished(searching(transactions, query, entryTermsFor(query, shareholders)));
  expect(found.map(({ id }) => id)).toEqual(ids);
});

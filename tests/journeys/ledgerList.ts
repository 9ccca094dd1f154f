import { journeys } from '#user';

import { buyback, company, issue, times, transfer } from '../samples';
import * as steps from '../steps';

const SEARCH = 'Search name, reference or date';
const FAMILY = company({
  holders: [{ name: 'Ada Okafor', formerNames: ['Ada Bello'] }, 'Jörg Müller', 'Noor Haddad'],
  entries: [
    issue('2014-03-01', 'Ada Okafor', 600),
    issue('2014-07-01', 'Jörg Müller', 400),
    transfer('2020-03-09', 'Jörg Müller', 'Noor Haddad', 400, { reference: 'On death, probate 44' }),
    buyback('2021-01-01', 'Ada Okafor', 50),
  ],
});
const [FIRST_ISSUE, SECOND_ISSUE, DEATH, BUYBACK] = [
  'Ada Okafor | Issue | 600 | Mar 1, 2014',
  'Jörg Müller | Issue | 400 | Jul 1, 2014',
  'Noor Haddad | Transfer from Jörg Müller | 400 | Mar 9, 2020',
  'Ada Okafor | Buyback | 50 | Jan 1, 2021',
];

async function opensLedger(user, collections) {
  await user.starts(collections);
  await user.opensTab('Ledger');
}

journeys({
  async 'the ledger has a heading for each year that it shows'(user) {
    await opensLedger(user, FAMILY);
    await user.seesRows([BUYBACK, DEATH, SECOND_ISSUE, FIRST_ISSUE]);
    for (const year of ['2021', '2020', '2014']) await user.sees(year);
    await user.taps('Issue');
    await user.sees('2014');
    await user.missesText(/^(2020|2021)$/);
  },

  async 'the ledger is searched by party, former name, number, reference and date'(user) {
    await opensLedger(user, FAMILY);
    for (const [query, rows] of [
      ['mueller', [DEATH, SECOND_ISSUE]],
      ['bello', [BUYBACK, FIRST_ISSUE]],
      ['rn3', [DEATH]],
      ['PROBATE', [DEATH.replace('| 400', '| On death, probate 44 | 400')]],
      ['2014-03', [FIRST_ISSUE]],
      ['2014 jorg', [SECOND_ISSUE]],
    ]) {
      await user.types(SEARCH, query);
      await user.seesRows(rows);
    }
    await user.sees('1 transaction found');
    await user.taps('Buyback');
    await user.sees('No buyback matches');
    await user.taps('Clear search');
    await user.seesRows([BUYBACK]);
  },

  async 'a search reaches the oldest entry of a long ledger, and follows an edit'(user) {
    const founding = issue('2001-01-01', 'A', 7, { reference: 'Founding' });
    await opensLedger(
      user,
      company({ entries: [founding, ...times(700, () => issue('2020-01-01', 'B', 1))] }),
    );
    await user.types(SEARCH, 'founding');
    await user.seesRows(['A | Issue | Founding | 7 | Jan 1, 2001']);
    await user.tapsRow('Issue', 'A');
    await user.taps('Edit');
    await user.types('Reference / notes', 'Deed');
    await user.taps('Save');
    await user.taps('Back');
    await user.sees('No transaction matches');
  },

  async '+ under a type filter starts with that type'(user) {
    await opensLedger(user, FAMILY);
    await user.taps('Buyback');
    await user.taps('Add transaction');
    await user.seesChosen('Buyback');
  },

  async 'a long reference is shown whole on the detail'(user) {
    const reference = 'By resolution of the board. '.repeat(40).trim();
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 5, { reference })] }));
    await steps.opensEntry(user, 'Issue', 'A');
    await user.seesFacts({ Shares: '5', Reference: reference });
  },

  async 'pasting is offered on an empty ledger and on a full one'(user) {
    await opensLedger(user, company({ entries: [issue('2024-01-01', 'A', 5)] }));
    await user.seesControl('Paste transactions');
    await steps.deletesEntry(user, 'Issue', 'A');
    await user.sees('No transactions recorded');
    await user.taps('Paste transactions');
    await user.missesText('No transactions recorded');
  },
});

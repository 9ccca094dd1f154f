import { journeys } from '#user';

import { buyback, company, issue } from '../samples';
import * as steps from '../steps';

const GROWN = company({
  capital: {
    authorizedCapital: '50000',
    earlier: [
      { currency: 'EUR', authorizedCapital: '5000', parValue: '0.5', replacedOn: '2015-01-01' },
      { currency: 'USD', authorizedCapital: '20000', parValue: '1', replacedOn: '2020-01-01' },
    ],
  },
  holders: ['Ann Lee', 'Bob'],
  entries: [
    issue('2010-01-01', 'Ann Lee', 6000),
    issue('2013-06-01', 'Bob', 2000),
    issue('2019-05-01', 'Ann Lee', 1000),
    issue('2019-05-01', 'Ann Lee', 10),
    buyback('2020-02-01', 'Bob', 2000),
  ],
});

const RAISED = company({
  capital: {
    authorizedCapital: '250000',
    earlier: [{ currency: 'USD', authorizedCapital: '100000', parValue: '1', replacedOn: '2025-03-01' }],
  },
  entries: [issue('2025-06-01', 'A', 200_000)],
});

const period = (days, amount) => `${days} | USD ${amount}.00 in ${amount} shares of USD 1.00`;

async function seesOn(user, date, facts) {
  await steps.choosesDate(user, 'Date', date);
  await user.seesFacts(facts);
}

async function typesCapital(user, capital) {
  await user.taps('Capital Settings');
  await user.types('Authorized capital', capital);
}

journeys({
  async 'every date shows its own capital, from a period’s first day to its last'(user) {
    await user.starts(GROWN);
    await seesOn(user, '2020-01-01', { 'Authorized shares': '50,000' });
    await seesOn(user, '2019-12-31', { 'Authorized shares': '20,000', 'Unissued shares': '10,990' });
    await seesOn(user, '2015-01-01', { 'Authorized shares': '20,000' });
    await seesOn(user, '2014-12-31', {
      'Authorized shares': '10,000',
      'Nominal value of outstanding shares': 'EUR 4,000.00',
    });
  },

  async 'a capital that is too small for its days is saved, and its form and that day’s Register say so'(
    user,
  ) {
    await user.starts(GROWN);
    await user.taps('Capital Settings');
    await user.tapsRow('Before Jan 1, 2015');
    await user.types('Authorized capital', '3500');
    await user.sees('8,000 shares issued before Jan 1, 2015: 1,000 more than the 7,000 authorized then.');
    await user.taps('Save');
    await user.taps('Back');
    await seesOn(user, '2013-12-31', { 'Issued shares': '8,000' });
    await user.sees('8,000 shares issued by this day: 1,000 more than the 7,000 authorized then.');
  },

  async 'a forgotten rise is dated between two capitals, and the form shows the periods before Save'(user) {
    await user.starts(RAISED);
    await typesCapital(user, '150000');
    await user.picksDate('In force from', '2023-01-01');
    await user.seesRows([
      period('From Mar 1, 2025', '250,000'),
      period('Jan 1, 2023 to Feb 28, 2025', '150,000'),
      period('Before Jan 1, 2023', '100,000'),
    ]);
    await user.taps('Save');
    await user.seesFacts({ 'Authorized shares': '250,000' });
    await seesOn(user, '2023-01-01', { 'Authorized shares': '150,000' });
  },

  async 'a change counts from today unless it fixes a mistake, also with a history and no transactions'(
    user,
  ) {
    await user.starts({ ...RAISED, transactions: [] });
    await typesCapital(user, '260000');
    await user.taps('Fix a mistake');
    await user.taps('Save');
    await typesCapital(user, '300000');
    await user.sees('From Jun 15, 2026: USD 300,000.00 in 300,000 shares of USD 1.00');
    await user.taps('Save');
    await user.taps('Capital Settings');
    await user.seesRows([
      period('From Jun 15, 2026', '300,000'),
      period('Mar 1, 2025 to Jun 14, 2026', '260,000'),
      period('Before Mar 1, 2025', '100,000'),
    ]);
  },

  async 'an earlier capital and a back-dated change start in the currency of their days'(user) {
    await user.starts(GROWN);
    await user.taps('Capital Settings');
    await steps.tapsMore(user, 'Add an earlier capital');
    await user.seesControl('Currency: EUR · Euro');
    await user.types('Authorized capital', '1000');
    await user.picksDate('The next capital began on', '2016-01-01');
    await user.sees('Choose a date before the next capital began');
    await user.picksDate('The next capital began on', '2005-01-01');
    await steps.choosesCurrency(user, 'franc', 'CHF');
    await user.taps('Save');
    await user.sees('CHF 1,000.00 in 2,000 shares of CHF 0.50');

    await user.types('Authorized capital', '9000');
    await user.picksDate('In force from', '2012-01-01');
    await user.taps('Save');
    await user.sees(/^Before: EUR 0.50 per share\sAfter: EUR 1.00 per share/);
  },

  async 'removing today’s capital brings back the one before, unless it would not cover the shares'(user) {
    await user.starts(GROWN);
    const removes = async (days) => {
      await user.taps('Capital Settings');
      await user.tapsRow(days);
      await steps.tapsMore(user, 'Remove this capital');
    };
    await removes('From Jan 1, 2020');
    await user.taps('Remove');
    await user.seesFacts({ 'Authorized shares': '20,000' });
    await steps.records(user, 'Issue', { to: 'Bob', quantity: '1000' });
    await user.opensTab('Register');
    await removes('From Jan 1, 2015');
    await user.sees(/^This authorizes 10,000 shares, fewer than the 10,010 already issued/);
  },
});

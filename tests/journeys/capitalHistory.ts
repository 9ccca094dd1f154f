import { journeys } from '#user';

import { buyback, company, issue } from '../samples';
import * as steps from '../steps';

const at = (pricePerShare, priceCurrency) => ({ pricePerShare, priceCurrency });
const GROWN = company({
  capital: {
    authorizedCapital: '50000',
    earlier: [
      { currency: 'EUR', authorizedCapital: '5000', parValue: '0.5', replacedOn: '2015-01-01' },
      { currency: 'USD', authorizedCapital: '20000', parValue: '1', replacedOn: '2020-01-01' },
    ],
  },
  holders: [{ name: 'Ann Lee', formerNames: ['Ann Roe'] }, 'Bob'],
  entries: [
    issue('2010-01-01', 'Ann Lee', 6000, at('0.5', 'EUR')),
    issue('2013-06-01', 'Bob', 2000),
    issue('2019-05-01', 'Ann Lee', 1000, at('4.2', 'USD')),
    issue('2019-05-01', 'Ann Lee', 10),
    buyback('2020-02-01', 'Bob', 2000, at('5', 'USD')),
  ],
});

async function seesOn(user, date, facts) {
  await user.picksDate('Register date', date);
  await user.seesFacts(facts);
}

journeys({
  async 'every date shows its own capital, and a renamed holder’s former name'(user) {
    await user.starts(GROWN);
    await user.taps('View another date');
    await seesOn(user, '2020-01-01', { 'Authorized shares': '50,000' });
    await seesOn(user, '2019-12-31', { 'Authorized shares': '20,000', 'Unissued shares': '10,990' });
    await user.missesText(/Nothing earlier is recorded/);
    await seesOn(user, '2014-12-31', {
      'Authorized shares': '10,000',
      'Nominal value of outstanding shares': 'EUR 4,000.00',
    });
    await user.sees(/Nothing earlier is recorded/);
    await user.tapsRow('Formerly Ann Roe');
    await user.seesFacts({
      'Nominal value on 2014-12-31': 'EUR 3,000.00',
      'Nominal value today': 'USD 7,010.00',
      'Paid the company': 'EUR 3,000.00\nUSD 4,200.00\n1 issue with no price',
    });
  },

  async 'an issue past the capital of its day is saved, and the form and that day’s Register say so'(user) {
    await user.starts(GROWN);
    await steps.beginsEntry(user, 'Issue', { date: '2012-01-01', to: 'Bob', quantity: '3000', price: '2' });
    await user.sees('Total EUR 6,000.00 · Bob 0.0000% → 33.3333% on 2012-01-01');
    await user.sees(/^11,000 shares issued before 2015-01-01: 1,000 more than the 10,000 authorized then\./);
    await user.taps('Save');
    await user.opensTab('Register');
    await user.taps('View another date');
    await seesOn(user, '2013-12-31', { 'Issued shares': '11,000' });
    await user.sees('11,000 shares issued by this day: 1,000 more than the 10,000 authorized then.');
  },

  async 'a change of capital takes effect from its date, unless it is a correction'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 5)] }));
    const changesTo = async (capital) => {
      await user.taps('Capital Settings');
      await user.types('Authorized capital', capital);
    };
    await changesTo('200');
    await user.taps('A correction');
    await user.taps('Save');
    await changesTo('300');
    await user.picksDate('In force from', '2025-06-30');
    await user.taps('Save');
    await changesTo('400');
    await user.picksDate('In force from', '2025-06-29');
    await user.sees(/^The present capital dates from 2025-06-30/);
    await user.picksDate('In force from', '2026-06-15');
    await user.taps('Save');
    await user.taps('Capital Settings');
    await user.seesRows([
      'Before 2026-06-15 | USD 300.00 in 300 shares of USD 1.00',
      'Before 2025-06-30 | USD 200.00 in 200 shares of USD 1.00',
    ]);
  },

  async 'an earlier capital is added, edited and removed'(user) {
    await user.starts(company());
    await user.taps('Capital Settings');
    await user.taps('Add an earlier capital');
    await user.picksDate('Replaced on', '2015-01-01');
    await steps.setsUpCapital(user, '1000', '2');
    await user.tapsRow('USD 1,000.00 in 500 shares of USD 2.00');
    await steps.choosesCurrency(user, 'euro', 'EUR');
    await user.taps('Save');
    await user.tapsRow('EUR 1,000.00 in 500 shares of EUR 2.00');
    await user.taps('Remove this capital');
    await user.taps('Remove');
    await user.seesControl('Add an earlier capital');
    await user.seesRows([]);
    user.expect(await user.stored('corrections')).toHaveLength(3);
  },

  async 'a statement has the money, the capital and who left, and remembers its period'(user) {
    await user.starts(GROWN);
    await user.taps('Statement');
    await user.picksDate('First day', '2019-04-01');
    await user.picksDate('Last day', '2020-03-31');
    await user.taps('Left, 1');
    await user.seesRows([
      'Bob | RN-2 · Left | Opening 2,000 | In 0 · Out 2,000 | Paid out: USD 10,000.00 | Closing 0 | 0.0000%',
    ]);
    await user.taps('Back');
    await user.restarts();
    await user.taps('Statement');
    await user.seesFacts({
      'Paid in': 'USD 4,200.00\n1 issue with no price',
      'Paid out': 'USD 10,000.00',
      'Capital at the start': 'USD 20,000.00\n20,000 shares of USD 1.00',
      'From 2020-01-01': 'USD 50,000.00\n50,000 shares of USD 1.00',
      'Capital at the end': 'USD 50,000.00\n50,000 shares of USD 1.00',
    });
    user.expect(await user.stored('corrections')).toEqual([]);
  },
});

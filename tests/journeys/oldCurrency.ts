import { journeys } from '#user';

import { company, issue } from '../samples';
import * as steps from '../steps';

const NOW_IN_YEN = company({
  capital: { currency: 'JPY' },
  entries: [issue('2019-01-01', 'A', 10, { pricePerShare: '1', priceCurrency: 'USD' })],
});

const pricesStored = async (user) =>
  (await user.stored('transactions'))
    .slice(1)
    .map((entry) => `${entry.priceCurrency} ${entry.pricePerShare}`);

journeys({
  async 'a pasted price can name any currency that the register has used'(user) {
    await user.starts(NOW_IN_YEN);
    await user.opensTab('Ledger');
    await user.taps('Paste transactions');
    const rows = ['2020-01-01,A,1,USD 1.50,', '2020-01-02,A,1,2.50,usd', '2020-01-03,A,1,300,'];
    await user.types('Your list', ['Date,To,Shares,Price,Currency', ...rows].join('\n'));
    await user.taps('Rows');
    await user.sees(/on Jan 1, 2020 at USD 1.50$/);
    await user.taps('Confirm');
    await user.sees('Saved: 3 transactions');
    user.expect(await pricesStored(user)).toEqual(['USD 1.5', 'USD 2.5', 'JPY 300']);
  },

  async 'a back-dated price is in the currency of its day, and a paste asks'(user) {
    const earlier = [{ currency: 'EUR', authorizedCapital: '15', parValue: '1', replacedOn: '2021-01-01' }];
    await user.starts(company({ capital: { earlier }, entries: [issue('2019-01-01', 'A', 10)] }));
    await steps.records(user, 'Issue', { date: '2020-01-01', to: 'A', quantity: '1', price: '2' });
    await user.taps('Paste transactions');
    await user.types('Your list', 'Date,To,Shares,Price\n2020-01-02,A,1,3\n2021-01-01,A,1,3');
    await user.seesDisabled('Confirm');
    await user.taps('In EUR');
    await user.taps('Confirm');
    await steps.beginsEntry(user, 'Issue', { date: '2020-06-01' });
    await user.taps('Issue to all holders');
    await user.types('New shares', '1');
    await user.types('For every', '1');
    await user.types('Price', '4');
    await user.taps('Confirm');
    await user.sees(/^Saved: 12 shares/);
    user.expect(await pricesStored(user)).toEqual(['EUR 2', 'EUR 3', 'EUR 4', 'USD 3']);
  },

  async 'so can the price of an issue to all holders'(user) {
    await user.starts(NOW_IN_YEN);
    await steps.beginsEntry(user, 'Issue');
    await user.taps('Issue to all holders');
    await user.types('New shares', '1');
    await user.types('For every', '5');
    await user.types('Price', 'USD 1.50');
    await user.seesFacts({ 'Total price': 'USD 3.00' });
    await user.taps('Confirm');
    await user.sees(/^Saved: 2 shares/);
    user.expect(await pricesStored(user)).toEqual(['USD 1.5']);
  },
});

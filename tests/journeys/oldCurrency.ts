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
  async 'a back-dated price is in the currency of its day'(user) {
    const earlier = [{ currency: 'EUR', authorizedCapital: '15', parValue: '1', replacedOn: '2021-01-01' }];
    await user.starts(company({ capital: { earlier }, entries: [issue('2019-01-01', 'A', 10)] }));
    await steps.records(user, 'Issue', { date: '2020-01-01', to: 'A', quantity: '1', price: '2' });
    await steps.beginsEntry(user, 'Issue', { date: '2020-06-01' });
    await user.taps('Issue to all holders');
    await user.types('New shares', '1');
    await user.types('For every', '1');
    await user.types('Price', '4');
    await user.taps('Confirm');
    await user.sees(/^Saved: 11 shares/);
    user.expect(await pricesStored(user)).toEqual(['EUR 2', 'EUR 4']);
  },

  async 'the price of an issue to all can name any currency that the register has used'(user) {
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

import { journeys } from '#user';

import { buyback, company, distributionOf, issue, paymentOf, transfer } from '../samples';
import * as steps from '../steps';

const PAID = distributionOf('d1', '2024-12-31', [
  ['Ann', 600, 6000],
  ['Bob', 300, 3000],
  ['Di', 100, 1000],
]);
const YEARS = company({
  holders: ['Ann', 'Bob', 'Cy', 'Di'],
  entries: [
    issue('2020-01-01', 'Ann', 600),
    issue('2020-01-01', 'Bob', 300),
    issue('2020-01-01', 'Di', 100),
    transfer('2025-01-01', 'Bob', 'Cy', 200),
    issue('2025-07-01', 'Ann', 200, { pricePerShare: '2', priceCurrency: 'USD' }),
    buyback('2025-12-31', 'Bob', 100),
    issue('2026-01-01', 'Cy', 50),
  ],
  distributions: [PAID],
  settlements: [paymentOf(PAID, '2025-01-15')],
});

journeys({
  async 'the statement opens on the last full year, and counts dividends when they were paid'(user) {
    await user.starts(YEARS, { height: 1100 });
    await user.taps('Statement');
    await user.seesFacts({
      'Outstanding on Jan 1': '1,000',
      Issued: '+200',
      'Bought back': '−100',
      'Outstanding on Dec 31': '1,100',
      'Issued share capital on Dec 31': '1,200.00',
      'Paid in for shares': '400.00',
      'Unpaid on Jan 1': '100.00',
      Paid: '−100.00',
      'Unpaid on Dec 31': '0.00',
    });
    await user.seesRows([
      'Ann | RN-1 · Paid USD 60.00 | Bought new shares for USD 400.00 | 800 | from 600',
      'Bob | RN-2 · Left · Paid USD 30.00 | 0 | from 300',
      'Cy | RN-3 · Joined | 200',
      'Di | RN-4 · Paid USD 10.00 | 100',
    ]);
  },

  async 'a statement narrows to a year, to those who changed, and to a search'(user) {
    await user.starts(YEARS);
    await user.taps('Statement');
    await steps.chooses(user, 'Period', '2026');
    await user.taps('Search');
    await user.types('Search name or number', 'rn4');
    await user.seesTitles(['Di']);
    await user.taps('Close search');
    await steps.chooses(user, 'Show', 'Changed');
    await user.seesTitles(['Cy']);
  },

  async 'a statement takes any two dates, in their order, and says when the records begin later'(user) {
    const batches = [{ id: 'b', kind: 'opening-balances', heldOn: '2025-06-01', createdAt: '' }];
    await user.starts({ ...company({ entries: [issue('2025-06-01', 'A', 5, { batchId: 'b' })] }), batches });
    await user.taps('Statement');
    await user.seesFacts({ 'Opening balances': '+5', Issued: '0' });
    await steps.chooses(user, 'Period', 'Other dates');
    await steps.choosesDate(user, 'First day', '2024-04-01');
    await steps.choosesDate(user, 'Last day', '2024-03-31');
    await user.seesRows(['First day | Mar 31, 2024', 'Last day | Mar 31, 2024']);
    await steps.choosesDate(user, 'Last day', '2025-03-31');
    await user.sees(/^The records begin later, on Jun.1,.2025\.$/);
    user.expect(await user.stored('capital')).toEqual(company().capital);
  },
});

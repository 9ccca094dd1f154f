import { journeys } from '#user';

import { buyback, company, distributionOf, issue, transfer } from '../samples';
import * as steps from '../steps';

journeys({
  async 'IQD is split to three decimals'(user) {
    const holders = ['A', 'B', 'C'];
    const entries = holders.map((name) => issue('2024-01-01', name, 1));
    await user.starts(company({ capital: { currency: 'IQD' }, holders, entries }));
    await steps.previews(user, '1000.000');
    await user.seesRows([
      'A | 1 share · 33.3333% | 333.334',
      'B | 1 share · 33.3333% | 333.333',
      'C | 1 share · 33.3333% | 333.333',
      'Total | about IQD 333.3333333 a share | IQD 1,000.000',
    ]);
  },

  async 'a nominal value above 2^53 shows every digit'(user) {
    const capital = { authorizedCapital: '9007199344812983547409.91', parValue: '1000000.01' };
    await user.starts(company({ capital, entries: [issue('2024-01-01', 'A', 9007199254740991)] }));
    await user.seesFacts({ 'Nominal value of outstanding shares': 'USD 9,007,199,344,812,983,547,409.91' });
    await user.seesRows(['A | RN-1 | 9,007,199,254,740,991 | 100.0000%']);
  },

  async 'a change of currency asks first, and relabels no price or dividend'(user) {
    await user.starts(company());
    await steps.records(user, 'Issue', { to: 'A', quantity: '10', price: '2.50' });
    await steps.distributes(user, '12.34');
    await user.opensTab('Register');
    await user.taps('Capital Settings');
    await steps.choosesCurrency(user, 'yen', 'JPY');
    await user.taps('Save');
    await user.sees(/Before: USD 1\.00 per share\s+After: JPY 1 per share\s+Nothing is converted or split/);
    await user.taps('Cancel');
    user.expect(await user.stored('capital')).toMatchObject([{ currency: 'USD' }]);
    await user.taps('Save');
    await user.taps('Change');
    await user.seesFacts({ 'Nominal value of outstanding shares': 'JPY 10' });
    await user.opensTab('Dividends');
    await user.seesRows(['Jun 15, 2026 | 1 recipient | USD 12.34 | 12.34 to pay']);
    await steps.editsEntry(user, 'Issue', 'A');
    await user.types('Quantity', '11');
    await user.taps('Save');
    await user.seesFacts({ Shares: '11', 'Price per share': 'USD 2.50' });
  },

  async 'capital cannot fall below the shares issued, and a new par value asks first'(user) {
    await user.starts(
      company({ entries: [issue('2024-01-01', 'A', 1000), buyback('2024-02-01', 'A', 500)] }),
    );
    await user.taps('Capital Settings');
    await user.sees(/The register exists on this phone alone/);
    await user.seesValue('Authorized capital', '100,000.00');
    await steps.setsUpCapital(user, '999', '1');
    await user.sees(
      'This authorizes 999 shares, fewer than the 1,000 already issued, treasury shares included',
    );
    await steps.setsUpCapital(user, '500', '0.5');
    await user.sees('Change the par value?');
    await user.taps('Change');
    await user.seesFacts({ 'Authorized shares': '1,000', 'Unissued shares': '0' });
  },

  async 'nothing can be distributed on a date without outstanding shares'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 10)] }));
    await user.opensTab('Dividends');
    await user.sees('No dividends yet');
    await steps.previews(user, '10', '2023-12-31');
    await user.sees('No shares were outstanding on Dec 31, 2023, so there is no one to pay.');
    await user.seesDisabled('Confirm');
    await user.picksDate('Record date', '2024-01-01');
    await user.types('Pool amount', '1.000');
    await user.taps('Confirm');
    await user.sees('1.000 is ambiguous in USD. Type 1000 or 1.00');
    user.expect(await user.stored('distributions')).toEqual([]);
  },

  async 'a holder who has since sold and been archived is paid for the record date'(user) {
    const entries = [issue('2024-01-01', 'A', 10), transfer('2025-01-01', 'A', 'B', 10)];
    await user.starts(company({ holders: [{ name: 'A', archived: true }, 'B'], entries }));
    await steps.previews(user, '5', '2024-12-31');
    await user.types('Note', 'Final 2024');
    await user.taps('Confirm');
    await user.seesRows(['Final 2024 | Dec 31, 2024 | 1 recipient | USD 5.00 | 5.00 to pay']);
    user
      .expect(await user.stored('distributions'))
      .toMatchObject([{ lines: [{ shareholderId: 'A', amountMinor: 500 }] }]);
  },

  async 'a distribution outlives its holder, and is deleted only after confirmation'(user) {
    await user.starts(
      company({ holders: [], distributions: [distributionOf('d', '2024-05-01', [['Gone', 4, 100]])] }),
    );
    await user.opensTab('Dividends');
    await user.tapsRow('May 1, 2024');
    await steps.tapsMore(user, 'Delete');
    await user.taps('Cancel');
    await user.seesTitles(['May 1, 2024', 'Gone', 'Total']);
    await steps.tapsMore(user, 'Delete');
    await user.taps('Delete');
    await user.sees('No dividends yet');
    user.expect(await user.stored('distributions')).toEqual([]);
  },
});

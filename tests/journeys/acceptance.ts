import { journeys } from '#user';

import { buyback, company, issue, transfer } from '../samples';
import * as steps from '../steps';

const ISSUED = [issue('2024-01-01', 'A', 600), issue('2024-01-02', 'B', 400)];
const EVEN = [...ISSUED, transfer('2024-02-01', 'A', 'B', 100)];
const EVEN_ROWS = ['A | RN-1 | 500 | 50.0000%', 'B | RN-2 | 500 | 50.0000%'];

journeys({
  async 'check 1: capital setup'(user) {
    await user.starts();
    await steps.choosesCurrency(user, 'us dollar', 'USD');
    await user.types('Authorized capital', '100,000');
    await user.types('Par value per share', '1.00');
    await user.seesFacts({ 'Authorized shares': '100,000' });
    await user.taps('Save');
    await user.sees('No shares issued yet');
    await user.seesFacts({
      'Authorized shares': '100,000',
      'Issued shares': '0',
      'Unissued shares': '100,000',
    });
    await user.taps('New issue');
    await user.seesChosen('Issue');
  },

  async 'check 2: invalid par'(user) {
    await user.starts();
    await steps.setsUpCapital(user, '1,000', '3');
    await user.sees('Authorized capital must be a multiple of par value');
    await user.seesValue('Par value per share', '3');
    user.expect(await user.stored('capital')).toEqual([]);
  },

  async 'check 3: shareholder uniqueness'(user) {
    await user.starts(company({ holders: ['A'] }));
    await steps.addsHolder(user, 'B', 'rn-1');
    await user.sees('This registration number already belongs to A · RN-1');
    user.expect(await user.stored('shareholders')).toHaveLength(1);
  },

  async 'check 4: issue and percentages'(user) {
    await user.starts(company());
    await steps.records(user, 'Issue', { to: 'A', quantity: '600' });
    await steps.records(user, 'Issue', { to: 'B', quantity: '400' });
    await steps.seesRegister(
      user,
      { 'Outstanding shares': '1,000', 'Nominal value of outstanding shares': 'USD 1,000.00' },
      ['A | RN-1 | 600 | 60.0000%', 'B | RN-2 | 400 | 40.0000%'],
    );
  },

  async 'check 5: transfer'(user) {
    await user.starts(company({ entries: ISSUED }));
    await steps.records(user, 'Transfer', { from: 'A', to: 'B', quantity: '100' });
    await steps.seesRegister(user, { 'Outstanding shares': '1,000' }, EVEN_ROWS);
  },

  async 'check 6: overdraw blocked'(user) {
    await user.starts(company({ entries: EVEN }));
    await steps.records(user, 'Buyback', { from: 'A', quantity: '600' });
    await user.sees('This change leaves Shareholder A with −100 shares on 2026-06-15.');
    await user.seesValue('Quantity', '600');
    user.expect(await user.stored('transactions')).toHaveLength(3);
  },

  async 'check 7: buyback'(user) {
    await user.starts(company({ entries: EVEN }));
    await steps.records(user, 'Buyback', { from: 'B', quantity: '500' });
    const totals = { 'Issued shares': '1,000', 'Treasury shares': '500', 'Outstanding shares': '500' };
    await steps.seesRegister(user, totals, ['A | RN-1 | 500 | 100.0000%']);
  },

  async 'check 8: retroactive delete blocked'(user) {
    await user.starts(company({ entries: [...EVEN, buyback('2024-03-01', 'B', 500)] }));
    await steps.asksToDeleteEntry(user, 'Transfer', 'B');
    await user.sees('This change leaves Shareholder B with −100 shares on 2024-03-01.');
    await user.sees('This would no longer be possible: Buyback of 500 shares from B on Mar 1, 2024.');
    user.expect(await user.stored('transactions')).toHaveLength(4);
  },

  async 'check 9: exact rounding'(user) {
    const holders = [{ name: 'A', registrationNumber: 'RN-10' }, 'B', 'C'];
    await user.starts(
      company({ holders, entries: ['A', 'B', 'C'].map((name) => issue('2024-01-01', name, 1)) }),
    );
    const lines = [
      'A | 1 share · 33.3333% | 33.33',
      'B | 1 share · 33.3333% | 33.34',
      'C | 1 share · 33.3333% | 33.33',
      'Total | about USD 33.333333 a share | USD 100.00',
    ];
    await steps.previews(user, '100.00');
    await user.seesRows(lines);
    await user.taps('Confirm');
    await user.tapsRow('3 recipients');
    await user.seesRows(['Jun 15, 2026 | 3 recipients | USD 100.00 | 100.00 to pay', ...lines]);
  },

  async 'check 10: authorized limit'(user) {
    await user.starts(company({ capital: { authorizedCapital: '1000' }, entries: ISSUED }));
    await steps.records(user, 'Issue', { to: 'A', quantity: '1' });
    await user.sees('No shares are left to issue. Raise the limit in Capital Settings.');
    user.expect(await user.stored('transactions')).toHaveLength(2);
  },

  async 'check 11: persistence offline, after the whole job'(user) {
    await user.starts();
    await user.types('Company name', 'Acme Ltd');
    await steps.setsUpCapital(user, '10,000', '0.10');
    await steps.addsHolder(user, 'A', 'RN-1');
    await steps.addsHolder(user, 'B', 'RN-2');
    await steps.records(user, 'Issue', { date: '2020-01-01', to: 'A', quantity: '1,000', price: '2.5' });
    await steps.records(user, 'Transfer', { date: '2021-01-01', from: 'A', to: 'B', quantity: '400' });
    await steps.records(user, 'Buyback', { from: 'B', quantity: '100' });
    await steps.distributes(user, '1,000');
    await user.sees('2 recipients');
    const storedNow = () =>
      Promise.all(['capital', 'shareholders', 'transactions', 'distributions'].map(user.stored));
    const before = await storedNow();

    await user.restarts();
    await user.sees('Acme Ltd');
    await steps.seesRegister(
      user,
      {
        'Authorized shares': '100,000',
        'Treasury shares': '100',
        'Nominal value of outstanding shares': 'USD 90.00',
      },
      ['A | RN-1 | 600 | 66.6667%', 'B | RN-2 | 300 | 33.3333%'],
    );
    await user.opensTab('Ledger');
    await user.seesRows([
      'B | Buyback | 100 | Jun 15, 2026',
      'B | Transfer from A | 400 | Jan 1, 2021',
      'A | Issue at USD 2.50 | 1,000 | Jan 1, 2020',
    ]);
    await user.opensTab('Dividends');
    await user.tapsRow('2 recipients');
    await user.seesRows([
      'Jun 15, 2026 | 2 recipients | USD 1,000.00 | 1,000.00 to pay',
      'A | 600 shares · 66.6667% | 666.67',
      'B | 300 shares · 33.3333% | 333.33',
      'Total | about USD 1.111111 a share | USD 1,000.00',
    ]);
    user.expect(await storedNow()).toEqual(before);
  },

  async 'check 12: snapshot audit'(user) {
    await user.starts(company({ entries: ISSUED }));
    await steps.distributes(user, '50', '2025-01-01');
    await steps.records(user, 'Transfer', { date: '2024-06-01', from: 'A', to: 'B', quantity: '100' });
    await steps.seesRegister(user, { 'Outstanding shares': '1,000' }, EVEN_ROWS);
    await user.opensTab('Dividends');
    await user.tapsRow('Jan 1, 2025');
    await user.seesRows([
      'Jan 1, 2025 | 2 recipients | USD 50.00 | 50.00 to pay',
      'A | 600 shares · 60.0000% | Now due 25.00 on 500 shares | 30.00 | 25.00 to pay',
      'B | 400 shares · 40.0000% | Now due 25.00 on 500 shares | 20.00 | 25.00 to pay',
      'Total | USD 0.05 a share | USD 50.00',
    ]);
  },
});

import { journeys } from '#user';

import { company, issue, transfer } from '../samples';
import * as steps from '../steps';

journeys({
  async 'Register counts its holders, and a past date stays named after a visit to another tab'(user) {
    await user.starts(
      company({ entries: [issue('2024-01-01', 'A', 100), transfer('2025-01-01', 'A', 'B', 40)] }),
    );
    await user.sees('2 shareholders');
    await steps.choosesDate(user, 'Date', '2024-06-01');
    await user.opensTab('Ledger');
    await user.opensTab('Register');
    await user.seesControl('Date: Jun 1, 2024');
    await user.sees('1 shareholder');
  },

  async 'Register names the entries that are dated after today'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 100), issue('2027-06-15', 'B', 50)] }));
    await user.sees(/^1 transaction is dated after today, on Jun 15, 2027\./);
    await user.seesFacts({ 'Outstanding shares': '150' });
    await steps.choosesDate(user, 'Date', '2025-01-01');
    await user.missesText(/dated after today/);
  },

  async 'a past date shows former names'(user) {
    await user.starts(
      company({ holders: [{ name: 'A', formerNames: ['Ann Roe'] }], entries: [issue('2024-01-01', 'A', 5)] }),
    );
    await steps.choosesDate(user, 'Date', '2024-06-01');
    await user.seesRows(['A | RN-1 | Formerly Ann Roe | 5 | 100.0000%']);
  },

  async 'opening balances are called that, and a date before them says that the records begin later'(user) {
    const opening = { batchId: 'b' };
    await user.starts({
      ...company({
        holders: ['Ann', 'Cy', 'Di', { name: 'Former holders', archived: true, isStandIn: true }],
        entries: [
          issue('2026-01-01', 'Ann', 600, opening),
          issue('2026-01-01', 'Cy', 100, opening),
          transfer('2026-03-01', 'Cy', 'Di', 100),
        ],
      }),
      batches: [
        { id: 'b', kind: 'opening-balances', heldOn: '2026-01-01', createdAt: '2026-01-02T00:00:00.000Z' },
      ],
    });
    await steps.choosesDate(user, 'Date', '2025-12-31');
    await user.sees(/^The records begin later, on Jan\s1,\s2026/);
    await user.missesText('No shares issued yet');
    await user.opensTab('Shareholders');
    await user.seesTitles(['Ann', 'Cy', 'Di']);
    await user.tapsRow('Ann');
    await user.sees('RN-1 · Joined on or before Jan 1, 2026');
    await user.seesRows(['Opening balance | Jan 1, 2026 | +600 | 600 held']);
    await user.taps('Back');
    await user.opensTab('Ledger');
    await user.types('Search name, reference or date', 'opening balances');
    await user.seesRows([
      'Cy | Opening balance | 100 | Jan 1, 2026',
      'Ann | Opening balance | 600 | Jan 1, 2026',
    ]);
    await user.taps('Clear search');
    await user.taps('Issue');
    await user.sees('No issues recorded');
    await user.taps('All');
    await user.tapsRow('Ann');
    await user.taps('Edit');
    await user.sees('Edit Opening Balance');
    await user.missesText('Issue');
  },

  async 'a phone that puts the day first reads 14 Sep 2025'(user) {
    await user.starts(company({ entries: [issue('2025-09-14', 'A', 5)] }), { locale: 'en-GB' });
    await user.opensTab('Ledger');
    await user.types('Search name, reference or date', '14\u00a0Sep\u00a02025');
    await user.sees('1 transaction found');
    await user.seesRows(['A | Issue | 5 | 14 Sep 2025']);
  },

  async 'an empty Register offers a paste beside the first issue'(user) {
    await user.starts(company({ holders: [] }));
    await user.seesControl('New issue');
    await user.taps('Paste holders');
    await user.missesText('No shares issued yet');
  },

  async 'an Indian phone groups in lakhs'(user) {
    await user.starts(company(), { locale: 'en-IN' });
    await user.seesFacts({ 'Authorized shares': '1,00,000' });
  },
});

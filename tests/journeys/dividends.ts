import { journeys } from '#user';

import { company, distributionOf, issue, times, transfer } from '../samples';
import * as steps from '../steps';

const MARK = 'Still owed';
const SOLD = [issue('2024-01-01', 'A', 1000), transfer('2024-02-01', 'A', 'B', 50)];
const PAID = distributionOf('d', '2024-12-31', [
  ['A', 950, 9500],
  ['B', 50, 500],
]);
const PAID_ROWS = [
  '2024-12-31 | 2 recipients | USD 100.00',
  'A | RN-1 | 950 shares · 95.0000% | USD 95.00',
  'B | RN-2 | 50 shares · 5.0000% | USD 5.00',
  'Total | USD 100.00',
];
const MEMBERS = times(12, (index) => `Member ${String.fromCharCode(65 + index)}`);

async function setsTransferTo(user, quantity) {
  await steps.editsEntry(user, 'from A to B');
  await user.types('Quantity', quantity);
  await user.taps('Save');
  await user.seesFacts({ Quantity: quantity });
  await user.taps('Back');
  await user.opensTab('Dividends');
}

journeys({
  async 'a correction marks the dividend behind it and shows what is due, until it is undone'(user) {
    await user.starts(company({ entries: SOLD, distributions: [PAID] }));
    await setsTransferTo(user, '500');
    await user.sees(MARK);
    await user.tapsRow('2024-12-31');
    await user.seesRows(PAID_ROWS);
    await user.sees('USD 45.00 owed by them');
    await user.sees('USD 45.00 owed to them');
    await user.sees('Paid USD 5.00. Should have been USD 50.00, on 500 shares.');

    await steps.opensHolder(user, 'B');
    await user.taps('Dividends, 1');
    await user.sees('USD 45.00 owed to them');
    await user.seesFacts({ 'Total paid': 'USD 5.00', 'Owed to them': 'USD 45.00' });
    await user.taps('Back');

    await setsTransferTo(user, '50');
    await user.seesRows(PAID_ROWS);
    await user.missesText(/owed/);
  },

  async 'a holder who had no line is listed with what is now due'(user) {
    const entries = [...SOLD, transfer('2024-03-01', 'A', 'C', 100)];
    await user.starts(company({ holders: ['A', 'B', 'C'], entries, distributions: [PAID] }));
    await user.opensTab('Dividends');
    await user.tapsRow('2024-12-31');
    await user.seesRows([...PAID_ROWS, 'C | RN-3 | No line was saved']);
    await user.sees('Paid USD 0.00. Should have been USD 10.00, on 100 shares.');
    await user.sees('USD 10.00 owed by them');
    await steps.opensHolder(user, 'C');
    await user.taps('Dividends');
    await user.seesRows(['2024-12-31 | No line was saved']);
  },

  async 'a dividend says so if no shares were outstanding after all'(user) {
    await user.starts(company({ entries: [issue('2025-01-01', 'A', 1000)], distributions: [PAID] }));
    await user.opensTab('Dividends');
    await user.tapsRow('2024-12-31');
    await user.sees('No shares were outstanding on 2024-12-31 after all, so nothing was due.');
  },

  async 'a previewed line and a saved one show their working'(user) {
    const entries = [issue('2024-01-01', 'A', 4), issue('2024-01-01', 'B', 1), issue('2024-01-01', 'C', 1)];
    await user.starts(company({ holders: ['A', 'B', 'C'], entries }));
    await steps.previews(user, '10');
    await user.sees('6 shares outstanding · about USD 1.666667 per share');
    await user.tapsRow('A');
    await user.seesFacts({
      Pool: 'USD 10.00',
      '× Shares held': '4',
      '÷ Shares outstanding': '6',
      '= Rounded down': 'USD 6.66',
      Remainder: '4 ÷ 6 of USD 0.01',
      'Units left over in all': '2',
      'Rank of this remainder': '1 of 3',
      Amount: 'USD 6.67',
    });
    await user.sees(/got a leftover USD 0\.01.* the larger balance decided/);
    await user.taps('Back');
    await user.taps('Confirm');
    await user.sees('Saved: USD 10.00 to 3 recipients, record date 2026-06-15');
    await user.tapsRow('3 recipients');
    await user.tapsRow('C');
    await user.seesFacts({ 'Rank of this remainder': '3 of 3', Amount: 'USD 1.66' });
    await user.sees(/got no leftover USD 0\.01.* the lower registration number decided/);
  },

  async 'a rate per share makes the pool, and says when it rounded'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 333)] }));
    await steps.previews(user, '');
    await user.taps('Use a rate per share');
    await user.types('Rate per share', '0.00001');
    await user.taps('Confirm');
    await user.sees('At this rate the pool is less than USD 0.01');
    await user.types('Rate per share', '0.125');
    await user.sees('USD 0.125 a share makes a pool of USD 41.62, rounded down from USD 41.625');
    await user.taps('Confirm');
    await user.seesRows(['2026-06-15 | 1 recipient | USD 41.62']);
  },

  async 'a payment date is not before the record date, and until then the dividend is only payable'(user) {
    await user.starts(company({ entries: SOLD, distributions: [PAID] }));
    await steps.previews(user, '200', '2025-12-31');
    await user.taps('Add a payment date');
    await user.picksDate('Payment date', '2025-12-30');
    await user.sees('The payment date cannot be before the record date');
    await user.picksDate('Payment date', '2026-07-01');
    await user.taps('Confirm');
    await user.sees('Payable on 2026-07-01');
    await steps.opensHolder(user, 'B');
    await user.taps('Dividends, 2');
    await user.seesFacts({
      'Total paid': 'USD 5.00',
      Payable: 'USD 10.00',
      'Paid in 2026': 'Nothing',
      'Paid in 2024': 'USD 5.00',
    });
    await user.seesTitles(['2026-07-01', '2024-12-31']);
  },

  async 'an equal distribution gets a notice, and can still be saved'(user) {
    await user.starts(company({ entries: SOLD, distributions: [PAID] }));
    await steps.previews(user, '100', '2024-12-31');
    await user.sees('This pool is saved already for this record date. You can still confirm.');
    await user.taps('Confirm');
    await user.seesTitles(['2024-12-31', '2024-12-31']);
  },

  async 'a new distribution says that it leaves out entries dated after today'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 10), issue('2027-06-15', 'B', 10)] }));
    await steps.previews(user, '1');
    await user.sees(/^1 transaction is dated after today, on 2027-06-15\. Register counts it, but/);
    await user.seesTitles(['A', 'Total']);
  },

  async 'a long distribution can be searched, previewed or saved'(user) {
    await user.starts(
      company({ holders: MEMBERS, entries: MEMBERS.map((name) => issue('2024-01-01', name, 1)) }),
    );
    await steps.previews(user, '12');
    await user.taps('Search the lines');
    await user.types('Search name or number', 'rn11');
    await user.seesTitles(['Member K']);
    await user.taps('Close search');
    await user.seesValue('Pool amount', '12');
    await user.taps('Confirm');
    await user.tapsRow('12 recipients');
    await user.types('Search name or number', 'l member');
    await user.seesRows([
      '2026-06-15 | 12 recipients | USD 12.00',
      'Member L | RN-12 | 1 share · 8.3333% | USD 1.00',
      'Total of all lines | The search found 1 line | USD 12.00',
    ]);
    await steps.distributes(user, '24');
    await user.sees('USD 24.00');
    await user.seesValue('Search name or number', '');
  },

  async 'a long distribution is ordered by name or by number'(user) {
    const holders = MEMBERS.slice(0, 9).reverse();
    const lines = holders.map((name, index) => [name, index === 4 ? 2 : 1, 100]);
    const entries = lines.map(([name, shares]) => issue('2024-01-01', name, shares));
    const saved = distributionOf('d', '2024-12-31', lines);
    saved.lines.sort((a, b) => b.shares - a.shares);
    await user.starts(company({ holders, entries, distributions: [saved] }), { height: 1400 });
    await user.opensTab('Dividends');
    await user.tapsRow('9 recipients');
    await user.taps('Name');
    await user.seesTitles(['2024-12-31', ...holders.toReversed(), 'Total']);
    await user.taps('Number');
    await user.seesTitles(['2024-12-31', ...holders, 'Total']);
  },

  async 'a long distribution that is contradicted can show only its differences'(user) {
    const entries = [
      ...MEMBERS.map((name) => issue('2024-01-01', name, 1)),
      transfer('2024-02-01', 'Member L', 'Noor', 1),
    ];
    const paid = distributionOf(
      'd',
      '2024-12-31',
      MEMBERS.map((name) => [name, 1, 100]),
    );
    await user.starts(company({ holders: [...MEMBERS, 'Noor'], entries, distributions: [paid] }));
    await user.opensTab('Dividends');
    await user.tapsRow('12 recipients');
    await user.taps('Show only the differences');
    await user.seesTitles(['2024-12-31', 'Member L', 'Total of all lines', 'Noor']);
    await user.sees('USD 1.00 owed by them');
    await user.sees('No line was saved');
    await user.taps('Show all lines');
    await user.sees('Member A');
  },

  async 'deleting a distribution says that its lines go for good, and is logged with its reason'(user) {
    await user.starts(company({ entries: SOLD, distributions: [PAID] }));
    await user.opensTab('Dividends');
    await user.tapsRow('2024-12-31');
    await user.taps('Delete distribution');
    await user.sees(/^The payout lines of USD 100\.00 on 2024-12-31 go for good/);
    await user.types('Reason', 'Never paid');
    await user.taps('Delete');
    await user.sees('No distributions yet');
    const [item] = await user.stored('corrections');
    user.expect(item).toMatchObject({ before: { pool: '100' }, recipients: 2, reason: 'Never paid' });
    user.expect(item.before).not.toHaveProperty('lines');
  },
});

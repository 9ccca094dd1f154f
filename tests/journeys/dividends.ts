import { journeys } from '#user';

import { company, distributionOf, issue, paymentOf, transfer } from '../samples';
import * as steps from '../steps';

const SOLD = [issue('2024-01-01', 'A', 1000), transfer('2024-02-01', 'A', 'B', 50)];
const SAVED = distributionOf('d', '2024-12-31', [
  ['A', 950, 9500],
  ['B', 50, 500],
]);
const PAID = { entries: SOLD, distributions: [SAVED], settlements: [paymentOf(SAVED, '2025-01-15')] };
const TOTAL = 'Total | USD 0.10 a share | USD 100.00';

async function setsTransferTo(user, quantity) {
  await steps.editsEntry(user, 'Feb 1, 2024');
  await user.types('Quantity', quantity);
  await user.taps('Save');
  await user.taps('Back');
  await user.opensTab('Dividends');
}

async function expands(user, contents) {
  await user.starts(company(contents));
  await user.opensTab('Dividends');
  await user.tapsRow('Dec 31, 2024');
}

journeys({
  async 'a correction shows what is due beside the saved lines, until it is undone'(user) {
    await expands(user, PAID);
    await setsTransferTo(user, '500');
    await user.seesRows([
      'Dec 31, 2024 | 2 recipients | USD 100.00 | 45.00 to pay\n45.00 overpaid',
      'A | 950 shares · 95.0000% | Now due 50.00 on 500 shares | 95.00 | 45.00 overpaid',
      'B | 50 shares · 5.0000% | Now due 50.00 on 500 shares | 5.00 | 45.00 to pay',
      TOTAL,
    ]);

    await steps.opensHolder(user, 'B');
    await user.taps('Dividends');
    await user.seesFacts({ 'Total paid': 'USD 5.00', 'To pay': 'USD 45.00' });
    await user.tapsRow('Dec 31, 2024');
    await user.tapsRow('How this was worked out');
    await user.sees(
      /gives them 500 of 1,000 shares on Dec.31,.2024\. With the pool .* USD 50\.00 is now due\.$/,
    );
    await user.taps('Back');
    await user.taps('Back');

    await setsTransferTo(user, '50');
    await user.seesRows([
      'Dec 31, 2024 | 2 recipients | USD 100.00 | Paid',
      'A | 950 shares · 95.0000% | 95.00 | Paid Jan 15, 2025',
      'B | 50 shares · 5.0000% | 5.00 | Paid Jan 15, 2025',
      TOTAL,
    ]);
  },

  async 'a dividend says so if no shares were outstanding after all'(user) {
    await expands(user, { ...PAID, entries: [issue('2025-01-01', 'A', 1000)] });
    await user.sees(/^No shares were outstanding on Dec.31,.2024 after all, so nothing is due\.$/);
  },

  async 'a previewed line and a saved one show their working'(user) {
    const entries = [issue('2024-01-01', 'A', 4), issue('2024-01-01', 'B', 1), issue('2024-01-01', 'C', 1)];
    await user.starts(company({ holders: ['A', 'B', 'C'], entries }));
    await steps.previews(user, '10');
    await user.sees('about USD 1.666667 a share');
    await user.tapsRow('A');
    await user.sees(
      /^4 of 6 shares get USD 6\.66 of the pool of USD 10\.00, and 4\/6 of USD 0\.01.* rounded up, to USD 6\.67/,
    );
    await user.taps('Confirm');
    await user.sees('Saved: USD 10.00 to 3 recipients, not paid yet');
    await user.tapsRow('3 recipients');
    await user.tapsRow('C');
    await user.tapsRow('How this was worked out');
    await user.sees(/then to the lower number\. This line was rounded down, to USD 1\.66\.$/);
  },

  async 'a rate rounds each line down, and is how the next form opens'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 25), issue('2024-01-01', 'B', 25)] }));
    await steps.previews(user, '100');
    await user.taps('Use a rate per share');
    await user.seesValue('Rate per share', '');
    await user.types('Rate per share', '0.0001');
    await user.taps('Confirm');
    await user.sees('At this rate no one gets as much as USD 0.01');
    await user.types('Rate per share', '0.045');
    await user.sees('USD 0.045 a share makes a pool of USD 2.24');
    await user.types('Note', 'Interim');
    await user.seesRows([
      'A | 25 shares · 50.0000% | 1.12',
      'B | 25 shares · 50.0000% | 1.12',
      'Total | USD 0.045 a share | USD 2.24',
    ]);
    await user.taps('Confirm');
    await user.seesRows(['Interim | Jun 15, 2026 | 2 recipients | USD 2.24 | 2.24 to pay']);
    await user.taps('New distribution');
    await user.seesValue('Rate per share', '');
  },

  async 'a past dividend is in the currency of its day, and can be saved as already paid'(user) {
    const earlier = [
      { currency: 'USD', authorizedCapital: '100000', parValue: '1', replacedOn: '2026-01-01' },
    ];
    await user.starts(company({ ...PAID, capital: { currency: 'JPY', earlier } }));
    await steps.previews(user, '100', '2024-12-31');
    await user.sees('This pool is saved already for this record date. You can still confirm.');
    await user.tapsRow('Already paid');
    await user.picksDate('Payment date', '2024-12-30');
    await user.sees('The payment date cannot be before the record date');
    await user.picksDate('Payment date', '2025-02-01');
    await user.taps('Confirm');
    await user.sees('Saved: USD 100.00 to 2 recipients, already paid');
    user.expect((await user.stored('settlements'))[1]).toMatchObject({ date: '2025-02-01', lines: [[0, 2]] });
  },

  async 'a new distribution says that it leaves out entries dated after today'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 10), issue('2027-06-15', 'B', 10)] }));
    await steps.previews(user, '1');
    await user.sees(/^1 transaction is dated after today/);
    await user.seesTitles(['A', 'Total']);
  },

  async 'lines are ordered by name or by number'(user) {
    const holders = ['Cy', 'Ann', 'Bob'];
    const lines = holders.map((name, index) => [name, index + 1, 100]);
    const saved = distributionOf('d', '2024-12-31', lines);
    saved.lines.reverse();
    await expands(user, {
      holders,
      entries: lines.map(([name, shares]) => issue('2024-01-01', name, shares)),
      distributions: [saved],
    });
    await steps.tapsMore(user, 'Order by name');
    await user.seesTitles(['Dec 31, 2024', 'Ann', 'Bob', 'Cy', 'Total']);
    await steps.tapsMore(user, 'Order by number');
    await user.seesTitles(['Dec 31, 2024', ...holders, 'Total']);
  },

  async 'declaring again shows each line that changes, and asks whether any has gone out'(user) {
    const entries = [...SOLD, transfer('2024-03-01', 'A', 'C', 100)];
    await expands(user, { holders: ['A', 'B', 'C'], entries, distributions: [SAVED] });
    await steps.tapsMore(user, 'Declare again');
    await user.seesRows([
      'A · RN-1 | Shares 950 → 850 | 85.00 | was 95.00',
      'C · RN-3 | Shares 0 → 100 | 10.00 | was 0.00',
    ]);
    await user.taps('Declare again');
    await user.taps('None has');
    await user.seesTitles(['Dec 31, 2024', 'A', 'C', 'B', 'Total']);
  },

  async 'a dividend that was saved without its basis claims no amount until the user says which it was'(
    user,
  ) {
    const entries = [...SOLD, issue('2024-03-01', 'B', 1000)];
    await expands(user, { ...PAID, entries, distributions: [{ ...SAVED, basis: { kind: 'unknown' } }] });
    await user.sees('Check what is due');
    await user.missesText(/to pay|overpaid/);
    await user.taps('Say which it was');
    await user.taps('A rate');
    await user.types('Rate per share, in USD', '0.1');
    await user.picksDate('Payment date', '2025-01-15');
    await user.types('Note', 'Final');
    await user.taps('Save');
    await user.sees('100.00 to pay');
    await user.opensTab('Ledger');
    await steps.tapsMore(user, 'Corrections');
    await user.sees('Declared as unknown → USD 0.10 a share');
    await user.sees('Note added: “Final”');
  },

  async 'deleting a dividend says what is open, and is logged with its reason'(user) {
    await expands(user, { entries: SOLD, distributions: [SAVED] });
    await steps.tapsMore(user, 'Delete');
    await user.sees(/^Still open, in USD:\s100\.00 to pay$/);
    await user.types('Reason', 'Never paid');
    await user.taps('Delete');
    await user.sees('No dividends yet');
    const [item] = await user.stored('corrections');
    user.expect(item).toMatchObject({ before: { pool: '100' }, recipients: 2, reason: 'Never paid' });
    user.expect(item.before).not.toHaveProperty('lines');
  },
});

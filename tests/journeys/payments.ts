import { journeys } from '#user';

import { company, distributionOf, issue, paymentOf, times } from '../samples';
import * as steps from '../steps';

const ISSUED = [issue('2024-01-01', 'Ann', 600), issue('2024-01-01', 'Bob', 400)];
const FORGOTTEN = [...ISSUED, issue('2024-02-01', 'Cy', 250)];
const FINAL = distributionOf(
  'd',
  '2024-12-31',
  [
    ['Ann', 600, 120_000],
    ['Bob', 400, 80_000],
  ],
  { note: 'Final' },
);
const PAID = [paymentOf(FINAL, '2025-01-15')];

async function expands(user, contents) {
  const holders = ['Ann', { name: 'Bob', notes: 'Pay by cheque' }, 'Cy'];
  await user.starts(company({ holders, entries: ISSUED, distributions: [FINAL], ...contents }));
  await user.opensTab('Dividends');
  await user.tapsRow('Final');
}

journeys({
  async 'paying all takes four taps, and is undone in one step'(user) {
    await expands(user);
    await user.taps('Mark all paid');
    await user.taps('Save');
    await user.sees('Payment: USD 2,000.00 to 2 shareholders');
    await user.sees('2 of 2 paid');
    await steps.tapsMore(user, 'Undo Mark all paid');
    await user.taps('Undo');
    await user.sees('0 of 2 paid');
  },

  async 'a tick records one payment today, and undoing it asks first'(user) {
    await expands(user);
    await user.taps('Paid: Bob · RN-2');
    await user.sees('1,200.00 to pay');
    await user.sees(/^Paid Jun.15,.2026$/);
    await user.taps('Paid: Bob · RN-2');
    await user.taps('Cancel');
    await steps.tapsMore(user, 'Show only unpaid');
    await user.seesTitles(['Final', 'Ann', 'Total of all lines']);
    await steps.tapsMore(user, 'Show all lines');
    await user.taps('Paid: Bob · RN-2');
    await user.taps('Undo');
    await user.sees('2,000.00 to pay');
  },

  async 'Mark all paid acts on the lines that a search of the notes shows'(user) {
    await expands(user);
    await user.taps('Search');
    await user.types('Search name, number or notes', 'cheque');
    await user.seesTitles(['Final', 'Bob', 'Total of all lines']);
    await user.taps('Mark all paid');
    await user.picksDate('Date', '2024-12-30');
    await user.taps('Save');
    await user.sees(/^The date cannot be before the record date/);
    await user.picksDate('Date', '2025-01-10');
    await user.taps('Save');
    await user.sees(/^Paid Jan.10,.2025$/);
    await user.sees('1 of 2 paid');
  },

  async 'each further payment takes one tap, keeps the date, and survives a restart'(user) {
    const holders = times(4, (index) => ({ name: `Member ${index + 1}`, notes: `Account ${index + 1}` }));
    const entries = holders.map(({ name }) => issue('2024-01-01', name, 1));
    const distributions = [
      {
        ...distributionOf(
          'd',
          '2024-12-31',
          holders.map(({ name }) => [name, 1, 250]),
        ),
        note: 'Final',
      },
    ];
    await expands(user, { holders, entries, distributions });
    await user.tapsRow('Member 3');
    await steps.choosesDate(user, 'Paid on', '2025-01-10');
    for (const place of [3, 4]) {
      await user.sees(`Account ${place}`);
      await user.seesFacts({ 'To pay, in USD': '2.50' });
      await user.taps('Mark paid, and next');
    }
    await user.sees('Account 1');
    user
      .expect(await user.stored('settlements'))
      .toMatchObject([{ date: '2025-01-10' }, { date: '2025-01-10' }]);

    await user.restarts();
    await user.opensTab('Dividends');
    await user.tapsRow('Final');
    await user.tapsRow('Member 1');
    await user.taps('Mark paid, and next');
    await user.taps('Mark paid');
    await user.sees('4 of 4 paid');
  },

  async 'a payment that bounces is owed again, until it is paid in part and waived'(user) {
    await expands(user, { settlements: PAID });
    await user.tapsRow('Bob');
    await user.tapsRow('Payment, return or waiver');
    await user.types('Amount', '800.01');
    await user.taps('Save');
    await user.sees('At most USD 800.00 can be returned.');
    await user.types('Amount', '800');
    await user.taps('Save');
    await user.seesFacts({ 'To pay, in USD': '800.00' });

    await user.tapsRow('Part payment or waiver');
    await user.types('Amount', '900');
    await user.taps('Save');
    await user.sees('USD 900.00 is more than the USD 800.00 that is owed.');
    await user.taps('Cancel');
    await user.types('Amount', '300');
    await user.taps('Save');
    await user.tapsRow('Payment, return or waiver');
    await user.taps('Waiver');
    await user.seesValue('Amount', '500.00');
    await user.taps('Save');
    await user.seesFacts({ 'Paid, in USD': '300.00' });
    await user.tapsRow('Undo the last');
    await user.taps('Undo');
    await user.seesFacts({ 'To pay, in USD': '500.00' });
  },

  async 'marking a contradicted dividend paid asks which amounts went out, and the differences can be waived'(
    user,
  ) {
    await expands(user, { entries: FORGOTTEN });
    await user.missesText(/overpaid/);
    await user.taps('Mark all paid');
    await user.taps('Save');
    await user.sees('Tick which amount went out: as saved, or as now due.');
    await user.tapsRow('As saved');
    await user.taps('Save');
    await user.sees(/^400\.00 to pay\s400\.00 overpaid$/);
    await steps.tapsMore(user, 'Waive all');
    await user.sees('Waiver: USD 400.00 to Cy, and USD 400.00 overpaid to 2 shareholders');
    await user.taps('Save');
    await user.sees('Waived');
    await user.missesText(/to pay$|overpaid$/);
  },
});

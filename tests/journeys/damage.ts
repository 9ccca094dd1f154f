import { journeys } from '#user';

import { continues, LEDGER_WARNING, opensWithout, PAID } from '../damagedRegister';
import { issue, paymentOf, transactionsOf, transfer } from '../samples';
import * as steps from '../steps';

const CAP_TABLE = ['Ann | RN-1 | 6 | 60.0000%', 'Bo | RN-2 | 4 | 40.0000%'];
const PAYMENT_WARNING = /^Dividend records were lost\. Check your bank statements before you pay anyone\./;

async function clearsWarning(user) {
  await user.taps('Clear the warning');
  await user.taps('Clear');
}

journeys({
  async 'after a dividend is lost, every screen warns of it, the Statement too, until the user has entered it'(
    user,
  ) {
    await user.starts(PAID);
    await opensWithout(user, 'distributions', 'dividends');
    await user.sees('1 dividend');
    await user.taps('Continue with what is left');
    await user.taps('Cancel');
    await user.restarts();
    await user.taps('Open what can be read');
    await continues(user);
    await user.seesRows(CAP_TABLE);
    await user.taps('Statement');
    await user.sees(PAYMENT_WARNING);
    await user.taps('Back');

    await steps.distributes(user, '1', '2024-01-15');
    await user.taps(PAYMENT_WARNING);
    await clearsWarning(user);
    await user.missesText(PAYMENT_WARNING);
    user.expect(await user.stored('distributions')).toHaveLength(1);
  },

  async 'after a payment is lost, Dividends warns against paying twice, and so does clearing the warning'(
    user,
  ) {
    const settlements = [paymentOf(PAID.distributions[0], '2024-02-01')];
    await user.starts({ settlements, ...PAID });
    await opensWithout(user, 'settlements', 'payment records');
    await continues(user);
    await user.opensTab('Dividends');
    await user.taps(PAYMENT_WARNING);
    await user.sees('1 payment record');
    await user.taps('Clear the warning');
    await user.sees(/This warning will not show again/);
  },

  async 'with the holders lost, the rest can be read, and placeholders take their place'(user) {
    await user.starts({ settlements: [paymentOf(PAID.distributions[0], '2024-02-01')], ...PAID });
    await opensWithout(user, 'shareholders');
    await user.sees('2 shareholders');
    await user.seesTitles(['A · RN-1', 'Unknown shareholder 1 · LOST-1']);
    await steps.chooses(user, 'Show', 'Transactions');
    await user.seesRows([
      'Feb 1, 2024 | Transfer of 4 shares from A to Unknown shareholder 1 on Feb 1, 2024',
      'Jan 1, 2024 | Issue of 10 shares to A on Jan 1, 2024',
    ]);
    await steps.chooses(user, 'Show', 'Dividends');
    await user.sees('Dividend of Jan 15, 2024');
    await user.sees('Payment of USD 1.00 on Feb 1, 2024');
    await user.sees('A · RN-1');
    await continues(user);
    await user.seesRows(['A | RN-1 | 6 | 60.0000%', 'Unknown shareholder 1 | LOST-1 | 4 | 40.0000%']);
  },

  async 'later transactions wait, also after a restart, and no dividend is saved until the warning is cleared'(
    user,
  ) {
    const later = [transfer('2024-02-01', 'A', 'B', 4), issue('2024-03-01', 'B', 7)];
    await user.starts({ ...PAID, transactions: transactionsOf(later) });
    await user.taps('Retry');
    await user.sees('The transactions could not be read');
    await user.taps('Open what can be read');
    await continues(user);
    await user.sees('No shares issued yet');
    await user.restarts();
    await steps.records(user, 'Issue', { date: '2024-01-01', to: 'Ann', quantity: '10' });
    await steps.previews(user, '5');
    await user.seesDisabled('Confirm');

    await user.taps(LEDGER_WARNING);
    await user.missesControl('Clear the warning');
    await user.tapsRow('Mar 1, 2024');
    await user.taps('Discard');
    await user.taps('Return waiting transactions');
    await user.taps('Return them');
    await user.sees('Returned 1 transaction');
    await clearsWarning(user);
    await user.missesControl(LEDGER_WARNING);
    await user.taps('Confirm');
    await steps.seesRegister(user, {}, CAP_TABLE);

    await user.taps('Capital Settings');
    await user.taps('Erase the damaged data');
    await user.taps('Erase');
    await user.missesControl('Erase the damaged data');
  },

  async 'an archived holder can be chosen for a lost transaction, and a corrected one is named'(user) {
    const [first, sale] = transactionsOf([issue('2024-01-01', 'A', 4), transfer('2024-02-01', 'A', 'B', 4)]);
    const edit = { kind: 'entry-edited', before: { ...first, quantity: 40 }, after: first };
    await user.starts({
      ...PAID,
      shareholders: [{ ...PAID.shareholders[0], archived: true }, PAID.shareholders[1]],
      transactions: [sale],
      corrections: [{ id: 'c', at: first.createdAt, ...edit }],
    });
    await user.taps('Open what can be read');
    await continues(user);
    await user.taps(LEDGER_WARNING);
    await user.sees('Issue of 4 shares to Ann on Jan 1, 2024');
    await user.taps('Back');
    await steps.records(user, 'Issue', { date: '2024-01-01', to: 'Ann', quantity: '4' });
    await steps.records(user, 'Transfer', { date: '2024-02-01', from: 'Ann', to: 'Bo', quantity: '4' });
    await user.taps(LEDGER_WARNING);
    await clearsWarning(user);
    await steps.seesRegister(user, {}, ['Bo | RN-2 | 4 | 100.0000%']);
  },

  async 'a lost capital profile is asked for again, its currency too'(user) {
    await user.starts(PAID);
    await opensWithout(user, 'capital', 'capital settings');
    await continues(user);
    await user.sees('The capital settings were lost. Enter them again.');
    await user.missesText(/^USD/);
    await steps.choosesCurrency(user, 'euro', 'EUR');
    await steps.setsUpCapital(user, '500', '1');
    await user.seesRows(CAP_TABLE);
    await user.restarts();
    await user.seesFacts({ 'Authorized shares': '500' });
  },

  async 'a lost capital profile is offered back from Corrections, with its history'(user) {
    const [before] = PAID.capital;
    const earlier = [{ currency: 'USD', authorizedCapital: '50', parValue: '1', replacedOn: '2025-03-01' }];
    const item = {
      id: 'c',
      at: before.updatedAt,
      kind: 'capital-edited',
      before,
      after: { ...before, earlier },
    };
    await user.starts({ ...PAID, capital: [], corrections: [item] });
    await user.taps('Open what can be read');
    await continues(user);
    await user.seesTitles(['From Mar 1, 2025', 'Before Mar 1, 2025']);
    await user.taps('Save');
    await user.seesRows(CAP_TABLE);
    user.expect(await user.stored('capital')).toMatchObject([{ authorizedCapital: '100000', earlier }]);
  },

  async 'continuing with a full disk shows the toast, and works again'(user) {
    await user.starts(PAID);
    await opensWithout(user, 'transactions');
    await user.fillsDisk();
    await continues(user);
    await user.sees('Could not save — try again');
    await user.fillsDisk(false);
    await continues(user);
    await user.sees('No shares issued yet');
  },
});

import { journeys } from '#user';

import { opensWithout, PAID } from '../damagedRegister';
import * as steps from '../steps';

const CAP_TABLE = ['Ann | RN-1 | 6 | 60.0000%', 'Bo | RN-2 | 4 | 40.0000%'];

async function goesOn(user) {
  await user.taps('Go on with what is left');
  await user.taps('Go on');
}

journeys({
  async 'with a dividend lost, the cap table shows as usual, and nothing changes until the user goes on'(
    user,
  ) {
    await user.starts(PAID);
    await opensWithout(user, 'distributions');
    await user.sees('Missing: 1 distribution');
    await user.seesRows(CAP_TABLE);
    await user.opensTab('Dividends');
    await user.sees('None could be read');
    await steps.opensHolderForm(user);
    await user.sees(/^Nothing can be changed while records are missing/);
    await user.missesControl('Save');

    await user.taps('Review what is missing');
    await user.sees('The balances are right.');
    await user.taps('Go on with what is left');
    await user.taps('Cancel');
    await user.restarts();
    await user.taps('Open what can be read');
    await user.taps('Review what is missing');
    await goesOn(user);
    await user.seesRows(CAP_TABLE);
    await user.missesControl('Review what is missing');
    await steps.addsHolder(user, 'Cy', 'RN-3');
    await user.sees('Cy');
    user.expect(await user.stored('shareholders')).toHaveLength(3);
    user
      .expect(await user.stored('corrections'))
      .toMatchObject([{ kind: 'records-lost', losses: ['1 distribution'] }]);
  },

  async 'with the holders lost, the rest can be read without a balance, and placeholders take their place'(
    user,
  ) {
    await user.starts(PAID);
    await opensWithout(user, 'shareholders');
    await user.sees('2 shareholders');
    await user.sees('No balance is shown, since it could be wrong.');
    await user.taps('Read what survived');
    await user.seesTitles(['A', 'Unknown shareholder 1']);
    await user.taps('Ledger, 2');
    await user.seesRows([
      'Transfer | from A to Unknown shareholder 1 | 2024-02-01 | 4',
      'Issue | to A | 2024-01-01 | 10',
    ]);
    await user.taps('Dividends, 1');
    await user.tapsRow('2024-01-15');
    await user.seesRows(['2024-01-15 | 1 recipient | USD 1.00', 'A | RN-1 | 10 shares | USD 1.00']);
    await user.taps('Back');
    await goesOn(user);
    await user.seesRows(['A | RN-1 | 6 | 60.0000%', 'Unknown shareholder 1 | LOST-1 | 4 | 40.0000%']);
  },

  async 'an entry that no longer adds up is kept in Corrections'(user) {
    await user.starts({ ...PAID, transactions: PAID.transactions.slice(1) });
    await user.taps('Open what can be read');
    await user.taps('Read what survived');
    await user.taps('Ledger, 1');
    await user.seesRows(['Transfer | from Ann to Bo | 2024-02-01 | No longer adds up | 4']);
    await user.taps('Back');
    await user.taps('Go on with what is left');
    await user.sees('Balances will be wrong until the missing transactions are entered again.');
    await user.taps('Go on');
    await user.sees('No shares issued yet');
    await user.opensTab('Ledger');
    await user.taps('Corrections');
    await user.sees('Records lost');
    await user.sees('Transfer of 4 shares from Ann to Bo on 2024-02-01');
  },

  async 'a ledger with a hole says so on every screen, also after a restart, until it is mended'(user) {
    await user.starts({ ...PAID, transactions: PAID.transactions.slice(1) });
    await user.taps('Retry');
    await user.sees('Tried again once, and it still does not open.');
    await user.taps('Open what can be read');
    await goesOn(user);
    await user.sees('No shares issued yet');
    await user.restarts();
    await user.opensTab('Dividends');
    await user.sees('2024-01-15');
    await user.missesText(/owed/);
    await steps.records(user, 'Issue', { date: '2024-01-01', to: 'Ann', quantity: '10' });
    await steps.previews(user, '5');
    await user.seesDisabled('Confirm');
    await user.sees('Figures may be wrong. Missing: An unknown number of transactions');

    await user.taps('Review what is missing');
    await user.seesFacts({ 'Still set aside': '1' });
    await user.taps('Put all back');
    await user.seesFacts({ 'Still set aside': '0' });
    await user.taps('The ledger is mended');
    await user.taps('It is mended');
    await user.missesText(/^Figures may be wrong/);
    await user.seesTitles(['Ann', 'Bo', 'Total']);
    await user.taps('Confirm');
    await steps.seesRegister(user, {}, CAP_TABLE);

    await steps.addsHolder(user, 'Cy', 'RN-3');
    await user.tapsRow('Cy');
    await user.taps('Delete shareholder');
    await user.sees(/^Damaged data that was set aside may still hold their details/);
    await user.taps('Delete');
    await user.opensTab('Register');
    await user.taps('Capital Settings');
    await user.taps('Erase the damaged data');
    await user.taps('Erase');
    await user.missesText(/^Damaged data was set aside/);
  },

  async 'a lost capital profile is asked for again, in the currency of what survived'(user) {
    await user.starts({ ...PAID, distributions: [{ ...PAID.distributions[0], currency: 'EUR' }] });
    await opensWithout(user, 'capital', 'capital profile');
    await goesOn(user);
    await user.sees('The capital profile was lost. Enter it again.');
    await user.seesControl('Currency: EUR · Euro');
    await steps.setsUpCapital(user, '500', '1');
    await user.seesRows(CAP_TABLE);
    await user.missesControl('Review what is missing');
    await user.restarts();
    await user.seesFacts({ 'Authorized shares': '500' });
  },

  async 'going on with a full disk shows the toast, and works again'(user) {
    await user.starts(PAID);
    await opensWithout(user, 'transactions');
    await user.fillsDisk();
    await goesOn(user);
    await user.sees('Could not save — try again');
    await user.fillsDisk(false);
    await goesOn(user);
    await user.sees('No shares issued yet');
  },
});

import { journeys } from '#user';

import { company, distributionOf, issue } from '../samples';
import * as steps from '../steps';

const EMPTY = company({ holders: [] });

const cells = (...rows) => rows.map((row) => row.replaceAll(';', '\t')).join('\n');

async function pastes(user, tab, button, text) {
  await user.opensTab(tab);
  await user.taps(button);
  if (text) await user.types('Your list', text);
}
const pastesHolders = (user, text) => pastes(user, 'Shareholders', 'Paste holders', text);
const pastesEntries = (user, text) => pastes(user, 'Ledger', 'Paste transactions', text);

async function typesFigures(user, shares, holders) {
  await user.types('Shares held', shares);
  await user.types('Shareholders', holders);
}

const MEMBERS = cells(
  'Register of members',
  'Name;Member no;Date ceased;Shares',
  'Ada;M-1;;1,200',
  'Ben;;;300',
  'Gus;M-2;1 Jan 2026;600',
  'Total;;;2,100',
);

journeys({
  async 'a list of holders goes through three steps, and is saved once the two figures agree'(user) {
    await user.starts(company({ holders: [], capital: { authorizedCapital: '1000' } }));
    await pastesHolders(user, MEMBERS);
    await user.sees('Heading: row 2');
    await user.seesDisabled('Next');
    await steps.choosesDate(user, 'These shares were held on', '2020-03-01');
    await user.taps('Next');
    await user.seesRows([
      'Register of members | A title',
      'Ada | M-1 | 1,200',
      'Ben | 300',
      'Gus | M-2 · Date ceased: 1 Jan 2026 | 600',
      'Total | A total | 2,100',
    ]);
    await user.taps('Next');
    await user.seesValue('Shares held', '');
    await typesFigures(user, '1,500', '2');
    await user.sees('That is exactly the row with a “Date ceased”: Gus.');
    await user.seesDisabled('Confirm');
    await user.taps('Untick that row');
    await user.seesRows(['Ada | M-1 · new | 1,200', 'Ben | M-3 · new | 300']);

    await user.seesDisabled('Confirm');
    await user.taps('Open Capital Settings');
    await steps.setsUpCapital(user, '1500', '1');
    await user.taps('Confirm');
    await user.sees('Saved: 2 new shareholders');
    user.expect(await user.stored('transactions')).toMatchObject([
      { date: '2020-03-01', quantity: 1200 },
      { date: '2020-03-01', quantity: 300 },
    ]);
    await pastesHolders(user);
    await user.missesControl('Carry on with it');
  },

  async 'a newer sheet updates what is ticked, and each holding that differs opens its holder'(user) {
    const holders = [{ name: 'Ada', address: '1 Mill Lane' }, 'Ben'];
    const entries = [issue('2020-01-01', 'Ada', 60), issue('2020-01-01', 'Ben', 40)];
    await user.starts(company({ holders, entries }));
    await pastesHolders(user, cells('Name;Address;Shares', 'Ada;2 High St;60', 'Ben;3 Quay St;0'));
    await user.taps('Next');
    await user.taps('Next');
    await user.sees('Address: 1 Mill Lane → 2 High St');
    await user.seesDisabled('Confirm');
    await user.tapsRow('Update address');
    await user.tapsRow('40 in the register, 0 in the list');
    await user.seesControl('Edit');
    await user.taps('Back');
    await user.taps('Confirm');
    await user.sees('Saved: 2 updates');
    user
      .expect(await user.stored('shareholders'))
      .toMatchObject([{ address: '2 High St' }, { address: '3 Quay St' }]);
  },

  async 'ticks, mends and answers outlast a failed write and the app being ended'(user) {
    await user.starts(EMPTY);
    const rows = ['Ada;5;', 'Ben;n/a;', 'Treasury;9;', 'Cy;3;B', 'Di;4;', 'Eve;2;'];
    await pastesHolders(user, cells('Name;Shares;Class', ...rows));
    await steps.choosesDate(user, 'These shares were held on', '2020-03-01');
    await user.taps('Next');
    await user.taps('The company');
    await user.seesDisabled('Next');
    await user.tapsRow('Ben');
    await user.types('Shares', '7');
    await user.taps('Done');
    await user.taps('Untick by column');
    await user.taps('Class');
    await user.taps('Untick 1 row with a “Class”');
    await user.tapsRow('Di');
    await user.taps('Untick from this row down');
    await user.taps('Row 7');
    await user.sees('4 of 6 rows ticked');

    await user.restarts();
    await pastesHolders(user);
    await user.taps('Carry on with it');
    await user.taps('Next');
    await typesFigures(user, '14', '3');
    await user.fillsDisk();
    await user.taps('Confirm');
    await user.sees('Could not save — try again');
    await user.fillsDisk(false);
    await user.taps('Confirm');
    await user.opensTab('Register');
    await user.seesFacts({ 'Outstanding shares': '14', 'Treasury shares': '9' });
  },

  async 'a list without a heading is read once its columns are chosen, and leaving it asks first'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, 'Ada Okafor, '.repeat(500));
    await user.sees(/^One paste can have at most 200 columns/);
    await user.types('Your list', 'Jörg;12;03.04.2019\nUte;5;05.06.2020');
    await steps.chooses(user, 'Column B', 'Shares');
    await steps.chooses(user, 'Column C', 'Date');
    await user.seesDisabled('Next');
    await steps.chooses(user, 'Dates are written', 'Day first');
    await user.taps('Next');
    await user.seesRows(['Jörg | Apr 3, 2019 | 12', 'Ute | Jun 5, 2020 | 5']);
    await user.taps('Back');
    await user.sees('What is in each column?');
    await user.taps('Back');
    await user.taps('Discard');
    await pastesHolders(user);
    await user.missesControl('Carry on with it');
  },

  async 'a history’s types and parties are settled, and it says which dividends it touches'(user) {
    const holders = ['Ada', { id: 'one', name: 'Sam' }, { id: 'two', name: 'Sam' }];
    const distributions = [distributionOf('d', '2021-12-31', [['Ada', 100, 100]])];
    await user.starts(company({ holders, entries: [issue('2020-01-01', 'Ada', 100)], distributions }));
    const rows = ['2021-01-01;Cession;Ada;Sam;10', '2021-01-02;Cession;Ada;RN-9;20'];
    await pastesEntries(user, cells('Date;Type;From;To;Shares', ...rows));
    await steps.chooses(user, '“cession” means', 'Transfer');
    await user.taps('Next');
    await steps.chooses(user, 'Sam', 'Sam · RN-3');
    await steps.chooses(user, 'RN-9', 'Give their name…');
    await user.types('Name', 'Noor');
    await user.taps('Done');
    await user.taps('Next');
    await user.sees(/1 saved dividend/);
    await typesFigures(user, '100', '3');
    await user.taps('Confirm');
    await user.sees('Saved: 1 new shareholder, 2 transactions');
    user
      .expect((await user.stored('shareholders'))[1])
      .toMatchObject({ name: 'Noor', registrationNumber: 'RN-9' });
    user
      .expect((await user.stored('transactions'))[1])
      .toMatchObject({ toShareholderId: 'two', quantity: 10 });
  },

  async 'the rest of a cut list is joined on'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, 'Name,Date,Shares\nAda,2020-01-01,5\nBen,2020-01-01,20');
    await user.taps('Next');
    await user.taps('Next');
    await typesFigures(user, '2065', '3');
    await user.tapsRow('Last row read');
    await user.types('The rest of your list', 'Ben,2020-01-01,2059\nCy,2020-01-01,1');
    await user.sees(/^This does not go on from row 2/);
    await user.types('The rest of your list', 'Ada,2020-01-01,5\nBen,2020-01-01,2059\nCy,2020-01-01,1');
    await user.taps('Next');
    await user.taps('Confirm');
    await user.sees('Saved: 3 new shareholders');
  },
});

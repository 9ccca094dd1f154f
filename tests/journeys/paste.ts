import { journeys } from '#user';

import { company, distributionOf, issue } from '../samples';
import * as steps from '../steps';

const EMPTY = company({ holders: [] });

const cells = (...rows) => rows.map((row) => row.join('\t')).join('\n');

async function pastes(user, tab, button, text) {
  await user.opensTab(tab);
  await user.taps(button);
  await user.types('Your list', text);
}
const pastesHolders = (user, text) => pastes(user, 'Shareholders', 'Paste holders', text);
const pastesEntries = (user, text) => pastes(user, 'Ledger', 'Paste transactions', text);

const MEMBERS = cells(
  ['Register of members'],
  ['Name', 'Member no', 'Phone', 'Shares'],
  ['Ada', 'M-1', '555', '1,200'],
  ['Ben', '', '', '300'],
  ['Total', '', '', '1,500'],
);

journeys({
  async 'a list of holders is previewed, saved, and adds nothing the second time'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, MEMBERS);
    await user.seesFacts({
      'New shareholders': '2',
      'New transactions': '2',
      'Shares issued': '1,500',
      'Outstanding afterwards': '1,500',
      'Numbers offered': 'M-2',
    });
    await user.seesControl('Member no: Registration number');
    await user.sees('Columns not used: Phone');
    await user.sees('Rows passed over: 1 (a title), 5 (a total)');
    await user.picksDate('Date of the opening shares', '2020-03-01');
    await user.taps('Confirm');
    await user.sees('Saved: 2 shareholders and 2 transactions');
    user.expect(await user.stored('transactions')).toMatchObject([
      { date: '2020-03-01', quantity: 1200 },
      { date: '2020-03-01', quantity: 300 },
    ]);

    await pastesHolders(user, MEMBERS);
    await user.sees('In the register already: 2 rows');
    await user.sees('There is nothing new to add.');
    await user.seesDisabled('Confirm');
  },

  async 'problems are listed together, and the mends outlast a failed write'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, cells(['Name', 'Shares'], ['Ada', '5'], ['Ben', 'n/a'], ['Treasury', '9']));
    await user.seesTitles(['Row 3', 'Row 4', 'Ada']);
    await user.sees(/^Shares “n\/a”: /);
    await user.taps('Mend row 3');
    await user.types('Shares', '7');
    await user.taps('Done');
    await user.taps('Mend row 4');
    await user.taps('Leave this row out');

    await user.fillsDisk();
    await user.taps('Confirm');
    await user.sees('Could not save — try again');
    await user.seesTitles(['Row 4, left out', 'Ada', 'Ben']);
    user.expect(await user.stored('shareholders')).toEqual([]);
    await user.fillsDisk(false);
    await user.taps('Confirm');
    await user.opensTab('Register');
    await user.seesFacts({ 'Outstanding shares': '12' });
  },

  async 'a list without a heading is read once its columns and the order of its dates are chosen'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, 'Jörg;12;03.04.2019\nUte;5;05.06.2020');
    await user.sees('Choose the column that holds the names.');
    for (const [column, meaning] of [
      ['A', 'Name'],
      ['B', 'Shares'],
      ['C', 'Date'],
    ]) {
      await user.taps(`Column ${column}: Not used`);
      await user.tapsRow(meaning);
    }
    await user.sees(/^Row 1: 03.04.2019 can be read either way/);
    await user.missesControl('Confirm');
    await user.taps('Month first');
    await user.sees('No. 1 (offered) · 2019-03-04');
    await user.taps('Day first');
    await user.sees('No. 1 (offered) · 2019-04-03');
    await user.taps('Heading: None');
    await user.tapsRow('Row 1');
    await user.seesTitles(['Ute']);
  },

  async 'too few authorized shares can be raised without losing the paste'(user) {
    await user.starts(company({ holders: [], capital: { authorizedCapital: '1000' } }));
    await pastesHolders(user, MEMBERS);
    await user.sees(/^This needs 1,500 authorized shares/);
    await user.seesDisabled('Confirm');
    await user.taps('Open Capital Settings');
    await steps.setsUpCapital(user, '1500', '1');
    await user.taps('Confirm');
    await user.sees('Saved: 2 shareholders and 2 transactions');
  },

  async 'the parties of pasted transactions are matched, asked about or added'(user) {
    const holders = ['Ada', { id: 'one', name: 'Sam' }, { id: 'two', name: 'Sam' }];
    await user.starts(company({ holders, entries: [issue('2020-01-01', 'Ada', 100)] }));
    await pastesEntries(
      user,
      cells(
        ['Date', 'Type', 'From', 'To', 'Shares'],
        ['2021-01-01', 'Cession', 'Mrs A', 'Sam', '10'],
        ['2021-01-02', 'Cession', 'Mrs A', 'Noor', '20'],
      ),
    );
    await user.taps('Mend row 2');
    await user.types('Type', 'Transfer');
    await user.taps('Change all 2 rows like it');
    await user.sees('2 shareholders have this name. Choose which.');
    await user.taps('Choose who it is');
    await user.tapsRow('RN-3');
    await user.sees(
      /^From “Mrs A”: This leaves Mrs A with −10 shares on 2021-01-01\. No shareholder has this name/,
    );
    await user.tapsRow('Mrs A');
    await user.tapsRow('Ada');
    await user.sees('New shareholder, RN-4');
    await user.sees('from Ada to Sam (RN-3)');
    await user.taps('Confirm');
    await user.sees('Saved: 1 shareholder and 2 transactions');
    user.expect((await user.stored('transactions')).slice(1)).toMatchObject([
      { fromShareholderId: 'Ada', toShareholderId: 'two', quantity: 10 },
      { fromShareholderId: 'Ada', quantity: 20 },
    ]);
  },

  async 'a paste past the limit is refused at once, and leaving a paste asks first'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, 'Ada Okafor, '.repeat(500));
    await user.sees('One paste can have at most 200 columns.');
    await user.seesValue('Your list', '');
    await user.types('Your list', MEMBERS);
    await user.seesControl('Paste another list');
    await user.taps('Back');
    await user.taps('Keep editing');
    await user.taps('Paste another list');
    await user.taps('Start again');
    await user.seesValue('Your list', '');
  },

  async 'a paste says which saved dividends it touches, and whom a number stands for'(user) {
    const distributions = ['2020-12-31', '2021-12-31'].map((date) =>
      distributionOf(date, date, [['A', 100, 100]]),
    );
    await user.starts(company({ entries: [issue('2020-01-01', 'A', 100)], distributions }));
    await pastesEntries(user, cells(['Date', 'From', 'To', 'Shares'], ['2021-01-01', 'rn-1', 'RN-2', '10']));
    await user.sees('from A to B');
    await user.sees(/^This changes the holdings behind 1 saved dividend, from 2021-12-31\./);
    await user.taps('Confirm');

    await pastesHolders(user, cells(['Name', 'Shares'], ['Ada', '5']));
    await user.sees('Adds 1 shareholder and 1 transaction.');
    await user.missesText(/saved dividend/);
    await user.picksDate('Date of the opening shares', '2020-06-01');
    await user.sees(/^This changes the holdings behind 2 saved dividends, from 2020-12-31\./);
  },

  async 'a party who is archived is found, and is not added a second time'(user) {
    await user.starts(company({ holders: [{ name: 'Ada Okafor', archived: true }] }));
    await pastesEntries(user, cells(['Date', 'To', 'Shares'], ['2021-01-01', 'Mrs Okafor', '10']));
    await user.tapsRow('Mrs Okafor');
    await user.types('Search name or number', 'okafor');
    await user.tapsRow('Archived');
    await user.sees(/^To “Mrs Okafor”: .*archived/);
  },
});

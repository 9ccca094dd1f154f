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

const OPENING_DATE = 'Date of the opening shares';

journeys({
  async 'a list of holders is previewed, saved, and agrees with the register the second time'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, MEMBERS);
    await user.seesFacts({ 'Outstanding shares': '0 → 1,500' });
    await user.seesRows(['Ada | M-1 · new | 0 → 1,200 | 80.0000%', 'Ben | M-2 · new | 0 → 300 | 20.0000%']);
    await user.sees('Last row read: 5, Total · 1,500');
    await user.sees('Numbers offered: M-2');
    await user.sees('Columns not used: Phone');
    await user.sees('Rows passed over: 1 (a title), 5 (a total)');
    await user.seesDisabled('Confirm');
    await user.picksDate(OPENING_DATE, '2020-03-01');
    await user.taps('Confirm');
    await user.sees('Saved: 2 shareholders and 2 transactions');
    user.expect(await user.stored('transactions')).toMatchObject([
      { date: '2020-03-01', quantity: 1200 },
      { date: '2020-03-01', quantity: 300 },
    ]);

    await pastesHolders(user, MEMBERS);
    await user.sees('The list and the register agree on every holding.');
    await user.missesControl('Confirm');
    await user.taps('Close');
    await user.seesControl('Add shareholder');
  },

  async 'a newer sheet updates details, and each holding that differs opens its holder'(user) {
    const holders = [{ name: 'Ada', address: '1 Mill Lane' }, 'Ben'];
    await user.starts(
      company({ holders, entries: [issue('2020-01-01', 'Ada', 60), issue('2020-01-01', 'Ben', 40)] }),
    );
    await pastesHolders(
      user,
      cells(['Name', 'Address', 'Shares'], ['Ada', '2 High St', '60'], ['Ben', '3 Quay St', '0']),
    );
    await user.sees(/Address: 1 Mill Lane → 2 High St/);
    await user.taps('See them one by one');
    await user.taps('Done');
    await user.taps('Update');
    await user.tapsRow('40 in the register, 0 in the list');
    await user.seesControl('Edit');
    await user.taps('Back');
    await user.taps('Confirm');
    await user.sees('Saved: 2 updates');
    user
      .expect(await user.stored('shareholders'))
      .toMatchObject([{ address: '2 High St' }, { address: '3 Quay St' }]);
    user.expect(await user.stored('transactions')).toHaveLength(2);
  },

  async 'an answer can be changed, and answers and mends outlast a failed write'(user) {
    await user.starts(EMPTY);
    await pastesHolders(
      user,
      cells(['Name', 'Shares'], ['Ada', '5'], ['Ben', 'n/a'], ['Cy', 'n/a'], ['Treasury', '9']),
    );
    await user.taps('Treasury');
    await user.sees(/Shares “n\/a”: /);
    await user.taps('Mend row 3');
    await user.types('Shares', '7');
    await user.sees('Rows 3, 4 have “n/a” under Shares.');
    await user.taps('Mend them all');
    await user.taps('Today');
    await user.seesFacts({ 'Outstanding shares': '0 → 19', 'Treasury shares': '0 → 9' });
    await user.taps('Answers');
    await user.taps('Leave out');

    await user.fillsDisk();
    await user.taps('Confirm');
    await user.sees('Could not save — try again');
    user.expect(await user.stored('shareholders')).toEqual([]);
    await user.fillsDisk(false);
    await user.taps('Confirm');
    await user.opensTab('Register');
    await user.seesFacts({ 'Outstanding shares': '19', 'Treasury shares': '0' });
  },

  async 'a list without a heading is read once its columns and the order of its dates are chosen'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, 'Jörg;12;03.04.2019\nUte;5;05.06.2020');
    await user.taps('Use “Column A”');
    await user.taps('Use “Column B”');
    await user.taps('Columns');
    await user.tapsRow('Column C: Not used');
    await user.tapsRow('Date');
    await user.tapsRow('Heading row');
    await user.tapsRow('Row 1');
    await user.taps('Result');
    await user.seesDisabled('Confirm');
    await user.taps('Month first');
    await user.taps('Rows');
    await user.sees('Issue to Ute (1) on 2020-05-06');
  },

  async 'too few authorized shares can be raised without losing the paste'(user) {
    await user.starts(company({ holders: [], capital: { authorizedCapital: '1000' } }));
    await pastesHolders(user, MEMBERS);
    await user.taps('Today');
    await user.sees(/^This needs 1,500 authorized shares/);
    await user.seesDisabled('Confirm');
    await user.taps('Open Capital Settings');
    await steps.setsUpCapital(user, '1500', '1');
    await user.taps('Confirm');
    await user.sees('Saved: 2 shareholders and 2 transactions');
  },

  async 'the types and parties of pasted transactions are asked about'(user) {
    const holders = ['Ada', { id: 'one', name: 'Sam' }, { id: 'two', name: 'Sam' }];
    await user.starts(company({ holders, entries: [issue('2020-01-01', 'Ada', 100)] }));
    await pastesEntries(
      user,
      cells(
        ['Date', 'Type', 'From', 'To', 'Shares'],
        ['2021-01-01', 'Cession', 'Ada', 'Sam', '10'],
        ['2021-01-02', 'Cession', 'Ada', 'RN-9', '20'],
      ),
    );
    await user.taps('Sam (RN-3)');
    await user.taps('Choose or name someone…');
    await user.types('Search, or type a new name', 'Noor');
    await user.taps('A new shareholder named Noor');
    await user.taps('Transfer');
    await user.taps('Confirm');
    await user.sees('Saved: 1 shareholder and 2 transactions');
    user
      .expect((await user.stored('shareholders'))[1])
      .toMatchObject({ name: 'Noor', registrationNumber: 'RN-9' });
    user.expect((await user.stored('transactions')).slice(1)).toMatchObject([
      { fromShareholderId: 'Ada', toShareholderId: 'two', quantity: 10 },
      { fromShareholderId: 'Ada', quantity: 20 },
    ]);
  },

  async 'the rest of a cut list is joined on'(user) {
    await user.starts(EMPTY);
    await pastesHolders(user, 'Name,Shares,Date\nAda,5,2020-01-01\nBen,20');
    await user.taps('No, paste the rest');
    await user.types('The rest of your list', 'Ben,2059,2020-01-01\nCy,1,2020-01-01');
    await user.sees(/^This does not go on from row 2/);
    await user.types('The rest of your list', 'Ada,5,2020-01-01\nBen,2059,2020-01-01\nCy,1,2020-01-01');
    await user.seesFacts({ 'Outstanding shares': '0 → 2,065' });
    await user.sees('Saves 3 shareholders and 3 transactions.');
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
    await user.sees(/^This changes the holdings behind 1 saved dividend, from 2021-12-31\./);
    await user.taps('Rows');
    await user.sees('Transfer from A (RN-1) to B (RN-2) on 2021-01-01');
    await user.taps('Confirm');

    await pastesHolders(user, cells(['Name', 'Shares'], ['Ada', '5']));
    await user.taps('Today');
    await user.sees('Saves 1 shareholder and 1 transaction.');
    await user.missesText(/saved dividend/);
    await user.picksDate(OPENING_DATE, '2020-06-01');
    await user.sees(/^This changes the holdings behind 2 saved dividends, from 2020-12-31\./);
  },

  async 'a party who is archived is found, and is not added a second time'(user) {
    await user.starts(company({ holders: [{ name: 'Ada Okafor', archived: true }] }));
    await pastesEntries(user, cells(['Date', 'To', 'Shares'], ['2021-01-01', 'Mrs Okafor', '10']));
    await user.tapsRow('Mrs Okafor');
    await user.types('Search, or type a new name', 'okafor');
    await user.tapsRow('Archived');
    await user.sees(/To “Mrs Okafor”: .*archived/);
  },
});

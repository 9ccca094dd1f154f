import { journeys } from '#user';

import { company, issue, transactionsOf, transfer } from '../samples';
import * as steps from '../steps';

const ESTATE = company({
  holders: ['Ann', 'Bob', 'Cara', 'Dev'],
  entries: [issue('2024-01-01', 'Cara', 1000)],
});

/** Does a job, and checks how many taps it takes. Typing in a field counts as one. */
async function takes(taps, user, job) {
  let count = 0;
  const counted = ['taps', 'tapsRow', 'opensTab', 'types'].map((name) => [
    name,
    (...args) => (count++, user[name](...args)),
  ]);
  await job({ ...user, ...Object.fromEntries(counted) });
  user.expect(count).toBe(taps);
}

journeys({
  async 'adding a holder takes 4 taps, the first one too'(user) {
    await user.starts(company({ holders: [] }));
    await takes(4, user, async (counted) => {
      await steps.opensHolderForm(counted);
      await counted.types('Name', 'Ann');
      await counted.taps('Save');
    });
    await user.seesRows(['Ann | No. 1 | No shares']);
  },

  async 'a transfer to a new person takes 8 taps'(user) {
    await user.starts(ESTATE);
    await takes(8, user, async (counted) => {
      await counted.tapsRow('Cara');
      for (const name of ['Transfer', /^To: /, 'New shareholder']) await counted.taps(name);
      await counted.types('Name', 'Eve');
      await counted.taps('Save');
      await counted.types('Quantity', '100');
      await counted.taps('Save');
    });
    await user.sees('Saved: Transfer of 100 shares from Cara to Eve on Jun 15, 2026');
  },

  async 'a dividend takes 4 taps'(user) {
    await user.starts(ESTATE);
    await takes(4, user, (counted) => steps.distributes(counted, '10'));
    user.expect(await user.stored('distributions')).toHaveLength(1);
  },

  async 'an estate in thirds takes 16 taps'(user) {
    await user.starts(ESTATE);
    await takes(16, user, async (counted) => {
      await steps.opensHolder(counted, 'Cara');
      await counted.taps('Transfer');
      await counted.types('Reference / notes', 'Probate');
      for (const heir of ['Ann', 'Bob']) {
        await steps.picksParty(counted, 'To', heir);
        await counted.types('Quantity', '333');
        await counted.taps('Save and add another');
      }
      await steps.picksParty(counted, 'To', 'Dev');
      await counted.taps('All');
      await counted.taps('Save');
    });
    await user.seesFacts({ Shares: '0' });
    const thirds = [333, 333, 334].map((quantity) => ({
      fromShareholderId: 'Cara',
      quantity,
      reference: 'Probate',
    }));
    user.expect((await user.stored('transactions')).slice(1)).toMatchObject(thirds);
  },

  async 'each party is remembered in their own role'(user) {
    await user.starts({
      ...ESTATE,
      transactions: transactionsOf([
        issue('2024-01-01', 'Cara', 9),
        transfer('2024-02-01', 'Cara', 'Ann', 4),
      ]),
    });
    await steps.editsEntry(user, 'Transfer', 'Ann');
    for (const name of ['Issue', 'Transfer', 'Buyback', 'Save']) await user.taps(name);
    await user.sees('Buyback');
    await user.seesRows(['Cara · RN-3 | From']);
  },

  async 'on the blank form after "Save and add another", that does nothing and Save closes'(user) {
    await user.starts(ESTATE);
    await steps.opensHolderForm(user);
    await user.types('Name', 'Eve');
    await user.taps('Save and add another');
    await user.sees('Saved: Eve · RN-5');
    await user.taps('Save and add another');
    await user.seesValue('Registration number', 'RN-6');
    await user.missesText('Name is required');
    await user.taps('Save');
    await user.seesTitles(['Ann', 'Bob', 'Cara', 'Dev', 'Eve']);
  },

  async 'the form knows a former name, a former number and a name in another order'(user) {
    await user.starts(
      company({ holders: [{ name: 'Ann Lee', formerNames: ['Ann Roe'], formerNumbers: ['M-9'] }] }),
    );
    await steps.opensHolderForm(user);
    await steps.fillsHolder(user, 'ann roe', 'm-9');
    await user.sees('Ann Lee · RN-1 once had this name. You can still save.');
    await user.sees('Ann Lee · RN-1 once had this number. You can still save.');
    await user.types('Name', 'Lee, Ann');
    await user.sees('Ann Lee · RN-1 has a similar name. You can still save.');
  },

  async 'a search for a number starts a holder with that number, and the list sorts by number'(user) {
    await user.starts(ESTATE);
    await user.opensTab('Shareholders');
    await user.types('Search name or number', 'RN-10');
    await user.taps('New shareholder');
    await user.seesValue('Registration number', 'RN-10');
    await user.types('Name', 'Abe');
    await user.taps('Save');
    await user.seesValue('Search name or number', '');
    await steps.chooses(user, 'Sort', 'By number');
    await user.seesTitles(['Ann', 'Bob', 'Cara', 'Dev', 'Abe']);
  },
});

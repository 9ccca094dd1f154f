import { journeys } from '#user';

import { buyback, company, issue, times, transfer } from '../samples';
import * as steps from '../steps';

const ENTRIES = [
  issue('2024-01-01', 'A', 119),
  issue('2024-01-01', 'B', 100),
  issue('2024-01-01', 'C', 4),
  buyback('2024-02-01', 'B', 50),
];
const THREE = { holders: ['A', 'B', 'C'], entries: ENTRIES };

async function offers(user, newShares, perHeld) {
  await user.opensTab('Ledger');
  await user.taps('Add transaction');
  await user.taps('Issue to all holders');
  await user.types('New shares', newShares);
  await user.types('For every', perHeld);
}

const savedIssues = async (user) => (await user.stored('transactions')).filter(({ batchId }) => batchId);

journeys({
  async 'a bonus issue takes four taps, rounds down, and gives treasury none'(user) {
    await user.starts(company(THREE));
    await offers(user, '12', '10');
    await user.seesRows([
      'A | RN-1 · held 119 | 142 | new',
      'B | RN-2 · held 50 | 60 | new',
      'C | RN-3 · held 4 | 4 | new',
    ]);
    await user.seesFacts({
      'Outstanding afterwards': '379',
      'To 3 holders': '206 new shares',
    });
    await user.taps('Confirm');
    await user.sees('Saved: 206 shares issued to 3 holders on Jun 15, 2026');
    const saved = await savedIssues(user);
    user
      .expect(saved.map(({ type, quantity, batchId }) => [type, quantity, batchId]))
      .toEqual([142, 60, 4].map((quantity) => ['issue', quantity, saved[0].batchId]));
    await offers(user, '1', '5');
    await user.sees(/^3 issues of Jun\s15,\s2026 came in together already/);
  },

  async 'in a rights issue, a line is lowered or left out but never raised'(user) {
    await user.starts(company(THREE));
    await offers(user, '1', '2');
    await user.picksDate('Record date', '2024-01-15');
    await user.picksDate('Issue date', '2024-03-01');
    await user.picksDate('Record date', '2024-03-02');
    await user.sees('The issue date cannot be before the record date');
    await user.picksDate('Record date', '2024-01-15');
    await user.types('Price', '2.50');
    await user.types('Reference', 'Rights 2024');
    await user.tapsRow('A');
    await user.types('Shares taken up', '60');
    await user.sees('They can take at most 59');
    await user.seesDisabled('Done');
    await user.types('Shares taken up', '20');
    await user.taps('Done');
    await user.tapsRow('C');
    await user.taps('Leave out');
    await user.seesRows([
      'A | RN-1 · held 119 | Entitled to 59 | 20 | new',
      'B | RN-2 · held 100 | 50 | new',
      'C | RN-3 · held 4 | Entitled to 2 | 0 | left out',
    ]);
    await user.seesFacts({ 'Not taken up': '41 shares', 'Total price': 'USD 175.00' });
    await user.taps('Confirm');
    await user.sees(/^Saved: 70 shares/);
    const terms = {
      date: '2024-03-01',
      pricePerShare: '2.5',
      priceCurrency: 'USD',
      reference: 'Rights 2024',
    };
    user.expect(await savedIssues(user)).toMatchObject([
      { ...terms, toShareholderId: 'A', quantity: 20 },
      { ...terms, toShareholderId: 'B', quantity: 50 },
    ]);
  },

  async 'a take-up typed at one ratio goes with that ratio'(user) {
    await user.starts(company(THREE));
    await offers(user, '1', '2');
    await user.tapsRow('A');
    await user.taps('Leave out');
    await user.seesFacts({ 'To 2 holders': '27 new shares' });
    await user.types('For every', '1');
    await user.seesFacts({ 'To 3 holders': '173 new shares' });
  },

  async 'too few authorized shares is refused, and mended on the way'(user) {
    await user.starts(company({ ...THREE, capital: { authorizedCapital: '300' } }));
    await offers(user, '1', '1');
    await user.taps('Confirm');
    await user.sees(/^Only 77 shares are left to issue/);
    await user.taps('Open Capital Settings');
    await steps.setsUpCapital(user, '396', '1');
    await user.taps('Confirm');
    await user.sees(/^Saved: 173 shares/);
  },

  async 'an issue to all says why there is nothing to issue, and whom it leaves out'(user) {
    await user.starts(
      company({
        holders: ['A', { name: 'B', archived: true }],
        entries: [
          issue('2024-01-01', 'A', 10),
          issue('2024-01-01', 'B', 10),
          transfer('2025-01-01', 'B', 'A', 10),
        ],
      }),
    );
    await offers(user, '1', '21');
    await user.sees('No one gets a whole share, so there is nothing to issue.');
    await user.types('New shares', '9007199254740991');
    await user.types('For every', '2');
    await user.sees('This ratio gives more shares than the app can count.');
    await user.types('New shares', '1');
    await user.picksDate('Record date', '2023-01-01');
    await user.sees('No shares were outstanding on Jan 1, 2023.');
    await user.picksDate('Record date', '2024-06-01');
    await user.sees('B is archived, and so left out. To include them, unarchive them first.');
    await user.seesFacts({ 'To 1 holder': '5 new shares' });
  },

  async 'one of many holders is found by search, and a failed write keeps their lowered line'(user) {
    const holders = times(40, (index) => `H${index + 1}`);
    await user.starts(company({ holders, entries: holders.map((name) => issue('2024-01-01', name, 10)) }));
    await offers(user, '1', '5');
    await user.taps('Search');
    await user.types('Search the holders', 'rn37');
    await user.seesTitles(['H37']);
    await user.tapsRow('H37');
    await user.taps('Leave out');
    await user.fillsDisk();
    await user.taps('Confirm');
    await user.sees('Could not save — try again');
    await user.seesValue('For every', '5');
    await user.fillsDisk(false);
    await user.taps('Confirm');
    await user.sees('Saved: 78 shares issued to 39 holders on Jun 15, 2026');
  },
});

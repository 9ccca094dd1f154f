import { journeys } from '#user';

import { buyback, company, distributionOf, issue, transfer } from '../samples';
import * as steps from '../steps';

const SEARCH = 'Search name or number';
const EQUAL = 'The same transaction is already in the ledger. You can still save.';
const SOLD_ON = [issue('2024-01-01', 'A', 100), transfer('2024-02-01', 'A', 'B', 50)];
const NOW_IN_YEN = company({
  capital: { currency: 'JPY' },
  entries: [
    issue('2019-01-01', 'A', 10, { pricePerShare: '1', priceCurrency: 'USD' }),
    issue('2020-01-01', 'B', 5),
  ],
});
const PAID = company({
  entries: SOLD_ON,
  distributions: [
    distributionOf('d1', '2024-01-15', [['A', 100, 100]]),
    ...['2024-06-30', '2025-06-30'].map((date) =>
      distributionOf(date, date, [
        ['A', 50, 50],
        ['B', 50, 50],
      ]),
    ),
  ],
});

journeys({
  async 'Save says what was saved, though a filter hides it'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await user.opensTab('Ledger');
    await user.taps('Buyback');
    await steps.records(user, 'Issue', { date: '2020-05-05', to: 'B', quantity: '1,200' });
    await user.sees('Saved: Issue of 1,200 shares to B on May 5, 2020');
  },

  async 'an equal entry gets a notice, and can still be saved'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.beginsEntry(user, 'Transfer', { date: '2024-02-01', from: 'A', to: 'B', quantity: '50' });
    await user.sees(EQUAL);
    await user.types('Quantity', '5');
    await user.missesText(EQUAL);
    await user.types('Quantity', '50');
    await user.taps('Save');
    await user.seesTitles(['B', 'B', 'A']);
    await steps.editsEntry(user, 'Issue', 'A');
    await user.seesValue('Quantity', '100');
    await user.missesText(EQUAL);
  },

  async 'a price typed with an earlier currency’s code is stored in that currency'(user) {
    await user.starts(NOW_IN_YEN);
    await steps.editsEntry(user, 'Issue', 'B');
    await user.types('Price per share', 'USD 1.50');
    await user.sees('Reads as USD 1.50, total USD 7.50');
    await user.seesChosen('USD');
    await user.taps('Save');
    await user.seesFacts({ 'Price per share': 'USD 1.50' });
  },

  async 'a price’s currency can be chosen, and stays for the next entry'(user) {
    await user.starts(NOW_IN_YEN);
    await steps.beginsEntry(user, 'Issue', { to: 'A', quantity: '1', price: 'JPY 2' });
    await user.seesChosen('JPY');
    await user.taps('USD');
    await user.sees('In USD, total USD 2.00');
    await user.taps('Save and add another');
    await user.sees('In USD');
    user
      .expect((await user.stored('transactions'))[2])
      .toMatchObject({ pricePerShare: '2', priceCurrency: 'USD' });
  },

  async 'a register with one currency offers no choice of it'(user) {
    await user.starts(company());
    await steps.beginsEntry(user, 'Issue', { price: '2' });
    await user.sees('In USD');
    await user.missesText('Price in');
  },

  async 'an edit says which dividends it touches, and logs its reason'(user) {
    await user.starts(PAID);
    await steps.editsEntry(user, 'Transfer', 'B');
    await user.types('Reference / notes', 'Minute 7');
    await user.missesText(/saved dividend/);
    await user.types('Quantity', '60');
    await user.sees(/who held what for 2 saved dividends/);
    await user.types('Reason', ' Misread the form ');
    await user.taps('Save');
    await user.seesFacts({ Shares: '60' });
    user.expect(await user.stored('corrections')).toMatchObject([{ reason: 'Misread the form' }]);
  },

  async 'a new entry says which dividends it touches, and asks for no reason'(user) {
    await user.starts(PAID);
    await steps.beginsEntry(user, 'Issue', { to: 'B', quantity: '1' });
    await user.missesText(/^Reads as/);
    await user.missesText(/saved dividend|^Reason/);
    await user.picksDate('Date', '2025-06-30');
    await user.sees(/who held what for 1 saved dividend/);
  },

  async 'a refusal leads to the entry that fails, and the form waits beneath'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.records(user, 'Buyback', { date: '2024-01-15', from: 'A', quantity: '60' });
    await user.sees('This would no longer be possible: Transfer of 50 shares from A to B on Feb 1, 2024.');
    await user.taps('Open that transaction');
    await user.seesFacts({ Shares: '50' });
    await user.taps('Edit');
    await user.types('Quantity', '40');
    await user.taps('Save');
    await user.seesFacts({ Shares: '40' });
    await user.taps('Back');
    await user.seesValue('Quantity', '60');
    await user.missesText(/This change leaves/);
    await user.taps('Save');
    await user.seesTitles(['B', 'A', 'A']);
  },

  async 'a refusal does not offer to open the entry that is being entered or edited'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.editsEntry(user, 'Transfer', 'B');
    await user.types('Quantity', '101');
    await user.taps('Save');
    await user.sees('This change leaves Shareholder A with −1 share on 2024-02-01.');
    await user.missesControl('Open that transaction');
  },

  async 'the picker names an archived match, and unarchives them for the entry'(user) {
    await user.starts(company({ holders: ['Ann Smith', { name: 'Bob Smith', archived: true }] }));
    await steps.beginsEntry(user, 'Issue', { quantity: '3' });
    await user.taps(/^To: /);
    await user.seesTitles(['Ann Smith']);
    await user.missesText(/archived/);
    await user.types(SEARCH, 'smith');
    await user.seesTitles(['Ann Smith', 'Bob Smith']);
    await user.types(SEARCH, 'rn2');
    await user.seesRows(['Bob Smith | RN-2 | Archived | Saving unarchives']);
    await user.tapsRow('Bob Smith');
    await user.seesControl('To: Bob Smith · RN-2');
    await user.sees('Bob Smith · RN-2 is archived. This unarchives them.');
    user.expect(await user.stored('corrections')).toEqual([]);
    await user.taps('Save');
    await user.seesRows(['Bob Smith | Issue | 3 | Jun 15, 2026']);
    user.expect(await user.stored('corrections')).toMatchObject([{ after: { archived: false } }]);
  },

  async 'New shareholder starts with the name that was searched for'(user) {
    await user.starts(company());
    await steps.beginsEntry(user, 'Issue');
    await user.taps(/^To: /);
    await user.types(SEARCH, 'Noor Haddad ');
    await user.sees('No shareholder matches');
    await user.taps('New shareholder');
    await user.seesValue('Name', 'Noor Haddad');
  },

  async 'an issue past the limit says how many shares are left, and when treasury takes up some'(user) {
    const capital = { authorizedCapital: '600' };
    await user.starts(company({ capital, entries: [SOLD_ON[0], buyback('2024-03-01', 'A', 10)] }));
    await steps.records(user, 'Issue', { to: 'B', quantity: '501' });
    await user.sees(
      'Only 500 shares are left to issue, since treasury shares count as issued. Raise the limit in Capital Settings.',
    );
    await user.missesText(/no longer be possible/);
  },

  async '“Reads as” shows only where the typing could be misread'(user) {
    await user.starts(company());
    await steps.beginsEntry(user, 'Issue', { quantity: '12500', price: '1250.5' });
    await user.missesText(/^Reads as/);
    await user.types('Price per share', '12,50');
    await user.sees('Reads as USD 12.50, total USD 156,250.00');
  },

  async 'a new issue offers to issue to all holders'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.beginsEntry(user, 'Transfer');
    await user.missesControl('Issue to all holders');
    await steps.fillsEntry(user, 'Issue', { date: '2025-01-01', quantity: '5' });
    await user.taps('Issue to all holders');
    await user.taps('Keep editing');
    await user.types('Quantity', '');
    await user.taps('Issue to all holders');
    await user.missesText(/New Transaction|Discard changes/);
  },
});

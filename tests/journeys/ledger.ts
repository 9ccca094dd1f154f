import { journeys } from '#user';

import { buyback, company, issue, transfer } from '../samples';
import * as steps from '../steps';

const SOLD_ON = [issue('2024-01-01', 'A', 100), transfer('2024-02-01', 'A', 'B', 100)];
const SAME_DAY = [issue('2024-01-01', 'A', 10), transfer('2024-01-01', 'A', 'B', 10)];
const SAME_DAY_ROWS = ['B | Transfer from A | 10 | Jan 1, 2024', 'A | Issue | 10 | Jan 1, 2024'];

const UTC_OFFSETS = {
  'America/Los_Angeles': '-08:00',
  'Europe/Berlin': '+01:00',
  'Asia/Tokyo': '+09:00',
  'Pacific/Kiritimati': '+14:00',
};

const aroundMidnight = Object.entries(UTC_OFFSETS).flatMap(([timeZone, offset]) =>
  ['00:01', '23:55'].map((time) => [
    `15 January stays 15 January at ${time} in ${timeZone}`,
    async (user) => {
      await user.starts(company(), { timeZone, now: `2026-01-15T${time}:00${offset}` });
      await steps.beginsEntry(user, 'Issue', { to: 'A', quantity: '1' });
      await user.seesDate('Date', '2026-01-15');
      await user.picksDate('Date', '2026-01-10');
      await user.picksDate('Date', '2026-01-15');
      await user.taps('Save');
      await user.seesRows(['A | Issue | 1 | Jan 15, 2026']);
      user.expect(await user.stored('transactions')).toMatchObject([{ date: '2026-01-15' }]);
    },
  ]),
);

journeys({
  ...Object.fromEntries(aroundMidnight),

  async 'a deleted issue is gone from every list, detail and total'(user) {
    await user.starts(company());
    await steps.records(user, 'Issue', { to: 'A', quantity: '100' });
    await steps.seesRegister(user, { 'Issued shares': '100' }, ['A | RN-1 | 100 | 100.0000%']);
    await steps.deletesEntry(user, 'Issue', 'A');
    await user.sees('No transactions recorded');
    await steps.seesRegister(user, { 'Issued shares': '0', 'Outstanding shares': '0' }, []);
    await user.opensTab('Shareholders');
    await user.seesRows(['A | RN-1 | No shares', 'B | RN-2 | No shares']);
    await user.tapsRow('A');
    await user.sees('No transactions yet');
    await user.seesFacts({ Shares: '0', Ownership: '0.0000%' });
  },

  async 'an issue that funds a transfer cannot be deleted'(user) {
    await user.starts(company({ entries: SAME_DAY }));
    await steps.asksToDeleteEntry(user, 'Issue', 'A');
    await user.missesText('Delete this transaction?');
    await user.sees('This change leaves Shareholder A with −10 shares on 2024-01-01.');
  },

  async 'an issue that was passed on can be raised'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.editsEntry(user, 'Issue', 'A');
    await user.sees('100,000 unissued shares available');
    await user.types('Quantity', '150');
    await user.taps('Save');
    await user.seesFacts({ Shares: '150' });
    await user.taps('Back');
    await steps.seesRegister(user, { 'Issued shares': '150' }, [
      'B | RN-2 | 100 | 66.6667%',
      'A | RN-1 | 50 | 33.3333%',
    ]);
  },

  async 'editing a reference keeps the order within the day'(user) {
    await user.starts(company({ entries: SAME_DAY }));
    await steps.editsEntry(user, 'Issue', 'A');
    await user.types('Reference / notes', 'Minute 7');
    await user.taps('Save');
    await user.seesFacts({ Reference: 'Minute 7', 'Order on this date': '1 of 2' });
    await user.taps('Back');
    await user.seesRows([SAME_DAY_ROWS[0], 'A | Issue | 10 | Jan 1, 2024']);
  },

  async 'an issue re-dated to the day of the transfer that it funds comes before it'(user) {
    await user.starts(company({ entries: [issue('2023-05-05', 'A', 10), SAME_DAY[1]] }));
    await steps.editsEntry(user, 'Issue', 'A');
    await user.picksDate('Date', '2024-01-01');
    await user.taps('Save');
    await user.seesFacts({ Date: 'Jan 1, 2024' });
    await user.taps('Back');
    await user.seesRows([SAME_DAY_ROWS[0], 'A | Issue | 10 | Jan 1, 2024']);
  },

  async 'an entry moves within its date, unless that overdraws someone'(user) {
    await user.starts(company({ entries: [...SAME_DAY, issue('2024-01-01', 'B', 5)] }));
    await steps.opensEntry(user, 'Transfer', 'B');
    await steps.tapsMore(user, 'Move earlier');
    await user.sees('This change leaves Shareholder A with −10 shares on 2024-01-01.');
    await steps.tapsMore(user, 'Move later');
    await user.seesFacts({ 'Order on this date': '3 of 3' });
    await user.taps('More');
    await user.missesControl('Move later');
    await user.taps('Corrections');
    await user.taps('Back');
    await user.taps('Back');
    await user.seesRows([
      'B | Transfer from A | 10 | Jan 1, 2024',
      'B | Issue | 5 | Jan 1, 2024',
      SAME_DAY_ROWS[1],
    ]);
  },

  async '1 March 1965 can be picked'(user) {
    await user.starts(company());
    await steps.records(user, 'Issue', { date: '1965-03-01', to: 'A', quantity: '10' });
    await user.seesRows(['A | Issue | 10 | Mar 1, 1965']);
  },

  async 'a price of 12,50 on a German phone survives an edit'(user) {
    await user.starts(company({ capital: { currency: 'EUR' } }), { locale: 'de-DE' });
    await steps.beginsEntry(user, 'Issue', { to: 'A', quantity: '1.000', price: '12,50' });
    await user.sees('In EUR, total EUR 12.500,00');
    await user.taps('Save');
    await user.seesRows(['A | Issue at EUR 12,50 | 1.000 | 15 Jun 2026']);
    await steps.editsEntry(user, 'Issue', 'A');
    await user.seesValue('Price per share', '12,50');
    await user.taps('Save');
    await user.seesFacts({ 'Price per share': 'EUR 12,50', 'Total price': 'EUR 12.500,00' });
    user.expect(await user.stored('transactions')).toMatchObject([{ pricePerShare: '12.5', quantity: 1000 }]);
  },

  async 'From and To open the holder'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.opensEntry(user, 'Transfer');
    await user.tapsRow('To');
    await user.seesFacts({ Shares: '100', Ownership: '100.0000%' });
    await user.taps('Back');
    await user.tapsRow('From');
    await user.sees('RN-1 · Joined Jan 1, 2024, left Feb 1, 2024');
  },

  async 'the ledger filters by type'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await user.opensTab('Ledger');
    await user.taps('Transfer');
    await user.seesRows(['B | Transfer from A | 100 | Feb 1, 2024']);
    await user.taps('Buyback');
    await user.sees('No buybacks recorded');
    await user.taps('All');
    await user.seesTitles(['B', 'A']);
  },

  async 'the form shows what was held and what can leave, without the entry being edited'(user) {
    await user.starts(
      company({ entries: [issue('2014-01-01', 'A', 600), transfer('2020-01-01', 'A', 'B', 500)] }),
    );
    await steps.beginsEntry(user, 'Buyback', { date: '2016-01-01', from: 'A', quantity: '100' });
    await user.sees('Held 600 shares on Jan 1, 2016. Later transactions leave 100 available.');
    await user.taps('Save');
    await steps.editsEntry(user, 'Transfer', 'B');
    await user.sees('Held 500 shares on Jan 1, 2020');
    await user.taps(/^From: /);
    await user.seesRows(['A | RN-1 | 500 | shares', 'B | RN-2 | No shares']);
  },

  async 'errors appear beside their fields'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.records(user, 'Transfer', { to: 'B', quantity: '1.5', price: '€3' });
    await user.sees('Choose a shareholder');
    await user.sees('Shares are whole numbers. Leave out the decimal mark, as in 1,250');
    await user.sees('“€” is not part of an amount in USD. Use digits, as in 1,250');
    await steps.picksParty(user, 'From', 'B');
    await user.sees('A transfer needs two different shareholders');
  },

  async 'a transfer made a buyback loses its buyer'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.editsEntry(user, 'Transfer', 'B');
    await user.taps('Buyback');
    await user.missesControl(/^To: /);
    await user.taps('Transfer');
    await user.seesControl('To: B · RN-2');
    await user.taps('Buyback');
    await user.taps('Save');
    await user.seesRows(['A · RN-1 | From']);
    await user.sees('Buyback');
    user.expect((await user.stored('transactions'))[1]).not.toHaveProperty('toShareholderId');
  },

  async 'Save and add another keeps the date and type'(user) {
    await user.starts(company({ entries: SOLD_ON }));
    await steps.beginsEntry(user, 'Buyback', { date: '2025-03-03', from: 'B', quantity: '10' });
    await user.taps('Save and add another');
    await user.sees('Saved: Buyback of 10 shares from B on Mar 3, 2025');
    await user.seesChosen('Buyback');
    await user.seesDate('Date', '2025-03-03');
    await user.seesValue('Quantity', '');
    await user.missesText('Choose a shareholder');
    await steps.picksParty(user, 'From', 'B');
    await user.types('Quantity', '20');
    await user.taps('Save and add another');
    await user.sees('Saved: Buyback of 20 shares from B on Mar 3, 2025');
    await user.taps('Back');
    await user.seesTitles(['B', 'B', 'B', 'A']);
  },

  async 'the register shows a past date with all its cards, and returns to today'(user) {
    await user.starts(company({ entries: [...SOLD_ON, buyback('2024-03-01', 'B', 100)] }));
    await user.sees('No shares outstanding');
    await steps.choosesDate(user, 'Date', '2024-01-31');
    await user.seesControl('Date: Jan 31, 2024');
    await user.seesFacts({ 'Issued shares': '100', 'Treasury shares': '0', 'Outstanding shares': '100' });
    await user.seesRows(['A | RN-1 | 100 | 100.0000%']);
    await user.seesFacts({ 'Authorized shares': '100,000', 'Unissued shares': '99,900' });
    await user.taps(/^Date: /);
    await user.taps('Today');
    await user.seesFacts({ 'Authorized shares': '100,000', 'Treasury shares': '100' });
  },
});

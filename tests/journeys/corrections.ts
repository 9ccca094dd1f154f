import { journeys } from '#user';

import { company, distributionOf, issue, transfer } from '../samples';
import * as steps from '../steps';

const SALE = [issue('2023-01-01', 'A', 1000), transfer('2024-02-01', 'A', 'B', 50, { reference: 'Deed 4' })];
const PAID = ['2023-12-31', '2024-12-31', '2025-12-31'].map((date, index) =>
  distributionOf(
    `d${index}`,
    date,
    index === 0
      ? [['A', 1000, 1000]]
      : [
          ['A', 950, 950],
          ['B', 50, 50],
        ],
  ),
);
const touches = (count) => new RegExp(`^This changes who held what for ${count} saved dividends?\\.`);

const IN_BATCH = { batchId: 'b1' };
const PASTED = {
  holders: ['A', ...['B', 'C', 'D'].map((name) => ({ name, ...IN_BATCH }))],
  entries: [issue('2024-01-01', 'B', 600, IN_BATCH), issue('2024-01-02', 'C', 400, IN_BATCH)],
};

/** The browser's clock runs on from the start of a journey, so `?` stands for the minute's last digit. */
const timed = (user, text) =>
  user.expect.stringMatching(`^${text.replace(/[|()]/g, '\\$&').replace('?', '\\d')}$`);

async function opensLog(user) {
  await user.opensTab('Ledger');
  await steps.tapsMore(user, 'Corrections');
}

async function changesQuantity(user, quantity, reason) {
  await user.taps('Edit');
  await user.types('Quantity', quantity);
  if (reason) await user.types('Reason', reason);
  await user.taps('Save');
}

async function putsBack(user, rowText) {
  await user.tapsRow(rowText);
  await user.taps('Put back');
  await user.taps('Put back');
}

journeys({
  async 'an edit is on the entry and in the log, with its time and reason'(user) {
    await user.starts(company({ entries: SALE }), { timeZone: 'Asia/Tokyo' });
    await opensLog(user);
    await user.sees('No corrections yet');
    await user.taps('Back');
    await user.tapsRow('Transfer', 'B');
    await user.sees('Entered Jan 1, 2024, 09:00.');
    await changesQuantity(user, '500', 'Typing slip');
    await steps.tapsMore(user, 'Corrections');
    await user.seesRows([
      timed(
        user,
        'Transaction edited | Transfer of 500 shares from A to B on Feb 1, 2024 | Quantity 50 → 500 | Jun 15, 2026, 21:0? | Reason: Typing slip',
      ),
    ]);
    await user.taps('Back');
    await user.restarts();
    await user.opensTab('Ledger');
    await user.seesRows(['B | Transfer from A | 500 | Feb 1, 2024', 'A | Issue | 1,000 | Jan 1, 2023']);
    await steps.tapsMore(user, 'Corrections');
    await user.tapsRow('Transfer of 500 shares from A to B on Feb 1, 2024');
    await user.sees('Quantity 50 → 500');
    await user.seesFacts({ When: timed(user, 'Jun 15, 2026, 21:0?'), Reason: 'Typing slip' });
    await user.taps('Open transaction');
    await user.seesFacts({ Shares: '500' });
  },

  async 'a deletion warns of saved dividends, takes a reason, and can be put back'(user) {
    await user.starts(company({ entries: SALE, distributions: PAID }));
    await steps.opensEntry(user, 'Transfer', 'B');
    await steps.tapsMore(user, 'Delete transaction');
    await user.sees(touches(2));
    await user.types('Reason', 'Never signed');
    await user.taps('Delete');
    await user.sees('Deleted: Transfer of 50 shares from A to B on Feb 1, 2024');
    await steps.tapsMore(user, 'Corrections');
    await user.tapsRow('Reason: Never signed');
    await user.seesFacts({ Reference: 'Deed 4', Entered: 'Jan 1, 2024, 00:00' });
    await user.taps('Put back');
    await user.sees(touches(2));
    await user.types('Reason', 'Signed after all');
    await user.taps('Put back');
    const subject = 'Transfer of 50 shares from A to B on Feb 1, 2024';
    await user.seesRows([
      timed(user, `Transaction put back | ${subject} | Jun 15, 2026, 12:0? | Reason: Signed after all`),
      timed(
        user,
        `Transaction deleted | ${subject} | Jun 15, 2026, 12:0? | Put back since | Reason: Never signed`,
      ),
    ]);
    user.expect(await user.stored('transactions')).toEqual(company({ entries: SALE }).transactions);
    await user.tapsRow('Transaction deleted');
    await user.sees('This has already been put back.');
    await user.missesControl('Put back');
  },

  async 'an edit is put back only after the later edits of the same field'(user) {
    await user.starts(company({ entries: SALE }));
    await steps.opensEntry(user, 'Transfer', 'B');
    for (const quantity of ['60', '90']) await changesQuantity(user, quantity);
    await steps.tapsMore(user, 'Corrections');
    await user.tapsRow('Quantity 50 → 60');
    await user.sees(/^This has been changed again since/);
    await user.missesControl('Put back');
    await user.taps('Back');
    await user.tapsRow('Quantity 60 → 90');
    await user.taps('Put back');
    await user.sees(/Quantity 90 → 60$/);
    await user.taps('Put back');
    await user.sees('Edit undone');
    await user.taps('Back');
    await user.seesFacts({ Shares: '60' });
  },

  async 'putting back is refused where the ledger no longer allows it, and leads to the entry that fails'(
    user,
  ) {
    await user.starts(company({ entries: SALE }));
    await steps.deletesEntry(user, 'Transfer', 'B');
    await steps.records(user, 'Buyback', { from: 'A', quantity: '1000' });
    await opensLog(user);
    await putsBack(user, 'Transaction deleted');
    await user.sees('This change leaves Shareholder A with −50 shares on 2026-06-15.');
    user.expect(await user.stored('corrections')).toHaveLength(1);
    await user.taps('Open that transaction');
    await steps.tapsMore(user, 'Delete transaction');
    await user.taps('Delete');
    await user.taps('Put back');
    await user.taps('Put back');
    await user.seesTitles(['Transaction put back', 'Transaction deleted', 'Transaction deleted']);
  },

  async 'the log is searched by its words, reasons and days'(user) {
    await user.starts(company({ entries: SALE }));
    await steps.opensEntry(user, 'Transfer', 'B');
    await changesQuantity(user, '500', 'Auditor’s query');
    await steps.tapsMore(user, 'Delete transaction');
    await user.taps('Delete');
    await steps.tapsMore(user, 'Corrections');
    for (const [query, titles] of [
      ['auditor', ['Transaction edited']],
      ['deleted', ['Transaction deleted']],
      ['quantity', ['Transaction edited']],
      ['Jun 15, 2026 rn-2', ['Transaction deleted', 'Transaction edited']],
      ['2025', []],
    ]) {
      await user.types('Search corrections', query);
      await user.seesTitles(titles);
    }
    await user.sees('No correction matches');
  },

  async 'an entry that is deleted while its screen lies beneath says so'(user) {
    await user.starts(company({ entries: SALE }));
    await steps.opensEntry(user, 'Transfer', 'B');
    await changesQuantity(user, '500');
    await steps.tapsMore(user, 'Corrections');
    await user.tapsRow('Transaction edited');
    await user.taps('Open transaction');
    await steps.tapsMore(user, 'Delete transaction');
    await user.taps('Delete');
    await user.sees('This transaction is no longer in the ledger.');
    await user.taps('Back');
    await user.taps('Back');
    await user.taps('Open Corrections');
    await user.seesTitles(['Transaction deleted', 'Transaction edited']);
  },

  async 'a merge shows the duplicate’s details, and the transfers that it dropped'(user) {
    const register = company({ entries: SALE.slice(0, 1) });
    const [stays, duplicate] = register.shareholders;
    const merge = {
      id: 'c',
      at: '2025-05-05T08:00:00.000Z',
      kind: 'holders-merged',
      duplicate: { ...duplicate, email: 'b@example.com' },
      before: stays,
      after: stays,
      movedEntryIds: ['t0'],
      droppedEntries: company({ entries: SALE }).transactions.slice(1),
    };
    const shareholders = [{ ...stays, mergedIds: ['B'] }];
    await user.starts({ ...register, shareholders, corrections: [merge] });
    await opensLog(user);
    await user.tapsRow('B · RN-2 into A · RN-1');
    await user.seesFacts({ 'Duplicate’s email': 'b@example.com' });
    await user.sees('Dropped: Transfer of 50 shares from A to B · RN-2 on Feb 1, 2024');
    await user.missesControl('Put back');
    await user.taps('Open shareholder');
    await user.seesFacts({ Shares: '1,000' });
  },

  async 'a failed write puts nothing back and logs nothing'(user) {
    await user.starts(company({ entries: SALE }));
    await steps.deletesEntry(user, 'Transfer', 'B');
    await steps.tapsMore(user, 'Corrections');
    await user.fillsDisk();
    await putsBack(user, 'Transaction deleted');
    await user.sees('Could not save — try again');
    await user.taps('Back');
    await user.seesTitles(['Transaction deleted']);
    user.expect(await user.stored('transactions')).toHaveLength(1);
  },

  async 'a batch is removed in one step, which says what goes and who stays'(user) {
    const entries = [...PASTED.entries, issue('2025-01-01', 'C', 5)];
    const distributions = [
      distributionOf('d', '2024-12-31', [
        ['B', 600, 60],
        ['C', 400, 40],
      ]),
    ];
    await user.starts(company({ ...PASTED, entries, distributions }));
    await steps.opensEntry(user, 'Jan 1, 2025');
    await user.taps('More');
    await user.missesControl('Remove the whole batch');
    await user.taps('Corrections');
    await user.taps('Back');
    await user.taps('Back');
    await user.tapsRow('Issue', 'B');
    await steps.tapsMore(user, 'Remove the whole batch');
    await user.sees(
      /^This removes 2 transactions \(1,000 shares\) and 1 shareholder, entered Jan\s1,\s2024, 00:00/,
    );
    await user.sees(/2 shareholders will stay, since other records depend on them: B · RN-2, C · RN-3\./);
    await user.sees(touches(1));
    await user.types('Reason', 'Wrong list');
    await user.taps('Remove');
    await user.seesRows(['C | Issue | 5 | Jan 1, 2025']);
    await steps.tapsMore(user, 'Corrections');
    await user.seesRows([
      timed(
        user,
        `Batch removed | 2 transactions (1,000 shares) and 1 shareholder, entered Jan 1, 2024, 00:00 | Jun 15, 2026, 12:0? | Reason: Wrong list`,
      ),
    ]);
    user.expect((await user.stored('shareholders')).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  },

  async 'a batch that funds a later entry is not removed'(user) {
    const entries = [...PASTED.entries, transfer('2025-01-01', 'B', 'A', 10)];
    await user.starts(company({ ...PASTED, entries }));
    await steps.opensEntry(user, 'Issue', 'C');
    await steps.tapsMore(user, 'Remove the whole batch');
    await user.sees('This change leaves Shareholder B with −10 shares on 2025-01-01.');
    await user.seesControl('Open that transaction');
    user.expect(await user.stored('transactions')).toHaveLength(3);
  },

  async 'one paste is one row, which opens to show each holder that it changed'(user) {
    const register = company();
    const corrections = register.shareholders.map((after) => ({
      id: after.id,
      at: '2025-05-05T08:00:00.000Z',
      pasteId: 'p',
      kind: 'holder-edited',
      before: { ...after, email: 'old@example.com' },
      after,
    }));
    await user.starts({ ...register, corrections });
    await opensLog(user);
    await user.seesRows(['Updated from a pasted list | 2 shareholders | May 5, 2025, 08:00']);
    await user.tapsRow('2 shareholders');
    await user.seesTitles(['Shareholder edited', 'Shareholder edited']);
    await user.sees('B · RN-2');
  },

  async 'a reason alone is no correction, and Save says so'(user) {
    await user.starts(company({ entries: SALE }));
    await steps.opensEntry(user, 'Transfer');
    await changesQuantity(user, '50', 'Checked');
    await user.sees('Nothing was changed');
  },

  async 'a question keeps its reason through a failed write'(user) {
    await user.starts(company({ entries: SALE }));
    await steps.opensEntry(user, 'Transfer');
    await user.fillsDisk();
    await steps.tapsMore(user, 'Delete transaction');
    await user.types('Reason', 'Never signed');
    await user.taps('Delete');
    await user.sees('Could not save — try again');
    await user.fillsDisk(false);
    await steps.tapsMore(user, 'Delete transaction');
    await user.seesValue('Reason', 'Never signed');
    await user.taps('Delete');
    await user.sees(/^Deleted: Transfer/);
    user.expect(await user.stored('corrections')).toMatchObject([{ reason: 'Never signed' }]);
  },

  async 'after a merge, a transfer between the two stays deleted'(user) {
    await user.starts(company({ entries: SALE, distributions: PAID }));
    await steps.deletesEntry(user, 'Transfer');
    await steps.beginsMerge(user, 'B');
    await user.tapsRow('A');
    await user.sees('Merge these shareholders?');
    await user.taps('Merge');
    await user.taps('Back');
    await opensLog(user);
    await user.tapsRow('Transaction deleted');
    await user.sees('The two shareholders have since been merged, so this transfer cannot be put back.');
    await user.missesControl('Put back');
  },
});

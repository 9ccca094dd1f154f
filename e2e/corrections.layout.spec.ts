import { DEMO, EXTREME } from '@/tests/demo';
import { company } from '@/tests/samples';
import * as steps from '@/tests/steps';

import { expect, test } from './browserUser';
import { checksLayout } from './layout';

const LONG = 'By resolution of the board, on the grant of probate to the executors. '.repeat(28).trim();

/** The register with its last entry in a batch, and one item of each kind in its log. */
function corrected(register) {
  const [holder, duplicate] = register.shareholders;
  const [capital] = register.capital;
  const { lines, ...distribution } = register.distributions[0];
  const [first] = register.transactions;
  const last = { ...register.transactions.at(-1), reference: LONG, batchId: 'b' };
  const gone = { ...last, id: 'gone', quantity: first.quantity };
  const items = [
    { kind: 'capital-edited', before: { ...capital, currency: 'EUR' }, after: capital },
    { kind: 'batch-removed', enteredAt: first.createdAt, holders: 600, entries: 600, shares: '120000' },
    { kind: 'distribution-deleted', before: distribution, recipients: lines.length },
    { kind: 'holder-edited', before: { ...holder, name: 'Ada Bello', notes: LONG }, after: holder },
    {
      kind: 'holders-merged',
      duplicate: { ...duplicate, id: 'duplicate', address: '1 Mill Lane\nYork' },
      before: holder,
      after: { ...holder, formerNames: [duplicate.name] },
      movedEntryIds: [first.id],
      droppedEntries: [{ ...gone, id: 'dropped' }],
      reason: 'Entered twice',
    },
    { kind: 'entry-deleted', before: gone, reason: LONG },
    { kind: 'entry-edited', before: { ...last, quantity: 2 }, after: last, reason: 'Typing slip' },
  ];
  return {
    ...register,
    transactions: [...register.transactions.slice(0, -1), last],
    corrections: items.map((item, day) => ({ id: `c${day}`, at: `2026-03-1${day}T09:30:00.000Z`, ...item })),
  };
}

async function tour(user, look) {
  await user.opensTab('Ledger');
  await look('ledger');
  await user.types('Search name, reference or date', 'probate');
  await user.sees('1 transaction found');
  await look('ledger-search');
  await user.tapsRow(/^By resolution/);
  await look('transaction');
  await user.taps('More');
  await look('transaction-menu');
  await user.taps('Remove the whole batch');
  await look('batch-question');
  await user.taps('Cancel');
  await user.taps('Back');
  await steps.tapsMore(user, 'Corrections');
  await look('log');
  await user.tapsRow('Transaction deleted');
  await look('deleted');
  await user.taps('Put back');
  await look('put-back-question');
  await user.taps('Put back');
  await user.sees(/^This change leaves/);
  await look('put-back-refused');
  await user.taps('Back');
  await user.types('Search corrections', 'merged');
  await look('log-search');
  await user.tapsRow('Shareholders merged');
  await look('merge');
}

checksLayout('corrections', corrected(DEMO), tour);
checksLayout('extreme corrections', corrected(EXTREME), tour);
checksLayout('no corrections', company(), async (user, look) => {
  await user.opensTab('Ledger');
  await look('ledger');
  await steps.tapsMore(user, 'Corrections');
  await look('log');
});

test('the floating button leaves the last row of the ledger clear', async ({ user }) => {
  await user.starts(DEMO, { width: 375, height: 667 });
  await user.opensTab('Ledger');
  await user.list().hover();
  await user.page.mouse.wheel(0, 2000);
  const { y: buttonTop } = await user.control('Add transaction').boundingBox();
  const lastRow = user.list().getByTestId('row').filter({ hasText: '6,000' });
  await expect
    .poll(() => lastRow.evaluate((row) => row.getBoundingClientRect().bottom))
    .toBeLessThanOrEqual(buttonTop);
});

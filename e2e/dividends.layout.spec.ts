import * as steps from '@/tests/steps';
import { DEMO } from '@/tests/demo';
import { transactionsOf, transfer } from '@/tests/samples';

import { expect, onScreen, test } from './browserUser';
import { checksLayout } from './layout';

const [lateEntry] = transactionsOf([
  transfer('2025-01-01', 'Ada Okafor', 'Noor Haddad', 700, { id: 'late' }),
]);
const CONTRADICTED = { ...DEMO, transactions: [...DEMO.transactions, lateEntry] };

checksLayout('dividend', CONTRADICTED, async (user, look) => {
  await user.opensTab('Dividends');
  await user.tapsRow('2025-12-31');
  await look('contradicted');
  await user.tapsRow('Ada Okafor');
  await look('payout');
  await user.taps('Mark as returned');
  await look('returned');
  await user.taps('Save');
  await user.sees('Came back');
  await look('settlements');
  await user.taps('Back');
  await user.taps('See what is owed');
  await look('owed');
  await user.taps('Back');
  await user.taps('Settle');
  await look('settle');
  await user.taps('Back');
  await user.taps('Edit');
  await look('edit');
  await user.taps('Back');
  await user.taps('Delete distribution');
  await look('delete');
  await user.taps('Cancel');
  await steps.opensHolder(user, 'Ada Okafor');
  await user.taps('Dividends, 1');
  await user.scrollsToEnd();
  await look('holder');
  await user.taps('Back');
  await steps.previews(user, '10,000', '2025-12-31');
  await look('equal');
  await user.taps('Add a payment date');
  await user.picksDate('Payment date', '2025-01-01');
  await user.taps('Use a rate per share');
  await user.types('Rate per share', '0.1234567');
  await look('rate');
});

test('some lines of a preview are in view at 375 × 667', async ({ user }, { project }) => {
  await user.starts(DEMO, { width: 375, height: 667 });
  await steps.previews(user, '10,000');
  for (const name of ['Ada Okafor', 'Jörg Müller']) {
    await expect(onScreen(user.page.getByText(name, { exact: true }))).toBeInViewport({ ratio: 1 });
  }
  await user.page.screenshot({ path: `${project.outputDir}/screens/dividend-375-preview.png` });
});

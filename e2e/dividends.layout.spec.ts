import { DEMO, EXTREME } from '@/tests/demo';
import { company, distributionOf, issue, paymentOf, times, transactionsOf, transfer } from '@/tests/samples';
import * as steps from '@/tests/steps';

import { expect, onScreen, test } from './browserUser';
import { checksLayout } from './layout';

const [lateEntry] = transactionsOf([
  transfer('2025-01-01', 'Ada Okafor', 'Noor Haddad', 700, { id: 'late' }),
]);
const CONTRADICTED = { ...DEMO, transactions: [...DEMO.transactions, lateEntry], settlements: [] };
const SMALL_PHONE = { width: 375, height: 667 };

checksLayout('dividend', CONTRADICTED, async (user, look) => {
  await user.opensTab('Dividends');
  await user.tapsRow('4 recipients');
  await look('contradicted');
  await steps.tapsMore(user, 'Declare again');
  await look('again');
  await user.taps('Back');
  await user.taps('Mark all paid');
  await user.tapsRow('As saved');
  await look('all');
  await user.taps('Save');
  await user.scrollsToRow('Ada Okafor');
  await user.tapsRow('Ada Okafor');
  await user.tapsRow('How this was worked out');
  await look('payout');
  await user.tapsRow('Payment, return or waiver');
  await look('return');
  await user.taps('Back');
  await user.taps('Open Ada Okafor');
  await user.taps('Dividends');
  await look('holder');
  await user.taps('Back');
  await user.taps('Back');
  await steps.previews(user, '10,000', '2025-12-31');
  await user.tapsRow('Already paid');
  await look('past');
});

checksLayout(
  'statement',
  { ...EXTREME, settlements: [paymentOf(EXTREME.distributions[0], '2025-12-31')] },
  async (user, look) => {
    await user.taps('Statement');
    await steps.chooses(user, 'Period', 'Other dates');
    await look('figures');
    await user.scrollsToRow('Ada Okafor');
    await look('holders');
  },
);

test('some lines of a preview are in view at 375 × 667', async ({ user }, { project }) => {
  await user.starts(DEMO, SMALL_PHONE);
  await steps.previews(user, '10,000');
  for (const name of ['Ada Okafor', 'Jörg Müller']) {
    await expect(onScreen(user.page.getByText(name, { exact: true }))).toBeInViewport({ ratio: 1 });
  }
  await user.page.screenshot({ path: `${project.outputDir}/screens/dividend-375-preview.png` });
});

test('six lines of an expanded dividend are in view at 375 × 667', async ({ user }, { project }) => {
  const holders = times(8, (index) => `Alder Marsh ${index + 1}`);
  const saved = distributionOf(
    'd',
    '2025-12-31',
    holders.map((name) => [name, 1500, 63_750]),
    { note: 'Final 2025' },
  );
  const entries = holders.map((name) => issue('2024-01-01', name, 1500));
  const settlements = [{ ...paymentOf(saved, '2026-01-08'), lines: [[0, 2]] }];
  await user.starts(company({ holders, entries, distributions: [saved], settlements }), SMALL_PHONE);
  await user.opensTab('Dividends');
  await user.tapsRow('Final 2025');
  await expect(user.page.getByTestId('row').filter({ hasText: 'Alder Marsh 6' }).last()).toBeInViewport({
    ratio: 1,
  });
  await user.page.screenshot({ path: `${project.outputDir}/screens/dividend-375-list.png` });
});

import { test } from '@/e2e/browserUser';
import { DEMO } from '@/tests/demo';
import { paymentOf } from '@/tests/samples';

test('takes the README’s screenshots', async ({ user }) => {
  async function shoot(name) {
    await user.page.waitForLoadState('networkidle');
    await user.page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  const dividend = { ...DEMO.distributions[0], note: 'Final 2025' };
  const settlements = [{ ...paymentOf(dividend, '2026-01-08'), lines: [[0, 2]] }];
  await user.starts(
    { ...DEMO, distributions: [dividend], settlements },
    { width: 375, height: 667, scale: 2 },
  );
  await user.sees('Ada Okafor');
  await shoot('register');
  await user.opensTab('Shareholders');
  await user.sees('5 shareholders');
  await shoot('shareholders');
  await user.tapsRow('Ada Okafor');
  await user.sees('6,000 held');
  await shoot('shareholder');
  await user.taps('Back');
  await user.opensTab('Dividends');
  await user.tapsRow('4 recipients');
  await user.sees('Total');
  await shoot('dividends');
});

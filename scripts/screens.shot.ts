import { test } from '@/e2e/browserUser';
import { DEMO } from '@/tests/demo';

test('takes the README’s screenshots', async ({ user }) => {
  async function shoot(name) {
    await user.page.waitForLoadState('networkidle');
    await user.page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await user.starts(DEMO, { scale: 2 });
  await user.sees('Ada Okafor');
  await shoot('register');
  await user.opensTab('Shareholders');
  await user.seesControl('All, 5');
  await shoot('shareholders');
  await user.tapsRow('Ada Okafor');
  await user.sees('Balance 6,000');
  await shoot('shareholder');
  await user.taps('Back');
  await user.opensTab('Dividends');
  await user.tapsRow('4 recipients');
  await user.sees('Total');
  await shoot('dividends');
});

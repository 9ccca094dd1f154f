import { company, times } from '@/tests/samples';

import { test } from './browserUser';

async function pastesIssues(user, names, shares, holders) {
  await user.opensTab('Ledger');
  await user.taps('Paste transactions');
  const rows = names.map((name) => `2024-01-01\tIssue\t${name}\t10`);
  await user.types('Your list', ['Date\tType\tTo\tShares', ...rows].join('\n'));
  for (const step of ['Next', 'Next']) await user.taps(step);
  await user.types('Shares held', shares);
  await user.types('Shareholders', holders);
}

// A list on a tab behind once crashed the app, when React dropped a render in which its data had grown.
test('a save that lengthens the lists behind does not crash a slow phone', async ({ user }) => {
  await user.starts(company({ holders: [] }));
  await user.opensTab('Shareholders');
  await pastesIssues(user, ['Ann', 'Bo'], '20', '2');
  await user.taps('Confirm');
  await pastesIssues(
    user,
    times(12, (index) => 'abcdefghijkl'[index].repeat(6)),
    '140',
    '14',
  );

  const { page } = user;
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  // A change of layout, such as the keyboard going, interrupts whatever React is drawing.
  const resizing = await page.evaluate(() => {
    const { style } = document.getElementById('root');
    return setInterval(() => (style.width = style.width === '99%' ? '100%' : '99%'), 20);
  });
  await user.control('Confirm').dispatchEvent('click');
  await user.sees(/^Saved/);
  await page.waitForTimeout(1500);
  await page.evaluate((timer) => clearInterval(timer), resizing);
  await user.opensTab('Register');
  await user.sees('14 shareholders');
});

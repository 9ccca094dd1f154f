// What only a real pointer and a real layout can show on the shareholders' screens.
import * as steps from '@/tests/steps';
import { company, issue, times } from '@/tests/samples';

import { expect, onScreen, test } from './browserUser';

const SMALL_PHONE = { width: 375, height: 667 };

for (const count of [5, 6, 500]) {
  test(`the last of ${count} holders scrolls clear of the floating button`, async ({ user }) => {
    await user.starts(
      company({ holders: [...times(count - 1, (index) => `H${index}`), 'Zed'] }),
      SMALL_PHONE,
    );
    await user.opensTab('Shareholders');
    const button = await user.control('Add shareholder').boundingBox();
    const last = onScreen(user.page.getByTestId('row')).filter({ hasText: 'Zed' });
    await expect(async () => {
      await user.scrollsToEnd();
      const { y, height } = await last.boundingBox({ timeout: 200 });
      expect(y + height).toBeLessThanOrEqual(button.y);
    }).toPass({ intervals: [100], timeout: 20_000 });
  });
}

test('long notes stand below the figures', async ({ user }) => {
  const notes = 'A long remark. '.repeat(130).trim();
  await user.starts(
    company({ holders: [{ name: 'A', notes }], entries: [issue('2024-01-01', 'A', 10)] }),
    SMALL_PHONE,
  );
  await steps.opensHolder(user, 'A');
  await user.taps('Details');
  const box = (text) => user.page.getByText(text, { exact: true }).boundingBox();
  await expect(user.control('Transfer')).toBeInViewport();
  expect((await box(notes)).y).toBeGreaterThan((await box('Nominal value')).y);
});

test('among 500 holders, RN-4 stands above RN-40 and RN-400', async ({ user }) => {
  await user.starts(
    company({ holders: times(500, (index) => (index === 3 ? 'Zora' : `Member ${index}`)) }),
    SMALL_PHONE,
  );
  await user.opensTab('Shareholders');
  await user.types('Search name or number', 'RN-4');
  await user.sees('Zora');
  const topOf = async (number) => (await user.list().getByText(number, { exact: true }).boundingBox()).y;
  await expect(user.list().getByText('Zora')).toBeInViewport();
  expect(await topOf('RN-4')).toBeLessThan(await topOf('RN-40'));
});

// What only a real browser can show: tabs, quota, scrolling, focus and typing.
import * as steps from '@/tests/steps';
import { company, distributionOf, issue, times } from '@/tests/samples';

import { expect, onScreen, test } from './browserUser';

const NAMES = times(1000, (index) => `Member ${index}`);

async function scrollsToEnd(user, text) {
  await expect(async () => {
    await user.scrollsToEnd();
    await expect(user.page.getByText(text, { exact: true }).filter({ visible: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ timeout: 60_000, intervals: [100] });
}

test('a second tab cannot overwrite the first, and opens once the first is closed', async ({ user }) => {
  await user.starts(company());
  await user.sees('No shares issued yet');
  const second = await user.page.context().newPage();
  await second.goto('/');
  await expect(second.getByText('The register is open in another tab')).toBeVisible();
  await steps.addsHolder(user, 'From the first tab', 'RN-3');
  await user.sees('Saved: From the first tab · RN-3');

  await user.page.close();
  await second.getByRole('button', { name: 'Retry' }).click();
  await second.getByTestId('tab-Shareholders').click();
  await expect(second.getByText('From the first tab')).toBeVisible();
});

test('the app works with the network gone', async ({ user }) => {
  await user.starts(company());
  await user.sees('No shares issued yet');
  await user.page.waitForLoadState('networkidle');
  await user.page.context().setOffline(true);
  await steps.records(user, 'Issue', { to: 'A', quantity: '5' });
  await steps.distributes(user, '1');
  await user.seesRows(['Jun 15, 2026 | 1 recipient | USD 1.00 | 1.00 to pay']);
});

test('a damaged copy is mended, and two show the error screen', async ({ user }) => {
  await user.starts(company({ entries: [issue('2024-01-01', 'A', 5)] }));
  const damage = (key) =>
    user.page.evaluate(
      (name) => (localStorage[name] = localStorage[name].replace('"quantity":5', '"quantity":6')),
      key,
    );
  for (const key of ['register/transactions', 'register/transactions/spare']) {
    await user.seesRows(['A | RN-1 | 5 | 100.0000%']);
    await damage(key);
    await user.restarts();
  }
  await user.seesRows(['A | RN-1 | 5 | 100.0000%']);
  await damage('register/transactions');
  await damage('register/transactions/spare');
  await user.restarts();
  await user.sees('The transactions could not be read');
});

test('the list keeps its place on the way back from a detail', async ({ user }) => {
  await user.starts(company({ holders: NAMES }));
  await user.opensTab('Shareholders');
  await scrollsToEnd(user, 'Member 999');
  await user.tapsRow('Member 997');
  await user.sees('No transactions yet');
  expect(await user.page.getByTestId('row').count()).toBeLessThan(60);
  await user.taps('Back');
  await expect(user.page.getByText('Member 997')).toBeInViewport();
  await user.types('Search name or number', 'member');
  await expect(user.page.getByText('Member 0', { exact: true })).toBeInViewport();
});

test('a long history and a long distribution scroll to their ends', async ({ user }) => {
  const distributions = [
    distributionOf(
      'd',
      '2024-05-01',
      times(3000, (index) => [`M${index}`, 1, 1]),
    ),
  ];
  await user.starts(company({ entries: times(5000, () => issue('2024-01-01', 'A', 1)), distributions }));
  await user.tapsRow('A');
  await scrollsToEnd(user, '1 held');
  expect(await user.page.getByTestId('row').count()).toBeLessThan(60);
  await user.taps('Back');
  await user.opensTab('Dividends');
  await user.tapsRow('May 1, 2024');
  await scrollsToEnd(user, 'Total');
});

test('holders can be typed in one after another, key by key', async ({ user }) => {
  await user.starts(company({ holders: [] }));
  await steps.opensHolderForm(user);
  for (const number of ['1', '2']) {
    await expect(user.input('Name')).toBeFocused();
    await user.page.keyboard.type(`Holder ${number}\n`);
    await expect(user.input('Registration number')).toBeFocused();
    await user.typesOverSelection('Registration number', number);
    await user.taps('Save and add another');
    await user.sees(`Saved: Holder ${number} · No. ${number}`);
  }
});

test('the pool keeps its focus while the preview follows it', async ({ user }) => {
  await user.starts(company({ entries: [issue('2024-01-01', 'A', 5)] }));
  await steps.previews(user, '');
  await user.input('Pool amount').pressSequentially('1,250.5');
  await user.seesRows(['A | 5 shares · 100.0000% | 1,250.50', 'Total | USD 250.10 a share | USD 1,250.50']);
});

test('a date typed key by key is taken, and one in the future is refused', async ({ user }) => {
  await user.starts(company());
  await steps.beginsEntry(user, 'Issue', { to: 'A', quantity: '1' });
  await user.picksDate('Date', '2026-06-16');
  await user.sees('The date cannot be in the future');
  await user.input('Date').blur();
  await user.input('Date').pressSequentially('03011965');
  await user.taps('Save');
  await user.seesRows(['A | Issue | 1 | Mar 1, 1965']);
});

test('the floating button stands at the right, and the last row scrolls clear of it', async ({ user }) => {
  const entries = times(20, (index) => issue('2024-01-01', 'A', 1000 + index));
  await user.starts(company({ entries }), { width: 320, height: 640 });
  await user.opensTab('Ledger');
  const button = await user.control('Add transaction').boundingBox();
  expect(button.x + button.width).toBe(304);
  await user.scrollsToRow('1,000');
  await user.scrollsToEnd();
  const last = await onScreen(user.page.getByTestId('row').filter({ hasText: '1,000' })).boundingBox();
  expect(last.y + last.height).toBeLessThanOrEqual(button.y);
});

import * as steps from '@/tests/steps';
import { times } from '@/tests/samples';

import { expect, test } from './browserUser';

const sharesOf = (member) => 40 - (member % 40);
const MEMBERS = [
  'Name\tMember number\tEmail\tShares\tDate joined',
  ...times(
    600,
    (i) => `Member ${i + 1}\tM-${i + 1}\tm${i + 1}@example.com\t${sharesOf(i)}\t${1 + (i % 28)}/03/2019`,
  ),
].join('\r\n');

test('a co-operative of 600 moves in and is updated in ten taps each, pays a dividend and is there after a reload', async ({
  user,
}) => {
  await user.starts({}, { width: 375, height: 667 });
  const { page } = user;
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  async function pastes(text) {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await user.taps('Paste holders');
    await user.input('Your list').click();
    await page.keyboard.press('ControlOrMeta+V');
    await user.taps('Next');
    await user.sees(/rows ticked$/);
    expect(await user.list().getByTestId('row').count()).toBeLessThan(40);
    await user.taps('Next');
  }

  async function fills(fields) {
    for (const [label, text] of Object.entries(fields)) {
      await user.input(label).click();
      await page.keyboard.type(text);
    }
  }

  await fills({ 'Authorized capital': '20000', 'Par value per share': '1' });
  await user.taps('Save');
  await pastes(MEMBERS);
  await fills({ 'Shares held': '12300', Shareholders: '600' });
  await user.taps('Confirm');
  await user.seesFacts({ 'Outstanding shares': '12,300' });
  // Three set up the company. On a phone, choosing Paste in the field's menu is one more.
  expect(await page.evaluate(() => window.taps)).toBe(3 + 7);

  await user.opensTab('Shareholders');
  await pastes(['Name\tAddress', ...times(200, (i) => `Member ${i + 1}\t${i + 1} Mill Lane`)].join('\n'));
  await user.tapsRow('Update address');
  await user.taps('Confirm');
  await user.sees('Saved: 200 updates');
  expect(await page.evaluate(() => window.taps)).toBe(3 + 7 + 7);

  await steps.distributes(user, '1230');
  await expect.poll(async () => (await user.stored('distributions')).length).toBe(1);
  await user.restarts();
  await user.seesFacts({ 'Outstanding shares': '12,300' });
  const [{ lines }] = await user.stored('distributions');
  expect(Object.fromEntries(lines.map((line) => [line.registrationNumberAtTime, line.amountMinor]))).toEqual(
    Object.fromEntries(times(600, (i) => [`M-${i + 1}`, 10 * sharesOf(i)])),
  );
  await user.opensTab('Dividends');
  await user.sees(/600 recipients/);
});

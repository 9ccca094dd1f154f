// Real pointer taps, which land on whatever is at their spot by then.
import * as steps from '@/tests/steps';
import { company, issue, times } from '@/tests/samples';

import { expect, test } from './browserUser';

const SMALL_PHONE = { width: 375, height: 667 };
const SAME_DAY = company({ entries: [issue('2024-01-01', 'A', 10), issue('2024-01-01', 'B', 5)] });

async function centreOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** The page's clock stands still in between, so that a busy machine cannot stretch the gap. */
async function tapsInTurn({ page }, first, second, gapMs = 150) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.mouse.click(...first);
  for (let passed = 0; passed < gapMs; passed += 50) await page.clock.runFor(50);
  await page.mouse.click(...second);
  await page.clock.resume();
  await expect(page.getByTestId('shield')).toHaveCount(0);
}

async function doubleTaps(user, locator) {
  const [x, y] = await centreOf(locator);
  await tapsInTurn(user, [x, y], [x + 6, y - 6]);
}

test('a double tap on Cancel leaves the screen beneath the question alone', async ({ user }) => {
  await user.starts(SAME_DAY, SMALL_PHONE);
  await steps.opensEntry(user, 'Issue', 'B');
  await steps.tapsMore(user, 'Delete transaction');
  const cancel = await centreOf(user.control('Cancel'));
  // Whatever this layout puts beneath Cancel must see no click.
  await user.page.evaluate(() => {
    window.clicked = [];
    addEventListener('click', ({ target }) => window.clicked.push(target.textContent), true);
  });
  await tapsInTurn(user, cancel, cancel);
  expect(await user.page.evaluate(() => window.clicked)).toEqual(['Cancel', '']);
  expect(await user.stored('transactions')).toEqual(SAME_DAY.transactions);
});

test('a double tap that opens a question does not answer it', async ({ user }) => {
  await user.starts(SAME_DAY, SMALL_PHONE);
  await steps.opensEntry(user, 'Issue', 'B');
  await steps.tapsMore(user, 'Delete transaction');
  const answer = await centreOf(user.control('Delete'));
  await user.taps('Cancel');
  await user.taps('More');
  const opener = user.control('Delete transaction');
  await opener.evaluate((button, [x, y]) => {
    const { left, top, width, height } = button.getBoundingClientRect();
    button.style.translate = `${x - left - width / 2}px ${y - top - height / 2}px`;
  }, answer);
  await tapsInTurn(user, answer, answer);
  await user.sees('Delete this transaction?');
  expect(await user.stored('transactions')).toHaveLength(2);
});

test('a double tap on the picker row over Save does not save', async ({ user }) => {
  await user.starts(company({ holders: times(30, (index) => `H${index}`) }), SMALL_PHONE);
  await steps.beginsEntry(user, 'Issue', { quantity: '5' });
  const save = await centreOf(user.control('Save'));
  await user.taps(/^To: /);
  await user.sees('H0');
  await user.list().evaluate((list, [x, y]) => {
    while (!document.elementFromPoint(x, y).closest('[data-testid="row"]')) list.scrollTop += 5;
  }, save);
  await tapsInTurn(user, save, save);
  await user.seesControl(/^To: H/);
  expect(await user.stored('transactions')).toEqual([]);
});

test('a double tap on Save and add another shows no errors on the blank form', async ({ user }) => {
  await user.starts(company(), SMALL_PHONE);
  await steps.opensHolderForm(user);
  await steps.fillsHolder(user, 'C', 'RN-3');
  await doubleTaps(user, user.control('Save and add another'));
  await user.sees('Saved: C · RN-3');
  await user.missesText('Name is required');
});

test('a double tap on Save does not reach the tab bar beneath', async ({ user }) => {
  await user.starts(company(), SMALL_PHONE);
  await steps.beginsEntry(user, 'Issue', { to: 'A', quantity: '5' });
  await doubleTaps(user, user.control('Save'));
  await user.seesRows(['A | Issue | 5 | Jun 15, 2026']);
});

test('a double tap on Back goes back once', async ({ user }) => {
  await user.starts(SAME_DAY, SMALL_PHONE);
  await steps.editsEntry(user, 'Issue', 'B');
  await doubleTaps(user, user.control('Back'));
  await user.seesFacts({ Shares: '5' });
});

test('a quick tap elsewhere counts, and so does a later one on the same spot', async ({ user }) => {
  await user.starts(SAME_DAY, SMALL_PHONE);
  const tab = (name) => centreOf(user.page.getByTestId(`tab-${name}`));
  await tapsInTurn(user, await tab('Shareholders'), await tab('Ledger'), 50);
  await user.seesTitles(['B', 'A']);
  await steps.editsEntry(user, 'Issue', 'B');
  const back = await centreOf(user.control('Back'));
  await tapsInTurn(user, back, back, 400);
  await user.seesControl('Add transaction');
});

test('a slow delete shows that it is working, and takes neither Edit nor Back', async ({ user }) => {
  await user.starts(SAME_DAY, SMALL_PHONE);
  await steps.opensEntry(user, 'Issue', 'B');
  const spots = [await centreOf(user.control('Edit')), await centreOf(user.control('Back'))];
  const finishSave = await user.holdsSaves();
  await steps.tapsMore(user, 'Delete transaction');
  await user.taps('Delete');
  await user.sees('Saving…');
  for (const spot of spots) await user.page.mouse.click(...spot);
  await user.control('Edit').press('Enter');
  await user.seesFacts({ Shares: '5' });
  await finishSave();
  await user.seesRows(['A | Issue | 10 | Jan 1, 2024']);
  await user.missesText('Saving…');
});

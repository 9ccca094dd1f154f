// On a small phone, the result of every Save is in view without scrolling.
import * as steps from '@/tests/steps';
import { company, issue, transfer } from '@/tests/samples';

import { expect, onScreen, test } from './browserUser';

const SMALL_PHONE = { width: 375, height: 667 };
// About what a keyboard leaves of it.
const ABOVE_KEYBOARD = { width: 375, height: 400 };
const SOLD_ON = company({ entries: [issue('2024-01-01', 'A', 100), transfer('2024-02-01', 'A', 'B', 100)] });

const isWhollyInView = (locator) => expect(onScreen(locator)).toBeInViewport({ ratio: 0.99 });
const textOf = (user, text) => user.page.getByText(text, { exact: true });

const FIRST_ERRORS = {
  'Choose a shareholder': { to: 'B', quantity: '1.5' },
  'The date cannot be in the future': { date: '2027-01-01', to: 'B' },
};

for (const [error, fields] of Object.entries(FIRST_ERRORS)) {
  test(`Save scrolls up to “${error}”`, async ({ user }) => {
    await user.starts(SOLD_ON, ABOVE_KEYBOARD);
    await steps.beginsEntry(user, 'Transfer', fields);
    for (const reference of ['Once', 'And again']) {
      await user.types('Reference / notes', reference);
      await expect(textOf(user, error)).not.toBeInViewport();
      await user.taps('Save');
      await isWhollyInView(textOf(user, error));
    }
  });
}

test('Confirm scrolls to an error in a list’s header, and stays in view', async ({ user }) => {
  await user.starts(SOLD_ON, ABOVE_KEYBOARD);
  await steps.previews(user, '5');
  await isWhollyInView(user.control('Confirm'));
  await user.picksDate('Record date', '2027-01-01');
  await user.scrollsToEnd();
  await user.taps('Confirm');
  await isWhollyInView(textOf(user, 'The date cannot be in the future'));
});

test('a refusal brings its field into view, and with long names leaves the form its room', async ({
  user,
}) => {
  const [long, longer] = ['Alder Mill Trust '.repeat(5).trim(), 'Harbour Pension Fund '.repeat(5).trim()];
  const entries = [issue('2024-01-01', long, 100), transfer('2024-02-01', long, longer, 100)];
  await user.starts(company({ holders: [long, longer], entries }), SMALL_PHONE);
  await steps.beginsEntry(user, 'Buyback', { date: '2024-01-15', from: long, quantity: '1' });
  await user.input('Date').scrollIntoViewIfNeeded();
  await user.taps('Save');
  for (const part of [user.page.getByRole('alert'), user.input('Quantity'), user.control('Save')])
    await isWhollyInView(part);
  expect((await user.page.getByTestId('form').boundingBox()).height).toBeGreaterThan(500);
});

test('the toast leaves Back clear, and comes again at any moment of its going', async ({ user }) => {
  await user.starts(company(), SMALL_PHONE);
  await steps.opensHolderForm(user);
  await steps.fillsHolder(user, 'C', 'RN-3');
  await user.fillsDisk();
  const toast = user.page.getByTestId('toast');
  for (const wait of [0, 4900, 5100]) {
    await user.page.clock.runFor(wait);
    await user.taps('Save');
    await expect(toast).toBeVisible();
    await user.page.clock.runFor(500);
    await isWhollyInView(toast);
  }
  const back = await user.control('Back').boundingBox();
  expect((await toast.boundingBox()).y).toBeGreaterThanOrEqual(back.y + back.height);
});

for (const holder of ['A', 'C']) {
  test(`a tap on the line of ${holder} in an issue to all brings its field into view`, async ({ user }) => {
    const holders = ['A', 'B', 'C'];
    const entries = holders.map((name) => issue('2024-01-01', name, 10));
    await user.starts(company({ holders, entries }), SMALL_PHONE);
    await steps.beginsEntry(user, 'Issue');
    await user.taps('Issue to all holders');
    await user.types('New shares', '1');
    await user.types('For every', '3');
    await user.tapsRow(holder);
    await isWhollyInView(user.input('Shares taken up'));
    await isWhollyInView(user.control('Leave out'));
  });
}

test('what was saved is said where it covers no control', async ({ user }) => {
  await user.starts(SOLD_ON, SMALL_PHONE);
  await steps.records(user, 'Issue', { to: 'B', quantity: '1' });
  const note = await onScreen(user.page.getByTestId('saved')).boundingBox();
  const [list, button] = [
    await user.list().boundingBox(),
    await user.control('Add transaction').boundingBox(),
  ];
  const tab = await user.page.getByTestId('tab-Ledger').boundingBox();
  expect([
    list.y + list.height <= note.y,
    note.x + note.width <= button.x,
    note.y + note.height <= tab.y,
  ]).toEqual([true, true, true]);
});

test('typing replaces the offered number', async ({ user }) => {
  await user.starts(company(), SMALL_PHONE);
  await steps.opensHolderForm(user);
  await user.input('Registration number').click();
  await user.typesOverSelection('Registration number', 'M7');
  await user.seesValue('Registration number', 'M7');
});

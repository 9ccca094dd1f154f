// Register, and the issue to all of its holders.
import { DEMO, EXTREME } from '@/tests/demo';
import { company, issue, times } from '@/tests/samples';
import * as steps from '@/tests/steps';

import { expect, onScreen, test } from './browserUser';
import { checksLayout } from './layout';

const SMALL_PHONE = { width: 375, height: 667 };
const STATUS_BAR = 20;
const HOLDERS = times(40, (index) => `Holder ${index + 1}`);
const MANY = company({
  capital: {
    companyName: 'The Alder Mill and District Bakers’ Co-operative Society Limited',
    authorizedCapital: '50000000',
  },
  holders: HOLDERS,
  entries: HOLDERS.map((name) => issue('2024-01-01', name, 250_000)),
});

test('a small phone shows 5 whole rows on Register, 7 on Shareholders and 5 on Ledger', async ({ user }) => {
  await user.starts(MANY, { ...SMALL_PHONE, height: SMALL_PHONE.height - STATUS_BAR });
  await expect(user.page.getByTestId('fact')).toHaveCount(6);
  for (const [tab, last] of Object.entries({
    Register: 'Holder 5',
    Shareholders: 'Holder 7',
    Ledger: 'Holder 36',
  })) {
    await user.opensTab(tab);
    await expect(onScreen(user.page.getByTestId('row')).filter({ hasText: last })).toBeInViewport({
      ratio: 1,
    });
  }
});

for (const [name, collections, fontScale] of [
  ['ordinary figures', DEMO],
  ['16 digits', EXTREME],
  ['double text', DEMO, 2],
]) {
  test(`the cards that stand side by side are aligned, with ${name}`, async ({ user }) => {
    await user.starts(collections, { ...SMALL_PHONE, fontScale });
    await expect(user.page.getByTestId('fact')).toHaveCount(6);
    const cards = await user.page.getByTestId('fact').evaluateAll((all) =>
      all.map((card) => {
        const { top, width, height } = card.getBoundingClientRect();
        return [top, width, height, card.lastChild.getBoundingClientRect().bottom].map(Math.round);
      }),
    );
    for (const card of cards) expect(card).toEqual(cards.find(([top]) => top === card[0]));
  });
}

test('a past date stays in view as Register scrolls', async ({ user }) => {
  await user.starts(MANY, SMALL_PHONE);
  await steps.choosesDate(user, 'Date', '2025-01-01');
  await user.scrollsToEnd();
  await expect(user.page.getByText('Issued shares', { exact: true })).not.toBeInViewport();
  await expect(user.control('Date: Jan 1, 2025')).toBeInViewport({ ratio: 1 });
});

async function tourIssueToAll(user, look) {
  await user.opensTab('Ledger');
  await user.taps('Add transaction');
  await user.taps('Issue to all holders');
  await user.taps('Confirm');
  await look('errors');
  await user.types('New shares', '2');
  await user.types('For every', '7');
  await user.types('Price', '1.5');
  await look('terms');
  await user.scrollsToEnd();
  await look('lines');
  await user.tapsRow('Ada Okafor');
  await user.types('Shares taken up', '9007199254740991');
  await look('lowering');
}

for (const [name, collections] of Object.entries({ usual: DEMO, extreme: EXTREME })) {
  checksLayout(`issue-to-all-${name}`, collections, tourIssueToAll);
}

checksLayout('register-ahead', DEMO, (_user, look) => look('notice'), { now: '2020-01-01T12:00:00Z' });

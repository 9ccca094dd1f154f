// Register, and the two screens that work on all of its holders.
import { DEMO, EXTREME } from '@/tests/demo';
import { company, issue, times } from '@/tests/samples';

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

test('five holders show on a small phone without scrolling, below the six cards', async ({ user }) => {
  await user.starts(MANY, { ...SMALL_PHONE, height: SMALL_PHONE.height - STATUS_BAR });
  await user.sees('40 holders');
  await expect(user.page.getByTestId('fact')).toHaveCount(6);
  const fifth = onScreen(user.page.getByTestId('row')).filter({ hasText: 'Holder 5' });
  await expect(fifth).toBeInViewport({ ratio: 1 });
});

test('a past date and the way back stay in view as Register scrolls', async ({ user }) => {
  await user.starts(MANY, SMALL_PHONE);
  await user.taps('View another date');
  await user.picksDate('Register date', '2025-01-01');
  await user.scrollsToEnd();
  await expect(user.page.getByText('Issued shares', { exact: true })).not.toBeInViewport();
  await expect(user.page.getByText('As at the close of 2025-01-01')).toBeInViewport({ ratio: 1 });
  await expect(user.control('Back to today')).toBeInViewport({ ratio: 1 });
});

async function tourStatement(user, look) {
  await user.taps('Statement');
  await user.picksDate('First day', '2015-01-01');
  await look('top');
  await user.scrollsToEnd();
  await look('holders');
  await user.types('Search the statement', 'nobody');
  await look('no-match');
  await user.taps('Clear search');
  await user.picksDate('Last day', '2001-01-01');
  await look('error');
}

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
  checksLayout(`statement-${name}`, collections, tourStatement);
  checksLayout(`issue-to-all-${name}`, collections, tourIssueToAll);
}

checksLayout('register-ahead', DEMO, (_user, look) => look('notice'), { now: '2020-01-01T12:00:00Z' });

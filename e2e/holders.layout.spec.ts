import { DEMO, EXTREME } from '@/tests/demo';
import * as steps from '@/tests/steps';

import { checksLayout } from './layout';

const ADA = 'Ada Okafor';
const DETAILS = {
  formerNames: ['Ada Nwosu'],
  address: 'Flat 2, Alder Mill\n14 Canal Street\nLeeds LS1 4AB',
  batchId: 'paste',
};

const withDetails = (collections) => ({
  ...collections,
  transactions: collections.transactions.map((entry) => ({ ...entry, batchId: 'paste' })),
  shareholders: collections.shareholders.map((holder) =>
    holder.name === ADA
      ? { notes: 'Founder and director. '.repeat(12).trim(), ...holder, ...DETAILS }
      : holder,
  ),
});

async function tour(user, look) {
  await steps.choosesDate(user, 'Date', '2020-01-01');
  await user.tapsRow(ADA);
  await look('past');
  await user.taps('Back');
  await user.opensTab('Shareholders');
  await user.types('Search name or number', 'zzz');
  await look('no-match');
  await user.types('Search name or number', 'nwosu leeds');
  await user.seesTitles([ADA]);
  await look('found');
  await user.tapsRow(ADA);
  await look('detail');
  await user.taps('Details');
  await user.page.getByText('Former names').scrollIntoViewIfNeeded();
  await look('details');
  await user.taps('Edit');
  await user.types('Name', 'Ada Lind');
  await look('rename');
  await user.types('Reason', 'Marriage');
  await look('rename-reason');
  await user.taps('Save');
  await steps.tapsMore(user, 'Corrections');
  await look('corrections');
  await user.taps('Back');
  await steps.tapsMore(user, 'Merge into another');
  await look('merge-choice');
  await user.list().getByTestId('row').first().click();
  await look('merge-question');
  await user.taps('Merge');
  await user.taps('Dividends');
  await look('merged-dividends');
}

checksLayout('holder', withDetails(DEMO), tour);
checksLayout('extreme holder', withDetails(EXTREME), tour);
checksLayout('paid holder', { ...DEMO, transactions: [] }, async (user, look) => {
  await steps.opensHolder(user, ADA);
  await steps.tapsMore(user, 'Delete shareholder');
  await look('delete');
});

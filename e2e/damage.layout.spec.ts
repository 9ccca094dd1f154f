import { opensWithout, PAID } from '@/tests/damagedRegister';
import * as steps from '@/tests/steps';

import { checksLayout } from './layout';

checksLayout('damage', PAID, async (user, look) => {
  await user.taps('Capital Settings');
  await look('settings');
  await user.taps('Add an earlier capital');
  await look('earlier-capital');
  await user.taps('Back');
  await user.taps('Back');
  await opensWithout(user, 'distributions');
  await user.sees('Missing: 1 distribution');
  await look('read-only');

  await user.losesValues(/^register\/shareholders/);
  await user.restarts();
  await user.seesControl('Open what can be read');
  await look('failure');
  await user.taps('Open what can be read');
  await user.sees('What is missing');
  await look('loss');
  await user.taps('Read what survived');
  await look('holders');
  await user.taps('Ledger, 2');
  await look('ledger');
  await user.taps('Dividends, 0');
  await look('empty');
  await user.taps('Back');
  await user.taps('Go on with what is left');
  await look('question');
});

checksLayout('gap', { ...PAID, transactions: PAID.transactions.slice(1) }, async (user, look) => {
  for (const name of ['Open what can be read', 'Go on with what is left', 'Go on']) await user.taps(name);
  await user.sees('No shares issued yet');
  await look('register');
  await user.taps('Review what is missing');
  await look('mend');
  await user.taps('Back');
  await steps.records(user, 'Issue', { date: '2024-01-01', to: 'Ann', quantity: '10' });
  await steps.records(user, 'Transfer', { date: '2024-02-01', from: 'Ann', to: 'Bo', quantity: '4' });
  await user.sees(/^Saved: Transfer/);
  await user.taps('Review what is missing');
  await user.sees('You have since entered the equal of 1 of them');
  await look('equal');
  await user.taps('Missing ones: put all back');
  await user.seesFacts({ 'Still set aside': '0' });
});

import { opensWithout, PAID } from '@/tests/damagedRegister';

import { checksLayout } from './layout';

checksLayout('damage', PAID, async (user, look) => {
  await user.taps('Capital Settings');
  await look('settings');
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

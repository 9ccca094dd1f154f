import { LEDGER_WARNING, PAID } from '@/tests/damagedRegister';
import * as steps from '@/tests/steps';

import { checksLayout } from './layout';

const earlier = [{ currency: 'EUR', authorizedCapital: '5', parValue: '1', replacedOn: '2025-03-01' }];

checksLayout('capital', { ...PAID, capital: [{ ...PAID.capital[0], earlier }] }, async (user, look) => {
  await user.taps('Capital Settings');
  await look('settings');
  await user.tapsRow('From Mar 1, 2025');
  await user.picksDate('In force from', '2025-04-01');
  await look('fix');
  await user.taps('Save');
  await user.types('Authorized capital', '150000');
  await user.picksDate('In force from', '2024-06-01');
  await look('change');
});

checksLayout('damage', { ...PAID, transactions: PAID.transactions.slice(1) }, async (user, look) => {
  await user.sees('The transactions could not be read');
  await look('failure');
  await user.taps('Open what can be read');
  await user.sees('What is missing');
  await look('holders');
  await steps.chooses(user, 'Show', 'Transactions');
  await look('ledger');
  await user.taps('Continue with what is left');
  await look('question');
  await user.taps('Continue');
  await user.sees('No shares issued yet');
  await look('register');
  await user.taps(LEDGER_WARNING);
  await look('waiting');
});

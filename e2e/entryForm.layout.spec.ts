import { DEMO } from '@/tests/demo';
import * as steps from '@/tests/steps';

import { checksLayout } from './layout';

const IN_EUROS_NOW = {
  ...DEMO,
  capital: [{ ...DEMO.capital[0], currency: 'EUR' }],
  shareholders: DEMO.shareholders.map((holder) => ({ ...holder, archived: holder.name === 'Noor Haddad' })),
};

checksLayout('entry', IN_EUROS_NOW, async (user, look) => {
  await steps.beginsEntry(user, 'Issue');
  await look('new');
  await user.taps(/^To: /);
  await user.types('Search name or number', 'ha');
  await user.sees('Noor Haddad (RN-5) is archived.');
  await look('archived-match');
  await user.tapsRow('Harbour Trust');
  await steps.fillsEntry(user, 'Issue', { date: '2017-09-12', quantity: '2500', price: 'USD 4.20' });
  await user.sees(/An equal transaction/);
  await look('notices');
  await user.taps('Save');
  await user.sees(/^Saved: /);
  await look('saved');
  await user.scrollsToRow('to Ada Okafor');
  await steps.editsEntry(user, 'to Ada Okafor');
  await user.types('Quantity', '1');
  await user.types('Reason', 'Misread');
  await user.taps('Save');
  await user.seesControl('Open that entry');
  await look('refused');
});

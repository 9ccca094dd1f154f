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
  await user.sees('Saving unarchives');
  await look('archived-match');
  await user.tapsRow('Harbour Trust');
  await steps.fillsEntry(user, 'Issue', { date: '2017-09-12', quantity: '2500', price: 'USD 4.20' });
  await user.sees(/The same transaction/);
  await look('notices');
  await user.taps(/^The same transaction/);
  await look('whole-notice');
  await user.taps('Save');
  await user.sees(/^Saved: /);
  await look('saved');
  await user.scrollsToRow('Issue', 'Ada Okafor');
  await steps.editsEntry(user, 'Issue', 'Ada Okafor');
  await user.types('Quantity', '1');
  await user.types('Reason', 'Misread');
  await user.taps('Save');
  await user.seesControl('Open that transaction');
  await look('refused');
});

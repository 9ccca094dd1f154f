import { DEMO, EXTREME } from '@/tests/demo';
import * as steps from '@/tests/steps';
import { company } from '@/tests/samples';

import { checksLayout } from './layout';

async function tourFull(user, look) {
  await look('register');
  await steps.choosesDate(user, 'Date', '2020-01-01');
  await look('register-past');
  await user.taps('Capital Settings');
  await look('capital');
  await user.taps('Back');
  await user.opensTab('Shareholders');
  await look('shareholders');
  await user.tapsRow('Ada Okafor');
  await look('shareholder');
  await user.taps('Dividends');
  await look('shareholder-dividends');
  await user.taps('Transactions');
  await user.taps('Edit');
  await look('shareholder-edit');
  await user.taps('Back');
  await user.taps('Transfer');
  await user.taps(/^To: /);
  await look('picker');
  await user.taps('Back');
  await user.taps('Save');
  await look('transaction-errors');
  await user.taps('Back');
  await user.taps('Back');
  await user.opensTab('Ledger');
  await look('ledger');
  await user.scrollsToRow('Issue', 'Ada Okafor');
  await user.tapsRow('Issue', 'Ada Okafor');
  await steps.tapsMore(user, 'Delete transaction');

  await look('transaction-refused');
  await user.taps('Back');
  await user.opensTab('Dividends');
  await user.tapsRow('Dec 31, 2025');
  await look('dividends');
  await steps.previews(user, '10,000');
  await look('distribution');
}

async function tourEmpty(user, look) {
  await look('first-run');
  await user.taps(/^Currency: /);
  await look('currency');
  await user.taps('Back');
  await steps.setsUpCapital(user, '1,000', '1');
  for (const tab of ['Register', 'Ledger', 'Dividends', 'Shareholders']) {
    await user.opensTab(tab);
    await look(tab.toLowerCase());
  }
  await user.taps('Add shareholder');
  await look('shareholder-form');
  await user.taps('Save');
  await look('shareholder-errors');
  await steps.fillsHolder(user, 'Sukarno', 'RN-1');
  await user.fillsDisk();
  await user.taps('Save');
  await user.sees('Could not save — try again');
  await look('toast');
  await user.fillsDisk(false);
  await user.taps('Save');
  await user.tapsRow('Sukarno');
  await look('shareholder');
  await user.taps('Back');
  await steps.previews(user, '1');
  await look('distribution');
}

checksLayout('full', DEMO, tourFull);
checksLayout('extreme', EXTREME, tourFull);
checksLayout('empty', {}, tourEmpty);
checksLayout('damaged', { ...company(), capital: [] }, (_user, look) => look('failure'));

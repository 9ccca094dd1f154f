import { company, issue } from '@/tests/samples';

import { checksLayout } from './layout';

const LONG_NAME = 'The Harbourside Fishermen’s Benevolent and Provident Society Limited';
const COMPANY = company({
  holders: ['Ada Okafor', { id: 'one', name: 'Sam Lee' }, { id: 'two', name: 'Sam Lee' }],
  entries: [issue('2014-01-01', 'Ada Okafor', 1000)],
});

const MEMBERS = `Register of members
Name of member\tMembership no\tPhone\tAddress\tNumber of shares held\tDate joined
${LONG_NAME}\tM-001\t\t1 Quay St\t9,000,000,000\t03/04/2019
Ben Ames\tM-002\t\t\t12.5\t05/06/2020
Noor Haddad\t\t\t\t45\t`;

const JOURNAL = `Date,Type,From,To,Quantity,Price,Reference
2020-02-20,Transfer,Ada Okafor,Sam Lee,250,1.50,Deed 4
2021-03-25,Allotment,,${LONG_NAME},50,,`;

checksLayout('paste', COMPANY, async (user, look) => {
  await user.opensTab('Shareholders');
  await user.taps('Paste holders');
  await user.taps('Preview');
  await user.sees(/^There is nothing to read/);
  await look('box');
  await user.types('Your list', MEMBERS);
  await user.seesControl('Day first');
  await look('questions');
  await user.taps('Day first');
  await user.taps('Mend row 4');
  await look('row');
  await user.taps('Done');
  await user.taps('Columns');
  await look('columns');
  await user.tapsRow('Phone: Not used');
  await look('meanings');
  await user.tapsRow('Notes');
  await user.taps('Back');
  await user.taps('Discard');

  await user.opensTab('Ledger');
  await user.taps('Paste transactions');
  await user.types('Your list', JOURNAL);
  await user.taps('Choose or name someone…');
  await look('party');
  await user.tapsRow('RN-3');
  await look('result');
  await user.taps('Rows');
  await look('rows');
});

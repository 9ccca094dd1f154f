import { company, issue } from '@/tests/samples';
import * as steps from '@/tests/steps';

import { checksLayout } from './layout';

const LONG_NAME = 'The Harbourside Fishermen’s Benevolent and Provident Society Limited';
const COMPANY = company({
  holders: ['Ada Okafor', { id: 'one', name: 'Sam Lee' }, { id: 'two', name: 'Sam Lee' }],
  entries: [issue('2014-01-01', 'Ada Okafor', 1000)],
});

const MEMBERS = `Register of members
Name of member\tMembership no\tDate ceased\tAddress\tNumber of shares held\tDate joined
${LONG_NAME}\tM-001\t\t1 Quay St\t9,000,000,000\t13/04/2019
Ben Ames\tM-002\t1 Jul 2025\t\t12.5\t05/06/2020
Sam Lee\t\t\t2 High St\t45\t05/06/2020`;

checksLayout('paste', COMPANY, async (user, look) => {
  await user.opensTab('Shareholders');
  await user.taps('Paste holders');
  await user.taps('Next');
  await user.sees(/^There is nothing to read/);
  await look('box');
  await user.types('Your list', MEMBERS);
  await user.sees('What is in each column?');
  await look('columns');
  await user.taps('Next');
  await user.sees(/^More than one/);
  await look('rows');
  await steps.chooses(user, 'Sam Lee Row', 'Sam Lee · RN-3');
  await user.scrollsToRow('Ben Ames');
  await user.tapsRow('Ben Ames');
  await look('row');
  await user.types('Number of shares held', '12');
  await user.taps('Done');
  await user.taps('Next');
  await user.types('Shares held', '9000001045');
  await user.types('Shareholders', '3');
  await user.seesControl('Untick that row');
  await look('check');
});

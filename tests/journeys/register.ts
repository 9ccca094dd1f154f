import { journeys } from '#user';

import { company, issue, transfer } from '../samples';

journeys({
  async 'Register counts its holders, and a past date stays named after a visit to another tab'(user) {
    await user.starts(
      company({ entries: [issue('2024-01-01', 'A', 100), transfer('2025-01-01', 'A', 'B', 40)] }),
    );
    await user.sees('2 holders');
    await user.taps('View another date');
    await user.picksDate('Register date', '2024-06-01');
    await user.opensTab('Ledger');
    await user.opensTab('Register');
    await user.sees('As at the close of 2024-06-01');
    await user.sees('1 holder');
    await user.tapsRow('A');
    await user.sees(/2024-06-01/);
  },

  async 'Register names the entries that are dated after today'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 100), issue('2027-06-15', 'B', 50)] }));
    await user.sees(/^1 transaction is dated after today, on 2027-06-15\./);
    await user.seesFacts({ 'Outstanding shares': '150' });
    await user.taps('View another date');
    await user.picksDate('Register date', '2025-01-01');
    await user.missesText(/dated after today/);
  },

  async 'an empty Register offers a paste beside the first issue'(user) {
    await user.starts(company({ holders: [] }));
    await user.seesControl('New issue');
    await user.taps('Paste holders');
    await user.missesText('No shares issued yet');
  },

  async 'an Indian phone groups in lakhs'(user) {
    await user.starts(company(), { locale: 'en-IN' });
    await user.seesFacts({ 'Authorized shares': '1,00,000' });
  },
});

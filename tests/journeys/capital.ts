import { journeys } from '#user';

import { company, issue } from '../samples';

const ISSUED = company({ capital: { parValue: '10' }, entries: [issue('2024-01-01', 'A', 1000)] });
const TOO_FEW = 'This authorizes 500 shares, fewer than the 1,000 already issued, treasury shares included';

journeys({
  async 'a capital that is too small is no error while it is typed, and is refused on Save'(user) {
    await user.starts(ISSUED);
    await user.taps('Capital Settings');
    for (const text of ['5', '50', '500', '5000']) {
      await user.types('Authorized capital', text);
      await user.missesText(/fewer than|multiple of par/);
    }
    await user.taps('Save');
    await user.sees(TOO_FEW);

    await user.types('Authorized capital', '50000');
    await user.taps('Save');
    await user.seesFacts({ 'Authorized shares': '5,000' });
  },

  async 'a par value that does not fit is the par value’s error'(user) {
    await user.starts(ISSUED);
    await user.taps('Capital Settings');
    await user.types('Par value per share', '3');
    await user.sees('Authorized capital must be a multiple of par value');
    await user.sees('An amount of money: the number of shares × par value');
    await user.missesText(/^The face value/);
  },

  async 'a change to the capital keeps its reason'(user) {
    await user.starts(ISSUED);
    await user.taps('Capital Settings');
    await user.sees(/Check the register on the new phone before you wipe the old one/);
    await user.missesText('Space used');
    await user.types('Authorized capital', '200000');
    await user.types('Reason', 'Resolution 12');
    await user.taps('Save');
    await user.seesFacts({ 'Authorized shares': '20,000' });
    user
      .expect(await user.stored('corrections'))
      .toMatchObject([{ kind: 'capital-edited', reason: 'Resolution 12' }]);
  },

  async 'Save says what the capital now is, or that nothing was changed'(user) {
    await user.starts(ISSUED);
    await user.taps('Capital Settings');
    await user.taps('Save');
    await user.sees('Nothing was changed');
    await user.taps('Capital Settings');
    await user.types('Authorized capital', '200000');
    await user.taps('Save');
    await user.sees('Saved. Today’s capital is USD 200,000.00 in 20,000 shares of USD 10.00');
  },
});

import { journeys } from '#user';

import { company, distributionOf, issue, transfer } from '../samples';
import * as steps from '../steps';

const COMPANY = company({
  holders: ['A', 'B', 'Idle', { name: 'Old', archived: true }],
  entries: [issue('2024-01-01', 'A', 10), transfer('2024-01-01', 'A', 'B', 10), issue('2024-01-01', 'B', 5)],
  distributions: [distributionOf('d', '2024-05-01', [['B', 15, 100]])],
});

// Each command: its collection, the steps up to it, its taps, and what the screen shows until it is saved.
const COMMANDS = {
  'saving the capital': {
    collection: 'capital',
    async prepare(user) {
      await user.taps('Capital Settings');
      await user.types('Company name', 'Acme');
    },
    taps: ['Save'],
    kept: (user) => user.seesValue('Company name', 'Acme'),
  },
  'adding a shareholder': {
    collection: 'shareholders',
    async prepare(user) {
      await steps.opensHolderForm(user);
      await steps.fillsHolder(user, 'New', 'RN-9');
    },
    taps: ['Save'],
    kept: (user) => user.seesValue('Name', 'New'),
  },
  'editing a shareholder': {
    collection: 'shareholders',
    async prepare(user) {
      await steps.opensHolder(user, 'A');
      await user.taps('Edit');
      await user.types('Notes', 'Moved house');
    },
    taps: ['Save'],
    kept: (user) => user.seesValue('Notes', 'Moved house'),
  },
  archiving: {
    collection: 'shareholders',
    prepare: (user) => steps.opensHolder(user, 'A'),
    taps: ['More', 'Archive'],
    kept: (user) => user.missesText(/· Archived$/),
  },
  unarchiving: {
    collection: 'shareholders',
    prepare: (user) => steps.opensHolder(user, 'Old'),
    taps: ['More', 'Unarchive'],
    kept: (user) => user.sees(/· Archived$/),
  },
  'deleting a shareholder': {
    collection: 'shareholders',
    prepare: (user) => steps.opensHolder(user, 'Idle'),
    taps: ['More', 'Delete shareholder', 'Delete'],
    kept: (user) => user.sees('Idle'),
  },
  'adding a transaction': {
    collection: 'transactions',
    prepare: (user) => steps.beginsEntry(user, 'Issue', { to: 'A', quantity: '7' }),
    taps: ['Save'],
    kept: (user) => user.sees('99,985 unissued shares available'),
  },
  'editing a transaction': {
    collection: 'transactions',
    async prepare(user) {
      await steps.editsEntry(user, 'Issue', 'B');
      await user.types('Quantity', '6');
    },
    taps: ['Save'],
    kept: (user) => user.seesValue('Quantity', '6'),
  },
  'moving a transaction': {
    collection: 'transactions',
    prepare: (user) => steps.opensEntry(user, 'Issue', 'B'),
    taps: ['More', 'Move earlier'],
    kept: (user) => user.seesFacts({ 'Order on this date': '3 of 3' }),
  },
  'deleting a transaction': {
    collection: 'transactions',
    prepare: (user) => steps.opensEntry(user, 'Issue', 'B'),
    taps: ['More', 'Delete transaction', 'Delete'],
    kept: (user) => user.seesFacts({ Shares: '5' }),
  },
  'confirming a distribution': {
    collection: 'distributions',
    prepare: (user) => steps.previews(user, '25'),
    taps: ['Confirm'],
    kept: (user) => user.seesValue('Pool amount', '25'),
  },
  'deleting a distribution': {
    collection: 'distributions',
    async prepare(user) {
      await user.opensTab('Dividends');
      await user.tapsRow('May 1, 2024');
    },
    taps: ['More', 'Delete', 'Delete'],
    kept: (user) => user.sees('1 recipient'),
  },
};

const TOAST = 'Could not save — try again';

const onFullDisk = Object.entries(COMMANDS).map(([name, { collection, prepare, taps, kept }]) => [
  `${name} on a full disk shows the toast, loses nothing, and works again`,
  async (user) => {
    await user.starts(COMPANY);
    await prepare(user);
    await user.fillsDisk();
    for (const tap of taps) await user.taps(tap);
    await user.sees(TOAST);
    await kept(user);
    user.expect(await user.stored(collection)).toEqual(COMPANY[collection]);

    await user.fillsDisk(false);
    for (const tap of taps) await user.taps(tap);
    await user.missesText(TOAST);
    user.expect(await user.stored(collection)).not.toEqual(COMPANY[collection]);
  },
]);

const tappedTwice = [
  ['adding a shareholder', 'Save', 'Add shareholder'],
  ['adding a shareholder', 'Save and add another', 'Save and add another'],
  ['adding a transaction', 'Save', 'Add transaction'],
  ['adding a transaction', 'Save and add another', 'To: Choose…'],
  ['confirming a distribution', 'Confirm', 'New distribution'],
].map(([name, button, afterwards]) => [
  `two quick taps on ${button} when ${name} make one record`,
  async (user) => {
    const { collection, prepare } = COMMANDS[name];
    await user.starts(COMPANY);
    await prepare(user);
    await user.tapsTwice(button);
    await user.seesControl(afterwards);
    user.expect(await user.stored(collection)).toHaveLength(COMPANY[collection].length + 1);
  },
]);

journeys({
  ...Object.fromEntries([...onFullDisk, ...tappedTwice]),

  async 'the word that a record was added goes when the next one fails'(user) {
    await user.starts(COMPANY);
    await steps.opensHolderForm(user);
    await steps.fillsHolder(user, 'New', 'RN-9');
    await user.taps('Save and add another');
    await user.sees('Saved: New · RN-9');
    await steps.fillsHolder(user, 'Next', 'RN-10');
    await user.fillsDisk();
    await user.taps('Save and add another');
    await user.sees(TOAST);
    await user.missesText('Saved: New · RN-9');
  },

  async 'a reason that is too long is refused, in a form and in a question'(user) {
    const [tooLong, error] = ['x'.repeat(2001), 'This text can have at most 2,000 characters'];
    await user.starts(COMPANY);
    await COMMANDS['editing a transaction'].prepare(user);
    await user.types('Reason', tooLong);
    await user.taps('Save');
    await user.sees(error);
    await user.taps('Back');
    await user.taps('Discard');
    await steps.tapsMore(user, 'Delete transaction');
    await user.types('Reason', tooLong);
    await user.sees(error);
    await user.seesDisabled('Delete');
    user.expect(await user.stored('transactions')).toEqual(COMPANY.transactions);
  },

  async 'records without a capital profile are damage, not a first run'(user) {
    await user.starts({ ...COMPANY, capital: [] });
    await user.sees('The capital settings could not be read');
    await user.taps('Retry');
    await user.sees('The capital settings could not be read');
  },
});

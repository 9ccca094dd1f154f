import { journeys } from '#user';

import { buyback, company, distributionOf, issue, paymentOf, times, transfer } from '../samples';
import * as steps from '../steps';

const SEARCH = 'Search name or number';

async function renames(user, name) {
  await user.taps('Edit');
  await user.types('Name', name);
}

const ENTERED_TWICE = company({
  holders: [
    { name: 'Tom Reed', email: 'tom@example.com' },
    { name: 'Thomas Reed', registrationNumber: '17', email: 'reed@example.com', address: '4 Mill Lane' },
    'Ann',
  ],
  entries: [
    issue('2010-01-01', 'Thomas Reed', 600),
    issue('2010-01-01', 'Ann', 300),
    transfer('2018-01-01', 'Thomas Reed', 'Tom Reed', 600),
    issue('2020-01-01', 'Tom Reed', 100),
  ],
  distributions: [
    distributionOf('d1', '2015-01-01', [
      ['Thomas Reed', 600, 600],
      ['Ann', 300, 300],
    ]),
    distributionOf('d2', '2021-01-01', [
      ['Tom Reed', 700, 1400],
      ['Ann', 300, 600],
    ]),
  ],
});

async function beginsMerge(user, duplicate, survivor) {
  await steps.beginsMerge(user, duplicate);
  await user.tapsRow(survivor);
}

journeys({
  async 'a rename keeps the old name with no further step, and search finds it'(user) {
    await user.starts(company({ holders: ['Ann Lee', 'Bo'] }));
    await steps.opensHolder(user, 'Ann Lee');
    await renames(user, 'Ann Köhler');
    await user.sees('Old name: Ann Lee');
    await user.seesChosen('Keep as former name');
    await user.types('Reason', 'Marriage certificate');
    await user.taps('Save');
    await user.sees('Saved: Ann Köhler · RN-1');
    await user.taps('Details');
    await user.seesFacts({ 'Former names': 'Ann Lee' });
    await steps.tapsMore(user, 'Corrections');
    await user.sees('Name “Ann Lee” → “Ann Köhler”');
    await user.sees(/Marriage certificate/);
    await user.restarts();
    await user.opensTab('Shareholders');
    await user.types(SEARCH, 'lee');
    await user.seesRows(['Ann Köhler | RN-1 | Formerly Ann Lee | No shares']);
  },

  async 'a misspelt name need not be kept, and new capitals are no rename'(user) {
    await user.starts(company({ holders: ['Jhon'] }));
    await steps.opensHolder(user, 'Jhon');
    await renames(user, 'john');
    await user.taps('Don’t keep');
    await user.taps('Save');
    await renames(user, 'John');
    await user.missesControl('Don’t keep');
    await user.missesText(/^Old name/);
    await user.taps('Save');
    await user.sees('Saved: John · RN-1');
    user.expect((await user.stored('shareholders'))[0].formerNames).toBeUndefined();
  },

  async 'a slip in a number is dropped, and never moves the number offered'(user) {
    await user.starts(
      company({
        holders: [
          { name: 'A', registrationNumber: '500' },
          { name: 'B', registrationNumber: '5011' },
        ],
      }),
    );
    await steps.opensHolder(user, 'B');
    await user.taps('Edit');
    await user.types('Registration number', '501');
    await user.seesChosen('Keep as former number');
    await user.taps('Save');
    await user.taps('Edit');
    await user.seesValue('Former numbers', '5011');
    await user.types('Former numbers', '');
    await user.taps('Save');
    await user.sees('Saved: B · No. 501');
    await user.restarts();
    await user.opensTab('Shareholders');
    await user.types(SEARCH, '5011');
    await user.sees('No shareholder matches');
    await user.taps('Add shareholder');
    await user.seesValue('Registration number', '502');
  },

  async 'a holder’s page gives what they paid and received for shares, transfers included'(user) {
    const at = (pricePerShare, priceCurrency = 'USD') => ({ pricePerShare, priceCurrency });
    const entries = [
      issue('2020-01-01', 'A', 100, at('1.5', 'EUR')),
      issue('2020-01-01', 'B', 50),
      transfer('2021-01-01', 'B', 'A', 10, at('2')),
      transfer('2022-01-01', 'A', 'B', 20, at('3')),
      buyback('2023-01-01', 'A', 5, at('4')),
      buyback('2023-01-02', 'A', 1),
    ];
    await user.starts(
      company({ entries: [...entries, issue('2024-01-01', 'C', 1)], holders: ['A', 'B', 'C'] }),
    );
    await user.tapsRow('A');
    await user.taps('Details');
    await user.seesFacts({ 'Amount paid': 'EUR 150.00\nUSD 20.00', 'Amount received': 'USD 80.00' });
    await user.sees('and 1 transaction with no price');
    await user.taps('Back');
    await user.tapsRow('C');
    await user.taps('Details');
    await user.seesFacts({ 'Amount paid': 'not recorded' });
  },

  async 'former names can be edited, taken again and cleared, up to their limit'(user) {
    const formerNames = async () => (await user.stored('shareholders'))[0].formerNames;
    await user.starts(company({ holders: [{ name: 'C', formerNames: ['A', 'B'] }] }));
    await steps.opensHolder(user, 'C');
    await renames(user, 'A');
    await user.types('Former names', times(20, (index) => `N${index}`).join('\n'));
    await user.sees('A shareholder can have at most 20 former names');
    await user.types('Former names', 'A\n\n B \nb');
    await user.taps('Save');
    await user.sees('Saved: A · RN-1');
    user.expect(await formerNames()).toEqual(['B', 'C']);
    await user.taps('Edit');
    await user.types('Former names', '');
    await user.taps('Save');
    await user.seesControl('More');
    user.expect(await formerNames()).toBeUndefined();
  },

  async 'saving an untouched holder says so, and logs nothing'(user) {
    await user.starts(company({ holders: [{ name: 'A', formerNames: ['Two\nLines'] }] }));
    await steps.opensHolder(user, 'A');
    await user.taps('Edit');
    await user.taps('Save');
    await user.sees('Nothing was changed');
    user.expect(await user.stored('corrections')).toEqual([]);
  },

  async 'an address of several lines is kept as typed, and a long one is refused'(user) {
    await user.starts(company({ holders: [] }));
    await steps.opensHolderForm(user);
    await steps.fillsHolder(user, 'Ann', '600');
    await user.types('Address', 'x'.repeat(501));
    await user.sees('Address can have at most 500 characters');
    await user.types('Address', 'Lindenstraße 4\n50674 Köln\n');
    await user.taps('Save');
    await user.sees('Saved: Ann · No. 600');
    await user.tapsRow('Ann');
    await user.sees('No. 600');
    await user.taps('Details');
    await user.seesFacts({ Address: 'Lindenstraße 4\n50674 Köln' });
  },

  async 'a row says what matched, unless its name or number did'(user) {
    const ann = {
      name: 'Ann Roy',
      formerNames: ['Ann Lee', 'Ann Fox'],
      email: 'lee@mill.org',
      address: 'Hof 4,\nKöln',
    };
    await user.starts(company({ holders: [ann, 'Bo'] }));
    await user.opensTab('Shareholders');
    const matches = {
      ann: '',
      fox: 'Formerly Ann Fox | ',
      'LEE@mill.org': 'lee@mill.org | ',
      'roy lee': 'Formerly Ann Lee | ',
      koeln: 'Hof 4, Köln | ',
      'koln fox': 'Formerly Ann Fox | ',
      rn1: '',
    };
    for (const [query, match] of Object.entries(matches)) {
      await user.types(SEARCH, query);
      await user.seesRows([`Ann Roy | RN-1 | ${match}No shares`]);
    }
  },

  async 'among 500 holders, one is found however they are spelt'(user) {
    const named = {
      2: 'Zita Young',
      40: 'Uwe Köhntopp',
      41: 'J.P. Morgan',
      436: 'Ida Marsh',
    };
    await user.starts(company({ holders: times(500, (index) => named[index] ?? `Member ${index}`) }));
    await user.opensTab('Shareholders');
    const found = {
      koehntopp: 'Uwe Köhntopp',
      RN437: 'Ida Marsh',
      'jp morgan': 'J.P. Morgan',
      'Zita Young · RN-3': 'Zita Young',
    };
    for (const [query, name] of Object.entries(found)) {
      await user.types(SEARCH, query);
      await user.seesTitles([name]);
    }
  },

  async 'a search that finds no one starts a new holder with that name'(user) {
    await user.starts(company());
    await user.opensTab('Shareholders');
    await user.types(SEARCH, ' Mia Wong ');
    await user.taps('New shareholder');
    await user.seesValue('Name', 'Mia Wong');

    await user.taps('Save');
    await user.seesTitles(['A', 'B', 'Mia Wong']);
    await user.types(SEARCH, 'kim@example.com');
    await user.taps('New shareholder');
    await user.seesValue('Name', '');
    await user.seesValue('Email', 'kim@example.com');
  },

  async 'an archived holder stays so after a merge, unless they get shares, which is said first'(user) {
    await user.starts(
      company({ holders: [{ name: 'A', archived: true }, 'B', 'C'], entries: [issue('2024-01-01', 'C', 1)] }),
    );
    await beginsMerge(user, 'B', 'A');
    await user.sees('Merge these shareholders?');
    await user.taps('Merge');
    await user.sees('RN-1 · Archived');
    await user.taps('Back');
    await beginsMerge(user, 'C', 'A');
    await user.sees('A · RN-1 is archived. This unarchives them.');
  },

  async 'deleting a holder who was paid says so, and leaves only their name and number'(user) {
    const distributions = [distributionOf('d', '2024-05-01', [['A', 10, 100]])];
    await user.starts(company({ holders: [{ name: 'A', email: 'a@example.com' }, 'B'], distributions }));
    await steps.opensHolder(user, 'A');
    await steps.tapsMore(user, 'Delete shareholder');
    await user.sees(/Corrections keeps their name and number, and none of their other details/);
    await user.sees(/^They are named in 1 saved dividend\./);
    await user.types('Reason', 'Never a member');
    await user.taps('Delete');
    await user.sees('Deleted: A · RN-1');
    await user.seesTitles(['B']);
    const [{ before, reason }] = await user.stored('corrections');
    user
      .expect([before, reason])
      .toEqual([{ id: 'A', name: 'A', registrationNumber: 'RN-1' }, 'Never a member']);
    await user.tapsRow('B');
    await steps.tapsMore(user, 'Delete shareholder');
    await user.sees('Delete this shareholder?');
    await user.missesText(/They were paid/);
  },

  async 'a pasted holder’s batch can be removed from their screen'(user) {
    await user.starts(company({ holders: [{ name: 'A', batchId: 'b' }, { name: 'B', batchId: 'b' }, 'C'] }));
    await steps.opensHolder(user, 'A');
    await steps.tapsMore(user, 'Remove the whole batch');
    await user.taps('Remove');
    await user.seesTitles(['C']);
  },

  async 'a duplicate is merged after one question, and reads as if there had been one record'(user) {
    await user.starts({
      ...ENTERED_TWICE,
      settlements: ENTERED_TWICE.distributions.map((each) => paymentOf(each, each.recordDate)),
    });
    await beginsMerge(user, 'Thomas Reed', 'Tom Reed');
    await user.sees(/^Thomas Reed · No. 17 becomes part of Tom Reed · RN-1, who will hold 700 shares/);
    await user.sees(/1 transfer between the two will be dropped.\s+The duplicate’s email will be kept only/);
    await user.types('Reason', 'Entered twice');
    await user.taps('Merge');
    await user.sees('Merged: Thomas Reed · No. 17 into Tom Reed · RN-1');
    await user.seesFacts({ Shares: '700', Ownership: '70.0000%' });
    await user.sees('RN-1 · Holder since Jan 1, 2010');
    await user.seesRows(['Issue | Jan 1, 2020 | +100 | 700 held', 'Issue | Jan 1, 2010 | +600 | 600 held']);
    await user.taps('Dividends');
    await user.seesFacts({ 'Total paid': 'USD 20.00' });
    await user.restarts();
    await steps.seesRegister(user, {}, ['Tom Reed | RN-1 | 700 | 70.0000%', 'Ann | RN-3 | 300 | 30.0000%']);
    user.expect(await user.stored('distributions')).toEqual(ENTERED_TWICE.distributions);
    user
      .expect(await user.stored('corrections'))
      .toMatchObject([{ kind: 'holders-merged', reason: 'Entered twice' }]);
  },

  async 'a merge that is cancelled leads back to the choice'(user) {
    await user.starts(ENTERED_TWICE);
    await beginsMerge(user, 'Tom Reed', 'Ann');
    await user.taps('Cancel');
    await user.seesTitles(['Ann', 'Thomas Reed']);
    await user.tapsRow('Thomas Reed');
    await user.taps('Merge');
    await user.seesControl('More');
    await user.taps('Back');
    await user.seesRows(['Ann | RN-3 | 300 | shares', 'Thomas Reed | No. 17 | 700 | shares']);
  },

  async 'a merge that cannot be saved changes nothing'(user) {
    await user.starts(ENTERED_TWICE);
    await beginsMerge(user, 'Thomas Reed', 'Tom Reed');
    await user.fillsDisk();
    await user.taps('Merge');
    await user.sees('Could not save — try again');
    await user.sees('Merge Into');
    user.expect(await user.stored('shareholders')).toHaveLength(3);
    user.expect(await user.stored('transactions')).toEqual(ENTERED_TWICE.transactions);
  },

  async 'a merge past the limit of former names says what to do'(user) {
    await user.starts(
      company({ holders: ['A', { name: 'B', formerNames: times(20, (index) => `N${index}`) }] }),
    );
    await beginsMerge(user, 'A', 'B');
    await user.sees(/at most 20 former names\. Remove some from either record, then merge\./);
  },
});

import { journeys } from '#user';

import { buyback, company, distributionOf, issue, paymentOf, transfer } from '../samples';
import * as steps from '../steps';

const SEARCH = 'Search name or number';
const MEMBERS = company({
  holders: ['Zoë Adams', 'Jörg Müller', { name: 'Ärla O’Brien', archived: true }, 'bob Stone'],
  entries: [issue('2024-01-01', 'Zoë Adams', 10), issue('2024-06-01', 'Jörg Müller', 30)],
});

journeys({
  async 'the empty list invites the first shareholder'(user) {
    await user.starts(company({ holders: [] }));
    await user.opensTab('Shareholders');
    await user.taps('Add the first shareholder');
    await steps.fillsHolder(user, '  Sukarno ', ' 007 ');
    await user.taps('Save');
    await user.seesRows(['Sukarno | No. 007 | No shares']);
  },

  async 'search ignores case, accents, width and word order'(user) {
    await user.starts(MEMBERS);
    await user.opensTab('Shareholders');
    const found = {
      'muller jo': 'Jörg Müller',
      ＺＯＥ: 'Zoë Adams',
      "o'brien": 'Ärla O’Brien',
      'rn–4': 'bob Stone',
    };
    for (const [query, name] of Object.entries(found)) {
      await user.types(SEARCH, query);
      await user.seesTitles([name]);
    }
    await user.types(SEARCH, 'nobody');
    await user.sees('No shareholder matches');
    await user.taps('Clear search');
    await user.sees('4 shareholders');
  },

  async 'the list sorts and filters, and stays so on the way back from a detail'(user) {
    await user.starts(MEMBERS);
    await user.opensTab('Shareholders');
    await user.seesTitles(['Ärla O’Brien', 'bob Stone', 'Jörg Müller', 'Zoë Adams']);
    await steps.chooses(user, 'Sort', 'By date created');
    await user.seesTitles(['bob Stone', 'Ärla O’Brien', 'Jörg Müller', 'Zoë Adams']);
    await steps.chooses(user, 'Show', 'No shares');
    await user.seesTitles(['bob Stone']);
    await steps.chooses(user, 'Show', 'Archived');
    await user.seesRows(['Ärla O’Brien | RN-3 | Archived | No shares']);
    await steps.chooses(user, 'Show', 'With shares');
    await steps.chooses(user, 'Sort', 'By balance');
    await user.types(SEARCH, 'rn');
    await user.tapsRow('Zoë Adams');
    await user.taps('Back');
    await user.seesValue(SEARCH, 'rn');
    await user.seesControl('Sort: By balance');
    await user.seesRows(['Jörg Müller | RN-2 | 30 | shares', 'Zoë Adams | RN-1 | 10 | shares']);
  },

  async 'a filter stays in sight when no one is left under it'(user) {
    await user.starts(MEMBERS);
    await user.opensTab('Shareholders');
    await steps.chooses(user, 'Show', 'Archived');
    await user.tapsRow('Ärla O’Brien');
    await steps.tapsMore(user, 'Unarchive');
    await user.taps('Back');
    await user.seesControl('Show: Archived');
    await user.sees('No one under this filter');
  },

  async 'names sort as the phone’s language sorts them'(user) {
    await user.starts(MEMBERS, { locale: 'sv-SE' });
    await user.opensTab('Shareholders');
    await user.seesTitles(['bob Stone', 'Jörg Müller', 'Zoë Adams', 'Ärla O’Brien']);
  },

  async 'names in any script are kept and shown as typed'(user) {
    const names = ['O’Brien', '𠮷田　太郎', 'محمد بن سالم 12', '<b>x</b>', '${path} $&', '𠮷'.repeat(200)];
    await user.starts(company({ holders: [] }));
    await steps.opensHolderForm(user);
    for (const [index, name] of names.entries()) {
      await steps.fillsHolder(user, name, `N${index}`);
      await user.taps('Save and add another');
      await user.sees(new RegExp(`^Saved: .*N${index}$`));
    }
    await user.restarts();
    await user.opensTab('Shareholders');
    for (const [index, name] of names.entries()) {
      await user.types(SEARCH, `N${index}`);
      await user.seesTitles([name]);
    }
  },

  async 'the form refuses a blank name, a long name and a bad email, and keeps them'(user) {
    await user.starts(company({ holders: [] }));
    await steps.opensHolderForm(user);
    await user.types('Name', 'x'.repeat(201));
    await user.sees('Name can have at most 200 characters');
    await user.seesValue('Name', 'x'.repeat(201));
    await user.types('Name', ' \u200b\u3164 ');
    await user.types('Registration number', '');
    await user.taps('Save');
    await user.sees('Name is required');
    await user.sees('Registration number is required');
    await steps.fillsHolder(user, 'A', 'RN-1');
    const error = 'Enter one email address, as in name@example.com';
    for (const bad of ['a@b', 'a@gmail,com', 'a@b.com c@d.com']) {
      await user.types('Email', bad);
      await user.sees(error);
      await user.types('Email', "o'brien+x@a.co.uk");
      await user.missesText(error);
    }
    await user.types('Email', 'a@müller.de');
    await user.taps('Save');
    await user.tapsRow('A');
    await user.sees('a@müller.de');
  },

  async 'a taken number names its archived owner, and a shared name gets a notice'(user) {
    await user.starts(company({ holders: [{ name: 'Ann Lee', archived: true }] }));
    await steps.addsHolder(user, 'ann  lee', 'ＲＮ－１');
    await user.sees('This registration number already belongs to Ann Lee · RN-1, who is archived');
    await user.sees('Another shareholder has this name (RN-1). You can still save.');
    await user.taps('Back');
    await user.taps('Keep editing');
    await user.types('Registration number', 'RN-2');
    await user.taps('Save');
    await user.sees('2 shareholders');
  },

  async 'the form offers the next number'(user) {
    await user.starts(company({ holders: [{ name: 'A', registrationNumber: 'RN-008' }] }));
    await steps.opensHolderForm(user);
    await user.types('Name', 'B');

    await user.taps('Save and add another');
    await user.sees('Saved: B · RN-009');
    await user.seesValue('Name', '');
    await user.missesText('Name is required');

    await user.seesValue('Registration number', 'RN-010');
  },

  async 'leaving asks first only when there is unsaved input'(user) {
    await user.starts(company());
    await steps.opensHolderForm(user);
    await user.taps('Back');
    await user.taps('Add shareholder');
    await user.types('Name', 'C');
    await user.taps('Back');
    await user.taps('Discard');
    await user.seesTitles(['A', 'B']);
  },

  async 'the detail tells the whole history of someone who left and came back'(user) {
    const entries = [
      issue('2014-01-01', 'A', 600),
      transfer('2016-01-01', 'A', 'B', 600),
      transfer('2020-01-01', 'B', 'A', 300),
      buyback('2021-01-01', 'B', 300),
    ];
    const distributions = [
      distributionOf('d1', '2015-01-01', [['A', 600, 1050]]),
      distributionOf('d2', '2022-01-01', [['A', 300, 2025]]),
      distributionOf('d3', '2023-01-01', [['A', 300, 700]], {
        currency: 'JPY',
        currencyDecimals: 0,
        pool: '700',
      }),
    ];
    await user.starts(
      company({
        capital: { parValue: '0.0001' },
        entries,
        distributions,
        settlements: distributions.map((each) => paymentOf(each, each.recordDate)),
      }),
    );
    await user.tapsRow('A');
    await user.seesFacts({ Shares: '300', Ownership: '100.0000%' });
    await user.sees('RN-1 · Joined Jan 1, 2014, and again Jan 1, 2020');
    await user.seesRows([
      'Transfer from B | Jan 1, 2020 | +300 | 300 held',
      'Transfer to B | Jan 1, 2016 | −600 | 0 held',
      'Issue | Jan 1, 2014 | +600 | 600 held',
    ]);
    await user.taps('Details');
    await user.seesFacts({ 'Nominal value': 'USD 0.03' });
    await user.taps('Dividends');
    await user.seesFacts({ 'Total paid': 'JPY 700 and USD 30.75' });
    await user.seesRows([
      'Jan 1, 2023 | 300 shares | JPY 700 | Paid Jan 1, 2023',
      'Jan 1, 2022 | 300 shares | USD 20.25 | Paid Jan 1, 2022',
      'Jan 1, 2015 | 600 shares | USD 10.50 | Paid Jan 1, 2015',
    ]);
    await user.taps('Back');
    await steps.opensHolder(user, 'B');
    await user.sees('RN-2 · Joined Jan 1, 2016, left Jan 1, 2021');
  },

  async 'the detail starts each kind of entry with the holder filled in'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 10)] }));
    await user.tapsRow('A');
    for (const [type, party] of Object.entries({ Issue: 'To', Transfer: 'From', Buyback: 'From' })) {
      await user.taps(type);
      await user.seesChosen(type);
      await user.seesControl(`${party}: A · RN-1`);
      await user.taps('Back');
    }
  },

  async 'a holder is deleted, archived or neither, as their history allows'(user) {
    const entries = [issue('2024-01-01', 'A', 10), transfer('2024-02-01', 'A', 'B', 10)];
    await user.starts(company({ holders: ['A', 'B', 'C'], entries }));
    await steps.opensHolder(user, 'B');
    await steps.tapsMore(user, 'Archive');
    await user.sees('B holds 10 shares, and so cannot be archived. Record a transfer or a buyback first.');
    await user.taps('Back');
    await user.tapsRow('C');
    await steps.tapsMore(user, 'Delete shareholder');
    await user.taps('Delete');
    await user.seesTitles(['A', 'B']);
    await user.tapsRow('A');
    await user.taps('More');
    await user.missesControl('Delete shareholder');
    await user.taps('Archive');
    await user.sees(/· Archived$/);
    await steps.tapsMore(user, 'Unarchive');
    await user.missesText(/· Archived$/);
  },

  async 'an archived holder can be picked only for an entry that names them, and never ends up with shares'(
    user,
  ) {
    const entries = [issue('2024-01-01', 'A', 10), transfer('2024-02-01', 'A', 'B', 10)];
    await user.starts(company({ holders: [{ name: 'A', archived: true }, 'B'], entries }));
    await steps.editsEntry(user, 'Issue', 'A');
    await user.taps(/^To: /);
    await user.seesTitles(['A', 'B']);
    await user.tapsRow('A');
    await user.types('Quantity', '11');
    await user.taps('Save');
    await user.sees('This change leaves A, who is archived, with 1 share. Unarchive them first.');
  },

  async 'the picker searches, shows balances on the entry’s date, and adds a holder on the way'(user) {
    await user.starts(MEMBERS);
    await steps.beginsEntry(user, 'Transfer', { date: '2024-03-01', quantity: '4' });
    await user.taps(/^From: /);
    await user.seesRows([
      'bob Stone | RN-4 | No shares',
      'Jörg Müller | RN-2 | No shares',
      'Zoë Adams | RN-1 | 10 | shares',
    ]);
    await user.types(SEARCH, 'adams zoe');
    await user.seesTitles(['Zoë Adams']);
    await user.tapsRow('Zoë Adams');
    await user.taps(/^To: /);
    await user.taps('New shareholder');
    await steps.fillsHolder(user, 'Newcomer', 'RN-5');
    await user.taps('Save');
    await user.seesControl('To: Newcomer · RN-5');
    await user.taps('Save');
    await user.sees('Transfer from Zoë Adams');
    user.expect((await user.stored('transactions'))[1]).toMatchObject({ date: '2024-03-01', quantity: 4 });
  },

  async 'a rename shows everywhere but in saved distributions'(user) {
    const distributions = [distributionOf('d', '2024-05-01', [['A', 10, 100]])];
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 10)], distributions }));
    await user.opensTab('Ledger');
    await steps.opensHolder(user, 'A');
    await user.taps('Edit');
    await user.types('Name', 'Zed');
    await user.taps('Save');
    await user.sees('Zed');
    await user.taps('Back');
    await user.seesTitles(['B', 'Zed']);
    await steps.seesRegister(user, {}, ['Zed | RN-1 | 10 | 100.0000%']);
    await user.opensTab('Ledger');
    await user.seesRows(['Zed | Issue | 10 | Jan 1, 2024']);
    await user.opensTab('Dividends');
    await user.tapsRow('May 1, 2024');
    await user.seesTitles(['May 1, 2024', 'A', 'Total']);
  },
});

import { journeys } from '#user';

import { company, distributionOf, issue } from '../samples';
import * as steps from '../steps';

const holders = ['Ann', 'Bob', 'Cy'];
const ISSUED = [issue('2024-01-01', 'Ann', 600), issue('2024-01-01', 'Bob', 400)];
const LINES = [
  ['Ann', 600, 120_000],
  ['Bob', 400, 80_000],
];

const withForgottenIssue = (more) =>
  company({
    holders,
    entries: [...ISSUED, issue('2024-02-01', 'Cy', 250)],
    distributions: [distributionOf('d', '2024-12-31', LINES, { declaredAs: 'rate', rate: '2', ...more })],
  });

journeys({
  async 'a rate is shown as declared, pays exact amounts exactly, and is how the next form opens'(user) {
    await user.starts(company({ entries: [issue('2024-01-01', 'A', 1000), issue('2024-01-01', 'B', 1)] }));
    await steps.previews(user, '');
    await user.taps('Use a rate per share');
    await user.types('Rate per share', '0.0375');
    await user.sees('1,001 shares outstanding · declared at USD 0.0375 per share');
    await user.taps('Confirm');
    await user.tapsRow('2 recipients');
    await user.seesRows([
      '2026-06-15 | 2 recipients | USD 37.53',
      'A | RN-1 | 1,000 shares · 99.9001% | USD 37.50',
      'B | RN-2 | 1 share · 0.0999% | USD 0.03',
      'Total | USD 37.53',
    ]);
    await user.tapsRow('A');
    await user.seesFacts({ 'Declared rate': 'USD 0.0375', '= Exactly': 'USD 37.50' });
    await user.taps('Back');
    await user.taps('New distribution');
    await user.seesValue('Rate per share', '');
  },

  async 'a dividend is settled in three taps, counts on that day, and the settlement can be removed'(user) {
    await user.starts(withForgottenIssue());
    await user.opensTab('Dividends');
    await user.sees('Still owed');
    await user.sees('USD 500.00 owed to 1 holder');
    await user.tapsRow('2 recipients');
    await user.taps('Settle');
    await user.taps('Save');
    await user.sees('Nothing owed');
    await user.missesText('Still owed');

    await steps.opensHolder(user, 'Cy');
    await user.taps('Dividends, 1');
    await user.seesFacts({
      'Total paid': 'USD 500.00',
      'Paid in 2026': 'USD 500.00',
      'Paid in 2024': 'Nothing',
    });
    await user.tapsRow('2026-06-15');
    await user.taps('Remove this settlement');
    await user.taps('Remove');
    await user.sees('USD 500.00 owed to them');
    await user.taps('Back');
    await user.seesFacts({ 'Total paid': 'Nothing', 'Owed to them': 'USD 500.00' });
  },

  async 'a payment that bounced is owed, also in the statement, until that holder is settled'(user) {
    await user.starts(withForgottenIssue({ paymentDate: '2026-01-10' }));
    await user.opensTab('Dividends');
    await user.tapsRow('2 recipients');
    await user.tapsRow('Bob');
    await user.taps('Mark as returned');
    await user.types('Amount that came back', '800.01');
    await user.sees('They were paid only USD 800.00');
    await user.types('Amount that came back', '800');
    await user.taps('Save');
    await user.sees('USD 800.00 owed to them');
    await user.taps('Back');
    await user.opensTab('Register');
    await user.taps('Statement');
    await user.seesFacts({ 'Dividends paid': 'USD 1,200.00' });
    await user.sees('USD 1,300.00 owed to 2 holders');
    await user.taps('See what is owed');
    await user.tapsRow('Bob');
    await user.taps('Settle');
    await user.taps('Waived');
    await user.taps('Save');
    await user.seesFacts({ Paid: 'USD 0.00', Waived: 'USD 800.00' });
    await user.taps('Back');
    await user.seesRows(['Cy | RN-3 | Record date 2024-12-31 | USD 500.00 | owed to them']);
  },

  async 'a payable dividend whose holdings changed is declared again'(user) {
    await user.starts(withForgottenIssue({ paymentDate: '2026-07-01' }));
    await user.opensTab('Dividends');
    await user.tapsRow('Payable on 2026-07-01');
    await user.sees('Should be USD 500.00, on 250 shares.');
    await user.missesText(/owed|paid/i);
    await user.taps('Declare again');
    await user.taps('Declare');
    await user.sees('Declared again: USD 2,500.00 to 3 recipients');
    await user.seesRows(['2024-12-31 | 3 recipients | Payable on 2026-07-01 | USD 2,500.00']);
  },

  async 'a dividend that was saved without its basis claims no amount until the user says which it was'(
    user,
  ) {
    await user.starts(withForgottenIssue({ declaredAs: undefined, rate: undefined }));
    await user.opensTab('Dividends');
    await user.tapsRow('2 recipients');
    await user.sees(/whether it was declared as a pool or as a rate/);
    await user.sees('Something may be owed');
    await user.missesText(/owed (to|by)/);
    await user.taps('It was a pool');
    await user.sees('USD 240.00 owed by them');
    await user.taps('Edit');
    await user.types('Rate per share', '2');
    await user.taps('Save');
    await user.sees('USD 500.00 owed to 1 holder');
    await user.missesText(/owed by/);
  },

  async 'the note and the payment date are corrected, and logged'(user) {
    await user.starts(withForgottenIssue());
    await user.opensTab('Dividends');
    await user.tapsRow('2 recipients');
    await user.taps('Edit');
    await user.picksDate('Payment date', '2025-01-15');
    await user.types('Note', 'Final');
    await user.taps('Save');
    await user.sees('Paid on 2025-01-15');
    await user.opensTab('Ledger');
    await user.taps('Corrections');
    await user.sees('Payment date (none) → 2025-01-15');
    await user.sees('Note added: “Final”');
  },
});

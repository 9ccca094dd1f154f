import { buyback, company, distributionOf, issue, transfer } from './samples';

const [ADA, JORG, HARBOUR, YOSHIDA, NOOR] = [
  'Ada Okafor',
  'Jörg Müller',
  'Harbour Trust',
  '吉田 太郎',
  'Noor Haddad',
];
const price = (pricePerShare) => ({ pricePerShare, priceCurrency: 'USD' });

/** A small company with some history, for pictures and layout tests. */
export const DEMO = company({
  capital: { companyName: 'Alder Mill Bakery Ltd' },
  holders: [{ name: ADA, email: 'ada@example.com' }, JORG, HARBOUR, YOSHIDA, NOOR],
  entries: [
    issue('2014-03-01', ADA, 6000, price('1')),
    issue('2014-03-01', JORG, 4000, price('1')),
    issue('2017-09-12', HARBOUR, 2500, price('4.2')),
    transfer('2019-05-20', ADA, NOOR, 500),
    transfer('2022-11-03', JORG, YOSHIDA, 1000, price('6.75')),
    buyback('2024-02-15', NOOR, 500, price('7.1')),
  ],
  distributions: [
    distributionOf('d1', '2025-12-31', [
      [ADA, 5500, 458334],
      [JORG, 3000, 250000],
      [HARBOUR, 2500, 208333],
      [YOSHIDA, 1000, 83333],
    ]),
  ],
});

const LONG = 'Wolfeschlegelsteinhausenbergerdorff & Daughters '.repeat(5).slice(0, 200).trim();
const ARABIC = 'محمد بن سالم';
const MOST = Number.MAX_SAFE_INTEGER;

/** The longest names and the largest figures that the limits allow. */
export const EXTREME = company({
  capital: { companyName: LONG, authorizedCapital: '9007199344812983547409.91', parValue: '1000000.01' },
  holders: [
    { name: ADA, email: `${'a'.repeat(60)}@example.com`, notes: LONG },
    { name: LONG, registrationNumber: 'W'.repeat(64) },
    ARABIC,
    '𠮷田　太郎',
  ],
  entries: [
    issue('2014-03-01', ADA, MOST, price('1234567.0123456789')),
    transfer('2015-01-01', ADA, ARABIC, 120),
    transfer('2016-01-01', ADA, LONG, 3),
  ],
  distributions: [distributionOf('d1', '2025-12-31', [[ADA, MOST, MOST]], { pool: '90071992547409.91' })],
});

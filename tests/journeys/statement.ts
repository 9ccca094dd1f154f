import { journeys } from '#user';

import { buyback, company, distributionOf, issue, transfer } from '../samples';

const YEARS = company({
  holders: ['Ann', 'Bob', 'Cy', 'Di'],
  entries: [
    issue('2020-01-01', 'Ann', 600),
    issue('2020-01-01', 'Bob', 300),
    issue('2020-01-01', 'Di', 100),
    transfer('2025-01-01', 'Bob', 'Cy', 200),
    issue('2025-07-01', 'Ann', 200),
    buyback('2025-12-31', 'Bob', 100),
    issue('2026-01-01', 'Cy', 50),
  ],
  distributions: [
    distributionOf(
      'd1',
      '2024-12-31',
      [
        ['Ann', 600, 6000],
        ['Bob', 300, 3000],
        ['Di', 100, 1000],
      ],
      { paymentDate: '2025-01-15' },
    ),
    distributionOf(
      'd2',
      '2025-12-31',
      [
        ['Ann', 800, 800],
        ['Cy', 200, 200],
        ['Di', 100, 100],
      ],
      { currency: 'EUR' },
    ),
    distributionOf(
      'd3',
      '2025-12-31',
      [
        ['Ann', 800, 8],
        ['Cy', 200, 2],
        ['Di', 100, 1],
      ],
      { paymentDate: '2026-09-01' },
    ),
  ],
});

journeys({
  async 'last year’s statement is two taps from Register, and counts dividends when they were paid'(user) {
    await user.starts(YEARS);
    await user.taps('Statement');
    await user.seesChosen('This year');
    await user.seesFacts({ Issued: '50', 'Dividends paid': 'None' });
    await user.taps('Last year');
    await user.seesFacts({
      'Outstanding at the start': '1,000',
      Issued: '200',
      'Bought back': '100',
      'Outstanding at the end': '1,100',
      'Holders at the start': '3',
      'Holders at the end': '3',
      'Dividends paid': 'USD 100.00\nEUR 11.00',
    });
    await user.seesRows([
      'Ann | RN-1 | Opening 600 | In 200 · Out 0 | Paid in: 1 issue with no price | Dividends USD 60.00 | Dividends EUR 8.00 | Closing 800 | 72.7273%',
      'Bob | RN-2 · Left | Opening 300 | In 0 · Out 300 | Paid out: 1 buyback with no price | Dividends USD 30.00 | Closing 0 | 0.0000%',
      'Cy | RN-3 · Joined | Opening 0 | In 200 · Out 0 | Dividends EUR 2.00 | Closing 200 | 18.1818%',
      'Di | RN-4 | Opening 100 | In 0 · Out 0 | Dividends USD 10.00 | Dividends EUR 1.00 | Closing 100 | 9.0909%',
    ]);
  },

  async 'a statement narrows to those who changed, and to a search'(user) {
    await user.starts(YEARS);
    await user.taps('Statement');
    await user.taps('Changed, 1');
    await user.seesTitles(['Cy']);
    await user.types('Search the statement', 'rn4');
    await user.sees('No one matches');
    await user.taps('All holders, 3');
    await user.seesTitles(['Di']);
    await user.sees('From 2026-01-01 to 2026-06-15');
  },

  async 'a statement takes any two dates, in their order'(user) {
    await user.starts(YEARS);
    await user.taps('Statement');
    await user.picksDate('Last day', '2026-12-31');
    await user.seesFacts({ 'Dividends paid': 'None', 'Dividends payable at the end': 'USD 0.11' });
    await user.picksDate('Last day', '2019-12-31');
    await user.sees('The period cannot end before it starts');
    await user.seesRows([]);
    await user.picksDate('First day', '2019-01-01');
    await user.sees('No one held shares in this period');
  },
});

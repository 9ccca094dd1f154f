// What the tests of dividends and of the statement share.
import * as service from '@/services/register';
import { finished } from '@/services/rules';

export const TODAY = '2026-06-15';

export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const reviewsOf = (state) => finished(service.reviewing(state));

export const accountsIn = (review) => [...service.accountsOf(review).values()];

export const statementOf = (state, from, to) => service.statementFor(state, { from, to }, reviewsOf(state));

export const declare = (state, { recordDate = '2024-12-31', paymentDate, ...terms }) =>
  service.confirmDistribution(
    service.previewDistribution(state, { recordDate, ...terms }),
    'Final',
    paymentDate,
  );

export const issueTo = (id, quantity, date = '2024-01-01') =>
  service.addEntry({ type: 'issue', date, toShareholderId: id, quantity });

import {
  authorizedBy,
  capitalOn,
  formatCount,
  formatMoney,
  periodsOf,
  type CapitalAlteration,
  type CapitalProfile,
  type CapitalTerms,
} from '@/services/rules';

import {
  changesBetween,
  describeChange,
  type LogEntryParts,
  type LoggedField,
  type WordingContext,
} from '../base/fields';
import { describeCapitalDays } from './wording';

const NAME_FIELD = { companyName: { label: 'Company name' } };

const FIGURE_FIELDS: Record<keyof CapitalTerms | 'shares', LoggedField<CapitalTerms>> = {
  currency: { label: 'Currency', show: ({ currency }) => currency },
  authorizedCapital: {
    label: 'Authorized capital',
    show: (terms, { marks }) => formatMoney(terms.authorizedCapital, terms.currency, marks),
  },
  parValue: {
    label: 'Par value per share',
    show: (terms, { marks }) => formatMoney(terms.parValue, terms.currency, marks),
  },
  shares: {
    label: 'Authorized shares',
    show: (terms, { marks }) => formatCount(authorizedBy(terms)!, marks),
  },
};

/** Names each run of days whose capital changed, with the figures that did. */
export function describeCapitalChange(item: CapitalAlteration, context: WordingContext): LogEntryParts {
  const periods = [...periodsOf(item.before), ...periodsOf(item.after)];
  const starts = [...new Set(periods.map(({ from }) => from))].sort();
  const remarks = starts.flatMap((from, index) => {
    const edit = { before: capitalOn(item.before, from), after: capitalOn(item.after, from) };
    const changes = changesBetween(FIGURE_FIELDS, edit, context).map(describeChange);
    const days = starts.length > 1 && `${describeCapitalDays(from, starts[index + 1], context.marks)}:`;
    return changes.length > 0 ? [days, ...changes] : [];
  });
  const changes = changesBetween<Pick<CapitalProfile, 'companyName'>>(NAME_FIELD, item, context);
  return { title: 'Capital edited', remarks, changes };
}

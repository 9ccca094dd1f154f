import {
  authorizedBy,
  formatCount,
  formatMoney,
  type CapitalAlteration,
  type CapitalProfile,
} from '@/services/rules';

import {
  changesBetween,
  NOT_LOGGED,
  type FieldTable,
  type LogEntryParts,
  type LoggedField,
  type WordingContext,
} from '../base/fields';
import { describeCapital } from './wording';

const asMoney =
  (name: 'authorizedCapital' | 'parValue') =>
  (capital: CapitalProfile, { marks }: WordingContext): string =>
    formatMoney(capital[name], capital.currency, marks);

export const CAPITAL_FIELDS: FieldTable<CapitalProfile> & { shares: LoggedField<CapitalProfile> } = {
  id: NOT_LOGGED,
  companyName: { label: 'Company name' },
  currency: { label: 'Currency', show: ({ currency }) => currency },
  authorizedCapital: { label: 'Authorized capital', show: asMoney('authorizedCapital') },
  parValue: { label: 'Par value per share', show: asMoney('parValue') },
  shares: {
    label: 'Authorized shares',
    show: (capital, { marks }) => formatCount(authorizedBy(capital) ?? 0, marks),
  },
  earlier: {
    label: 'Earlier capitals',
    show: ({ earlier }, { marks }) =>
      earlier?.map((each) => `${describeCapital(each, marks)} before ${each.replacedOn}`).join('; '),
  },
  statementPeriod: NOT_LOGGED,
  updatedAt: NOT_LOGGED,
};

export const describeCapitalChange = (item: CapitalAlteration, context: WordingContext): LogEntryParts => ({
  title: 'Capital edited',
  changes: changesBetween(CAPITAL_FIELDS, item, context),
});

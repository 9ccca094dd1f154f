import { authorizedShares, readCompanyName, readCurrency, readFields, type Readers } from '@/services/rules';

import { refuse, refuseField, type Command } from '../command';
import { changedFields } from '../corrections/difference';

export type CapitalDetails = {
  companyName?: string;
  currency: string;
  authorizedCapital: string;
  parValue: string;
};

const nameReaders: Readers<{ companyName?: string; currency: string }> = {
  companyName: readCompanyName,
  currency: readCurrency,
};

export function saveCapital({
  companyName = '',
  currency,
  authorizedCapital,
  parValue,
}: CapitalDetails): Command {
  return (state, { now }) => {
    const names = readFields(nameReaders, { companyName, currency });
    if (!names.ok) return refuseField(names.field, names);
    // Issued shares only grow along the ledger, so a limit that covers the total covers every step.
    const { issued } = state.position;
    const limit = authorizedShares(authorizedCapital, parValue, issued);
    if (!limit.ok) return refuse(limit.fault);

    const capital = {
      id: 'main' as const,
      ...names.value,
      authorizedCapital,
      parValue,
      updatedAt: now().toISOString(),
    };
    if (state.capital && changedFields(state.capital, capital).length === 0) {
      return { ok: true, state, recordId: capital.id };
    }
    const position = { ...state.position, unissued: limit.shares - issued };
    const next = { ...state, capital, authorized: limit.shares, position };
    return { ok: true, state: next, recordId: capital.id };
  };
}

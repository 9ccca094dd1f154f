import { useMemo, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { today } from '@/hooks/base/useToday';
import { useRecordForm, type RecordForm } from '@/hooks/form/useRecordForm';
import type { ScreenProps } from '@/navigation/routes';
import {
  allot,
  capTable,
  currenciesUsed,
  describeArchived,
  describeEarlierBatch,
  describeEmptyAllotment,
  describeRefusal,
  describeTouched,
  hasLedgerGap,
  issueToAll,
  positionOn,
  type Allotment,
  type Holding,
  type IssueTerms,
  type Offer,
} from '@/services/register';
import {
  accept,
  capitalOn,
  formatDate,
  readDate,
  readIssueDate,
  readNotes,
  readPrice,
  readQuantity,
  type Ratio,
  type Texts,
} from '@/services/rules';

type Details = Ratio & IssueTerms;

export type IssueToAllForm = {
  form: RecordForm<Details>;
  currency: string;
  /** Those who held shares on the record date. */
  holdings: readonly Holding[];
  allotment?: Allotment;
  obstacle?: string;
  notices: string[];
  lower(holderId: string, shares: number): void;
  confirm(): void;
};

const NONE_LOWERED: Offer['lowerings'] = new Map();
const NO_ONE: readonly Holding[] = [];

export function useIssueToAllForm({ route }: ScreenProps<'IssueToAll'>): IssueToAllForm {
  const state = useRegisterState();
  const currencyIn = ({ issueDate, recordDate }: Texts<Details>): string =>
    capitalOn(state.capital!, issueDate || recordDate || today()).currency;
  const { marks, countOf } = useFigures();
  const currencies = useMemo(() => currenciesUsed(state), [state]);
  const firstDate = route.params?.date || today();
  const form = useRecordForm<Details>(
    { newShares: '', perHeld: '', recordDate: firstDate, issueDate: '', price: '', reference: '' },
    {
      newShares: (text) => readQuantity(text, marks),
      perHeld: (text) => readQuantity(text, marks),
      recordDate: (text) => readDate(text, today()),
      issueDate: (text, { recordDate }) => readIssueDate(text || recordDate, recordDate, today()),
      price: (text, texts) =>
        text.trim() ? readPrice(text, currencyIn(texts), currencies, marks) : accept(undefined),
      reference: readNotes,
    },
  );

  const [newShares, perHeld] = [form.understood('newShares'), form.understood('perHeld')];
  const [recordDate, issueDate] = [form.understood('recordDate'), form.understood('issueDate')];
  // What was typed for a holder belongs to the entitlement that it lowered.
  const terms = `${newShares} ${perHeld} ${recordDate}`;
  const [typed, setTyped] = useState({ terms, lowerings: NONE_LOWERED });
  if (typed.terms !== terms) setTyped({ terms, lowerings: NONE_LOWERED });
  const { lowerings } = typed;
  const holdings = useMemo(
    () => (recordDate ? capTable(state, positionOn(state, recordDate)) : NO_ONE),
    [state, recordDate],
  );
  const { allotment, obstacle } = useMemo((): Pick<IssueToAllForm, 'allotment' | 'obstacle'> => {
    if (hasLedgerGap(state))
      return { obstacle: describeRefusal({ rule: 'ledger-incomplete' }, state, marks) };
    if (!recordDate) return {};
    if (holdings.length === 0)
      return { obstacle: `No shares were outstanding on ${formatDate(recordDate, marks)}.` };
    if (!newShares || !perHeld) return {};
    const allotted = allot(holdings, { ratio: { newShares, perHeld }, lowerings });
    return { allotment: allotted, obstacle: describeEmptyAllotment(allotted) };
  }, [state, recordDate, holdings, newShares, perHeld, lowerings, marks]);

  const notices = useMemo(() => {
    if (!allotment) return [];
    // One entry stands for them all, since they share their date.
    const toShareholderId = allotment.holdings[0].holder.id;
    const added = issueDate ? [{ date: issueDate, toShareholderId, quantity: allotment.total }] : [];
    return [
      describeArchived(allotment, state, marks),
      issueDate && describeEarlierBatch(state, issueDate, marks),
      describeTouched(state, [], added, marks),
    ];
  }, [state, allotment, issueDate, marks]);

  function confirm(): void {
    // If a keystroke got in before the preview was redrawn, the tap was not meant for these figures.
    const isPreviewed = (details: Details): boolean =>
      details.newShares === newShares && details.perHeld === perHeld && details.recordDate === recordDate;
    const success = (): string =>
      `Saved: ${countOf(allotment!.total, 'share')} issued to ${countOf(allotment!.recipients, 'holder')} on ${formatDate(issueDate!, marks)}`;
    form.submit(
      (details) => (allotment && isPreviewed(details) ? issueToAll(allotment, details) : undefined),
      { success },
    );
  }

  return {
    form,
    currency: currencyIn(form.texts),
    holdings,
    allotment,
    obstacle,
    notices: notices.filter((notice) => notice !== undefined),
    lower: (id, shares) => setTyped({ terms, lowerings: new Map(lowerings).set(id, shares) }),
    confirm,
  };
}

import { useEffect, useMemo, useRef, useState } from 'react';

import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import type { ScreenProps } from '@/navigation/routes';
import {
  capTable,
  currenciesUsed,
  describeTouched,
  earliestDistributionsFirst,
  positionOn,
  type Holding,
} from '@/services/register';
import {
  allot,
  describeArchived,
  describeEarlierBatch,
  issueToAll,
  obstacleTo,
  type Allotment,
  type IssueTerms,
  type Obstacle,
  type Offer,
} from '@/services/register/entitlements';
import {
  accept,
  readDate,
  readIssueDate,
  readNotes,
  readPrice,
  readQuantity,
  type Ratio,
} from '@/services/rules';

import { useFigures } from './useFigures';
import { useRecordForm, type RecordForm } from './useRecordForm';
import { today } from './useToday';

type Details = Ratio & IssueTerms & { recordDate: string };

export type IssueToAllForm = {
  form: RecordForm<Details>;
  currency: string;
  /** Those who held shares on the record date. */
  holdings: readonly Holding[];
  allotment?: Allotment;
  obstacle?: Obstacle;
  notices: string[];
  outstanding: number;
  /** Without a text, the holder gets their whole entitlement again. */
  lower(holderId: string, text?: string): void;
  confirm(): void;
};

const NO_ONE: readonly Holding[] = [];

export function useIssueToAllForm({ navigation, route }: ScreenProps<'IssueToAll'>): IssueToAllForm {
  const current = useRegisterState();
  // As the screen slides away, it must not preview a second issue on top of the one just saved.
  const [savedFrom, setSavedFrom] = useState<typeof current>();
  const state = savedFrom ?? current;
  const { currency } = state.capital!;
  const { marks, countOf } = useFigures();
  const firstDate = route.params?.date || today();
  const form = useRecordForm<Details>(
    {
      newShares: '',
      perHeld: '',
      recordDate: firstDate,
      issueDate: firstDate,
      price: '',
      reference: '',
    },
    {
      newShares: (text) => readQuantity(text, marks),
      perHeld: (text) => readQuantity(text, marks),
      recordDate: (text) => readDate(text, today()),
      issueDate: (text, { recordDate }) => readIssueDate(text, recordDate, today()),
      price: (text) =>
        text.trim() ? readPrice(text, currency, currenciesUsed(state), marks) : accept(undefined),
      reference: readNotes,
    },
  );
  const [lowerings, setLowerings] = useState<Offer['lowerings']>(new Map());

  // The issue date follows the record date until it is set apart.
  const { set, texts } = form;
  const followed = useRef(firstDate);
  useEffect(() => {
    if (followed.current === texts.recordDate) return;
    if (texts.issueDate === followed.current) set('issueDate', texts.recordDate);
    followed.current = texts.recordDate;
  }, [set, texts.recordDate, texts.issueDate]);

  const [newShares, perHeld] = [form.understood('newShares'), form.understood('perHeld')];
  const [recordDate, issueDate] = [form.understood('recordDate'), form.understood('issueDate')];
  const holdings = useMemo(
    () => (recordDate ? capTable(state, positionOn(state, recordDate)) : NO_ONE),
    [state, recordDate],
  );
  const { allotment, obstacle } = useMemo((): Pick<IssueToAllForm, 'allotment' | 'obstacle'> => {
    if (!recordDate) return {};
    if (holdings.length === 0) return { obstacle: { text: `No shares were outstanding on ${recordDate}.` } };
    if (!newShares || !perHeld) return {};
    const allotted = allot(holdings, { ratio: { newShares, perHeld }, lowerings, marks });
    return { allotment: allotted, obstacle: obstacleTo(allotted, state, marks) };
  }, [state, recordDate, holdings, newShares, perHeld, lowerings, marks]);

  const ledgerNotices = useMemo(() => {
    if (!issueDate) return [];
    const touched = earliestDistributionsFirst(state.distributions).filter(
      (distribution) => distribution.recordDate >= issueDate,
    );
    return [describeEarlierBatch(state, issueDate, marks), describeTouched(touched, marks)];
  }, [state, issueDate, marks]);

  function lower(holderId: string, text?: string): void {
    setLowerings((earlier) => {
      const next = new Map(earlier);
      if (text === undefined) next.delete(holderId);
      else next.set(holderId, text);
      return next;
    });
  }

  function confirm(): void {
    // If a keystroke got in before the preview was redrawn, the tap was not meant for these figures.
    const isPreviewed = (details: Details): boolean =>
      details.newShares === newShares && details.perHeld === perHeld && details.recordDate === recordDate;
    form.submit(
      (details) => (allotment && isPreviewed(details) ? issueToAll(allotment, details) : undefined),
      {
        onDone() {
          const { total, recipients } = allotment!;
          setSavedFrom(state);
          form.leave(navigation.goBack);
          showSuccess(
            `Saved: ${countOf(total, 'share')} issued to ${countOf(recipients, 'holder')} on ${issueDate}`,
          );
        },
      },
    );
  }

  const notices =
    allotment && !form.status.busy ? [describeArchived(allotment, state, marks), ...ledgerNotices] : [];
  return {
    form,
    currency,
    holdings,
    allotment,
    obstacle,
    outstanding: state.position.outstanding,
    notices: notices.filter((notice) => notice !== undefined),
    lower,
    confirm,
  };
}

// Every record that survived, in full, and no figure that is worked out from them.
import {
  formatDate,
  formatMinor,
  formatMoney,
  type Distribution,
  type Marks,
  type ShareTransaction,
} from '@/services/rules';

import { recordsOf, type RegisterState } from '../base/state';
import type { Notation } from '../base/wording';
import { describePeriods } from '../capital/wording';
import { describeCorrection } from '../corrections/words';
import { accountsOf, recordsOn } from '../dividends/accounts';
import { payeeOf } from '../dividends/payouts';
import { SETTLEMENT_NOUNS } from '../dividends/wording';
import { nameAndNumber } from '../holders/wording';
import { describeEntry, describePrice } from '../ledger/wording';

export type SurvivorList = 'shareholders' | 'transactions' | 'distributions' | 'capital' | 'corrections';

/** A row is worded only when it comes into view. */
type Survivor = Readonly<{
  key: string;
  describe(): { title: string; lines: (string | false | undefined)[]; figure?: string };
}>;

const survivorsOf = <Item extends { id: string }>(
  records: readonly Item[],
  describe: (record: Item) => ReturnType<Survivor['describe']>,
): Survivor[] => records.map((record) => ({ key: record.id, describe: () => describe(record) }));

function dividendRows(state: RegisterState, distribution: Distribution, marks: Marks): Survivor[] {
  const head = survivorsOf([distribution], ({ recordDate, pool, currency, note }) => ({
    title: `Dividend of ${formatDate(recordDate, marks)}`,
    lines: [note],
    figure: formatMoney(pool, currency, marks),
  }));
  const books = { distribution, records: recordsOn(state, distribution), holders: [], dues: new Map() };
  const money = (minor: number): string => formatMinor(Math.abs(minor), distribution, marks);
  const rows = distribution.lines.map((line): Survivor => ({
    key: `${distribution.id}/${line.shareholderId}`,
    describe: () => ({
      title: nameAndNumber(payeeOf(line)),
      lines: accountsOf(books, [line.shareholderId])
        .get(line.shareholderId)!
        .items.map(
          ({ kind, amountMinor, settlement }) =>
            `${SETTLEMENT_NOUNS[kind]} of ${money(amountMinor)} on ${formatDate(settlement.date, marks)}`,
        ),
      figure: money(line.amountMinor),
    }),
  }));
  return head.concat(rows);
}

/** Holders by name, and the rest newest first. */
export function listSurvivors(state: RegisterState, list: SurvivorList, notation: Notation): Survivor[] {
  const { marks, moment } = notation;
  switch (list) {
    case 'shareholders':
      return survivorsOf(state.shareholders, (holder) => ({
        title: nameAndNumber(holder),
        lines: [
          !!holder.formerNames?.length && `Formerly ${holder.formerNames.join(', ')}`,
          holder.email,
          holder.address,
          holder.notes,
          holder.archived && 'Archived',
        ],
      }));
    case 'transactions':
      return survivorsOf(state.transactions.concat(state.waiting).reverse(), (entry) => ({
        title: formatDate(entry.date, marks),
        lines: describeEntryInFull(state, entry, marks),
      }));
    case 'distributions':
      return [...state.distributions]
        .reverse()
        .flatMap((distribution) => dividendRows(state, distribution, marks));
    case 'capital':
      return survivorsOf(recordsOf(state, 'capital'), (capital) => ({
        title: capital.companyName ?? 'The company',
        lines: describePeriods(capital, [], marks).map(({ days, figures }) => `${days}: ${figures}`),
      }));
    case 'corrections':
      return survivorsOf([...state.corrections].reverse(), (item) => {
        const { title, subject, lines } = describeCorrection(item, state, notation);
        return {
          title,
          lines: [subject, ...lines, moment(item.at), item.reason && `Reason: ${item.reason}`],
        };
      });
  }
}

export const describeEntryInFull = (state: RegisterState, entry: ShareTransaction, marks: Marks): string[] =>
  [describeEntry(state, entry, marks), describePrice(entry, marks), entry.reference].flatMap(
    (line) => line || [],
  );

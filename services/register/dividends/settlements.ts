// Recording and removing settlements.
import {
  compareText,
  finished,
  inOrder,
  readDate,
  readFields,
  readNotes,
  rejectAtOnce,
  without,
  type Distribution,
  type HolderIdentity,
  type Readers,
  type Settlement,
} from '@/services/rules';

import { refuse, refuseField, type Change, type Command, type Refused } from '../base/command';
import type { Holders, RegisterState } from '../base/state';
import { currentIdOf, holderById } from '../holders/directory';
import { onDistribution } from './commands';
import { paymentDateOf } from './payments';
import { distributionById, payeeOf } from './payouts';
import { byHolder, statusOfLines, type PayoutStatus } from './reassess';
import { reviewing, settlementsOf, type Review } from './review';

export type SettlementDetails = { date: string; note?: string };

export const settlementReaders = (distribution: Distribution, today: string): Readers<SettlementDetails> => ({
  date(text) {
    const [date, earliest] = [readDate(text, today), paymentDateOf(distribution)];
    return date.ok && text < earliest
      ? rejectAtOnce(`The date cannot be before the payment date, ${earliest}`)
      : date;
  },
  note: readNotes,
});

/** A holder's part in a distribution, also where it is just as their line says. */
export const statusIn = (
  { statuses }: Review,
  distribution: Distribution,
  holders: Holders,
  id: string,
): PayoutStatus => statuses.get(id) ?? statusOfLines(id, byHolder(distribution.lines, holders).get(id));

/** Who a status is about. A deleted holder is known from their line or an earlier settlement. */
export const holderOfStatus = (
  state: RegisterState,
  { shareholderId: id, lines }: PayoutStatus,
): HolderIdentity =>
  holderById(state.shareholders, id) ??
  payeeOf(lines[0] ?? state.settlements.find((each) => each.shareholderId === id));

/** Accepts a state unless, for a holder whose settlements `changed`, more came back by some day than was paid. */
function withSettlements(
  state: RegisterState,
  distribution: Distribution,
  changed: readonly Settlement[],
): Change | Refused {
  const { shareholders } = state;
  const [lines, affected] = [byHolder(distribution.lines, shareholders), byHolder(changed, shareholders)];
  const paid = new Map<string, number>();
  for (const { shareholderId, kind, amountMinor, date } of inOrder(
    settlementsOf(state, distribution),
    (a, b) => compareText(a.date, b.date),
  )) {
    const id = currentIdOf(shareholders, shareholderId);
    if (kind === 'waived' || !affected.has(id)) continue;
    const total = (paid.get(id) ?? statusOfLines(id, lines.get(id)).paid) + amountMinor;
    if (total < 0) return refuse({ rule: 'returned-unpaid', date });
    paid.set(id, total);
  }
  return { ok: true, state, recordId: distribution.id };
}

type Amount = Pick<Settlement, 'kind' | 'amountMinor'> & { status: PayoutStatus };

function record(
  distributionId: string,
  { date, note = '' }: SettlementDetails,
  amountsFor: (review: Review, distribution: Distribution, state: RegisterState) => Amount[],
): Command {
  return onDistribution(distributionId, (distribution) => (state, environment) => {
    const review = finished(reviewing(state, [distribution])).get(distribution);
    if (!review) return refuse({ rule: 'ledger-incomplete' });
    if (review.obstacle) return refuse({ rule: 'nothing-to-settle' });
    const details = readFields(settlementReaders(distribution, environment.today()), { date, note });
    if (!details.ok) return refuseField(details.field, details);

    const { currency, currencyDecimals } = distribution;
    const groupId = environment.newId();
    const shared = {
      distributionId,
      currency,
      currencyDecimals,
      ...details.value,
      groupId,
      createdAt: environment.now().toISOString(),
    };
    const added = amountsFor(review, distribution, state).map(({ status, kind, amountMinor }): Settlement => {
      const { id: shareholderId, name: nameAtTime, registrationNumber } = holderOfStatus(state, status);
      return {
        id: environment.newId(),
        shareholderId,
        nameAtTime,
        registrationNumberAtTime: registrationNumber,
        kind,
        shares: status.shares,
        amountMinor,
        ...shared,
      };
    });
    if (added.length === 0) return refuse({ rule: 'nothing-to-settle' });
    return withSettlements({ ...state, settlements: state.settlements.concat(added) }, distribution, added);
  });
}

/** Records all that is owed on a distribution, either way, or one holder's part, as paid or as waived. */
export function settle(
  distributionId: string,
  how: 'paid' | 'waived',
  details: SettlementDetails,
  shareholderId?: string,
): Command {
  return record(distributionId, details, ({ unsettled }) =>
    unsettled
      .filter((status) => !shareholderId || status.shareholderId === shareholderId)
      .map((status) => ({
        status,
        kind: how === 'paid' && status.owed < 0 ? 'returned' : how,
        amountMinor: status.owed,
      })),
  );
}

/** Records that a payment came back, so that it is owed again. No more can come back than was paid. */
export function markReturned(
  distributionId: string,
  shareholderId: string,
  amountMinor: number,
  details: SettlementDetails,
): Command {
  return record(distributionId, details, (review, distribution, { shareholders }) => {
    const status = statusIn(review, distribution, shareholders, shareholderId);
    return amountMinor > 0 && amountMinor <= status.paid
      ? [{ status, kind: 'returned', amountMinor: -amountMinor }]
      : [];
  });
}

export function removeSettlements(wrong: readonly Settlement[]): Command {
  return (state) => {
    const settlements = without(state.settlements, wrong);
    if (settlements.length === state.settlements.length) return refuse({ rule: 'not-found' });
    return withSettlements(
      { ...state, settlements },
      distributionById(state, wrong[0].distributionId)!,
      wrong,
    );
  };
}

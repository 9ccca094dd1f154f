import type { ReactElement } from 'react';

import { Row } from '@/components/base/Row';
import { SettlementRow } from '@/components/dividends/PayoutRow';
import { useFigures } from '@/hooks/base/useFigures';
import { useNotation } from '@/hooks/base/useNotation';
import {
  describeCorrection,
  describeParties,
  nameAndNumber,
  numberLabel,
  payeeOf,
  TYPE_LABELS,
  type RecoveredRecord,
  type RegisterState,
} from '@/services/register';

type Props = { record: RecoveredRecord; state: RegisterState; onToggle(distributionId: string): void };

/** A record in full, since there is no detail screen to open. */
export function RecoveredRow({ record, state, onToggle }: Props): ReactElement {
  const { count, countOf, minor, money } = useFigures();
  const notation = useNotation();

  switch (record.kind) {
    case 'holder': {
      const { name, registrationNumber, formerNames, email, address, notes, archived } = record.holder;
      const formerly = formerNames?.length ? `Formerly ${formerNames.join(', ')}` : undefined;
      const lines = [
        numberLabel(registrationNumber),
        formerly,
        email,
        address,
        notes,
        archived && 'Archived',
      ];
      return <Row title={name} lines={lines} />;
    }
    case 'entry': {
      const { entry, fails } = record;
      const price = entry.pricePerShare && `at ${money(entry.pricePerShare, entry.priceCurrency ?? '')}`;
      const lines = [
        describeParties(state, entry),
        entry.date,
        price,
        entry.reference,
        fails && 'No longer adds up',
      ];
      return <Row title={TYPE_LABELS[entry.type]} lines={lines} figure={count(entry.quantity)} />;
    }
    case 'distribution': {
      const { id, recordDate, paymentDate, lines, note, pool, currency } = record.distribution;
      return (
        <Row
          title={recordDate}
          lines={[countOf(lines.length, 'recipient'), paymentDate && `Payment date ${paymentDate}`, note]}
          figure={money(pool, currency)}
          expanded={record.isOpen}
          onPress={() => onToggle(id)}
        />
      );
    }
    case 'payout': {
      const { line, distribution } = record;
      const lines = [numberLabel(line.registrationNumberAtTime), countOf(line.shares, 'share')];
      return <Row title={line.nameAtTime} lines={lines} figure={minor(line.amountMinor, distribution)} />;
    }
    case 'settlement':
      return (
        <SettlementRow settlement={record.settlement} about={nameAndNumber(payeeOf(record.settlement))} />
      );
    case 'correction': {
      const { item } = record;
      const { title, subject, lines } = describeCorrection(item, state, notation);
      const reason = item.reason && `Reason: ${item.reason}`;
      return <Row title={title} lines={[subject, ...lines, notation.moment(item.at), reason]} />;
    }
  }
}

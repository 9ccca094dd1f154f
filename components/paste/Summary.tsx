import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Fact } from '@/components/base/Fact';
import { Notice } from '@/components/base/Notice';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { DateInput } from '@/components/form/DateInput';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useFigures } from '@/hooks/base/useFigures';
import type { PasteForm } from '@/hooks/paste/usePaste';
import {
  describeAuthorizedNeeded,
  describeOfferedNumbers,
  describePassedOver,
  type PastePlan,
} from '@/services/register';

const ORDERS = [
  { value: 'day', label: 'Day first' },
  { value: 'month', label: 'Month first' },
];
const OPENING_DATE = 'Date of the opening shares';

type Props = { plan: PastePlan; form: PasteForm; onOpenCapital(): void };

/** What stands in the way of a paste as a whole, and what it would add. */
export function Summary({ plan, form, onOpenCapital }: Props): ReactElement {
  const { count } = useFigures();
  const { dateOrder, paste } = plan;
  const order = dateOrder?.dayFirst === undefined ? '' : dateOrder.dayFirst ? 'day' : 'month';
  const needed = describeAuthorizedNeeded(plan);

  return (
    <>
      {plan.problems.map((problem) => (
        <Notice key={problem} tone="red" text={problem} />
      ))}
      {order !== '' && dateOrder?.state !== 'settled' && (
        <Segments
          label="Dates"
          showsLabel
          options={ORDERS}
          value={order}
          onChange={(value) => form.setDayFirst(value === 'day')}
        />
      )}
      {needed && (
        <Notice
          tone="red"
          text={needed}
          action={{ label: 'Open Capital Settings', onPress: onOpenCapital }}
        />
      )}
      {plan.cautions.map((caution) => (
        <Notice key={caution} tone="amber" text={caution} />
      ))}
      {plan.lines.length > 0 && (
        <Surface>
          <Fact label="New shareholders" value={count(plan.holders.length)} />
          <Fact label="New transactions" value={count(plan.entries.length)} />
          <Fact label="Shares issued" value={count(plan.issued)} />
          <Fact label="Outstanding afterwards" value={count(plan.outstandingAfter)} />
          <Fact label="Numbers offered" value={describeOfferedNumbers(plan)} />
          {plan.usesOpeningDate && (
            <FieldFrame label={OPENING_DATE} hint="For the rows that have no date">
              <DateInput
                label={OPENING_DATE}
                value={form.openingDate}
                today={paste.options.today}
                onChange={form.setOpeningDate}
              />
            </FieldFrame>
          )}
          {[
            ...(dateOrder?.state === 'settled'
              ? [
                  `Dates have the ${order} first, as ${dateOrder.example.cell} in row ${dateOrder.example.row} shows`,
                ]
              : []),
            ...describePassedOver(plan),
          ].map((sentence) => (
            <AppText key={sentence} kind="small" muted>
              {sentence}
            </AppText>
          ))}
        </Surface>
      )}
    </>
  );
}

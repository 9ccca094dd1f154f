import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Card';
import { Fact, TextFact } from '@/components/base/Fact';
import { Page } from '@/components/base/Page';
import { PutBack } from '@/components/corrections/PutBack';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useCommands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { ScreenProps } from '@/navigation/routes';
import { describeCorrection, recordOf } from '@/services/register';

export function CorrectionDetailScreen({ navigation, route }: ScreenProps<'CorrectionDetail'>): ReactElement {
  const state = useRegisterState();
  const notation = useFigures();
  const { run, refusal } = useCommands();
  // No item ever leaves the log.
  const item = state.corrections.findLast(({ id }) => id === route.params.id)!;
  const { entry, holder } = recordOf(state, item);
  const { title, subject, lines, details } = describeCorrection(item, state, notation);
  const open = entry
    ? { label: 'Open transaction', onPress: () => navigation.push('TransactionDetail', { id: entry.id }) }
    : holder && {
        label: 'Open shareholder',
        onPress: () => navigation.push('ShareholderDetail', { id: holder.id }),
      };

  return (
    <Page scrolls title="Correction" refusal={refusal}>
      <Surface>
        <AppText kind="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {subject && <AppText>{subject}</AppText>}
        {lines.map((line, index) => (
          <AppText key={index} kind="strong">
            {line}
          </AppText>
        ))}
        <Fact label="When" value={notation.moment(item.at)} />
        <TextFact label="Reason" text={item.reason} />
        {details.map(({ label, value, isText }) =>
          isText ? (
            <TextFact key={label} label={label} text={value} />
          ) : (
            <Fact key={label} label={label} value={value} />
          ),
        )}
      </Surface>
      <PutBack item={item} run={run} onDone={navigation.goBack} />
      {open && <Button look="quiet" {...open} />}
    </Page>
  );
}

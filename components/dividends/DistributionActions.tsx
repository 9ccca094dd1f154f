import type { ReactElement } from 'react';

import { Button, ButtonRow, IconButton } from '@/components/base/Button';
import { askTo } from '@/contexts/ConfirmContext';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import type { Commands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import type { TabProps } from '@/navigation/routes';
import {
  confirmAsPool,
  declareAgain,
  deleteDistribution,
  describeDistributionDeletion,
  isPayable,
  payoutSummaryOf,
  previewAgain,
  type PayoutSummary,
  type Review,
} from '@/services/register';
import type { Distribution } from '@/services/rules';
import { tones } from '@/theme';

type Props = TabProps & { distribution: Distribution; review?: Review; today: string; run: Commands['run'] };

export function DistributionActions({ distribution, review, today, run, navigation }: Props): ReactElement {
  const state = useRegisterState();
  const { marks, minor, countOf } = useFigures();
  const { id, recordDate, lines } = distribution;
  const payable = isPayable(distribution, today);
  const poolOf = (summary: PayoutSummary): string => minor(summary.poolMinor, summary);

  const edit = (): void => navigation.navigate('DistributionForm', { id });

  function redeclare(): void {
    const preview = previewAgain(state, distribution);
    const before = `${poolOf(payoutSummaryOf(distribution))} to ${countOf(lines.length, 'recipient')}`;
    const after = `${poolOf(preview)} to ${countOf(preview.holdings.length, 'recipient')}`;
    const text = `Before: ${before}\nAfter: ${after}\n\nThe ${distribution.rate ? 'rate' : 'pool'}, the dates and the note stay. New lines replace the saved ones.`;
    void run(() => declareAgain(id, preview), {
      ask: { title: 'Declare this dividend again?', text, takesReason: true, yes: 'Declare' },
      onDone: () => showSuccess(`Declared again: ${after}`),
    });
  }

  const remove = (): Promise<void> =>
    run(() => deleteDistribution(id), {
      ask: askTo('Delete', 'this distribution', describeDistributionDeletion(state, distribution, marks)),
      onDone: () =>
        showSuccess(`Deleted: ${poolOf(payoutSummaryOf(distribution))}, record date ${recordDate}`),
    });

  return (
    <ButtonRow>
      {review?.obstacle === 'unknown-basis' && (
        <>
          <Button label="It was a pool" onPress={() => run(() => confirmAsPool(id))} />
          <Button label="It was a rate" onPress={edit} />
        </>
      )}
      {payable && review?.isContradicted && !review.obstacle && (
        <Button label="Declare again" onPress={redeclare} />
      )}
      {!payable && !!review?.unsettled.length && (
        <Button label="Settle" onPress={() => navigation.navigate('Settle', { distributionId: id })} />
      )}
      <Button look="quiet" label="Edit" onPress={edit} />
      <IconButton label="Delete distribution" icon="trash-outline" color={tones.red.ink} onPress={remove} />
    </ButtonRow>
  );
}

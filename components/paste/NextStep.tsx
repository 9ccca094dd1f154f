import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button, ButtonRow } from '@/components/base/Button';
import { Spinner } from '@/components/base/Spinner';
import { useFigures } from '@/hooks/base/useFigures';
import type { PasteForm } from '@/hooks/paste/usePaste';
import { describeAdded, type PreviewItem } from '@/services/register';

type Props = { form: PasteForm; onOpen(item: PreviewItem): void };

/** The foot of the preview: the first thing that needs the user, and at last Confirm. */
export function NextStep({ form: { plan, progress, confirm, setDayFirst }, onOpen }: Props): ReactElement {
  const { countOf } = useFigures();
  const step = (status: string | ReactElement, label: string, onPress?: () => void): ReactElement => (
    <>
      {typeof status === 'string' ? (
        <AppText kind="small" muted role="status">
          {status}
        </AppText>
      ) : (
        status
      )}
      <Button label={label} disabled={!onPress} onPress={() => onPress?.()} />
    </>
  );
  if (!plan || progress !== undefined)
    return step(<Spinner label="Checking the rows…" progress={progress} />, 'Confirm');
  if (plan.canSave) return step(`Adds ${describeAdded(plan)}.`, 'Confirm', confirm);

  if (plan.dateOrder && plan.dateOrder.dayFirst === undefined) {
    return (
      <ButtonRow>
        <Button label="Day first" onPress={() => setDayFirst(true)} />
        <Button label="Month first" onPress={() => setDayFirst(false)} />
      </ButtonRow>
    );
  }
  const { problem } = plan.rows;
  if (problem.length > 0) {
    const label = `Mend row ${plan.lines[problem[0]].row.number}`;
    return step(`${countOf(problem.length, 'row')} to mend or leave out.`, label, () => onOpen(problem[0]));
  }
  const open = plan.parties.filter(({ ref }) => ref === undefined);
  if (open.length > 0)
    return step(`${countOf(open.length, 'name')} to choose for.`, 'Choose who it is', () => onOpen(open[0]));
  const isBlocked = plan.problems.length > 0 || plan.authorizedNeeded !== undefined;
  return step(
    isBlocked ? 'First settle what is in red at the top.' : 'There is nothing new to add.',
    'Confirm',
  );
}

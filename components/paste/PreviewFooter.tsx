import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Spinner } from '@/components/base/Spinner';
import { useFigures } from '@/hooks/base/useFigures';
import type { PasteForm } from '@/hooks/paste/usePaste';
import { describePasteChanges, type PastePlan } from '@/services/register';
import { isOpen } from '@/services/rules';

type Props = { form: PasteForm; onDone(): void };

export function PreviewFooter({ form: { plan, isWorking, confirm }, onDone }: Props): ReactElement {
  const { countOf } = useFigures();
  const ready = isWorking ? undefined : plan;

  function statusOf(shown: PastePlan): string {
    const open = shown.questions.filter(isOpen).length;
    if (open > 0) return `${countOf(open, 'question')} to answer, under Result.`;
    if (shown.canSave) return `Saves ${describePasteChanges(shown)}.`;
    return shown.isSettled ? 'There is nothing to save.' : 'First settle what is in red, under Result.';
  }

  return (
    <>
      {ready ? (
        <AppText kind="small" muted role="status">
          {statusOf(ready)}
        </AppText>
      ) : (
        <Spinner label="Checking the rows…" />
      )}
      {ready?.isSettled && !ready.canSave ? (
        <Button label="Close" onPress={onDone} />
      ) : (
        <Button label="Confirm" disabled={!ready?.canSave} onPress={confirm} />
      )}
    </>
  );
}

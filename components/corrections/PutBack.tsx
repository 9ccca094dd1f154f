import { useMemo, type ReactElement } from 'react';

import { Caption } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { Commands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import { describeEntry, describePutBack, describeRefusal, planPutBack, putBack } from '@/services/register';
import type { Correction } from '@/services/rules';

type Props = { item: Correction; run: Commands['run']; onDone(): void };

/** Offers to undo a correction to an entry, or says why there is nothing to undo. */
export function PutBack({ item, run, onDone }: Props): ReactElement | null {
  const state = useRegisterState();
  const { marks } = useFigures();
  const plan = useMemo(() => planPutBack(state, item), [state, item]);
  if (!plan) return null;
  if (!plan.ok) return <Caption>{describeRefusal(plan.refusal, state, marks)}</Caption>;

  const ask = (): Promise<void> =>
    run(() => putBack(item), {
      ask: {
        title: 'Put this back?',
        ...describePutBack(state, plan, marks),
        takesReason: true,
        yes: 'Put back',
      },
      success: `Put back: ${describeEntry(state, plan.restored, marks)}`,
      onDone,
    });
  return <Button label="Put back" onPress={ask} />;
}

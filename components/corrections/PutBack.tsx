import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { useRegisterState } from '@/contexts/RegisterContext';
import { showSuccess } from '@/contexts/Toast';
import type { Commands } from '@/hooks/base/useCommands';
import { useFigures } from '@/hooks/base/useFigures';
import {
  describeEntry,
  describeNothingToPutBack,
  describePutBack,
  entryToPutBack,
  putBack,
} from '@/services/register';
import type { Correction } from '@/services/rules';

const MERGED_SINCE = 'Its two shareholders have been merged into one since, so it cannot be put back.';

type Props = { item: Correction; run: Commands['run']; onDone(): void };

/** Offers to undo a correction to an entry, or says why there is nothing to undo. */
export function PutBack({ item, run, onDone }: Props): ReactElement | null {
  const state = useRegisterState();
  const { marks } = useFigures();
  const restored = useMemo(() => entryToPutBack(state, item), [state, item]);

  if (!restored || restored.fromShareholderId === restored.toShareholderId) {
    const cause = restored ? MERGED_SINCE : describeNothingToPutBack(state, item);
    return cause ? (
      <AppText kind="small" muted>
        {cause}
      </AppText>
    ) : null;
  }

  const ask = (): Promise<void> =>
    run(() => putBack(item), {
      ask: {
        title: 'Put this back?',
        ...describePutBack(state, restored, marks),
        takesReason: true,
        yes: 'Put back',
      },
      onDone() {
        showSuccess(`Put back: ${describeEntry(state, restored, marks)}`);
        onDone();
      },
    });
  return <Button label="Put back" onPress={ask} />;
}

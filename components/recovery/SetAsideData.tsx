import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Surface';
import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { useRegister, useRegisterState } from '@/contexts/RegisterContext';
import { useTapGuard } from '@/contexts/TapGuard';
import { showFailure, showSuccess } from '@/contexts/Toast';
import { useFigures } from '@/hooks/base/useFigures';
import { describeRefusal } from '@/services/register';

const QUESTION: Question = {
  title: 'Erase the damaged data?',
  text: 'The register does not use it. After this, nothing can be recovered from it.',
  yes: 'Erase',
  dangerous: true,
};

/** Says that damaged values were set aside, if any were, and offers to erase them once the loss notice is cleared. */
export function SetAsideData(): ReactElement | null {
  const register = useRegister();
  const state = useRegisterState();
  const confirm = useConfirm();
  const guard = useTapGuard();
  const { marks } = useFigures();
  const [exists, setExists] = useState(false);
  useEffect(() => void register.hasSetAside().then(setExists, () => undefined), [register]);
  if (!exists) return null;

  function onErased(): void {
    setExists(false);
    showSuccess('The damaged data is erased');
  }

  async function erase(): Promise<void> {
    if (!(await confirm(QUESTION))) return;
    await guard
      .whileSaving(register.eraseSetAside, onErased)
      .catch(() => showFailure(describeRefusal({ rule: 'not-saved' }, state, marks)));
  }

  return (
    <Surface>
      <AppText kind="small" muted>
        Damaged data is kept on this phone. It may hold the details of shareholders, also of deleted ones. You
        can erase it once the warning about lost records is cleared.
      </AppText>
      <Button look="danger" label="Erase the damaged data" disabled={state.gaps.length > 0} onPress={erase} />
    </Surface>
  );
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { useTapGuard } from '@/contexts/TapGuard';

export const DISCARD: Question = {
  title: 'Discard changes?',
  text: 'What you entered has not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
  dangerous: true,
};

/** Asks before a screen with unsaved input is left, in whatever way. Gives the way out for after a save. */
export function useLeaveGuard(unsaved: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const guard = useTapGuard();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (!guard.current().isSaving && (await confirm(DISCARD))))
      navigation.dispatch(data.action);
  });

  return (navigate = navigation.goBack) => {
    saved.current = true;
    navigate();
  };
}

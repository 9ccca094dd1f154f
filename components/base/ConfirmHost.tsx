import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmContext, type Confirm, type Consent, type Question } from '@/contexts/ConfirmContext';

import { Dialog } from './Dialog';

/** Lets any screen ask a question. `Alert.alert` does nothing on the web. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const [asking, setAsking] = useState<{ question: Question; resolve(consent?: Consent): void }>();
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsking({ question, resolve })),
    [],
  );

  function answer(consent?: Consent): void {
    setAsking(undefined);
    asking?.resolve(consent);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asking && <Dialog question={asking.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

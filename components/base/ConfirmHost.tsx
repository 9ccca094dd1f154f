import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { TextBox } from '@/components/form/TextField';
import { ConfirmContext, type Confirm, type Consent, type Question } from '@/contexts/ConfirmContext';
import { readNotes } from '@/services/rules';

import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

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

type Props = { question: Question; onAnswer(consent?: Consent): void };

function Dialog({ question, onAnswer }: Props): ReactElement {
  const { title, text, notice, takesReason, yes, no = 'Cancel', dangerous } = question;
  const [typed, setTyped] = useState(question.reason ?? '');
  const reason = readNotes(typed);

  const footer = (
    <>
      {takesReason && (
        <TextBox
          label="Reason"
          optional
          kind="phrase"
          value={typed}
          error={reason.ok ? undefined : reason.message}
          onChangeText={setTyped}
        />
      )}
      <ButtonRow>
        <Button look="quiet" label={no} onPress={() => onAnswer()} />
        <Button
          look={dangerous ? 'danger' : 'main'}
          label={yes}
          disabled={!reason.ok}
          onPress={() => reason.ok && onAnswer({ reason: reason.value })}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} onClose={() => onAnswer()} footer={footer}>
      <AppText>{text}</AppText>
      {notice && <Notice tone="amber" text={notice} />}
    </Sheet>
  );
}

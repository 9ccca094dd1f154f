import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { TextBox } from '@/components/form/TextBox';
import type { Consent, Question } from '@/contexts/ConfirmContext';
import { readNotes } from '@/services/rules';
import { palette, size, space } from '@/theme';

import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';
import { Surface } from './Surface';
import { TapShield } from './TapShield';

type Props = { question: Question; onAnswer(consent?: Consent): void };

export function Dialog({ question, onAnswer }: Props): ReactElement {
  const { title, text, notice, takesReason, yes, no = 'Cancel', dangerous } = question;
  const [typed, setTyped] = useState(question.reason ?? '');
  const reason = readNotes(typed);

  return (
    <Modal transparent aria-label={title} onRequestClose={() => onAnswer()}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <SafeAreaView style={styles.centre}>
          <Surface testID="dialog" style={styles.dialog}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.words} keyboardShouldPersistTaps="handled">
              <AppText kind="heading" role="heading">
                {title}
              </AppText>
              <AppText>{text}</AppText>
              {notice && <Notice tone="amber" text={notice} />}
            </ScrollView>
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
          </Surface>
        </SafeAreaView>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  dialog: { width: '100%', maxWidth: size.widestPage, flexShrink: 1 },
  words: { gap: space.small },
});

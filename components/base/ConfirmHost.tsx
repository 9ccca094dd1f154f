import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';

import { ConfirmContext, type Confirm, type Question } from '@/contexts/ConfirmContext';
import { palette, size, space } from '@/theme';

import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Surface } from './Surface';

/** Lets any screen ask a question. `Alert.alert` does nothing on the web. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const [asking, setAsking] = useState<{ question: Question; resolve(yes: boolean): void }>();
  const confirm = useCallback<Confirm>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setAsking({ question, resolve }));
  }, []);

  function answer(yes: boolean): void {
    setAsking(undefined);
    asking?.resolve(yes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asking && <Dialog question={asking.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

function Dialog({ question, onAnswer }: { question: Question; onAnswer(yes: boolean): void }): ReactElement {
  return (
    <Modal transparent aria-label={question.title} onRequestClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <Surface testID="dialog" style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.words}>
            <AppText kind="heading" role="heading">
              {question.title}
            </AppText>
            <AppText>{question.text}</AppText>
          </ScrollView>
          <ButtonRow>
            <Button look="quiet" label={question.no ?? 'Cancel'} onPress={() => onAnswer(false)} />
            <Button
              look={question.dangerous ? 'danger' : 'main'}
              label={question.yes}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </Surface>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.large,
    backgroundColor: palette.scrim,
  },
  dialog: { width: '100%', maxWidth: size.widestPage, maxHeight: '85%' },
  words: { gap: space.small },
});

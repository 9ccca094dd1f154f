import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/base/AppText';
import { IconButton } from '@/components/base/Button';
import { Card, CardSection } from '@/components/base/Card';
import { HolderBadge } from '@/components/holders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { holderById, numberLabel, payeeById } from '@/services/register';
import { across, space } from '@/theme';

// Without a handler of its own, a long press would count as a tap, and leave the screen instead of copying.
const leaveToSelection = (): void => undefined;

/** Whom to pay, and their notes, where bank details are kept. The name and the notes copy on a long press. */
export function PayeeCard({ id, onOpen }: { id: string; onOpen(): void }): ReactElement {
  const state = useRegisterState();
  const holder = holderById(state.shareholders, id);
  const { name, registrationNumber } = payeeById(state, id);
  return (
    <Card>
      <CardSection style={styles.holder}>
        <HolderBadge holder={holder ?? { name }} />
        <View style={styles.words}>
          <AppText kind="strong" selectable onPress={holder && onOpen} onLongPress={leaveToSelection}>
            {name}
          </AppText>
          <Caption>{`${numberLabel(registrationNumber)}${holder ? '' : ' · Deleted'}`}</Caption>
        </View>
        {holder && <IconButton label={`Open ${name}`} icon="chevron-forward" onPress={onOpen} />}
      </CardSection>
      {holder?.notes && (
        <CardSection style={styles.notes}>
          <Caption>Notes</Caption>
          <AppText selectable>{holder.notes}</AppText>
        </CardSection>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  holder: { ...across, gap: space.medium, paddingVertical: space.small, paddingRight: 0 },
  words: { flex: 1, gap: space.hair },
  notes: { gap: space.hair },
});

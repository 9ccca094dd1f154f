import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { space } from '@/theme';

type Props = { issued: number; isPast: boolean; onIssue(): void; onPaste(): void };

export function NoHoldings({ issued, isPast, onIssue, onPaste }: Props): ReactElement {
  return (
    <View style={styles.stack}>
      <EmptyState
        icon="pie-chart-outline"
        title={issued === 0 ? 'No shares issued yet' : 'No shares outstanding'}
        text={issued === 0 ? undefined : 'The company has bought back every share.'}
        action={isPast ? undefined : { label: 'New issue', onPress: onIssue }}
      />
      {!isPast && <Button look="quiet" label="Paste holders" onPress={onPaste} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.small },
});

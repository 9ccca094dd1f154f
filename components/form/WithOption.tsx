// Beyond this, a date needs the whole line.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextButton } from '@/components/base/Button';
import { space } from '@/theme';

const LARGE_TEXT = 1.2;

type Props = { label: string; isNarrow?: boolean; onPress?: () => void; children: ReactNode };

/** A field with a choice beside it, which costs the form no height. */
export function WithOption({ label, isNarrow, onPress, children }: Props): ReactElement {
  const isBeside = useWindowDimensions().fontScale <= LARGE_TEXT || isNarrow;
  return (
    <View style={isBeside && styles.line}>
      <View style={isBeside && styles.field}>{children}</View>
      {onPress && (
        <View style={isBeside && [styles.option, !isNarrow && styles.wide]}>
          <TextButton label={label} onPress={onPress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.tight },
  field: { flex: 2 },
  // Level with the input, beneath the field's label.
  option: { marginTop: space.large - space.hair },
  wide: { flex: 1.1 },
});

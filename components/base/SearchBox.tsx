import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { palette, size, space, typography } from '@/theme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Toolbar } from './Page';
import { surface } from './Surface';

type Props = { label: string; value: string; autoFocus?: boolean; onChange(text: string): void };

export function SearchBox({ label, value, autoFocus, onChange }: Props): ReactElement {
  return (
    <Toolbar>
      <View style={[surface, styles.box]}>
        <Icon name="search" color={palette.mutedInk} size={20} />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.mutedInk}
          autoFocus={autoFocus}
          value={value}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {value !== '' && <IconButton label="Clear search" icon="close-circle" onPress={() => onChange('')} />}
      </View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.medium, gap: space.tight },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.tight,
    color: palette.ink,
  },
});

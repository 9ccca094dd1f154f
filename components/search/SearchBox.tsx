import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '@/components/base/Button';
import { surface } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { across, palette, size, space, typography } from '@/theme';

type Props = { label: string; value: string; autoFocus?: boolean; onChange(text: string): void };

export function SearchBox({ label, value, autoFocus, onChange }: Props): ReactElement {
  return (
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
  );
}

/** `typed` is absent while the search is closed. */
type SearchToggleProps = { typed?: string; onChange(typed?: string): void };

export function SearchToggle({ typed, onChange }: SearchToggleProps): ReactElement {
  return typed === undefined ? (
    <IconButton label="Search" icon="search" onPress={() => onChange('')} />
  ) : (
    <IconButton label="Close search" icon="close" onPress={() => onChange(undefined)} />
  );
}

const styles = StyleSheet.create({
  box: {
    ...across,
    gap: space.tight,
    paddingLeft: space.medium,
    marginHorizontal: space.gutter,
    marginBottom: space.small,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.tight,
    color: palette.ink,
  },
});

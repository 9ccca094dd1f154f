import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, palette, space } from '@/theme';

import { AppText, Caption } from './AppText';
import { surface } from './Card';
import { Tappable } from './Tappable';

/** The label of each value, or values that are their own labels. */
export type Options<Value extends string> = Readonly<Partial<Record<Value, string>>> | readonly Value[];

export const listOptions = <Value extends string>(options: Options<Value>): [Value, string][] =>
  Array.isArray(options)
    ? options.map((value) => [value, value])
    : (Object.entries(options) as [Value, string][]);

type Props<Value extends string> = {
  label: string;
  /** Where the options alone do not say what is being chosen. */
  showsLabel?: boolean;
  options: Options<Value>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export function Segments<Value extends string>(props: Props<Value>): ReactElement {
  const { label, showsLabel, options, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[surface, styles.track]}>
      {showsLabel && (
        <Caption aria-hidden style={styles.label}>
          {label}
        </Caption>
      )}
      {listOptions(options).map(([option, words]) => {
        const chosen = option === value;
        const color = chosen ? palette.onAccent : palette.mutedInk;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText kind="label" color={color}>
              {words}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.hair,
    borderRadius: corner.control + space.hair,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: corner.control,
    paddingHorizontal: space.tight,
  },
  label: { alignSelf: 'center', paddingHorizontal: space.small },
  chosen: { backgroundColor: palette.accent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';
import { Tappable } from '@/components/base/Tappable';
import { columnName, type Layout } from '@/services/rules';
import { corner, space, tones, type Tone } from '@/theme';

import { meaningName } from './Choosers';

function Chip({
  name,
  value,
  tone,
  onPress,
}: {
  name: string;
  value: string;
  tone: Tone;
  onPress(): void;
}): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <Tappable
      aria-label={`${name}: ${value}`}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: tint }]}
    >
      <AppText kind="tiny" muted>
        {name}
      </AppText>
      <AppText kind="label" color={ink}>
        {value}
      </AppText>
    </Tappable>
  );
}

type Props = { layout: Layout; onColumn(column: number): void; onHeading(): void };

/** What each column was taken for. */
export function Columns({ layout, onColumn, onHeading }: Props): ReactElement {
  const { heading, meanings, questions } = layout;
  const isAsked = (column: number): boolean => questions.some(({ columns }) => columns.includes(column));
  return (
    <Surface>
      <AppText kind="label" muted>
        Columns. Tap one to change it.
      </AppText>
      <View style={styles.chips}>
        {meanings.map((meaning, column) => (
          <Chip
            key={column}
            name={columnName(layout, column)}
            value={isAsked(column) ? 'Choose…' : meaningName(meaning)}
            tone={isAsked(column) ? 'red' : meaning ? 'blue' : 'grey'}
            onPress={() => onColumn(column)}
          />
        ))}
        <Chip
          name="Heading"
          value={heading ? `Row ${heading.number}` : 'None'}
          tone="grey"
          onPress={onHeading}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  chip: {
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
  },
});

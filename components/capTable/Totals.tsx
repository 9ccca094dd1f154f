import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/base/useFigures';
import { authorizedBy, valueOfShares, type CapitalTerms, type Position } from '@/services/rules';
import { corner, size, space, typography } from '@/theme';

// A bold digit's width.
const CHARACTER_WIDTH = 0.6 * typography.strong.fontSize;
const GAP = space.tight;

/** `share` is the part of a row that the card asks for. A figure that would wrap there gets a whole row. */
function Total({
  label,
  value,
  share = 1 / 2,
}: {
  label: string;
  value: string;
  share?: number;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const row = Math.min(width, size.widestPage) - 2 * space.gutter;
  const own = Math.floor((row - GAP) * share);
  const longest = Math.max(value.length, label.indexOf(' '));
  const fits = longest * CHARACTER_WIDTH * fontScale <= own - 2 * space.small;
  return (
    <Surface testID="fact" accessible style={[styles.card, { flexBasis: fits ? own : row }]}>
      <AppText kind="tiny" muted style={styles.label}>
        {label}
      </AppText>
      <AppText kind="strong" figure>
        {value}
      </AppText>
    </Surface>
  );
}

export function Totals({ position, capital }: { position: Position; capital: CapitalTerms }): ReactElement {
  const { count, money } = useFigures();
  const { issued, treasury, outstanding } = position;
  const authorized = authorizedBy(capital)!;
  return (
    <View style={styles.cards}>
      <Total label="Authorized shares" value={count(authorized)} />
      <Total label="Issued shares" value={count(issued)} />
      <Total label="Treasury shares" value={count(treasury)} />
      <Total label="Outstanding shares" value={count(outstanding)} />
      <Total label="Unissued shares" value={count(authorized - issued)} share={0.35} />
      <Total
        label="Nominal value of outstanding shares"
        value={money(valueOfShares(outstanding, capital.parValue), capital.currency)}
        share={0.65}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  label: { fontWeight: typography.small.fontWeight },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    borderRadius: corner.control,
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    gap: 0,
  },
});

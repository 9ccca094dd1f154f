import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Surface } from '@/components/base/Surface';
import { useFigures } from '@/hooks/useFigures';
import { valueOfShares, type CapitalProfile, type Position } from '@/services/rules';
import { size, space, typography } from '@/theme';

// A bold digit's width. A figure that would wrap in half a row gets a whole one.
const CHARACTER_WIDTH = 0.6 * typography.heading.fontSize;

function Total({ label, value }: { label: string; value: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const roomInHalf = (Math.min(width, size.widestPage) - space.small) / 2 - space.gutter - 2 * space.medium;
  const flexBasis = value.length * CHARACTER_WIDTH * fontScale <= roomInHalf ? '45%' : '100%';
  return (
    <Surface testID="fact" accessible style={[styles.card, { flexBasis }]}>
      <AppText kind="small" muted>
        {label}
      </AppText>
      <AppText kind="heading" figure>
        {value}
      </AppText>
    </Surface>
  );
}

/** Without `capital`, which has no history, the cards that depend on it are left out. */
export function Totals({
  position,
  capital,
}: {
  position: Position;
  capital?: CapitalProfile;
}): ReactElement {
  const { count, money } = useFigures();
  const { issued, unissued, treasury, outstanding } = position;
  return (
    <View style={styles.cards}>
      {capital && <Total label="Authorized shares" value={count(issued + unissued)} />}
      <Total label="Issued shares" value={count(issued)} />
      <Total label="Treasury shares" value={count(treasury)} />
      <Total label="Outstanding shares" value={count(outstanding)} />
      {capital && <Total label="Unissued shares" value={count(unissued)} />}
      {capital && (
        <Total
          label="Nominal value of outstanding shares"
          value={money(valueOfShares(outstanding, capital.parValue), capital.currency)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: space.medium,
    gap: space.hair,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { DateChooser } from '@/components/form/DateChooser';
import { space } from '@/theme';

type Props = { name?: string; pastDate?: string; onDate(date: string): void };

/** Stays above the list, so that old holdings are never seen without their date. */
export function CompanyLine({ name, pastDate = '', onDate }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <AppText kind="strong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <DateChooser label="Date" value={pastDate} shown={pastDate ? undefined : 'Today'} onChange={onDate} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.small,
    paddingHorizontal: space.gutter,
  },
  name: { flex: 1, minWidth: 0, paddingLeft: space.tight },
});

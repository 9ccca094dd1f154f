import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Surface } from './Surface';

type Props = { icon: IconName; title: string; text?: string; action?: { label: string; onPress(): void } };

export function EmptyState({ icon, title, text, action }: Props): ReactElement {
  return (
    <Surface style={styles.card}>
      <Badge tone="blue" icon={icon} />
      <AppText kind="strong" style={styles.centred}>
        {title}
      </AppText>
      {text && (
        <AppText kind="small" muted style={styles.centred}>
          {text}
        </AppText>
      )}
      {action && <Button {...action} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.large },
  centred: { textAlign: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText, Caption } from './AppText';
import { Button, type Action } from './Button';
import { Surface } from './Card';
import { Badge, type IconName } from './Icon';

type Props = { icon: IconName; title: string; text?: string; action?: Action; otherAction?: Action };

export function EmptyState({ icon, title, text, action, otherAction }: Props): ReactElement {
  return (
    <Surface style={styles.card}>
      <Badge tone="blue" icon={icon} />
      <AppText kind="strong" style={styles.centred}>
        {title}
      </AppText>
      {text && <Caption style={styles.centred}>{text}</Caption>}
      {action && <Button {...action} />}
      {otherAction && <Button look="quiet" {...otherAction} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.large },
  centred: { textAlign: 'center' },
});

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { palette, size as sizes } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: string; size?: number };

export function Icon({ name, color = palette.accent, size = sizes.icon }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
}

import type { ReactElement } from 'react';

import { IconButton } from '@/components/base/Button';

/** `typed` is absent while the search is closed. */
type Props = { typed?: string; onChange(typed?: string): void };

export function SearchToggle({ typed, onChange }: Props): ReactElement {
  return typed === undefined ? (
    <IconButton label="Search" icon="search" onPress={() => onChange('')} />
  ) : (
    <IconButton label="Close search" icon="close" onPress={() => onChange(undefined)} />
  );
}

import type { ReactElement } from 'react';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A tick that is tapped apart from its row. */
export function Checkbox({ label, checked, onPress }: Action & { checked: boolean }): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} />
    </Tappable>
  );
}

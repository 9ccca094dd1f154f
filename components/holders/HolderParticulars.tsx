import type { ReactElement } from 'react';

import { FoldedText } from '@/components/base/FoldedText';
import { Surface } from '@/components/base/Surface';
import type { Shareholder } from '@/services/rules';

/** A holder's longer details, if they have any. */
export function HolderParticulars({ holder }: { holder: Shareholder }): ReactElement | null {
  const { formerNames, address, notes } = holder;
  if (!formerNames?.length && !address && !notes) return null;
  return (
    <Surface>
      <FoldedText label="Former names" text={formerNames?.join('\n')} />
      <FoldedText label="Address" text={address} />
      <FoldedText label="Notes" text={notes} />
    </Surface>
  );
}

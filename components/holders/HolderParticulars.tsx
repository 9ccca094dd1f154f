import type { ReactElement } from 'react';

import { FoldedText } from '@/components/base/FoldedText';
import { Surface } from '@/components/base/Surface';
import type { Shareholder } from '@/services/rules';

/** A holder's longer details, if they have any. */
export function HolderParticulars({ holder }: { holder: Shareholder }): ReactElement | null {
  const { formerNames, formerNumbers, address, notes } = holder;
  if (!formerNames?.length && !formerNumbers && !address && !notes) return null;
  return (
    <Surface>
      <FoldedText label="Former names" text={formerNames?.join('\n')} />
      <FoldedText
        label="Former numbers"
        text={formerNumbers?.filter((number) => number !== holder.registrationNumber).join('\n')}
      />
      <FoldedText label="Address" text={address} />
      <FoldedText label="Notes" text={notes} />
    </Surface>
  );
}

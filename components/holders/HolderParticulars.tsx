import type { ReactElement } from 'react';

import { FoldedText } from '@/components/base/FoldedText';
import { Surface } from '@/components/base/Surface';
import type { Shareholder } from '@/services/rules';

/** All that was entered about a holder. */
export function HolderParticulars({ holder }: { holder: Shareholder }): ReactElement {
  return (
    <Surface>
      <FoldedText label="Name" text={holder.name} />
      <FoldedText label="Registration number" text={holder.registrationNumber} />
      <FoldedText label="Email" text={holder.email} />
      <FoldedText label="Address" text={holder.address} />
      <FoldedText label="Former names" text={holder.formerNames?.join('\n')} />
      <FoldedText label="Former numbers" text={holder.formerNumbers?.join('\n')} />
      <FoldedText label="Notes" text={holder.notes} />
    </Surface>
  );
}

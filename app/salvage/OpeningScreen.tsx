import type { ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { Spinner } from '@/components/base/Spinner';
import { COLLECTION_NAMES, FIRST_COLLECTIONS } from '@/services/register';
import type { Collection } from '@/services/storage';

const stepOf = (reading: Collection): string =>
  `${FIRST_COLLECTIONS.indexOf(reading) + 1} of ${FIRST_COLLECTIONS.length}`;

/** Without `reading`, a damaged register is being searched. */
export function OpeningScreen({ reading }: { reading?: Collection }): ReactElement {
  const label = reading
    ? `Reading the ${COLLECTION_NAMES[reading]} (${stepOf(reading)})…`
    : 'Finding what can be read…';
  return (
    <Page scrolls title="Share Register">
      <Surface>
        <Spinner label={label} />
      </Surface>
    </Page>
  );
}

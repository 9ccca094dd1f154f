import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { useFirstFigures } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { describeRefusal } from '@/services/register';

/** Stands in for every form of a damaged register, so that nothing is typed only to be refused. */
export function ReadOnlyScreen(): ReactElement {
  const text = describeRefusal({ rule: 'read-only' }, useFirstFigures(), useFigures().marks);
  return (
    <Page scrolls title="Damaged register" onBack={useNavigation().goBack}>
      <EmptyState icon="lock-closed-outline" title="The register can only be read" text={text} />
    </Page>
  );
}

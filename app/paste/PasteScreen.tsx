import { useState, type ReactElement } from 'react';

import { PasteBox } from '@/components/paste/PasteBox';
import { Preview } from '@/components/paste/Preview';
import type { ScreenProps } from '@/navigation/routes';
import type { PastedList } from '@/services/rules';

export function PasteScreen({ navigation, route }: ScreenProps<'Paste'>): ReactElement {
  const { kind } = route.params;
  const [pasted, setPasted] = useState<PastedList>();
  return pasted ? (
    <Preview
      onBack={navigation.goBack}
      onOpenHolder={(id) => navigation.push('ShareholderDetail', { id })}
      pasted={pasted}
      onStartAgain={() => setPasted(undefined)}
      onOpenCapital={() => navigation.navigate('CapitalSettings', { asCorrection: true })}
    />
  ) : (
    <PasteBox kind={kind} onBack={navigation.goBack} onRead={setPasted} />
  );
}

import { useCallback, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { pageContent } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { FormScroller } from '@/components/form/FormScroller';
import { usePasteBox } from '@/hooks/paste/usePasteBox';
import { describeSheetRow, lastWholeRow, withRest, type PastedList } from '@/services/rules';

import { Overlay } from './Overlay';
import { PasteField } from './PasteField';

type Props = { list: PastedList; onRead(list: PastedList): void; onBack(): void };

/** Takes the rest of a list that the clipboard cut. */
export function RestBox({ list, onRead, onBack }: Props): ReactElement {
  const box = usePasteBox(
    useCallback((text, marks) => withRest(list, text, marks), [list]),
    onRead,
  );
  return (
    <Overlay
      title="Paste the rest"
      onBack={onBack}
      footer={<Button label="Join the parts" disabled={box.isReading} onPress={box.read} />}
    >
      <FormScroller contentContainerStyle={pageContent}>
        <Surface>
          <AppText>
            Copy your list again, from this row to the end. The parts are joined, and no row counts twice.
          </AppText>
          <AppText kind="strong">{describeSheetRow(lastWholeRow(list))}</AppText>
          <PasteField label="The rest of your list" box={box} />
        </Surface>
      </FormScroller>
    </Overlay>
  );
}

import { useCallback, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Page, pageContent } from '@/components/base/Page';
import { Surface } from '@/components/base/Surface';
import { FormScroller } from '@/components/form/FormScroller';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import { usePasteBox } from '@/hooks/paste/usePasteBox';
import { openList, type ListKind, type PastedList } from '@/services/rules';

import { PasteField } from './PasteField';

const TITLES: Record<ListKind, string> = { holders: 'Paste Holders', entries: 'Paste Transactions' };
const ADVICE: Record<ListKind, string> = {
  holders:
    'Each row needs a name. It can also have a registration number, an email, an address, notes, and shares with their date and price. A newer list updates the details of holders in the register, and checks their shares.',
  entries:
    'Each row needs a date, a number of shares, and whom they came from or went to. It can also have a type, a price and a reference.',
};

type Props = { kind: ListKind; onRead(list: PastedList): void; onBack(): void };

export function PasteBox({ kind, onRead, onBack }: Props): ReactElement {
  const box = usePasteBox(
    useCallback((text, marks) => openList(kind, text, marks), [kind]),
    onRead,
  );
  useLeaveGuard(box.text.trim() !== '');

  return (
    <Page
      title={TITLES[kind]}
      onBack={onBack}
      footer={<Button label="Preview" disabled={box.isReading} onPress={box.read} />}
    >
      <FormScroller contentContainerStyle={pageContent}>
        <Surface>
          <AppText>Copy the cells from your spreadsheet, with their headings, and paste them here.</AppText>
          <PasteField label="Your list" box={box} />
          <AppText kind="small" muted>
            {`${ADVICE[kind]} Nothing is saved until you confirm the preview.`}
          </AppText>
        </Surface>
      </FormScroller>
    </Page>
  );
}

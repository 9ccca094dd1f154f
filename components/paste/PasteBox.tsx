import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Page, pageContent } from '@/components/base/Page';
import { Spinner } from '@/components/base/Spinner';
import { Surface } from '@/components/base/Surface';
import { FormScroller } from '@/components/form/FormScroller';
import { TextBox } from '@/components/form/TextBox';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import { usePasteBox } from '@/hooks/paste/usePasteBox';
import { LIMITS, type ListKind, type PastedList } from '@/services/rules';

const TITLES: Record<ListKind, string> = { holders: 'Paste Holders', entries: 'Paste Transactions' };
const ADVICE: Record<ListKind, string> = {
  holders:
    'Each row needs a name. It can also have a registration number, an email, an address, notes, and shares with their date and price.',
  entries:
    'Each row needs a date, a number of shares, and whom they came from or went to. It can also have a type, a price and a reference.',
};

type Props = { kind: ListKind; onRead(list: PastedList): void; onBack(): void };

export function PasteBox({ kind, onRead, onBack }: Props): ReactElement {
  const { text, error, isReading, change, read } = usePasteBox(kind, onRead);
  useLeaveGuard(text.trim() !== '');

  return (
    <Page
      title={TITLES[kind]}
      onBack={onBack}
      footer={<Button label="Preview" disabled={isReading} onPress={read} />}
    >
      <FormScroller contentContainerStyle={pageContent}>
        <Surface>
          <AppText>Copy the cells from your spreadsheet, with their headings, and paste them here.</AppText>
          {isReading ? (
            <Spinner label="Reading the list…" />
          ) : (
            <TextBox
              label="Your list"
              kind="prose"
              hint="Touch and hold the field, then choose Paste"
              autoCapitalize="none"
              autoCorrect={false}
              spellCheck={false}
              // One more than the limit, so that a longer paste is refused and not cut to fit.
              maxLength={LIMITS.pasteLength + 1}
              value={text}
              error={error}
              onChangeText={change}
            />
          )}
          <AppText kind="small" muted>
            {`${ADVICE[kind]} Nothing is saved until you confirm the preview.`}
          </AppText>
        </Surface>
      </FormScroller>
    </Page>
  );
}

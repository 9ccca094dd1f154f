import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Surface } from '@/components/base/Card';
import { Page, pageContent } from '@/components/base/Page';
import { Spinner } from '@/components/base/Spinner';
import { Steps } from '@/components/base/Steps';
import { FormScroller } from '@/components/form/FormScroller';
import { CheckStep } from '@/components/paste/CheckStep';
import { ColumnsStep } from '@/components/paste/ColumnsStep';
import { PasteField } from '@/components/paste/PasteField';
import { RowsStep } from '@/components/paste/RowsStep';
import { SearchBox, SearchToggle } from '@/components/search/SearchBox';
import { useMarks } from '@/contexts/MarksContext';
import { usePaste } from '@/hooks/paste/usePaste';
import type { ScreenProps } from '@/navigation/routes';
import { canSave, hasAnythingToSave, obstacleAt } from '@/services/register';
import { excerpt, newPaste, readCount } from '@/services/rules';

export function PasteScreen({ route }: ScreenProps<'Paste'>): ReactElement {
  const form = usePaste();
  const { paste, plan, step = 0, kept } = form;
  const marks = useMarks();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [query, setQuery] = useState<string>();
  const [texts, setTexts] = useState({ shares: '', holders: '' });
  const { kind } = paste ?? route.params;
  const title = kind === 'holders' ? 'Paste holders' : 'Paste transactions';
  const page = { title, refusal: form.refusal };

  if (!paste) {
    const read = (pasted: string): void => setError(form.open(newPaste(kind, pasted)));
    const carryOn = (): void => setError(form.open(kept!.paste, kept!.step));
    return (
      <Page {...page} footer={<Button label="Next" onPress={() => read(text)} />}>
        <FormScroller contentContainerStyle={pageContent}>
          {kept && (
            <Surface>
              <AppText kind="strong">You have a list that is not saved yet</AppText>
              <AppText muted>{excerpt(kept.paste.parts[0])}</AppText>
              <Button look="quiet" label="Carry on with it" onPress={carryOn} />
              <Button look="danger" label="Discard it" onPress={form.discardKept} />
            </Surface>
          )}
          <Surface>
            <AppText>Copy the cells from your spreadsheet, with their headings, and paste them here.</AppText>
            <PasteField label="Your list" value={text} error={error} onChangeText={setText} onPaste={read} />
          </Surface>
        </FormScroller>
      </Page>
    );
  }

  const [shares, holders] = [readCount(texts.shares, marks), readCount(texts.holders, marks)];
  const typed = shares.ok && holders.ok ? { shares: shares.value, holders: holders.value } : undefined;
  const obstacle = plan && obstacleAt(step, plan);
  const isReady = !!plan && form.isCurrent && !obstacle;
  const label = isReady && !hasAnythingToSave(plan) && plan.updates.length === 0 ? 'Close' : 'Confirm';
  const canFinish = isReady && (label === 'Close' || canSave(plan, typed));
  const next = <Button label="Next" disabled={!isReady} onPress={() => form.goTo(step + 1)} />;
  const finish = <Button label={label} disabled={!canFinish} onPress={() => form.finish(typed)} />;
  const search = step === 1 && <SearchToggle typed={query} onChange={setQuery} />;
  const props = plan && { plan, paste, form };
  return (
    <Page {...page} notice={obstacle} footer={step < 2 ? next : finish} action={search}>
      <Steps names={['Columns', 'Rows', 'Check']} current={step} />
      {search && query !== undefined && <SearchBox label="Search rows" value={query} onChange={setQuery} />}
      {!props && <Spinner label="Reading the list…" />}
      {props && step === 0 && <ColumnsStep {...props} />}
      {props && step === 1 && <RowsStep {...props} query={query ?? ''} />}
      {props && step === 2 && <CheckStep {...props} texts={texts} typed={typed} onType={setTexts} />}
    </Page>
  );
}

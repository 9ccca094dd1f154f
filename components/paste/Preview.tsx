import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { useConfirm, type Question } from '@/contexts/ConfirmContext';
import { usePaste } from '@/hooks/paste/usePaste';
import { mended, previewItems, type PastePlan, type PreviewItem } from '@/services/register';
import { withHeading, withMeaning, type ListKind, type PastedList } from '@/services/rules';

import { HeadingChooser, MeaningChooser, PartyChooser } from './Choosers';
import { Columns } from './Columns';
import { NextStep } from './NextStep';
import { PreviewRow } from './PreviewRow';
import { RowEditor } from './RowEditor';
import { Summary } from './Summary';

const START_AGAIN: Question = {
  title: 'Paste another list?',
  text: 'This one has not been saved, and what you mended in it goes too.',
  yes: 'Start again',
  dangerous: true,
};

type Props = {
  kind: ListKind;
  pasted: PastedList;
  onBack(): void;
  onStartAgain(): void;
  onOpenCapital(): void;
};

export function Preview({ kind, pasted, onBack, onStartAgain, onOpenCapital }: Props): ReactElement {
  const form = usePaste(kind, pasted, onBack);
  const { plan, changeList, chooseParty } = form;
  const ask = useConfirm();
  const [overlay, setOverlay] = useState<ReactElement>();
  const items = useMemo(() => (plan ? previewItems(plan) : []), [plan]);
  const close = (): void => setOverlay(undefined);

  function closeWith(change: (list: PastedList) => PastedList): void {
    changeList(change);
    close();
  }

  function openItem(shown: PastePlan, item: PreviewItem): void {
    if (typeof item === 'number') {
      setOverlay(
        <RowEditor
          plan={shown}
          line={shown.lines[item]}
          onClose={(mend) => closeWith((list) => mended(list, mend))}
        />,
      );
    } else if (typeof item === 'object') {
      const choose = (choice: string): void => {
        chooseParty(item.key, choice);
        close();
      };
      setOverlay(<PartyChooser party={item} onChoose={choose} onBack={close} />);
    }
  }

  const openColumn = ({ paste }: PastePlan, column: number): void =>
    setOverlay(
      <MeaningChooser
        kind={kind}
        list={paste.list}
        column={column}
        onChoose={(meaning) =>
          closeWith((list) => ({ ...list, layout: withMeaning(list.layout, column, meaning) }))
        }
        onBack={close}
      />,
    );

  const openHeading = ({ paste }: PastePlan): void =>
    setOverlay(
      <HeadingChooser
        list={paste.list}
        onChoose={(row) => closeWith((list) => withHeading(kind, list, row, paste.options.currency))}
        onBack={close}
      />,
    );

  return (
    <>
      <View aria-hidden={overlay !== undefined} style={styles.page}>
        <Page
          title="Preview"
          onBack={onBack}
          action={
            <IconButton
              label="Paste another list"
              icon="refresh"
              onPress={async () => (await ask(START_AGAIN)) && onStartAgain()}
            />
          }
          refusal={form.refusal}
          footer={<NextStep form={form} onOpen={(item) => plan && openItem(plan, item)} />}
        >
          {plan && (
            <RecordList
              header={
                <>
                  <Summary plan={plan} form={form} onOpenCapital={onOpenCapital} />
                  <Columns
                    layout={plan.paste.list.layout}
                    onColumn={(column) => openColumn(plan, column)}
                    onHeading={() => openHeading(plan)}
                  />
                </>
              }
              items={items}
              keyOf={(item) => (typeof item === 'object' ? `party ${item.key}` : String(item))}
              typeOf={(item) => typeof item}
              rowFor={(item) => <PreviewRow plan={plan} item={item} onPress={() => openItem(plan, item)} />}
            />
          )}
        </Page>
      </View>
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});

import { useMemo, useState, type ReactElement } from 'react';

import { Button, TextButton } from '@/components/base/Button';
import { Chooser } from '@/components/base/Chooser';
import { EmptyState } from '@/components/base/EmptyState';
import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { MissingRecords } from '@/components/recovery/MissingRecords';
import { useFigures } from '@/hooks/base/useFigures';
import { useConfirmedWrite } from '@/hooks/recovery/useConfirmedWrite';
import { describeAcceptance, listSurvivors, type Recovery, type SurvivorList } from '@/services/register';

const LISTS = {
  shareholders: 'Shareholders',
  transactions: 'Transactions',
  distributions: 'Dividends',
  capital: 'Capital',
  corrections: 'Corrections',
};

type Props = { recovery: Recovery; onReopen(): void };

/** What is missing from a damaged register, and what survived. */
export function RecoveryScreen({ recovery, onReopen }: Props): ReactElement {
  const { state, missing } = recovery;
  const write = useConfirmedWrite();
  const notation = useFigures();
  const [list, setList] = useState<SurvivorList>('shareholders');
  const survivors = useMemo(() => listSurvivors(state, list, notation), [state, list, notation]);

  const accept = (): Promise<void> =>
    write(describeAcceptance(recovery, notation.marks), recovery.acceptDataLoss, onReopen);

  return (
    <Page
      title="Damaged register"
      action={<TextButton label="Retry" onPress={onReopen} />}
      footer={<Button label="Continue with what is left" onPress={accept} />}
    >
      <RecordList
        items={survivors}
        keyOf={({ key }) => key}
        rowFor={({ describe }) => <Row {...describe()} />}
        header={
          <>
            <MissingRecords
              title="What is missing"
              lines={missing.length > 0 ? missing : ['Nothing, but the register needs repair']}
            />
            <Heading text="What survived">
              <Chooser label="Show" options={LISTS} value={list} onChange={setList} />
            </Heading>
          </>
        }
        empty={<EmptyState icon="file-tray-outline" title="None found" />}
      />
    </Page>
  );
}

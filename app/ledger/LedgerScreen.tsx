import { useState, type ReactElement } from 'react';

import { Button, FloatingButton, TextButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { MoreMenu } from '@/components/base/Menu';
import { Page } from '@/components/base/Page';
import { SearchBox } from '@/components/base/SearchBox';
import { LedgerEntries, type TypeFilter } from '@/components/ledger/LedgerEntries';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useLedgerList } from '@/hooks/ledger/useLedgerList';
import type { TabProps } from '@/navigation/routes';

export function LedgerScreen({ navigation }: TabProps): ReactElement {
  const isEmpty = useRegisterState().transactions.length === 0;
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<TypeFilter>('all');
  const type = filter === 'all' || isEmpty ? undefined : filter;
  const list = useLedgerList(typed, type);
  const paste = {
    label: 'Paste transactions',
    onPress: () => navigation.navigate('Paste', { kind: 'entries' }),
  };

  return (
    <Page
      inTab
      scrolls={isEmpty}
      title="Ledger"
      action={
        <>
          {!isEmpty && <TextButton label="Paste" name={paste.label} onPress={paste.onPress} />}
          <MoreMenu items={[{ label: 'Corrections', onPress: () => navigation.navigate('Corrections') }]} />
        </>
      }
      floating={
        <FloatingButton
          label="Add transaction"
          onPress={() => navigation.navigate('TransactionForm', { type })}
        />
      }
    >
      {isEmpty ? (
        <>
          <EmptyState
            icon="swap-horizontal"
            title="No transactions recorded"
            text="Tap + to record an issue, a transfer or a buyback, or paste a list from a spreadsheet."
          />
          <Button look="quiet" {...paste} />
        </>
      ) : (
        <>
          <SearchBox label="Search name, reference or date" value={typed} onChange={setTyped} />
          <LedgerEntries {...list} filter={filter} onFilter={setFilter} navigation={navigation} />
        </>
      )}
    </Page>
  );
}

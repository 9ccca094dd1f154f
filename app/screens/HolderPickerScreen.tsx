import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { HolderRow } from '@/components/shareholders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { ScreenProps } from '@/navigation/routes';
import { useSearch } from '@/hooks/useSearch';
import { entryById, holderTermsOf, isSelectable, positionOn } from '@/services/register';
import { balanceOf, balanceWithout, closeOf, type Shareholder } from '@/services/rules';

export function HolderPickerScreen({ navigation, route }: ScreenProps<'HolderPicker'>): ReactElement {
  const { party, date, editedId } = route.params;
  const state = useRegisterState();
  const { shareholders, transactions } = state;
  const [query, setQuery] = useState('');
  const edited = useMemo(() => entryById(transactions, editedId), [transactions, editedId]);
  const selectable = useMemo(
    () => shareholders.filter((holder) => isSelectable(holder, edited)),
    [shareholders, edited],
  );
  const { found } = useSearch(selectable, query, holderTermsOf);
  const position = positionOn(state, date);

  function rowFor(holder: Shareholder): ReactElement {
    const shares = balanceWithout(edited, holder.id, balanceOf(position, holder.id), closeOf(date));
    const picked = { party, holderId: holder.id };
    const choose = (): void => navigation.popTo('TransactionForm', { picked }, { merge: true });
    return <HolderRow holder={holder} shares={shares} onPress={choose} />;
  }

  return (
    <Page title={party === 'from' ? 'From whom?' : 'To whom?'} onBack={navigation.goBack}>
      <SearchBox label="Search name or number" value={query} onChange={setQuery} />
      <RecordList
        view={query}
        header={
          <>
            <Button
              look="quiet"
              label="New shareholder"
              onPress={() => navigation.navigate('ShareholderForm', { forParty: party })}
            />
            <AppText
              kind="small"
              muted
            >{`Balances on ${date}${edited ? ', without this entry' : ''}`}</AppText>
          </>
        }
        items={found}
        keyOf={({ id }) => id}
        rowFor={rowFor}
        empty={
          <EmptyState
            icon="people-outline"
            title={query ? 'No shareholder matches' : 'No shareholders to choose from'}
            text="Add a new one here. The transaction keeps what you have entered."
          />
        }
      />
    </Page>
  );
}

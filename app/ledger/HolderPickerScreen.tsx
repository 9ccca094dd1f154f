import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { Spinner } from '@/components/base/Spinner';
import { HolderRow } from '@/components/holders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import {
  entryById,
  holderTermsOf,
  isSelectable,
  nameAndNumber,
  positionOn,
  type Holders,
} from '@/services/register';
import {
  balanceOf,
  balanceWithout,
  closeOf,
  type Shareholder,
  type ShareTransaction,
} from '@/services/rules';

/** Archived holders show only for a search, so that no one is added twice: last, unless they match best. */
function offered(found: Holders, query: string, edited?: ShareTransaction): Holders {
  if (query.trim() === '') return found.filter((holder) => isSelectable(holder, edited));
  const leads = (holder: Shareholder, rank: number): boolean => rank === 0 || isSelectable(holder, edited);
  return [...found.filter(leads), ...found.filter((holder, rank) => !leads(holder, rank))];
}

export function HolderPickerScreen({ navigation, route }: ScreenProps<'HolderPicker'>): ReactElement {
  const { party, date, editedId } = route.params;
  const state = useRegisterState();
  const { shareholders, transactions } = state;
  const [typed, setTyped] = useState('');
  const edited = useMemo(() => entryById(transactions, editedId), [transactions, editedId]);
  const { found, query, pending } = useSearch(shareholders, typed, holderTermsOf);
  const holders = useMemo(() => offered(found, query, edited), [found, query, edited]);
  const position = useMemo(() => positionOn(state, date), [state, date]);

  const choose = ({ id }: Shareholder): void =>
    navigation.popTo('TransactionForm', { picked: { party, holderId: id } }, { merge: true });

  function rowFor(holder: Shareholder): ReactElement {
    if (!isSelectable(holder, edited)) {
      const action = { label: 'Choose, and unarchive on saving', onPress: () => choose(holder) };
      return <Notice tone="amber" text={`${nameAndNumber(holder)} is archived.`} action={action} />;
    }
    const shares = balanceWithout(edited, holder.id, balanceOf(position, holder.id), closeOf(date));
    return <HolderRow chooses query={query} holder={holder} shares={shares} onPress={() => choose(holder)} />;
  }

  return (
    <Page title={party === 'from' ? 'From whom?' : 'To whom?'} onBack={navigation.goBack}>
      <SearchBox label="Search name or number" value={typed} onChange={setTyped} />
      <RecordList
        view={query}
        header={
          <>
            <Button
              look="quiet"
              label="New shareholder"
              onPress={() => navigation.navigate('ShareholderForm', { forParty: party, sought: typed })}
            />
            <AppText
              kind="small"
              muted
            >{`Balances on ${date}${edited ? ', without this entry' : ''}`}</AppText>
          </>
        }
        items={holders}
        keyOf={({ id }) => id}
        rowFor={rowFor}
        empty={
          pending ? (
            <Spinner label="Searching…" />
          ) : (
            <EmptyState
              icon="people-outline"
              title={query ? 'No shareholder matches' : 'No shareholders to choose from'}
              text="Add a new one here. The transaction keeps what you have entered."
            />
          )
        }
      />
    </Page>
  );
}

import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { TextButton } from '@/components/base/Button';
import { Heading } from '@/components/base/Heading';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { HolderRow } from '@/components/holders/HolderRow';
import { SearchBox } from '@/components/search/SearchBox';
import { NoMatch } from '@/components/search/SearchResult';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import {
  entryById,
  hasLedgerGap,
  holderTermsOf,
  isSelectable,
  listedHolders,
  positionOn,
  type Holders,
} from '@/services/register';
import { balanceOf, balanceWithout, closeOf, formatDate, type Shareholder } from '@/services/rules';

/** Archived holders show only for a search, so that no one is added twice: last, unless they match best. */
function offered(found: Holders, query: string, canChoose: (holder: Shareholder) => boolean): Holders {
  if (query === '') return found.filter(canChoose);
  const leads = (holder: Shareholder, rank: number): boolean => rank === 0 || canChoose(holder);
  return [...found.filter(leads), ...found.filter((holder, rank) => !leads(holder, rank))];
}

export function HolderPickerScreen({ navigation, route }: ScreenProps<'HolderPicker'>): ReactElement {
  const { party, date, editedId } = route.params;
  const state = useRegisterState();
  const { shareholders, transactions } = state;
  const { marks } = useFigures();
  const [typed, setTyped] = useState('');
  const edited = useMemo(() => entryById(transactions, editedId), [transactions, editedId]);
  const { found, query, pending } = useSearch(listedHolders(shareholders), typed, holderTermsOf);
  // What was lost may name someone who has been archived since.
  const canChoose = useCallback(
    (holder: Shareholder) => hasLedgerGap(state) || isSelectable(holder, edited),
    [state, edited],
  );
  const holders = useMemo(() => offered(found, query, canChoose), [found, query, canChoose]);
  const position = useMemo(() => positionOn(state, date), [state, date]);

  const choose = ({ id }: Shareholder): void =>
    navigation.popTo('TransactionForm', { picked: { party, holderId: id } }, { merge: true });

  function rowFor(holder: Shareholder): ReactElement {
    const shares = balanceWithout(edited, holder.id, balanceOf(position, holder.id), closeOf(date));
    return (
      <HolderRow
        caption={canChoose(holder) ? undefined : 'Saving unarchives'}
        query={query}
        holder={holder}
        shares={shares}
        onPress={() => choose(holder)}
      />
    );
  }

  return (
    <Page title={party === 'from' ? 'From whom?' : 'To whom?'}>
      <SearchBox label="Search name or number" value={typed} onChange={setTyped} />
      <RecordList
        view={query}
        header={
          <Heading text={`Shares on ${formatDate(date, marks)}`}>
            <TextButton
              label="New shareholder"
              onPress={() => navigation.navigate('ShareholderForm', { forParty: party, sought: typed })}
            />
          </Heading>
        }
        items={holders}
        keyOf={({ id }) => id}
        rowFor={rowFor}
        empty={
          <NoMatch pending={pending} noun="shareholder" advice="another spelling, or tap New shareholder" />
        }
      />
    </Page>
  );
}

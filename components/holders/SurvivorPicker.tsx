import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { NoMatch } from '@/components/search/NoMatch';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import { holderTermsOf, mergeCandidates, nameAndNumber } from '@/services/register';
import { balanceOf, type Shareholder } from '@/services/rules';

import { HolderRow } from './HolderRow';

type Props = { duplicate: Shareholder; onChoose(id: string): void };

/** Finds the other record of a holder who was entered twice. */
export function SurvivorPicker({ duplicate, onChoose }: Props): ReactElement {
  const { shareholders, position } = useRegisterState();
  const [typed, setTyped] = useState('');
  const candidates = useMemo(() => mergeCandidates(shareholders, duplicate), [shareholders, duplicate]);
  const { found, query, pending } = useSearch(candidates, typed, holderTermsOf);

  return (
    <>
      <SearchBox label="Search name or number" value={typed} onChange={setTyped} />
      <RecordList
        view={query}
        header={
          <AppText
            muted
          >{`If ${nameAndNumber(duplicate)} was entered twice, choose the other record. A preview comes next.`}</AppText>
        }
        items={found}
        keyOf={({ id }) => id}
        rowFor={(other) => (
          <HolderRow
            holder={other}
            shares={balanceOf(position, other.id)}
            query={query}
            onPress={() => onChoose(other.id)}
          />
        )}
        empty={<NoMatch pending={pending} noun="other shareholder" />}
      />
    </>
  );
}

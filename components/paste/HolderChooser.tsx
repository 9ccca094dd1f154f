import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { HolderRow } from '@/components/holders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import { answerForHolder, answerForName, holderTermsOf } from '@/services/register';
import { balanceOf, LIMITS, readRequired, type QuestionCase } from '@/services/rules';

import { Overlay } from './Overlay';

type Props = { about: QuestionCase; onChoose(answer: string): void; onBack(): void };

export function HolderChooser({ about, onChoose, onBack }: Props): ReactElement {
  const { shareholders, position } = useRegisterState();
  const [typed, setTyped] = useState('');
  // Archived holders are listed too, or they would be added a second time.
  const { found, query } = useSearch(shareholders, typed, holderTermsOf);
  const name = readRequired(typed, 'Name', LIMITS.nameLength);
  return (
    <Overlay title="Who is this?" onBack={onBack}>
      <SearchBox label="Search, or type a new name" value={typed} onChange={setTyped} />
      <RecordList
        view={query}
        header={
          <>
            <AppText muted>{about.subject.describe()}</AppText>
            {name.ok && (
              <Button
                look="quiet"
                label={`A new shareholder named ${name.value}`}
                onPress={() => onChoose(answerForName(name.value))}
              />
            )}
          </>
        }
        items={found}
        keyOf={({ id }) => id}
        rowFor={(holder) => (
          <HolderRow
            chooses
            holder={holder}
            query={query}
            shares={balanceOf(position, holder.id)}
            onPress={() => onChoose(answerForHolder(holder.id))}
          />
        )}
      />
    </Overlay>
  );
}

import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { SearchBox } from '@/components/base/SearchBox';
import { HolderRow } from '@/components/holders/HolderRow';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useSearch } from '@/hooks/search/useSearch';
import { describeCells, holderTermsOf, NEW_HOLDER, partyLabel, type PastedParty } from '@/services/register';
import {
  balanceOf,
  columnName,
  MEANING_NAMES,
  MEANINGS,
  TOP_ROWS,
  type ListKind,
  type Meaning,
  type PastedList,
  type SheetRow,
} from '@/services/rules';

import { Overlay } from './Overlay';

type Chooser<Choice> = { onChoose(choice: Choice): void; onBack(): void };

export const meaningName = (meaning?: Meaning): string => (meaning ? MEANING_NAMES[meaning] : 'Not used');

export function MeaningChooser({
  kind,
  list,
  column,
  onChoose,
  onBack,
}: Chooser<Meaning | undefined> & { kind: ListKind; list: PastedList; column: number }): ReactElement {
  const { rows, layout } = list;
  const samples = rows.filter(({ number, cells }) => number > (layout.heading?.number ?? 0) && cells[column]);
  const holds = describeCells(samples.slice(0, 4).map(({ cells }) => cells[column])) || 'nothing';
  const takenBy = (meaning?: Meaning): string | false => {
    if (layout.meanings[column] === meaning) return 'Chosen';
    return (
      !!meaning &&
      layout.meanings.includes(meaning) &&
      `Now: ${columnName(layout, layout.meanings.indexOf(meaning))}`
    );
  };
  return (
    <Overlay title="Take it for…" onBack={onBack}>
      <RecordList
        header={<AppText muted>{`“${columnName(layout, column)}” holds ${holds}`}</AppText>}
        items={[undefined, ...MEANINGS[kind]].map((meaning) => ({ meaning }))}
        keyOf={({ meaning }) => meaningName(meaning)}
        rowFor={({ meaning }) => (
          <Row
            chooses
            title={meaningName(meaning)}
            lines={[takenBy(meaning)]}
            onPress={() => onChoose(meaning)}
          />
        )}
      />
    </Overlay>
  );
}

export function HeadingChooser({
  list,
  onChoose,
  onBack,
}: Chooser<SheetRow | undefined> & { list: PastedList }): ReactElement {
  return (
    <Overlay title="Heading row" onBack={onBack}>
      <RecordList
        header={
          <>
            <AppText muted>Choose the row that names the columns. The rows above it are passed over.</AppText>
            <Button look="quiet" label="The list has no heading" onPress={() => onChoose(undefined)} />
          </>
        }
        items={list.rows.slice(0, TOP_ROWS)}
        keyOf={({ number }) => String(number)}
        rowFor={(row) => (
          <Row
            chooses
            title={`Row ${row.number}`}
            note={describeCells(row.cells)}
            onPress={() => onChoose(row)}
          />
        )}
      />
    </Overlay>
  );
}

export function PartyChooser({
  party,
  onChoose,
  onBack,
}: Chooser<string> & { party: PastedParty }): ReactElement {
  const { shareholders, position } = useRegisterState();
  const [typed, setTyped] = useState(party.namesakes.length > 0 ? party.name : '');
  // Archived holders are listed too, or they would be added a second time.
  const { found, query, pending } = useSearch(shareholders, typed, holderTermsOf);
  return (
    <Overlay title="Who is this?" onBack={onBack}>
      <SearchBox label="Search name or number" value={typed} onChange={setTyped} />
      <RecordList
        view={query}
        header={
          <>
            <AppText kind="small" muted>
              {`Your choice holds for every row that names ${partyLabel(party)}. If a row means someone else, put their registration number in its cell.`}
            </AppText>
            <Button look="quiet" label="A new shareholder" onPress={() => onChoose(NEW_HOLDER)} />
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
            onPress={() => onChoose(holder.id)}
          />
        )}
        empty={
          pending ? undefined : (
            <EmptyState
              icon="people-outline"
              title="No shareholder matches"
              text="Change the search, or add them as a new shareholder."
            />
          )
        }
      />
    </Overlay>
  );
}

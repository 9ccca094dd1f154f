import { useState, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { AllotmentFigures } from '@/components/batches/AllotmentFigures';
import { EntitlementRow } from '@/components/batches/EntitlementRow';
import { IssueTermsFields } from '@/components/batches/IssueTermsFields';
import { TakeUpSheet } from '@/components/batches/TakeUpSheet';
import { SearchBox, SearchToggle } from '@/components/search/SearchBox';
import { NoMatch } from '@/components/search/SearchResult';
import { useIssueToAllForm } from '@/hooks/batches/useIssueToAllForm';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { allotmentLine, holdingTermsOf, type Holding } from '@/services/register';

export function IssueToAllScreen(props: ScreenProps<'IssueToAll'>): ReactElement {
  const issue = useIssueToAllForm(props);
  const { form, currency, holdings, allotment, obstacle } = issue;
  // There is no query while the search box is closed.
  const [query, setQuery] = useState<string>();
  const [asked, setAsked] = useState<Holding>();
  const search = useSearch(holdings, query ?? '', holdingTermsOf);
  const isSearching = allotment !== undefined && search.query.trim() !== '';

  function confirm(): void {
    // A field with an error may be behind the search.
    setQuery(undefined);
    issue.confirm();
  }

  const header = (
    <>
      <IssueTermsFields form={form} currency={currency} />
      {issue.notices.map((text) => (
        <Notice key={text} tone="amber" text={text} />
      ))}
      {allotment && <AllotmentFigures allotment={allotment} price={form.understood('price')} />}
    </>
  );

  return (
    <Page
      title="Issue to All"
      action={allotment && <SearchToggle typed={query} onChange={setQuery} />}
      refusal={form.status.refusal}
      notice={obstacle}
      footer={<Button label="Confirm" disabled={obstacle !== undefined} onPress={confirm} />}
    >
      {query !== undefined && (
        <SearchBox autoFocus label="Search the holders" value={query} onChange={setQuery} />
      )}
      <RecordList
        view={search.query}
        header={isSearching ? undefined : header}
        items={allotment ? search.found : []}
        keyOf={({ holder }) => holder.id}
        startsCard={(_holding, index) => index === 0 && 'Tap a holder who takes fewer, or none'}
        rowFor={(holding) => (
          <EntitlementRow allotment={allotment!} holding={holding} onPress={() => setAsked(holding)} />
        )}
        empty={isSearching ? <NoMatch pending={search.pending} noun="holder" /> : undefined}
      />
      {asked && allotment && (
        <TakeUpSheet
          name={asked.holder.name}
          line={allotmentLine(allotment, asked)}
          onChange={(shares) => issue.lower(asked.holder.id, shares)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Page>
  );
}

import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { DistributionFields } from '@/components/dividends/DistributionFields';
import { PayoutRow, PayoutTotal } from '@/components/dividends/PayoutRow';
import { SearchToggle } from '@/components/dividends/SearchToggle';
import { NoMatch } from '@/components/search/NoMatch';
import { useFigures } from '@/hooks/base/useFigures';
import { useDistributionForm } from '@/hooks/dividends/useDistributionForm';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { explainLine, holdingTermsOf, nameAndNumber, previewLine, type Holding } from '@/services/register';

const LINES_WITHOUT_SEARCH = 8;

export function NewDistributionScreen(props: ScreenProps<'NewDistribution'>): ReactElement {
  const { navigation } = props;
  const { marks } = useFigures();
  const distribution = useDistributionForm(props);
  const { form, preview, obstacle, notice, confirm } = distribution;
  // While there is a search, it takes the place of the fields.
  const [typed, setTyped] = useState<string>();
  const isSearching = typed !== undefined;
  const holdings = useMemo(() => preview?.holdings ?? [], [preview]);
  const { found, query, pending } = useSearch(holdings, typed ?? '', holdingTermsOf);

  function rowFor(holding: Holding): ReactElement {
    const index = holdings.indexOf(holding);
    const line = previewLine(preview!, index);
    const explain = (): void =>
      navigation.navigate('PreviewedPayout', {
        payee: nameAndNumber(holding.holder),
        working: explainLine(preview!, holdings, index, line.amountMinor, marks),
      });
    return <PayoutRow line={line} unit={preview!} onPress={explain} />;
  }

  return (
    <Page
      title="New Distribution"
      onBack={navigation.goBack}
      action={
        (isSearching || holdings.length > LINES_WITHOUT_SEARCH) && (
          <SearchToggle typed={typed} onChange={setTyped} />
        )
      }
      refusal={form.status.refusal}
      notice={isSearching ? undefined : (obstacle ?? notice)}
      footer={!isSearching && <Button label="Confirm" disabled={obstacle !== undefined} onPress={confirm} />}
    >
      {isSearching && <SearchBox autoFocus label="Search name or number" value={typed} onChange={setTyped} />}
      <RecordList
        view={query}
        header={
          !isSearching && (
            <>
              <DistributionFields {...distribution} />
              {preview && (
                <Card>
                  <PayoutTotal terms={preview} />
                </Card>
              )}
            </>
          )
        }
        items={found}
        keyOf={({ holder }) => holder.id}
        rowFor={rowFor}
        empty={isSearching ? <NoMatch pending={pending} noun="line" /> : undefined}
      />
    </Page>
  );
}

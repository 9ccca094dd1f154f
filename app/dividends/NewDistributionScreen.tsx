import { useMemo, useState, type ReactElement } from 'react';

import { Button, IconButton } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { SearchBox } from '@/components/base/SearchBox';
import { DistributionFields } from '@/components/dividends/DistributionFields';
import { PayoutRow, PayoutTotal } from '@/components/dividends/PayoutRow';
import { PerShare } from '@/components/dividends/PerShare';
import { NoMatch } from '@/components/search/NoMatch';
import { useDistributionForm } from '@/hooks/dividends/useDistributionForm';
import { SHORT_DISTRIBUTION } from '@/hooks/dividends/useDividendList';
import { useSearch } from '@/hooks/search/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { holdingTermsOf, previewLine, rateOf, type Holding } from '@/services/register';
import { derivationOf } from '@/services/rules';

export function NewDistributionScreen(props: ScreenProps<'NewDistribution'>): ReactElement {
  const { navigation } = props;
  const distribution = useDistributionForm(props);
  const { form, preview, obstacle, futureEntriesNotice, equalNotice, confirm } = distribution;
  // While there is a search, it takes the place of the fields.
  const [typed, setTyped] = useState<string>();
  const isSearching = typed !== undefined;
  const holdings = useMemo(() => preview?.holdings ?? [], [preview]);
  const { found, query, pending } = useSearch(holdings, typed ?? '', holdingTermsOf);

  function rowFor(holding: Holding): ReactElement {
    const index = holdings.indexOf(holding);
    const line = previewLine(preview!, index);
    function explain(): void {
      const { recordDate, currency, currencyDecimals, poolMinor, rate } = preview!;
      const terms = { recordDate, currency, currencyDecimals, poolMinor, rate };
      navigation.navigate('PreviewedPayout', {
        line,
        terms,
        derivation: derivationOf(poolMinor, holdings, index, rateOf(terms)),
      });
    }
    return <PayoutRow line={line} terms={preview!} onPress={explain} />;
  }

  return (
    <Page
      title="New Distribution"
      onBack={navigation.goBack}
      action={
        (isSearching || holdings.length > SHORT_DISTRIBUTION) && (
          <IconButton
            label={isSearching ? 'Close search' : 'Search the lines'}
            icon={isSearching ? 'close' : 'search'}
            onPress={() => setTyped(isSearching ? undefined : '')}
          />
        )
      }
      refusal={form.status.refusal}
      footer={
        !isSearching && (
          <>
            {preview && <PayoutTotal terms={preview} />}
            {(obstacle ?? equalNotice) && <Notice tone="amber" text={obstacle ?? equalNotice!} />}
            <Button label="Confirm" disabled={obstacle !== undefined} onPress={confirm} />
          </>
        )
      }
    >
      {isSearching && <SearchBox label="Search name or number" value={typed} onChange={setTyped} />}
      <RecordList
        view={query}
        header={
          <>
            {!isSearching && futureEntriesNotice && <Notice tone="amber" text={futureEntriesNotice} />}
            {!isSearching && <DistributionFields {...distribution} />}
            {preview && <PerShare terms={preview} />}
          </>
        }
        items={found}
        keyOf={({ holder }) => holder.id}
        rowFor={rowFor}
        empty={isSearching ? <NoMatch pending={pending} noun="line" /> : undefined}
      />
    </Page>
  );
}

import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/base/Badge';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { SearchBox } from '@/components/base/SearchBox';
import type { ScreenProps } from '@/navigation/routes';
import { searchCurrencies } from '@/services/rules';

export function CurrencyPickerScreen({ navigation, route }: ScreenProps<'CurrencyPicker'>): ReactElement {
  const { current } = route.params;
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, current);

  return (
    <Page title="Currency" onBack={navigation.goBack}>
      <SearchBox label="Search by code or name" value={query} onChange={setQuery} />
      <RecordList
        view={query}
        items={currencies}
        keyOf={({ code }) => code}
        rowFor={({ code, name }) => {
          return (
            <Row
              badge={
                code === current ? (
                  <Badge tone="green" icon="checkmark" />
                ) : (
                  <Badge tone="blue" icon="cash-outline" />
                )
              }
              chooses
              title={code}
              lines={[name]}
              onPress={() => navigation.popTo('CapitalSettings', { picked: { currency: code } })}
            />
          );
        }}
        empty={
          <EmptyState
            icon="search"
            title="No currency matches"
            text="Try its three-letter code, such as EUR."
          />
        }
      />
    </Page>
  );
}

import { useState, type ReactElement } from 'react';

import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { SearchBox } from '@/components/search/SearchBox';
import { NoMatch } from '@/components/search/SearchResult';
import type { ScreenProps } from '@/navigation/routes';
import { searchCurrencies } from '@/services/rules';

export function CurrencyPickerScreen({ navigation, route }: ScreenProps<'CurrencyPicker'>): ReactElement {
  const { current } = route.params;
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, current);

  return (
    <Page title="Currency">
      <SearchBox label="Search by code or name" value={query} onChange={setQuery} />
      <RecordList
        view={query}
        items={currencies}
        keyOf={({ code }) => code}
        rowFor={({ code, name }) => (
          <Row
            icon={code === current ? 'checkmark' : undefined}
            title={code}
            lines={[name]}
            onPress={() => navigation.popTo('CapitalSettings', { currency: code }, { merge: true })}
          />
        )}
        empty={<NoMatch noun="currency" advice="its three-letter code, such as EUR" />}
      />
    </Page>
  );
}

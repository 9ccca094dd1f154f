import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/base/EmptyState';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { Spinner } from '@/components/base/Spinner';
import { useRegisterState } from '@/contexts/RegisterContext';
import { useFigures } from '@/hooks/base/useFigures';
import { useDebts, useReviews } from '@/hooks/dividends/useReviews';
import type { ScreenProps } from '@/navigation/routes';
import { describeDebts, holderOfStatus, numberLabel } from '@/services/register';

/** Everything that is still owed, the latest dividend first. */
export function OwedScreen({ navigation }: ScreenProps<'Owed'>): ReactElement {
  const state = useRegisterState();
  const { marks, minor } = useFigures();
  const reviews = useReviews();
  const debts = useDebts(reviews);
  const summary = useMemo(() => describeDebts(debts, marks).join('\n'), [debts, marks]);
  const items = useMemo(
    () =>
      [...debts]
        .reverse()
        .flatMap(({ distribution, unsettled }) => unsettled.map((status) => ({ distribution, status }))),
    [debts],
  );

  function rowFor({ distribution, status }: (typeof items)[number]): ReactElement {
    const { id: shareholderId, name, registrationNumber } = holderOfStatus(state, status);
    return (
      <Row
        title={name}
        lines={[numberLabel(registrationNumber), `Record date ${distribution.recordDate}`]}
        figure={minor(Math.abs(status.owed), distribution)}
        caption={status.owed > 0 ? 'owed to them' : 'owed by them'}
        onPress={() => navigation.navigate('Payout', { distributionId: distribution.id, shareholderId })}
      />
    );
  }

  return (
    <Page title="Still Owed" onBack={navigation.goBack}>
      <RecordList
        header={summary && <AppText kind="strong">{summary}</AppText>}
        items={items}
        keyOf={({ distribution, status }) => `${distribution.id} ${status.shareholderId}`}
        rowFor={rowFor}
        empty={
          reviews ? (
            <EmptyState icon="checkmark" title={summary ? 'Nothing else is owed' : 'Nothing is owed'} />
          ) : (
            <Spinner label="Checking…" />
          )
        }
      />
    </Page>
  );
}

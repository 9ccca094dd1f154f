import { useMemo, useState, type ReactElement } from 'react';

import { Button, ButtonRow, IconButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Fact } from '@/components/base/Fact';
import { Page } from '@/components/base/Page';
import { RecordList } from '@/components/base/RecordList';
import { Segments } from '@/components/base/Segments';
import { Surface } from '@/components/base/Surface';
import { PaymentRow } from '@/components/dividends/PayoutRow';
import { EntryRow, TYPE_OPTIONS } from '@/components/ledger/EntryRow';
import { HolderRemoval } from '@/components/shareholders/HolderRemoval';
import { HolderSummary } from '@/components/shareholders/HolderSummary';
import { useRegisterState } from '@/contexts/RegisterContext';
import type { ScreenProps } from '@/navigation/routes';
import { useFigures } from '@/hooks/useFigures';
import { describeOtherParty, historyOf, holderById, paymentsTo, totalsOf } from '@/services/register';
import { balanceOf, changeFor } from '@/services/rules';

export function ShareholderDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShareholderDetail'>): ReactElement {
  const { id } = route.params;
  const state = useRegisterState();
  const { count, money } = useFigures();
  const [section, setSection] = useState<'transactions' | 'dividends'>('transactions');
  const holder = holderById(state.shareholders, id);
  const payments = useMemo(
    () => (holder ? paymentsTo(state.distributions, holder) : []),
    [state.distributions, holder],
  );
  const totals = totalsOf(payments);
  if (!holder) return <Page title="Shareholder" onBack={navigation.goBack} />;

  const history = historyOf(state.transactions, id);
  const { entries, balances } = history;
  const shares = balanceOf(state.position, id);
  const steps = entries.map((entry, index) => ({ entry, balance: balances[index] })).reverse();

  const header = (
    <>
      <HolderSummary
        holder={holder}
        history={history}
        shares={shares}
        outstanding={state.position.outstanding}
        capital={state.capital!}
      />
      {!holder.archived && (
        <ButtonRow>
          {TYPE_OPTIONS.map(({ value: type, label }) => (
            <Button
              key={type}
              label={label}
              onPress={() => navigation.navigate('TransactionForm', { type, holderId: id })}
            />
          ))}
        </ButtonRow>
      )}
      <HolderRemoval
        holder={holder}
        hasShares={shares > 0}
        hasTransactions={entries.length > 0}
        onDeleted={navigation.goBack}
      />
      <Segments
        label="History"
        options={[
          { value: 'transactions', label: 'Transactions', count: count(entries.length) },
          { value: 'dividends', label: 'Dividends', count: count(payments.length) },
        ]}
        value={section}
        onChange={setSection}
      />
      {section === 'dividends' && totals.length > 0 && (
        <Surface>
          {totals.map(([currency, total]) => (
            <Fact key={currency} label={`Total in ${currency}`} value={money(total, currency)} />
          ))}
        </Surface>
      )}
    </>
  );

  return (
    <Page
      title="Shareholder"
      onBack={navigation.goBack}
      action={
        <IconButton
          label="Edit"
          icon="create-outline"
          onPress={() => navigation.navigate('ShareholderForm', { id })}
        />
      }
    >
      {section === 'transactions' ? (
        <RecordList
          header={header}
          items={steps}
          keyOf={({ entry }) => entry.id}
          rowFor={({ entry, balance }) => {
            const change = changeFor(id, entry);
            return (
              <EntryRow
                entry={entry}
                parties={describeOtherParty(state, entry, id)}
                figure={(change > 0 ? '+' : '') + count(change)}
                caption={`Balance ${count(balance)}`}
                onPress={() => navigation.navigate('TransactionDetail', { id: entry.id })}
              />
            );
          }}
          empty={<EmptyState icon="swap-horizontal" title="No transactions yet" />}
        />
      ) : (
        <RecordList
          header={header}
          items={payments}
          keyOf={({ distribution, line }) => `${distribution.id} ${line.shareholderId}`}
          rowFor={(payment) => <PaymentRow {...payment} />}
          empty={<EmptyState icon="cash-outline" title="No dividends yet" />}
        />
      )}
    </Page>
  );
}

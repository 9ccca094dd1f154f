import { useMemo, type ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { useFigures } from '@/hooks/base/useFigures';
import type { TabProps } from '@/navigation/routes';
import { describeDebts, type Debts } from '@/services/register';

type Props = TabProps & { title: string; debts: readonly Debts[] };

/** What is still owed, if anything, and the way to the list. */
export function OwedNotice({ title, debts, navigation }: Props): ReactElement | null {
  const { marks } = useFigures();
  const detail = useMemo(() => describeDebts(debts, marks).join('\n'), [debts, marks]);
  if (debts.length === 0) return null;
  if (debts.every(({ obstacle }) => obstacle))
    return <Notice tone="amber" text="Something may be owed" detail={detail} />;
  return (
    <Notice
      tone="amber"
      text={title}
      detail={detail}
      action={{ label: 'See what is owed', onPress: () => navigation.navigate('Owed') }}
    />
  );
}

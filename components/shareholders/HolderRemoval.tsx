import type { ReactElement } from 'react';

import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { useCommands } from '@/hooks/useCommands';
import { deleteShareholder, nameAndNumber, setArchived } from '@/services/register';
import type { Shareholder } from '@/services/rules';

type Props = { holder: Shareholder; hasShares: boolean; hasTransactions: boolean; onDeleted(): void };

/** Delete, Archive or Unarchive, whichever the holder's history allows, or the reason why none does. */
export function HolderRemoval({ holder, hasShares, hasTransactions, onDeleted }: Props): ReactElement {
  const { run, refusal } = useCommands();
  const archive = (archived: boolean) => () => run(() => setArchived(holder.id, archived));
  const text = `${nameAndNumber(holder)} will be removed from the register. This cannot be undone.`;
  const remove = (): Promise<void> =>
    run(() => deleteShareholder(holder.id), {
      ask: { title: 'Delete this shareholder?', text, yes: 'Delete', dangerous: true },
      onDone: onDeleted,
    });

  return (
    <>
      {refusal && <Notice tone="red" {...refusal} />}
      {holder.archived && <Button look="quiet" label="Unarchive" onPress={archive(false)} />}
      {!holder.archived && hasTransactions && !hasShares && (
        <Button look="quiet" label="Archive" onPress={archive(true)} />
      )}
      {hasTransactions ? (
        <AppText kind="small" muted>
          {hasShares
            ? 'A shareholder with transactions cannot be deleted, and one who holds shares cannot be archived.'
            : 'A shareholder with transactions cannot be deleted. Once archived, they are hidden from new transactions and keep their history.'}
        </AppText>
      ) : (
        <Button look="danger" label="Delete shareholder" onPress={remove} />
      )}
    </>
  );
}

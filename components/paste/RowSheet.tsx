import { useState, type ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { TextBox } from '@/components/form/TextField';
import type { StepProps } from '@/hooks/paste/usePaste';
import { withMend, withTicks } from '@/services/register';
import { excerpt, type ListRow, type Paste } from '@/services/rules';

type Props = StepProps & { row: ListRow; onClose(): void };

/** One row's cells, to be mended. However it is closed, what was typed is kept. */
export function RowSheet({ plan, form, row, onClose }: Props): ReactElement {
  const { columns, rows } = plan.list;
  const [mended, setMended] = useState<string[]>();
  const cells = mended ?? columns.map((_, place) => row.cells[place] ?? '');
  function close(also = (paste: Paste): Paste => paste): void {
    form.change((old) => also(mended ? withMend(old, row, mended) : old));
    onClose();
  }
  const below = rows.filter(({ number }) => number >= row.number);
  const untickBelow = (): void => close((old) => withTicks(old, below, false));
  const asTreasury = (): void =>
    close((old) => ({ ...old, treasury: { ...old.treasury, [row.to!.key]: 'yes' } }));
  const causes = plan.problems.get(row)?.map(({ cause }) => cause);
  const fields = columns.map(({ name }, place) => {
    const type = (text: string): void => setMended(cells.map((cell, at) => (at === place ? text : cell)));
    const kind = row.cells[place]?.includes('\n') ? 'lines' : 'name';
    return <TextBox key={place} label={name} kind={kind} value={cells[place]} onChangeText={type} />;
  });
  const done = (): void => close();
  return (
    <Sheet title={`Row ${row.number}`} onClose={done} footer={<Button label="Done" onPress={done} />}>
      {causes && <Notice tone="red" text={causes.join('\n')} />}
      {fields}
      <Button look="quiet" label="Untick from this row down" onPress={untickBelow} />
      {row.to && <Button look="quiet" label={`“${excerpt(row.to.name)}” is treasury`} onPress={asTreasury} />}
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { AppText, Caption } from '@/components/base/AppText';
import { Card, Surface } from '@/components/base/Card';
import { Notice } from '@/components/base/Notice';
import { RecordList } from '@/components/base/RecordList';
import { Row } from '@/components/base/Row';
import { FieldPair } from '@/components/form/FieldFrame';
import { TextBox } from '@/components/form/TextField';
import { HolderBadge } from '@/components/holders/HolderRow';
import type { StepProps } from '@/hooks/paste/usePaste';
import type { ScreenProps } from '@/navigation/routes';
import {
  checkLinesOf,
  describeAuthorizedNeeded,
  describeFiguresWanted,
  describeTouched,
  describeUpdate,
  mismatchOf,
  type ControlFigures,
} from '@/services/register';
import { groupedBy, MEANING_NAMES, readCount } from '@/services/rules';

import { LastRow } from './PasteField';

type Texts = Record<keyof ControlFigures, string>;
type Props = StepProps & { texts: Texts; typed?: ControlFigures; onType(texts: Texts): void };

// A shorter list is seen whole under Rows.
const LONG_LIST = 20;

export function CheckStep({ texts, typed, onType, ...step }: Props): ReactElement {
  const { plan, paste, form } = step;
  const navigation = useNavigation<ScreenProps<'Paste'>['navigation']>();
  const lines = useMemo(() => checkLinesOf(plan).map((line, key) => ({ ...line, key })), [plan]);
  const { state, replaced, entries, marks } = plan;
  const touched = useMemo(
    () => describeTouched(state, replaced?.entries ?? [], entries, marks),
    [state, replaced, entries, marks],
  );
  const mismatch = mismatchOf(plan, typed);
  const remedy = mismatch?.remedy;
  const mend = remedy && { label: remedy.action, onPress: () => form.change(remedy.mend) };
  const needed = !mismatch && describeAuthorizedNeeded(plan);
  const openCapital = (): void => navigation.navigate('CapitalSettings', { asCorrection: true });
  const raise = { label: 'Open Capital Settings', onPress: openCapital };

  function fieldFor(label: string, name: keyof Texts): ReactElement {
    const reading = readCount(texts[name] || '0', marks);
    const error = reading.ok ? undefined : reading.message;
    const type = (text: string): void => onType({ ...texts, [name]: text });
    return <TextBox label={label} kind="count" value={texts[name]} error={error} onChangeText={type} />;
  }
  const ticks = [...groupedBy(plan.updates, ({ detail }) => detail).values()].map((each) => {
    const [{ detail, holder }] = each;
    const updates = { ...paste.updates, [detail]: !paste.updates[detail] };
    const toggle = (): void => form.change((old) => ({ ...old, updates }));
    const title = `Update ${MEANING_NAMES[detail].toLowerCase()}`;
    const first = [
      `Of ${holder.name}${each[1] ? ` and ${each.length - 1} more` : ''}`,
      describeUpdate(each[0]),
    ];
    return <Row key={detail} title={title} lines={first} checked={!updates[detail]} onPress={toggle} />;
  });

  const header = (
    <>
      {entries.length > 0 && (
        <Surface>
          <AppText kind="strong">Check against your own records</AppText>
          <Caption>{describeFiguresWanted(plan)}</Caption>
          <FieldPair>
            {fieldFor('Shares held', 'shares')}
            {fieldFor('Shareholders', 'holders')}
          </FieldPair>
        </Surface>
      )}
      {mismatch && <Notice tone="amber" text={mismatch.text} detail={mismatch.detail} action={mend} />}
      {needed && <Notice tone="red" text={needed} action={raise} />}
      {(plan.list.rows.length > LONG_LIST || (mismatch && !remedy)) && <LastRow {...step} />}
      {touched && !mismatch && <Notice tone="amber" text={touched} />}
      {ticks.length > 0 && <Card>{ticks}</Card>}
      {ticks.length + lines.length === 0 && <Notice tone="green" text="This list changes no holding." />}
    </>
  );
  return (
    <RecordList
      header={header}
      items={lines}
      keyOf={({ key }) => `${key}`}
      startsCard={({ heading }, index) => heading !== lines[index - 1]?.heading && heading}
      rowFor={({ id, title, line, figure }) => {
        const open = id ? () => navigation.push('ShareholderDetail', { id }) : undefined;
        const badge = <HolderBadge holder={{ name: title }} />;
        return <Row badge={badge} title={title} lines={[line]} figure={figure} onPress={open} />;
      }}
    />
  );
}

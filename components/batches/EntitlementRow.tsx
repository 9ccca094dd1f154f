import { useContext, useRef, type ReactElement } from 'react';
import { View, type HostInstance } from 'react-native';

import { Button, ButtonRow } from '@/components/base/Button';
import { CardSection } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { TextBox } from '@/components/form/TextBox';
import { RevealContext } from '@/contexts/RevealContext';
import { useFigures } from '@/hooks/base/useFigures';
import {
  allotmentLine,
  describeShareAmount,
  isolated,
  numberLabel,
  type Allotment,
  type Holding,
} from '@/services/register';

type Props = {
  allotment: Allotment;
  holding: Holding;
  isOpen: boolean;
  onToggle(): void;
  onLower(text?: string): void;
};

export function EntitlementRow({ allotment, holding, isOpen, onToggle, onLower }: Props): ReactElement {
  const { count, readsAs, marks } = useFigures();
  const { holder, shares } = holding;
  const { ratio, lowerings } = allotment.offer;
  const { entitled, dropped, taken } = allotmentLine(allotment, holding);
  const quantity = taken.ok ? taken.value : 0;
  const typed = lowerings.get(holder.id) ?? String(entitled);
  const problem = taken.ok ? undefined : taken.message;
  const lowered = quantity === 0 ? 'left out' : 'fewer';

  // The field may open below the fold. Only a tap scrolls to it, and not a cell that the list reuses.
  const reveal = useContext(RevealContext);
  const line = useRef<HostInstance>(null);
  const isOpening = useRef(false);

  function toggle(): void {
    isOpening.current = !isOpen;
    onToggle();
  }

  function revealOpened(): void {
    if (isOpening.current) reveal(line.current!);
    isOpening.current = false;
  }

  function settle(text?: string): void {
    onLower(text);
    onToggle();
  }

  return (
    <View ref={line}>
      <Row
        title={holder.name}
        lines={[
          `${isolated(numberLabel(holder.registrationNumber))} · held ${count(shares)}`,
          quantity < entitled && `Entitled to ${count(entitled)}`,
          dropped.part > 0 && `${describeShareAmount(dropped, ratio, marks)} dropped`,
          holder.archived && 'Archived',
          !isOpen && problem,
        ]}
        figure={problem ? undefined : count(quantity)}
        caption={problem ? 'Check' : quantity < entitled ? lowered : 'new'}
        captionTone={problem ? 'red' : undefined}
        expanded={holder.archived ? undefined : isOpen}
        onPress={holder.archived ? undefined : toggle}
      />
      {isOpen && (
        <CardSection onLayout={revealOpened}>
          <TextBox
            label="Shares taken up"
            kind="count"
            selectTextOnFocus
            hint={readsAs(typed, quantity) ?? `At most ${count(entitled)}`}
            error={problem}
            value={typed}
            onChangeText={onLower}
          />
          <ButtonRow>
            <Button look="quiet" label="Leave out" onPress={() => settle('0')} />
            <Button look="quiet" label="Take up all" onPress={() => settle()} />
          </ButtonRow>
        </CardSection>
      )}
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { Menu } from './Menu';
import { Choice, Row } from './Row';
import { listOptions, type Options } from './Segments';
import { Tappable } from './Tappable';

/** With `asRow`, the chooser is a row of a card, titled by its label and with these lines beneath. */
export type ChooserLook = { label: string; asRow?: boolean; lines?: readonly string[] };

export function ChooserButton(props: ChooserLook & { shown: string; onPress(): void }): ReactElement {
  const { label, asRow, lines, shown, onPress } = props;
  return asRow ? (
    <Row title={label} lines={lines} choice={shown} onPress={onPress} />
  ) : (
    <Tappable aria-label={`${label}: ${shown}`} onPress={() => onPress()} style={styles.button}>
      <Choice text={shown} />
    </Tappable>
  );
}

type Props<Value extends string> = ChooserLook & {
  options: Options<Value>;
  value?: Value;
  /** What the chooser says, where that is not the chosen option's label. */
  shown?: string;
  onChange(value: NoInfer<Value>): void;
};

/** A small choice, such as a sort or a filter. Its options open in a menu. */
export function Chooser<Value extends string>({
  options,
  value,
  shown,
  onChange,
  ...look
}: Props<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const items = listOptions(options).map(([option, label]) => ({
    label,
    chosen: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <>
      <ChooserButton
        {...look}
        shown={shown ?? items.find(({ chosen }) => chosen)?.label ?? 'Choose'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <Menu title={look.label} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingLeft: space.medium, paddingRight: space.tight, maxWidth: '100%' },
});

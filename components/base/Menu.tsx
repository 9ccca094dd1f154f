import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size, space, tones } from '@/theme';

import { AppText } from './AppText';
import { IconButton, type Action } from './Button';
import { divided } from './Card';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

export type MenuItem = Action & {
  dangerous?: boolean;
  /** Makes it one of several options. */ chosen?: boolean;
};
type Items = readonly (MenuItem | false | undefined)[];

/** A list of things to do or to choose. It closes on a tap. */
export function Menu({
  title,
  items,
  onClose,
}: {
  title: string;
  items: Items;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter((item) => !!item)
          .map(({ label, dangerous, chosen, onPress }, index) => (
            <Tappable
              key={index}
              role={chosen === undefined ? 'button' : 'radio'}
              aria-checked={chosen}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={[divided, styles.item]}
            >
              <AppText color={dangerous ? tones.red.ink : palette.accent} style={styles.label}>
                {label}
              </AppText>
              {chosen && <Icon name="checkmark" />}
            </Tappable>
          ))}
      </View>
    </Sheet>
  );
}

/** The ⋯ button, for what is seldom done. */
export function MoreMenu({ items }: { items: Items }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton label="More" icon="ellipsis-horizontal" onPress={() => setOpen(true)} />
      {isOpen && <Menu title="More" items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: size.control, flexDirection: 'row', alignItems: 'center', paddingVertical: space.tight },
  label: { flex: 1 },
});

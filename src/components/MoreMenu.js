import { useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';

import { useRoles } from '../theme';
import { IconButton } from './Button';
import { useSingleTap } from './DoubleTapGuard';
import { useBackPress } from './useBackPress';

function Item({ onPress, ...props }) {
  return (
    <Menu.Item onPress={useSingleTap(onPress)} titleStyle={{ color: useRoles().text }} {...props} />
  );
}

/** Three dots that hold rare actions: { title, onPress, testID }. */
export function MoreMenu({ label, items }) {
  const [open, setOpen] = useState(false);
  // Paper closes the menu on Back but lets the press go on, to leave the screen as well.
  useBackPress(() => setOpen(false), open);

  const button = (
    <IconButton
      testID="more"
      icon="dots-vertical"
      color="quiet"
      label={label}
      onPress={() => setOpen(true)}
    />
  );
  if (!open) return button;
  return (
    // Edge to edge, the anchor's place already counts the status bar, which Paper would add again.
    <Menu visible statusBarHeight={0} anchor={button} onDismiss={() => setOpen(false)}>
      <Items items={items} onChosen={() => setOpen(false)} />
    </Menu>
  );
}

function Items({ items, onChosen }) {
  return (
    <View role="menu">
      {items.map(({ onPress, ...item }) => (
        <Item
          key={item.title}
          {...item}
          onPress={() => {
            onChosen();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

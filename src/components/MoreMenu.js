import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';

import { TIGHT_TEXT, themedStyles, useRoles } from '../theme';
import { IconButton } from './Button';
import { useSingleTap } from './DoubleTapGuard';
import { Icon } from './Icon';
import { useBackPress } from './useBackPress';

function Item({ isOn, onPress, ...props }) {
  const styles = useStyles();
  const option = isOn !== undefined && {
    leadingIcon: () => <Icon name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'} />,
    accessibilityState: { checked: isOn },
  };
  return (
    <Menu.Item
      onPress={useSingleTap(onPress)}
      style={styles.item}
      contentStyle={styles.words}
      titleStyle={{ color: useRoles().text }}
      titleMaxFontSizeMultiplier={TIGHT_TEXT}
      {...option}
      {...props}
    />
  );
}

/** Three dots that hold rare actions: { title, onPress, testID }, and `isOn` for one that switches. */
export function MoreMenu({ label, items, testID = 'more' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  // Paper closes the menu on Back but lets the press go on, to leave the screen as well.
  useBackPress(() => setOpen(false), open);

  const button = (
    <IconButton
      testID={testID}
      icon="dots-vertical"
      color="quiet"
      label={label}
      onPress={() => setOpen(true)}
    />
  );
  if (!open) return button;
  return (
    // Edge to edge, the anchor's place already counts the status bar, which Paper would add again.
    <Menu
      visible
      statusBarHeight={0}
      anchor={button}
      contentStyle={styles.menu}
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => setOpen(false)}
    >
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

const useStyles = themedStyles((roles) => ({
  menu: { borderWidth: 1, borderColor: roles.line },
  // Wider than Paper's own limits, which cut larger text.
  item: { maxWidth: 304 },
  words: { maxWidth: 236 },
}));

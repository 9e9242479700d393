import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';

import { SPACE } from '../theme';
import { useSingleTap } from './DoubleTapGuard';
import { Icon } from './Icon';
import { Text } from './Text';

/** Icon, title, description, and at the end `trailing`, or a chevron if it can be pressed. */
export function Row({ icon, iconColor, title, description, trailing, onPress, style, ...props }) {
  const pressOnce = useSingleTap(onPress);
  const end = trailing ?? (onPress && <Icon name="chevron-right" color="quiet" />);
  const side = (content) => content && (() => <View style={styles.side}>{content}</View>);
  return (
    <List.Item
      // The app's own text is quicker than Paper's, which merges a theme on every render.
      title={() => <Text selectable={false}>{title}</Text>}
      description={
        description &&
        (() => (
          <Text variant="detail" color="quiet" selectable={false}>
            {description}
          </Text>
        ))
      }
      left={side(icon && <Icon name={icon} color={iconColor} />)}
      right={side(end)}
      role={onPress && 'button'}
      onPress={onPress && pressOnce}
      style={[styles.row, style]}
      {...props}
    />
  );
}

/** The whole row is the switch, which makes it a target for a thumb. */
export function SwitchRow({ value, onChange, ...props }) {
  const icon = value ? 'toggle-switch' : 'toggle-switch-off-outline';
  return (
    <Row
      role="switch"
      aria-checked={value}
      trailing={<Icon name={icon} size={40} color={value ? 'primary' : 'quiet'} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', paddingVertical: SPACE.xs },
  side: { justifyContent: 'center', paddingHorizontal: SPACE.s },
});

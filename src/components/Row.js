import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACE } from '../theme';
import { useSingleTap } from './DoubleTapGuard';
import { Icon } from './Icon';
import { Text } from './Text';

/** Icon, title, description, and at the end `trailing`, or a chevron if it can be pressed. */
export function Row({ icon, iconColor, title, description, trailing, onPress, style, ...props }) {
  const pressOnce = useSingleTap(onPress);
  const end = trailing ?? (onPress && <Icon name="chevron-right" color="quiet" />);
  const content = (
    <View style={styles.content}>
      {icon && (
        <View style={styles.side}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      <View style={styles.words}>
        <Text selectable={false}>{title}</Text>
        {description && (
          <Text variant="detail" color="quiet" selectable={false}>
            {description}
          </Text>
        )}
      </View>
      {end && <View style={styles.side}>{end}</View>}
    </View>
  );
  // Paper disables a row that has no action, and a screen reader then says so.
  return onPress ? (
    <TouchableRipple role="button" onPress={pressOnce} style={[styles.row, style]} {...props}>
      {content}
    </TouchableRipple>
  ) : (
    <View accessible style={[styles.row, style]} {...props}>
      {content}
    </View>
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
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    paddingHorizontal: SPACE.s,
  },
  content: { flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'center', marginVertical: 6, paddingLeft: SPACE.s },
  side: { justifyContent: 'center', paddingHorizontal: SPACE.s },
});

import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';

import { SPACE, useRoles } from '../theme';
import { useSingleTap } from './DoubleTapGuard';
import { Icon } from './Icon';
import { Text } from './Text';

/** An icon or `leading`, title, description, and then `trailing`, or a chevron if it can be pressed. */
export function Row({
  icon,
  iconColor,
  leading,
  title,
  description,
  trailing,
  onPress,
  style,
  children,
  ...props
}) {
  const pressOnce = useSingleTap(onPress);
  const start = leading ?? (icon && <Icon name={icon} color={iconColor} />);
  const end = trailing ?? (onPress && <Icon name="chevron-right" color="quiet" />);
  const content = (
    <View style={styles.content}>
      {start && <View style={styles.side}>{start}</View>}
      <View style={styles.words}>
        <Text variant="rowTitle" selectable={false}>
          {title}
        </Text>
        {description && (
          <Text variant="detail" color="quiet" selectable={false}>
            {description}
          </Text>
        )}
        {children}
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

/** A thumb can press the whole row. A screen reader or a keyboard reaches the switch itself. */
export function SwitchRow({ value, onChange, ...props }) {
  const { primary } = useRoles();
  const control = (
    <View style={styles.untouchable}>
      <Switch
        accessibilityLabel={props.title}
        value={value}
        color={primary}
        onValueChange={onChange}
      />
    </View>
  );
  return (
    <Row
      role="none"
      accessible={false}
      tabIndex={-1}
      trailing={control}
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
  untouchable: { pointerEvents: 'none' },
  content: { flexDirection: 'row' },
  words: { flex: 1, justifyContent: 'center', marginVertical: 6, paddingLeft: SPACE.s },
  side: { justifyContent: 'center', paddingHorizontal: SPACE.s },
});

import { Pressable, StyleSheet } from 'react-native';

import { TOUCH } from '../theme';
import { useSingleTap } from './DoubleTapGuard';

/**
 * Anything that can be pressed. A doubled tap acts once, unless it is `rapid`: for controls where
 * a second tap is harmless or has rules of its own.
 */
export function Tappable({
  onPress,
  rapid,
  disabled,
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...props
}) {
  const pressOnce = useSingleTap(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={rapid ? () => onPress() : pressOnce}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});

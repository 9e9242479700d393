import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { animate, useIsStill } from './motion';
import { Text } from './Text';

const TONES = {
  success: { icon: 'check-circle', iconColor: 'toastIcon', ink: 'onToast' },
  warning: { icon: 'timer-alert-outline', iconColor: 'onToast', ink: 'onToast' },
  failure: { icon: 'alert-circle', iconColor: 'onError', ink: 'onError' },
};

/**
 * A passing message that takes no touches, except on its `action`, which holds Button props. A new
 * `id` shows it afresh.
 */
export function Toast({ id, message, cause, tone = 'success', action }) {
  const styles = useStyles();
  const isStill = useIsStill();
  const [scale] = useState(() => new Animated.Value(1));
  const motion = { transform: [{ scale }] };

  useEffect(() => {
    if (isStill) return undefined;
    scale.setValue(0.9);
    return animate(scale, { toValue: 1, duration: 150 });
  }, [id, isStill, scale]);

  const { icon, iconColor, ink } = TONES[tone];
  return (
    <Animated.View style={[styles.toast, styles[tone], action && styles.withAction, motion]}>
      {!action && <Icon name={icon} size={20} color={iconColor} />}
      <View key={id} role="alert" style={styles.words}>
        <Text testID="toast" variant="label" color={ink} tight>
          {message}
        </Text>
        {cause && (
          <Text testID="toast-cause" variant="small" color={ink} tight>
            {cause}
          </Text>
        )}
      </View>
      {action && <Button kind="plain" color={iconColor} tight {...action} />}
    </Animated.View>
  );
}

const useStyles = themedStyles((roles) => ({
  toast: {
    pointerEvents: 'none',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: 40,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile + SPACE.xs,
    backgroundColor: roles.toast,
  },
  failure: { backgroundColor: roles.error },
  withAction: { pointerEvents: 'box-none', gap: 0, paddingVertical: 0, paddingRight: 0 },
  words: { flexShrink: 1 },
}));

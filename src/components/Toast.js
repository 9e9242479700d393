import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACE, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A passing message that takes no touches. A new `id` shows and announces it afresh. */
export function Toast({ id, message, cause, failed }) {
  const styles = useStyles();
  const arrived = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({ transform: [{ scale: 0.9 + 0.1 * arrived.get() }] }));

  useEffect(() => {
    arrived.set(0);
    arrived.set(withTiming(1, { duration: 150 }));
  }, [id, message, cause, arrived]);
  useAnnouncement([message, cause].filter(Boolean).join('. '), id);

  const ink = failed ? 'onError' : 'onToast';
  return (
    <Animated.View style={[styles.toast, failed && styles.failed, motion]}>
      <Icon
        name={failed ? 'alert-circle' : 'check-circle'}
        size={20}
        color={failed ? ink : 'toastIcon'}
      />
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
    </Animated.View>
  );
}

const useStyles = themedStyles((roles) => ({
  toast: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    minHeight: 40,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: roles.toast,
  },
  failed: { backgroundColor: roles.error },
  words: { flexShrink: 1 },
}));

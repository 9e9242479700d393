import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { SPACE, themedStyles } from '../theme';
import { Text } from './Text';

/** Shows the time left of `seconds`. Every step is timed from `msLeft()`, so none drifts. */
export function Countdown({ seconds, msLeft, compact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [whole, setWhole] = useState(seconds);
  const still = useReducedMotion();
  const left = useSharedValue(1);
  const drain = useAnimatedStyle(() => ({ transform: [{ scaleX: left.get() }] }));

  useEffect(() => {
    function show(second) {
      setWhole(second);
      // With reduced motion the bar steps down once a second.
      if (still) left.set(second / seconds);
    }
    const timers = Array.from({ length: seconds - 1 }, (_, index) => seconds - 1 - index).map(
      (second) => setTimeout(() => show(second), msLeft() - second * 1000),
    );
    if (!still) left.set(withTiming(0, { duration: msLeft(), easing: Easing.linear }));
    return () => timers.forEach(clearTimeout);
  }, [left, msLeft, seconds, still]);

  return (
    <View
      role="timer"
      accessible
      aria-label={t('session.secondsLeft', { count: whole })}
      style={styles.box}
    >
      <Text
        testID="countdown"
        variant={compact ? 'figure' : 'giant'}
        color="primary"
        allowFontScaling={false}
      >
        {whole}
      </Text>
      <View style={styles.track}>
        <Animated.View testID="countdown-bar" style={[styles.fill, drain]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  box: { alignItems: 'center', paddingHorizontal: SPACE.l },
  track: {
    alignSelf: 'stretch',
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: roles.track,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: roles.primary },
}));

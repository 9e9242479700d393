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

/** Shows the time left of `seconds`. `msLeft()` reads it, so a late frame never shows it wrong. */
export function Countdown({ seconds, msLeft, compact }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [whole, setWhole] = useState(seconds);
  const still = useReducedMotion();
  const left = useSharedValue(1);
  const drain = useAnimatedStyle(() => ({ transform: [{ scaleX: left.get() }] }));

  useEffect(() => {
    let timer;
    (function tick() {
      const ms = msLeft();
      setWhole(Math.max(1, Math.ceil(ms / 1000)));
      // With reduced motion the bar steps down once a second.
      if (still) left.set(ms / 1000 / seconds);
      if (ms > 0) timer = setTimeout(tick, ms % 1000 || 1000);
    })();
    if (!still) left.set(withTiming(0, { duration: msLeft(), easing: Easing.linear }));
    return () => clearTimeout(timer);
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

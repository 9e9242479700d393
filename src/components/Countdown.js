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
    const ms = msLeft();
    // With reduced motion the bar steps down once a second.
    left.set(still ? whole / seconds : withTiming(0, { duration: ms, easing: Easing.linear }));
    const showNext = () => setWhole(Math.max(1, Math.min(whole - 1, Math.ceil(msLeft() / 1000))));
    const timer = setTimeout(showNext, ms - (whole - 1) * 1000);
    return () => clearTimeout(timer);
  }, [left, msLeft, seconds, still, whole]);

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

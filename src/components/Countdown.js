import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { SPACE, themedStyles } from '../theme';
import { animate, useIsStill } from './motion';
import { Text } from './Text';

/** The `secondsLeft` of a countdown of `seconds` that has just begun, and a bar that drains. */
export function Countdown({ seconds, secondsLeft, large }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStill = useIsStill();
  const [left] = useState(() => new Animated.Value(1));
  const drain = { transform: [{ scaleX: left }] };

  // With reduced motion the bar steps down once a second.
  const step = isStill ? secondsLeft / seconds : null;
  useEffect(() => {
    if (step !== null) return left.setValue(step);
    return animate(left, { toValue: 0, duration: seconds * 1000, easing: Easing.linear });
  }, [left, seconds, step]);

  return (
    <View
      role="timer"
      accessible
      aria-label={t('session.secondsLeft', { count: secondsLeft })}
      style={large ? styles.above : styles.beside}
    >
      <Text
        testID="countdown"
        variant={large ? 'giant' : 'figure'}
        color="primary"
        center
        allowFontScaling={false}
        style={styles.number}
      >
        {secondsLeft}
      </Text>
      <View style={[styles.track, large ? styles.wide : styles.grow]}>
        <Animated.View testID="countdown-bar" style={[styles.fill, drain]} />
      </View>
    </View>
  );
}

/** The last seconds and zero, filling their parent so that they read from the penalty spot. */
export function LastSeconds({ secondsLeft }) {
  const styles = useStyles();
  const isOver = secondsLeft === 0;
  return (
    <View testID="last-seconds" style={[StyleSheet.absoluteFill, styles.signal]}>
      <View style={[StyleSheet.absoluteFill, isOver ? styles.over : styles.closing]} />
      <Text variant="colossal" color={isOver ? 'onError' : 'onCaution'} allowFontScaling={false}>
        {secondsLeft}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  above: { flex: 1, alignItems: 'center', paddingHorizontal: SPACE.l },
  beside: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.s },
  number: { minWidth: 48 },
  track: { height: 12, borderRadius: 6, overflow: 'hidden', backgroundColor: roles.track },
  wide: { alignSelf: 'stretch' },
  grow: { flex: 1 },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: roles.primary },
  // The zones show through, and still take taps.
  signal: {
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  closing: { backgroundColor: roles.caution, opacity: 0.8 },
  over: { backgroundColor: roles.error, opacity: 0.85 },
}));

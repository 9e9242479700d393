import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, themedStyles, useRoles } from '../../theme';
import { Tappable } from '../Tappable';
import { Canvas } from './Canvas';
import { usePlots } from './usePlots';

// What the direction chart and the height chart have in common.

export const BAR_PARTS = { goal: 'goalBar', saved: 'savedBar', miss: 'missBar' };

/** Each bar's parts, whole and outline, as percents of a plot that the longest of them fills. */
export function measureBars(bars) {
  const sum = (shotsOf) => bars.reduce((total, bar) => total + shotsOf(bar), 0) || 1;
  const [own, other] = [sum((bar) => bar.shots), sum((bar) => bar.other?.shots ?? 0)];
  const sizes = bars.flatMap((bar) => [bar.shots / own, (bar.other?.shots ?? 0) / other]);
  const scale = 100 / (Math.max(...sizes) || 1);
  return bars.map((bar) => {
    const length = (shots) => (shots / own) * scale;
    return {
      parts: { goal: length(bar.goals), saved: length(bar.saved), miss: length(bar.missed) },
      whole: length(bar.shots),
      outline: ((bar.other?.shots ?? 0) / other) * scale,
    };
  });
}

/** A box whose width (if `level`) or height follows a bar as it animates. */
function Follower({ percent, level, style, children }) {
  const side = level ? 'width' : 'height';
  const length = useAnimatedStyle(() => ({ [side]: withTiming(`${percent}%`, { duration: 250 }) }));
  return <Animated.View style={[style, length]}>{children}</Animated.View>;
}

/** Holds a bar's place, so its label sits at the end. With no canvas it paints the bar itself. */
export function BarSpace({ size, level, thickness }) {
  const roles = useRoles();
  const { plots } = usePlots();
  const shape = level
    ? { height: thickness, flexDirection: 'row' }
    : { width: thickness, flexDirection: 'column-reverse' };
  return (
    <Follower percent={size.whole} level={level} style={shape}>
      {!plots &&
        Object.entries(BAR_PARTS).map(([part, color]) => (
          <View key={part} style={{ flex: size.parts[part], backgroundColor: roles[color] }} />
        ))}
    </Follower>
  );
}

export function Outline({ size, level }) {
  const thickness = level ? { height: 8 } : { width: 12 };
  return <Follower percent={size.outline} level={level} style={[useStyles().outline, thickness]} />;
}

export function BarCanvas({ sizes, level, thickness, height, style, testID }) {
  const roles = useRoles();
  const { plots } = usePlots();
  const colors = Object.values(BAR_PARTS).map((color) => roles[color]);
  const lengths = sizes.map(({ parts }) => parts);
  return (
    plots && (
      <Canvas testID={testID} style={[style, { bottom: 'auto', height }]}>
        <plots.StackedBars {...{ lengths, colors, thickness, level, height }} />
      </Canvas>
    )
  );
}

/** A button over a bar's whole column or row, so that even an empty bar is a large target. */
export function BarButton({ bar, chosen, onChoose, style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('spread.barLabel', {
    ...bar,
    band: t(`band.${bar.band}`),
    shots: t('common.shots', { count: bar.shots }),
    goals: t('common.goals', { count: bar.goals }),
  });
  return (
    <View style={[styles.button, chosen && styles.chosen, style]}>
      {children}
      <Tappable
        rapid
        testID={`bar-${bar.band}`}
        aria-label={label}
        aria-expanded={chosen}
        style={StyleSheet.absoluteFill}
        onPress={() => onChoose(bar.band)}
      />
    </View>
  );
}

/** A bar's attempts and, if there are any, its accuracy. */
export const factsOf = (t, { shots, accuracy }) => [
  t('common.shots', { count: shots }),
  ...(shots > 0 ? [t('spread.scored', { accuracy })] : []),
];

const useStyles = themedStyles((roles) => ({
  button: { borderRadius: RADIUS.control },
  chosen: { backgroundColor: roles.chosenBar },
  outline: { borderWidth: 1, borderColor: roles.quiet },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT, SPACE, themedStyles, useRoles } from '../../theme';
import { Meters } from '../Meter';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { Canvas } from './Canvas';
import { usePlots } from './usePlots';

const AXIS_WIDTH = 40;
const LINE_HEIGHT = 18;
// Up to a week is read out day by day. More than that is outlined.
const SPOKEN_IN_FULL = 7;

function spokenTrend(t, points, dateOf) {
  const say = ({ day, accuracy }) => t('trend.point', { date: dateOf(day), accuracy });
  if (points.length <= SPOKEN_IN_FULL) return points.map(say).join(t('common.dot'));
  const ranked = [...points].sort((a, b) => a.accuracy - b.accuracy);
  const [first, last] = [say(points[0]), say(points[points.length - 1])];
  return t('trend.outline', { first, last, lowest: say(ranked[0]), highest: say(ranked.pop()) });
}

/** Points { day, accuracy } over the `days` [first, last], on a true time axis. */
export function TrendChart({ points, days, dateOf }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const styles = useStyles();
  const { plots, unavailable } = usePlots();
  if (unavailable) {
    const rows = points.map(({ day, accuracy }) => ({
      label: dateOf(day),
      percent: accuracy,
      color: 'trend',
      text: t('common.percent', { value: accuracy }),
    }));
    return <Meters rows={rows} />;
  }

  const label = spokenTrend(t, points, dateOf);
  const dates = [days[0], (days[0] + days[1]) / 2, days[1]].map(dateOf);
  const small = { variant: 'small', color: 'quiet', allowFontScaling: false };
  return (
    <View testID="trend" accessible role="img" aria-label={label} style={LEFT_TO_RIGHT}>
      <View style={styles.plot}>
        {[100, 50, 0].map((value) => (
          <View key={value} style={styles.level}>
            <Text {...small} style={styles.percent}>
              {t('common.percent', { value })}
            </Text>
            <View style={styles.rule} />
          </View>
        ))}
        {plots && (
          <Canvas testID="trend-plot" style={styles.canvas}>
            <plots.TrendLine
              points={points}
              days={days}
              color={roles.trend}
              dotColor={roles.good}
              inset={LINE_HEIGHT / 2}
            />
          </Canvas>
        )}
      </View>
      <Inline spread style={styles.dates}>
        {dates.map((date, index) => (
          <Text key={index} {...small}>
            {date}
          </Text>
        ))}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  plot: { height: 160, justifyContent: 'space-between' },
  level: { height: LINE_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  percent: { width: AXIS_WIDTH, paddingRight: SPACE.xs, textAlign: 'right' },
  rule: { flex: 1, height: 1, backgroundColor: roles.line },
  canvas: { left: AXIS_WIDTH },
  dates: { marginLeft: AXIS_WIDTH },
}));

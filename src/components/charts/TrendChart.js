import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, themedStyles, useRoles } from '../../theme';
import { Meters } from '../Meter';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { Canvas } from './Canvas';
import { usePlots } from './usePlots';

const AXIS_WIDTH = 40;
const LINE_HEIGHT = 18;

/** Points { day, date, accuracy } on a true time axis. `dates` label its start, middle and end. */
export function TrendChart({ points, days, dates }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const styles = useStyles();
  const { plots, unavailable } = usePlots();
  const rows = points.map(({ date, accuracy }) => ({
    label: date,
    percent: accuracy,
    color: 'trend',
    text: t('common.percent', { value: accuracy }),
  }));
  if (unavailable) return <Meters rows={rows} />;
  const label = points.map((point) => t('trend.point', point)).join(t('common.dot'));

  const small = { variant: 'small', color: 'quiet', allowFontScaling: false };
  return (
    <View testID="trend" accessible role="img" aria-label={label}>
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

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LEFT_TO_RIGHT, SPACE, themedStyles } from '../../theme';
import { Text } from '../Text';

const LANES = ['left', 'center', 'right'];
const LANE_HEIGHT = 20;
const DOT_SIZE = 8;

/** Shots in order, a lane for each direction. Those that went `solidDirection` are solid. */
export function KeeperStrip({ directions, solidDirection, slots }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = LANES.map((band) => t(`band.${band}`));
  const order = directions
    .map((band) => names[LANES.indexOf(band)] ?? t('zone.none'))
    .join(t('common.betweenItems'));
  return (
    <View
      testID="keeper-strip"
      accessible
      role="img"
      aria-label={t('keeper.order', { order })}
      style={styles.strip}
    >
      <Text variant="small" color="quiet" allowFontScaling={false} style={styles.names}>
        {names.join('\n')}
      </Text>
      <View style={styles.plot}>
        {LANES.map((band) => (
          <View key={band} style={styles.lane} />
        ))}
        {directions.map(
          (band, index) =>
            band && (
              <View
                key={index}
                style={[
                  styles.dot,
                  styles[band],
                  band === solidDirection && styles.solid,
                  { left: `${(100 * (index + 0.5)) / slots}%` },
                ]}
              />
            ),
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  strip: { ...LEFT_TO_RIGHT, flexDirection: 'row', gap: SPACE.s },
  names: { lineHeight: LANE_HEIGHT },
  plot: { flex: 1, justifyContent: 'space-around' },
  lane: { height: 1, backgroundColor: roles.line },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1.5,
    borderColor: roles.primary,
    backgroundColor: roles.surface,
  },
  solid: { backgroundColor: roles.primary },
  ...Object.fromEntries(LANES.map((band, lane) => [band, { top: (lane + 0.5) * LANE_HEIGHT }])),
}));

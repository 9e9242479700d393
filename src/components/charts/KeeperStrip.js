import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line } from 'react-native-svg';

import { LEFT_TO_RIGHT, useRoles } from '../../theme';
import { Inline } from '../Stack';
import { StretchingSvg } from '../StretchingSvg';
import { Text } from '../Text';

const LANES = ['left', 'center', 'right'];
const LANE_HEIGHT = 22;
const middleOf = (lane) => (lane + 0.5) * LANE_HEIGHT;

/** Shots in order, a lane for each direction. Those that `met` names are solid; null is a gap. */
export function KeeperStrip({ directions, met, slots }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const order = directions.map((band) => t(band ? `band.${band}` : 'zone.none')).join(', ');
  return (
    <Inline
      testID="keeper-strip"
      accessible
      role="img"
      aria-label={t('keeper.order', { order })}
      style={LEFT_TO_RIGHT}
    >
      <View>
        {LANES.map((band) => (
          <Text
            key={band}
            variant="small"
            color="quiet"
            allowFontScaling={false}
            style={styles.lane}
          >
            {t(`band.${band}`)}
          </Text>
        ))}
      </View>
      <StretchingSvg style={styles.plot}>
        {LANES.map((band, lane) => (
          <Line
            key={band}
            x1="0"
            x2="100%"
            y1={middleOf(lane)}
            y2={middleOf(lane)}
            stroke={roles.line}
          />
        ))}
        {directions.map(
          (band, index) =>
            band && (
              <Circle
                key={index}
                cx={`${2 + (96 * index) / (slots - 1)}%`}
                cy={middleOf(LANES.indexOf(band))}
                r={3.5}
                fill={band === met ? roles.primary : roles.surface}
                stroke={roles.primary}
                strokeWidth={1.5}
              />
            ),
        )}
      </StretchingSvg>
    </Inline>
  );
}

const styles = StyleSheet.create({
  lane: { lineHeight: LANE_HEIGHT },
  plot: { flex: 1, height: LANES.length * LANE_HEIGHT },
});

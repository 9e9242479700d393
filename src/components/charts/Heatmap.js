import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { LEFT_TO_RIGHT, heatOf, useRoles, useTightScale } from '../../theme';
import { Goal, GoalThumb, zoneBox, zoneTitle } from '../Goal';
import { Inline } from '../Stack';
import { Text } from '../Text';

const LEGEND_STEPS = [0, 25, 60, 75, 95, 100];

/** A component of its own, with plain props, so that only the words that change are rendered again. */
function ZoneWords({ t, name, zone, shots, accuracy, isPale, color }) {
  const ink = { color };
  const title = zoneTitle(t, zone);
  const label = t(shots === 0 ? 'heatmap.empty' : 'heatmap.cell', {
    title,
    accuracy,
    count: shots,
  });
  return (
    <View testID={`${name}-${zone}`} accessible role="img" aria-label={label} style={zoneBox}>
      <Text variant={isPale ? 'faintValue' : 'value'} tight style={ink}>
        {shots === 0 ? t('common.none') : t('common.percent', { value: accuracy })}
      </Text>
      {shots > 0 && (
        <Text variant="detail" tight style={ink}>
          {t('heatmap.attempts', { shots })}
        </Text>
      )}
      <Text variant="small" allowFontScaling={false} style={[styles.number, ink]}>
        {zone}
      </Text>
    </View>
  );
}

/**
 * Accuracy for each of `zones`, { accuracy, shots } in zone order. One with under `fewestShots` is
 * pale. Test ids are `${name}-${zone}`.
 */
export function Heatmap({ zones, fewestShots, name, mini }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const textScale = useTightScale();
  const size = mini ? [styles.mini, { height: 160 * textScale }] : styles.full;
  const heats = zones.map(({ shots, accuracy }) =>
    shots === 0 ? { fill: roles.noHeat, ink: roles.quiet } : heatOf(accuracy, shots < fewestShots),
  );
  function renderZone(zone) {
    const { shots, accuracy } = zones[zone - 1];
    return (
      <ZoneWords
        key={zone}
        isPale={shots < fewestShots}
        color={heats[zone - 1].ink}
        {...{ t, name, zone, shots, accuracy }}
      />
    );
  }
  const fillOf = (zone) => heats[zone - 1].fill;
  return <Goal fillOf={fillOf} renderZone={renderZone} style={size} />;
}

/** One session has few shots at any zone, so here none is pale. */
export const HeatThumb = ({ zones }) => (
  <GoalThumb
    fillOf={(zone) => zones[zone - 1].shots > 0 && heatOf(zones[zone - 1].accuracy).fill}
  />
);

export function HeatLegend({ fewestShots }) {
  const { t } = useTranslation();
  const words = (text) => (
    <Text variant="small" color="quiet">
      {text}
    </Text>
  );
  return (
    <Inline spread wrap gap="m">
      {words(t('heatmap.legend', { shots: fewestShots }))}
      <Inline gap="xs" aria-hidden style={LEFT_TO_RIGHT}>
        {words(t('common.percent', { value: 0 }))}
        <Svg width={72} height={10}>
          <Defs>
            <LinearGradient id="heat" x1="0" y1="0" x2="1" y2="0">
              {LEGEND_STEPS.map((step) => (
                <Stop key={step} offset={step / 100} stopColor={heatOf(step).fill} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={72} height={10} rx={5} fill="url(#heat)" />
        </Svg>
        {words(t('common.percent', { value: 100 }))}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  full: { height: 224 },
  mini: { width: '100%', maxWidth: 280, alignSelf: 'center' },
  number: { position: 'absolute', top: 2, left: 6 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, useRoles } from '../../theme';
import { Goal, zoneBox, zoneTitle } from '../Goal';
import { Inline } from '../Stack';
import { Text } from '../Text';

// The accuracies at which the colour steps up.
const STEPS = [40, 60, 80];
const stepOf = (accuracy) => STEPS.filter((step) => accuracy >= step).length;

/** Accuracy for each of `zones`, { accuracy, shots } in zone order. Test ids are `${name}-${zone}`. */
export function Heatmap({ zones, name, mini }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const fillOf = (zone) => {
    const { shots, accuracy } = zones[zone - 1];
    return shots === 0 ? roles.noHeat : roles.heat[stepOf(accuracy)];
  };

  function renderZone(zone) {
    const { shots, accuracy } = zones[zone - 1];
    const ink = { color: shots === 0 ? roles.quiet : roles.onHeat[stepOf(accuracy)] };
    const title = zoneTitle(t, zone);
    const label = t(shots === 0 ? 'heatmap.empty' : 'heatmap.cell', {
      title,
      accuracy,
      count: shots,
    });
    return (
      <View
        key={zone}
        testID={`${name}-${zone}`}
        accessible
        role="img"
        aria-label={label}
        style={zoneBox}
      >
        <Text variant={mini ? 'strong' : 'value'} tight style={ink}>
          {shots === 0 ? t('common.none') : t('common.percent', { value: accuracy })}
        </Text>
        {shots > 0 && (
          <Text variant="label" tight style={ink}>
            {t('heatmap.attempts', { shots })}
          </Text>
        )}
        {!mini && (
          <Text variant="small" allowFontScaling={false} style={[styles.number, ink]}>
            {zone}
          </Text>
        )}
      </View>
    );
  }

  return <Goal fillOf={fillOf} renderZone={renderZone} style={mini ? styles.mini : styles.full} />;
}

export function HeatLegend() {
  const { t } = useTranslation();
  const word = (key) => (
    <Text variant="small" color="quiet">
      {t(`heatmap.${key}`)}
    </Text>
  );
  return (
    <Inline spread wrap gap="xs">
      {word('view')}
      <Inline gap="xs" aria-hidden>
        {word('low')}
        {useRoles().heat.map((backgroundColor) => (
          <View
            key={backgroundColor}
            style={{ width: SPACE.m, height: SPACE.m, backgroundColor }}
          />
        ))}
        {word('high')}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  full: { height: 224 },
  mini: { height: 180, width: '100%', maxWidth: 290, alignSelf: 'center' },
  number: { position: 'absolute', top: 2, left: 6 },
});

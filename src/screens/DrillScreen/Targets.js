import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { directionOf, heightOf, shotsPerZone } from '../../coach';
import { Goal, Text, zoneBox } from '../../components';
import { LEFT_TO_RIGHT, useRoles } from '../../theme';
import { useDrillFill } from '../parts';
import { Cones } from './Cones';

/** The drill's zones with their shots, and its cones. */
export function Targets({ drill }) {
  const { t } = useTranslation();
  const { primary } = useRoles();
  const fillOf = useDrillFill(drill);
  const shots = shotsPerZone(drill);
  const isLow = (zone) => heightOf(zone) === 'low';
  const hasConeInTarget = drill.targetZones.some(
    (zone) => isLow(zone) && drill.cones.includes(directionOf(zone)),
  );

  function renderZone(zone) {
    const count = shots[zone];
    if (!count) return <View key={zone} style={zoneBox} />;
    const color = fillOf(zone) === primary ? 'onPrimary' : 'text';
    return (
      <View
        key={zone}
        accessible
        role="img"
        aria-label={t('drill.target', { zone, place: t(`zone.place.${zone}`), count })}
        style={[zoneBox, hasConeInTarget && isLow(zone) && styles.aboveCones]}
      >
        <Text variant="value" color={color} maxFontSizeMultiplier={1} style={styles.number}>
          {zone}
        </Text>
        <Text variant="small" color={color} tight>
          {t('common.shots', { count })}
        </Text>
      </View>
    );
  }

  return (
    <View testID="drill-targets" style={LEFT_TO_RIGHT}>
      <Goal fillOf={fillOf} renderZone={renderZone} style={styles.goal} />
      <Cones places={drill.cones} />
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { height: 182 },
  number: { lineHeight: 20 },
  aboveCones: { paddingBottom: 14 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shotsPerZone } from '../../coach';
import { Goal, Text, zoneBox, zoneTitle } from '../../components';
import { useRoles } from '../../theme';

/** The drill's zones with their shots. A one-zone drill's own zone stands out from the others. */
export function Targets({ drill }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const shots = shotsPerZone(drill);
  const shotsAt = (zone) => t('common.shots', { count: shots[zone] });
  const isMain = (zone) => !drill.cures || zone === drill.targetZones[0];
  const names = Object.keys(shots).map((zone) =>
    t('drill.target', { zone: zoneTitle(t, zone), shots: shotsAt(zone) }),
  );

  function renderZone(zone) {
    const color = isMain(zone) ? 'onPrimary' : 'text';
    return (
      <View key={zone} style={zoneBox}>
        {zone in shots && (
          <>
            <Text variant="value" color={color} tight>
              {zone}
            </Text>
            <Text variant="small" color={color} tight>
              {shotsAt(zone)}
            </Text>
          </>
        )}
      </View>
    );
  }

  return (
    <Goal
      testID="drill-targets"
      accessible
      role="img"
      aria-label={t('drill.targets', { zones: names.join('; ') })}
      fillOf={(zone) => zone in shots && (isMain(zone) ? roles.primary : roles.track)}
      renderZone={renderZone}
      style={styles.goal}
    />
  );
}

const styles = StyleSheet.create({ goal: { height: 176 } });

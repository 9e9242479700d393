import { StyleSheet, View } from 'react-native';

import { Goal, Icon } from '../../components';
import { SPACE, heatOf, useRoles } from '../../theme';

const ART = {
  foot: { zones: [7], icon: 'shoe-cleat' },
  level: { zones: [7, 5, 3], icon: 'stairs-up' },
  goal: { zones: [1, 3, 7, 9], icon: 'bullseye-arrow' },
  dailyTarget: { zones: [1, 2, 3, 4, 5, 6, 7, 8, 9], icon: 'calendar-check' },
};

/** A goal that fills up as the steps go by. */
export function StepArt({ field }) {
  const { primary } = useRoles();
  const { zones, icon } = ART[field];
  return (
    <View aria-hidden style={styles.art}>
      <Goal
        size="pitch"
        fillOf={(zone) => zones.includes(zone) && heatOf(zone % 2 ? 85 : 72).fill}
        style={styles.goal}
      />
      <View style={[styles.badge, { backgroundColor: primary }]}>
        <Icon name={icon} size={32} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', paddingTop: SPACE.xl },
  badge: { marginTop: -36, padding: SPACE.m, borderRadius: 28 },
  goal: { width: 250, height: 140 },
});

import { StyleSheet, View } from 'react-native';

import { Goal, Icon } from '../../components';
import { SPACE, useRoles } from '../../theme';

const ART = {
  foot: { zones: [7], icon: 'shoe-cleat' },
  level: { zones: [7, 5, 3], icon: 'stairs-up' },
  goal: { zones: [1, 3, 7, 9], icon: 'bullseye-arrow' },
  dailyTarget: { zones: [1, 2, 3, 4, 5, 6, 7, 8, 9], icon: 'calendar-check' },
};

/** A goal that fills up as the steps go by. */
export function StepArt({ field }) {
  const { heat } = useRoles();
  const { zones, icon } = ART[field];
  return (
    <View aria-hidden style={styles.art}>
      <Goal
        size="pitch"
        fillOf={(zone) => zones.includes(zone) && heat[1 + (zone % 2)]}
        style={styles.goal}
      />
      <Icon name={icon} size={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', gap: SPACE.s, paddingTop: SPACE.m },
  goal: { width: 250, height: 130 },
});

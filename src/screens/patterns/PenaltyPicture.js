import { StyleSheet, View } from 'react-native';

import { Goal, Text, zoneBox } from '../../components';
import { useRoles } from '../../theme';

const CHOICE_LOOKS = [
  { fill: 'goalButton', ink: 'onOutcome' },
  { fill: 'trainedDay', ink: 'text' },
];

/** The goal with a 1 and a 2 on the player's choices. It is decoration beside their names. */
export function PenaltyPicture({ penalty: { first, second }, large }) {
  const roles = useRoles();
  const rankOf = (zone) => [first?.zone, second?.zone].indexOf(zone);
  const lookOf = (zone) => CHOICE_LOOKS[rankOf(zone)];
  const renderZone = (zone) => (
    <View key={zone} style={zoneBox}>
      {lookOf(zone) && (
        <Text
          variant="strong"
          color={lookOf(zone).ink}
          allowFontScaling={false}
          style={!large && styles.smallRank}
        >
          {rankOf(zone) + 1}
        </Text>
      )}
    </View>
  );
  return (
    <Goal
      aria-hidden
      size="thumb"
      fillOf={(zone) => roles[lookOf(zone)?.fill]}
      renderZone={renderZone}
      style={large ? styles.large : styles.small}
    />
  );
}

const styles = StyleSheet.create({
  small: { width: 76, height: 50 },
  large: { width: '48%', maxWidth: 200, aspectRatio: 1.55 },
  smallRank: { fontSize: 12, lineHeight: 14 },
});

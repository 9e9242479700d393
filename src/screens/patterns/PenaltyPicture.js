import { StyleSheet, View } from 'react-native';

import { GoalThumb, Text, zoneBox } from '../../components';
import { useRoles } from '../../theme';

const CHOICE_LOOKS = [
  { fill: 'goalButton', ink: 'onOutcome' },
  { fill: 'trainedDay', ink: 'text' },
];

/** The goal with the player's choices, numbered if it is `large`. It is decoration beside their names. */
export function PenaltyPicture({ penalty: { first, second }, large }) {
  const roles = useRoles();
  const rankOf = (zone) => [first?.zone, second?.zone].indexOf(zone);
  const lookOf = (zone) => CHOICE_LOOKS[rankOf(zone)];
  const renderZone = (zone) => (
    <View key={zone} style={zoneBox}>
      {lookOf(zone) && (
        <Text variant="strong" color={lookOf(zone).ink} allowFontScaling={false}>
          {rankOf(zone) + 1}
        </Text>
      )}
    </View>
  );
  const fillOf = (zone) => roles[lookOf(zone)?.fill];
  return <GoalThumb fillOf={fillOf} {...(large && { renderZone, style: styles.large })} />;
}

const styles = StyleSheet.create({ large: { width: '44%', maxWidth: 200, aspectRatio: 1.55 } });

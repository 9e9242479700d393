import { StyleSheet, View } from 'react-native';

import { GoalThumb, Icon } from '../../components';

/** The zones that an insight is about, or an icon in the same space. */
export function PatternPicture({ picture: { zones, icon, color } }) {
  if (zones) return <GoalThumb zones={zones} color={color} />;
  return (
    <View style={[styles.small, styles.centered]}>
      <Icon name={icon} size={32} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  small: { width: 60, height: 40 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});

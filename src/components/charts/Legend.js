import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { Text } from '../Text';

/** What a chart's marks mean. Each of `entries` is { name, mark }, the style of a small view. */
export function Legend({ entries }) {
  return (
    <View style={styles.legend}>
      {entries.map(({ name, mark }) => (
        <View key={name} style={styles.entry}>
          <View style={[styles.mark, mark]} />
          <Text variant="small" color="quiet" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m, rowGap: SPACE.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  mark: { width: SPACE.m, height: SPACE.m, borderRadius: 2 },
  name: { flexShrink: 1 },
});

import { View } from 'react-native';

import { SPACE, themedStyles, useRoles } from '../theme';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

/** A bar filled to `percent` in a colour role. The number is always printed near it. */
export function Meter({ percent, color = 'primary', style }) {
  const fill = { flex: 1, width: `${percent ?? 0}%`, backgroundColor: useRoles()[color] };
  return (
    <View style={[useStyles().track, style]}>
      <View style={fill} />
    </View>
  );
}

/** Labelled meters to compare: { label, percent, color, text }. */
export function Meters({ rows }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      {rows.map(({ label, text, percent, color }) => (
        <Inline key={label} accessible>
          <Text variant="detail" color="quiet" tight style={styles.label}>
            {label}
          </Text>
          <Meter percent={percent} color={color} style={styles.grow} />
          <Text variant="label" tight style={styles.text}>
            {text}
          </Text>
        </Inline>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((roles) => ({
  track: { height: SPACE.m, borderRadius: 2, overflow: 'hidden', backgroundColor: roles.line },
  grow: { flex: 1 },
  label: { width: 76 },
  text: { width: 104, textAlign: 'right' },
}));

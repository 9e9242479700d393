import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { SPACE, themedStyles, useRoles } from '../theme';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

/** A bar filled to `percent` in a colour role. The number is always printed near it. */
export function Meter({ percent, color = 'primary', style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.box, style]}>
      <ProgressBar progress={(percent ?? 0) / 100} color={useRoles()[color]} style={styles.track} />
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
  box: { height: SPACE.m },
  track: { height: SPACE.m, borderRadius: 3, backgroundColor: roles.line },
  grow: { flex: 1 },
  label: { width: 76 },
  text: { width: 104, textAlign: 'right' },
}));

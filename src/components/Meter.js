import { max } from 'd3-array';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { SPACE, TYPE, themedStyles, useRoles, useTightScale } from '../theme';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

const AVERAGE_LETTER_WIDTH = 0.45 * TYPE.label.fontSize;
const SPARE_LETTERS = 2;

/** A bar filled to `percent` in a colour role. The number is always printed near it. */
export function Meter({ percent, color = 'primary', style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.box, style]}>
      <ProgressBar progress={(percent ?? 0) / 100} color={useRoles()[color]} style={styles.track} />
    </View>
  );
}

/** Labelled meters to compare: { label, percent, color, text }. Long words take a second line. */
export function Meters({ rows }) {
  const styles = useStyles();
  const letterWidth = AVERAGE_LETTER_WIDTH * useTightScale();
  // Every row leaves room for the longest words, so that the bars are the same length.
  const columnFor = (part) => ({
    width: letterWidth * (max(rows, (row) => row[part].length) + SPARE_LETTERS),
    maxWidth: '38%',
  });
  return (
    <Stack gap="xs">
      {rows.map(({ label, text, percent, color }) => (
        <Inline key={label} accessible>
          <Text variant="detail" color="quiet" tight style={columnFor('label')}>
            {label}
          </Text>
          <Meter percent={percent} color={color} style={styles.grow} />
          <Text variant="label" tight style={[columnFor('text'), styles.text]}>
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
  text: { textAlign: 'right' },
}));

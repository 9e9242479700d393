import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';

/** Children one under another, `gap` (a key of SPACE) apart. `fill` takes the room that is left. */
export function Stack({ gap, fill, style, ...props }) {
  return <View style={[styles[gap], fill && styles.fill, style]} {...props} />;
}

/** Children side by side. `spread` pushes them to the ends; `wrap` lets them take more lines. */
export function Inline({ gap = 's', spread, wrap, style, ...props }) {
  const row = [styles.row, spread && styles.spread, wrap && styles.wrap, style];
  return <Stack gap={gap} style={row} {...props} />;
}

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

import { View } from 'react-native';

import { SPACE } from '../theme';

/** Children one under another, `gap` (a key of SPACE) apart. `fill` takes the room that is left. */
export function Stack({ gap, fill, style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, fill && { flex: 1 }, style]} {...props} />;
}

/** Children side by side. `spread` pushes them to the ends; `wrap` lets them take more lines. */
export function Inline({ gap = 's', spread, wrap, style, ...props }) {
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: spread ? 'space-between' : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <Stack gap={gap} style={[row, style]} {...props} />;
}

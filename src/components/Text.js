import { Text as NativeText } from 'react-native';

import { TIGHT_TEXT, TYPE, useRoles } from '../theme';

/** `variant` is a key of TYPE and `color` a role. `tight` limits how far the text may grow. */
export function Text({ variant = 'body', color = 'text', center, tight, style, ...props }) {
  const look = { color: useRoles()[color], textAlign: center ? 'center' : undefined };
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? TIGHT_TEXT : undefined}
      style={[TYPE[variant], look, style]}
      {...props}
    />
  );
}

export const Heading = (props) => (
  <Text variant="heading" role="heading" aria-level={2} {...props} />
);

import { Text as NativeText, StyleSheet } from 'react-native';

import { TIGHT_TEXT, TYPE, themedStyles } from '../theme';

/** `variant` is a key of TYPE and `color` a role. `tight` limits how far the text may grow. */
export function Text({ variant = 'body', color = 'text', center, tight, style, ...props }) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={tight ? TIGHT_TEXT : undefined}
      style={[styles[variant], inks[color], center && styles.center, style]}
      {...props}
    />
  );
}

export const Heading = (props) => (
  <Text variant="heading" role="heading" aria-level={2} {...props} />
);

// Style sheets, because inline styles are worked out afresh on every render.
const styles = StyleSheet.create({ ...TYPE, center: { textAlign: 'center' } });
const useInks = themedStyles((roles) => {
  const colors = Object.entries(roles).filter(([, color]) => typeof color === 'string');
  return Object.fromEntries(colors.map(([role, color]) => [role, { color }]));
});

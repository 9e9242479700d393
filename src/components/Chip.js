import { View } from 'react-native';

import { SPACE, themedStyles } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A small label, solid when `on` and outlined otherwise. */
export function Badge({ label, on, roomy }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, on && styles.on, roomy && styles.roomy]}>
      <Text variant="label" color={on ? 'onPrimary' : 'quiet'} tight>
        {label}
      </Text>
    </View>
  );
}

/** A badge that switches on and off. */
export function Chip({ label, on, ...props }) {
  return (
    <Tappable role="checkbox" aria-checked={on} style={useStyles().chip} {...props}>
      <Badge label={label} on={on} roomy />
    </Tappable>
  );
}

const useStyles = themedStyles((roles) => ({
  badge: {
    borderWidth: 1,
    borderColor: roles.quiet,
    borderRadius: 20,
    paddingHorizontal: SPACE.s,
    paddingVertical: 1,
  },
  on: { backgroundColor: roles.primary, borderColor: roles.primary },
  roomy: { paddingHorizontal: SPACE.m, paddingVertical: 6 },
  chip: { justifyContent: 'center' },
}));

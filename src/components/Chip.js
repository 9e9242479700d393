import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { SPACE, TIGHT_TEXT, TYPE, themedStyles } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A small label, solid when `on` and outlined otherwise. It is not a control. */
export function Badge({ label, on }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, on ? styles.on : styles.off]}>
      <Text variant="label" color={on ? 'onPrimary' : 'text'} tight>
        {label}
      </Text>
    </View>
  );
}

/**
 * Switches on and off; give one of several role="radio". Paper's chip is under 48 high and tells a
 * browser no state, so it is drawn inside a target of the app's own.
 */
export function Chip({ label, on, ...props }) {
  const styles = useStyles();
  return (
    <Tappable role="checkbox" aria-checked={on} aria-label={label} style={styles.target} {...props}>
      <View aria-hidden style={styles.drawing}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          maxFontSizeMultiplier={TIGHT_TEXT}
          style={on ? styles.on : styles.off}
          textStyle={[TYPE.label, on ? styles.onText : styles.offText]}
        >
          {label}
        </PaperChip>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((roles) => ({
  badge: { borderRadius: 20, paddingHorizontal: SPACE.s, paddingVertical: 1 },
  on: { borderWidth: 1, borderColor: roles.primary, backgroundColor: roles.primary },
  off: { borderWidth: 1, borderColor: roles.quiet, backgroundColor: roles.surface },
  onText: { color: roles.onPrimary },
  offText: { color: roles.text },
  target: { alignItems: 'center', justifyContent: 'center' },
  drawing: { pointerEvents: 'none' },
}));

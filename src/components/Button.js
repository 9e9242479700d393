import { RADIUS, SPACE, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `kind` is 'filled', 'outlined' or 'plain'. A long label wraps, where Paper's button cuts it. */
export function Button({
  kind = 'filled',
  color = 'primary',
  icon,
  label,
  tight,
  style,
  ...props
}) {
  const styles = useStyles();
  const ink = kind === 'filled' ? 'onPrimary' : color;
  return (
    <Tappable style={[styles.button, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="button" color={ink} center tight={tight} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ icon, label, color, ...props }) {
  return (
    <Tappable aria-label={label} style={useStyles().button} {...props}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const useStyles = themedStyles((roles) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  filled: { backgroundColor: roles.primary },
  outlined: { backgroundColor: roles.surface, borderColor: roles.primary, borderWidth: 1 },
  label: { flexShrink: 1 },
}));

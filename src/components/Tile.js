import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles } from '../theme';
import { Heading, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A rounded surface on the tinted ground. `flush` leaves the padding to its rows. */
export function Tile({ flush, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.tile, !flush && styles.padded, style]} {...props} />;
}

/** The small capitals over a group of tiles. */
export const Caption = (props) => (
  <Heading variant="caption" color="quiet" style={useStyles().caption} {...props} />
);

/**
 * A tinted card: an empty state that says what to do next, or a note. With
 * role="alert", its title and text are announced.
 */
export function Note({ title, text, style, children, ...props }) {
  const styles = useStyles();
  const isAlert = props.role === 'alert';
  useAnnouncement(isAlert && title);
  useAnnouncement(isAlert && text);
  return (
    <View style={[styles.note, styles.padded, style]} {...props}>
      {title && <Text variant="strong">{title}</Text>}
      {text && <Text>{text}</Text>}
      {children}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  tile: { backgroundColor: roles.surface, borderRadius: RADIUS.tile, overflow: 'hidden' },
  padded: { padding: SPACE.l, gap: SPACE.s },
  caption: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  note: {
    backgroundColor: roles.tint,
    borderColor: roles.line,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
}));

import { StyleSheet } from 'react-native';

import { Inline, Text } from '../../components';

/** A line of text with a card's button beside it, or under it on a narrow screen. */
export function CardBottom({ text, children }) {
  return (
    <Inline wrap style={styles.row}>
      {text && <Text style={styles.text}>{text}</Text>}
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  // Yoga would never wrap the line if the text could shrink as well as grow.
  text: { flexGrow: 1, flexBasis: 150 },
});

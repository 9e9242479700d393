import { StyleSheet } from 'react-native';

import { Inline, Text } from '../../components';

/** A line of text with a card's button beside it, or under it on a narrow screen. */
export function CardBottom({ text, quiet, testID, children }) {
  return (
    <Inline wrap style={styles.row}>
      <Text
        testID={testID}
        variant={quiet ? 'detail' : 'body'}
        color={quiet ? 'quiet' : 'text'}
        style={styles.text}
      >
        {text}
      </Text>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

/** Where a plot is drawn. It takes no touches, and a plot that fails takes no text down with it. */
export function Canvas({ style, testID, children }) {
  return (
    <View testID={testID} aria-hidden style={[styles.canvas, style]}>
      <ErrorBoundary fallback={null}>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});

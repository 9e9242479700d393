import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Makes room for the keyboard on both platforms: edge to edge, Android no longer shrinks the window.
 * Its children leave room for the bottom inset, which the keyboard covers, so it leaves that less.
 */
export function AboveKeyboard(props) {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
}

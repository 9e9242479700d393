import { BackHandler, Platform } from 'react-native';

/** Android's Back. An iPhone has none, and the web twin stands for a browser's. */
export const backButton = {
  /** Presses go to the latest taker and no further. Returns the function that lets go. */
  take(onPress) {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};

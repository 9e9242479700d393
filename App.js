import AsyncStorage from '@react-native-async-storage/async-storage';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { createTracker } from './src/analytics';
import { DoubleTapGuard, ThemeProvider } from './src/components';
import { deviceClock, followDevice } from './src/device';
import { Root } from './src/navigation';
import { createStore } from './src/redux';

preventAutoHideAsync();
followDevice();

const postEvent = createTracker(process.env.EXPO_PUBLIC_ANALYTICS_URL);

export default function App({ storage = AsyncStorage, clock = deviceClock, track = postEvent }) {
  const [store] = useState(() =>
    createStore({ storage, clock, track, hidesFailedReads: Platform.OS === 'ios' }),
  );
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <DoubleTapGuard>
          <ThemeProvider>
            <Root />
          </ThemeProvider>
        </DoubleTapGuard>
      </SafeAreaProvider>
    </Provider>
  );
}

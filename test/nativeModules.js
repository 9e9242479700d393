import './missingWords';

// Stand-ins for the native side. Tests hand App its storage, so AsyncStorage itself goes unused.

// The app gets somewhere to post to, so that a request it should not make would really be made.
process.env.EXPO_PUBLIC_ANALYTICS_URL = 'http://127.0.0.1/events';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit),
);
jest.mock('expo-localization', () => {
  const phone = { locale: 'en-GB' };
  function getLocales() {
    const [languageCode, regionCode] = phone.locale.split('-');
    return [{ languageTag: phone.locale, languageCode, regionCode }];
  }
  const getCalendars = () => [{ timeZone: 'UTC', uses24hourClock: true }];
  return { __esModule: true, phone, getLocales, useLocales: getLocales, getCalendars };
});
jest.mock('expo-keep-awake', () => {
  const { useEffect } = require('react');
  const holders = { count: 0 };
  function useKeepAwake() {
    // React Compiler would add an import, which a mock's factory may not use.
    'use no memo';
    useEffect(() => {
      holders.count += 1;
      return () => void (holders.count -= 1);
    }, []);
  }
  return { holders, useKeepAwake };
});

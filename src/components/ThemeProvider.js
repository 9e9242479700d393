import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_HEIGHT, COLUMN_WIDTH, FONT_FILES, THEMES } from '../theme';
import { MotionProvider } from './motion';
import { BehindOverlays, OverlayProvider } from './Overlay';

/** The fonts, the system's light or dark mode, and the centred column of a wide screen. */
export function ThemeProvider({ children }) {
  const theme = THEMES[useColorScheme()] ?? THEMES.light;
  const { background, bar } = theme.roles;
  const { top } = useSafeAreaInsets();
  const { language } = useTranslation().i18n;
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || Boolean(fontError);

  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);
  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);

  return (
    // A browser's screen reader takes its voice from `lang`.
    <View lang={language} style={[styles.window, { backgroundColor: background }]}>
      <StatusBar style="light" />
      {/* The bar runs on past the column, or the status bar would be white on near-white there. */}
      <View style={[styles.bar, { height: top + BAR_HEIGHT, backgroundColor: bar }]} />
      <OverlayProvider>
        <PaperProvider theme={theme}>
          <MotionProvider>
            {ready && <BehindOverlays style={styles.column}>{children}</BehindOverlays>}
          </MotionProvider>
        </PaperProvider>
      </OverlayProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  bar: { position: 'absolute', top: 0, left: 0, right: 0 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});

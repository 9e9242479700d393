import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { StyleSheet, View, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { COLUMN_WIDTH, FONT_FILES, THEMES } from '../theme';

/** The fonts, the system's light or dark mode, and the centred column of a wide screen. */
export function ThemeProvider({ children }) {
  const theme = THEMES[useColorScheme()] ?? THEMES.light;
  const { background } = theme.roles;
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || Boolean(fontError);

  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);
  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);

  return (
    <View style={[styles.window, { backgroundColor: background }]}>
      <StatusBar style="light" />
      <PaperProvider theme={theme}>
        {ready && <View style={styles.column}>{children}</View>}
      </PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});

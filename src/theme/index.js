import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import dark from './dark';
import light from './light';
import { FONTS } from './type';

export { heatOf } from './heat';
export { FONT_FILES, TYPE } from './type';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { tile: 15, control: 8 };
export const TOUCH = 48;
export const BAR_HEIGHT = 56;
export const COLUMN_WIDTH = 560;
/** How far text may grow where it sits in a drawing or in a control of fixed size. */
export const TIGHT_TEXT = 1.3;
/** For the goal and the charts, where left means left whatever the phone's language. */
export const LEFT_TO_RIGHT = Platform.select({
  web: { writingDirection: 'ltr' },
  default: { direction: 'ltr' },
});

const ROOMY_HEIGHT = 720;

// Material 2, with every colour given here: importing Paper's own themes bundles all of Paper.
function paperTheme(roles) {
  const font = (weight) => ({ fontFamily: FONTS[weight], fontWeight: 'normal' });
  const [regular, medium] = [font('regular'), font('medium')];
  const { primary, background, surface, text, error, quiet, line, backdrop } = roles;
  const colors = { primary, background, surface, text, error, backdrop };
  return {
    version: 2,
    dark: roles === dark,
    mode: 'exact',
    roundness: RADIUS.control,
    fonts: { regular, medium, light: regular, thin: regular },
    colors: { ...colors, accent: primary, onSurface: text, placeholder: quiet, disabled: line },
    roles,
  };
}

export const THEMES = { light: paperTheme(light), dark: paperTheme(dark) };

export const useRoles = () => useTheme().roles;

/** Makes a hook for a style sheet that depends on the colour roles. */
export function themedStyles(build) {
  const sheets = new Map([light, dark].map((roles) => [roles, StyleSheet.create(build(roles))]));
  return function useStyles() {
    return sheets.get(useRoles());
  };
}

/** How much larger the phone's setting makes text that is `tight`. */
export const useTightScale = () =>
  Math.max(1, Math.min(useWindowDimensions().fontScale, TIGHT_TEXT));

export function useUsableHeight() {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

/** Whether the window is too short for the roomy layouts. */
export const useCompact = () => useUsableHeight() < ROOMY_HEIGHT;

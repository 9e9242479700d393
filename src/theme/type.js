import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

// Left to load their own font, the icons would start on it only once Home had been drawn without them.
export const FONT_FILES = {
  Barlow_400Regular,
  Barlow_500Medium,
  Barlow_700Bold,
  MaterialDesignIcons,
};

// Each weight is a family of its own: Android cannot pick a weight from fonts loaded at run time.
export const FONTS = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  bold: 'Barlow_700Bold',
};

const style = (weight, fontSize, lineHeight, more) => ({
  fontFamily: FONTS[weight],
  fontSize,
  lineHeight,
  ...more,
});

export const TYPE = {
  colossal: style('bold', 150, 162),
  giant: style('bold', 80, 84),
  figure: style('bold', 34, 40),
  headline: style('bold', 26, 32),
  value: style('bold', 20, 24),
  faintValue: style('regular', 20, 24),
  title: style('medium', 20, 26),
  heading: style('medium', 17, 23),
  rowTitle: style('medium', 16, 22),
  body: style('regular', 16, 22),
  strong: style('bold', 16, 22),
  detail: style('regular', 14, 19),
  label: style('medium', 14, 19),
  small: style('regular', 13, 17),
  caption: style('medium', 13, 17, { letterSpacing: 0.8, textTransform: 'uppercase' }),
  button: style('medium', 15, 19, { letterSpacing: 0.6, textTransform: 'uppercase' }),
};

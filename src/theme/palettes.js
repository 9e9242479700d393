import Color from 'color';

/** A key colour's tonal palette: palette(30) is its hue and saturation at 30% lightness. */
const paletteOf = (key) => (lightness) => Color(key).lightness(lightness).hex();

export const KEYS = {
  blue: '#2D569F',
  sky: '#99B9FF',
  mint: '#29A37E',
  sage: '#9DC8AC',
  red: '#CE0A24',
  coral: '#FE8073',
  slate: '#334766',
  grey: '#4D4D4D',
};

export const { blue, mint, sage, red, coral, slate, grey } = Object.fromEntries(
  Object.entries(KEYS).map(([name, key]) => [name, paletteOf(key)]),
);

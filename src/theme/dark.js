import { KEYS, blue, coral, mint, sage, slate } from './palettes';

const INK = '#090C11';
const CHALK = '#DDE4EE';

export default {
  primary: KEYS.sky,
  onPrimary: INK,
  bar: '#1A2433',
  onBar: CHALK,
  background: INK,
  surface: '#111822',
  tint: KEYS.slate,
  text: CHALK,
  quiet: slate(77),
  line: slate(24),
  track: slate(26),
  good: KEYS.sage,
  error: KEYS.coral,
  onError: INK,
  warning: '#F5B964',
  award: '#FFC94D',
  awardTint: '#3A2F14',
  caution: '#FFC02E',
  onCaution: INK,
  toast: CHALK,
  onToast: INK,
  toastIcon: mint(24),
  selector: KEYS.sage,
  selectorTrack: slate(20),
  onSelector: INK,

  frame: slate(72),
  grid: slate(32),
  net: slate(17),
  grass: mint(26),
  spot: CHALK,

  goalButton: KEYS.sage,
  savedButton: KEYS.sky,
  missButton: KEYS.coral,
  onOutcome: INK,

  goalBar: sage(76),
  savedBar: blue(46),
  missBar: coral(63),
  backdrop: 'rgba(0, 0, 0, 0.5)',
  sheetBackdrop: 'rgba(0, 0, 0, 0.45)',
  chosenBar: slate(18),
  trend: KEYS.sage,

  weak: '#F0925F',
  trainedDay: mint(17),
  noHeat: '#24272C',
};

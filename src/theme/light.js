import { KEYS, blue, grey, mint, red, slate } from './palettes';

export default {
  primary: KEYS.blue,
  onPrimary: grey(100),
  bar: KEYS.blue,
  onBar: grey(100),
  background: '#EEF0F7',
  surface: '#FCFCFD',
  tint: '#EBF0F9',
  text: grey(10),
  quiet: KEYS.grey,
  line: slate(87),
  track: blue(89),
  good: mint(30),
  error: KEYS.red,
  onError: grey(100),
  toast: slate(15),
  onToast: grey(100),
  toastIcon: mint(60),
  selector: mint(50),
  selectorTrack: blue(91),
  onSelector: grey(10),

  frame: blue(30),
  grid: slate(80),
  net: slate(92),
  grass: KEYS.mint,
  spot: grey(100),

  goalButton: mint(30),
  savedButton: KEYS.blue,
  missButton: KEYS.red,
  onOutcome: grey(100),

  // The three parts of a bar differ in lightness as well as hue.
  goalBar: mint(30),
  savedBar: blue(78),
  missBar: red(27),
  chosenBar: blue(95),
  trend: KEYS.mint,

  heat: [mint(90), mint(73), mint(50), mint(30)],
  onHeat: [grey(10), grey(10), grey(10), grey(100)],
  noHeat: grey(87),
};

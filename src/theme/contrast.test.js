import Color from 'color';

import dark from './dark';
import { heatOf } from './heat';
import light from './light';

// Every ground that text is drawn on, with the roles drawn on it. It covers the goal, whose SVG
// grounds axe cannot see.
const TEXT_ON = {
  background: ['text', 'quiet', 'primary', 'good', 'error', 'warning'],
  surface: ['text', 'quiet', 'primary', 'good', 'error', 'goalButton', 'savedButton', 'missButton'],
  tint: ['text', 'quiet', 'primary'],
  chosenBar: ['text', 'quiet'],
  noHeat: ['quiet'],
  track: ['text'],
  bar: ['onBar'],
  primary: ['onPrimary'],
  error: ['onError'],
  toast: ['onToast', 'toastIcon'],
  caution: ['onCaution'],
  trainedDay: ['text'],
  selectorTrack: ['quiet'],
  selector: ['onSelector'],
  goalButton: ['onOutcome'],
  savedButton: ['onOutcome'],
  missButton: ['onOutcome'],
};
const contrast = (a, b) => Color(a).contrast(Color(b));

describe.each(Object.entries({ light, dark }))('the %s theme', (_name, roles) => {
  test('keeps all text at 4.5:1 or better', () => {
    const pairs = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
      inks.map((ink) => [roles[ground], roles[ink]]),
    );
    expect(pairs.filter(([ground, ink]) => contrast(ground, ink) < 4.5)).toEqual([]);
  });

  test('tells a bar’s three parts apart by lightness', () => {
    const { goalBar, savedBar, missBar } = roles;
    const gaps = [
      contrast(goalBar, savedBar),
      contrast(savedBar, missBar),
      contrast(missBar, goalBar),
    ];
    expect(Math.min(...gaps)).toBeGreaterThan(1.8);
  });
});

describe('the heat scale', () => {
  const accuracies = Array.from({ length: 101 }, (_, accuracy) => accuracy);

  test('keeps its text at 4.5:1 or better, pale or not', () => {
    const cells = accuracies.flatMap((accuracy) => [heatOf(accuracy), heatOf(accuracy, true)]);
    expect(cells.filter(({ fill, ink }) => contrast(fill, ink) < 4.5)).toEqual([]);
  });

  test('is flat up to 25% and from 95%, and has a colour for each percent between', () => {
    expect(new Set(accuracies.map((accuracy) => heatOf(accuracy).fill)).size).toBe(71);
  });
});

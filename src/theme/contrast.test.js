import Color from 'color';

import dark from './dark';
import light from './light';

// Every ground that text is drawn on, with the roles drawn on it. It covers the heatmap and the
// goal, whose SVG grounds axe cannot see.
const TEXT_ON = {
  background: ['text', 'quiet', 'primary', 'good', 'error'],
  surface: ['text', 'quiet', 'primary', 'good', 'error', 'goalButton', 'savedButton', 'missButton'],
  tint: ['text', 'quiet', 'primary'],
  chosenBar: ['text', 'quiet'],
  noHeat: ['quiet'],
  track: ['text'],
  bar: ['onBar'],
  primary: ['onPrimary'],
  error: ['onError'],
  toast: ['onToast'],
  selector: ['onSelector'],
  goalButton: ['onOutcome'],
  savedButton: ['onOutcome'],
  missButton: ['onOutcome'],
};
const contrast = (a, b) => Color(a).contrast(Color(b));

describe.each(Object.entries({ light, dark }))('the %s theme', (_name, roles) => {
  test('keeps all text at 4.5:1 or better', () => {
    const pairs = [
      ...Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
        inks.map((ink) => [roles[ground], roles[ink]]),
      ),
      ...roles.heat.map((ground, step) => [ground, roles.onHeat[step]]),
    ];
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

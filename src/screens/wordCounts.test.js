import { screen } from '@testing-library/react-native';

import { runs } from '../../test/arbitraries';
import { WEAK_BEGINNER, followerHistory } from '../../test/followers';
import { launch, textOf } from '../../test/nativePlayer';
import { TRAINED } from '../../test/tours';

const MOST_WORDS = { Home: 70, Summary: 80, Stats: 140, Insights: 160 };
const MOST_IN_A_DRILL = 105;

/** Words, not figures, of the title and all the body, whether or not it has to be scrolled to. */
const countWords = () =>
  ['page-title', 'page-body']
    .flatMap((id) => textOf(screen.getByTestId(id), ' ').split(/\s+/))
    .filter((word) => /[a-z]/i.test(word) && !/^[MTWFS]$/.test(word)).length;

const KEEN_TAKER = {
  profile: { level: 'advanced' },
  keeper: true,
  chance: ({ zone, pressure }) => (zone === 3 ? 0.4 : 0.78) - (pressure ? 0.2 : 0),
};
const SEEDS = runs([1, 2], [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);

test.each([
  ['four kinds of insight', () => TRAINED],
  ...SEEDS.flatMap((seed) => [
    [
      `a beginner after two weeks, seed ${seed}`,
      () => followerHistory(WEAK_BEGINNER, seed % 2 ? 14 : 6, seed),
    ],
    [`a keen taker after six months, seed ${seed}`, () => followerHistory(KEEN_TAKER, 78, seed)],
  ]),
])('no screen has too many words for %s', async (_name, makeHistory) => {
  const player = await launch(makeHistory());
  const counts = {};
  const visit = async (name, ...taps) => {
    await player.tap(...taps);
    counts[name] = countWords();
  };
  await visit('Summary', 'home-end');
  await visit('Home', 'done');
  await visit('Stats', 'go-stats');
  await visit('Insights', 'stats-insights');
  await visit('Drill', 'back', 'back', 'go-drill');
  const limits = { ...MOST_WORDS, Drill: MOST_IN_A_DRILL };
  expect(Object.entries(counts).filter(([name, count]) => count > limits[name])).toEqual([]);
});

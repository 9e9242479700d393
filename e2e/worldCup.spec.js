import { existsSync, readFileSync } from 'node:fs';

import { NEW_PLAYER, shoot } from '../test/acceptance';
import { evenKicks, historyWith, session } from '../test/histories';
import { expect, test } from './player';

// The kicks come with no licence, so the file is not in the repository: see docs/development.md.
const FILE = process.env.WORLD_CUP_CSV;

// Shots and accuracy for each zone; shots, share, goals, saves and misses for each bar.
const ZONES = [
  [28, 75],
  [19, 58],
  [16, 88],
  [36, 75],
  [18, 61],
  [33, 76],
  [63, 63],
  [20, 60],
  [46, 74],
];
const BARS = {
  Left: [127, 46, 88, 27, 12],
  Center: [57, 20, 34, 16, 7],
  Right: [95, 34, 73, 18, 4],
  High: [63, 23, 46, 2, 15],
  Mid: [87, 31, 63, 22, 2],
  Low: [129, 46, 86, 37, 6],
};

function readKicks() {
  const lines = new TextDecoder().decode(readFileSync(FILE)).trim().split(/\r?\n/);
  const [header, ...rows] = lines.map((line) => line.split(','));
  const column = (row, name) => Number(row[header.indexOf(name)]);
  const unscored = (row) => (column(row, 'OnTarget') ? 'saved' : 'miss');
  return rows
    .map((row) => ({
      zone: column(row, 'Zone'),
      outcome: column(row, 'Goal') ? 'goal' : unscored(row),
    }))
    .filter(({ zone }) => zone > 0);
}

async function expectKnownFigures(player) {
  await player.sees('stats-goals', /^195$/);
  await player.sees('stats-accuracy', /^70%$/);
  for (const [index, [shots, accuracy]] of ZONES.entries()) {
    await player.hears(`heat-${index + 1}`, new RegExp(`: ${accuracy}%, ${shots} shots$`));
  }
  for (const [band, [shots, share, goals, saved, missed]] of Object.entries(BARS)) {
    const label = `${band}: ${shots} shots, ${share}% of attempts, ${goals} goals, ${saved} saved, ${missed} missed`;
    await player.hears(`bar-${band.toLowerCase()}`, label);
  }
}

test.beforeEach(() => {
  const missing = !FILE || !existsSync(FILE);
  if (missing) console.log('Skipped the World Cup kicks: WORLD_CUP_CSV does not name a file.');
  test.skip(missing);
});

test('279 World Cup kicks, tapped in and reloaded, give the known figures', async ({ launch }) => {
  test.slow();

  const player = await launch(NEW_PLAYER);
  await player.tap('go-free');
  await shoot(player, readKicks());
  await player.sees('shot-count', /^279$/);
  await player.restart();
  await player.tap('go-stats');
  await expectKnownFigures(player);
  await player.tap('stats-insights');
  await player.sees('insight-predictable-left', /Early sign.*19 of your last 30/);
  await expect(player.page.getByTestId(/^insight-/)).toHaveCount(1);
});

test('the keeper filter finds the same figures among shots at an empty goal', async ({
  launch,
}) => {
  const emptyGoal = session(evenKicks(40, 31), { daysAgo: 1, keeper: false });
  const player = await launch(historyWith([emptyGoal, session(readKicks())]));
  await player.tap('go-stats');
  await player.sees('stats-count', /^319$/);
  await player.tap('against-keeper');
  await expectKnownFigures(player);
});

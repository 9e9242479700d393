import light from '../src/theme/light';
import { historyWith, kicks, randomHistory, session } from '../test/histories';
import { expect, test } from './player';

const HISTORY = historyWith([
  session([...kicks(7, 20, 15, 'saved'), ...kicks(1, 20, 15)], { daysAgo: 20 }),
  session([...kicks(5, 10, 5, 'saved'), ...kicks(9, 20, 10)]),
]);
const PARTS = [light.goalBar, light.savedBar, light.missBar];

/** For each third of an element, across or down, how many pixels it has of each colour. */
async function pixelsIn(player, id, colors, axis) {
  const picture = (await player.find(id).screenshot()).toString('base64');
  return player.page.evaluate(
    async ([base64, hexes, across]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const wanted = hexes.map((hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)));
      const counts = [0, 1, 2].map(() => hexes.map(() => 0));
      for (let pixel = 0; pixel < data.length / 4; pixel += 1) {
        const along = across
          ? (pixel % image.width) / image.width
          : pixel / image.width / image.height;
        // Skia's canvas is in the P3 colour space, which shifts each channel a little.
        const color = wanted.findIndex((rgb) =>
          rgb.every((value, i) => Math.abs(value - data[pixel * 4 + i]) < 34),
        );
        if (color >= 0) counts[Math.floor(along * 3)][color] += 1;
      }
      return counts;
    },
    [picture, colors, axis === 'across'],
  );
}

/** Checks that the drawn areas are in the proportions of `shots`: goal, saved, miss for each bar. */
async function expectBars(player, id, axis, shots) {
  const total = (rows) => rows.flat().reduce((sum, value) => sum + value);
  await expect(async () => {
    const pixels = await pixelsIn(player, id, PARTS, axis);
    expect(total(pixels)).toBeGreaterThan(5000);
    const drawn = pixels.flat().map((area) => (area / total(pixels)) * total(shots));
    // Within one shot, since the row of pixels where two colours meet is neither.
    shots.flat().forEach((count, part) => expect(Math.abs(drawn[part] - count)).toBeLessThan(1));
  }).toPass({ timeout: 20_000 });
}

test('the bars are drawn in proportion, and follow the filter', async ({ launch }) => {
  const player = await launch(HISTORY);
  await player.tap('go-stats');
  await expect(player.find('direction-plot').locator('canvas')).toHaveCount(1);
  // Labels lie under the canvas, and their edges pass for bar colours.
  await player.page.addStyleTag({
    content: ':has(> [data-testid^="bar-"]) { opacity: 0 !important }',
  });
  await expectBars(player, 'direction-plot', 'across', [
    [30, 5, 5],
    [5, 5, 0],
    [10, 0, 10],
  ]);
  await expectBars(player, 'height-plot', 'down', [
    [15, 0, 5],
    [5, 5, 0],
    [25, 5, 10],
  ]);
  await player.tap('period-7');
  await expectBars(player, 'direction-plot', 'across', [
    [0, 0, 0],
    [5, 5, 0],
    [10, 0, 10],
  ]);
});

test('the trend line is drawn from end to end, offline too', async ({ launch }) => {
  const player = await launch(HISTORY);
  await player.goOffline();
  await player.tap('go-stats');
  await expect(async () => {
    const thirds = await pixelsIn(player, 'trend-plot', [light.trend], 'across');
    expect(Math.min(...thirds.flat())).toBeGreaterThan(100);
  }).toPass({ timeout: 20_000 });
});

test('with no WebGL every number still shows', async ({ context, launch }) => {
  await context.addInitScript(() => {
    for (const { prototype } of [HTMLCanvasElement, OffscreenCanvas])
      prototype.getContext = () => null;
  });
  const player = await launch(HISTORY);
  await player.tap('go-stats');
  await expect(player.find('page-body')).toContainText('17 Dec75%6 Jan50%');
  await expect(player.find('bar-left').locator('..')).toHaveText(
    '57%Leftnatural side 40 shots 75% scored',
  );
  await expect(player.page.locator('canvas')).toHaveCount(0);
});

test('100,000 shots open, with the trend grouped and History virtualised', async ({ launch }) => {
  const player = await launch(randomHistory({ shots: 100_000 }));
  await player.tap('go-stats');
  await player.sees('stats-count', /^100000$/);
  await player.hears('trend', /^First, .*Latest, 6 Jan 2027: \d+%\. Highest, .*Lowest, /);
  await player.sees('trend-note', /each point covers the 12 weeks/);
  await player.tap('back', 'go-history');
  await player.sees('session-row', /Wed 6 January 2027/);
  expect(await player.page.getByTestId('session-row').count()).toBeLessThan(100);
});

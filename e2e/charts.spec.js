import light from '../src/theme/light';
import { historyWith, kicks, randomHistory, session } from '../test/histories';
import { expect, test } from './player';

const HISTORY = historyWith([
  session([...kicks(7, 20, 15, 'saved'), ...kicks(1, 20, 15)], { daysAgo: 20 }),
  session([...kicks(5, 10, 5, 'saved'), ...kicks(9, 20, 10)]),
]);
const PARTS = [light.goalBar, light.savedBar, light.missBar];

/** How many pixels of each colour are in a box of the page. */
async function countPixels({ page }, clip, colors) {
  const picture = (await page.screenshot({ clip })).toString('base64');
  return page.evaluate(
    async ([base64, hexes]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const wanted = hexes.map((hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)));
      const counts = hexes.map(() => 0);
      for (let at = 0; at < data.length; at += 4) {
        const color = wanted.findIndex((rgb) =>
          rgb.every((value, channel) => Math.abs(value - data[at + channel]) < 12),
        );
        if (color >= 0) counts[color] += 1;
      }
      return counts;
    },
    [picture, colors],
  );
}

async function boxOf(player, id) {
  await player.find(id).scrollIntoViewIfNeeded();
  return player.find(id).boundingBox();
}

/** Checks that the areas drawn in each bar's button follow its shots: goals, saves and misses. */
async function expectBars(player, shotsByBand) {
  // Some words are in the colour of goals.
  await player.page.addStyleTag({
    content: '[data-testid^="band-"] * { color: transparent !important }',
  });
  const total = (values) => values.reduce((sum, value) => sum + value);
  const shots = Object.values(shotsByBand).flat();
  await expect(async () => {
    const pixels = [];
    for (const band of Object.keys(shotsByBand)) {
      pixels.push(...(await countPixels(player, await boxOf(player, `bar-${band}`), PARTS)));
    }
    expect(total(pixels)).toBeGreaterThan(5000);
    // Within one shot, since the row of pixels where two colours meet is neither.
    const errors = pixels.map((area, part) => (area / total(pixels)) * total(shots) - shots[part]);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1);
  }).toPass({ timeout: 20_000 });
}

const DIRECTIONS = { left: [30, 5, 5], center: [5, 5, 0], right: [10, 0, 10] };
const HEIGHTS = { high: [15, 0, 5], mid: [5, 5, 0], low: [25, 5, 10] };

async function expectTrendFromEndToEnd(player) {
  await expect(async () => {
    const box = await boxOf(player, 'trend-plot');
    for (const third of [0, 1, 2]) {
      const clip = { ...box, x: box.x + (third * box.width) / 3, width: box.width / 3 };
      const [average] = await countPixels(player, clip, [light.primary]);
      expect(average).toBeGreaterThan(100);
    }
  }).toPass({ timeout: 20_000 });
}

test('the bars are drawn in proportion, and follow the filter', async ({ launch }) => {
  const player = await launch(HISTORY);
  await player.tap('go-stats');
  await expect(player.find('spread-plot').locator('canvas')).toHaveCount(1);
  await expectBars(player, DIRECTIONS);
  await expectBars(player, HEIGHTS);
  await player.tap('period-7');
  await expectBars(player, { ...DIRECTIONS, left: [0, 0, 0] });
});

test('the charts are drawn offline, and again after another screen covered them', async ({
  launch,
}) => {
  const player = await launch(HISTORY);
  await player.goOffline();
  await player.tap('go-stats');
  await expect(player.page.locator('canvas')).toHaveCount(2);
  await expectTrendFromEndToEnd(player);
  await player.tap('stats-insights');
  await player.wait(500);
  await player.tap('back');
  await expectTrendFromEndToEnd(player);
  await expectBars(player, DIRECTIONS);
});

test('with no WebGL the charts are drawn all the same', async ({ context, launch }) => {
  await context.addInitScript(() => {
    for (const { prototype } of [HTMLCanvasElement, OffscreenCanvas]) {
      const { getContext } = prototype;
      prototype.getContext = function withoutWebGL(kind, options) {
        return kind.startsWith('webgl') ? null : getContext.call(this, kind, options);
      };
    }
  });
  const player = await launch(HISTORY);
  await player.tap('go-stats');
  await expect(player.page.locator('canvas')).toHaveCount(2);
  await expectBars(player, DIRECTIONS);
  await expectTrendFromEndToEnd(player);
});

test('until the chart engine arrives, plain marks stand in for it', async ({ context, launch }) => {
  await context.route(/\.wasm$/, () => {});
  const player = await launch(HISTORY);
  await player.tap('go-stats');
  await expectBars(player, DIRECTIONS);
  await expectBars(player, HEIGHTS);
  await expectTrendFromEndToEnd(player);
  await expect(player.page.locator('canvas')).toHaveCount(0);
});

test('a bar’s detail is in view on the smallest screen, and moves no bar', async ({ launch }) => {
  const player = await launch(HISTORY);
  await player.page.setViewportSize({ width: 320, height: 568 });
  await player.tap('go-stats', 'spread-options', 'compare-worldCup');
  const before = await boxOf(player, 'bar-low');
  await player.tap('bar-low');
  for (const id of ['bar-detail', 'bar-close', 'bar-drill']) {
    await expect(player.find(id)).toBeInViewport({ ratio: 1 });
  }
  expect(await player.find('bar-low').boundingBox()).toEqual(before);
  await player.tap('bar-close');
  await player.counts('bar-detail', 0);
});

test('a tap or a sideways drag chooses a day, and a drag down scrolls', async ({
  context,
  launch,
}) => {
  const player = await launch(HISTORY);
  await player.tap('go-stats');
  await player.sees('trend-day', /6.*: 50%15 of 30 scored/);
  const { x, y, width } = await boxOf(player, 'trend-plot');
  const devTools = await context.newCDPSession(player.page);
  async function drag(from, [right, down]) {
    const touch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', [from]);
    for (let step = 1; step <= 10; step += 1) {
      await touch('touchMove', [
        { x: from.x + (right * step) / 10, y: from.y + (down * step) / 10 },
      ]);
    }
    await touch('touchEnd', []);
  }
  const start = { x: x + 30, y: y + 60 };

  await player.page.touchscreen.tap(start.x, start.y);
  await player.sees('trend-day', /17.*: 75%30 of 40 scored/);
  await drag(start, [width - 60, 0]);
  await player.sees('trend-day', /15 of 30 scored/);
  await drag(start, [0, 100]);
  await expect
    .poll(async () => (await player.find('trend-plot').boundingBox()).y)
    .toBeGreaterThan(y + 50);
  await player.sees('trend-day', /15 of 30 scored/);
});

test('100,000 shots open, with the trend grouped', async ({ launch }) => {
  const player = await launch(randomHistory({ shots: 100_000 }));
  await player.tap('go-stats');
  await player.sees('stats-count', /^100000$/);
  await player.hears('trend', /^First, .*Latest, .*2027: \d+%\. Highest, .*Lowest, /);
  await player.sees('trend-dot', /9 weeks/);
  await player.tap('trend-day');
  await player.find('session-row').waitFor();
  expect(await player.page.getByTestId('session-row').count()).toBeLessThan(100);
});

import { historyWith, kicks, session } from '../test/histories';
import { expect, test } from './player';

const PAD = ['back', 'end', 'undo', 'zone-1', 'zone-5', 'zone-9', 'outcome-goal', 'outcome-miss'];
const WINDOWS = [
  [320, 360],
  [390, 420],
  [844, 390],
  [320, 556],
  [320, 568],
  [320, 620],
  [360, 640],
  [360, 720],
  [390, 844],
  [820, 1180],
];

// Boxes that only touch, to within rounding, do not overlap.
const overlap = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.5 &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.5;

const boxesOf = (player, ids) => Promise.all(ids.map((id) => player.find(id).boundingBox()));

/** The controls are big enough and in the window, and neither they nor the `texts` overlap. */
async function expectToFit(player, controls, texts = []) {
  const { width, height } = player.page.viewportSize();
  const ids = [...controls, ...texts];
  const boxes = await boxesOf(player, ids);
  boxes.forEach((box, index) => {
    const side = Math.round(Math.min(box.width, box.height));
    if (index < controls.length) expect(side, ids[index]).toBeGreaterThanOrEqual(48);
    expect(box.y + box.height, ids[index]).toBeLessThanOrEqual(height);
    expect(box.x + box.width, ids[index]).toBeLessThanOrEqual(width);
    const covering = ids.filter((_, other) => other > index && overlap(box, boxes[other]));
    expect(covering, ids[index]).toEqual([]);
  });
}

const CASES = [...WINDOWS.map((size) => ['en', ...size]), ['es', 320, 568], ['es', 360, 640]];

for (const [language, width, height] of CASES) {
  test(`${language} at ${width}×${height}: a pressure drill fits, stays still and is never covered`, async ({
    launch,
  }) => {
    const drill = { open: true, pressure: true, drillId: 'composure-best-of-five' };
    const player = await launch(
      historyWith([session(kicks(7, 13), drill)], { pressureSeconds: 3, language }),
    );
    await player.page.setViewportSize({ width, height });
    await player.tap('go-resume');
    const start = await boxesOf(player, PAD);
    async function expectLayout(controls, texts) {
      await expectToFit(player, [...PAD, ...controls], ['shot-count', 'toast', ...texts]);
      expect(await boxesOf(player, PAD)).toEqual(start);
    }

    await player.tap('ready');
    await player.sees('shot-count', '14 / 15');
    await expectLayout(['ready', 'keeper-on', 'keeper-off'], ['drill-hint']);
    const makeRoom = await player.fillStorage();
    await player.tap('ready', 'outcome-goal');
    await expectLayout(['unsaved-retry', 'unsaved-discard'], ['unsaved']);
    await makeRoom();
    await player.tap('unsaved-retry');
    await player.sees('shot-count', '15 / 15');
    await expectLayout(['keep-going', 'drill-finish'], ['drill-complete']);
    const column = await player.find('page-body').boundingBox();
    expect([column.width, column.x]).toEqual([
      Math.min(width, 560),
      Math.max(0, (width - 560) / 2),
    ]);
  });
}

test('at 260 wide, which is 150% zoom, History shows both arrows', async ({ launch }) => {
  const player = await launch(historyWith([session(kicks(7, 3), { daysAgo: 120 })]));
  await player.page.setViewportSize({ width: 260, height: 563 });
  await player.tap('go-history');
  await expectToFit(player, ['month-previous', 'month-choose', 'month-next']);
});

for (const [width, height] of WINDOWS.slice(4, 7)) {
  test(`at ${width}×${height} the editor shows all its buttons`, async ({ launch }) => {
    const timeout = { zone: null, outcome: 'miss', timedOut: true };
    const player = await launch(historyWith([session([timeout], { pressure: true })]));
    await player.page.setViewportSize({ width, height });
    await player.tap('go-history', 'session-row', 'shot-row');
    await expectToFit(player, ['zone-1', 'zone-9', 'outcome-goal', 'outcome-miss', 'confirm']);
  });
}

import { historyWith } from '../../test/histories';
import { launch } from '../../test/nativePlayer';

// What a phone does and a browser does not.

afterEach(() => jest.restoreAllMocks());

test('Stats draws its charts after the first shot', async () => {
  const player = await launch(historyWith([]));
  await player.tap('go-free', 'zone-7', 'outcome-goal', 'back', 'go-stats');
  await player.sees('stats-accuracy', /100/);
  for (const plot of ['trend-plot', 'direction-plot', 'height-plot']) {
    const marks = player.find(plot, 0, { includeHiddenElements: true }).findAllByType('skPath');
    expect(marks.length).toBeGreaterThan(0);
  }
});

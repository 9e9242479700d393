import { evenKicks, historyWith, kicks, session } from '../test/histories';
import { test } from './player';

// Past the double-tap guard.
const BETWEEN_SHOTS_MS = 400;

const LOOPS = {
  'predictable-left': {
    sessions: [session(kicks(7, 30))],
    shots: 12,
    card: /18 more free shots will tell/,
  },
  'weak_zone-3': {
    sessions: [session([...kicks(3, 6, 1), ...evenKicks(30, 30)])],
    shots: 18,
    card: /Before ?1 of 6.*Since ?6 of 6/,
  },
  pressure_drop: {
    sessions: [session(evenKicks(30, 30)), session(evenKicks(12, 3), { pressure: true })],
    shots: 10,
    pressure: true,
    card: /Before ?3 of 12.*Since ?10 of 10.*8 more pressure shots will tell/,
  },
  declining_form: {
    sessions: [session(evenKicks(30, 24), { daysAgo: 8 }), session(evenKicks(10, 4))],
    shots: 12,
    card: /Before ?4 of 10.*Since ?12 of 12.*6 more shots will tell/,
  },
};

async function scoreEveryShot(player, { shots, pressure }) {
  for (let shot = 1; shot <= shots; shot += 1) {
    await player.wait(BETWEEN_SHOTS_MS);
    if (pressure) await player.tap('ready');
    await player.tap('outcome-goal');
    await player.sees('shot-count', new RegExp(`^${shot}\\b`));
  }
  await player.wait(BETWEEN_SHOTS_MS);
  await player.tap('drill-finish');
}

for (const [id, loop] of Object.entries(LOOPS)) {
  test(`${id}: insight, drill, and the same card on Summary and Insights`, async ({ launch }) => {
    const player = await launch(historyWith(loop.sessions));
    await player.tap('go-insights', [`insight-${id}`, 'do-drill']);
    await player.sees('drill-why', /Why this drill.*\d+ of /);
    await player.tap('drill-start');
    await scoreEveryShot(player, loop);
    await player.sees(`working-${id}`, loop.card);
    await player.tap('done', 'go-insights');
    await player.sees(`working-${id}`, loop.card);
  });
}

test('a rehearsal adds five kicks to each choice', async ({ launch }) => {
  const player = await launch(historyWith([session([...kicks(7, 22, 20), ...kicks(9, 20, 14)])]));
  await player.tap('home-penalty', 'rehearse');
  await scoreEveryShot(player, { shots: 10, pressure: true });
  await player.tap('done', 'go-insights');
  await player.sees('your-penalty', /Low left25 of 27 scoredThen low right19 of 25 scored/);
});

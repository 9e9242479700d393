import { evenKicks, historyWith, kicks, session } from '../test/histories';
import { test } from './player';

// A tap that relies on the hint is ignored for 600 ms after the last.
const BETWEEN_SHOTS_MS = 650;

const LOOPS = {
  'predictable-left': {
    sessions: [session(kicks(7, 30))],
    shots: 12,
    summary:
      /Left today: 0 of 12.*100% \(30\/30\).*No longer flagged, but 12 of those 30 were drill shots\. Check it in free play\./,
  },
  'weak_zone-3': {
    sessions: [session([...kicks(3, 6, 1), ...evenKicks(30, 30)])],
    shots: 18,
    summary:
      /Zone 3 today: 6 of 6.*17% \(1\/6\).*58% \(7\/12\).*Still flagged\. 12 more shots there/,
  },
  pressure_drop: {
    sessions: [session(evenKicks(30, 30)), session(evenKicks(12, 3), { pressure: true })],
    shots: 10,
    pressure: true,
    summary: /Under pressure today: 10 of 10.*25% \(3\/12\).*Still flagged\. 8 more pressure shots/,
  },
  declining_form: {
    sessions: [session(evenKicks(30, 24), { daysAgo: 8 }), session(evenKicks(10, 4))],
    shots: 12,
    summary:
      /Scored today: 12 of 12.*40% \(4\/10\).*No longer flagged\. One session can move the numbers by luck/,
  },
};

for (const [id, { sessions, shots, pressure, summary }] of Object.entries(LOOPS)) {
  test(`${id}: insight, drill, summary`, async ({ launch }) => {
    const player = await launch(historyWith(sessions));
    await player.tap('go-insights', [`insight-${id}`, 'do-drill']);
    await player.sees('drill-why', /Why this drill/);
    await player.tap('drill-start');
    for (let shot = 1; shot <= shots; shot += 1) {
      await (pressure ? player.tap('ready') : player.wait(BETWEEN_SHOTS_MS));
      await player.tap('outcome-goal');
      await player.sees('shot-count', `${shot} / ${shots}`);
    }
    await player.tap('drill-finish');
    await player.sees('purpose', summary);
    await player.counts(`gone-${id}`, summary.source.includes('No longer') ? 1 : 0);
  });
}

import { NEW_PLAYER, shoot } from './acceptance';
import { evenKicks, historyWith, kicks, session } from './histories';

// Drills, notes and the language, run on the native components and in Chromium.

const BETWEEN_DRILL_SHOTS_MS = 400;

async function playDrill(player, outcomes) {
  for (const outcome of outcomes) {
    await player.wait(BETWEEN_DRILL_SHOTS_MS);
    await player.tap(`outcome-${outcome}`);
  }
}

export const COACH_CHECKS = {
  async 'a failed zone drill leads one step down, with its stars and the rest of the day'(launch) {
    const weak = session([...kicks(1, 24, 3), ...evenKicks(60, 45)], { daysAgo: 2, keeper: false });
    const player = await launch(historyWith([weak]));
    await player.sees('recommended', /^Top left18 shots/);
    await player.tap('go-drill');
    await player.sees('drill-stars', /8 goals.*11 goals.*15 goals/);
    await player.sees('drill-why', /3 of 24 at top left/);
    await player.tap('drill-start');
    await playDrill(player, Array(6).fill(['miss', 'goal', 'goal']).flat());
    await player.sees('drill-complete', /Drill complete2 more shots meet today's goal/);
    await player.hears('drill-stars', '2 stars of 3');
    await player.tap('drill-finish');
    await player.hears('stars', '2 stars of 3');
    await player.sees('summary-follow-up', /^0 of 6 at top left: start lower/);
    await player.sees('working-weak_zone-1', /Before 3 of 24 · Since 0 of 6/);
    await player.tap('finish-today');
    await shoot(player, kicks(9, 2));
    await player.tap('end');
    await player.counts('finish-today', 0);
    await player.tap('done');
    await player.sees('today', /Goal met/);
    await player.sees('recommended', /^Mid left18 shots · builds up to top left/);
    await player.tap('go-insights');
    await player.sees(
      ['insight-weak_zone-1', 'working-weak_zone-1'],
      /Before 3 of 24 · Since 0 of 6/,
    );
    await player.tap('step-7');
    await player.sees('page-title', /^Low left$/);
  },

  async 'a session that could not be compared says so before its kicks, and after'(launch) {
    const dip = [
      session(evenKicks(30, 27), { daysAgo: 8 }),
      session(evenKicks(30, 12), { daysAgo: 1 }),
    ];
    const player = await launch(historyWith(dip));
    await player.tap('go-drill', 'drill-start', 'keeper-off');
    await player.sees('count-warning', /^To compare, you need a keeper\.$/);
    await playDrill(player, Array(6).fill('goal'));
    await player.tap('end');
    await player.sees(
      'working-declining_form',
      /12 of 30Sincenone yet.*6 of 6 at an empty goal, but Before had a keeper/,
    );
  },

  async 'Summary asks who was in goal until the player has said, and remembers'(launch) {
    const player = await launch(NEW_PLAYER);
    await player.tap('go-free', 'zone-7', 'outcome-goal', 'end');
    await player.sees('keeper-question', /^Was anyone in goal\?/);
    await player.tap('done', 'go-free', 'zone-7', 'outcome-goal', 'end', 'keeper-off');
    await player.counts('keeper-question', 0);
    await player.sees('summary-about', /empty goal/);
    await player.tap('done', 'go-free');
    await player.sees('outcome-saved', /Wrong zone/);
  },

  async 'a note stays the text that was typed, through a restart'(launch) {
    const player = await launch(historyWith([session(kicks(7, 1), { open: true })]));
    const typed = /^"Wet" <b>pitch<\/b> ⚽😀\s{{count}} \$t\(appName\) 语$/;
    await player.tap('home-end', 'note');
    await player.type('note-input', '😀'.repeat(202));
    await player.sees('field-error', /^2 characters too many/);
    await player.findsEnabled('confirm', false);
    await player.type('note-input', '"Wet" <b>pitch</b> ⚽😀\n{{count}} $t(appName) 语');
    await player.tap('confirm');
    await player.counts('note-input', 0);
    await player.restart();
    await player.tap('go-history');
    await player.sees('session-note', typed);
    await player.tap('session-row', 'note');
    await player.type('note-input', '  ');
    await player.tap('confirm');
    await player.sees('note', /Add a note/);
  },

  async 'a change of language applies at once, survives a restart, and can follow the phone again'(
    launch,
  ) {
    const player = await launch(historyWith([session(kicks(7, 3))]));
    await player.tap('go-settings', 'setting-language', 'choice-es');
    await player.sees('page-title', /^Ajustes$/);
    await player.tap('back');
    await player.sees('recommended', /^A ras de suelo12 tiros/);
    await player.restart();
    await player.tap('go-history');
    await player.sees('history-day', /mié 6 de enero/i);
    await player.tap('back', 'go-settings', 'setting-language', 'choice-phone');
    await player.sees('only-here', /lives only on this phone/);
  },
};

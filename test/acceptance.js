import { DRILLS } from '../src/content';
import english from '../src/content/english.json';
import { evenKicks, historyWith, kicks, session } from './histories';

// The twelve acceptance checks, written once. Each takes `launch`, which starts the app on a
// history and returns a player: src/screens/acceptance.test.js runs them on the native components,
// and e2e/acceptance.spec.js in Chromium.

export const NEW_PLAYER = historyWith([]);

export async function shoot(player, shots) {
  for (const { zone, outcome } of shots) await player.tap(`zone-${zone}`, `outcome-${outcome}`);
}

async function onboard(player, target) {
  await player.tap('choice-right', 'next', 'choice-beginner', 'next', 'choice-accuracy', 'next');
  if (target) await player.type('daily-target', target);
  await player.tap('finish');
}

const EXITS = { 'with End': ['end', 'done'], 'without End': ['back'] };

const eachExit = (name, check) =>
  Object.fromEntries(
    Object.entries(EXITS).map(([way, taps]) => [
      `${name}, ${way}`,
      (launch) => check(launch, taps),
    ]),
  );

export const ACCEPTANCE_CHECKS = {
  async 'check 1: a fresh install onboards, and Next waits for a foot'(launch) {
    const player = await launch();
    await player.findsEnabled('next', false);
    await player.tap('choice-left');
    await player.findsEnabled('next', true);
    await player.tap('next');
    await player.findsEnabled('next', false);
    await player.tap('previous');
    await player.findsEnabled('next', true);
  },

  async 'check 2: a beginner is recommended a beginner drill'(launch) {
    const player = await launch();
    await onboard(player);
    const titles = DRILLS.filter(
      ({ levels, goals }) => levels.includes('beginner') && goals.length > 0,
    ).map(({ id }) => english.drills[id].title);
    await player.sees('recommended', new RegExp(`^(${titles.join('|')})`));
    await player.sees('home-empty', /^No shots yet — start your first session\.$/);
  },

  async 'check 3: zone 3 then Goal is counted, confirmed and in the heatmap'(launch) {
    const player = await launch(NEW_PLAYER);
    await player.tap('go-free', 'zone-3', 'outcome-goal');
    await player.sees('shot-count', /^1$/);
    await player.sees('toast', /^Logged: Goal, top right$/);
    await player.hears('kick', 'Kick 1: Goal, top right');
    await player.tap('back', 'go-stats');
    await player.sees('heat-3', /100%\(1\)/);
    await player.hears('heat-3', 'Zone 3, top right: 100%, 1 shot');
    await player.hears('heat-1', 'Zone 1, top left: no shots');
  },

  async 'check 4: a countdown that runs out saves a timed-out miss'(launch) {
    const player = await launch(NEW_PLAYER);
    await player.tap('go-pressure', 'ready');
    await player.wait(3000);
    await player.sees('shot-count', /^0$/);
    await player.wait(2100);
    await player.sees('shot-count', /^1$/);
    await player.tap('back', 'go-history', 'session-row');
    await player.sees('shot-row', /Timed out, no zone.*counts as a miss/);
  },

  async 'check 5: Undo leaves one of two shots'(launch) {
    const player = await launch(NEW_PLAYER);
    await player.tap('go-free');
    await shoot(player, [...kicks(1, 1), ...kicks(9, 1, 0)]);
    await player.sees('shot-count', /^2$/);
    await player.tap('undo');
    await player.sees('shot-count', /^1$/);
    await player.counts('kick', 1);
    await player.hears('kick', 'Kick 1: Goal, top left');
  },

  ...eachExit('check 6: 20 of 25 to the left is predictable', async (launch, exit) => {
    const player = await launch(NEW_PLAYER);
    await player.tap('go-free');
    await shoot(player, [...kicks(7, 12), ...kicks(9, 5), ...kicks(4, 8)]);
    await player.tap(...exit, 'go-insights');
    await player.sees('insight-predictable-left', /20 of your last 25/);
    await player.tap(['insight-predictable-left', 'do-drill']);
    await player.sees('drill-why', /20 of your last 25/);
  }),

  ...eachExit(
    'check 7: none of 6 in zone 5, at 60% overall, is a weak zone',
    async (launch, exit) => {
      const player = await launch(NEW_PLAYER);
      await player.tap('go-free');
      await shoot(player, [...kicks(5, 6, 0, 'saved'), ...evenKicks(9, 9)]);
      await player.tap(...exit, 'go-insights');
      await player.sees('insight-weak_zone-5', /5, mid center.*0 of 6.*60%/s);
    },
  ),

  async 'check 8: five shots fill a target of five'(launch) {
    const player = await launch();
    await onboard(player, '5');
    await player.tap('go-free');
    await shoot(player, kicks(7, 4));
    await player.tap('back');
    await player.findsRingAt(80);
    await player.tap('go-resume', 'zone-7', 'outcome-miss', 'back');
    await player.sees('today', /5of 5Goal met/);
    await player.findsRingAt(100);
  },

  async 'check 9: editing a miss to a goal raises accuracy'(launch) {
    const player = await launch(historyWith([session(kicks(7, 2, 1))]));
    await player.tap('go-stats');
    await player.sees('stats-accuracy', /^50%$/);
    await player.tap('back', 'go-history', 'session-row');
    await player.tapNth('shot-row', 1);
    await player.tap('outcome-goal', 'confirm');
    await player.sees('toast', /Shot updated/);
    await player.tap('back', 'back', 'go-stats');
    await player.sees('stats-accuracy', /^100%$/);
  },

  async 'check 10: a deleted session goes, and its milestone stays'(launch) {
    const player = await launch(historyWith([session(kicks(7, 3))]));
    await player.tap('go-history', 'session-row', 'session-delete', 'confirm');
    await player.sees('history-empty', /No sessions/);
    await player.counts('session-row', 0);
    await player.tap('back', 'go-stats');
    await player.sees('stats-empty', /No shots yet/);
    await player.tap('back', 'go-milestones');
    await player.sees('milestone-first_shot', /Unlocked 6 Jan 2027/);
    await player.sees('milestone-shots_100', /0 of 100/);
  },

  async 'check 11: a session and its stats need no network'(launch) {
    const player = await launch(NEW_PLAYER);
    const expectNoRequests = await player.goOffline();
    await player.tap('go-free');
    await shoot(player, kicks(6, 4, 3));
    await player.tap('end');
    await player.sees('summary-accuracy', /^75%$/);
    await player.tap('done', 'go-stats');
    await player.hears('bar-right', 'Right: 4 shots, 100% of attempts, 3 goals, 0 saved, 1 missed');
    await player.sees('trend-day', /6 Jan.*75%.*3 of 4/s);
    expectNoRequests();
  },

  async 'check 12: typing RESET erases everything'(launch) {
    const player = await launch(historyWith([session(evenKicks(600, 400))]));
    await player.tap('go-settings', 'reset');
    await player.type('reset-input', 'rese');
    await player.findsEnabled('confirm', false);
    await player.type('reset-input', ' reset ');
    await player.tap('confirm');
    await player.findsEnabled('next', false);
    await player.counts('back', 0);
    await player.findsNothingStored();
    await player.restart();
    await onboard(player);
    await player.sees('home-empty', /No shots yet/);
  },
};

import { NEW_PLAYER, shoot } from './acceptance';
import { historyWith, kicks, session } from './histories';

// The rulings on logging and pressure that need only taps. Like the acceptance checks, they run on
// the native components and in Chromium.

// The same outcome again within 350 ms is a doubled tap.
const BETWEEN_DRILL_SHOTS_MS = 400;
const SHORT_TIMER = { pressureSeconds: 3 };

async function inSession(launch, options = {}, shots = [], profile = {}) {
  const player = await launch(historyWith([session(shots, { open: true, ...options })], profile));
  await player.tap('go-resume');
  return player;
}

async function timeOut(player) {
  await player.tap('ready');
  await player.wait(3100);
}

export const PITCH_CHECKS = {
  async 'an outcome with no zone saves nothing and says to pick one'(launch) {
    const player = await inSession(launch);
    await player.findsEnabled('undo', false);
    await player.tap('outcome-goal');
    await player.sees('advice', /Pick a zone first/);
    await player.sees('shot-count', /^0$/);
  },

  async 'the strip shows the last kicks in order, and a tap changes one'(launch) {
    const player = await inSession(launch, {}, kicks(1, 7));
    await shoot(player, [...kicks(9, 1, 0, 'saved'), ...kicks(5, 1, 0)]);
    await player.sees('shot-count', /^9$/);
    await player.counts('kick', 7);
    await player.hears('kick', 'Kick 3: Goal, top left');
    await player.tapNth('kick', 5);
    await player.sees('page-title', /^Kick 8 of 9$/);
    await player.tap('outcome-goal', 'confirm');
    await player.sees('shot-goals', /^8$/);
  },

  async 'an empty goal is remembered, and its middle outcome is "Wrong zone" everywhere'(launch) {
    const player = await launch(NEW_PLAYER);
    await player.tap('go-free', 'keeper-off');
    await player.sees('outcome-saved', /Wrong zone/);
    await player.tap('zone-7', 'outcome-saved');
    await player.sees('toast', /^Logged: Wrong zone, low left$/);
    await player.tap('end');
    await player.sees('summary-about', /empty goal/);
    await player.tap('done', 'go-history');
    await player.sees('session-row', /0 of 1 · empty goal/);
    await player.tap('session-row');
    await player.sees('shot-row', /Wrong zone, low left/);
    await player.tap('keeper-on');
    await player.sees('shot-row', /Saved, low left/);
    await player.restart();
    await player.tap('go-pressure');
    await player.sees('outcome-saved', /Wrong zone/);
  },

  async 'switching with shots logged asks: change them all, or start a new session'(launch) {
    const player = await inSession(launch, {}, kicks(7, 2, 1, 'saved'));
    await player.tap('keeper-off', 'cancel');
    await player.sees('outcome-saved', /Saved/);
    await player.tap('keeper-off', 'confirm');
    await player.sees('outcome-saved', /Wrong zone/);
    await player.sees('shot-count', /^2$/);
    await player.tap('keeper-on', 'keeper-new-session');
    await player.sees('shot-count', /^0$/);
    await player.sees('outcome-saved', /Saved/);
    await player.tap('back', 'go-history');
    await player.sees('session-row', /1 of 2 · empty goal/);
  },

  async 'starting over a session with shots offers Resume, a new one, or Cancel'(launch) {
    const player = await launch(historyWith([session(kicks(7, 2), { open: true })]));
    await player.tap('go-pressure', 'cancel', 'go-pressure', 'dialog-resume');
    await player.sees('shot-count', /^2$/);
    await player.tap('back', 'go-pressure', 'confirm');
    await player.sees('shot-count', /^0$/);
    await player.tap('back', 'go-free', 'end');
    await player.counts('go-resume', 0);
    await player.tap('go-history');
    await player.counts('session-row', 1);
  },

  async 'the timer is set beside Ready, and its last seconds and zero fill the goal'(launch) {
    const player = await inSession(launch, { pressure: true });
    await player.findsEnabled('outcome-goal', false);
    await player.tap('timer-15', 'ready');
    await player.sees('countdown', /^1[345]$/);
    await player.counts('last-seconds', 0);
    await player.tap('back', 'go-resume', 'timer-5', 'ready');
    await player.wait(2100);
    await player.sees('last-seconds', /^[123]$/);
    await player.wait(3000);
    await player.sees('last-seconds', /^0$/);
  },

  async 'after a timeout one tap gives the real result, until the next Ready'(launch) {
    const player = await inSession(launch, { pressure: true }, [], SHORT_TIMER);
    await player.tap('zone-7');
    await timeOut(player);
    await player.sees('toast', /Time ran out/);
    await player.sees('outcome-goal', /low left/);
    await player.tap('outcome-goal');
    await player.hears('kick', 'Kick 1: Goal, low left');
    await player.findsEnabled('outcome-miss', false);
    await timeOut(player);
    await player.sees('shot-count', /^2$/);
    await player.tap('outcome-saved');
    await player.sees('advice', /Pick a zone first/);
    await player.tap('zone-3', 'outcome-saved');
    await player.sees('toast', /^Changed to: Saved, top right$/);
    await player.sees('shot-count', /^2$/);
    await player.tap('ready', 'back', 'go-resume');
    await player.findsEnabled('outcome-goal', false);
  },

  async 'a zone picked after a timeout is the corrected kick’s, and not the next one’s'(launch) {
    const player = await inSession(launch, { pressure: true }, [], SHORT_TIMER);
    await player.tap('zone-7');
    await timeOut(player);
    await player.tap('zone-3');
    await player.sees('outcome-goal', /top right/);
    await player.tap('outcome-goal');
    await player.hears('kick', 'Kick 1: Goal, top right');
    await player.tap('ready', 'outcome-miss');
    await player.sees('advice', /Pick a zone first/);
  },

  async 'while a countdown runs, Undo reads Cancel and only stops it'(launch) {
    const player = await inSession(launch, { pressure: true }, kicks(7, 1));
    await player.tap('ready');
    await player.sees('undo', /Cancel/);
    await player.tap('undo');
    await player.counts('countdown', 0);
    await player.sees('shot-count', /^1$/);
  },

  async 'a tap on the totals lists the kicks, where any can be changed'(launch) {
    const player = await inSession(launch, {}, kicks(7, 3));
    await player.tap('shot-count');
    await player.counts('shot-row', 3);
    await player.tap('shot-row', 'outcome-miss', 'confirm', 'back');
    await player.sees('shot-goals', /^2$/);
    await player.tap('shot-count', 'session-delete', 'confirm');
    await player.sees('today', /^0of 20/);
  },

  async 'a drill with a friend in goal leaves the choice of an empty goal alone'(launch) {
    const player = await launch(historyWith([session(kicks(7, 1), { keeper: false })]));
    await player.tap(
      'go-drills',
      'drill-group-withFriend',
      'drill-row-friend-pick-and-stick',
      'drill-start',
    );
    await player.sees('outcome-saved', /Saved/);
    await player.hears('zone-7', 'Zone 7, low left, next target');
    await player.tap('end', 'go-free');
    await player.sees('outcome-saved', /Wrong zone/);
  },

  async 'a timed-out shot keeps its timeout through a change of zone, but not of outcome'(launch) {
    const timeout = { zone: null, outcome: 'miss', timedOut: true };
    const player = await inSession(launch, { pressure: true }, [timeout]);
    await player.tap('kick', 'zone-4', 'confirm');
    await player.hears('kick', 'Kick 1: Timed out, mid left');
    await player.tap('kick', 'outcome-miss', 'confirm');
    await player.hears('kick', 'Kick 1: Miss, mid left');
  },

  async 'a drill gives its phase, its target, the next two and its cue'(launch) {
    const player = await inSession(launch, { drillId: 'placement-three-gears' }, kicks(4, 3));
    await player.sees('drill-phase', /^Kicks 1 to 4 · 60%/);
    await player.tap('outcome-goal');
    await player.hears('kick', 'Kick 1: Goal, mid left');
    await player.sees('drill-phase', /^Kicks 5 to 8 · 75%/);
    await player.sees('drill-hint', /^Mid left · zone 4$/);
    await player.sees('drill-next', /^then low right, mid right$/);
    await player.sees('drill-cue', /last stride/);
    await player.sees('outcome-miss', /mid left/);
    await player.tap('undo');
    await player.sees('drill-hint', /zone 7$/);
  },

  async 'a complete drill waits for Keep going, which is remembered'(launch) {
    const player = await inSession(launch, { drillId: 'weak-top-right' }, kicks(3, 17));
    await player.tap('outcome-goal');
    await player.sees('drill-complete', /Drill complete/);
    await player.findsEnabled('outcome-goal', false);
    await player.tap('keep-going', 'back');
    await player.restart();
    await player.tap('go-resume');
    await player.wait(BETWEEN_DRILL_SHOTS_MS);
    await player.counts('drill-complete', 0);
    await player.tap('outcome-goal');
    await player.sees('shot-count', /^19 \/ 18$/);
  },
};

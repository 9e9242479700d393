import { shoot } from './acceptance';
import { historyWith, kicks, session } from './histories';

// The rulings on History and logging afterwards, run on the native components and in Chromium.

const ONE_SESSION = historyWith([session(kicks(7, 3, 2))]);

export const HISTORY_CHECKS = {
  async 'a session added on a past day counts on that day'(launch) {
    const player = await launch(ONE_SESSION);
    await player.tap('go-history', 'history-add');
    await player.findsEnabled('confirm', false);
    await player.findsEnabled('day-2027-01-07', false);
    await player.tap('month-previous', 'day-2026-12-30', 'confirm');
    await player.sees('page-title', /^Wed 30 Dec · Free session$/);
    await shoot(player, kicks(9, 2));
    await player.tap('end', 'done');
    await player.sees('today', /^3of 20/);
    await player.restart();
    await player.tap('go-history', 'month-previous');
    await player.hears('day-2026-12-30', 'Wed 30 December: 2 shots');
    await player.sees('session-row', /^Free session2 of 2 · keeper100%$/);
    await player.tap('back', 'go-stats', 'period-7');
    await player.sees('stats-count', /^3$/);
  },

  async 'a forgotten kick is added, and the session moves with it'(launch) {
    const player = await launch(ONE_SESSION);
    await player.tap('go-history', 'session-row', 'shot-add', 'zone-2');
    await player.findsEnabled('confirm', false);
    await player.tap('outcome-goal', 'confirm');
    await player.counts('shot-row', 4);
    await player.tap('session-move', 'day-2027-01-02', 'confirm');
    await player.sees('past-when', /^Sat 2 January · 10:00$/);
    await player.tap('back');
    await player.hears('day-2027-01-02', 'Sat 2 January: 4 shots');
    await player.tap('back');
    await player.sees('today', /^0of 20/);
  },

  async 'a session is shown on each day that it has shots'(launch) {
    const player = await launch(historyWith([session(kicks(7, 1), { daysAgo: 2, open: true })]));
    await player.tap('go-resume', 'zone-9', 'outcome-miss', 'back', 'go-history');
    await player.counts('session-row', 2);
    await player.tap('day-2027-01-04');
    await player.counts('session-row', 1);
    await player.sees('history-day', /Mon 4 January/i);
    await player.sees('session-row', /1 of 1/);
    await player.tap('day-2027-01-05');
    await player.sees('history-empty', /No sessions on this day/);
  },

  async 'deleting a session’s only shot leads to History, and Undo brings both back'(launch) {
    const player = await launch(historyWith([session(kicks(1, 1))]));
    await player.tap('go-history', 'session-row', 'shot-row', 'shot-delete');
    await player.sees('history-empty', /No sessions yet/);
    await player.tap('toast-undo');
    await player.sees('session-row', /1 of 1/);
  },

  async 'a deletion can be undone from whatever screen follows'(launch) {
    const player = await launch(ONE_SESSION);
    await player.tap('go-history', 'session-row', 'shot-row', 'shot-delete', 'back', 'back');
    await player.sees('today', /^2of 20/);
    await player.tap('toast-undo');
    await player.sees('today', /^3of 20/);
    await player.tap(
      'go-history',
      'session-row',
      'session-delete',
      'confirm',
      'back',
      'toast-undo',
    );
    await player.sees('today', /^3of 20/);
  },

  async 'a moved session says so for long enough, and takes its place by time of day'(launch) {
    const evening = session(kicks(9, 2), { daysAgo: 3 - 8 / 24 });
    const player = await launch(historyWith([evening, session(kicks(7, 3), { daysAgo: 1 })]));
    await player.tap('go-history');
    await player.tapNth('session-row', 1);
    await player.tap('session-move');
    await player.sees('confirm', /Sun 3 Jan/);
    await player.tap('day-2027-01-05', 'confirm');
    await player.wait(800);
    await player.sees('toast', /^Session moved$/);
    await player.tap('back');
    await player.sees('session-row', /18:00 · 2 of 2/);
  },

  async 'starting over a session of another day names that day'(launch) {
    const player = await launch(historyWith([session(kicks(7, 2), { daysAgo: 2, open: true })]));
    await player.tap('go-free');
    await player.sees('open-session-text', /from Mon 4 Jan, has 2 shots/);
  },

  async 'the editor says which shot it is, and asks before Back drops a change'(launch) {
    const player = await launch(ONE_SESSION);
    await player.tap('go-history', 'session-row', 'shot-row');
    await player.sees('page-title', /^Kick 1 of 3$/);
    await player.sees('shot-which', /^Free session · Wed 6 January · 10:00$/);
    await player.tap('outcome-saved', 'back', 'cancel', 'back', 'shot-discard');
    await player.sees('shot-row', /Goal, low left/);
    await player.tap('shot-row', 'outcome-saved', 'back', 'confirm');
    await player.sees('shot-row', /Saved, low left/);
  },

  async 'an edit announces its milestone, and the open session’s summary does not'(launch) {
    const player = await launch(
      historyWith([
        session([...kicks(7, 1, 0), ...kicks(7, 9)], { daysAgo: 1 }),
        session(kicks(9, 1, 0), { open: true }),
      ]),
    );
    await player.tap('go-history');
    await player.tapNth('session-row', 1);
    await player.tap('shot-row', 'outcome-goal', 'confirm');
    await player.sees('toast', /^Milestone unlocked: First 10-goal run$/);
    await player.tap('back', 'back', 'home-end');
    await player.sees('summary-count', /^1$/);
    await player.counts('new-goal_run_10', 0);
  },

  async 'the oldest month is two taps away, and shots dated in the future are pointed out'(launch) {
    const days = [1500, 40, -400].map((daysAgo) => session(kicks(7, 2), { daysAgo }));
    const player = await launch(historyWith(days));
    await player.tap('go-history');
    await player.sees('history-future', /^2 shots are dated in the future/);
    await player.sees('history-day', /2028 · in the future/i);
    await player.tap('month-choose');
    await player.tapNth('month-option', 3);
    await player.sees('history-day', /28 November 2022/i);
    await player.findsEnabled('month-previous', false);
  },
};

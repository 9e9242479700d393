import { pickFrom, randomFrom } from '../../test/histories';
import * as naive from '../../test/naive';
import { TODAY, recordsFrom } from '../../test/shots';
import { isoDate } from '../clock';
import { MODES, streakOf, summarise, trendOf } from '../coach';
import { detect } from '../coach/insights';
import { fisherBelow } from '../coach/significance';
import { daysOnTarget } from '../coach/targets';
import { shotLog } from '../storage';
import { historyOf } from './history';

// Histories long enough for several books of pages and several quarters of days.

const byDate = (shots) => {
  const dates = {};
  shots.forEach((shot) => (dates[naive.dateOf(shot)] ??= []).push(shot));
  return Object.keys(dates)
    .sort()
    .map((date) => dates[date]);
};

/** Mostly in order over 500 days, with a three-week break, and a clock that is sometimes wrong. */
function longPlayer(random, length, nerves = 0.2) {
  const away = 100 + random() * 300;
  return recordsFrom(
    Array.from({ length }, (_, index) => {
      const day = random() < 0.01 ? random() * 500 : (500 * (length - index)) / length;
      const pressure = random() < 0.3;
      const timedOut = pressure && random() < 0.1;
      const scored = !timedOut && random() < (pressure ? 0.8 - nerves : 0.8);
      return {
        daysAgo: Math.floor(day < away ? day : day + 21),
        zone: 1 + Math.floor(random() * 9),
        outcome: scored ? 'goal' : timedOut ? 'miss' : pickFrom(random, ['saved', 'miss']),
        pressure,
        timedOut,
      };
    }),
  );
}

const logOf = (shots) => shots.reduce(shotLog.append, shotLog.empty);

test.each([5000, 5001, 10_400])('%i shots agree with a naive count through edits', (length) => {
  const random = randomFrom(length);
  const model = longPlayer(random, length);
  let log = logOf(model);
  const anywhere = () => Math.floor(random() * model.length);

  for (const cut of [0, 1, 1, 700]) {
    const at = anywhere();
    const added = cut === 1 ? [{ ...model[at], outcome: 'saved', timedOut: false }] : [];
    log = shotLog.splice(log, at, Math.min(at + cut, model.length), added);
    model.splice(at, cut, ...added);
    const history = historyOf(log);

    const edges = [0, 250, 4999, 5000, 5001, anywhere(), model.length];
    for (const from of edges) {
      const to = Math.max(from, pickFrom(random, edges));
      expect(summarise(history.tally(from, to))).toEqual(naive.summary(model.slice(from, to)));
    }
    const runs = model.map(({ outcome }) => (outcome === 'goal' ? 'g' : ' ')).join('');
    expect(history.bestRun).toBe(Math.max(...runs.split(' ').map((run) => run.length)));
    expect(daysOnTarget(history, { dailyTarget: 11, pastTargets: [] })).toBe(
      byDate(model).filter((shots) => shots.length >= 11).length,
    );

    const mode = pickFrom(random, MODES);
    const { points, weeksPerPoint } = trendOf(history, TODAY, { period: 'all', mode });
    const inMode = naive.inMode(model, mode);
    expect(points.reduce((sum, { shots }) => sum + shots, 0)).toBe(inMode.length);
    for (const { day, ...point } of points) {
      const covered = naive.inDays(inMode, isoDate(day), weeksPerPoint * 7);
      expect(naive.count(covered)).toMatchObject(point);
    }
  }
});

test('a streak runs across quarters, whichever day it is read on', () => {
  const shots = longPlayer(randomFrom(1), 900);
  const history = historyOf(logOf(shots));
  const lengths = [];
  for (let today = TODAY - 540; today < TODAY + 30; today += 6) {
    const streak = streakOf(history, today);
    expect(streak).toEqual(naive.streak(shots, isoDate(today)));
    lengths.push(streak.weeks);
  }
  expect(Math.max(...lengths)).toBeGreaterThan(26);
});

test('a pressure drop is judged without the worst of all its days', () => {
  const verdicts = new Set();
  for (let seed = 1; seed <= 300; seed += 1) {
    const random = randomFrom(seed);
    const shots = longPlayer(random, 140, 0.15).map((shot) => ({
      ...shot,
      takenAt: shot.takenAt - (shot.takenAt % (40 * 86_400_000)),
    }));
    const found = detect(historyOf(logOf(shots)), TODAY).find(({ id }) => id === 'pressure_drop');
    if (!found) continue;
    const normal = naive.count(naive.inMode(shots, 'normal'));
    const kicks = naive.inMode(shots, 'pressure').filter(({ timedOut }) => !timedOut);
    const short = (day) => day.length * normal.goals - naive.count(day).goals * normal.shots;
    const worst = byDate(kicks).reduce((a, b) => (short(b) >= short(a) ? b : a));
    const rest = naive.count(kicks.filter((shot) => !worst.includes(shot)));
    expect(found.detail.clear).toBe(fisherBelow(rest, normal) <= 0.01);
    verdicts.add(found.detail.clear);
  }
  expect(verdicts.size).toBe(2);
});

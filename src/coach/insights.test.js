import * as fc from 'fast-check';

import { PLAYERS, simulate } from '../../bench/simulation';
import { anyShots, seeded } from '../../test/arbitraries';
import { DAY_MS, NOW, PROFILE, evenKicks, kicks } from '../../test/histories';
import * as naive from '../../test/naive';
import { TODAY, historyFrom, withAll } from '../../test/shots';
import { detect, lessonFor, reviewInsights, usableInsights } from './insights';
import { drillOutcome, progressOf } from './progress';

const found = (shots, id) => detect(historyFrom(shots), TODAY).find((insight) => insight.id === id);
const strength = (shots, id) => {
  const insight = found(shots, id);
  return insight ? (insight.detail.clear ? 'clear' : 'early') : 'none';
};
const pressed = (shots, daysAgo = 0) => withAll({ pressure: true, daysAgo }, shots);
const ago = (daysAgo, shots) => withAll({ daysAgo }, shots);
const timeouts = (count) => pressed(withAll({ timedOut: true }, kicks(null, count, 0)));

function review(shots, { current = [], changedOn = TODAY, daysLater = 0 } = {}) {
  const now = { at: Date.parse(NOW) + daysLater * DAY_MS, utcOffset: 0 };
  return reviewInsights({ current, changedOn }, historyFrom(shots), PROFILE, now);
}

describe('predictable', () => {
  test.each([
    [19, 19, 'none'],
    [12, 20, 'none'],
    [13, 20, 'early'],
    [15, 20, 'early'],
    [16, 20, 'clear'],
    [18, 25, 'early'],
    [19, 25, 'clear'],
    [18, 30, 'none'],
    [19, 30, 'early'],
    [21, 30, 'early'],
    [22, 30, 'clear'],
  ])('%i of %i to the left is %s', (left, shots, expected) => {
    expect(strength([...kicks(7, left), ...kicks(9, shots - left)], 'predictable-left')).toBe(
      expected,
    );
  });

  test('only the last 30 count, and a shot with no zone is in the total alone', () => {
    expect(strength([...kicks(7, 100), ...timeouts(12)], 'predictable-left')).toBe('none');
    expect(found([...kicks(7, 100), ...timeouts(11)], 'predictable-left').detail).toMatchObject({
      met: 19,
      shots: 30,
    });
  });
});

describe('weak zone', () => {
  test.each([
    ['4 attempts', [...kicks(5, 4, 0), ...evenKicks(30, 30)], 'none'],
    ['5 attempts', [...kicks(5, 5, 0), ...evenKicks(30, 18)], 'early'],
    ['19 points below', [...kicks(5, 10, 5), ...evenKicks(90, 64)], 'none'],
    ['20 points below', [...kicks(5, 10, 5), ...evenKicks(90, 65)], 'early'],
    ['20 points below once rounded', [...kicks(5, 10, 5), ...evenKicks(190, 134)], 'early'],
    ['p just over 0.001', [...kicks(5, 5, 0), ...evenKicks(7, 7)], 'early'],
    ['p just under 0.001', [...kicks(5, 5, 0), ...evenKicks(8, 8)], 'clear'],
  ])('%s', (_name, shots, expected) => expect(strength(shots, 'weak_zone-5')).toBe(expected));

  test('its lesson follows what the shots are lost to', () => {
    const lesson = (otherwise) =>
      lessonFor(found([...kicks(5, 6, 0, otherwise), ...evenKicks(9, 9)], 'weak_zone-5'));
    expect([lesson('miss').category, lesson('saved').category]).toEqual([
      'technique',
      'goalkeeper',
    ]);
  });
});

describe('pressure drop', () => {
  const normal = evenKicks(100, 80);
  test.each([
    ['9 pressure shots', [...normal, ...pressed(evenKicks(9, 0))], 'none'],
    ['9 normal shots', [...evenKicks(9, 9), ...pressed(evenKicks(10, 0))], 'none'],
    ['10 of each', [...evenKicks(10, 10), ...pressed(evenKicks(10, 0))], 'early'],
    ['14 points', [...normal, ...pressed(evenKicks(100, 66))], 'none'],
    ['15 points', [...normal, ...pressed(evenKicks(100, 65))], 'early'],
    [
      'one bad day',
      [...normal, ...pressed(evenKicks(40, 4), 1), ...pressed(evenKicks(10, 8))],
      'early',
    ],
    [
      'timeouts',
      [...normal, ...pressed(evenKicks(10, 8)), ...timeouts(20), ...ago(1, timeouts(20))],
      'early',
    ],
    [
      'p just over 0.01',
      [...normal, ...pressed(evenKicks(10, 0), 1), ...pressed(evenKicks(10, 4))],
      'early',
    ],
    [
      'p just under 0.01',
      [...normal, ...pressed(evenKicks(10, 0), 1), ...pressed(evenKicks(11, 4))],
      'clear',
    ],
  ])('%s', (_name, shots, expected) => expect(strength(shots, 'pressure_drop')).toBe(expected));
});

describe('declining form', () => {
  const earlier = ago(7, evenKicks(100, 80));
  test.each([
    ['9 recent shots', [...earlier, ...evenKicks(9, 0)], 'none'],
    ['9 earlier shots', [...ago(7, evenKicks(9, 9)), ...evenKicks(10, 0)], 'none'],
    ['days 13 and 6', [...ago(13, evenKicks(10, 10)), ...ago(6, evenKicks(10, 0))], 'early'],
    ['day 14', [...ago(14, evenKicks(10, 10)), ...evenKicks(10, 0)], 'none'],
    ['14 points', [...earlier, ...evenKicks(100, 66)], 'none'],
    ['15 points', [...earlier, ...evenKicks(100, 65)], 'early'],
    ['p just over 0.005', [...earlier, ...ago(1, evenKicks(10, 0)), ...evenKicks(13, 6)], 'early'],
    ['p just under 0.005', [...earlier, ...ago(1, evenKicks(10, 0)), ...evenKicks(13, 5)], 'clear'],
  ])('%s', (_name, shots, expected) => expect(strength(shots, 'declining_form')).toBe(expected));

  test('counts the weak-zone practice behind the dip', () => {
    const shots = [
      ...earlier,
      ...ago(7, kicks(3, 6, 0)),
      ...withAll({ drill: true }, kicks(3, 12, 3)),
    ];
    expect(found(shots, 'declining_form').detail.weakZoneShots).toBe(12);
  });
});

test('the detectors agree with a shot-by-shot reading of the rules', () => {
  const seen = new Set();
  const property = fc.property(anyShots, (shots) => {
    const insights = detect(historyFrom(shots), TODAY);
    insights.forEach(({ type }) => seen.add(type));
    expect(insights.map(({ id }) => id).sort()).toEqual(naive.insightIds(shots, NOW.slice(0, 10)));
  });
  fc.assert(property, seeded(200));
  expect(seen.size).toBe(4);
});

test('few simulated players with no weakness are shown a clear pattern', () => {
  const { flagged, clear } = simulate(PLAYERS['No weakness'], 300, 1);
  expect(flagged).toBeGreaterThan(90);
  expect(clear).toBeLessThanOrEqual(5);
});

describe('a review', () => {
  test('puts clear patterns first, then the furthest past its threshold, then the key', () => {
    const shots = [...kicks(3, 5, 1), ...kicks(2, 5, 1), ...kicks(6, 5, 0), ...kicks(7, 40, 30)];
    expect(review(shots).map(({ id }) => id)).toEqual([
      'predictable-left',
      'weak_zone-6',
      'weak_zone-2',
      'weak_zone-3',
    ]);
  });

  test('keeps an insight’s identity while it holds, and starts afresh once it has lapsed', () => {
    const hidden = { ...review(kicks(7, 20))[0], dismissed: true, createdAt: 5 };
    const [kept] = review(kicks(7, 25), { current: [hidden] });
    expect(kept).toMatchObject({ dismissed: true, createdAt: 5, detail: { met: 25 } });
    const lapsed = review([...kicks(7, 20), ...evenKicks(30, 30)], { current: [hidden] });
    expect(review(kicks(7, 30), { current: lapsed })[0]).toMatchObject({ dismissed: false });
  });

  test('lets the passing of days remove an insight, but never create one', () => {
    const shots = [...ago(6, evenKicks(12, 12)), ...evenKicks(12, 3)];
    expect(review(shots, { changedOn: null, daysLater: 1 })).toEqual([]);
    expect(review(shots, { changedOn: TODAY, daysLater: 1 })).toEqual([]);
    const current = review(shots, { changedOn: TODAY + 1, daysLater: 1 });
    expect(current.map(({ id }) => id)).toEqual(['declining_form']);
    expect(review(shots, { current, changedOn: null, daysLater: 7 })).toEqual([]);
  });

  test('a stored insight of an unknown type is dropped, and an unknown drill replaced', () => {
    const [insight] = review(kicks(7, 20));
    const stored = [
      { ...insight, type: 'retired' },
      { ...insight, drillId: 'retired' },
    ];
    expect(usableInsights(stored, PROFILE)).toEqual([insight]);
  });
});

describe('progress', () => {
  const flagged = [...kicks(3, 6, 1), ...evenKicks(30, 27)];
  const [insight] = review(flagged);
  const after = (shots) => progressOf(historyFrom([...flagged, ...shots]), insight);

  test('is "improving" only with 18 new attempts and p ≤ 0.05', () => {
    expect(after(kicks(3, 17))).toMatchObject({ shotsNeeded: 1, improving: false });
    expect(after(kicks(3, 18, 12))).toMatchObject({ shotsNeeded: 0, improving: true });
    expect(after(kicks(3, 18, 11))).toMatchObject({ shotsNeeded: 0, improving: false });
  });

  test('for a habit, takes no credit from drill shots', () => {
    const [habit] = review(kicks(7, 40));
    const since = (shots) => progressOf(historyFrom([...kicks(7, 40), ...shots]), habit);
    expect(since(withAll({ drill: true }, kicks(9, 30)))).toMatchObject({
      shotsNeeded: 18,
      improving: false,
    });
    expect(since(evenKicks(18, 18))).toMatchObject({
      before: { hits: 30, shots: 30 },
      improving: true,
    });
  });

  test('a drill’s outcome splits the shots into before, today and all time', () => {
    const history = historyFrom([...flagged, ...kicks(3, 6, 4), ...kicks(5, 6)]);
    expect(drillOutcome(history, insight, { from: 36, to: 48 })).toMatchObject({
      before: { hits: 1, shots: 6 },
      today: { hits: 4, shots: 6 },
      allTime: { hits: 5, shots: 12 },
    });
  });
});

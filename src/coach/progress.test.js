import { evenKicks, kicks } from '../../test/histories';
import { TODAY, ago, emptyGoal, historyFrom, pressed, timeouts } from '../../test/shots';
import { CONDITIONS } from './conditions';
import { progressOf } from './progress';

/** Each list of shots on a day of its own, the last of them today. */
const dayByDay = (days) => days.flatMap((shots, index) => ago(days.length - 1 - index, shots));
const times = (count, shots) => Array(count).fill(shots);
const progressIn = (shots) => progressOf(historyFrom(shots), TODAY);
const progressFrom = (early, late) => progressIn(dayByDay([...times(6, early), ...times(6, late)]));

const [POOR, GOOD] = [evenKicks(20, 8), evenKicks(20, 16)];

test('it takes six training days in the last 26 weeks, none of them in the future', () => {
  const fiveDays = dayByDay(times(5, POOR));
  expect(progressIn([])).toEqual({ verdict: null, daysNeeded: 6 });
  expect(progressIn([...ago(182, POOR), ...fiveDays, ...ago(-2, POOR)]).daysNeeded).toBe(1);
  expect(progressIn([...ago(181, POOR), ...fiveDays]).verdict).toBe('steady');
});

test('the latest third is set against the first', () => {
  expect(progressFrom(POOR, GOOD)).toEqual({
    verdict: 'up',
    cause: null,
    quoted: {
      conditions: CONDITIONS.keeper,
      before: { firstDay: TODAY - 11, lastDay: TODAY - 8, accuracy: 40 },
      after: { firstDay: TODAY - 3, lastDay: TODAY, accuracy: 80 },
    },
  });
  expect(progressFrom(GOOD, POOR).verdict).toBe('down');
  expect(progressFrom(POOR, evenKicks(20, 12))).toMatchObject({ verdict: 'steady', cause: null });
});

describe('a player who is no better', () => {
  const mix = (hard, easy) => [
    [...hard(kicks(7, 20, 8)), ...easy(kicks(7, 5, 4))],
    [...hard(kicks(7, 5, 2)), ...easy(kicks(7, 20, 16))],
  ];
  const same = (shots) => shots;
  const high = (shots) => shots.map((shot) => ({ ...shot, zone: 1 }));

  test.each([
    ['emptyGoal', 'keeper', mix(same, emptyGoal)],
    ['noCountdown', 'countdown', mix(pressed, same)],
    ['lowerAim', 'higherAim', mix(high, same)],
    ['timeouts', 'timeouts', [[...pressed(GOOD), ...timeouts(10)], pressed(GOOD)]],
  ])('is given the cause: %s, or the other way round %s', (cause, opposite, [hard, easy]) => {
    expect(progressFrom(hard, easy)).toMatchObject({ verdict: 'steady', cause });
    expect(progressFrom(easy, hard)).toMatchObject({ verdict: 'steady', cause: opposite });
  });

  test('gets no percents if the thirds have no kind of session in common', () => {
    expect(progressFrom(POOR, emptyGoal(GOOD))).toEqual({
      verdict: 'steady',
      quoted: null,
      cause: 'emptyGoal',
    });
  });
});

test('the percents are from the commonest kind of session, and have to agree', () => {
  const mostly = (goals) => emptyGoal(evenKicks(30, goals));
  const early = [...mostly(15), ...evenKicks(20, 1)];
  expect(progressFrom(early, [...mostly(15), ...evenKicks(20, 19)]).verdict).toBe('steady');
  expect(progressFrom(early, [...mostly(18), ...evenKicks(20, 19)])).toMatchObject({
    verdict: 'up',
    quoted: { conditions: CONDITIONS.empty, before: { accuracy: 50 }, after: { accuracy: 60 } },
  });
});

test('a rise that the latest days have undone is no longer progress', () => {
  const risen = [...times(15, POOR), ...times(27, GOOD)];
  const thenScoring = (goals) =>
    progressIn(dayByDay([...risen, ...times(3, evenKicks(20, goals))]));
  expect(thenScoring(9).verdict).toBe('up');
  expect(thenScoring(7)).toMatchObject({ verdict: 'steady', cause: 'turned' });
});

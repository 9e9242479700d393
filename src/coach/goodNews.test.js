import { evenKicks, kicks } from '../../test/histories';
import { TODAY, ago, emptyGoal, pressed, sessionsFrom, timeouts, withAll } from '../../test/shots';
import { goodNewsOf } from './goodNews';
import { historyOf } from './history';

/** The news of the session that was logged last. */
function newsOf(...parts) {
  const sessions = sessionsFrom(parts.flat());
  return goodNewsOf(historyOf(sessions), sessions.at(-1), TODAY);
}

const NOTHING = { isBestAtDrill: false, records: [], usualBeaten: null };
const drill = (goals, shots = 12) =>
  withAll({ drillId: 'accuracy-along-the-ground' }, kicks(7, shots, goals));
const onThreeDays = (shots) => [4, 3, 2].flatMap((daysAgo) => ago(daysAgo, shots));

test.each([
  ['a first session', [], drill(12)],
  ['a first session at an empty goal', onThreeDays(drill(2)), emptyGoal(drill(12))],
  ['a first session without the countdown', onThreeDays(pressed(drill(2))), drill(12)],
  ['a session dated in the future', onThreeDays(drill(2)), ago(-2, drill(12))],
  ['a tie', onThreeDays(drill(8)), drill(8)],
  ['a tie that is dated before the best', onThreeDays(drill(8)), ago(9, drill(8))],
])('%s makes no fanfare', (_, earlier, latest) => {
  expect(newsOf(earlier, latest)).toEqual(NOTHING);
});

describe('a record', () => {
  const best = ago(2, kicks(7, 10, 4));

  test.each([
    [kicks(7, 10, 5), [{ key: 'run', goals: 5 }, { key: 'keeper' }]],
    [kicks(7, 9, 5), [{ key: 'run', goals: 5 }]],
    [evenKicks(10, 5), [{ key: 'keeper' }]],
  ])('is a longer run, or a better session of ten shots: %#', (latest, records) => {
    expect(newsOf(best, latest).records).toEqual(records);
  });

  test('at an empty goal does not have to beat a keeper day', () => {
    const [before, now] = [2, 3].map((goals) => emptyGoal(evenKicks(10, goals)));
    expect(newsOf(ago(3, before), best, now).records).toEqual([{ key: 'empty' }]);
  });

  test('under the countdown has to beat the best that Milestones shows', () => {
    const [before, now] = [2, 3].map((goals) => pressed(kicks(7, 10, goals)));
    expect(newsOf(ago(3, before), best, now).records).toEqual([]);
  });

  test('says when its run began in an earlier session', () => {
    expect(newsOf(best, ago(1, kicks(7, 3)), kicks(7, 3, 2)).records).toEqual([
      { key: 'joinedRun', goals: 5 },
    ]);
  });

  test('takes three goals in a row', () => {
    const recordsWith = (goals) => newsOf(ago(1, kicks(7, 2, 1)), kicks(7, goals)).records;
    expect([2, 3].map(recordsWith)).toEqual([[], [{ key: 'run', goals: 3 }]]);
  });
});

test.each([
  [true, 'beats every earlier go', [ago(2, drill(8)), ago(1, drill(7)), drill(9)]],
  [false, 'beats only the last go', [ago(2, drill(10)), ago(1, drill(7)), drill(9)]],
  [false, 'beats only a go that was cut short', [ago(1, drill(7, 11)), drill(9)]],
  [false, 'is cut short', [ago(1, drill(7)), drill(9, 11)]],
  [false, 'needs the kicks after the drill', [ago(1, drill(7)), drill(7), drill(12)]],
])('a best at a drill is %s when the session %s', (isBestAtDrill, _, sessions) => {
  expect(newsOf(...sessions)).toMatchObject({ isBestAtDrill });
});

describe('above the usual', () => {
  const usual = onThreeDays(evenKicks(20, 10));
  const good = evenKicks(20, 16);

  test('quotes the last eight weeks in the same conditions', () => {
    const unlike = [...ago(56, evenKicks(20, 0)), ...ago(9, emptyGoal(good))];
    expect(newsOf(unlike, usual, good).usualBeaten).toBe(50);
  });

  test.each([
    ['within luck', usual, evenKicks(20, 14)],
    ['of under ten shots', usual, kicks(7, 9)],
    ['after only two others', usual.slice(20), kicks(7, 20)],
    ['aimed lower', onThreeDays([...kicks(1, 15, 3), ...kicks(7, 5, 4)]), good],
    ['that timeouts bring down to it', pressed(usual), [...pressed(good), ...timeouts(12)]],
  ])('is not said of a session %s', (_, earlier, latest) => {
    expect(newsOf(earlier, latest).usualBeaten).toBeNull();
  });
});

import { PROFILE, evenKicks, kicks } from '../../test/histories';
import { TODAY, ago, historyFrom, withAll } from '../../test/shots';
import { findDrill } from '../content';
import { reviewInsights } from './insights';
import { taskAtStep } from './ladder';
import { isHigher } from './zones';

const DRILLS = { 1: 'weak-top-left', 4: 'weak-mid-left', 7: 'weak-low-left' };

/** Top left's insight after some [zone, goals] tries at its ladder, a day apart. */
function after(tries, { lostAs = 'miss', then = [] } = {}) {
  const drills = tries.flatMap(([zone, goals], index) =>
    withAll({ drillId: DRILLS[zone], subjectId: 'weak_zone-1', daysAgo: tries.length - index }, [
      ...kicks(zone, 6, goals, lostAs),
      ...kicks(8, 6, 5),
      ...kicks(9, 6, 5),
    ]),
  );
  const weak = ago(20, [...kicks(1, 40, 2, lostAs), ...kicks(4, 40, 32), ...evenKicks(120, 100)]);
  const history = historyFrom([...weak, ...drills, ...then]);
  return reviewInsights({ known: [], shotsChangedOn: TODAY }, history, PROFILE, TODAY).find(
    ({ id }) => id === 'weak_zone-1',
  );
}

test.each([
  ['starts at the zone itself', [], 1, [], 'pass'],
  ['stays after 2 of 6', [[1, 2]], 1, [], 'pass'],
  [
    'loses its tick when the top is tried again and not passed',
    [
      [1, 4],
      [1, 2],
    ],
    1,
    [],
    'pass',
  ],
  ['goes down after 1 of 6', [[1, 1]], 4, [], 'up'],
  [
    'stays after 3 of 6',
    [
      [1, 1],
      [4, 3],
    ],
    4,
    [],
    'up',
  ],
  [
    'goes back up after 4 of 6',
    [
      [1, 1],
      [4, 4],
    ],
    1,
    [4],
    'pass',
  ],
  [
    'ticks only what was passed',
    [
      [1, 0],
      [4, 1],
      [7, 5],
    ],
    4,
    [7],
    'up',
  ],
  [
    'unticks a step that it returns to',
    [
      [1, 0],
      [4, 4],
      [1, 0],
    ],
    4,
    [],
    'up',
  ],
  [
    'says to move closer at the bottom',
    [
      [1, 0],
      [4, 0],
      [7, 1],
    ],
    7,
    [],
    'closer',
  ],
])('the ladder %s', (_name, tries, step, passed, task) => {
  const { ladder, ownDrillId } = after(tries);
  expect(ladder).toMatchObject({ steps: [7, 4, 1], step, passed });
  expect([ownDrillId, taskAtStep(ladder, step)]).toEqual([DRILLS[step], task]);
});

test('the drill just done gives way to one that calls the step and nothing higher', () => {
  const tries = [
    [1, 1],
    [4, 2],
  ];
  const { drillId } = after(tries);
  const { targetZones } = findDrill(drillId);
  expect(drillId).not.toBe(DRILLS[4]);
  expect(targetZones).toContain(4);
  expect(targetZones.filter((zone) => isHigher(zone, 4))).toEqual([]);
  expect(after(tries, { then: withAll({ drillId }, kicks(9, 3)) }).drillId).toBe(DRILLS[4]);
});

test('goals lost to saves get the pace drill, and no ladder', () => {
  expect(after([[1, 0]], { lostAs: 'saved' })).toMatchObject({
    ladder: null,
    drillId: 'pace-top-left',
  });
});

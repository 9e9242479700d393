import { evenKicks, kicks } from '../../test/histories';
import { ago, historyFrom, sessionsFrom, withAll } from '../../test/shots';
import { bestDrillResults, drillResultOf, goalsForStars, shootOutsOf } from './stars';

const drill = (shots, drillId = 'weak-low-left') => withAll({ drillId }, shots);
const resultOf = (shots) => drillResultOf(sessionsFrom(drill(shots))[0]);

test.each([
  [18, [8, 11, 15]],
  [15, [6, 9, 12]],
  [10, [4, 6, 8]],
])('stars in %i kicks take %j goals', (shotCount, goals) => {
  expect(goalsForStars({ shotCount })).toEqual(goals);
});

test('only a complete drill earns stars, and only with its own kicks', () => {
  const stars = [7, 8, 10, 11, 14, 15].map((goals) => resultOf(evenKicks(18, goals)).stars);
  expect(stars).toEqual([0, 1, 1, 2, 2, 3]);
  expect(resultOf(kicks(7, 17))).toBeNull();
  expect(resultOf([...evenKicks(18, 7), ...kicks(7, 20)])).toEqual({
    goals: 7,
    shots: 18,
    stars: 0,
  });
});

test('a drill keeps its best result, not its last', () => {
  const shots = [...ago(2, drill(evenKicks(18, 12))), ...drill(evenKicks(18, 9))];
  expect([...bestDrillResults(historyFrom(shots))]).toEqual([
    ['weak-low-left', { goals: 12, shots: 18, stars: 2 }],
  ]);
});

test.each([
  ['composure-best-of-five', [4, 5, 3], { won: 2, lost: 1, winner: 'player' }],
  ['composure-best-of-five', [5, 3, 3], { won: 1, lost: 2, winner: 'otherTeam' }],
  ['friend-shoot-out', [4, 3], { won: 1, lost: 1, winner: 'neither' }],
  ['friend-shoot-out', [3, 3], { won: 0, lost: 2, winner: 'keeper' }],
  ['friend-shoot-out', [5], null],
])('%s with %j goals says who won', (drillId, goals, result) => {
  const shots = goals.flatMap((scored) => kicks(7, 5, scored));
  expect(shootOutsOf(sessionsFrom(drill(shots, drillId))[0])).toEqual(result);
});

import { PROFILE, kicks } from '../../test/histories';
import { BANDS } from '../../test/naive';
import { historyFrom, withAll } from '../../test/shots';
import { DRILLS, findLesson } from '../content';
import { countOutcomes } from './counts';
import { DETECTORS, SUBJECTS, detectorOf } from './detectors';
import { shotsPerZone } from './drillPlan';
import { drillForZone, drillsFor } from './drills';
import { PROFILE_CHOICES } from './profile';
import { recommendDrill } from './recommendation';
import { DIRECTIONS, ZONES, heightOf, isHigher } from './zones';

const { foot: FEET, level: LEVELS, goal: GOALS } = PROFILE_CHOICES;
const PLAYERS = FEET.flatMap((foot) => LEVELS.map((level) => ({ foot, level })));
const LOSSES = ['saved', 'miss'].map((outcome) =>
  countOutcomes(historyFrom(kicks(5, 5, 0, outcome))),
);

const shotsAt = (drill, zones) =>
  zones.reduce((sum, zone) => sum + (shotsPerZone(drill)[zone] ?? 0), 0);
const afterDrills = (drillIds) =>
  historyFrom(drillIds.flatMap((drillId) => withAll({ drillId }, kicks(7, 1))));
const recommended = (profile, drillIds = []) =>
  recommendDrill(profile, [], afterDrills(drillIds)).drill;

const planOf = (type, subject, player, count = LOSSES[0]) =>
  detectorOf(type).planFor({ type, subject, detail: { count } }, player, []);

test.each(DETECTORS)('the detector $type provides every member', (detector) => {
  expect(detector).toEqual({
    type: expect.any(String),
    subjects: expect.any(Array),
    measuresAim: expect.any(Boolean),
    find: expect.any(Function),
    attemptsIn: expect.any(Function),
    evidenceIn: expect.any(Function),
    planFor: expect.any(Function),
  });
});

describe.each(PLAYERS)('for a $level with foot $foot', (player) => {
  test('every subject has a drill that fixes it, with a lesson', () => {
    for (const { type, subject } of SUBJECTS) {
      for (const count of LOSSES) {
        const drill = planOf(type, subject, player, count).ownDrill;
        expect(drill.fixes).toContain(type);
        expect(drill.levels).toContain(player.level);
        expect(findLesson(drill.lessonId)).not.toBeNull();
      }
    }
  });

  test('every subject has another drill to take turns with, whatever the goal', () => {
    for (const { id, type, subject } of SUBJECTS) {
      for (const goal of GOALS) {
        const { ownDrill, isAddressedBy } = planOf(type, subject, { ...player, goal });
        const others = drillsFor(player).filter((one) => one !== ownDrill && isAddressedBy(one));
        expect([id, goal, others.length > 0]).toEqual([id, goal, true]);
      }
    }
  });

  test('a weak zone gets 18 shots that rotate it with one from each other column, no higher', () => {
    for (const zone of ZONES) {
      for (const drill of LOSSES.map((count) => drillForZone(zone, count, player))) {
        expect(shotsAt(drill, [zone])).toBe(6);
        expect(drill.targetZones.filter((other) => isHigher(other, zone))).toEqual([]);
        expect(DIRECTIONS.map((band) => shotsAt(drill, BANDS[band]))).toEqual([6, 6, 6]);
      }
    }
  });

  test('a predictable direction gets 12 shots in the other two columns', () => {
    for (const habit of DIRECTIONS) {
      const { ownDrill } = planOf('predictable', habit, player);
      expect(DIRECTIONS.map((band) => shotsAt(ownDrill, BANDS[band]))).toEqual(
        DIRECTIONS.map((band) => (band === habit ? 0 : 6)),
      );
    }
  });

  test('a pressure drop gets a countdown drill, and a dip in form one for the level', () => {
    expect(planOf('pressure_drop', null, player).ownDrill.pressure).toBe(true);
    expect(planOf('declining_form', null, player).ownDrill.levels).toEqual([player.level]);
  });

  test('each goal has three drills for that level and foot, none of them high for a beginner', () => {
    for (const goal of GOALS) {
      const done = [];
      while (done.length < 3) done.push(recommended({ ...player, goal }, done).id);
      const forGoal = drillsFor(player).filter(({ goals }) => goals.includes(goal));
      expect(forGoal.map(({ id }) => id)).toEqual(expect.arrayContaining(done));
      expect(new Set(done).size).toBe(3);
      if (player.level !== 'beginner') continue;
      expect(forGoal.flatMap(({ targetZones }) => targetZones.map(heightOf))).not.toContain('high');
    }
  });
});

test('the recommendation takes the first open insight', () => {
  const insights = [
    { drillId: 'weak-top-left', strength: 'clear', dismissed: true },
    { drillId: 'weak-low-left', strength: 'early', dismissed: false },
    { drillId: 'weak-low-right', strength: 'better', dismissed: false },
  ];
  expect(recommendDrill(PROFILE, insights, []).drill.id).toBe('weak-low-left');
  expect(recommendDrill(PROFILE, insights.slice(2), []).insight).toBeNull();
});

test('open insights of the highest strength take turns', () => {
  const insights = [
    { id: 'weak_zone-1', drillId: 'weak-top-left', strength: 'clear' },
    { id: 'weak_zone-3', drillId: 'weak-top-right', strength: 'clear' },
    { id: 'weak_zone-5', drillId: 'weak-mid-center', strength: 'early' },
  ];
  const nextAfter = (...zones) => {
    const drills = zones.flatMap((zone) =>
      withAll({ drillId: 'zones-compass', subjectId: `weak_zone-${zone}` }, kicks(7, 1)),
    );
    return recommendDrill(PROFILE, insights, historyFrom(drills)).insight.id;
  };
  expect([nextAfter(), nextAfter(1), nextAfter(1, 3)]).toEqual([
    'weak_zone-1',
    'weak_zone-3',
    'weak_zone-1',
  ]);
});

test('the recommendation goes through unused drills for the goal, then the least recently used', () => {
  const done = [];
  while (done.length < 6) done.push(recommended(PROFILE, done).id);
  expect(done).toEqual([
    'accuracy-along-the-ground',
    'accuracy-inside-the-posts',
    'accuracy-low-then-lifted',
    'accuracy-zigzag',
    'zones-skittles',
    'accuracy-along-the-ground',
  ]);
});

test('a one-footed drill goes to that foot and to two-footed players only', () => {
  const others = DRILLS.map(({ id }) => id).filter((id) => id !== 'side-open-left-foot');
  const isOffered = (foot) =>
    recommended({ foot, level: 'advanced', goal: 'placement' }, others).id ===
    'side-open-left-foot';
  expect(['left', 'both', 'right'].map(isOffered)).toEqual([true, true, false]);
});

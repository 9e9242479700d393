import { PROFILE, kicks } from '../../test/histories';
import { BANDS } from '../../test/naive';
import { historyFrom, withAll } from '../../test/shots';
import { DRILLS, findLesson } from '../content';
import { countOutcomes } from './counts';
import { DETECTORS, SUBJECTS, detectorOf } from './detectors';
import { shotsPerZone } from './drillPlan';
import { drillAwayFrom, drillForLevel, drillForZone, lastScoresByDrill } from './drills';
import { PROFILE_CHOICES } from './profile';
import { recommendDrill } from './recommendation';
import { DIRECTIONS, ZONES } from './zones';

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

test.each(DETECTORS)('the detector $type provides every member', (detector) => {
  expect(detector).toEqual({
    type: expect.any(String),
    subjects: expect.any(Array),
    measuresAim: expect.any(Boolean),
    find: expect.any(Function),
    drillFor: expect.any(Function),
    evidenceIn: expect.any(Function),
    measure: expect.any(Function),
  });
});

describe.each(PLAYERS)('for a $level with foot $foot', (player) => {
  test('every subject has a drill that fixes it, with a lesson', () => {
    for (const { type, subject } of SUBJECTS) {
      for (const count of LOSSES) {
        const drill = detectorOf(type).drillFor({ subject, detail: { count } }, player);
        expect(drill.fixes).toContain(type);
        expect(drill.levels).toContain(player.level);
        expect(findLesson(drill.lessonId)).not.toBeNull();
      }
    }
  });

  test('a weak zone gets 18 shots that rotate it with a zone from each other column', () => {
    for (const zone of ZONES) {
      for (const drill of LOSSES.map((count) => drillForZone(zone, count, player))) {
        expect(shotsAt(drill, [zone])).toBe(6);
        expect(DIRECTIONS.map((band) => shotsAt(drill, BANDS[band]))).toEqual([6, 6, 6]);
      }
    }
  });

  test('a predictable direction gets 12 shots in the other two columns', () => {
    for (const habit of DIRECTIONS) {
      expect(DIRECTIONS.map((band) => shotsAt(drillAwayFrom(habit, player), BANDS[band]))).toEqual(
        DIRECTIONS.map((band) => (band === habit ? 0 : 6)),
      );
    }
  });

  test('a pressure drop gets a countdown drill, and a dip in form one for the level', () => {
    expect(drillForLevel('pressure_drop', player).pressure).toBe(true);
    expect(drillForLevel('declining_form', player).levels).toEqual([player.level]);
  });

  test('each goal gets a drill for that goal, level and foot', () => {
    for (const goal of GOALS) {
      expect(recommended({ ...player, goal })).toMatchObject({
        levels: expect.arrayContaining([player.level]),
        goals: [goal],
        feet: expect.arrayContaining([player.foot]),
      });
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

test('the recommendation goes through unused drills for the goal, then the least recently used', () => {
  const done = [];
  while (done.length < 5) done.push(recommended(PROFILE, done).id);
  expect(done).toEqual([
    'accuracy-along-the-ground',
    'zones-compass',
    'zones-four-corners',
    'zones-round-the-goal',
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

test('a drill’s last score is that of its latest finished session', () => {
  const history = historyFrom(
    [2, 4, 6].flatMap((goals) =>
      withAll({ drillId: 'zones-compass', daysAgo: 6 - goals }, kicks(7, 8, goals)),
    ),
  );
  history[2].session.endedAt = null;
  expect([...lastScoresByDrill(history)]).toEqual([['zones-compass', { goals: 4, shots: 8 }]]);
});

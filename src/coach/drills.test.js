import { PROFILE } from '../../test/histories';
import { BANDS } from '../../test/naive';
import { DRILLS } from '../content';
import { drillsFor, hintedZone, recommendDrill, shotsPerZone } from './drills';
import { PROFILE_CHOICES } from './profile';
import { DIRECTIONS, ZONES } from './zones';

const { foot: FEET, level: LEVELS, goal: GOALS } = PROFILE_CHOICES;
const PLAYERS = FEET.flatMap((foot) => LEVELS.map((level) => ({ foot, level })));
const shotsAt = (drill, zones) =>
  zones.reduce((sum, zone) => sum + (shotsPerZone(drill)[zone] ?? 0), 0);
const recommended = (profile, uses = []) => recommendDrill(profile, [], new Map(uses)).drill;

test.each(DRILLS)('$id puts at most half its shots in one column', (drill) => {
  for (const band of DIRECTIONS)
    expect(shotsAt(drill, BANDS[band]) * 2).toBeLessThanOrEqual(drill.shotCount);
});

describe.each(PLAYERS)('for a $level with foot $foot', (player) => {
  function twoDrills(type, subject) {
    const drills = drillsFor(type, subject, player).slice(0, 2);
    expect(drills).toHaveLength(2);
    for (const { fixes, levels } of drills) {
      expect(fixes).toContain(type);
      expect(levels).toContain(player.level);
    }
    return drills;
  }

  test('a weak zone gets 18 shots that rotate it with a zone from each other column', () => {
    for (const zone of ZONES) {
      const [drill, another] = twoDrills('weak_zone', zone);
      expect(shotsAt(drill, [zone])).toBe(6);
      expect(DIRECTIONS.map((band) => shotsAt(drill, BANDS[band]))).toEqual([6, 6, 6]);
      expect(shotsAt(another, [zone])).toBeGreaterThanOrEqual(4);
    }
  });

  test('a predictable direction gets 12 shots that alternate the other two columns', () => {
    for (const band of DIRECTIONS) {
      const [drill, another] = twoDrills('predictable', band);
      const columns = Array.from(
        { length: drill.shotCount },
        (_, shot) => (hintedZone(drill, shot) - 1) % 3,
      );
      expect(columns).toHaveLength(12);
      expect(columns.filter((column, shot) => column === columns[shot - 1])).toEqual([]);
      expect(shotsAt(drill, BANDS[band])).toBe(0);
      expect(shotsAt(another, BANDS[band]) * 3).toBeLessThanOrEqual(another.shotCount);
    }
  });

  test('a pressure drop gets pressure drills, and a dip in form one for the level', () => {
    expect(twoDrills('pressure_drop', null).map(({ pressure }) => pressure)).toEqual([true, true]);
    expect(twoDrills('declining_form', null)[0].levels).toEqual([player.level]);
  });

  test('each goal gets a drill written for that level', () => {
    for (const goal of GOALS) {
      const drill = recommended({ ...player, goal });
      expect(drill).toMatchObject({
        levels: [player.level],
        goals: [goal],
        feet: expect.arrayContaining([player.foot]),
      });
    }
  });
});

test('the recommendation takes the first insight that is not hidden', () => {
  const insights = [
    { drillId: 'weak-top-left', dismissed: true },
    { drillId: 'weak-low-left', dismissed: false },
  ];
  expect(recommendDrill(PROFILE, insights, new Map()).drill.id).toBe('weak-low-left');
});

test('the recommendation goes through unused drills for the goal, then the least recently used', () => {
  const uses = [];
  for (let turn = 1; turn <= 5; turn += 1) uses.push([recommended(PROFILE, uses).id, turn]);
  expect(uses.map(([id]) => id)).toEqual([
    'accuracy-along-the-ground',
    'zones-compass',
    'zones-four-corners',
    'zones-round-the-goal',
    'accuracy-along-the-ground',
  ]);
});

test('a one-footed drill goes to that foot and to two-footed players only', () => {
  const offered = (foot) => {
    const uses = DRILLS.filter(({ id }) => id !== 'side-open-left-foot').map(({ id }) => [id, 1]);
    return (
      recommended({ foot, level: 'advanced', goal: 'placement' }, uses).id === 'side-open-left-foot'
    );
  };
  expect(['left', 'both', 'right'].map(offered)).toEqual([true, true, false]);
});

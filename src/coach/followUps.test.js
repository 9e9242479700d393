import { evenKicks, kicks } from '../../test/histories';
import { TODAY, ago, emptyGoal, historyFrom, pressed, withAll } from '../../test/shots';
import { CONDITIONS } from './conditions';
import { findSubject } from './detectors';
import { UNFILTERED } from './filters';
import { conditionToCount, listFollowUps } from './followUps';

const drillFor = (subjectId, shots) => withAll({ drillId: 'weak-top-right', subjectId }, shots);
const list = (shots, closed = {}) => listFollowUps(historyFrom(shots), TODAY, closed);

const WEAK = ago(200, [...kicks(3, 30, 12), ...evenKicks(60, 50)]);
/** Half of the drill's kicks at least, `shots` of them at the zone. */
const zoneDrill = (shots, goals) =>
  drillFor('weak_zone-3', [...kicks(3, shots, goals), ...kicks(7, Math.max(0, 9 - shots))]);

test.each([
  [17, 17, { verdict: 'tooEarly', shotsNeeded: 1 }],
  [18, 13, { verdict: 'better' }],
  [18, 12, { verdict: 'unchanged', lean: 'higher' }],
  [20, 8, { verdict: 'unchanged', lean: 'same' }],
  [18, 3, { verdict: 'unchanged', lean: 'lower' }],
  [18, 2, { verdict: 'worse' }],
])('after 12 of 30, %i attempts with %i goals give %j', (shots, goals, expected) => {
  expect(list([...WEAK, ...zoneDrill(shots, goals)])).toMatchObject([
    { before: { goals: 12, shots: 30 }, since: { goals, shots }, ...expected },
  ]);
});

test('a habit is judged on free shots that have a zone, whether or not its flag stands', () => {
  const drilled = [
    ...kicks(9, 20),
    ...kicks(7, 19),
    ...kicks(9, 11),
    ...drillFor('predictable-left', kicks(9, 12)),
  ];
  const before = { goals: 19, shots: 30 };
  expect(list([...drilled, ...kicks(null, 18, 0)])).toMatchObject([{ before, shotsNeeded: 18 }]);
  expect(list([...drilled, ...kicks(7, 17), ...kicks(9, 3)])).toMatchObject([
    { before, since: { goals: 17, shots: 20 }, verdict: 'unchanged', lean: 'higher' },
  ]);
  expect(list([...drilled, ...kicks(7, 18)])).toMatchObject([{ verdict: 'worse' }]);
  expect(list([...drilled, ...evenKicks(30, 30)])).toMatchObject([{ before, verdict: 'better' }]);
});

test('goals into an empty net are set aside, and are no proof of a gain against a keeper', () => {
  expect(list([...WEAK, ...emptyGoal(zoneDrill(18, 17))])).toMatchObject([
    {
      before: { goals: 12, shots: 30 },
      since: { shots: 0 },
      setAside: { goals: 17, shots: 18, needs: 'keeper' },
      verdict: 'tooEarly',
    },
  ]);
});

test('a week under the countdown, then one without it, is no return to form', () => {
  const dip = [...ago(12, evenKicks(40, 32)), ...ago(4, pressed(evenKicks(40, 20)))];
  expect(list([...dip, ...drillFor('declining_form', evenKicks(20, 16))])).toMatchObject([
    { verdict: 'tooEarly', setAside: { goals: 16, shots: 20, needs: 'countdown' } },
  ]);
});

test('easier targets are no return to form', () => {
  const dip = ago(4, [...kicks(1, 50, 15), ...evenKicks(10, 8)]);
  const since = drillFor('declining_form', [...kicks(1, 10, 3), ...evenKicks(50, 40)]);
  expect(list([...dip, ...since])).toMatchObject([{ verdict: 'unchanged', cause: 'targets' }]);
});

test('a drill from a bar is set against that bar', () => {
  const shots = [...ago(20, kicks(3, 50)), ...ago(2, kicks(3, 10, 2))];
  const statsFilters = { ...UNFILTERED, period: 7 };
  expect(list([...shots, ...withAll({ statsFilters }, zoneDrill(18, 11))])).toMatchObject([
    { before: { goals: 2, shots: 10 }, since: { goals: 11, shots: 18 }, verdict: 'better' },
  ]);
});

test.each([
  ['declining_form', { keeper: false, pressure: false, drillId: null }, 'keeper'],
  ['declining_form', { keeper: true, pressure: true, drillId: null }, 'noCountdown'],
  ['declining_form', { keeper: true, pressure: false, drillId: null }, null],
  ['weak_zone-3', { keeper: false, pressure: false, drillId: 'weak-top-right' }, 'keeper'],
  ['weak_zone-3', { keeper: false, pressure: false, drillId: 'weak-low-right' }, null],
  ['predictable-left', { keeper: false, pressure: false, drillId: 'unreadable-left' }, null],
])('after keeper days, a session for %s with %j is told that it needs %s', (id, session, needs) => {
  expect(conditionToCount(findSubject(id), [CONDITIONS.keeper], session)).toBe(needs);
});

test('pressure is measured on pressure shots, and form against the week before the drill', () => {
  const shots = [
    ...ago(20, [...evenKicks(30, 30), ...pressed(evenKicks(12, 3))]),
    ...ago(9, evenKicks(10, 4)),
    ...ago(5, drillFor('declining_form', evenKicks(12, 9))),
    ...pressed(drillFor('pressure_drop', evenKicks(10, 8))),
  ];
  expect(list(shots)).toMatchObject([
    { id: 'pressure_drop', before: { goals: 3, shots: 12 }, since: { goals: 8, shots: 10 } },
    { id: 'declining_form', before: { goals: 4, shots: 10 }, since: { goals: 9, shots: 12 } },
  ]);
});

test('a second drill joins the first one’s card', () => {
  expect(list([...WEAK, ...ago(55, zoneDrill(6, 3)), ...zoneDrill(6, 4)])).toMatchObject([
    { startedOn: TODAY - 55, since: { goals: 7, shots: 12 } },
  ]);
});

test('a card lapses eight weeks after its last drill, and a later drill starts afresh', () => {
  expect(list([...WEAK, ...ago(55, zoneDrill(6, 3))])).toHaveLength(1);
  const lapsed = [...WEAK, ...ago(56, zoneDrill(6, 3))];
  expect(list(lapsed)).toEqual([]);
  expect(list([...lapsed, ...zoneDrill(6, 4)])).toMatchObject([
    { before: { goals: 15, shots: 36 }, since: { goals: 4, shots: 6 } },
  ]);
});

test('a closed card stays closed until the next drill', () => {
  const drilled = [...WEAK, ...ago(1, zoneDrill(6, 3))];
  const closed = { 'weak_zone-3': 2 };
  expect(list(drilled, closed)).toEqual([]);
  expect(list([...drilled, ...zoneDrill(6, 4)], closed)).toMatchObject([{ startedOn: TODAY }]);
});

test('there is no card for an open or barely begun drill, an unknown subject, a wrong clock or nothing before', () => {
  const history = historyFrom([...WEAK, ...zoneDrill(6, 3)]);
  history[1].session.endedAt = null;
  expect(listFollowUps(history, TODAY, {})).toEqual([]);
  expect(list([...WEAK, ...drillFor('weak_zone-3', kicks(3, 8))])).toEqual([]);
  expect(list([...WEAK, ...drillFor('retired', kicks(3, 9))])).toEqual([]);
  expect(list([...WEAK, ...ago(-30, zoneDrill(6, 3))])).toEqual([]);
  expect(list(zoneDrill(6, 3))).toEqual([]);
});

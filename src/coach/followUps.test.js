import { evenKicks, kicks } from '../../test/histories';
import { TODAY, historyFrom, withAll } from '../../test/shots';
import { listFollowUps, measureInSession } from './followUps';

const ago = (daysAgo, shots) => withAll({ daysAgo }, shots);
const emptyGoal = (shots) => withAll({ keeper: false }, shots);
const drillFor = (subjectId, shots) => withAll({ drillId: 'weak-top-right', subjectId }, shots);
const list = (shots, closed = {}) => listFollowUps(historyFrom(shots), TODAY, closed);

const WEAK = ago(200, [...kicks(3, 30, 12), ...evenKicks(60, 50)]);
const zoneDrill = (shots, goals) => drillFor('weak_zone-3', kicks(3, shots, goals));

test.each([
  [17, 17, { verdict: 'tooEarly', lean: 'better', shotsNeeded: 1 }],
  [18, 13, { verdict: 'better' }],
  [18, 12, { verdict: 'unchanged', lean: 'better' }],
  [20, 8, { verdict: 'unchanged', lean: 'same' }],
  [18, 3, { verdict: 'unchanged', lean: 'worse' }],
  [18, 2, { verdict: 'worse' }],
])('after 12 of 30, %i attempts with %i goals give %j', (shots, goals, expected) => {
  expect(list([...WEAK, ...zoneDrill(shots, goals)])).toMatchObject([
    { before: { hits: 12, shots: 30 }, since: { hits: goals, shots }, ...expected },
  ]);
});

test('a habit is judged on free shots that have a zone, whether or not its flag stands', () => {
  const drilled = [
    ...kicks(9, 20),
    ...kicks(7, 25),
    ...kicks(9, 5),
    ...drillFor('predictable-left', kicks(9, 12)),
  ];
  const before = { hits: 25, shots: 30 };
  expect(list([...drilled, ...kicks(null, 18, 0)])).toMatchObject([{ before, shotsNeeded: 18 }]);
  expect(list([...drilled, ...kicks(7, 18)])).toMatchObject([
    { before, since: { hits: 18, shots: 18 }, verdict: 'unchanged', lean: 'worse' },
  ]);
  expect(list([...drilled, ...evenKicks(18, 18)])).toMatchObject([{ before, verdict: 'better' }]);
});

test('goals into an empty net are no proof of a gain against a keeper', () => {
  expect(
    list([...WEAK, ...emptyGoal([...ago(9, kicks(3, 10)), ...zoneDrill(18, 18)])]),
  ).toMatchObject([
    {
      before: { hits: 12, shots: 30 },
      since: { shots: 0 },
      against: 'keeper',
      leavesShotsOut: true,
    },
  ]);
});

test('pressure is measured on pressure shots, and form against the week before the drill', () => {
  const pressed = (shots) => withAll({ pressure: true }, shots);
  const shots = [
    ...ago(20, [...evenKicks(30, 30), ...pressed(evenKicks(12, 3))]),
    ...ago(9, evenKicks(10, 4)),
    ...ago(5, drillFor('declining_form', evenKicks(12, 9))),
    ...pressed(drillFor('pressure_drop', evenKicks(10, 8))),
  ];
  expect(list(shots)).toMatchObject([
    { id: 'pressure_drop', before: { hits: 3, shots: 12 }, since: { hits: 8, shots: 10 } },
    { id: 'declining_form', before: { hits: 4, shots: 10 }, since: { hits: 17, shots: 22 } },
  ]);
});

test('a second drill joins the first one’s card', () => {
  const [followUp, ...others] = list([...WEAK, ...ago(55, zoneDrill(6, 3)), ...zoneDrill(6, 4)]);
  expect(others).toEqual([]);
  expect(followUp).toMatchObject({ startedOn: TODAY - 55, since: { hits: 7, shots: 12 } });
  expect(measureInSession(followUp, '3')).toEqual({ hits: 4, shots: 6 });
});

test('a card lapses eight weeks after its last drill, and a later drill starts afresh', () => {
  expect(list([...WEAK, ...ago(55, zoneDrill(6, 3))])).toHaveLength(1);
  const lapsed = [...WEAK, ...ago(56, zoneDrill(6, 3))];
  expect(list(lapsed)).toEqual([]);
  expect(list([...lapsed, ...zoneDrill(6, 4)])).toMatchObject([
    { before: { hits: 15, shots: 36 }, since: { hits: 4, shots: 6 } },
  ]);
});

test('a closed card stays closed until the next drill', () => {
  const drilled = [...WEAK, ...ago(1, zoneDrill(6, 3))];
  const closed = { 'weak_zone-3': 2 };
  expect(list(drilled, closed)).toEqual([]);
  expect(list([...drilled, ...zoneDrill(6, 4)], closed)).toMatchObject([{ startedOn: TODAY }]);
});

test('there is no card for an open drill, an unknown subject, a wrong clock or nothing before', () => {
  const history = historyFrom([...WEAK, ...zoneDrill(6, 3)]);
  history[1].session.endedAt = null;
  expect(listFollowUps(history, TODAY, {})).toEqual([]);
  expect(list([...WEAK, ...drillFor('retired', kicks(3, 6))])).toEqual([]);
  expect(list([...WEAK, ...ago(-30, zoneDrill(6, 3))])).toEqual([]);
  expect(list(zoneDrill(6, 3))).toEqual([]);
});

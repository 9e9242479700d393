import { inConditions } from '../conditions';
import { planForLevel } from '../drills';
import { compareFairly } from '../fairComparison';
import { recentPartOf } from '../recent';
import { gapBetween } from './gap';
import { gradeGap } from './strength';

const RULE = { points: 15, shotsNeeded: 10, by: ['keeper'] };
const CLEAR_TEST = { by: RULE.by, limit: 2.9, allowsForDays: true };

const attemptsIn = (history) => ({ history: inConditions(history, { pressure: true }) });
const sidesOf = (history) => [
  attemptsIn(history),
  { history: inConditions(history, { pressure: false }) },
];

function find(history, today) {
  const [attempts, rest] = sidesOf(history);
  const allTime = gapBetween(attempts, rest, RULE);
  if (!allTime) return [];
  const recent = sidesOf(recentPartOf(history, today));
  const isBeyondLuck = compareFairly(...recent, CLEAR_TEST).finding === 'lower';
  const clear = isBeyondLuck ? gapBetween(...recent, RULE) : null;
  return [{ subject: null, ...gradeGap({ attempts, rest, rule: RULE, allTime, clear }, today) }];
}

export default {
  type: 'pressure_drop',
  subjects: [null],
  measuresAim: false,
  find,
  attemptsIn,
  evidenceIn: (history, today) => find(history, today)[0]?.evidence ?? attemptsIn(history),
  planFor: ({ type }, profile) => planForLevel(type, profile),
};

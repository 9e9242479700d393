import { planForLevel } from '../drills';
import { compareFairly, isDownToHeight } from '../fairComparison';
import { inLastDays } from '../history';
import { RECENT_DAYS } from '../recent';
import { gapBetween } from './gap';

const WEEK = 7;
const RULE = { points: 15, shotsNeeded: 10 };

// A slump that began just over a week ago shows better in ten days than in seven.
const CLEAR_DIPS = [
  { days: WEEK, limit: 3.9 },
  { days: 10, limit: 3.35 },
];

const spellOf = (history, lastDay, days) => ({ history: inLastDays(history, lastDay, days) });

const isBeyondLuck = (history, today) =>
  CLEAR_DIPS.some(({ days, limit }) => {
    const dip = spellOf(history, today, days);
    const earlier = spellOf(history, today - days, RECENT_DAYS - days);
    return compareFairly(dip, earlier, { limit, allowsForDays: true }).finding === 'lower';
  });

export default {
  type: 'declining_form',
  subjects: [null],
  measuresAim: false,

  find(history, today) {
    const weeks = [today, today - WEEK].map((lastDay) => spellOf(history, lastDay, WEEK));
    const gap = gapBetween(...weeks, RULE);
    if (!gap) return [];
    // A week of harder drills is no loss of form.
    const halfTheDip = (gap.margin + RULE.points) / 2;
    const cause = gap.cause ?? (isDownToHeight(...weeks, halfTheDip) ? 'targets' : null);
    const strength = cause === null && isBeyondLuck(history, today) ? 'clear' : 'early';
    return [{ subject: null, ...gap, strength, cause }];
  },

  attemptsIn: (history) => ({ history }),
  evidenceIn: (history, today) => spellOf(history, today, WEEK),
  planFor: ({ type }, profile) => planForLevel(type, profile),
};

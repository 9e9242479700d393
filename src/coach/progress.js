import { greatest, min } from 'd3-array';

import { CONDITIONS, inConditions } from './conditions';
import { countOutcomes } from './counts';
import { STRIKING_POINTS, compareFairly } from './fairComparison';
import { groupByDay, numberOfShots } from './history';
import { accuracyOf, canBeJudged } from './numbers';
import { recentPartOf } from './recent';

const SEASON_DAYS = 26 * 7;
const TRAINING_DAYS_NEEDED = 6;
const LATEST_TRAINING_DAYS = 3;
// High enough for a look after every session of a season.
const LIMIT = 2.8;

const VERDICTS = { higher: 'up', lower: 'down' };

const joinDays = (days) => days.flatMap(({ sessionDays }) => sessionDays);
const within = (thirds, conditions) => thirds.map((third) => inConditions(third, conditions));

/** Height by height as well, since aiming lower is no more progress than losing a keeper is. */
export const compareSkill = (history, earlier, options) =>
  compareFairly(
    { history },
    { history: earlier },
    { by: ['keeper', 'pressure', 'height'], ...options },
  );

/** What accounts for most of a striking change in the plain percents, if skill does not. */
function causeOfChange([early, late]) {
  const { cause, plainGap, gap } = compareSkill(late, early, { points: STRIKING_POINTS });
  return gap / plainGap <= 0.5 ? cause : null;
}

/** The two thirds in the kind of session that both have most of. Null if they share too little. */
function quote(thirds) {
  const sharedShots = (conditions) => min(within(thirds, conditions), numberOfShots);
  const conditions = greatest(Object.values(CONDITIONS), sharedShots);
  const scores = within(thirds, conditions).map((part) => countOutcomes(part));
  if (!scores.every(canBeJudged)) return null;
  const [before, after] = thirds.map((third, index) => ({
    firstDay: third[0].day,
    lastDay: third.at(-1).day,
    accuracy: accuracyOf(scores[index]),
  }));
  return { conditions, before, after };
}

/**
 * Whether the player is getting better: the latest third of the season's training days against the
 * first. The `verdict` is 'up', 'down' or 'steady', or null while there are still `daysNeeded`.
 * `quoted` is the { conditions, before, after } to show. A steady player's `cause` is one of
 * compareFairly()'s, or 'turned' if their latest days undo a change.
 */
export function progressOf(history, today) {
  const days = groupByDay(recentPartOf(history, today, SEASON_DAYS));
  const daysNeeded = TRAINING_DAYS_NEEDED - days.length;
  if (daysNeeded > 0) return { verdict: null, daysNeeded };

  const length = Math.floor(days.length / 3);
  const thirds = [days.slice(0, length), days.slice(-length)].map(joinDays);
  const [early, late] = thirds;
  const quoted = quote(thirds);
  const { finding, gap } = compareSkill(late, early, { limit: LIMIT, allowsForDays: true });

  if (finding && quoted && gap * (quoted.after.accuracy - quoted.before.accuracy) > 0) {
    // A third can be two months long, and the verdict is about the player as they are now.
    const latest = joinDays(days.slice(-LATEST_TRAINING_DAYS));
    return gap * compareSkill(latest, early).gap < 0
      ? { verdict: 'steady', quoted, cause: 'turned' }
      : { verdict: VERDICTS[finding], quoted, cause: null };
  }
  const causeOfQuoted = quoted && causeOfChange(within(thirds, quoted.conditions));
  return { verdict: 'steady', quoted, cause: causeOfQuoted ?? causeOfChange(thirds) };
}

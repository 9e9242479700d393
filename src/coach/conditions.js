import { oncePer } from './oncePer';

// Conditions are { keeper, pressure }, as a session has them. One that is left out may be either.

export const CONDITIONS = {
  keeper: { keeper: true, pressure: false },
  keeperCountdown: { keeper: true, pressure: true },
  empty: { keeper: false, pressure: false },
  emptyCountdown: { keeper: false, pressure: true },
};

/** The key in CONDITIONS of a session, or of some conditions. */
export function nameOfConditions({ keeper, pressure }) {
  if (keeper) return pressure ? 'keeperCountdown' : 'keeper';
  return pressure ? 'emptyCountdown' : 'empty';
}

/** A history's parts, by the key that `keyOf` gives each session. */
export function splitHistory(history, keyOf) {
  const parts = {};
  for (const sessionDay of history) (parts[keyOf(sessionDay.session)] ??= []).push(sessionDay);
  return parts;
}

export const splitByConditions = oncePer((history) => splitHistory(history, nameOfConditions));

const hasConditions = (session, { keeper = session.keeper, pressure = session.pressure }) =>
  session.keeper === keeper && session.pressure === pressure;

export const inConditions = (history, conditions) =>
  history.filter(({ session }) => hasConditions(session, conditions));

/**
 * What a session lacks to be in one of `allowed`: 'keeper', 'emptyGoal', 'countdown' or
 * 'noCountdown'. Null if it lacks nothing.
 */
export function missingCondition(session, allowed) {
  if (allowed.some((conditions) => hasConditions(session, conditions))) return null;
  if (allowed.some(({ keeper }) => keeper === session.keeper)) {
    return session.pressure ? 'noCountdown' : 'countdown';
  }
  return session.keeper ? 'emptyGoal' : 'keeper';
}

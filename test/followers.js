import { followTheCoach } from '../bench/followerSimulation';
import { NOW, historyWith, randomFrom } from './histories';

export { WEAK_BEGINNER } from '../bench/followerSimulation';

/** The history of a player who has followed the coach for `days`, and is about to end today's drill. */
export function followerHistory(habits, days, seed) {
  const sessions = followTheCoach(habits, days, randomFrom(seed)).slice(0, -1);
  const shift = Date.parse(NOW) - 3_600_000 - sessions.at(-1).startedAt;
  const iso = (at) => new Date(at + shift).toISOString();
  const asInFile = ({ utcOffset, startedAt, endedAt, shots, ...fields }, index) => ({
    ...fields,
    startedAt: iso(startedAt),
    endedAt: index === sessions.length - 1 ? null : iso(endedAt),
    shots: shots.map(({ takenAt, zone, outcome }) => ({ takenAt: iso(takenAt), zone, outcome })),
  });
  return historyWith(sessions.map(asInFile), habits.profile);
}

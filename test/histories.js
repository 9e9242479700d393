// Made-up histories, in the shape that scripts/readHistory.js reads.

export const PROFILE = {
  foot: 'right',
  level: 'beginner',
  goal: 'accuracy',
  dailyTarget: 20,
  pressureSeconds: 5,
};

/** A Wednesday evening. */
export const NOW = '2027-01-06T19:00:00Z';
export const DAY_MS = 86_400_000;

/** Numbers in [0, 1) that depend on the seed alone. */
export function randomFrom(seed) {
  let state = (Math.imul(seed, 2654435761) >>> 0) + 1;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 2246822519) >>> 0) / 2 ** 32;
  };
}

export const pickFrom = (random, items) => items[Math.floor(random() * items.length)];

/** `count` shots at a zone, of which `goals` go in and the rest end as `otherwise`. */
export const kicks = (zone, count, goals = count, otherwise = 'miss') =>
  Array.from({ length: count }, (_, index) => ({
    zone,
    outcome: index < goals ? 'goal' : otherwise,
  }));

/** Shots that go round the columns, `goals` of them scored and the misses spread evenly. */
export const evenKicks = (count, goals) =>
  Array.from({ length: count }, (_, index) => ({
    zone: 7 + (index % 3),
    outcome:
      Math.floor(((index + 1) * goals) / count) > Math.floor((index * goals) / count)
        ? 'goal'
        : 'miss',
  }));

const iso = (ms) => new Date(ms).toISOString();

function sessionFrom(
  start,
  shots,
  { stepMs = 10_000, open = false, pressure = false, drillId = null, ...more },
) {
  return {
    startedAt: iso(start),
    endedAt: open ? null : iso(start + (shots.length + 1) * stepMs),
    drillId,
    pressure,
    ...more,
    shots: shots.map((shot, index) => ({ takenAt: iso(start + (index + 1) * stepMs), ...shot })),
  };
}

/** A session on the morning of `daysAgo` days before NOW. */
export const session = (shots, { daysAgo = 0, ...options } = {}) =>
  sessionFrom(Date.parse(NOW) - daysAgo * DAY_MS - 9 * 3_600_000, shots, options);

export const historyWith = (sessions, profile) => ({
  profile: { ...PROFILE, ...profile },
  sessions,
});

/** A player who leans left, struggles top right and scores less under pressure. */
function randomShot(random, pressure) {
  if (pressure && random() < 0.05) return { zone: null, outcome: 'miss', timedOut: true };
  const zone = pickFrom(random, [1, 1, 2, 3, 4, 4, 4, 5, 6, 6, 7, 7, 7, 7, 8, 9, 9]);
  const chance = (zone === 3 ? 0.4 : 0.78) - (pressure ? 0.2 : 0);
  const lost = random() < (zone <= 3 ? 0.2 : 0.75) ? 'saved' : 'miss';
  const responseMs = pressure ? 1500 + Math.floor(random() * 3000) : null;
  return { zone, outcome: random() < chance ? 'goal' : lost, responseMs };
}

const STEP_MS = 30_000;

/**
 * A history of `shots` shots, a session a day up to shortly before `now`. A session has
 * `sessionLength` shots, or else 5 to 50, and a third are at an empty goal.
 */
export function randomHistory({ shots, seed = 1, sessionLength, now = NOW }) {
  const random = randomFrom(seed);
  const lengths = [];
  for (let left = shots; left > 0; left -= lengths.at(-1)) {
    lengths.push(Math.min(left, sessionLength ?? 5 + Math.floor(random() * 46)));
  }
  const lastStart = Date.parse(now) - (lengths.at(-1) + 2) * STEP_MS;
  const sessions = lengths.map((length, index) => {
    const pressure = index % 4 === 1;
    const drillId = index % 5 === 2 && !pressure ? 'zones-four-corners' : null;
    const taken = Array.from({ length }, () => randomShot(random, pressure));
    const start = lastStart - (lengths.length - 1 - index) * DAY_MS;
    const keeper = index % 3 !== 2;
    return sessionFrom(start, taken, { stepMs: STEP_MS, pressure, drillId, keeper });
  });
  return historyWith(sessions);
}

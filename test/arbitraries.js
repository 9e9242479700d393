import * as fc from 'fast-check';

import { pickFrom, randomFrom } from './histories';
import { recordsFrom } from './shots';

/** How many times a long random run goes round: `full` under `npm run test:full`, or else `quick`. */
export const runs = (quick, full) => (process.env.FULL_RUNS ? full : quick);

/** Every property test runs the same cases each time. */
export const seeded = (numRuns) => ({ seed: 20270106, numRuns });

/**
 * Shot records from a player with habits of their own: up to hundreds of them, on days in no
 * particular order, some in the future, logged in several time zones.
 */
export const anyShots = fc
  .record({
    seed: fc.integer({ min: 1, max: 1e6 }),
    length: fc.oneof(fc.nat(60), fc.nat(900)),
    span: fc.constantFrom(1, 14, 70, 500),
  })
  .map(({ seed, length, span }) => {
    const random = randomFrom(seed);
    const favourite = 1 + Math.floor(random() * 9);
    const [habit, nerves, slump] = [random() * 0.8, random() * 0.4, random() * 0.4];
    const withKeeper = pickFrom(random, [1, 1, 0.5, 0]);
    return recordsFrom(
      Array.from({ length }, () => {
        const pressure = random() < 0.35;
        const timedOut = pressure && random() < 0.15;
        const daysAgo = random() * span - 0.5;
        const aimed = random() < habit ? favourite : 1 + Math.floor(random() * 9);
        const chance = 0.8 - (pressure ? nerves : 0) - (daysAgo < 7 ? slump : 0);
        const outcome = random() < chance ? 'goal' : pickFrom(random, ['saved', 'miss']);
        return {
          daysAgo: Math.round(daysAgo * 8) / 8,
          utcOffset: pickFrom(random, [0, 0, 0, 330, -480]),
          zone: timedOut && random() < 0.5 ? null : aimed,
          outcome: timedOut ? 'miss' : outcome,
          drillId: random() < 0.3 ? 'zones-four-corners' : null,
          keeper: random() < withKeeper,
          pressure,
          timedOut,
        };
      }),
    );
  });

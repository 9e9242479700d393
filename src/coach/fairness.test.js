import * as fc from 'fast-check';

import { runs, seeded } from '../../test/arbitraries';
import { evenKicks } from '../../test/histories';
import { TODAY, historyFrom, withAll } from '../../test/shots';
import { CONDITIONS } from './conditions';
import { UNFILTERED } from './filters';
import { listFollowUps } from './followUps';
import { goodNewsOf } from './goodNews';
import { findPatterns } from './insights';
import { progressOf } from './progress';
import { countFiltered, findBarDrillReason, rankZones, spreadOf, takeawayOf } from './stats';
import { ZONES } from './zones';

// These players score exactly so many of every ten, which depends on the conditions and on nothing
// else. So no zone is weak, and no day is better than another.

const NAMES = Object.keys(CONDITIONS);

const anySession = fc.record({
  conditions: fc.constantFrom(...NAMES),
  // A habit of the first weeks or of the last, so that the mix changes.
  daysAgo: fc.oneof(fc.nat(13), fc.nat(150)),
  zones: fc.array(fc.constantFrom(...ZONES), { minLength: 1, maxLength: 6 }),
  subjectId: fc.constantFrom(null, null, 'declining_form', 'pressure_drop', 'weak_zone-7'),
});

const anyPlayer = fc.record({
  goalsInTen: fc.record(Object.fromEntries(NAMES.map((name) => [name, fc.nat(10)]))),
  sessions: fc.array(anySession, { minLength: 2, maxLength: 30, size: 'max' }),
});

const shotsOf = ({ goalsInTen, sessions }) =>
  [...sessions]
    .sort((a, b) => b.daysAgo - a.daysAgo)
    .flatMap(({ conditions, daysAgo, zones, subjectId }) =>
      withAll(
        { ...CONDITIONS[conditions], daysAgo, subjectId, drillId: subjectId && 'zones-statue' },
        zones.flatMap((zone) => withAll({ zone }, evenKicks(10, goalsInTen[conditions]))),
      ),
    );

/** All that the coach concludes of a history without naming another cause. */
function conclusionsOf(history, { goalsInTen: rate }) {
  const patterns = findPatterns(history, TODAY);
  const filtered = countFiltered(history, UNFILTERED, TODAY);
  const spread = spreadOf(history, TODAY, filtered, {});
  const { cost } = takeawayOf(spread, history, TODAY, patterns);
  const dropsUnderPressure = rate.keeperCountdown < rate.keeper || rate.emptyCountdown < rate.empty;
  const isTrue = ({ type, strength }) =>
    type === 'predictable' ||
    (type === 'pressure_drop' && strength !== 'better' && dropsUnderPressure);
  const isVerdict = ({ verdict }) => ['better', 'worse', 'up', 'down'].includes(verdict);
  return [
    ...patterns.filter((pattern) => !pattern.detail.cause && !isTrue(pattern)),
    ...[...listFollowUps(history, TODAY, {}), progressOf(history, TODAY)].filter(isVerdict),
    ...[...spread.directions, ...spread.heights]
      .map((bar) => findBarDrillReason(bar, filtered, history, []))
      .filter(({ kind }) => kind === 'shortZone'),
    cost && !cost.cause && cost,
    rankZones(filtered, patterns).best,
    goodNewsOf(history, history.at(-1).session, TODAY).usualBeaten,
  ].filter(Boolean);
}

test('of a player whose rate depends only on the conditions, the coach names that cause or concludes nothing', () => {
  const causes = new Set();
  const property = fc.property(anyPlayer, (player) => {
    const history = historyFrom(shotsOf(player));
    findPatterns(history, TODAY).forEach(({ detail }) => causes.add(detail.cause));
    expect(conclusionsOf(history, player)).toEqual([]);
  });
  fc.assert(property, seeded(runs(150, 5000)));
  expect([...causes]).toEqual(expect.arrayContaining(['keeper', 'emptyGoal', 'countdown']));
});

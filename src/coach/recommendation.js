import { ascending, least } from 'd3-array';

import { findDrill } from '../content';
import { drillsFor } from './drills';
import { isOpenInsight } from './insights';

/**
 * The drill to do next, and the insight behind it if there is one. Otherwise: a match for the
 * player's goal, then the least recently used, then id.
 */
export function recommendDrill(profile, insights, history) {
  const insight = insights.find(isOpenInsight);
  if (insight) return { drill: findDrill(insight.drillId), insight };

  // Session ids rise with use, whatever the clock said.
  const lastUses = new Map();
  const lastUseOf = (drillId) => lastUses.get(drillId) ?? 0;
  for (const { session } of history) {
    if (session.drillId === null || session.endedAt === null) continue;
    lastUses.set(session.drillId, Math.max(lastUseOf(session.drillId), Number(session.id)));
  }
  const matchesGoal = ({ goals }) => (goals.includes(profile.goal) ? 1 : 0);
  const drill = least(
    drillsFor(profile),
    (a, b) =>
      matchesGoal(b) - matchesGoal(a) || lastUseOf(a.id) - lastUseOf(b.id) || ascending(a.id, b.id),
  );
  return { drill, insight: null };
}

import { least } from 'd3-array';

import { findDrill } from '../content';
import { chooseDrill, lastUsesIn } from './drills';
import { isOpenInsight } from './insights';

/**
 * The drill to do next, and the insight behind it if there is one. The open insights of the highest
 * strength take turns.
 */
export function recommendDrill(profile, insights, history) {
  const uses = lastUsesIn(history);
  const open = insights.filter(isOpenInsight);
  const strongest = open.filter(({ strength }) => strength === open[0].strength);
  const insight = least(strongest, ({ id }) => uses.subjects[id] ?? 0) ?? null;
  return { drill: insight ? findDrill(insight.drillId) : chooseDrill(profile, uses), insight };
}

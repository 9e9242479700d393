export { hintedZone, phaseOf, shotsPerZone } from './drillPlan';
export { bestDrillResults, drillResultOf, goalsForStars } from './stars';

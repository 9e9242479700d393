export { groupDrills } from './drillGroups';
export { hintedZone, ownZoneOf, phaseOf, shotsPerZone } from './drillPlan';
export { bestDrillResults, drillResultOf, goalsForStars, shootOutsOf } from './stars';
export { heightOf } from './zones';

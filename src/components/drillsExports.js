export { Goal, GoalThumb, zoneBox, zoneTitle } from './Goal';
export { Stars } from './Stars';

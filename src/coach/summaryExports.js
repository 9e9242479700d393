export { compareWithEarlierDrills } from './earlierDrills';

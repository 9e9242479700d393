export { MilestonesScreen } from './MilestonesScreen';

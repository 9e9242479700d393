export { showDrillFor, useGoBack } from './routes';
export { useLastPresent } from './useLastPresent';

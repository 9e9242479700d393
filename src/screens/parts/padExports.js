export { TotalsTile } from './TotalsTile';
export { useSessionEnd, useUnsavedShotsGuard } from './useSessionEnding';

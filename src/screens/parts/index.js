export { AllInsightsRow, DrillRow, LessonRow, StrengthBadge, TotalsTile } from './cards';
export { LongList } from './LongList';
export { Notice } from './Notice';
export { ProfileChoices, ProfileNumberField } from './profileFields';
export { showDrillFor, showOverHome, useGoBack } from './routes';
export { Screen } from './Screen';
export { useFreshInsights } from './useFreshInsights';
export { useSessionStart } from './useSessionStart';
export { measureRow, sessionStart, sessionTitle, zoneName } from './words';

import { DayPickerScreen } from './DayPickerScreen';
import { DrillScreen } from './DrillScreen';
import { DrillsScreen } from './DrillsScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { InsightsScreen } from './InsightsScreen';
import { LessonScreen } from './LessonScreen';
import { LessonsScreen } from './LessonsScreen';
import { MilestonesScreen } from './MilestonesScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PastSessionScreen } from './PastSessionScreen';
import { SessionScreen } from './SessionScreen';
import { SettingsScreen } from './SettingsScreen';
import { ShotScreen } from './ShotScreen';
import { StatsScreen } from './StatsScreen';
import { SummaryScreen } from './SummaryScreen';

export { NoticeKeeper } from './parts';
export { CrashScreen, LoadErrorScreen, LoadingScreen } from './RecoveryScreens';

// Each screen is behind a function, so that its code is not run until it is opened.

export const ONBOARDING_SCREENS = { Onboarding: () => OnboardingScreen };

/** The stack's routes. The first is its root. */
export const SCREENS = {
  Home: () => HomeScreen,
  Session: () => SessionScreen,
  Summary: () => SummaryScreen,
  Stats: () => StatsScreen,
  Insights: () => InsightsScreen,
  Drills: () => DrillsScreen,
  Drill: () => DrillScreen,
  Lessons: () => LessonsScreen,
  Lesson: () => LessonScreen,
  Milestones: () => MilestonesScreen,
  History: () => HistoryScreen,
  PastSession: () => PastSessionScreen,
  DayPicker: () => DayPickerScreen,
  Shot: () => ShotScreen,
  Settings: () => SettingsScreen,
};

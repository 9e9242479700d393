export default {
  onboarding: {
    foot: {
      title: 'Which foot do you kick with?',
      text: 'No account needed. Your log stays on this device.',
    },
    level: { title: 'How experienced are you?', text: 'Drills are matched to your level.' },
    goal: { title: 'What do you want to improve?', text: 'This picks your first drill.' },
    dailyTarget: {
      title: 'How many shots a day?',
      text: 'You can change any answer later in Settings.',
    },
    step: 'Step {{step}} of {{steps}}',
    previous: 'Previous',
    next: 'Next',
    finish: 'Finish',
  },

  drills: {
    title: 'All drills',
    groups: {
      predictable: 'Being harder to guess',
      misses: 'One zone: aim',
      saves: 'One zone: pace',
      withFriend: 'With a friend in goal',
    },
    countdown: 'Countdown',
    lastScore: 'Last time {{goals}} of {{shots}}',
  },

  drill: {
    start: 'Start',
    targets: 'Target zones: {{zones}}',
    target: '{{zone}}, {{shots}}',
    timer: 'Pressure on, {{seconds}} s a shot',
    noTimer: 'No timer',
    why: 'Why this drill',
    suitsGoal: 'It fits your training goal: {{goal}}.',
    parts: { kit: 'Kit', setUp: 'Set-up', cue: 'One cue', good: 'What good looks like' },
    safety: 'Warm up first. Never climb or hang on a goal. Stop if anything hurts.',
  },

  lessons: {
    title: 'Lessons',
    categories: { technique: 'Technique', mental: 'The mental side', goalkeeper: 'The goalkeeper' },
    row: 'Lesson · {{minutes}} min',
    rowRead: 'Read · {{minutes}} min',
    markRead: 'Mark as read',
    read: 'Read',
    openDrill: 'Open the drill',
  },

  stars: { label_one: '{{count}} star of 3', label_other: '{{count}} stars of 3' },
};

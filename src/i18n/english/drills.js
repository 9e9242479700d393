export default {
  onboarding: {
    foot: {
      title: 'Which foot do you kick with?',
      text: 'No account needed. Your log stays on this device.',
    },
    level: {
      title: 'How experienced are you?',
      text: 'At any level, use the spot and goal of your own matches.',
    },
    goal: {
      title: 'What do you want to improve?',
      text: 'This picks your drills. No net? Use a bare wall, with two bags for posts.',
    },
    dailyTarget: {
      title: 'How many shots a day?',
      text: 'Legs need rest days. Three days a week keep your streak going.',
    },
    step: 'Step {{step}} of {{steps}}',
    previous: 'Previous',
    next: 'Next',
    finish: 'Finish',
  },

  drills: {
    title: 'All drills',
    forGoal: {
      accuracy: 'For your goal: accuracy',
      placement: 'For your goal: power placement',
      composure: 'For your goal: composure',
      consistency: 'For your goal: consistency',
    },
    oneZone: 'One zone',
    cures: { misses: 'Aim', saves: 'Pace' },
    more: 'More',
    groups: {
      countdown: 'Under the countdown',
      withFriend: 'With a friend in goal',
      predictable: 'Keep a keeper guessing',
      other: 'Other goals and levels',
    },
    best: 'best {{goals}}',
  },

  drill: {
    start: 'Start',
    lesson: 'Lesson: {{title}}',
    target_one: 'Zone {{zone}}, {{place}}: {{count}} shot',
    target_other: 'Zone {{zone}}, {{place}}: {{count}} shots',
    timer: 'Pressure on, {{seconds}} s a shot',
    noTimer: 'No timer',
    cones_one: '{{count}} cone or shoe',
    cones_other: '{{count}} cones or shoes',
    needsKeeper: 'A friend in goal',
    goalsForStar_one: '{{count}} goal',
    goalsForStar_other: '{{count}} goals',
    best: 'Your best: {{goals}} of {{shots}}',
    why: 'Why this drill',
    suitsGoal: 'It fits your training goal: {{goal}}.',
    parts: { setUp: 'Set-up', cue: 'One cue', good: 'What good looks like' },
    warmUp: 'Warm up first.',
    safety: 'Never climb or hang on a goal. Stop if anything hurts.',
    // The figures are shoot-outs won, not goals.
    winner: {
      player: 'You won the shoot-outs {{won}}–{{lost}}',
      neither: 'You drew the shoot-outs {{won}}–{{lost}}',
      keeper: 'Your keeper won {{lost}}–{{won}}',
      otherTeam: 'You lost the shoot-outs {{won}}–{{lost}}',
    },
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

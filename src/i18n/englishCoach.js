import patterns from './englishPatterns';

export default {
  insights: {
    title: 'Insights',
    help: 'The coach watches for four things: going the same way too often, a weak zone, scoring less under pressure and a dip in form.\n\nAn early sign could be luck. Nearly every player gets one now and then. A clear pattern shows so strongly in your recent shots that luck is very unlikely. Better lately means that an old problem no longer shows in your last 8 weeks.\n\nYour penalty is not always the zone with the highest score. A few lucky kicks prove little, so the coach also looks at how you do in the same row and column.\n\nAfter a drill, Working on compares your shots before it with your shots since. It takes 18 shots to tell.',
    strength: { clear: 'Clear pattern', early: 'Early sign', better: 'Better lately' },
    patterns: 'Patterns',
    emptyTitle: 'No patterns right now',
    empty:
      'Keep logging your shots. The coach will tell you if you go one way too often, have a weak zone, score less under pressure or lose form.',
    couldBeLuck: 'This could still be luck.',
    notSureLately: 'Your shots from the last 8 weeks are not enough to be sure of this.',
    doDrill: 'Do drill',
    doDrillLabel: 'Do drill: {{title}}',
    more: 'More for {{title}}',
    hide: 'Hide from Home',
    show: 'Show on Home',
    hidden: 'Hidden from Home',
    appeared_one: 'New insight',
    appeared_other: 'New insights',
    goneHeading: 'No longer showing',
    all: 'See insights',
    count_zero: 'No patterns right now',
    count_one: '{{count}} pattern found',
    count_other: '{{count}} patterns found',
    gone: 'This no longer stands out in your numbers.',
  },

  patterns,

  // A pattern's own `followUp` strings come before these.
  followUp: {
    heading: 'Working on',
    started: 'Started {{date}}',
    steps: { spotted: 'Spotted', drilled: 'Drilled', check: 'Check', checked: 'Checked' },
    stepsLabel: {
      check: 'Spotted and drilled. The check is still to do.',
      checked: 'Spotted, drilled and checked.',
    },
    before: 'Before',
    since: 'Since',
    measure: '{{hits}} of {{shots}}',
    onlyAgainst: {
      keeper: 'To keep it fair, only shots against a keeper count here.',
      empty: 'To keep it fair, only shots at an empty goal count here.',
    },
    soFar: { better: 'Higher so far.', same: 'The same so far.', worse: 'Lower so far.' },
    better: 'Better. You are scoring more often than before.',
    worse: 'This is worse. You are scoring less often than before.',
    unchanged: {
      better: 'No clear change yet. Your score is higher, but that could be luck.',
      same: 'This has not changed. You are scoring as often as before.',
      worse: 'This looks worse so far, though that could be bad luck.',
    },
    check: 'Check it',
    drillAgain: 'Drill again',
    close: 'Close this card',
  },

  penalty: {
    title: 'Your penalty',
    basis: {
      keeper: 'Against a keeper, all time',
      keeper_recent: 'Against a keeper, last 8 weeks',
      empty: 'At an empty goal, all time',
      empty_recent: 'At an empty goal, last 8 weeks',
    },
    second: 'Then {{place}}',
    expect: 'Expect about {{tenths}} in 10 from your first choice.',
    expectFew: 'Expect 1 in 10 at most from your first choice.',
    mixItUp: 'Go {{way}} often enough that a keeper has to guess.',
    noRate:
      'This is where your aim to the sides is most reliable. An empty goal cannot show how often you would score in a match.',
    needsSecond: {
      keeper:
        'For a second choice, take at least five shots at a zone in another column, and score there.',
      empty:
        'For a second choice, take at least five shots at a zone on the other side, and score there.',
    },
    weakChoice: '{{placeTitle}} is also one of your weak zones, so it needs practice.',
    restsOn: 'This comes from {{shots}} shots, and allows for lucky and unlucky runs.',
    noShots: 'Take {{count}} shots, and the coach will look for your best place to aim.',
    needsShots: {
      keeper_one:
        'Take {{count}} more shot against a keeper, and the coach will look for your best place to aim.',
      keeper_other:
        'Take {{count}} more shots against a keeper, and the coach will look for your best place to aim.',
      empty_one:
        'Take {{count}} more shot at an empty goal, and the coach will look for your best place to aim.',
      empty_other:
        'Take {{count}} more shots at an empty goal, and the coach will look for your best place to aim.',
    },
    needsZone: {
      keeper:
        'No zone is ready yet. Take at least five shots at one zone against a keeper, and score there.',
      empty:
        'No zone is ready yet. Take at least five shots at one zone on the left or right, and score there.',
    },
    rehearse: 'Rehearse it',
    rehearsal: '{{count}} kicks under the countdown. Warm up first.',
    row: 'Your penalty: {{place}}',
    rowSecond: 'then {{place}}',
  },

  advice: {
    recommended: 'Recommended drill',
    forGoal: 'for your goal: {{goal}}',
    startDrill: 'Start drill',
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
};

export default {
  insights: {
    title: 'Insights',
    help: 'The top tile sets your latest training days against your first ones, over 26 weeks. Losing a keeper or aiming lower is not progress.\n\nThe coach looks for four things: going one way too often, a weak zone, scoring less under pressure and a dip in form. It only compares shots taken the same way: keeper or not, countdown or not.\n\nAn early sign could be luck, and nearly every player gets some. A clear pattern is very unlikely to be luck. Better lately means that your latest shots have beaten an old problem.\n\nAfter a drill, it takes 18 shots to tell whether anything has changed.\n\nYour penalty is your best zone on each side. The last 8 weeks count most, and a few lucky kicks count for little.',
    strength: { clear: 'Clear pattern', early: 'Early sign', better: 'Better lately' },
    toWorkOn: 'To work on',
    emptyTitle: 'No patterns right now',
    empty: 'Keep logging. The coach will tell you when it finds one.',
    doDrill: 'Do drill',
    doDrillLabel: 'Do drill: {{title}}',
    more: 'More: {{title}}',
    hide: 'Hide from Home',
    show: 'Show on Home',
    hidden: 'Hidden from Home',
    all: 'See insights',
    count_zero: 'No patterns right now',
    count_one: '{{count}} pattern found',
    count_other: '{{count}} patterns found',
  },

  // A key that ends in _recent is for numbers from the last eight weeks alone.
  patterns: {
    better: 'Lately {{goals}} of {{shots}}, up from {{earlierGoals}} of {{earlierShots}}.',
    longerTimer: 'Training alone? Try a longer timer.',

    predictable: {
      headline: {
        early_left: 'You may go left too often',
        early_center: 'You may use the middle too often',
        early_right: 'You may go right too often',
        clear_left: 'You keep going left',
        clear_center: 'You keep using the middle',
        clear_right: 'You keep going right',
        drills_left: 'Drills may be sending you left',
        drills_center: 'Drills may be keeping you central',
        drills_right: 'Drills may be sending you right',
      },
      evidence: '{{goals}} of your last {{shots}}',
      explanation_left: 'Predictable direction: {{goals}} of your last {{shots}} went left.',
      explanation_center:
        'Predictable direction: {{goals}} of your last {{shots}} went down the middle.',
      explanation_right: 'Predictable direction: {{goals}} of your last {{shots}} went right.',
      reason: 'mixes it up',
      topic_left: 'Going left less',
      topic_center: 'Using the middle less',
      topic_right: 'Going right less',
      measure_left: '{{goals}} of {{shots}} left',
      measure_center: '{{goals}} of {{shots}} center',
      measure_right: '{{goals}} of {{shots}} right',
      tooEarly_one: '{{count}} more free shot will tell.',
      tooEarly_other: '{{count}} more free shots will tell.',
      verdict: {
        better: 'Better: you go there less.',
        worse: 'Worse: you go there more.',
        higher: 'No clear change yet, though you go there more.',
        lower: 'No clear change yet, though you go there less.',
      },
    },

    weak_zone: {
      title: {
        early: 'Zone {{zone}}, {{place}}, may need work',
        clear: 'Weak zone: {{zone}}, {{place}}',
        better: 'Zone {{zone}}, {{place}}',
      },
      headline: {
        early: '{{name}} may need work',
        clear: '{{name}} needs work',
        better: '{{name}} is better lately',
        timeouts: 'Timeouts may pull down zone {{zone}}, {{place}}',
        keeper: 'Keeper days may pull down zone {{zone}}, {{place}}',
        emptyGoal: 'Empty-goal days may pull down zone {{zone}}, {{place}}',
        countdown: 'The countdown may pull down zone {{zone}}, {{place}}',
        noCountdown: 'No-countdown days may pull down zone {{zone}}, {{place}}',
      },
      explanation:
        'You score {{goals}} of {{shots}} there ({{accuracy}}%), and {{usual}}% overall.',
      explanation_recent:
        'Lately {{goals}} of {{shots}} there ({{accuracy}}%), and {{usual}}% overall.',
      why: 'You score {{goals}} of {{shots}} at {{place}}.',
      why_recent: 'Lately you score {{goals}} of {{shots}} at {{place}}.',
      whyLower: 'You score {{goals}} of {{shots}} at {{place}}, so build up to it.',
      whyLower_recent: 'Lately you score {{goals}} of {{shots}} at {{place}}, so build up to it.',
      fromStats: 'In that chart, you score {{goals}} of {{shots}} at {{place}}.',
      reason: 'for {{place}}',
      reasonLower: 'builds up to {{place}}',
      saves: 'Saves are the main problem.',
      topic: '{{name}}',
      tooEarly_one: '{{count}} more there will tell.',
      tooEarly_other: '{{count}} more there will tell.',
    },

    pressure_drop: {
      title: { better: 'Under pressure' },
      headline: {
        early: 'You may score less under pressure',
        clear: 'You score less under pressure',
        better: 'You are better under pressure lately',
        timeouts: 'Timeouts may pull down your pressure score',
        keeper: 'Keeper days may pull down your pressure score',
        emptyGoal: 'Empty-goal days may pull down your pressure score',
      },
      explanation:
        '{{goals}} of {{shots}} with the countdown ({{accuracy}}%), and {{usual}}% without.',
      explanation_recent:
        'Lately {{goals}} of {{shots}} with the countdown ({{accuracy}}%), and {{usual}}% without.',
      reason: 'for pressure',
      topic: 'Under pressure',
      tooEarly_one: '{{count}} more pressure shot will tell.',
      tooEarly_other: '{{count}} more pressure shots will tell.',
    },

    declining_form: {
      headline: {
        early: 'Your form may have dipped',
        clear: 'Your form has dipped',
        timeouts: 'Timeouts may explain your dip',
        keeper: 'Keeper days may explain your dip',
        emptyGoal: 'Empty-goal days may explain your dip',
        countdown: 'The countdown may explain your dip',
        noCountdown: 'No-countdown days may explain your dip',
        targets: 'Harder targets may explain your dip',
      },
      explanation:
        '{{goals}} of {{shots}} in the last 7 days ({{accuracy}}%), down from {{usual}}%.',
      reason: 'for your form',
      topic: 'Your form',
      tooEarly_one: '{{count}} more shot will tell.',
      tooEarly_other: '{{count}} more shots will tell.',
    },

    // For a type that has no words of its own.
    any: {
      evidence: '{{goals}} of {{shots}} scored',
      evidence_recent: '{{goals}} of {{shots}} lately',
      measure: '{{goals}} of {{shots}}',
      verdict: {
        better: 'Better: you score more.',
        worse: 'Worse: you score less.',
        same: 'No clear change.',
        higher: 'Higher, but no clear change yet.',
        lower: 'Lower, but no clear change yet.',
        timeouts: 'No clear change, timeouts apart.',
        keeper: 'No clear change: more were against a keeper.',
        emptyGoal: 'No clear change: more were at an empty goal.',
        countdown: 'No clear change: more had a countdown.',
        noCountdown: 'No clear change: fewer had a countdown.',
        targets: 'No clear change: you aimed at other heights.',
      },
    },
  },

  ladder: {
    step: '{{name}}: open its drill',
    step_current: '{{name}}, your step now: open its drill',
    step_passed: '{{name}}, passed: open its drill',
    advice: {
      up: 'Score {{goals}} of {{shots}} to move up.',
      pass: 'Score {{goals}} of {{shots}} to pass.',
      passed: 'Passed. Keep it up.',
      closer: 'Move the ball closer.',
    },
    task: {
      up: 'Score {{goals}} of your {{shots}} at {{place}} to move up.',
      pass: 'Score {{goals}} of your {{shots}} at {{place}} to pass.',
      passed: 'You have passed {{place}}. Do it again.',
      closer: 'Move the ball closer, and score {{goals}} of your {{shots}} at {{place}}.',
    },
    result: {
      up: '{{goals}} of {{shots}} at {{place}} moves you up',
      passed: '{{goals}} of {{shots}} at {{place}}: passed',
      stayed: '{{goals}} of {{shots}} at {{place}}: it takes {{needed}}',
      down: '{{goals}} of {{shots}} at {{place}}: start lower',
      closer: '{{goals}} of {{shots}} at {{place}}: move the ball closer',
    },
  },

  followUp: {
    badge: 'Working on',
    before: 'Before',
    since: 'Since',
    noneYet: 'none yet',
    line: 'Before {{before.goals}} of {{before.shots}} · Since {{since.goals}} of {{since.shots}}',
    lineBefore: 'Before {{before.goals}} of {{before.shots}}',
    warning: {
      keeper: 'To compare with before, you need a keeper.',
      emptyGoal: 'To compare with before, you need an empty goal.',
      countdown: 'To compare with before, you need a countdown.',
      noCountdown: 'To compare with before, you need no countdown.',
    },
    setAside: {
      keeper: '{{goals}} of {{shots}} scored, but comparing needs a keeper.',
      emptyGoal: '{{goals}} of {{shots}} scored, but comparing needs an empty goal.',
      countdown: '{{goals}} of {{shots}} scored, but comparing needs a countdown.',
      noCountdown: '{{goals}} of {{shots}} scored, but comparing needs no countdown.',
    },
    check: 'Check it',
    drillAgain: 'Drill again',
    close: 'Close this card',
  },

  advice: {
    recommended: 'Recommended drill',
    forGoal: 'for your goal',
    startDrill: 'Start drill',
  },
};

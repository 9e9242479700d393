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

  // A key that ends in _recent is used when the numbers are from the last eight weeks alone.
  patterns: {
    lately: 'Lately',
    allTime: 'All time',

    predictable: {
      title: 'Predictable direction',
      headline: 'You keep going {{way}}',
      evidence: '{{hits}} of your last {{shots}}',
      because: '{{hits}} of your last {{shots}} went {{way}}',
      explanation:
        '{{hits}} of your last {{shots}} shots went {{way}}. That makes your next one easy to guess.',
      meter: '{{band}}',
      usualMeter: 'Other shots',
      side: { left: 'left', center: 'center', right: 'right' },
      drillShots_one: 'One of those {{shots}} shots was in a drill, which picks your aim for you.',
      drillShots_other:
        '{{count}} of those {{shots}} shots were in drills, which pick your aim for you.',
      followUp: {
        title: 'Going {{way}} less',
        inSession: 'Going {{way}}: {{hits}} of {{shots}} this session',
        why: 'You are working on going {{way}} less often.',
        measure: '{{hits}} of {{shots}} {{side}}',
        counted: 'After the drill only free shots count, because a drill picks your aim for you.',
        needs_one: '{{count}} more free shot will tell.',
        needs_other: '{{count}} more free shots will tell.',
        soFar: {
          better: 'You are going {{way}} less so far.',
          same: 'You are going {{way}} just as often so far.',
          worse: 'You are going {{way}} more so far.',
        },
        better: 'Better. You go {{way}} less often than before.',
        worse: 'This is worse. You go {{way}} more often than before.',
        unchanged: {
          better: 'No clear change yet. You have gone {{way}} less, but that could be chance.',
          same: 'This has not changed. You go {{way}} as often as before.',
          worse: 'This has not changed. You go {{way}} at least as often as before.',
        },
      },
    },

    weak_zone: {
      title: 'Weak zone: {{zone}}, {{place}}',
      headline: '{{placeTitle}} is weak',
      evidence: '{{accuracy}}%, against {{usual}}% overall',
      evidence_recent: '{{accuracy}}% lately, against {{usual}}% overall',
      because: 'you score {{goals}} of {{shots}} at {{place}}',
      because_recent: 'lately you score {{goals}} of {{shots}} at {{place}}',
      explanation: 'You have scored {{goals}} of {{shots}} at {{place}}.',
      explanation_recent:
        'In the last 8 weeks you have scored {{goals}} of {{shots}} at {{place}}.',
      meter: '{{placeTitle}}',
      usualMeter: 'Overall',
      allTime: 'Over all your shots, you have scored {{goals}} of {{shots}} there.',
      better:
        'In the last 8 weeks you have scored {{latelyGoals}} of {{latelyShots}} at {{place}}. Over all your shots it is still low, at {{goals}} of {{shots}}.',
      lostTo: {
        saves: "The main problem is the keeper's saves.",
        wrongZone: 'The main problem is hitting the wrong zone.',
        misses: 'The main problem is missing the goal.',
        timeouts: 'The main problem is running out of time.',
      },
      timeouts: {
        headline: 'Timeouts pull down zone {{zone}}, {{place}}',
        explanation:
          'You have scored {{goals}} of {{shots}} at {{place}}, but time ran out on {{timedOut}} of the {{shots}}. Without timeouts, it would not count as a weak zone.',
      },
      keeper: {
        headline: 'Keeper days pull down zone {{zone}}, {{place}}',
        explanation:
          'You have scored {{goals}} of {{shots}} at {{place}}, but you aim there more on days with a keeper. Allowing for that, it would not count as a weak zone.',
      },
      emptyGoal: {
        headline: 'Empty-goal days pull down zone {{zone}}, {{place}}',
        explanation:
          'You have scored {{goals}} of {{shots}} at {{place}}, but you aim there more at an empty goal, where only the right zone counts. Allowing for that, it would not count as a weak zone.',
      },
      fromStats:
        'In the shots you picked in Stats, you scored {{goals}} of {{shots}} at {{place}}.',
      followUp: {
        title: '{{placeTitle}}',
        inSession: '{{placeTitle}}: {{hits}} of {{shots}} this session',
        why: 'You are working on {{place}}.',
        needs_one: '{{count}} more shot there will tell.',
        needs_other: '{{count}} more shots there will tell.',
      },
    },

    pressure_drop: {
      title: 'Pressure drop',
      headline: 'You score less under pressure',
      evidence: '{{accuracy}}%, against {{usual}}% without it',
      evidence_recent: '{{accuracy}}% lately, against {{usual}}% without it',
      because: 'you score {{goals}} of {{shots}} under pressure',
      because_recent: 'lately you score {{goals}} of {{shots}} under pressure',
      explanation:
        'You have scored {{goals}} of {{shots}} with the countdown running, and {{usualGoals}} of {{usualShots}} without it.',
      explanation_recent:
        'In the last 8 weeks you have scored {{goals}} of {{shots}} with the countdown running, and {{usualGoals}} of {{usualShots}} without it.',
      meter: 'Pressure',
      usualMeter: 'Normal',
      allTime: 'Over all your shots, you have scored {{goals}} of {{shots}} under pressure.',
      better:
        'In the last 8 weeks you have scored {{latelyGoals}} of {{latelyShots}} under pressure. Over all your shots it is still low, at {{goals}} of {{shots}}.',
      timeouts: {
        headline: 'Timeouts pull down your pressure score',
        explanation:
          'Time ran out on {{timedOut}} of your {{shots}} pressure shots. Without timeouts, this would not count as a drop. If you train alone, try a longer timer.',
      },
      keeper: {
        headline: 'Keeper days pull down your pressure score',
        explanation:
          'You score {{accuracy}}% under pressure and {{usual}}% without it, but you face a keeper more often under pressure. That could explain the gap.',
      },
      emptyGoal: {
        headline: 'Empty-goal days pull down your pressure score',
        explanation:
          'You score {{accuracy}}% under pressure and {{usual}}% without it, but your pressure shots are more often at an empty goal, where only the right zone counts. That could explain the gap.',
      },
      followUp: {
        title: 'Scoring under pressure',
        inSession: 'Under pressure: {{hits}} of {{shots}} this session',
        why: 'You are working on scoring under pressure.',
        needs_one: '{{count}} more pressure shot will tell.',
        needs_other: '{{count}} more pressure shots will tell.',
      },
    },

    declining_form: {
      title: 'Declining form',
      headline: 'Your form has dipped',
      evidence: '{{accuracy}}% in the last 7 days, down from {{usual}}%',
      because: 'you scored {{goals}} of {{shots}} in the last 7 days',
      explanation:
        'You scored {{goals}} of {{shots}} in the last 7 days, and {{usualGoals}} of {{usualShots}} in the 7 days before.',
      meter: 'Last 7 days',
      usualMeter: 'Week before',
      drillShots_one: 'One of the recent shots was in a drill, which can be harder than free play.',
      drillShots_other:
        '{{count}} of the recent shots were in drills, which can be harder than free play.',
      timeouts: {
        headline: 'Timeouts pulled down your last 7 days',
        explanation:
          'Time ran out on {{timedOut}} of your {{shots}} shots in the last 7 days. Without timeouts, this would not count as a dip. If you train alone, try a longer timer.',
      },
      keeper: {
        headline: 'Keeper days pulled down your last 7 days',
        explanation:
          'You scored {{accuracy}}% in the last 7 days, down from {{usual}}%, but you faced a keeper more often. That could explain the dip.',
      },
      emptyGoal: {
        headline: 'Empty-goal days pulled down your last 7 days',
        explanation:
          'You scored {{accuracy}}% in the last 7 days, down from {{usual}}%, but you shot more often at an empty goal, where only the right zone counts. That could explain the dip.',
      },
      followUp: {
        title: 'Getting your form back',
        inSession: 'Your form: {{hits}} of {{shots}} this session',
        why: 'You are working on getting your form back.',
        needs_one: '{{count}} more shot will tell.',
        needs_other: '{{count}} more shots will tell.',
      },
    },
  },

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

  advice: {
    recommended: 'Recommended drill',
    forGoal: 'for your goal: {{goal}}',
    startDrill: 'Start drill',
  },
};

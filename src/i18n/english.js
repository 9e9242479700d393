export default {
  appName: 'Penalty Kick Training',

  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    save: 'Save',
    delete: 'Delete',
    retry: 'Retry',
    discard: 'Discard',
    undo: 'Undo',
    saving: 'Saving',
    about: 'About: {{title}}',
    option: '{{title}}: {{label}}',
    optionChosen: '{{title}}: {{label}}, selected',
    none: '–',
    dot: ' · ',
    percent: '{{value}}%',
    fraction: '{{part}}/{{whole}}',
    scored: '{{goals}} of {{shots}} scored',
    noShots: 'no shots',
    shots_one: '{{count}} shot',
    shots_other: '{{count}} shots',
    goals_one: '{{count}} goal',
    goals_other: '{{count}} goals',
  },

  calendar: {
    initials: { 0: 'M', 1: 'T', 2: 'W', 3: 'T', 4: 'F', 5: 'S', 6: 'S' },
    previous: 'Previous month',
    next: 'Next month',
    choose: 'Go to a month',
    day: {
      rest: '{{date}}: no shots',
      trained_one: '{{date}}: {{count}} shot',
      trained_other: '{{date}}: {{count}} shots',
      onTarget: '{{date}}: {{count}} shots, daily goal met',
    },
  },

  zone: {
    group: 'Where you aimed',
    full: 'Zone {{zone}}, {{place}}',
    none: 'no zone',
    place: {
      1: 'top left',
      2: 'top center',
      3: 'top right',
      4: 'mid left',
      5: 'mid center',
      6: 'mid right',
      7: 'low left',
      8: 'low center',
      9: 'low right',
    },
    // At the start of a line.
    name: {
      1: 'Top left',
      2: 'Top center',
      3: 'Top right',
      4: 'Mid left',
      5: 'Mid center',
      6: 'Mid right',
      7: 'Low left',
      8: 'Low center',
      9: 'Low right',
    },
  },
  band: { left: 'Left', center: 'Center', right: 'Right', high: 'High', mid: 'Mid', low: 'Low' },
  way: { left: 'left', center: 'down the middle', right: 'right' },
  outcome: {
    group: 'Outcome',
    goal: 'Goal',
    saved: 'Saved',
    wrongZone: 'Wrong zone',
    miss: 'Miss',
    timedOut: 'Timed out',
    kick: '{{result}}, {{place}}',
  },
  totals: {
    shots_one: 'shot',
    shots_other: 'shots',
    goals_one: 'goal',
    goals_other: 'goals',
    accuracy: 'accuracy',
    outOf: '{{shots}} / {{outOf}}',
  },

  notice: {
    shotLogged: 'Logged: {{kick}}',
    shotCorrected: 'Changed to: {{kick}}',
    timedOut: 'Time ran out: logged as a miss',
    shotUndone: 'Last shot undone',
    shotEdited: 'Shot updated',
    shotAdded: 'Kick added',
    shotDeleted: 'Shot deleted',
    shotRestored: 'Shot put back',
    sessionMoved: 'Session moved',
    sessionDeleted: 'Session deleted',
    unlocked_one: 'Milestone unlocked: {{name}}',
    unlocked_other: 'Milestones unlocked: {{name}} and {{others}} more',
    shotFailed: "Couldn't save shot — try again",
    changeFailed: "Couldn't save that change — try again",
    stalled: "Not saved yet: storage isn't answering",
    cause: {
      full: 'Storage is full. Free some space or delete old sessions.',
      conflict: 'Your log was changed in another window. Reload this one.',
      unreadable: 'Storage is not answering. Restart the app.',
    },
  },

  loading: {
    label: 'Opening your shot log',
    slow: 'Still opening your shot log. Nothing is lost; if this goes on, restart the app.',
  },
  loadError: {
    unreadable: {
      title: "Couldn't read your shot log",
      text: 'Storage did not answer. Your log has not been touched. Retry, or close the app fully and open it again.',
    },
    damaged: {
      title: "Couldn't read part of your shot log",
      text: 'It may be damaged, or storage may be busy. Nothing has been touched. Retry, or carry on with the rest.',
    },
    newer: {
      title: 'Your shot log is from a newer version',
      text: 'Update the app to open it. It has not been touched.',
    },
    shots: {
      exactly_one: '{{count}} shot is missing.',
      exactly_other: '{{count}} shots are missing.',
      upTo: 'Up to {{count}} shots are missing.',
      some: 'Some shots are missing, and the app cannot tell how many.',
    },
    dates: {
      on: 'The date is {{first}}.',
      between: 'The dates are {{first}} to {{last}}.',
      from: 'The dates are {{first}} or later.',
      until: 'The dates are {{last}} or earlier.',
    },
    records:
      'Your settings, lesson marks and milestones are missing, and so may be the shots of a session that was still open. You will be asked for your settings again, and milestones will be worked out from your shots.',
    details: 'No shots are missing, but some sessions have lost the name of their drill.',
    carryOn: 'Carry on with the rest',
    carryOnText:
      'The missing part stays on this device. The app tries it at every start, and brings it back if it reads.',
    confirm: 'Carry on',
  },
  crash: {
    title: 'Something went wrong',
    text: 'This screen could not be shown. Every shot that you logged is safe.',
    action: 'Back to Home',
  },

  profile: {
    foot: {
      name: 'Dominant foot',
      left: { title: 'Left', description: 'Your natural side is the right of the goal' },
      right: { title: 'Right', description: 'Your natural side is the left of the goal' },
      both: { title: 'Both', description: 'You take penalties with either foot' },
    },
    level: {
      name: 'Experience',
      beginner: { title: 'Beginner', description: 'Learning to strike the ball cleanly' },
      intermediate: { title: 'Intermediate', description: 'Can pick a side and hit it' },
      advanced: { title: 'Advanced', description: 'Takes penalties in matches' },
    },
    goal: {
      name: 'Training goal',
      accuracy: { title: 'Accuracy', description: 'Hit the spot you choose' },
      placement: { title: 'Power placement', description: 'Add pace and keep control' },
      composure: { title: 'Composure', description: 'Stay calm when it counts' },
      consistency: { title: 'Consistency', description: 'The same kick every time' },
    },
    dailyTarget: {
      name: 'Daily target',
      label: 'Shots a day',
      value: '{{value}} shots',
      hint: 'From {{min}} to {{max}}.',
    },
    pressureSeconds: {
      name: 'Pressure timer',
      label: 'Seconds for each shot',
      value: '{{value}} s',
      hint: 'From {{min}} to {{max}}. If you train alone, 10–15\u00a0s suits better: it leaves time to walk back.',
    },
    outOfRange: 'Enter a whole number from {{min}} to {{max}}.',
  },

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

  home: {
    ring: '{{shots}} of {{dailyTarget}} shots today',
    ofTarget: 'of {{dailyTarget}}',
    toTake: '{{count}} shots to take today',
    toGo_one: '{{count}} more shot today',
    toGo_other: '{{count}} more shots today',
    goalMet: 'Goal met: done for today',
    noneToday: 'None taken yet',
    soFar_one: '{{count}} goal so far · {{accuracy}}%',
    soFar_other: '{{count}} goals so far · {{accuracy}}%',
    scored_one: '{{count}} goal · {{accuracy}}%',
    scored_other: '{{count}} goals · {{accuracy}}%',
    streak: '{{weeks}}-week streak',
    streakLabel_one: '{{title}}. You have trained on {{count}} day this week. {{outlook}}',
    streakLabel_other: '{{title}}. You have trained on {{count}} days this week. {{outlook}}',
    week: {
      counted: '{{count}} days: this week counts',
      keeps_one: '{{count}} more day keeps it going',
      keeps_other: '{{count}} more days keep it going',
      starts_one: '{{count}} more day this week starts one',
      starts_other: '{{count}} more days this week start one',
      outOfReach: 'Train {{count}} days next week to start a new one',
    },
    empty: 'No shots yet — start your first session.',
    stillOpen: 'Still open',
    openSince: 'Still open from {{date}}',
  },

  openSession: {
    title: 'A session is still open',
    text_one: '"{{title}}" has {{count}} shot. Ending it keeps that shot.',
    text_other: '"{{title}}" has {{count}} shots. Ending it keeps them.',
    resume: 'Resume',
    replace: 'End it and start new',
  },

  unsaved: {
    title_one: '{{count}} shot is not saved',
    title_other: '{{count}} shots are not saved',
    text_one: 'Storage would not take it. Try again, or end this session without it.',
    text_other: 'Storage would not take them. Try again, or end this session without them.',
    goOn_one: 'End without it',
    goOn_other: 'End without them',
  },

  session: {
    free: 'Free session',
    pressure: 'Pressure session',
    unknownDrill: 'Drill session',
    end: 'End',
    undo: 'Undo last',
    noShots: 'No shots yet',
    tapToChange: 'Tap a kick above to change it',
    kick: 'Kick {{number}}: {{kick}}',
    waitingKick: 'Kick {{number}}: {{kick}}, waiting to be stored',
    unsaved_zero: 'Not saved: {{kick}}',
    unsaved_one: 'Not saved: {{kick}}. {{count}} more shot is waiting.',
    unsaved_other: 'Not saved: {{kick}}. {{count}} more shots are waiting.',
    pickZone: 'Where did you aim?',
    pickOutcome: '{{place}}. What happened?',
    pickOutcomeEmpty: '{{place}}. Did it go there?',
    zoneFirst: 'Pick a zone first',
    emptyGoal: {
      goal: 'where you aimed',
      goalIn: 'in {{place}}',
      saved: 'in the net',
      miss: 'wide or over',
    },
    beforeReady: 'Pick a zone, then tap Ready',
    timer: 'Timer',
    ready: 'Ready',
    readyFor: 'Ready · {{seconds}} s',
    breathe: 'Breathe, look at your spot, strike',
    secondsLeft_one: '{{count}} second left',
    secondsLeft_other: '{{count}} seconds left',
    timedOut: 'Timed out. Did you kick in time?',
    fixKick: 'fix kick {{number}}',
    target: '{{place}} · zone {{zone}}',
    nextTarget: 'Next target: {{target}}',
    then: { 0: 'the last kick', 1: 'then {{first}}', 2: 'then {{first}}, {{second}}' },
    phase_one: 'Kick {{from}} · {{label}}',
    phase_other: 'Kicks {{from}} to {{to}} · {{label}}',
    drillComplete: 'Drill complete',
    finish: 'Finish',
    keepGoing: 'Keep going',
  },

  keeperSwitch: {
    group: 'Who is in goal',
    on: 'Keeper',
    off: 'Empty goal',
    toKeeper: {
      title: 'Switch to a keeper?',
      text_one:
        'This session has {{count}} shot at an empty goal. If there was a keeper for it too, change it. If not, start a new session.',
      text_other:
        'This session has {{count}} shots at an empty goal. If there was a keeper for them too, change them all. If not, start a new session.',
    },
    toEmpty: {
      title: 'Switch to an empty goal?',
      text_one:
        'This session has {{count}} shot against a keeper. If the goal was empty for it too, change it. If not, start a new session.',
      text_other:
        'This session has {{count}} shots against a keeper. If the goal was empty for them too, change them all. If not, start a new session.',
    },
    changeAll_one: 'Change it',
    changeAll_other: 'Change them all',
    startNew: 'Start a new session',
  },

  summary: {
    title: 'Session summary',
    done: 'Done',
    keeper: 'with a keeper',
    emptyGoal: 'empty goal',
    minutes: '{{minutes}} min',
    timedOut_one: '{{count}} shot timed out, and counts as a miss.',
    timedOut_other: '{{count}} shots timed out, and count as misses.',
    unzoned_one: '{{count}} shot had no zone, so it is not on the map.',
    unzoned_other: '{{count}} shots had no zone, so they are not on the map.',
    best: 'Your best at this drill.',
    lastTime: {
      same: 'Last time: {{goals}} of {{shots}}.',
      keeper: 'Last time, with a keeper: {{goals}} of {{shots}}.',
      empty: 'Last time, at an empty goal: {{goals}} of {{shots}}.',
    },
    goalMet: 'Daily goal met',
    shotsToday: '{{shots}} shots today',
    shotsThatDay: '{{shots}} shots that day',
    milestones_one: 'New milestone',
    milestones_other: 'New milestones',
  },

  // From here to `trend`, words between ** are shown in bold.
  stats: {
    title: 'Stats',
    period: { title: 'Period', 7: '7 days', 30: '30 days', all: 'All time' },
    mode: { title: 'Mode', all: 'All shots', normal: 'Normal', pressure: 'Pressure' },
    against: { title: 'Against', all: 'Both', keeper: 'Keeper', empty: 'Empty goal' },
    noShots: {
      title: 'No shots yet',
      text: 'Start a session from Home. Your stats show from the first shot.',
    },
    noMatch: {
      title: 'No shots match these filters',
      text: 'Try a longer period, or another kind of shot.',
    },
    drill: 'Drill: {{title}}',
    cause: {
      saves: 'Most of the ones you lose there are saved.',
      wrongZone: 'Most of the ones you lose there go in the wrong zone.',
      misses: 'Most of the ones you lose there miss the goal.',
      timeouts: 'Most of the ones you lose there run out of time.',
    },
  },

  heatmap: {
    title: 'Accuracy by zone',
    cell_one: '{{title}}: {{accuracy}}%, {{count}} shot',
    cell_other: '{{title}}: {{accuracy}}%, {{count}} shots',
    empty: '{{title}}: no shots',
    attempts: '({{shots}})',
    legend: 'Shots in brackets · pale: under {{shots}}',
    help: 'Each box shows how many of your shots at that zone were goals, out of every 100. The number in brackets is how many you took.\n\nGreen is good and orange needs work. A pale box has fewer than {{needed}} shots, which is too few to judge. A grey box has none.\n\nA zone is where you aimed, as you face the goal. So a shot that goes wide counts against the zone that you aimed at.',
    ranked:
      '**Best: {{best}}.** Weakest: {{weakest}}. Only zones with {{needed}} shots or more count.',
    noneJudged: 'It is too soon to name a best zone. A zone needs {{needed}} shots first.',
    oneJudged: 'It is too soon to compare zones. Only {{only}} has {{needed}} shots or more.',
    allEqual: 'You score the same in every zone that has {{needed}} shots or more.',
  },

  spread: {
    title: 'Direction and height',
    help: 'A longer bar means that more of your shots went that way. Its colours show how they ended. Tap a bar to see its three zones.\n\nLeft and right are as you face the goal. Your natural side is across your body, so it is the left for a right foot. The other one is your open side.\n\nYou do not need three equal bars: good takers use the center least. A few shots can look like a habit just by luck, so we only say that you lean one way, or that something costs you, when luck is very unlikely.\n\nThe shares are rounded so that three of them add up to 100%.',
    leanWay: { left: 'left', center: 'to the center', right: 'right' },
    habit: {
      tooFew: '**It is too soon to see a habit.** Take some more shots.',
      noLean: '**No clear lean** in these {{shots}} shots.',
      lean: '**You lean {{way}}:** {{hits}} of {{shots}} shots went there.',
      predictableButMaybeLuck:
        '**{{lastHits}} of your last {{lastShots}} went {{lastWay}},** though that could still be luck.',
      noLeanButPredictableLately:
        '**No clear lean in this chart,** but {{lastHits}} of your last {{lastShots}} went {{lastWay}}.',
      leanButOtherWayLately:
        '**You lean {{way}} in this chart,** with {{hits}} of {{shots}} shots, but {{lastHits}} of your last {{lastShots}} went {{lastWay}}.',
      leanButMixedLately:
        '**You lean {{way}} in this chart,** with {{hits}} of {{shots}} shots, but your last {{lastShots}} are mixed enough.',
      leanButNotPredictable:
        '**You lean {{way}}:** {{hits}} of {{shots}} shots went there, though not enough to make you easy to guess.',
    },
    leanAccuracy: 'You score {{accuracy}}% there and {{elsewhere}}% elsewhere.',
    cost: {
      left: '**Going left costs you:** you score {{accuracy}}% there and {{elsewhere}}% elsewhere.',
      center:
        '**The center costs you:** you score {{accuracy}}% there and {{elsewhere}}% elsewhere.',
      right:
        '**Going right costs you:** you score {{accuracy}}% there and {{elsewhere}}% elsewhere.',
      high: '**High shots cost you:** you score {{accuracy}}% there and {{elsewhere}}% lower down.',
      mid: '**Mid-height shots cost you:** you score {{accuracy}}% there and {{elsewhere}}% at other heights.',
      low: '**Low shots cost you:** you score {{accuracy}}% there and {{elsewhere}}% higher up.',
    },
    ofShots: 'of shots',
    otherShare: 'vs {{share}}% of shots',
    scored: '{{accuracy}}% scored',
    side: { natural: 'natural side', open: 'open side' },
    savedPart: { keeper: 'Saved', empty: 'Wrong zone', both: 'Saved or wrong zone' },
    barLabel: {
      keeper:
        '{{name}}: {{attempts}}, {{share}}% of attempts, {{goals}}, {{saved}} saved, {{missed}} missed',
      empty:
        '{{name}}: {{attempts}}, {{share}}% of attempts, {{goals}}, {{saved}} wrong zone, {{missed}} missed',
      both: '{{name}}: {{attempts}}, {{share}}% of attempts, {{goals}}, {{saved}} saved or wrong zone, {{missed}} missed',
    },
    compare: {
      title: 'Compare with',
      before: 'Before',
      pressure: 'Pressure',
      worldCup: 'World Cup',
    },
    outline: {
      before: 'The {{days}} days before',
      pressure: 'Pressure shots',
      normal: 'Normal shots',
      worldCup: 'World Cup takers',
    },
    obstacle: {
      noPeriod: 'Pick 7 days or 30 days at the top. Then you can compare with the days before.',
      all: 'To compare, this chart needs {{needed}} shots. It has {{shots}}.',
      normal: 'To compare, this chart needs {{needed}} normal shots. It has {{shots}}.',
      pressure: 'To compare, this chart needs {{needed}} pressure shots. It has {{shots}}.',
      before:
        'To compare, this chart needs {{needed}} shots from the {{days}} days before. It has {{shots}}.',
    },
    normalOnly: 'For this comparison, the bars show only your normal shots.',
    credit:
      'These are 279 World Cup shoot-out kicks from 1982 to 2018, collected by Pablo López Landeros.',
    credit_left:
      'These are 279 World Cup shoot-out kicks from 1982 to 2018, collected by Pablo López Landeros. Their natural side is shown on yours.',
    unzoned_one: '{{count}} shot had no zone, so it is in no bar.',
    unzoned_other: '{{count}} shots had no zone, so they are in no bar.',
    onlyUnzoned:
      'None of these shots has a zone. Pick one before the countdown ends, or add it in History.',
    onlyDrills: 'All of these shots were in drills. Take a free session to see your own habits.',
    freeOnly: 'Leave out drill shots',
    freeOnlyWhy: 'A drill tells you where to aim, so only your other shots show a habit.',
  },

  barDetail: {
    title: '{{band}}: {{goals}} of {{shots}} scored',
    emptyTitle: '{{band}}: no shots',
    range: 'Over many shots, you would likely score {{low}}% to {{high}}% here.',
    zoneScore: '{{goals}} of {{shots}}',
    other: {
      before:
        'In the {{days}} days before, {{share}}% of your shots went here, and you scored {{accuracy}}%.',
      pressure: 'Under pressure, {{share}}% of your shots go here, and you score {{accuracy}}%.',
      normal: 'Without pressure, {{share}}% of your shots go here, and you score {{accuracy}}%.',
      worldCup: 'World Cup takers put {{share}}% of their shots here, and scored {{accuracy}}%.',
    },
    otherEmpty: {
      before: 'In the {{days}} days before, none of your shots went here.',
      pressure: 'Under pressure, none of your shots go here.',
      normal: 'Without pressure, none of your shots go here.',
    },
    noShots: 'Aim here a few times to see how you do.',
    noneJudged: 'No zone here has {{needed}} shots yet, so it is too soon to pick a drill.',
    nothingLost: 'Every shot here was a goal. There is nothing to fix.',
    nothingLost_skipsZones:
      'The zones where you lost a goal have under {{needed}} shots, so it is too soon to pick a drill.',
    losingZone: 'Of these three zones, you lose the most goals at {{place}}.',
    losingZone_skipsZones:
      'Of the zones here with {{needed}} shots or more, you lose the most goals at {{place}}.',
    weak_zone: 'Your insights show that {{place}} is a weak zone.',
    weak_zone_filtered:
      'Your insights, which ignore the filters, show that {{place}} is a weak zone.',
    predictable:
      'You keep going {{way}}: {{hits}} of your last {{shots}}. This drill uses the rest of the goal.',
  },

  keeper: {
    title: 'What a keeper sees',
    title_empty: 'Your latest shots',
    help: 'These are your last {{memory}} shots, with the oldest on the left. The solid dots went the way that you go most.\n\nA keeper who had watched them would pick that way. Once there are 20 shots, you are easy to guess if more than 6 in every 10 go the same way.\n\nThe filters do not change this, and drill shots count. A shot with no zone leaves a gap.',
    help_empty:
      'These are your last {{memory}} shots, with the oldest on the left. The solid dots went the way that you go most.\n\nIt is good to be able to use both sides. Once there are 20 shots, you are easy to guess if more than 6 in every 10 go the same way.\n\nThe filters do not change this, and drill shots count. A shot with no zone leaves a gap.',
    order: 'Your last shots, oldest first: {{order}}',
    predictable: '**You are easy to guess:** {{hits}} of your last {{shots}} went {{way}}.',
    mixed: '**Mixed enough:** no more than {{hits}} of your last {{shots}} went the same way.',
    tooFew_one: 'Take {{count}} more shot to see if you are easy to guess.',
    tooFew_other: 'Take {{count}} more shots to see if you are easy to guess.',
    fewZones: '{{hits}} of your last {{shots}} went {{way}}, and {{unzoned}} had no zone.',
    noZones: 'Your latest shots have no zone, so there is nothing to show yet.',
  },

  trend: {
    title: 'Daily accuracy',
    groupedTitle: 'Accuracy over time',
    help: 'Each dot is a day that you trained. A bigger dot had more shots, so you can trust it more. A rest day has no dot.\n\nOne day can be lucky or unlucky. The thick line adds up your last five dots, so it shows which way you are really going.\n\nTap the chart, drag across it or use the arrows to pick a dot. After more than 60 days of training, each dot covers a week or more.',
    point: '{{date}}: {{accuracy}}%',
    span: '{{first}} to {{last}}',
    outline: 'First, {{first}}. Latest, {{last}}. Highest, {{highest}}. Lowest, {{lowest}}.',
    announced: '{{headline}}. {{score}}.',
    openDay: 'see that day',
    openDays: 'see History',
    previous: 'Earlier',
    next: 'Later',
    dot: 'A day (bigger: more shots)',
    groupedDot_one: 'A week (bigger: more shots)',
    groupedDot_other: '{{count}} weeks (bigger: more shots)',
    average: 'Last five days trained',
    groupedAverage: 'Last five dots together',
    grouped_one: 'There are too many days to draw, so each dot covers a week.',
    grouped_other: 'There are too many days to draw, so each dot covers {{count}} weeks.',
    oneDay: 'There is one day here. A second day starts the line.',
    strays_one: 'One day is too far from the rest to draw. The arrows still reach it.',
    strays_other: '{{count}} days are too far from the rest to draw. The arrows still reach them.',
  },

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

  milestones: {
    title: 'Milestones',
    unlocked: 'Unlocked {{date}}',
    progress: '{{reached}} of {{needed}}',
    names: {
      first_shot: 'First shot',
      shots_100: '100 shots',
      shots_500: '500 shots',
      shots_1000: '1000 shots',
      goal_run_10: 'First 10-goal run',
      daily_goal_7: 'Daily goal met 7 times',
      streak_4: '4-week streak',
      all_zones: 'All 9 zones scored',
      pressure_goals_10: '10 pressure goals',
      all_lessons: 'All lessons read',
    },
  },

  history: {
    title: 'History',
    add: 'Add a session on an earlier day',
    daysTrained_zero: 'No days trained',
    daysTrained_one: '{{count}} day trained · solid green: daily goal met',
    daysTrained_other: '{{count}} days trained · solid green: daily goal met',
    empty: {
      ever: {
        title: 'No sessions yet',
        text: 'Start one from Home, or tap + to log one that you have already played.',
      },
      month: {
        title: 'No sessions in this month',
        text: 'Tap + to log one, or pick another month.',
      },
      day: {
        title: 'No sessions on this day',
        text: 'Tap + to log one, or tap the day again to see the others.',
      },
    },
    futureTitle_one: '{{count}} shot is dated in the future',
    futureTitle_other: '{{count}} shots are dated in the future',
    future: "The phone's clock was probably wrong. Open the session and move it to the right day.",
    day: '{{date}}',
    futureDay: '{{date}} · in the future',
    between: '{{first}} to {{last}}',
    score: '{{goals}} of {{shots}}',
    keeper: 'keeper',
    emptyGoal: 'empty goal',
    open: 'still open',
    kickNumber: 'Kick {{number}}',
    countsAsMiss: 'counts as a miss',
    addKick: 'Add a kick',
    move: 'Change day',
    deleteSession: 'Delete session',
    deleteTitle: 'Delete this session?',
    deleteText_one: 'Its shot leaves your history and stats for good. Milestones stay unlocked.',
    deleteText_other:
      'Its {{count}} shots leave your history and stats for good. Milestones stay unlocked.',
  },

  dayPicker: {
    pick: 'Pick a day',
    add: {
      title: 'Add a session',
      text: 'Which day did you take the kicks?',
      confirm: 'Log kicks for {{date}}',
    },
    move: {
      title: 'Change day',
      text: 'All the shots of this session will count on the day that you pick.',
      confirm: 'Move to {{date}}',
    },
  },

  shot: {
    title: 'Kick {{number}} of {{count}}',
    question: 'Where did you aim, and what happened?',
    timedOut: 'This kick timed out. If you kicked in time, tap what happened.',
    delete: 'Delete shot',
    keepChanges: 'Save your change?',
    keepKick: 'Save this kick?',
  },

  settings: {
    title: 'Settings',
    groups: { profile: 'Profile', training: 'Training', data: 'Your data' },
    about: {
      foot: 'Sets your natural side',
      level: 'Picks drills that suit you',
      goal: 'Picks your next drill',
      dailyTarget: 'A change applies from today',
      pressureSeconds: 'Training alone? 10–15\u00a0s suits better',
      analytics: 'Shares counts of finished sessions and milestones. Never zones, times or ids.',
      reset: 'Erases everything on this device',
    },
    analytics: 'Usage analytics',
    reset: 'Reset all data',
    resetText:
      'This erases your profile, sessions, shots, insights and milestones. There is no backup, so it cannot be undone.',
    resetLabel: 'Type {{word}} to confirm',
    resetConfirm: 'Erase everything',
  },
};

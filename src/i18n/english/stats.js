export default {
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

  penalty: {
    title: 'Your penalty',
    row: 'Your penalty: {{place}}',
    second: 'Then {{place}}',
    noSecond: 'No second choice yet',
    onlyOn: {
      left: 'Next, build one on the right.',
      right: 'Next, build one on the left.',
    },
    scoredLately: '{{goals}} of {{shots}} lately',
    rate: 'In training with a keeper, about {{tenths}} in 10.',
    countdown:
      'In training with a keeper, about {{tenths}} in 10. Under the countdown, {{goals}} of {{shots}}.',
    countdownAnywhere:
      'In training with a keeper, about {{tenths}} in 10. Under the countdown, {{goals}} of {{shots}} overall.',
    atEmptyGoal: 'Your surest aim at an empty goal.',
    noRate: 'Your surest aim so far.',
    needsShots_one: 'Take {{count}} more shot to find your best place to aim.',
    needsShots_other: 'Take {{count}} more shots to find your best place to aim.',
    needsZone: 'No zone is ready yet. Pick one on the left or right, and practise it.',
    rehearse: 'Rehearse',
  },
};

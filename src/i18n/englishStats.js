export default {
  stats: {
    title: 'Stats',
    period: { title: 'Period', 7: '7 days', 30: '30 days', all: 'All' },
    mode: { title: 'Mode', all: 'All', normal: 'Normal', pressure: 'Pressure' },
    noShots: {
      title: 'No shots yet',
      text: 'Start a session from Home. Your stats show from the first shot.',
    },
    noMatch: {
      title: 'No shots match these filters',
      text: 'Try a longer period or another mode.',
    },
  },

  heatmap: {
    title: 'Accuracy by zone',
    help: 'Each cell is the share of your shots at that zone that went in, with the attempts in brackets. A stronger colour is better, and grey means no shots.\n\nA zone is where you aimed, so a shot that goes wide counts against it. A shot that timed out with no zone counts in the totals only.',
    cell_one: '{{title}}: {{accuracy}}%, {{count}} shot',
    cell_other: '{{title}}: {{accuracy}}%, {{count}} shots',
    empty: '{{title}}: no shots',
    attempts: '({{shots}})',
    legend: 'Shots in brackets · pale: under {{shots}}',
  },

  trend: {
    title: 'Daily accuracy',
    groupedTitle: 'Accuracy over time',
    help: 'One point for each day that you took shots, spaced by date. A rest day has no point.\n\nWith more than 60 such days, they are grouped into weeks. A day with few shots swings widely, so look at the run of points and not at one.',
    point: '{{date}}: {{accuracy}}%',
    outline: 'First, {{first}}. Latest, {{last}}. Highest, {{highest}}. Lowest, {{lowest}}.',
    grouped_one: 'Days are grouped: each point covers the week up to its date.',
    grouped_other: 'Days are grouped: each point covers the {{count}} weeks up to its date.',
    oneDay: 'One day so far. A second day starts the line.',
  },

  spread: {
    title: 'Direction and height',
    help: "A bar's length is its share of your shots, split into goals, saves and misses. Left and right are as you face the goal; your natural side is across your body.\n\nEqual thirds is not the ideal, since good takers mostly avoid the center. So a lean is claimed only when one side outnumbers the other (a binomial test), and a costly height only when it scores less than the other two (Fisher's exact test). Across all six bars, the chance of a false claim is at most 5%.\n\nThe likely range in a bar's detail is a 95% Wilson interval.",
    lean: {
      claim_left: 'You lean left:',
      claim_center: 'You lean to the center:',
      claim_right: 'You lean right:',
      proof: '{{hits}} of {{shots}} shots.',
    },
    costlyHeight: {
      claim_high: 'High shots cost you:',
      claim_mid: 'Mid-height shots cost you:',
      claim_low: 'Low shots cost you:',
      proof: '{{accuracy}}% scored, against {{elsewhere}}% at other heights.',
    },
    noLean: {
      claim: 'No clear lean',
      proof_one: 'in {{count}} shot.',
      proof_other: 'in {{count}} shots.',
    },
    side: { natural: 'natural side', open: 'open side' },
    scored: '{{accuracy}}% scored',
    barLabel:
      '{{band}}: {{shots}}, {{share}}% of attempts, {{goals}}, {{saved}} saved, {{missed}} missed',
    compare: { title: 'Compare', before: 'Before', pressure: 'Pressure', worldCup: 'World Cup' },
    against: {
      before: 'The {{days}} days before',
      pressure: 'Pressure shots',
      normal: 'Normal shots',
      worldCup: 'World Cup takers',
    },
    sides: {
      all: 'shots',
      normal: 'normal shots',
      pressure: 'pressure shots',
      before: 'shots in the period before',
    },
    obstacle: {
      noPeriod: '{{name}} needs a period of 7 or 30 days.',
      tooFew: '{{name}} needs {{needed}} {{side}}; you have {{shots}}.',
    },
    normalOnly: 'For this comparison the bars show normal shots only.',
    credit: 'World Cup: 279 shoot-out kicks, 1982–2018, compiled by Pablo López Landeros.',
    credit_left:
      'World Cup: 279 shoot-out kicks, 1982–2018, compiled by Pablo López Landeros. Mirrored, so that their natural side is on yours.',
    unzoned_one: '{{count}} shot had no zone and is in no bar.',
    unzoned_other: '{{count}} shots had no zone and are in no bar.',
    onlyUnzoned:
      'None of these shots has a zone. Pick one before the countdown ends, or add it in History.',
    onlyDrills: 'All of these shots were in drills. Take a free session to see your own habits.',
    tapHint: 'Tap a bar for its detail and a drill.',
    freeOnly: 'Leave out drill shots',
    freeOnlyWhy: 'A drill dictates the aim, so only free shots show a habit.',
  },

  barDetail: {
    score: '{{band}}: {{goals}} of {{shots}} scored',
    range: '(likely {{low}}–{{high}}%)',
    tooFew: 'Too few to judge.',
    lostTo: {
      saves: 'You lose these to saves ({{saved}}) more than to misses ({{missed}}).',
      misses: 'You lose these to misses ({{missed}}) more than to saves ({{saved}}).',
      both: 'You lose these to saves ({{saved}}) and misses ({{missed}}) alike.',
      nothing: 'None was saved or missed.',
    },
    zone: '{{band}} {{goals}}/{{shots}}',
    emptyZone: '{{band}} none',
    share: '{{outline}}: your share is {{gap}} their {{theirs}}%.',
    accuracy: 'Your accuracy is {{gap}} their {{theirs}}%.',
    noAccuracy: 'Accuracy needs shots on both sides.',
    level: 'level with',
    higher_one: '{{count}} point above',
    higher_other: '{{count}} points above',
    lower_one: '{{count}} point below',
    lower_other: '{{count}} points below',
    drill: 'Do drill: {{title}}',
  },

  keeper: {
    title: 'What a keeper sees',
    help: 'Your last 30 shots in order, by direction. The solid dots are those that a keeper would meet by always going your commonest way.\n\nIf that is more than 60% of at least 20 shots, you get a "Predictable direction" insight. A shot with no zone leaves a gap.',
    order: 'Your last shots, oldest first: {{order}}',
    move: {
      left: 'diving to your left',
      center: 'staying in the middle',
      right: 'diving to your right',
    },
    meets: 'A keeper {{move}} meets {{met}} of your last {{shots}} ({{share}}%).',
    over: 'That is over the {{limit}}% limit.',
    within: 'That is within the {{limit}}% limit.',
    needs_one: 'The {{limit}}% limit applies after {{count}} more shot.',
    needs_other: 'The {{limit}}% limit applies after {{count}} more shots.',
    noZones: 'None of your last shots has a zone, so a keeper has nothing to go on.',
    unfiltered: 'Oldest on the left. This ignores the filters and includes drill shots.',
  },
};

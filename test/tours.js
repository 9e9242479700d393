import { evenKicks, historyWith, kicks, session } from './histories';

// Every screen and dialog, by taps alone, so that a tour runs in any language and at any size.

const TIMEOUT = { zone: null, outcome: 'miss', timedOut: true };
const drillFor = (subjectId, drillId, shots, daysAgo) =>
  session(shots, { subjectId, drillId, daysAgo });

/** All four kinds of insight, a ladder, a follow-up, a note, and an open session with a timeout. */
export const TRAINED = historyWith([
  ...[30, 26, 22, 18].map((daysAgo) => session(evenKicks(20, 17), { daysAgo })),
  session(
    [...evenKicks(240, 220), ...kicks(1, 10, 7), ...kicks(2, 10, 5, 'saved'), ...kicks(3, 20, 2)],
    { daysAgo: 8 },
  ),
  drillFor('weak_zone-9', 'weak-low-right', evenKicks(18, 15), 7),
  drillFor(
    'weak_zone-3',
    'weak-top-right',
    [...kicks(3, 6, 1), ...kicks(5, 6, 4), ...kicks(7, 6, 5)],
    2,
  ),
  session([...kicks(3, 8, 1), ...kicks(7, 20, 12)], {
    daysAgo: 1,
    keeper: false,
    note: '18:30 ⚽',
  }),
  session([...kicks(7, 11, 3), TIMEOUT], { pressure: true, open: true }),
]);

const SHOOT_OUT = { open: true, pressure: true, drillId: 'composure-best-of-five' };

/** Each tour's history, and then its stops. A stop is the taps that lead to it from the last. */
export const TOURS = {
  'a new player': [
    null,
    [
      [],
      ['choice-right', 'next'],
      ['choice-beginner', 'next'],
      ['choice-accuracy', 'next'],
      ['finish'],
    ],
    [['go-stats'], ['back', 'go-insights'], ['back', 'go-history'], ['back', 'go-milestones']],
    [
      ['back', 'go-free', 'outcome-goal'],
      ['zone-4', 'outcome-goal'],
      ['end'],
      ['note'],
      ['cancel', 'done'],
    ],
  ],
  'stats and insights': [
    TRAINED,
    [
      [],
      ['go-stats'],
      ['spread-options'],
      ['compare-worldCup', 'bar-left'],
      ['bar-close', 'bar-mid'],
    ],
    [
      ['bar-close', 'spread-options', 'compare-before'],
      ['help'],
      ['cancel', 'stats-insights'],
      ['more'],
    ],
    [['toggle-hidden', 'help'], ['cancel', 'step-6'], ['drill-start'], ['confirm', 'zone-2']],
    [['outcome-goal', 'end'], ['done']],
  ],
  'the pad and History': [
    TRAINED,
    [
      ['go-resume'],
      ['zone-5'],
      ['ready'],
      ['undo', 'shot-count'],
      ['shot-row'],
      ['zone-2', 'back'],
    ],
    [['shot-discard', 'back', 'keeper-off'], ['cancel', 'back', 'go-history'], ['session-row']],
    [
      ['session-move'],
      ['back', 'shot-add'],
      ['back', 'session-delete'],
      ['confirm'],
      ['month-choose'],
    ],
    [['cancel', 'history-add']],
  ],
  'the end of a drill': [
    historyWith([session(evenKicks(14, 12), SHOOT_OUT)]),
    [
      ['go-resume'],
      ['ready'],
      ['outcome-goal'],
      ['drill-finish'],
      ['keeper-off'],
      ['finish-today'],
    ],
    [['zone-5'], ['outcome-saved']],
  ],
  'the rest': [
    TRAINED,
    [['go-drills'], ['drill-group-withFriend'], ['drill-row-friend-shoot-out'], ['drill-safety']],
    [
      ['back', 'back', 'drill-row-weak-mid-center'],
      ['back', 'back', 'go-lessons'],
      ['lesson-the-run-up'],
    ],
    [['back', 'back', 'go-milestones'], ['back', 'go-settings'], ['setting-goal']],
    [
      ['cancel', 'setting-pressureSeconds'],
      ['cancel', 'setting-language'],
      ['cancel', 'reset'],
    ],
  ],
};

/** Takes a tour, and calls `look(player, taps)` at each stop. */
export async function takeTour(launch, [history, ...legs], look, options) {
  const player = await launch(history, options);
  for (const taps of legs.flat()) {
    await player.tap(...taps);
    await look(player, taps);
  }
}

export const TOUR_CHECKS = Object.fromEntries(
  Object.entries(TOURS).map(([name, tour]) => [
    `a tour of ${name}`,
    (launch) => takeTour(launch, tour, (player) => player.counts('crash', 0)),
  ]),
);

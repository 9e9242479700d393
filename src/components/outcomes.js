// How a shot's result looks and reads, wherever it shows.

const LOOKS = {
  goal: { icon: 'check-bold', color: 'goalButton' },
  saved: { icon: 'hand-back-left', color: 'savedButton' },
  wrongZone: { icon: 'swap-horizontal-bold', color: 'savedButton' },
  miss: { icon: 'close-thick', color: 'missButton' },
  timedOut: { icon: 'timer-alert-outline', color: 'warning' },
};

/** { icon, color, name } for a kick, { outcome, timedOut }, in a session with or without a keeper. */
export function describeResult(t, { outcome, timedOut }, keeper) {
  const untimed = outcome === 'saved' && !keeper ? 'wrongZone' : outcome;
  const result = timedOut ? 'timedOut' : untimed;
  return { ...LOOKS[result], name: t(`outcome.${result}`) };
}

/** As in "Goal, low left". */
export const kickInWords = (t, kick, keeper) =>
  t('outcome.kick', {
    result: describeResult(t, kick, keeper).name,
    place: t(kick.zone === null ? 'zone.none' : `zone.place.${kick.zone}`),
  });

/** A whole percent, half up. Worked in integers, since 23 / 40 * 100 is just under 57.5. */
export function percent(part, whole) {
  return whole === 0 ? null : Math.floor((200 * part + whole) / (2 * whole));
}

export const accuracyOf = ({ goals, shots }) => percent(goals, shots);

/** Whole percents that add to 100, by largest remainder. All zero if the counts are. */
export function shares(counts) {
  const whole = counts.reduce((sum, count) => sum + count, 0);
  if (whole === 0) return counts.map(() => 0);
  const floors = counts.map((count) => Math.floor((100 * count) / whole));
  const spare = 100 - floors.reduce((sum, floor) => sum + floor, 0);
  const roundedUp = counts
    .map((count, index) => ({ index, remainder: (100 * count) % whole }))
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, spare)
    .map(({ index }) => index);
  return floors.map((floor, index) => floor + (roundedUp.includes(index) ? 1 : 0));
}

/** A score is { goals, shots }. */
export const withoutScore = (whole, part) => ({
  goals: whole.goals - part.goals,
  shots: whole.shots - part.shots,
});

export const SHOTS_TO_JUDGE = 5;

/** Whether a score has the attempts for anything to be said of it. */
export const canBeJudged = ({ shots }) => shots >= SHOTS_TO_JUDGE;

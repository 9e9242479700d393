// The steps that wait for storage, in order. Each has the `moment` of its tap, and is one of:
// - { type: 'log', zone, outcome, timedOut, responseMs }
// - { type: 'correct', shotId, zone, outcome }, the real result of a kick that timed out
// - { type: 'undo', shotId }
// The last two are for the kick before them, and have no `shotId` until that kick is stored.

const corrected = (kick, { zone, outcome }) => ({ ...kick, zone, outcome, timedOut: false });

function afterStep(kicks, step) {
  if (step.type === 'log') return [...kicks, step];
  const place = step.shotId ? kicks.findIndex(({ id }) => id === step.shotId) : kicks.length - 1;
  return step.type === 'undo'
    ? kicks.filter((_, index) => index !== place)
    : kicks.map((kick, index) => (index === place ? corrected(kick, step) : kick));
}

/** The stored `shots` as they will be once the queue is stored too. */
export const kicksAfter = (queue, shots) => queue.reduce(afterStep, shots);

/** Ties each step to its shot, so that it takes no other if the session is edited while it waits. */
export const withShotIds = (queue, shots) =>
  queue.map((step, index) =>
    step.type === 'log' || step.shotId
      ? step
      : { ...step, shotId: kicksAfter(queue.slice(0, index), shots).at(-1)?.id },
  );

/** The same changes with one step for each kick. Not for a queue whose first is being written. */
export const oneStepPerKick = (queue) =>
  queue.reduce((kept, step) => {
    const last = kept.at(-1);
    if (step.type === 'log' || !last || last.type === 'undo') return [...kept, step];
    if (last.type === 'correct') return [...kept.slice(0, -1), step];
    return afterStep(kept, step);
  }, []);

/** The steps that still have something to do: the editor may have done one's work. */
export const stillNeeded = (queue, shots) =>
  queue.filter(({ type, shotId }) => {
    const shot = shots.find(({ id }) => id === shotId);
    return type === 'log' || (type === 'undo' ? shot : shot?.timedOut);
  });

import { accuracyOf } from '../../coach';

// What the patterns that compare two scores have in common.

export const gapNumbers = ({ count, usual, lately }) => ({
  goals: count.goals,
  shots: count.shots,
  timedOut: count.timedOut,
  accuracy: accuracyOf(count),
  usual: accuracyOf(usual),
  usualGoals: usual.goals,
  usualShots: usual.shots,
  latelyGoals: lately?.goals,
  latelyShots: lately?.shots,
});

export function gapMeters({ strength, detail }, say, t) {
  const meter = (label, count, color) => {
    const percent = accuracyOf(count);
    return { label, percent, color, text: t('common.percent', { value: percent }) };
  };
  return strength === 'better'
    ? [
        meter(t('patterns.allTime'), detail.allTime, 'weak'),
        meter(t('patterns.lately'), detail.lately, 'good'),
      ]
    : [meter(say('meter'), detail.count, 'weak'), meter(say('usualMeter'), detail.usual, 'good')];
}

/** Stats opens on every shot, so recent numbers come with the ones that it shows. */
export function allTimeNote({ count, allTime }, say) {
  const { goals, shots } = allTime;
  return count.shots < shots && say('allTime', { goals, shots });
}

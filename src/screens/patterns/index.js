import { accuracyOf } from '../../coach';
import { measureRow } from '../parts';
import decliningForm from './decliningForm';
import predictable from './predictable';
import pressureDrop from './pressureDrop';
import weakZone from './weakZone';

// How each type of insight is put into words and pictures: see docs/extending.md.
const PATTERNS = {
  predictable,
  weak_zone: weakZone,
  pressure_drop: pressureDrop,
  declining_form: decliningForm,
};

const sayer = (t, type, values) => (key, more) =>
  t(`patterns.${type}.${key}`, { ...values, ...more });

/** All that a screen shows of an insight. `say(key)` reads from its part of the strings file. */
export function describeInsight(t, { type, detail }) {
  const pattern = PATTERNS[type];
  const say = sayer(t, type, { ...pattern.naming(t, detail.subject), ...pattern.numbers(detail) });
  const scoreRow = (key, score, color) =>
    measureRow(
      t,
      say(key),
      { hits: score.goals, shots: score.shots, percent: accuracyOf(score) },
      color,
    );
  return {
    say,
    ...pattern.picture(detail),
    meters: pattern.meters(detail, { t, say, scoreRow }),
    notes: [!detail.clear && say('luck'), ...pattern.notes(detail, say)].filter(Boolean),
  };
}

/** An insight's title from its id alone, for one that has gone. Null if its type is unknown. */
export function titleOfInsight(t, id) {
  const [type, subject] = id.split('-');
  return type in PATTERNS ? sayer(t, type, PATTERNS[type].naming(t, subject))('title') : null;
}

/** What a detector with no insight has seen so far. */
export function describeWatch(t, { type, seen }) {
  const { icon, watch } = PATTERNS[type];
  const say = sayer(t, type);
  return { icon, title: say('watching'), description: watch(seen, say, t) };
}

/** Progress is claimed only on enough attempts and a passed test, and never credited to a drill. */
export function progressSentence(t, { shotsNeeded, improving }, say) {
  if (improving) return t('progress.improving');
  return shotsNeeded > 0 ? say('progressNeeds', { count: shotsNeeded }) : t('progress.unproven');
}

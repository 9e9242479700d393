import { GOALS_TO_MOVE_UP, KICKS_A_STEP, accuracyOf, taskAtStep } from '../../coach';
import decliningForm from './decliningForm';
import predictable from './predictable';
import pressureDrop from './pressureDrop';
import weakZone, { namesOfZone } from './weakZone';

// How each type of insight is put into words and pictures: see docs/extending.md.
const PATTERNS = {
  predictable,
  weak_zone: weakZone,
  pressure_drop: pressureDrop,
  declining_form: decliningForm,
};

/** Gives `say(keys, values)`: the first of a type's strings that exists, with its subject named. */
export function speakerFor(t, { type, subject }, values) {
  const names = PATTERNS[type].names?.(t, subject);
  return (keys, more) =>
    t(
      [keys].flat().flatMap((key) => [`patterns.${type}.${key}`, `patterns.any.${key}`]),
      { ...values, ...names, ...more },
    );
}

/** What a ladder asks of the player at a step. `form` is 'advice', or 'task' to name the zone. */
export const describeStep = (t, form, ladder, zone = ladder.step) =>
  t(`ladder.${form}.${taskAtStep(ladder, zone)}`, {
    ...namesOfZone(t, zone),
    goals: GOALS_TO_MOVE_UP,
    shots: KICKS_A_STEP,
  });

/** All that any screen shows of an insight, so that they quote the same numbers. */
export function describeInsight(t, insight) {
  const { type, subject, strength, detail, ladder } = insight;
  const { count, usual, earlier, cause, isRecent } = detail;
  const isBetter = strength === 'better';
  const score = { goals: count.goals, shots: count.shots };
  const say = speakerFor(t, insight, {
    ...score,
    accuracy: accuracyOf(count),
    usual: usual && accuracyOf(usual),
    context: isRecent || isBetter ? 'recent' : undefined,
  });
  const kind = cause ?? strength;
  const isBuildingUp = Boolean(ladder) && ladder.step !== subject;
  const explanation = isBetter
    ? t('patterns.better', { ...score, earlierGoals: earlier.goals, earlierShots: earlier.shots })
    : say('explanation');

  function advise() {
    if (isBetter) return null;
    if (cause === 'timeouts') return t('patterns.longerTimer');
    return ladder ? describeStep(t, 'advice', ladder) : PATTERNS[type].diagnosis?.(detail, say);
  }

  return {
    title: say([`title.${kind}`, `headline.${kind}`]),
    headline: say(`headline.${kind}`),
    evidence: say('evidence'),
    explanation,
    why: isBetter ? explanation : say(isBuildingUp ? 'whyLower' : ['why', 'explanation']),
    reason: say(isBuildingUp ? 'reasonLower' : 'reason'),
    advice: advise() || null,
    picture: { ...PATTERNS[type].picture(subject), color: isBetter ? 'good' : 'weak' },
  };
}

/** All that any screen shows of a follow-up. */
export function describeFollowUp(t, followUp) {
  const { type, before, since, verdict, lean, cause, shotsNeeded, setAside } = followUp;
  const say = speakerFor(t, followUp);
  const meter = (name, { goals, shots }, color) => ({
    label: t(`followUp.${name}`),
    percent: accuracyOf({ goals, shots }),
    color,
    text: shots === 0 ? t('followUp.noneYet') : say('measure', { goals, shots }),
  });
  const outcome = verdict === 'unchanged' ? (cause ?? lean) : verdict;
  return {
    title: say('topic'),
    meters: [meter('before', before, 'savedBar'), meter('since', since, 'primary')],
    line: t(since.shots === 0 ? 'followUp.lineBefore' : 'followUp.line', { before, since }),
    verdict:
      verdict === 'tooEarly' ? say('tooEarly', { count: shotsNeeded }) : say(`verdict.${outcome}`),
    setAside: setAside && t(`followUp.setAside.${setAside.needs}`, setAside),
    isCheckedFreely: PATTERNS[type].isCheckedFreely,
  };
}

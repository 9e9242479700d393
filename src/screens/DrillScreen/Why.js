import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Heading, Inline, Note, Text } from '../../components';
import { selectProfile } from '../../redux';
import {
  StrengthBadge,
  describeInsight,
  describeLosses,
  joinSentences,
  speakerFor,
} from '../patterns';

function describeBar(t, subject, barCount) {
  const say = speakerFor(t, subject);
  const { goals, shots } = barCount;
  if (shots === 0) return say('noneFromStats');
  return joinSentences([say('fromStats', { goals, shots }), describeLosses(t, barCount)]);
}

/**
 * Why this player should do this drill. `subject` is what it is being done for, if anything, and
 * `insight` that subject's live insight. The numbers from a bar in Stats come before an insight's.
 */
export function Why({ drill, subject, insight, barCount }) {
  const { t } = useTranslation();
  const { goal, level } = useSelector(selectProfile);
  const isFromBar = Boolean(subject && barCount);

  function reasons() {
    if (isFromBar) return [describeBar(t, subject, barCount), drill.purpose];
    if (insight) return [describeInsight(t, insight).explanation, drill.purpose];
    if (subject) return [speakerFor(t, subject)('followUp.why'), drill.purpose];
    const suitsGoal = drill.goals.includes(goal) && drill.levels.includes(level);
    return [
      drill.purpose,
      suitsGoal && t('drill.suitsGoal', { goal: t(`profile.goal.${goal}.title`) }),
    ];
  }

  return (
    <Note testID="drill-why">
      <Inline spread wrap>
        <Heading variant="strong">{t('drill.why')}</Heading>
        {insight && !isFromBar && <StrengthBadge strength={insight.strength} />}
      </Inline>
      <Text>{joinSentences(reasons())}</Text>
    </Note>
  );
}

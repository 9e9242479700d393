import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Heading, Inline, Note, Text } from '../../components';
import { selectProfile } from '../../redux';
import { drillWords } from '../parts';
import {
  StrengthBadge,
  describeInsight,
  describeLosses,
  joinSentences,
  speakerFor,
} from '../patterns';

const describeBar = (t, subject, barCount) =>
  joinSentences([
    speakerFor(t, subject)('fromStats', { goals: barCount.goals, shots: barCount.shots }),
    describeLosses(t, barCount),
  ]);

/**
 * Why this player should do this drill. `subject` is what it is being done for, if anything, and
 * `insight` that subject's live insight. A bar in Stats may count other shots than the insight does,
 * and then its numbers are the ones that the player has just seen.
 */
export function Why({ drill, reason, ...props }) {
  const { subject, insight, barCount } = reason ?? props;
  const { t } = useTranslation();
  const { goal, level } = useSelector(selectProfile);
  const { purpose } = drillWords(t, drill.id);
  const isFromBar = Boolean(barCount) && barCount.shots !== insight?.detail.count.shots;

  function reasons() {
    if (isFromBar) return [describeBar(t, subject, barCount), purpose];
    if (insight) return [describeInsight(t, insight).explanation, purpose];
    if (subject) return [speakerFor(t, subject)('followUp.why'), purpose];
    const suitsGoal = drill.goals.includes(goal) && drill.levels.includes(level);
    return [purpose, suitsGoal && t('drill.suitsGoal', { goal: t(`profile.goal.${goal}.title`) })];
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

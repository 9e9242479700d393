import { useTranslation } from 'react-i18next';

import { stepTestedBy } from '../../coach';
import { Heading, Inline, Note, Stack, Text } from '../../components';
import { drillWords } from '../parts';
import {
  StrengthBadge,
  describeFollowUp,
  describeInsight,
  describeStep,
  speakerFor,
} from '../patterns';

function describeNumbers(t, { subject, insight, followUp, evidence }) {
  if (insight) return describeInsight(t, insight).why;
  if (followUp) return describeFollowUp(t, followUp).line;
  return evidence && speakerFor(t, subject)('fromStats', evidence);
}

/** Why this player should do this drill. `reason` is from useDrillReason(). */
export function Why({ drill, reason }) {
  const { t } = useTranslation();
  const { insight, needs } = reason;
  const numbers = describeNumbers(t, reason);
  const step = insight?.ladder && stepTestedBy(drill, insight.ladder);
  return (
    <Note testID="drill-why">
      <Inline spread wrap>
        <Heading variant="strong">{t('drill.why')}</Heading>
        {insight && <StrengthBadge strength={insight.strength} />}
      </Inline>
      <Stack>
        {numbers && <Text>{numbers}</Text>}
        <Text>
          {step ? describeStep(t, 'task', insight.ladder, step) : drillWords(t, drill.id).purpose}
        </Text>
        {needs && <Text color="warning">{t(`followUp.warning.${needs}`)}</Text>}
      </Stack>
    </Note>
  );
}

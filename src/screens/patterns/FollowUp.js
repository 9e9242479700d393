import { useTranslation } from 'react-i18next';

import { Meters, Stack, Text } from '../../components';
import { describeFollowUp } from './wording';

/**
 * Before, Since and the verdict. On a card that has its picture already, it is `brief`: small print
 * in place of meters. `renderVerdict(text)` lays the verdict out, if it is not to stand alone. Kicks
 * that were set aside are told of `afterSession`, and otherwise only while no others count.
 */
export function FollowUp({ followUp, insight, brief, afterSession, renderVerdict }) {
  const { t } = useTranslation();
  const { meters, line, verdict, setAside } = describeFollowUp(t, followUp);
  // Since covers more than the latest attempts, and must not argue with what they show.
  const isOverruled = insight?.strength === 'better' && followUp.verdict !== 'better';
  const said = isOverruled ? null : verdict;
  const print = brief ? { variant: 'detail', color: 'quiet' } : {};
  return (
    <Stack testID={`working-${followUp.id}`} gap={brief ? undefined : 's'}>
      {brief ? <Text {...print}>{line}</Text> : <Meters rows={meters} />}
      {renderVerdict ? renderVerdict(said) : said && <Text {...print}>{said}</Text>}
      {setAside && (afterSession || !brief || followUp.since.shots === 0) && (
        <Text {...print}>{setAside}</Text>
      )}
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';

import { Meters, Stack, Text } from '../../components';
import { describeFollowUp } from './wording';

/**
 * Before, Since and the verdict. On a card that has its picture already, it is `brief`: small print
 * in place of meters. `renderVerdict(text)` lays the verdict out, if it is not to stand alone.
 */
export function FollowUp({ followUp, insight, brief, renderVerdict }) {
  const { t } = useTranslation();
  const { meters, line, verdict, setAside } = describeFollowUp(t, followUp);
  // Since covers more than the latest attempts, and must not argue with what they show.
  const isOverruled = insight?.strength === 'better' && followUp.verdict !== 'better';
  const said = isOverruled ? null : verdict;
  const print = brief ? { variant: 'detail', color: 'quiet' } : {};
  return (
    <Stack testID={`working-${followUp.id}`} gap={brief ? undefined : 's'}>
      {brief ? <Text {...print}>{line}</Text> : <Meters rows={meters} />}
      {setAside && <Text {...print}>{setAside}</Text>}
      {renderVerdict ? renderVerdict(said) : said && <Text {...print}>{said}</Text>}
    </Stack>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Tile } from '../../components';
import { showDrillFor } from '../parts';
import { PictureRow } from './PictureRow';
import { PatternPicture } from './PatternPicture';
import { describeInsight } from './wording';

export function StrengthBadge({ strength }) {
  const { t } = useTranslation();
  return <Badge on={strength === 'clear'} label={t(`insights.strength.${strength}`)} />;
}

/** An insight in a line, which opens its drill. */
export function InsightRow({ insight, testID }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { picture, headline, evidence } = describeInsight(t, insight);
  return (
    <Tile flush>
      <PictureRow
        testID={testID}
        picture={<PatternPicture picture={picture} />}
        title={headline}
        description={evidence}
        badge={<StrengthBadge strength={insight.strength} />}
        onPress={() => showDrillFor(navigation, insight)}
      />
    </Tile>
  );
}

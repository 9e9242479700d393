import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { nameOfConditions } from '../../coach';
import { Tile } from '../../components';
import { selectHasDipInForm, selectProgress } from '../../redux';
import { PatternPicture, PictureRow } from '../patterns';

/** Says that the player is getting better, and otherwise shows nothing. */
export function ProgressRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verdict, quoted } = useSelector(selectProgress);
  const hasDip = useSelector(selectHasDipInForm);
  if (verdict !== 'up') return null;
  return (
    <Tile flush>
      <PictureRow
        testID="home-progress"
        picture={<PatternPicture picture={{ icon: 'trending-up', color: 'good' }} />}
        title={t(hasDip ? 'progress.besideDip.up' : 'progress.headline.up')}
        description={t(`progress.rise.${nameOfConditions(quoted.conditions)}`, {
          before: quoted.before.accuracy,
          after: quoted.after.accuracy,
        })}
        onPress={() => navigation.navigate('Insights')}
      />
    </Tile>
  );
}

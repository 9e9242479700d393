import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Tile } from '../../components';
import { selectPenalty } from '../../redux';
import { PenaltyPicture, PictureRow, namesOfZone } from '../patterns';

export function PenaltyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const penalty = useSelector(selectPenalty);
  if (!penalty.first) return null;
  const say = (key, choice) => choice && t(key, namesOfZone(t, choice.zone));
  return (
    <Tile flush>
      <PictureRow
        testID="home-penalty"
        picture={<PenaltyPicture penalty={penalty} />}
        title={say('penalty.row', penalty.first)}
        description={say('penalty.second', penalty.second) ?? t('penalty.noSecond')}
        onPress={() => navigation.navigate('Insights')}
      />
    </Tile>
  );
}

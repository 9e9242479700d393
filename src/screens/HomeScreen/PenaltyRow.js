import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../components';
import { joinFacts } from '../parts';
import { PenaltyPicture, PictureRow, namesOfZone } from '../patterns';

export function PenaltyRow({ penalty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { first, second } = penalty;
  const facts = [
    t('common.scored', { goals: first.goals, shots: first.shots }),
    second && t('penalty.rowSecond', namesOfZone(t, second.zone)),
  ];
  return (
    <Tile flush>
      <PictureRow
        testID="home-penalty"
        picture={<PenaltyPicture penalty={penalty} />}
        title={t('penalty.row', namesOfZone(t, first.zone))}
        description={joinFacts(t, facts)}
        onPress={() => navigation.navigate('Insights')}
      />
    </Tile>
  );
}

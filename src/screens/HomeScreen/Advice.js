import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Row, Tile } from '../../components';
import { selectRecommendation } from '../../redux';
import { useFreshInsights } from '../parts';

export function Advice() {
  const navigation = useNavigation();
  const { drill, insight } = useSelector(selectRecommendation);
  useFreshInsights();
  const open = () => navigation.navigate('Drill', { drillId: drill.id, subjectId: insight?.id });
  return (
    <Tile flush testID="recommended">
      <Row testID="go-drill" title={drill.title} onPress={open} />
    </Tile>
  );
}

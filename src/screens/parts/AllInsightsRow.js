import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Row, Tile } from '../../components';
import { selectInsights } from '../../redux';

export function AllInsightsRow({ testID }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile flush>
      <Row
        testID={testID}
        icon="lightbulb-on-outline"
        title={t('insights.all')}
        description={t('insights.count', { count: useSelector(selectInsights).length })}
        onPress={() => navigation.navigate('Insights')}
      />
    </Tile>
  );
}

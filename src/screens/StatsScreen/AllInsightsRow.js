import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row, Tile } from '../../components';

export function AllInsightsRow({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile flush>
      <Row
        testID="stats-insights"
        icon="lightbulb-on-outline"
        title={t('insights.all')}
        description={t('insights.count', { count })}
        onPress={() => navigation.navigate('Insights')}
      />
    </Tile>
  );
}

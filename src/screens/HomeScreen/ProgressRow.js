import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { nameOfConditions } from '../../coach';
import { Icon, Tile } from '../../components';
import { selectHasDipInForm, selectProgress } from '../../redux';
import { PictureRow } from '../patterns';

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
        picture={
          <View style={styles.picture}>
            <Icon name="trending-up" size={32} color="good" />
          </View>
        }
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

// As wide as the small goals of the rows beneath it.
const styles = StyleSheet.create({ picture: { width: 76, alignItems: 'center' } });

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Row, Text, Tile } from '../../components';
import { selectRecommendation, selectShotsLeftToday } from '../../redux';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { drillWords, useSessionStart } from '../parts';

/** The whole row is the button, so that a screen reader says how many shots it starts. */
function FinishToday({ count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { start, dialog } = useSessionStart();
  const action = (
    <View style={styles.action}>
      <Text variant="button" color="primary" tight>
        {t('summary.takeThem', { count })}
      </Text>
    </View>
  );
  return (
    <Tile flush>
      <Row
        testID="finish-today"
        title={t('summary.shotsLeft', { count })}
        trailing={action}
        onPress={() => start({})}
      />
      {dialog}
    </Tile>
  );
}

/** The rest of today's shots, or once they are taken the drill for next time, unless it `isBrief`. */
export function NextStep({ wasToday, isBrief }) {
  const { t } = useTranslation();
  const shotsLeft = useSelector(selectShotsLeftToday);
  const { drill } = useSelector(selectRecommendation);
  if (wasToday && shotsLeft > 0) return <FinishToday count={shotsLeft} />;
  if (!wasToday && isBrief) return null;
  return (
    <Tile flush>
      {wasToday && (
        <Row
          testID="summary-goal-met"
          icon="check-circle"
          iconColor="good"
          title={t('summary.goalMet')}
        />
      )}
      {!isBrief && (
        <Row
          testID="next-time"
          icon="bullseye-arrow"
          title={t('summary.nextTime', { drill: drillWords(t, drill.id).title })}
        />
      )}
    </Tile>
  );
}

const useStyles = themedStyles((roles) => ({
  action: {
    padding: SPACE.m,
    marginVertical: SPACE.xs,
    marginRight: -SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: roles.primary,
  },
}));

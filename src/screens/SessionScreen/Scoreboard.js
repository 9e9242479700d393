import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { KickStrip, Text } from '../../components';
import { COLUMN_WIDTH, SPACE, TOUCH, themedStyles } from '../../theme';
import { TotalsTile } from '../parts';

/** The totals, and under them the last kicks. */
export function Scoreboard({ pad: { session, entry, drill }, summary, layout }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const sessionId = session.id;
  const openEditor = useCallback(
    ({ id }) => navigation.navigate('Shot', { sessionId, shotId: id }),
    [navigation, sessionId],
  );
  return (
    <TotalsTile
      name="shot"
      summary={summary}
      outOf={drill?.shotCount}
      compact={!layout.isRoomy}
      style={[styles.tile, layout.hasStrip && styles.withStrip]}
    >
      {layout.hasStrip && (
        <View style={styles.strip}>
          <KickStrip
            stored={session.shots}
            waiting={entry.queue.filter(({ type }) => type === 'log')}
            room={Math.floor((width - 4 * SPACE.s) / TOUCH)}
            keeper={session.keeper}
            onChoose={openEditor}
          />
        </View>
      )}
    </TotalsTile>
  );
}

/** For a window with room for nothing more. */
export function ShotCount({ shots, outOf }) {
  const { t } = useTranslation();
  return (
    <Text
      testID="shot-count"
      variant="value"
      tight
      aria-label={t('common.shots', { count: shots })}
    >
      {outOf ? t('totals.outOf', { shots, outOf }) : shots}
    </Text>
  );
}

const useStyles = themedStyles((roles) => ({
  tile: { marginTop: SPACE.s, marginHorizontal: SPACE.s },
  withStrip: { paddingBottom: SPACE.xs },
  strip: {
    marginTop: SPACE.xs,
    marginHorizontal: SPACE.s,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: roles.line,
  },
}));

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { KickStrip, Tappable, Text } from '../../components';
import { selectOpenSession, selectOpenSummary, selectWaitingKicks } from '../../redux';
import { COLUMN_WIDTH, SPACE, TOUCH, themedStyles } from '../../theme';
import { TotalsTile, useLastPresent } from '../parts';

function LastKicks() {
  const navigation = useNavigation();
  const { id: sessionId, shots, keeper } = useLastPresent(selectOpenSession);
  const waiting = useSelector(selectWaitingKicks);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const room = Math.floor((width - 4 * SPACE.s) / TOUCH);
  const openEditor = useCallback(
    ({ id }) => navigation.navigate('Shot', { sessionId, shotId: id }),
    [navigation, sessionId],
  );
  return <KickStrip stored={shots} {...{ waiting, room, keeper }} onChoose={openEditor} />;
}

/** What a tap on the totals does: it lists the session's kicks, where any can be changed. */
function useKickList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, shots } = useLastPresent(selectOpenSession);
  return {
    accessibilityHint: t('session.listKicks'),
    onPress: () => shots.length > 0 && navigation.navigate('PastSession', { sessionId }),
  };
}

/** The totals, and under them the last kicks. */
export function Scoreboard({ outOf, layout }) {
  const styles = useStyles();
  const summary = useLastPresent(selectOpenSummary);
  return (
    <TotalsTile
      name="shot"
      summary={summary}
      outOf={outOf}
      button={useKickList()}
      compact={!layout.isRoomy}
      style={[styles.tile, layout.hasStrip && styles.withStrip]}
    >
      {layout.hasStrip && (
        <View style={styles.strip}>
          <LastKicks />
        </View>
      )}
    </TotalsTile>
  );
}

/** For a window with room for nothing more. */
export function ShotCount({ outOf }) {
  const { t } = useTranslation();
  const { shots } = useLastPresent(selectOpenSummary);
  return (
    <Tappable style={useStyles().count} {...useKickList()}>
      <Text testID="shot-count" variant="value" tight>
        {outOf ? t('totals.outOf', { shots, outOf }) : shots}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((roles) => ({
  tile: { marginTop: SPACE.s, marginHorizontal: SPACE.s },
  count: { justifyContent: 'center' },
  withStrip: { paddingBottom: SPACE.xs },
  strip: {
    marginTop: SPACE.xs,
    marginHorizontal: SPACE.s,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: roles.line,
  },
}));

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { goalsForStars } from '../../coach';
import { Inline, Stack, Stars, Text, Tile } from '../../components';
import { selectBestDrillResult } from '../../redux';
import { RADIUS, SPACE, themedStyles } from '../../theme';

/** What each star takes, with the player's best marked. */
export function StarGoals({ drill }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const best = useSelector((state) => selectBestDrillResult(state, drill.id));
  return (
    <Tile testID="drill-stars" style={styles.tile}>
      <Inline gap="xs">
        {goalsForStars(drill).map((count, index) => (
          <Stack
            key={index}
            accessible
            style={[styles.step, best?.stars === index + 1 && styles.reached]}
          >
            <Stars earned={index + 1} size={22} />
            <Text center tight>
              {t('drill.goalsForStar', { count })}
            </Text>
          </Stack>
        ))}
      </Inline>
      {best && (
        <Text testID="drill-best" variant="detail" color="quiet" center>
          {t('drill.best', best)}
        </Text>
      )}
    </Tile>
  );
}

const useStyles = themedStyles((roles) => ({
  tile: { paddingVertical: SPACE.s, gap: SPACE.xs },
  step: { flex: 1, alignItems: 'center', paddingVertical: SPACE.xs, borderRadius: RADIUS.control },
  reached: { backgroundColor: roles.awardTint },
}));

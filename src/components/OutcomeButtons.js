import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE, themedStyles, useRoles } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const OUTCOME_LOOKS = {
  goal: { icon: 'check-bold', color: 'goalButton' },
  saved: { icon: 'hand-back-left', color: 'savedButton' },
  miss: { icon: 'close-thick', color: 'missButton' },
};

/**
 * Goal, Saved and Miss. `note` goes under each name. With `chosen` they are a choice of one, as in
 * the shot editor; without it they are buttons.
 */
export const OutcomeButtons = memo(function OutcomeButtons(props) {
  const { chosen, note, disabled, compact, onChoose, style } = props;
  const { t } = useTranslation();
  const roles = useRoles();
  const styles = useStyles();
  const group = chosen && { role: 'radiogroup', 'aria-label': t('outcome.group') };
  return (
    <View style={[styles.row, style]} {...group}>
      {Object.entries(OUTCOME_LOOKS).map(([outcome, { icon, color }]) => {
        const solid = !chosen || chosen === outcome;
        const ink = solid ? 'onOutcome' : color;
        const fill = {
          borderColor: roles[color],
          backgroundColor: roles[solid ? color : 'surface'],
        };
        return (
          <Tappable
            key={outcome}
            rapid
            testID={`outcome-${outcome}`}
            disabled={disabled}
            style={[styles.button, fill]}
            onPress={() => onChoose(outcome)}
            {...(chosen && { role: 'radio', 'aria-checked': solid })}
          >
            <View style={compact ? styles.beside : styles.above}>
              <Icon name={icon} size={compact ? 18 : 28} color={ink} />
              <Text variant={compact ? 'strong' : 'value'} color={ink} tight>
                {t(`outcome.${outcome}`)}
              </Text>
            </View>
            {note && (
              <Text variant="small" color={ink} tight>
                {note}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', gap: SPACE.s },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.tile,
  },
  above: { alignItems: 'center', gap: 2 },
  beside: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));

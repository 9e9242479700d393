import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OUTCOMES } from '../records';
import { RADIUS, SPACE, themedStyles, useRoles } from '../theme';
import { Icon } from './Icon';
import { describeResult } from './outcomes';
import { Tappable } from './Tappable';
import { Text } from './Text';

// The most at which the longest name fits a third of a small phone.
const LARGEST_NAME = 1.2;

const OutcomeButton = memo(function OutcomeButton({
  outcome,
  keeper,
  note,
  isSolid,
  isChoice,
  compact,
  disabled,
  onChoose,
}) {
  const { t } = useTranslation();
  const roles = useRoles();
  const { icon, color, name } = describeResult(t, { outcome }, keeper);
  const ink = isSolid ? 'onOutcome' : color;
  const fill = { borderColor: roles[color], backgroundColor: roles[isSolid ? color : 'surface'] };
  return (
    <Tappable
      rapid
      testID={`outcome-${outcome}`}
      disabled={disabled}
      style={[useStyles().button, fill]}
      onPress={() => onChoose(outcome)}
      {...(isChoice && { role: 'radio', 'aria-checked': isSolid })}
    >
      {!compact && <Icon name={icon} size={26} color={ink} />}
      <Text
        variant={compact ? 'strong' : 'value'}
        color={ink}
        maxFontSizeMultiplier={LARGEST_NAME}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </Text>
      {note && (
        <Text variant="small" color={ink} tight numberOfLines={1} adjustsFontSizeToFit>
          {note}
        </Text>
      )}
    </Tappable>
  );
});

/**
 * A button for each outcome, with its entry in `notes` under its name. They are all solid, unless
 * `solid` names the one that is, or is null. With `isChoice`, that one is also read as chosen.
 */
export function OutcomeButtons({ solid, notes, style, ...props }) {
  const { t } = useTranslation();
  const group = props.isChoice && { role: 'radiogroup', 'aria-label': t('outcome.group') };
  return (
    <View style={[useStyles().row, style]} {...group}>
      {OUTCOMES.map((outcome) => (
        <OutcomeButton
          key={outcome}
          outcome={outcome}
          note={notes?.[outcome]}
          isSolid={solid === undefined || solid === outcome}
          {...props}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', gap: SPACE.s },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.tile,
  },
}));

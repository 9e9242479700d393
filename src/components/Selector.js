import { useTranslation } from 'react-i18next';
import { PanResponder } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';

import { SPACE, TOUCH, themedStyles, useRoles } from '../theme';
import { Text } from './Text';

const SWIPE_DISTANCE = 16;
const TARGET = { height: TOUCH };

// The library claims any move of 5 points, a scroll included, and reads its drift as a swipe.
class SidewaysSwitchSelector extends SwitchSelector {
  panResponder = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
      Math.abs(dx) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderRelease: this.responderEnd,
  });
}

/** A pill of options, { value, label }, with test ids of the form `${name}-${value}`. */
export function Selector({ name, title, options, chosen, onChoose }) {
  const { t } = useTranslation();
  const roles = useRoles();
  // The library gives every option the same props, so the selected state has to be in the label.
  const describe = ({ value, label }) =>
    t(value === chosen ? 'common.optionChosen' : 'common.option', { title, label });
  return (
    <SidewaysSwitchSelector
      options={options.map((option) => ({
        value: option.value,
        testID: `${name}-${option.value}`,
        accessibilityLabel: describe(option),
        // The library's own label grows without limit, until a word breaks in two.
        customIcon: (selected) => (
          <Text variant="heading" color={selected ? 'onSelector' : 'quiet'} numberOfLines={1} tight>
            {option.label}
          </Text>
        ),
      }))}
      initial={options.findIndex(({ value }) => value === chosen)}
      onPress={onChoose}
      touchableProps={{ role: 'button' }}
      height={TOUCH - 2 * SPACE.xs}
      buttonMargin={SPACE.xs}
      borderRadius={TOUCH / 2}
      animationDuration={0}
      backgroundColor={roles.selectorTrack}
      buttonColor={roles.selector}
      textContainerStyle={TARGET}
      selectedTextContainerStyle={TARGET}
      style={useStyles().band}
    />
  );
}

const useStyles = themedStyles((roles) => ({
  band: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs, backgroundColor: roles.surface },
}));

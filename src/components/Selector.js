import { useTranslation } from 'react-i18next';
import SwitchSelector from 'react-native-switch-selector';

import { FONTS, TOUCH, useRoles } from '../theme';

const TEXT = { fontFamily: FONTS.medium };

/** A row of options, { value, label }, with test ids of the form `${name}-${value}`. */
export function Selector({ name, title, options, chosen, onChoose }) {
  const { t } = useTranslation();
  const roles = useRoles();
  // The library gives every option the same props, so the selected state has to be in the label.
  const describe = ({ value, label }) =>
    t(value === chosen ? 'common.optionChosen' : 'common.option', { title, label });
  return (
    <SwitchSelector
      options={options.map((option) => ({
        ...option,
        testID: `${name}-${option.value}`,
        accessibilityLabel: describe(option),
      }))}
      initial={options.findIndex(({ value }) => value === chosen)}
      onPress={onChoose}
      touchableProps={{ role: 'button' }}
      height={TOUCH}
      borderRadius={0}
      fontSize={16}
      animationDuration={0}
      backgroundColor={roles.surface}
      buttonColor={roles.selector}
      textColor={roles.text}
      selectedColor={roles.onSelector}
      textStyle={TEXT}
      selectedTextStyle={TEXT}
      textContainerStyle={{ height: TOUCH }}
      selectedTextContainerStyle={{ height: TOUCH }}
      style={{ borderBottomWidth: 1, borderColor: roles.line }}
    />
  );
}

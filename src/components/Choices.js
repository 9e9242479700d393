import { View } from 'react-native';
import { RadioButton } from 'react-native-paper';

import { RADIUS, SPACE, themedStyles, useRoles } from '../theme';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One of a few options: { value, title, description }. */
export function Choices({ label, options, chosen, onChoose }) {
  const styles = useStyles();
  const { primary, quiet } = useRoles();
  return (
    <Stack gap="s" role="radiogroup" aria-label={label}>
      {options.map(({ value, title, description }) => (
        <Tappable
          key={value}
          rapid
          testID={`choice-${value}`}
          role="radio"
          aria-checked={value === chosen}
          style={[styles.option, value === chosen && styles.chosen]}
          onPress={() => onChoose(value)}
        >
          {/* The whole card is the control. */}
          <View aria-hidden style={styles.drawing}>
            <RadioButton.Android
              role="none"
              tabIndex={-1}
              value={value}
              status={value === chosen ? 'checked' : 'unchecked'}
              color={primary}
              uncheckedColor={quiet}
            />
          </View>
          <View style={styles.words}>
            <Text variant="heading">{title}</Text>
            {description && (
              <Text variant="detail" color="quiet">
                {description}
              </Text>
            )}
          </View>
        </Tappable>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((roles) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: roles.line,
    backgroundColor: roles.surface,
  },
  chosen: { borderColor: roles.primary },
  drawing: { pointerEvents: 'none' },
  words: { flex: 1 },
}));

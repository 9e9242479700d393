import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One of a few options: { value, title, description }. */
export function Choices({ label, options, chosen, onChoose }) {
  const styles = useStyles();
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
          <Icon
            name={value === chosen ? 'radiobox-marked' : 'radiobox-blank'}
            color={value === chosen ? 'primary' : 'quiet'}
          />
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
    minHeight: 60,
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: roles.line,
    backgroundColor: roles.surface,
  },
  chosen: { borderColor: roles.primary },
  words: { flex: 1 },
}));

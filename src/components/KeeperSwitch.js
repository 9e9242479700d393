import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, TOUCH, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const OPTIONS = [
  { value: true, name: 'on', icon: 'hand-back-left-outline' },
  { value: false, name: 'off', icon: 'soccer-field' },
];

/**
 * Keeper or empty goal; with `iconsOnly`, small enough to share a row. Stats' selector will not do:
 * it moves at the tap, and this one must wait for the player's answer and for storage.
 */
export function KeeperSwitch({ keeper, iconsOnly, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('keeperSwitch.group')} style={styles.group}>
      <View style={styles.track} />
      {OPTIONS.map(({ value, name, icon }) => {
        const isChosen = value === keeper;
        const color = isChosen ? 'onSelector' : 'quiet';
        return (
          <Tappable
            key={name}
            testID={`keeper-${name}`}
            role="radio"
            aria-checked={isChosen}
            aria-label={t(`keeperSwitch.${name}`)}
            style={styles.target}
            onPress={() => !isChosen && onChange(value)}
          >
            <View style={[styles.pill, !iconsOnly && styles.wide, isChosen && styles.chosen]}>
              <Icon name={icon} size={22} color={color} />
              {!iconsOnly && (
                <Text variant="label" color={color} tight>
                  {t(`keeperSwitch.${name}`)}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  group: { flexDirection: 'row', alignSelf: 'center' },
  track: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    left: 0,
    right: 0,
    borderRadius: TOUCH,
    backgroundColor: roles.selectorTrack,
  },
  target: { paddingVertical: 7, paddingHorizontal: 3 },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: TOUCH,
  },
  wide: { minWidth: 130, paddingHorizontal: SPACE.s },
  chosen: { backgroundColor: roles.selector },
}));

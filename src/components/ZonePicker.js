import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { themedStyles, useRoles } from '../theme';
import { Goal, zoneBox, zoneTitle } from './Goal';
import { Tappable } from './Tappable';
import { Text } from './Text';

// The most at which both lines fit the smallest zone.
const GROWTH = { maxFontSizeMultiplier: 1.15 };

const ZoneButton = memo(function ZoneButton({ zone, picked, hinted, goals, shots, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = picked ? 'onPrimary' : 'text';
  const label = [
    zoneTitle(t, zone),
    hinted && t('session.isNextTarget'),
    shots > 0 && t('common.scored', { goals, shots }),
  ];
  return (
    <Tappable
      rapid
      testID={`zone-${zone}`}
      role="radio"
      aria-checked={picked}
      aria-label={label.filter(Boolean).join(t('common.betweenItems'))}
      style={zoneBox}
      onPress={() => onPick(zone)}
    >
      {hinted && <View style={styles.hint} />}
      <Text variant="value" color={color} {...GROWTH}>
        {zone}
      </Text>
      {shots > 0 && (
        <Text variant="small" color={color} {...GROWTH}>
          {t('common.fraction', { part: goals, whole: shots })}
        </Text>
      )}
    </Tappable>
  );
});

/** The goal as nine buttons. `scores` holds each zone's { goals, shots }, in zone order. */
export function ZonePicker({ picked, hinted, scores, onPick, ...props }) {
  const { t } = useTranslation();
  const { primary } = useRoles();
  return (
    <Goal
      role="radiogroup"
      aria-label={t('zone.group')}
      fillOf={(zone) => zone === picked && primary}
      renderZone={(zone) => (
        <ZoneButton
          key={zone}
          zone={zone}
          picked={zone === picked}
          hinted={zone === hinted}
          goals={scores?.[zone - 1].goals}
          shots={scores?.[zone - 1].shots}
          onPick={onPick}
        />
      )}
      {...props}
    />
  );
}

const useStyles = themedStyles((roles) => ({
  hint: {
    position: 'absolute',
    inset: 2,
    borderWidth: 3,
    borderRadius: 6,
    borderStyle: 'dashed',
    borderColor: roles.primary,
  },
}));

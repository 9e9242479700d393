import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { LEFT_TO_RIGHT, themedStyles, useRoles } from '../theme';
import { StretchingSvg } from './StretchingSvg';

const ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];
const third = (count) => `${(count * 100) / 3}%`;

const Net = memo(function Net() {
  const id = `net${useId().replace(/\W/g, '')}`;
  return (
    <>
      <Defs>
        <Pattern id={id} patternUnits="userSpaceOnUse" width={14} height={14}>
          <Path d="M0 0L14 14M14 0L0 14" stroke={useRoles().net} strokeWidth={0.8} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
});

const Cell = memo(function Cell({ zone, fill, stroke, strokeWidth }) {
  const place = { x: third((zone - 1) % 3), y: third(Math.floor((zone - 1) / 3)) };
  return <Rect {...place} width={third(1)} height={third(1)} {...{ fill, stroke, strokeWidth }} />;
});

/**
 * The goal as the shooter sees it. `fillOf(zone)` gives a zone's colour, if it has one, and
 * `renderZone(zone)` what lies over it. `size` is 'thumb', 'plain', or 'pitch' with the spot.
 */
export function Goal({ fillOf, renderZone, size = 'plain', style, ...props }) {
  const styles = useStyles();
  const { grid } = useRoles();
  const thumb = size === 'thumb';
  return (
    <View style={[LEFT_TO_RIGHT, style]} {...props}>
      <View style={[styles.frame, thumb && styles.thumbFrame]}>
        <StretchingSvg aria-hidden style={StyleSheet.absoluteFill}>
          {!thumb && <Net />}
          {ROWS.flat().map((zone) => (
            <Cell
              key={zone}
              zone={zone}
              fill={fillOf?.(zone) || 'none'}
              stroke={grid}
              strokeWidth={thumb ? 1 : 1.5}
            />
          ))}
        </StretchingSvg>
        {renderZone &&
          ROWS.map((zones) => (
            <View key={zones[0]} style={styles.row}>
              {zones.map(renderZone)}
            </View>
          ))}
      </View>
      <View style={[styles.grass, styles[size]]}>
        {size === 'pitch' && <View style={styles.spot} />}
      </View>
    </View>
  );
}

/** A small goal with some `zones` filled in a colour role. It is decoration beside words. */
export function GoalThumb({ zones, color = 'primary', ...props }) {
  const styles = useStyles();
  const fill = useRoles()[color];
  const fillOf = (zone) => zones.includes(zone) && fill;
  return <Goal aria-hidden size="thumb" fillOf={fillOf} style={styles.thumbBox} {...props} />;
}

/** A zone's number and place, as it is read out. */
export const zoneTitle = (t, zone) => t('zone.full', { zone, place: t(`zone.place.${zone}`) });

export const zoneBox = { flex: 1, alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles((roles) => ({
  frame: {
    flex: 1,
    marginHorizontal: 8,
    borderWidth: 7,
    borderBottomWidth: 0,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    borderColor: roles.frame,
    backgroundColor: roles.surface,
  },
  thumbFrame: { borderWidth: 3, marginHorizontal: 2 },
  thumbBox: { width: 60, height: 40 },
  row: { flex: 1, flexDirection: 'row' },
  grass: {
    backgroundColor: roles.grass,
    borderRadius: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { height: 3 },
  plain: { height: 10 },
  pitch: { height: 16, borderRadius: 0 },
  spot: {
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: roles.spot,
    transform: [{ scaleX: 2.6 }],
  },
}));

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LEFT_TO_RIGHT, RADIUS, TOUCH, themedStyles, useRoles } from '../theme';
import { Icon } from './Icon';
import { describeResult, kickInWords } from './outcomes';
import { Tappable } from './Tappable';

const CELL = { width: 10, height: 7 };

/** A goal so small that it is drawn at a fixed size, with one zone filled in a colour role. */
export function TinyGoal({ zone, color }) {
  const roles = useRoles();
  const corner = {
    x: 3 + ((zone - 1) % 3) * CELL.width,
    y: 2 + Math.floor((zone - 1) / 3) * CELL.height,
  };
  return (
    <Svg width={36} height={25} aria-hidden>
      <Path d="M13 2V23M23 2V23M3 9H33M3 16H33" stroke={roles.grid} />
      {zone && <Rect {...corner} {...CELL} fill={roles[color]} />}
      <Path d="M2 23V1H34V23" stroke={roles.frame} strokeWidth={2} fill="none" />
      <Path d="M0 24H36" stroke={roles.grass} strokeWidth={2} />
    </Svg>
  );
}

const Kick = memo(function Kick({ kick, number, keeper, isWaiting, isLast, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, color } = describeResult(t, kick, keeper);
  const words = { number, kick: kickInWords(t, kick, keeper) };
  return (
    <Tappable
      testID="kick"
      aria-label={t(isWaiting ? 'session.waitingKick' : 'session.kick', words)}
      disabled={isWaiting}
      style={[styles.kick, isLast && styles.last]}
      onPress={() => onChoose(kick)}
    >
      <TinyGoal zone={kick.zone} color={color} />
      <Icon name={isWaiting ? 'timer-sand' : icon} size={16} color={color} />
    </Tappable>
  );
});

/** The last `room` kicks, newest last: the `stored` shots, then those `waiting` to be stored. */
export function KickStrip({ stored, waiting, room, keeper, onChoose }) {
  const count = stored.length + waiting.length;
  const kicks = [...stored.slice(-room), ...waiting].slice(-room);
  return (
    <View style={[LEFT_TO_RIGHT, useStyles().strip]}>
      {kicks.map((kick, index) => {
        const number = count - kicks.length + index + 1;
        const state = { isWaiting: number > stored.length, isLast: number === count };
        return <Kick key={number} {...{ kick, number, keeper, onChoose }} {...state} />;
      })}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  strip: { flexDirection: 'row', height: TOUCH },
  kick: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  last: { backgroundColor: roles.chosenBar },
}));

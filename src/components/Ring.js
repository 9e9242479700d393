import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useRoles } from '../theme';

/** `reached` out of `needed` as a ring round its children. It turns green when full. */
export function Ring({ reached, needed, label, size, children }) {
  const roles = useRoles();
  const fill = Math.min(100, (100 * reached) / needed);
  return (
    <View
      testID="ring"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fill)}
    >
      <CircularProgress
        size={size}
        width={size / 8}
        fill={fill}
        rotation={0}
        lineCap="round"
        tintColor={fill === 100 ? roles.good : roles.primary}
        backgroundColor={roles.track}
      >
        {() => children}
      </CircularProgress>
    </View>
  );
}

import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { memo } from 'react';

import { useRoles } from '../theme';

/** Decoration: the control that holds an icon carries the label. `color` is a role. */
export const Icon = memo(function Icon({ name, size = 24, color = 'primary' }) {
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useRoles()[color]}
      style={box}
    />
  );
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, useRoles } from '../../theme';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { BAR_PARTS } from './bars';

/** What a bar's parts mean, and its outline if `outline` names one. */
export function BarLegend({ outline }) {
  const { t } = useTranslation();
  const roles = useRoles();
  const keys = Object.entries(BAR_PARTS).map(([part, color]) => [
    t(`outcome.${part}`),
    { backgroundColor: roles[color] },
  ]);
  if (outline) keys.push([outline, { borderWidth: 1, borderColor: roles.quiet }]);
  return (
    <Inline wrap gap="m" style={{ rowGap: SPACE.xs }}>
      {keys.map(([name, swatch]) => (
        <Inline key={name} gap="xs">
          <View style={[{ width: SPACE.m, height: SPACE.m }, swatch]} />
          <Text variant="small" color="quiet">
            {name}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

import { useEffect, useEffectEvent } from 'react';

import { backButton } from './backButton';

/** While `isActive`, Android's or the browser's Back calls `onPress` and stays on the screen. */
export function useBackPress(onPress, isActive = true) {
  const press = useEffectEvent(onPress);
  useEffect(() => (isActive ? backButton.take(() => press()) : undefined), [isActive]);
}

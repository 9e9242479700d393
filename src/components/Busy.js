import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal, ProgressBar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_HEIGHT, useRoles } from '../theme';
import { useBackPress } from './useBackPress';

const BusyContext = createContext(false);

export const useIsBusy = () => useContext(BusyContext);

function Shield() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { good } = useRoles();
  useBackPress(() => {});
  return (
    <Portal>
      <View testID="busy" collapsable={false} style={StyleSheet.absoluteFill}>
        {/* The bar fades in, so a quick change shows nothing. */}
        <View style={{ marginTop: top + BAR_HEIGHT, height: 4 }}>
          <ProgressBar indeterminate color={good} aria-label={t('common.saving')} />
        </View>
      </View>
    </Portal>
  );
}

/** While a change is being stored, shows that, and takes every touch and Android's Back. */
export const BusyProvider = ({ isBusy, children }) => (
  <BusyContext value={isBusy}>
    {children}
    {isBusy && <Shield />}
  </BusyContext>
);

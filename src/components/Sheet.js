import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Portal } from 'react-native-paper';
export function Sheet({ title, children, testID }) {
  return (
    <Portal>
      <View testID={testID}>{children}</View>
    </Portal>
  );
}

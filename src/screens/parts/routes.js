import { useNavigation } from '@react-navigation/native';

/** Shows a screen with only Home beneath it, so that Back leads to Home. */
export function showOverHome(navigation, name, params) {
  navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name, params }] });
}

/** Leaves this screen if it is still showing: after a slow write the player may have left already. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}

import { useNavigation } from '@react-navigation/native';

/** Shows a screen with only Home beneath it, so that Back leads to Home. */
export function showOverHome(navigation, name, params) {
  navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name, params }] });
}

/** Opens the drill for an insight, which then knows what it is for. */
export const showDrillFor = (navigation, { id, drillId }) =>
  navigation.navigate('Drill', { drillId, subjectId: id });

/** Leaves this screen if it is still showing: after a slow write the player may have left already. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}

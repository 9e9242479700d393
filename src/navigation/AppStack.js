import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useIsStill } from '../components';
import { ONBOARDING_SCREENS, SCREENS } from '../screens';
import { useRoles } from '../theme';
import { useBrowserHistory } from './useBrowserHistory';
import { WhileShown } from './WhileShown';

const Stack = createStackNavigator();

// The goal's left column lies where iOS starts its back swipe, and a tap there can drift.
const NO_BACK_SWIPE = ['Session', 'Shot'];

const whileShown = ({ navigation, children }) => (
  <WhileShown navigation={navigation}>{children}</WhileShown>
);

export function AppStack({ onboarded }) {
  const { background } = useRoles();
  const still = useIsStill();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  const screens = onboarded ? SCREENS : ONBOARDING_SCREENS;
  const navigation = useNavigationContainerRef();
  useBrowserHistory(navigation);
  const options = ({ route }) => ({
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(still && { animation: 'none' }),
    ...(NO_BACK_SWIPE.includes(route.name) && { gestureEnabled: false }),
  });
  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={options} screenLayout={whileShown}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

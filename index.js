import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import App from './App';

// React Navigation's stack raises this, and in Expo Go its banner covers the outcome buttons.
LogBox.ignoreLogs(['InteractionManager has been deprecated']);

registerRootComponent(App);

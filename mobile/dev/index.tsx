import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import { App } from '../src/App.tsx';
import { createDevServices } from './createDevServices.ts';

// @gorhom/bottom-sheet causes this Reanimated warning once for each of its hooks.
LogBox.ignoreLogs(['Dependencies should only be used on the web']);

const services = createDevServices();

registerRootComponent(() => <App services={services} />);

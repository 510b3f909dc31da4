import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App.tsx';
import { createDevServices } from './createDevServices.ts';

const services = createDevServices();

registerRootComponent(() => <App services={services} />);

/** Production entry: creates the real services and renders the app. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { ctx } from 'expo-router/_ctx';

import { App } from './src/App';
import { createServices } from './src/createServices';

const services = createServices({ settings: Constants.expoConfig.extra });

registerRootComponent(() => <App services={services} routeContext={ctx} />);

/** Development entry: hands the emulators and the fakes to the app. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../src/App';
import { createServices } from '../src/createServices';
import { connectEmulators } from './emulators';
import { createFakeMediaStore } from './fakes/createFakeMediaStore';

const routeContext = require.context('../app', true, /\.jsx$/);

const services = createServices({
  settings: Constants.expoConfig.extra,
  configureFirebase: connectEmulators,
  mediaStore: createFakeMediaStore(),
});

registerRootComponent(() => <App services={services} routeContext={routeContext} />);

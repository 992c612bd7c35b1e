/** Development entry: hands the emulators and the fakes to the app. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createServices } from '../src/createServices';
import { createCrashReporter } from '../src/services/crashReporting/createCrashReporter';
import { createMediaStore } from '../src/services/createMediaStore';
import { createDevMediaStore } from './createDevMediaStore';
import { functionsBaseUrl } from './emulators';
import { createFakeMediaStore } from './fakes/createFakeMediaStore';
import { createFakePushService } from './fakes/createFakePushService';
import { getSampleImageUrl } from './sampleImages';

const routeContext = require.context('../app', true, /\.jsx$/);

const webBaseUrl =
  Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig.hostUri}`;

const services = createServices({
  settings: { ...Constants.expoConfig.extra, webBaseUrl },
  functionsBaseUrl,
  importBackend: () => import('./createBackend'),
  crashReporter: createCrashReporter(Constants.expoConfig.extra.sentryDsn),
  pushService: createFakePushService(),
  mediaStore: createDevMediaStore({
    sampleStore: createFakeMediaStore(getSampleImageUrl),
    serverStore: createMediaStore({
      imageEndpoint: `${functionsBaseUrl}/getImage`,
      loadMediaApi: async () => (await services.loadBackend()).services.mediaApi,
    }),
  }),
});

// Browser tests call `failNextUpload` through this global.
globalThis.fakeMediaStore = services.mediaStore;

registerRootComponent(() => <App services={services} routeContext={routeContext} />);

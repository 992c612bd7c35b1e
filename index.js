/** Production entry: creates the real services and renders the app. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { ctx } from 'expo-router/_ctx';

import { App } from './src/App';
import { createServices } from './src/createServices';
import { createCrashReporter } from './src/services/crashReporting/createCrashReporter';
import { createMediaStore } from './src/services/createMediaStore';
import { createPushService } from './src/services/createPushService';

const { functionsBaseUrl } = Constants.expoConfig.extra;

const services = createServices({
  settings: Constants.expoConfig.extra,
  functionsBaseUrl,
  importBackend: () => import('./src/services/backend/createBackend'),
  mediaStore: createMediaStore({
    imageEndpoint: `${functionsBaseUrl}/getImage`,
    loadMediaApi: async () => (await services.loadBackend()).services.mediaApi,
  }),
  crashReporter: createCrashReporter(Constants.expoConfig.extra.sentryDsn),
  pushService: createPushService(),
});

registerRootComponent(() => <App services={services} routeContext={ctx} />);

/** Adds the deployment's settings, read from the environment, to app.json. */
const { readRegion } = require('./functions/region.cjs');
const { addAppLinks } = require('./scripts/lib/appLinks.cjs');

function requireSetting(name) {
  if (!process.env[name])
    throw new Error(`Environment variable ${name} is not set; see .env.example`);
  return process.env[name];
}

/** `firebase deploy` gives its predeploy step the target project in GCLOUD_PROJECT. */
function assertDeployTarget(projectId) {
  const targetId = process.env.GCLOUD_PROJECT;
  if (targetId && targetId !== projectId)
    throw new Error(
      `FIREBASE_PROJECT_ID is ${projectId}, but GCLOUD_PROJECT, the deploy's target, is ${targetId}`,
    );
}

/** The stores refuse a number that does not rise. Version 2.1.3 with BUILD_NUMBER 4 is 2010304. */
function getVersionCode(version) {
  const parts = [...version.split('.'), process.env.BUILD_NUMBER || '0'];
  if (!parts.every((part) => /^\d{1,2}$/.test(part)))
    throw new Error(`version parts and BUILD_NUMBER must be 0 to 99, got ${parts.join(', ')}`);
  return parts.reduce((code, part) => code * 100 + Number(part), 0);
}

/** Sentry's plugin makes Gradle and Xcode upload the source map of the bundle that they build. */
function listSentryPlugins() {
  if (!process.env.SENTRY_ORG) return [];
  const options = {
    organization: process.env.SENTRY_ORG,
    project: requireSetting('SENTRY_PROJECT'),
  };
  return [['@sentry/react-native/expo', options]];
}

module.exports = ({ config: staticConfig }) => {
  const config = addAppLinks(staticConfig, process.env);
  const firebase = {
    apiKey: requireSetting('FIREBASE_API_KEY'),
    authDomain: requireSetting('FIREBASE_AUTH_DOMAIN'),
    projectId: requireSetting('FIREBASE_PROJECT_ID'),
    appId: requireSetting('FIREBASE_APP_ID'),
  };
  const { projectId } = firebase;
  assertDeployTarget(projectId);
  const versionCode = getVersionCode(config.version);
  return {
    ...config,
    plugins: [...config.plugins, './plugins/withReleaseSigning', ...listSentryPlugins()],
    ios: { ...config.ios, buildNumber: String(versionCode) },
    android: {
      ...config.android,
      versionCode,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    extra: {
      ...config.extra,
      firebase,
      functionsBaseUrl: `https://${readRegion(projectId)}-${projectId}.cloudfunctions.net`,
      sentryDsn: process.env.SENTRY_DSN || undefined,
      webBaseUrl: process.env.WEB_BASE_URL || undefined,
    },
  };
};

/** Adds the deployment's settings, read from the environment, to app.json. */
function requireSetting(name) {
  if (!process.env[name])
    throw new Error(`Environment variable ${name} is not set; see .env.example`);
  return process.env[name];
}

module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
  extra: {
    ...config.extra,
    firebase: {
      apiKey: requireSetting('FIREBASE_API_KEY'),
      authDomain: requireSetting('FIREBASE_AUTH_DOMAIN'),
      projectId: requireSetting('FIREBASE_PROJECT_ID'),
      appId: requireSetting('FIREBASE_APP_ID'),
    },
    sentryDsn: process.env.SENTRY_DSN || undefined,
    webBaseUrl: process.env.WEB_BASE_URL || undefined,
  },
});
